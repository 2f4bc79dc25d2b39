import { View } from "react-native";

import { MAX_PRECISE_ACCURACY_M } from "../../constants/media";
import { createStyles, LAYOUT, SPACING } from "../../styles/theme";
import { formatDate, formatTime } from "../../utils/formatDate";
import { describePhoto, formatPhotoFix } from "../../domain/photos/formatPhoto";
import { joinDetails } from "../../domain/measurements/formatQuantity";
import { getAspectRatio } from "../../utils/imageFrame";
import { hasRecordedFix } from "../../domain/photos/photoPosition";
import Touchable from "../ui/Touchable";
import AnnotatedPhoto from "./AnnotatedPhoto";
import PhotoBadge from "./PhotoBadge";
import PhotoImage from "./PhotoImage";

const MIN_FRAME_ASPECT_RATIO = 1;
const MAX_FRAME_ASPECT_RATIO = 2.2;
const BACKDROP_BLUR_RADIUS = 24;

/**
 * A full-width, uncropped photo with its markup, AI `region` and stamp. The frame follows the
 * photo's shape unless `aspectRatio` is given. `number` is the photo's number in a report, and
 * `counter` a page label such as "1/3".
 */
export default function StampedPhoto({
  photo,
  timeZone,
  region,
  number,
  counter,
  aspectRatio = Math.min(
    MAX_FRAME_ASPECT_RATIO,
    Math.max(MIN_FRAME_ASPECT_RATIO, getAspectRatio(photo)),
  ),
  onPress,
  style,
}) {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  const time = photo.takenAt ? formatTime(photo.takenAt, timeZone) : "No date";
  const description = describePhoto(photo, timeZone);

  return (
    <Frame
      accessible
      role={onPress ? "button" : "img"}
      aria-label={number ? `${description}, number ${number}` : description}
      onPress={onPress}
      style={[styles.frame, { aspectRatio }, style]}
    >
      {photo.thumbnailSource && aspectRatio !== getAspectRatio(photo) && (
        <PhotoImage
          source={photo.thumbnailSource}
          recyclingKey={photo.id}
          blurRadius={BACKDROP_BLUR_RADIUS}
        />
      )}
      <AnnotatedPhoto photo={photo} region={region} />
      <View style={LAYOUT.wrapRow}>
        {number && <PhotoBadge label={`Photo ${number}`} />}
        {photo.deletedAt && <PhotoBadge isAlert icon="trash" label="Deleted" />}
        {photo.takenAt && <PhotoBadge label={formatDate(photo.takenAt, timeZone)} />}
        {photo.source === "library" && <PhotoBadge icon="images" label="From library" />}
        {photo.accuracyM > MAX_PRECISE_ACCURACY_M && <PhotoBadge label="Approximate position" />}
        {photo.isLocationMocked && <PhotoBadge isAlert icon="warning" label="Simulated position" />}
        {photo.hasClockSkew && <PhotoBadge icon="time" label="Phone clock was wrong" />}
      </View>
      <View style={styles.stampRow}>
        <PhotoBadge
          icon={hasRecordedFix(photo) ? "location" : null}
          label={joinDetails(formatPhotoFix(photo), time)}
        />
        {counter ? <PhotoBadge label={counter} style={styles.counter} /> : null}
      </View>
    </Frame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: "100%",
    justifyContent: "space-between",
    padding: SPACING.sm,
    overflow: "hidden",
    backgroundColor: colors.muted,
  },
  stampRow: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  counter: { flexShrink: 0 },
}));
