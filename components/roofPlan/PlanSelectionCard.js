import { StyleSheet, View } from "react-native";

import { LAYOUT, SPACING } from "../../styles/theme";
import { getFindingTitle } from "../../domain/inspections/findings";
import { formatRelativeDateTime } from "../../utils/formatDate";
import { formatAccuracy, formatDistance } from "../../domain/measurements/formatLocation";
import { formatCount, joinDetails } from "../../domain/measurements/formatQuantity";
import { hasMovedPin, hasRecordedFix } from "../../domain/photos/photoPosition";
import PhotoThumbnail from "../photos/PhotoThumbnail";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import SeverityBadge from "../ui/SeverityBadge";
import { useIsTextOversized } from "../ui/useIsTextOversized";
import { useIsWindowNarrow } from "../ui/useIsWindowNarrow";

function describeCapture(photo, point, timeZone, units) {
  return joinDetails(
    photo.takenAt ? formatRelativeDateTime(photo.takenAt, timeZone) : "No date",
    hasMovedPin(photo) && (hasRecordedFix(photo) ? "Pin moved" : "Placed by hand"),
    point.accuracyM != null && formatAccuracy(point.accuracyM, units),
  );
}

/** Describes the plan's `selection`. `photo` and `photoCount` are undefined while they load. */
export default function PlanSelectionCard({
  selection: { point, pin },
  photo,
  photoCount,
  timeZone,
  units,
  onOpenPhoto,
  onOpen,
  onFindSpot,
  onMove,
}) {
  const hasThumbnail = !useIsTextOversized();
  const isNarrow = useIsWindowNarrow();
  const title = pin
    ? joinDetails(`Finding ${pin.number}`, getFindingTitle(pin.finding))
    : photo?.caption || "Photo";
  const surroundings = point.isOutlier
    ? `${formatDistance(Math.hypot(point.x, point.y), units)} from the other photos`
    : photoCount > 0 && `${formatCount(photoCount, "photo")} here`;

  return (
    <Card>
      <View aria-live="polite" style={[LAYOUT.row, styles.summary]}>
        {hasThumbnail && (
          <PhotoThumbnail photo={photo} size={68} timeZone={timeZone} onPress={onOpenPhoto} />
        )}
        <View style={LAYOUT.fill}>
          <View style={[LAYOUT.wrapRow, styles.titleRow]}>
            <AppText variant="heading" numberOfLines={2} style={LAYOUT.shrink}>
              {title}
            </AppText>
            {pin?.finding.severity && <SeverityBadge severity={pin.finding.severity} />}
          </View>
          <AppText variant="small" color="textSecondary">
            {photo && describeCapture(photo, point, timeZone, units)}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {surroundings}
          </AppText>
        </View>
      </View>
      <View style={[LAYOUT.wrapRow, styles.actions]}>
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : "navigate"}
          label="Find this spot"
          onPress={onFindSpot}
          style={styles.action}
        />
        <Button variant="neutral" label="Open" onPress={onOpen} style={styles.action} />
        {onMove && <IconButton icon="move" label="Move pin" onPress={onMove} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  titleRow: { justifyContent: "space-between", rowGap: 0 },
  actions: { gap: SPACING.sm },
  action: { flexGrow: 1 },
});
