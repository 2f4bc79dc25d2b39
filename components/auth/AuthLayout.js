import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, SIZES, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Logo from "../ui/Logo";
import { useIsWindowShort } from "../ui/useIsWindowShort";

// Keeps the two buttons below the focused field above the keyboard.
const KEYBOARD_OFFSET = 2 * (SIZES.button + SPACING.lg);

export default function AuthLayout({ title, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsWindowShort();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.header}>
          <View style={[styles.column, isCompact ? styles.compactBrand : styles.brand]}>
            <Logo size={isCompact ? 44 : 64} />
            <AppText
              role="heading"
              variant="display"
              color="onNavy"
              style={!isCompact && styles.name}
            >
              Parapet
            </AppText>
            {!isCompact && (
              <AppText color="onNavySecondary">
                Inspections, daily reports and takeoffs for commercial roofs.
              </AppText>
            )}
          </View>
        </View>
        <View style={[styles.column, styles.form, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
          <AppText variant="small" color="textSecondary" isCentered style={styles.footnote}>
            Your organisation creates your account.
          </AppText>
          {footer}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.navy },
  scrollView: { backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  header: { backgroundColor: colors.navy },
  column: { width: "100%", maxWidth: 480, alignSelf: "center", padding: SPACING.xl },
  brand: { gap: SPACING.sm, paddingTop: 48, paddingBottom: 40 },
  compactBrand: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  name: { marginTop: SPACING.md },
  form: { flexGrow: 1, gap: SPACING.card },
  footnote: { marginTop: "auto", paddingTop: SPACING.lg },
}));
