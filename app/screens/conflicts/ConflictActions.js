import { useState } from "react";

import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import { RESOLUTION_LABELS } from "../../../domain/conflicts/conflictMessages";
import DiscardSheet from "./DiscardSheet";

/** The footer for a conflict that cannot be combined. */
export default function ConflictActions({ conflict, isResolving, onResolve }) {
  const [isConfirming, setIsConfirming] = useState(false);
  if (conflict.isRefusedDeletion) {
    return <Button label="OK" isDisabled={isResolving} onPress={() => onResolve("discard")} />;
  }
  return (
    <>
      <ButtonRow>
        {conflict.resolutions.map((resolution, index) => (
          <Button
            key={resolution}
            variant={index === 0 ? "primary" : "secondary"}
            label={RESOLUTION_LABELS[resolution]}
            isDisabled={isResolving}
            onPress={() => onResolve(resolution)}
          />
        ))}
        {conflict.canDiscard && (
          <Button
            variant="neutral"
            label="Discard"
            isDisabled={isResolving}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ButtonRow>
      <DiscardSheet
        conflict={conflict}
        isVisible={isConfirming}
        onDiscard={() => onResolve("discard")}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
