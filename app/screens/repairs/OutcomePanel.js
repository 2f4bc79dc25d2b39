import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import OutcomeControl from "../../../components/repairs/OutcomeControl";
import Banner from "../../../components/ui/Banner";
import { useRepairEditor } from "../../../hooks/repairs/useRepairEditor";
import { LAYOUT, SPACING } from "../../../styles/theme";
import { useBlankItemCleanup } from "./useBlankItemCleanup";

/** The outcome of the repair item `itemId`, between the camera's viewfinder and shutter. */
export default function OutcomePanel({ reportId, itemId, isSaving }) {
  const navigation = useNavigation();
  const editor = useRepairEditor(reportId);
  const item = editor.report?.items.find(({ id }) => id === itemId);
  useBlankItemCleanup(editor, itemId, isSaving);
  if (!item || editor.readOnlyReason) return null;

  function changeOutcome(outcome) {
    editor.setOutcome(itemId, outcome);
    if (outcome !== "deferred" || item.note) return;
    // A deferral needs a note. popTo replaces the camera if the item's screen is not beneath it.
    navigation.popTo("RepairItem", { reportId, findingId: itemId });
  }

  return (
    <View style={[LAYOUT.contentWidth, styles.panel]}>
      {editor.saveState === "failed" && (
        <Banner
          tone="error"
          message="This repair isn't saved yet."
          actionLabel="Try again"
          onAction={editor.retrySave}
        />
      )}
      <OutcomeControl value={item.outcome} onChange={changeOutcome} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
