import { useState } from "react";

import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import { getConflictNoun } from "../../../domain/conflicts/conflictMessages";

const RESOLUTION_LABELS = {
  keepAsDraft: "Keep as new draft",
  mergeIntoDraft: "Add to the draft",
  applyToPhoto: "Use my version",
  edit: "Fix it",
  retry: "Try again",
};

export default function ConflictActions({ conflict, isResolving, onResolve }) {
  const [isConfirming, setIsConfirming] = useState(false);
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
        <Button
          variant="neutral"
          label="Discard"
          isDisabled={isResolving}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard your version?"
        message={
          conflict.serverRecord
            ? "The version in the project stays, and so do your photos. This can't be undone."
            : `This ${getConflictNoun(conflict)} is only on this phone. It will be deleted for good.`
        }
        confirmLabel="Discard mine"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onResolve("discard");
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
