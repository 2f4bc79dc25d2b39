import { StyleSheet, View } from "react-native";

import { METERS_PER_FOOT } from "../../constants/units";
import { LAYOUT } from "../../styles/theme";
import { formatDistance } from "../../domain/measurements/formatLocation";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";

const STEP_LENGTHS_M = { imperial: 2 * METERS_PER_FOOT, metric: 1 };
const DIRECTIONS = [
  { name: "west", icon: "arrow-back", x: -1, y: 0 },
  { name: "north", icon: "arrow-up", x: 0, y: -1 },
  { name: "south", icon: "arrow-down", x: 0, y: 1 },
  { name: "east", icon: "arrow-forward", x: 1, y: 0 },
];

/** Confirms the move of a pin to the plan `point`. The arrows are the alternative to dragging. */
export default function MovePinCard({ point, units, isSaving, onMove, onReset, onCancel, onSave }) {
  const stepM = STEP_LENGTHS_M[units];
  return (
    <Card>
      <View>
        <AppText variant="small" color="textSecondary">
          Drag the pin, or tap where it belongs.
        </AppText>
        <View style={[LAYOUT.wrapRow, styles.controls]}>
          <View style={styles.arrows}>
            {DIRECTIONS.map(({ name, icon, x, y }) => (
              <IconButton
                key={name}
                icon={icon}
                label={`Move ${formatDistance(stepM, units)} ${name}`}
                onPress={() => onMove({ x: point.x + x * stepM, y: point.y + y * stepM })}
              />
            ))}
          </View>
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
  arrows: { flexDirection: "row" },
});
