import { View } from "react-native";

import { createStyles, LAYOUT, SIZES, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

const FLASH_MODES = {
  off: { icon: "flash-off", color: "white", next: "auto" },
  auto: { icon: "flash", color: "white", next: "on" },
  on: { icon: "flash", color: "accent", next: "off" },
};

/**
 * The flash button is shown only when `flash` ("off", "auto" or "on") is given. With `isDone`, the
 * close button is the screen's Done.
 */
export default function CaptureHeader({
  title,
  subtitle,
  flash,
  isDone = false,
  onChangeFlash,
  onClose,
}) {
  const styles = useStyles();
  const flashMode = FLASH_MODES[flash];

  return (
    <View style={styles.header}>
      <IconButton
        icon={isDone ? "checkmark" : "close"}
        label={isDone ? "Done" : "Close camera"}
        color="white"
        style={styles.button}
        onPress={onClose}
      />
      <View style={LAYOUT.fill}>
        <AppText
          role="heading"
          weight="semibold"
          color="white"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {subtitle}
        </AppText>
      </View>
      {flashMode ? (
        <IconButton
          icon={flashMode.icon}
          label={`Flash ${flash}`}
          color={flashMode.color}
          size={20}
          style={styles.button}
          onPress={() => onChangeFlash(flashMode.next)}
        >
          {flash === "auto" && (
            <AppText
              variant="caption"
              weight="bold"
              color="white"
              allowFontScaling={false}
              style={styles.autoMark}
            >
              A
            </AppText>
          )}
        </IconButton>
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  button: { backgroundColor: colors.neutralTint },
  spacer: { width: SIZES.touchTarget },
  autoMark: { position: "absolute", right: 9, bottom: 8 },
}));
