import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";
import { Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import AppText from "./AppText";
import { CanAutoFocusContext } from "./CanAutoFocusContext";
import DoubleTapGuard from "./DoubleTapGuard";
import IconButton from "./IconButton";
import SheetScrollView from "./SheetScrollView";
import { useIsScreenFocused } from "./useIsScreenFocused";

// UIKit ignores a dismissal or presentation during another one's animation. A sheet that closed
// early would stay as an empty layer that blocks all touches, so on iOS the content fades instead.
const ANIMATION = Platform.select({
  ios: { modal: "none", content: FadeIn.duration(150) },
  default: { modal: "fade" },
});

/** A bottom sheet for a short task. `onDismiss` fires on iOS only, once the sheet is gone. */
export default function Sheet({ isVisible = true, title, onClose, onDismiss, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  // Android also shows the modal of a covered screen, such as an editor restored beneath a link.
  const isFocused = useIsScreenFocused();
  const isOpen = isVisible && isFocused;
  const [isShown, setIsShown] = useState(false);
  if (isShown && !isOpen) setIsShown(false);

  // A modal covers every screen, so it would hide a report that a link opens meanwhile.
  useEffect(() => {
    if (isVisible) return navigation?.addListener("blur", () => onClose());
  }, [isVisible, navigation, onClose]);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION.modal}
      aria-label={title}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <Animated.View entering={ANIMATION.content} style={LAYOUT.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.backdrop}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View
            style={[
              LAYOUT.contentWidth,
              styles.sheet,
              { marginTop: insets.top + SPACING.lg, paddingBottom: insets.bottom },
            ]}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
            </View>
            <SheetScrollView contentContainerStyle={[styles.content, footer && styles.aboveFooter]}>
              <CanAutoFocusContext value={isShown || Platform.OS !== "android"}>
                {children}
              </CanAutoFocusContext>
            </SheetScrollView>
            {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
        <DoubleTapGuard />
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    // In the dark scheme, only this edge separates the sheet from its backdrop.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    padding: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  aboveFooter: { paddingBottom: SPACING.xs },
  footer: { paddingTop: SPACING.md },
}));
