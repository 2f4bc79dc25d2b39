import { View } from "react-native";

import { isClosedDefect } from "../../domain/repairs/defects";
import { createStyles, RADII, SIZES } from "../../styles/theme";
import FindingNumber from "../ui/FindingNumber";
import Icon from "../ui/Icon";

// Below the plan's pan threshold, so that a drag on a pin activates first.
export const PIN_DRAG_THRESHOLD = 3;

/** Positions a touch-target-sized box so that its centre is at its translation. */
export const PIN_FRAME = {
  position: "absolute",
  left: -SIZES.touchTarget / 2,
  top: -SIZES.touchTarget / 2,
  width: SIZES.touchTarget,
  height: SIZES.touchTarget,
};

/** The marker of a finding's `pin`, or of a selected photo when `pin` is omitted. */
export default function PlanPin({ pin, isSelected = false, isOutlier = false }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={[styles.ring, isOutlier && styles.outlier, isSelected && styles.selected]}>
        {pin ? (
          <FindingNumber
            number={pin.number}
            severity={pin.finding.severity}
            isClosed={isClosedDefect(pin.finding)}
          />
        ) : (
          <View style={styles.photoMarker}>
            <Icon name="camera" size={15} color="onPrimary" />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, alignItems: "center", justifyContent: "center" },
  ring: { padding: 2, borderRadius: RADII.pill, backgroundColor: colors.surface },
  outlier: { borderWidth: 2, borderStyle: "dashed", borderColor: colors.warning },
  selected: { borderWidth: 2, borderColor: colors.text },
  photoMarker: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
