import { Image } from "expo-image";
import { View } from "react-native";

import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import { formatByteCount, joinDetails } from "../../domain/measurements/formatQuantity";
import { describeUpload, getUploadTitle } from "../../domain/uploads/uploadStatus";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import ProgressBar from "../ui/ProgressBar";
import { useIsTextOversized } from "../ui/useIsTextOversized";

const THUMBNAIL_SIZE = 56;

function UploadThumbnail({ uploadId, imageUri }) {
  const styles = useStyles();
  if (!imageUri) return <IconTile icon="mic" size={THUMBNAIL_SIZE} />;
  return (
    <Image
      source={{ uri: imageUri }}
      recyclingKey={uploadId}
      accessibilityLabel=""
      contentFit="cover"
      style={styles.thumbnail}
    />
  );
}

export default function UploadRow({ upload, imageUri, isOnline, nowMs, fraction, onPress }) {
  const styles = useStyles();
  const isTextOversized = useIsTextOversized();
  const { label, icon, tone, detail } = describeUpload(upload, { isOnline, nowMs, fraction });

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        {!isTextOversized && <UploadThumbnail uploadId={upload.id} imageUri={imageUri} />}
        <View style={styles.texts}>
          <View style={styles.heading}>
            <AppText weight="semibold" style={LAYOUT.shrink}>
              {getUploadTitle(upload)}
            </AppText>
            <Badge label={label} icon={icon} tone={tone} />
          </View>
          <AppText variant="small" color="textSecondary" numberOfLines={isTextOversized ? 2 : 1}>
            {joinDetails(formatByteCount(upload.byteCount), upload.projectName)}
          </AppText>
          {isOnline && fraction !== null && (
            <ProgressBar progress={fraction} label="Sent" style={styles.progress} />
          )}
        </View>
      </View>
      {detail ? (
        <AppText variant="small" color={tone} isTabular>
          {detail}
        </AppText>
      ) : null}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.photo,
    backgroundColor: colors.muted,
  },
  texts: { flex: 1, gap: 2 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  progress: { marginTop: SPACING.xs },
}));
