import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import { formatDateTime } from "../../utils/formatDate";
import { formatCompassPoint, formatCoordinates } from "../../domain/measurements/formatLocation";
import { joinDetails } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";
import PhotoGradient from "../ui/PhotoGradient";

/** The position, heading and time that the next photo will carry. */
export default function LiveStamp({ fix, headingDeg, nowMs, timeZone }) {
  const heading = headingDeg !== null && `facing ${formatCompassPoint(headingDeg)}`;

  return (
    <View style={styles.stamp}>
      <PhotoGradient />
      {fix && (
        <AppText variant="small" weight="semibold" color="white" maxFontSizeMultiplier={1.3}>
          {joinDetails(formatCoordinates(fix), heading)}
        </AppText>
      )}
      <AppText variant="small" color="white" maxFontSizeMultiplier={1.3}>
        {formatDateTime(nowMs, timeZone)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.card,
    pointerEvents: "none",
  },
});
