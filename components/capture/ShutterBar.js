import { View } from "react-native";

import { createStyles, LAYOUT, RADII, SIZES, SPACING } from "../../styles/theme";
import { formatCount, joinDetails } from "../../domain/measurements/formatQuantity";
import PhotoImage from "../photos/PhotoImage";
import AppText from "../ui/AppText";
import DoubleTapGuard from "../ui/DoubleTapGuard";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

const SHUTTER_SIZE = 80;

/** `sideButton` is an icon button beside the last photo. `action` is `{label, isDisabled?, onPress}`. */
export default function ShutterBar({
  savedCount,
  pendingCount,
  thumbnailSource,
  isShutterEnabled,
  onShutter,
  onOpenLastPhoto,
  sideButton,
  action,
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
              <PhotoImage source={thumbnailSource} />
            </Touchable>
          )}
          <View style={styles.sideButton}>{sideButton}</View>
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
          <Touchable
            aria-label={action.label}
            isDisabled={action.isDisabled}
            onPress={action.onPress}
            style={styles.actionButton}
          >
            <AppText weight="semibold" color="onPrimary" isCentered maxFontSizeMultiplier={1.15}>
              {action.label}
            </AppText>
          </Touchable>
        </View>
      </View>
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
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
  sideButton: { borderRadius: RADII.pill, backgroundColor: colors.neutralTint },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: RADII.pill,
  },
  shutter: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.white },
  actionButton: {
    justifyContent: "center",
    alignItems: "center",
    flexShrink: 1,
    minWidth: 92,
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.md,
    minHeight: SIZES.button,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
