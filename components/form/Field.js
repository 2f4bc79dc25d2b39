import { StyleSheet, View } from "react-native";

import { LAYOUT } from "../../styles/theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/** A control with its label above, and its error or hint below. */
export default function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="small" weight="semibold" color="textSecondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={18} color="error" />
          <AppText variant="small" weight="semibold" color="error" style={LAYOUT.fill}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, error: { flexDirection: "row", gap: 6 } });
