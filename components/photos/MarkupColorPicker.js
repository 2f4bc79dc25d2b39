import { View } from "react-native";

import { MARKUP_COLORS } from "../../constants/photos";
import { createStyles, RADII, SIZES } from "../../styles/theme";
import Touchable from "../ui/Touchable";

export default function MarkupColorPicker({ value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.options}>
      {MARKUP_COLORS.map((color) => (
        <Touchable
          key={color.hex}
          role="radio"
          aria-label={color.label}
          aria-checked={color.hex === value}
          onPress={() => onChange(color.hex)}
          style={styles.option}
        >
          <View style={[styles.ring, color.hex === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: color.hex }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  options: { flexDirection: "row" },
  option: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { padding: 3, borderRadius: RADII.pill, borderWidth: 2, borderColor: "transparent" },
  selectedRing: { borderColor: colors.text },
  swatch: { width: 26, height: 26, borderRadius: RADII.pill },
}));
