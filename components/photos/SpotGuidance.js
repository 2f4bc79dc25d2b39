import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SPACING, useColors } from "../../styles/theme";
import {
  formatAccuracy,
  formatCompassPoint,
  formatDistance,
} from "../../domain/measurements/formatLocation";
import { joinDetails } from "../../domain/measurements/formatQuantity";
import { calculateAngleDelta } from "../../domain/photos/photoPosition";
import AppText from "../ui/AppText";
import IconTile from "../ui/IconTile";
import CompassDial from "./CompassDial";

function describeTurn(headingDeg, bearingDeg) {
  const turnDeg = calculateAngleDelta(headingDeg, bearingDeg);
  if (Math.abs(turnDeg) <= 25) return "Straight ahead";
  if (Math.abs(turnDeg) >= 135) return "Behind you";
  return turnDeg > 0 ? "To your right" : "To your left";
}

function describeGuidance({ guidance, headingDeg, isSearching, units }) {
  if (!guidance) {
    return isSearching
      ? { title: "Finding you…", detail: "This is quickest under open sky." }
      : {
          title: "No GPS signal",
          detail: "Check that location is on, and move into the open.",
          icon: "locate-outline",
          tone: "neutral",
        };
  }
  const { distanceM, bearingDeg, uncertaintyM, isWithinUncertainty, hasArrived } = guidance;
  const radius = formatDistance(uncertaintyM, units);
  if (hasArrived) {
    return {
      title: "You're close",
      detail: `Look within about ${radius} of you. GPS can't get you closer.`,
      icon: "location",
      tone: "success",
    };
  }
  if (isWithinUncertainty) {
    return {
      title: `Within about ${radius}`,
      detail: "GPS isn't accurate enough here to point the way.",
      icon: "help",
      tone: "warning",
    };
  }
  return {
    title: formatDistance(distanceM, units),
    detail: joinDetails(
      headingDeg !== null && describeTurn(headingDeg, bearingDeg),
      `Head ${formatCompassPoint(bearingDeg)}`,
      formatAccuracy(uncertaintyM, units),
    ),
    bearingDeg,
  };
}

/** Shows `guidance` (from calculateGuidance, or null without a fix). North is up without a heading. */
export default function SpotGuidance(props) {
  const colors = useColors();
  const { title, detail, icon, tone, bearingDeg } = describeGuidance(props);
  return (
    <View style={styles.guidance}>
      <CompassDial headingDeg={props.headingDeg ?? 0} bearingDeg={bearingDeg}>
        {icon ? (
          <IconTile icon={icon} tone={tone} size={120} isRound />
        ) : (
          <ActivityIndicator size="large" color={colors.link} />
        )}
      </CompassDial>
      <View accessible style={styles.texts}>
        <AppText variant="display" isTabular isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guidance: { alignItems: "center", gap: SPACING.lg, paddingVertical: SPACING.sm },
  texts: { maxWidth: 300, gap: SPACING.xs },
});
