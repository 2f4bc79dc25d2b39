import { ScrollView, StyleSheet, View } from "react-native";

import { describeLastFinding } from "../../domain/inspections/earlierDefects";
import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import DatedThumbnail from "./DatedThumbnail";

/** What the last visit recorded of `defect`, with its photos. */
export default function EarlierFinding({ defect, photosById, timeZone, units, onPressPhoto }) {
  const photos = defect.photoIds.flatMap((photoId) => photosById.get(photoId) ?? []);
  return (
    <View style={styles.group}>
      <AppText variant="small" weight="semibold" color="textSecondary">
        {`Earlier: ${describeLastFinding(defect, timeZone, units)}`}
      </AppText>
      {photos.length > 0 && (
        <ScrollView horizontal contentContainerStyle={styles.group}>
          {photos.map((photo) => (
            <DatedThumbnail
              key={photo.id}
              photo={photo}
              timeZone={timeZone}
              onPress={() => onPressPhoto(photo)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
