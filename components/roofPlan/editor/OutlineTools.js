import { StyleSheet, View } from "react-native";

import { LAYOUT } from "../../../styles/theme";
import {
  canAddCorner,
  moveCorner,
  removeCorner,
  splitSide,
  transformDraft,
} from "../../../domain/roofPlan/outlineDraft";
import { translatePoint } from "../../../domain/roofPlan/polygons";
import IconButton from "../../ui/IconButton";
import NudgeButtons from "../NudgeButtons";
import ToolCard from "./ToolCard";
import TransformButtons from "./TransformButtons";

/** The buttons for the `selection` of an OutlineCanvas. */
export default function OutlineTools({ draft, selection, units, onSelect, onChange }) {
  const clearSelection = () => onSelect(null);
  if (selection === "outline") {
    return (
      <ToolCard
        title="Whole outline"
        hint="Tap where it belongs, or use the arrows."
        onClose={clearSelection}
      >
        <TransformButtons
          units={units}
          onChange={(change) => onChange(transformDraft(draft, change))}
        />
      </ToolCard>
    );
  }

  function nudgeCorner(offset) {
    onChange(moveCorner(draft, selection, translatePoint(draft.polygon[selection], offset)));
  }

  function addNextCorner() {
    onChange(splitSide(draft, selection));
    onSelect(selection + 1);
  }

  function removeSelectedCorner() {
    onChange(removeCorner(draft, selection));
    clearSelection();
  }

  return (
    <ToolCard
      title={`Corner ${selection + 1}`}
      hint="Tap where it belongs, or use the arrows."
      onClose={clearSelection}
    >
      <View style={[LAYOUT.wrapRow, styles.buttons]}>
        <NudgeButtons units={units} onNudge={nudgeCorner} />
        <View style={LAYOUT.row}>
          <IconButton
            icon="add-circle-outline"
            label="Add a corner after this one"
            isDisabled={draft.polygon.length < 2 || !canAddCorner(draft)}
            onPress={addNextCorner}
          />
          <IconButton
            icon="trash-outline"
            label="Remove this corner"
            color="error"
            onPress={removeSelectedCorner}
          />
        </View>
      </View>
    </ToolCard>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: "space-between" } });
