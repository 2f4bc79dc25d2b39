import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, LAYOUT, SPACING } from "../../styles/theme";
import DoubleTapGuard from "./DoubleTapGuard";
import { useFooterLayout } from "./useFooterLayout";
import { useIsScreenFocused } from "./useIsScreenFocused";

/** The bar of main actions. It stays above the home indicator and the keyboard. */
export default function Footer({ onLayout, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();
  const handleContentLayout = useFooterLayout();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View onLayout={onLayout} style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View onLayout={handleContentLayout} style={[LAYOUT.contentWidth, styles.content]}>
          {children}
        </View>
        <DoubleTapGuard isVisible={isFocused} />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
