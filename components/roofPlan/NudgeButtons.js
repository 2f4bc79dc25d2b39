import { StyleSheet, View } from "react-native";

import { METERS_PER_FOOT } from "../../constants/units";
import { formatDistance } from "../../domain/measurements/formatLocation";
import IconButton from "../ui/IconButton";

const STEP_LENGTHS_M = { imperial: 2 * METERS_PER_FOOT, metric: 1 };
const DIRECTIONS = [
  { name: "west", icon: "arrow-back", x: -1, y: 0 },
  { name: "north", icon: "arrow-up", x: 0, y: -1 },
  { name: "south", icon: "arrow-down", x: 0, y: 1 },
  { name: "east", icon: "arrow-forward", x: 1, y: 0 },
];

/** The alternative to dragging: four arrows that call `onNudge` with an offset in plan metres. */
export default function NudgeButtons({ units, onNudge }) {
  const stepM = STEP_LENGTHS_M[units];
  return (
    <View style={styles.arrows}>
      {DIRECTIONS.map(({ name, icon, x, y }) => (
        <IconButton
          key={name}
          icon={icon}
          label={`Move ${formatDistance(stepM, units)} ${name}`}
          onPress={() => onNudge({ x: x * stepM, y: y * stepM })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ arrows: { flexDirection: "row" } });
