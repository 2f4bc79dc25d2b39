import { useState } from "react";
import { RefreshControl, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, LAYOUT, SPACING } from "../../styles/theme";
import Footer from "./Footer";

/**
 * A screen's background, padded scrolling content and optional `footer`. The focused field stays
 * above the keyboard and the footer. Pass `isScrollable={false}` around a virtualised list.
 */
export default function Screen({
  footer,
  isScrollable = true,
  isRefreshing = false,
  onRefresh,
  scrollRef,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.lg + (footer ? 0 : insets.bottom);

  return (
    <View style={styles.screen}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight : 0) + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
          }
          style={LAYOUT.fill}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={[LAYOUT.contentWidth, styles.content, { paddingBottom }, contentStyle]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[LAYOUT.fill, LAYOUT.contentWidth, contentStyle]}>{children}</View>
      )}
      {footer && (
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
}));
