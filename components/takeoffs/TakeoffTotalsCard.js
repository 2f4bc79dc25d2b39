import { View } from "react-native";

import { LABELS } from "../../constants/catalog";
import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import {
  formatCount,
  formatNumber,
  formatQuantity,
} from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";
import Statistic from "../ui/Statistic";

export default function TakeoffTotalsCard({ totals }) {
  const styles = useStyles();
  const { area, length, count } = totals;
  const totalsWithWaste = Object.values(totals)
    .filter(({ total, totalWithWaste }) => total !== totalWithWaste)
    .map(({ totalWithWaste, unit }) => formatQuantity(totalWithWaste, unit));

  return (
    <View style={styles.card}>
      <View accessible>
        <AppText variant="caption" color="onNavySecondary">
          Roof area
        </AppText>
        <View style={styles.area}>
          <AppText variant="display" color="onNavy" maxFontSizeMultiplier={1.5}>
            {formatNumber(area.total)}
          </AppText>
          <AppText color="onNavy">{LABELS.unit[area.unit]}</AppText>
          <AppText
            variant="small"
            color="onNavySecondary"
          >{`· ${formatCount(area.squares, "square")}`}</AppText>
        </View>
      </View>
      <View style={LAYOUT.wrapRow}>
        <Statistic
          label={LABELS.takeoffKind.length}
          value={formatQuantity(length.total, length.unit)}
          color="onNavy"
          labelColor="onNavySecondary"
        />
        <Statistic
          label={LABELS.takeoffKind.count}
          value={formatNumber(count.total)}
          color="onNavy"
          labelColor="onNavySecondary"
        />
      </View>
      {totalsWithWaste.length > 0 && (
        <AppText
          variant="small"
          color="onNavySecondary"
          style={styles.waste}
        >{`With waste: ${totalsWithWaste.join(" · ")}`}</AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.navy,
  },
  area: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.xs },
  waste: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.navyRaised },
}));
