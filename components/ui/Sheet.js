import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";

/** A bottom sheet for a short task. `onDismiss` fires on iOS only, once the sheet is gone. */
export default function Sheet({ isVisible = true, title, onClose, onDismiss, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);

  // A modal covers every screen, so it would hide a report that a link opens meanwhile.
  useEffect(() => {
    if (isVisible) return navigation?.addListener("blur", () => onClose());
  }, [isVisible, navigation, onClose]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.dismissArea]}
        />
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
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
  dismissArea: { outlineStyle: "solid", outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    padding: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
