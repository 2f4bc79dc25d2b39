import { StyleSheet, View } from "react-native";

import { LAYOUT } from "../../../styles/theme";
import Button from "../../ui/Button";
import NudgeButtons from "../NudgeButtons";

const TURNS = [
  { name: "left", icon: "arrow-undo-outline", stepDeg: -15 },
  { name: "left", icon: "arrow-undo-outline", stepDeg: -1 },
  { name: "right", icon: "arrow-redo-outline", stepDeg: 1 },
  { name: "right", icon: "arrow-redo-outline", stepDeg: 15 },
];

/** The alternative to TransformHandles. `onChange` gets `{offset}` or `{angleRad}`. */
export default function TransformButtons({ units, onChange, children }) {
  return (
    <View style={[LAYOUT.wrapRow, styles.buttons]}>
      <NudgeButtons units={units} onNudge={(offset) => onChange({ offset })} />
      {children}
      <View style={LAYOUT.wrapRow}>
        {TURNS.map(({ name, icon, stepDeg }) => (
          <Button
            key={stepDeg}
            variant="plain"
            icon={icon}
            label={`${Math.abs(stepDeg)}°`}
            aria-label={`Turn ${Math.abs(stepDeg)}° ${name}`}
            onPress={() => onChange({ angleRad: (stepDeg * Math.PI) / 180 })}
            style={styles.turn}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: "center", rowGap: 0 },
  turn: { gap: 2, paddingHorizontal: 6 },
});
