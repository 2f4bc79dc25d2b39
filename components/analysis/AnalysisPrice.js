import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import { formatCount, formatNumber } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";

// The price is in the footer, where larger text would leave no room for the photos.
const MAX_FONT_SCALE = 1.3;

function PriceText(textProps) {
  return <AppText isTabular maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} />;
}

function formatBalance(balance, costCredits) {
  const credits = formatCount(balance, "credit");
  if (costCredits === 0) return credits;
  return costCredits > balance
    ? `${credits}, ${formatNumber(costCredits - balance)} short`
    : `${credits}, ${formatNumber(balance - costCredits)} after this`;
}

export default function AnalysisPrice({ costCredits, balance }) {
  return (
    <View aria-live="polite" style={styles.rows}>
      <View accessible style={styles.row}>
        <PriceText variant="heading">Cost</PriceText>
        <PriceText variant="title">{formatCount(costCredits, "credit")}</PriceText>
      </View>
      <View accessible style={styles.row}>
        <PriceText variant="small" color="textSecondary">
          Balance
        </PriceText>
        <PriceText variant="small" color={costCredits > balance ? "error" : "textSecondary"}>
          {formatBalance(balance, costCredits)}
        </PriceText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
