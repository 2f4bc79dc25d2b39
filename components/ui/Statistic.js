import { StyleSheet, View } from "react-native";

import AppText from "./AppText";

/** A figure above its label. Several share a wrapping row. */
export default function Statistic({ label, value, color = "text", labelColor = "textSecondary" }) {
  return (
    <View accessible style={styles.statistic}>
      <AppText variant="title" color={color}>
        {value}
      </AppText>
      <AppText variant="caption" color={labelColor}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1, minWidth: "20%", maxWidth: "100%" } });
