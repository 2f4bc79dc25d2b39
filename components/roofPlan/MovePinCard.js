import { StyleSheet, View } from "react-native";

import { LAYOUT } from "../../styles/theme";
import { translatePoint } from "../../domain/roofPlan/polygons";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import NudgeButtons from "./NudgeButtons";

/** Confirms the move of a pin to the plan `point`. */
export default function MovePinCard({ point, units, isSaving, onMove, onReset, onCancel, onSave }) {
  return (
    <Card>
      <View>
        <AppText variant="small" color="textSecondary">
          Drag the pin, or tap where it belongs.
        </AppText>
        <View style={[LAYOUT.wrapRow, styles.controls]}>
          <NudgeButtons units={units} onNudge={(offset) => onMove(translatePoint(point, offset))} />
          {onReset && <Button variant="plain" label="Reset pin" onPress={onReset} />}
        </View>
      </View>
      <ButtonRow>
        <Button variant="neutral" label="Cancel" onPress={onCancel} />
        <Button label="Save position" isLoading={isSaving} onPress={onSave} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: "space-between" },
});
