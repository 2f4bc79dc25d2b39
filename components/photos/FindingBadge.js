import { View } from "react-native";

import { LABELS } from "../../constants/catalog";
import { createStyles, RADII, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import FindingNumber from "../ui/FindingNumber";

/** A finding's number and severity, drawn on one of its photos. The photo's label speaks for it. */
export default function FindingBadge({ number, severity, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <FindingNumber number={number} severity={severity} />
      {severity && (
        <AppText
          variant="caption"
          weight="semibold"
          color="white"
          allowFontScaling={false}
          style={styles.label}
        >
          {LABELS.severity[severity]}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.photoOverlay,
    pointerEvents: "none",
  },
  label: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
}));
