import { Image } from "expo-image";
import { View } from "react-native";

import { createStyles, LAYOUT, RADII, SIZES, SPACING } from "../../styles/theme";
import { formatCount, joinDetails } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";

const SHUTTER_SIZE = 80;

export default function ShutterBar({
  savedCount,
  pendingCount,
  thumbnailSource,
  isShutterEnabled,
  onShutter,
  onOpenLastPhoto,
  onOpenLibrary,
  onDone,
}) {
  const styles = useStyles();
  const status = joinDetails(
    savedCount > 0 && `${formatCount(savedCount, "photo")} saved`,
    pendingCount > 0 && "Hold still…",
  );

  return (
    <View style={[LAYOUT.contentWidth, styles.bar]}>
      <View role="status" aria-live="polite" style={styles.status}>
        {savedCount > 0 && <Icon name="checkmark-circle" size={18} color="success" />}
        <AppText variant="small" color="white" maxFontSizeMultiplier={1.3}>
          {status}
        </AppText>
      </View>
      <View style={styles.controls}>
        <View style={styles.side}>
          {thumbnailSource && (
            <Touchable
              aria-label="View last photo"
              isDisabled={pendingCount > 0}
              onPress={onOpenLastPhoto}
              style={styles.thumbnail}
            >
              <Image
                source={thumbnailSource}
                accessibilityLabel=""
                contentFit="cover"
                style={LAYOUT.fill}
              />
            </Touchable>
          )}
          <IconButton
            icon="images-outline"
            label="Choose from library"
            color="white"
            style={styles.libraryButton}
            onPress={onOpenLibrary}
          />
        </View>
        <Touchable
          aria-label="Take photo"
          isDisabled={!isShutterEnabled}
          onPress={onShutter}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <View style={[styles.side, styles.trailingSide]}>
          <Touchable aria-label="Done" onPress={onDone} style={styles.doneButton}>
            <AppText weight="semibold" color="onPrimary" maxFontSizeMultiplier={1.3}>
              Done
            </AppText>
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { gap: SPACING.card, paddingHorizontal: SPACING.md, paddingVertical: SPACING.card },
  status: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 20,
  },
  controls: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  trailingSide: { justifyContent: "flex-end" },
  thumbnail: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    overflow: "hidden",
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: RADII.photo,
  },
  libraryButton: { backgroundColor: colors.neutralTint },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: RADII.pill,
  },
  shutter: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.white },
  doneButton: {
    justifyContent: "center",
    alignItems: "center",
    width: 92,
    minHeight: SIZES.button,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
