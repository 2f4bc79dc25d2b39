import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import { formatDate } from "../../utils/formatDate";
import PhotoBadge from "../photos/PhotoBadge";
import PhotoThumbnail from "../photos/PhotoThumbnail";

const SIZE = 96;

/** A photo from an earlier visit, with the day on which it was taken. */
export default function DatedThumbnail({ photo, timeZone, onPress }) {
  return (
    <View style={{ width: SIZE }}>
      <PhotoThumbnail
        photo={photo}
        size={SIZE}
        hasLabels={false}
        timeZone={timeZone}
        onPress={onPress}
      />
      <View style={styles.date}>
        <PhotoBadge label={photo.takenAt ? formatDate(photo.takenAt, timeZone) : "No date"} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  date: {
    position: "absolute",
    right: 2,
    bottom: SPACING.xs,
    left: 2,
    alignItems: "center",
    pointerEvents: "none",
  },
});
