import { StyleSheet, View } from "react-native";

import { LABELS } from "../../../constants/catalog";
import { LAYOUT, SPACING } from "../../../styles/theme";
import { formatArea, formatPerimeter } from "../../../domain/roofPlan/formatRoof";
import { calculateAreaSqM, calculatePerimeterM } from "../../../domain/roofPlan/roofGeometry";
import AppText from "../../ui/AppText";
import Badge from "../../ui/Badge";
import Card from "../../ui/Card";

function Figure({ label, value }) {
  return (
    <View accessible>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </View>
  );
}

/** The area and perimeter of a valid `outline`, and whether they are measured or approximate. */
export default function OutlineFigures({ outline, outlineSource, units }) {
  return (
    <Card style={[LAYOUT.wrapRow, styles.card]}>
      <View style={[LAYOUT.wrapRow, LAYOUT.shrink, styles.figures]}>
        <Figure label="Area" value={formatArea(calculateAreaSqM(outline), units)} />
        <Figure label="Perimeter" value={formatPerimeter(calculatePerimeterM(outline), units)} />
      </View>
      {outlineSource === "measured" ? (
        <Badge label={LABELS.outlineSource.measured} tone="success" />
      ) : (
        <Badge label="Approximate" tone="warning" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "space-between" },
  figures: { columnGap: SPACING.xl },
});
