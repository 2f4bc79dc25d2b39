import { StyleSheet, useWindowDimensions, View } from "react-native";

import { LABELS } from "../../constants/catalog";
import { LAYOUT, SPACING } from "../../styles/theme";
import { describeObservation, formatArea } from "../../domain/analysis/analysis";
import { joinDetails } from "../../domain/measurements/formatQuantity";
import PhotoThumbnail from "../photos/PhotoThumbnail";
import StampedPhoto from "../photos/StampedPhoto";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import DoubleTapGuard from "../ui/DoubleTapGuard";

// On a narrower screen, the three buttons fit one row only without the icon.
const MIN_WIDTH_FOR_ICON = 360;

function SuggestionHeading({ title, details }) {
  return (
    <View style={styles.heading}>
      <AppText variant="heading">{title}</AppText>
      <View style={[LAYOUT.wrapRow, styles.details]}>
        <AppText variant="small" color="textSecondary" style={LAYOUT.shrink}>
          {details}
        </AppText>
        <Badge tone="ai" icon="sparkles" label="Suggestion" />
      </View>
    </View>
  );
}

/** A pending suggestion: a row that calls `onExpand`, or its region on the photo with the decisions. */
export default function SuggestionCard({
  suggestion,
  photo,
  timeZone,
  isExpanded,
  onExpand,
  onOpenPhoto,
  onDismiss,
  onEdit,
  onAccept,
}) {
  const { title, category } = describeObservation(suggestion);
  const { width } = useWindowDimensions();
  const area = formatArea(suggestion);

  if (!isExpanded) {
    return (
      <Card onPress={onExpand} style={styles.collapsed}>
        <PhotoThumbnail photo={photo} size={48} />
        <View style={LAYOUT.fill}>
          <SuggestionHeading title={title} details={area} />
        </View>
      </Card>
    );
  }
  return (
    <Card layout="flush">
      {photo && (
        <StampedPhoto
          photo={photo}
          region={suggestion.region}
          timeZone={timeZone}
          onPress={onOpenPhoto}
        />
      )}
      <View style={styles.body}>
        <SuggestionHeading title={title} details={joinDetails(area, LABELS.category[category])} />
        <View style={styles.buttons}>
          <Button variant="neutral" label="Dismiss" onPress={onDismiss} style={styles.button} />
          <Button variant="secondary" label="Edit" onPress={onEdit} style={styles.button} />
          <Button
            icon={width >= MIN_WIDTH_FOR_ICON ? "checkmark" : undefined}
            label="Accept"
            onPress={onAccept}
            style={styles.mainButton}
          />
        </View>
      </View>
      <DoubleTapGuard key={suggestion.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  collapsed: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  body: { gap: SPACING.md, padding: SPACING.card },
  heading: { gap: 2 },
  details: { justifyContent: "space-between" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
  mainButton: { flexGrow: 5 },
});
