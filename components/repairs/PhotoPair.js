import { StyleSheet, View } from "react-native";

import { formatDistance } from "../../domain/measurements/formatLocation";
import { joinDetails } from "../../domain/measurements/formatQuantity";
import { formatFixCaveat, formatPhotoFix } from "../../domain/photos/formatPhoto";
import { formatShortDate } from "../../domain/repairs/formatDefect";
import { calculateSeparation } from "../../domain/repairs/repairReview";
import { LAYOUT, RADII, SPACING, useColors } from "../../styles/theme";
import { formatDate, formatInTimeZone } from "../../utils/formatDate";
import PhotoBadge from "../photos/PhotoBadge";
import PhotoThumbnail from "../photos/PhotoThumbnail";
import StampedPhoto from "../photos/StampedPhoto";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import { useIsTextOversized } from "../ui/useIsTextOversized";

function PairTile({ label, badgeStyle, photo, hasStamp, isStacked, timeZone, units, onPress }) {
  const date = !hasStamp && photo.takenAt && formatShortDate(photo.takenAt, timeZone);
  const stampLines = [
    photo.takenAt ? formatDate(photo.takenAt, timeZone) : "No date",
    photo.takenAt && formatInTimeZone(photo.takenAt, timeZone, "h:mm A z"),
    formatPhotoFix(photo),
    formatFixCaveat(photo, units),
    photo.isLocationMocked && "Simulated position",
    photo.hasClockSkew && "Phone clock was wrong",
    photo.source === "library" && "From library",
  ];
  return (
    <View
      role="group"
      aria-label={`${label} photo`}
      style={[styles.tile, !isStacked && LAYOUT.fill]}
    >
      <PhotoThumbnail
        photo={{ ...photo, thumbnailSource: photo.previewSource ?? photo.thumbnailSource }}
        hasLabels={false}
        timeZone={timeZone}
        onPress={onPress}
      />
      <View style={styles.label}>
        <PhotoBadge label={joinDetails(label, date)} style={badgeStyle} />
      </View>
      {hasStamp && (
        <AppText variant="caption" color="textSecondary" isTabular>
          {stampLines.filter(Boolean).join("\n")}
        </AppText>
      )}
    </View>
  );
}

function Separation({ distanceM, isFar, units }) {
  return (
    <View style={[LAYOUT.row, styles.separation]}>
      <Icon name="location" size={16} color={isFar ? "warning" : "success"} />
      <AppText variant="small" color={isFar ? "warning" : "textSecondary"} style={LAYOUT.shrink}>
        {`Taken ${formatDistance(distanceM, units)} apart`}
      </AppText>
    </View>
  );
}

/** A before and an after photo side by side, or the only one of them at full width. */
export default function PhotoPair({
  beforePhoto,
  afterPhoto,
  hasStamps,
  timeZone,
  units,
  onPress,
}) {
  const colors = useColors();
  const isStacked = useIsTextOversized() && hasStamps;
  if (!beforePhoto || !afterPhoto) {
    const photo = beforePhoto ?? afterPhoto;
    return photo ? (
      <StampedPhoto
        photo={photo}
        timeZone={timeZone}
        counter={beforePhoto ? undefined : "After"}
        aspectRatio={4 / 3}
        onPress={onPress}
        style={styles.single}
      />
    ) : null;
  }

  const separation = calculateSeparation(beforePhoto, afterPhoto);
  const tileProps = { hasStamp: hasStamps, isStacked, timeZone, units, onPress };
  return (
    <View style={styles.pair}>
      <View style={isStacked ? styles.pair : styles.tiles}>
        <PairTile label="Before" photo={beforePhoto} {...tileProps} />
        <PairTile
          label="After"
          badgeStyle={{ backgroundColor: colors.successFill }}
          photo={afterPhoto}
          {...tileProps}
        />
      </View>
      {separation && <Separation {...separation} units={units} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.sm },
  tiles: { flexDirection: "row", gap: SPACING.xs },
  tile: { gap: SPACING.xs },
  label: {
    position: "absolute",
    top: SPACING.xs,
    left: SPACING.xs,
    right: SPACING.xxl,
    alignItems: "flex-start",
    pointerEvents: "none",
  },
  separation: { justifyContent: "center", gap: SPACING.xs },
  single: { borderRadius: RADII.card },
});
