import { View } from "react-native";

import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import { formatAccuracy } from "../../domain/measurements/formatLocation";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

const NO_LOCATION = { label: "No location", icon: "alert-circle", color: "error" };
const GPS_STATES = {
  searching: { label: "Finding location…", icon: "locate-outline", color: "white" },
  precise: { label: "GPS", icon: "location", color: "success" },
  approximate: { label: "Approximate", icon: "location-outline", color: "warning" },
  unavailable: NO_LOCATION,
  denied: NO_LOCATION,
};

export default function GpsBadge({ gpsState, accuracyM, units }) {
  const styles = useStyles();
  const { label, icon, color } = GPS_STATES[gpsState];

  return (
    <View style={styles.badge}>
      <Icon name={icon} size={15} color={color} />
      <AppText
        variant="small"
        weight="semibold"
        color="white"
        maxFontSizeMultiplier={1.3}
        style={LAYOUT.shrink}
      >
        {accuracyM ? `${label} ${formatAccuracy(accuracyM, units)}` : label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.photoOverlay,
  },
}));
