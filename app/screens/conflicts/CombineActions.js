import { useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import MenuSheet from "../../../components/ui/MenuSheet";
import { RESOLUTION_LABELS } from "../../../domain/conflicts/conflictMessages";
import { formatUnansweredCount } from "../../../domain/conflicts/describeMerge";
import { SPACING } from "../../../styles/theme";
import DiscardSheet from "./DiscardSheet";

/** The footer of CombineVersions. More holds the conflict's other resolutions. */
export default function CombineActions({
  conflict,
  unansweredCount,
  isResolving,
  onCombine,
  onResolve,
}) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const otherItems = conflict.resolutions
    .filter((resolution) => resolution !== "combine")
    .map((resolution) => ({
      label: RESOLUTION_LABELS[resolution],
      icon: resolution === "retry" ? "refresh" : "copy-outline",
      onPress: () => onResolve(resolution),
    }));
  const discardItem = {
    label: "Discard my version",
    icon: "trash-outline",
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      {unansweredCount > 0 && (
        <AppText variant="small" color="textSecondary" isCentered>
          {formatUnansweredCount(unansweredCount)}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          variant="neutral"
          label="More"
          isDisabled={isResolving}
          onPress={() => setIsMenuOpen(true)}
          style={styles.moreButton}
        />
        <Button
          label={conflict.serverRecord.deletedAt ? "Restore" : "Combine"}
          isDisabled={isResolving || unansweredCount > 0}
          onPress={onCombine}
          style={styles.mainButton}
        />
      </View>
      <MenuSheet
        isVisible={isMenuOpen}
        title="Your version"
        items={[...otherItems, discardItem]}
        onClose={() => setIsMenuOpen(false)}
      />
      <DiscardSheet
        conflict={conflict}
        isVisible={isConfirming}
        onDiscard={() => onResolve("discard")}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  moreButton: { paddingHorizontal: SPACING.lg },
  mainButton: { flexGrow: 1 },
});
