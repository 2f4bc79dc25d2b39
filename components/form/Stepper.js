import { View } from "react-native";

import { createStyles, RADII } from "../../styles/theme";
import { formatNumber } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

/** `label` names the quantity in the buttons' accessibility labels: "Increase <label>". */
export default function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  isDisabled,
}) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        color="text"
        size={20}
        isDisabled={isDisabled || value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
        style={styles.button}
      />
      <AppText variant="heading" isTabular isCentered aria-live="polite" style={styles.value}>
        {formatNumber(value)}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        color="text"
        size={20}
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: { flexDirection: "row", alignItems: "center" },
  button: { borderRadius: RADII.input, backgroundColor: colors.muted },
  value: { minWidth: 40 },
}));
