import { View } from "react-native";

import { createStyles, RADII } from "../../../styles/theme";
import Icon from "../../ui/Icon";

/** The visible part of a PlanHandle: a small ring, or a larger one with an `icon`. */
export default function HandleKnob({ icon, isSelected = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.knob, icon && styles.large, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={17} color={isSelected ? "onPrimary" : "link"} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  knob: {
    width: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2.5,
    borderColor: colors.primary,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  large: { width: 30, height: 30, borderWidth: 1.5 },
  selected: { backgroundColor: colors.primary },
}));
