import { useState } from "react";
import { View } from "react-native";

import { LABELS } from "../../constants/catalog";
import { formatCount, formatQuantity, joinDetails } from "../../domain/measurements/formatQuantity";
import { convertQuantity } from "../../domain/measurements/measurement";
import { listLabelTotals } from "../../domain/takeoffs/takeoffTotals";
import { createStyles, RADII, SIZES, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

const COLLAPSED_LABEL_COUNT = 4;

function describeSum({ kind, unit, total, totalWithWaste }) {
  return joinDetails(
    kind === "area" && formatCount(convertQuantity(total, unit, "square"), "square"),
    total !== totalWithWaste && `${formatQuantity(totalWithWaste, unit)} with waste`,
  );
}

function TotalRow({ label, total, unit, details, isProminent }) {
  const styles = useStyles();
  const color = isProminent ? "onNavy" : "onNavySecondary";
  return (
    <View accessible>
      <View style={styles.row}>
        <AppText variant={isProminent ? "body" : "small"} color={color} style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant={isProminent ? "title" : "small"}
          color={color}
          isTabular
          maxFontSizeMultiplier={isProminent ? 1.5 : 2}
          style={styles.end}
        >
          {formatQuantity(total, unit)}
        </AppText>
      </View>
      {details ? (
        <AppText variant="caption" color="onNavySecondary" style={styles.end}>
          {details}
        </AppText>
      ) : null}
    </View>
  );
}

/** The totals by label, then the sum of each kind, which may add up layers of the same roof. */
export default function TakeoffTotalsCard({ totals }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const labelTotals = listLabelTotals(totals);
  const visibleTotals = isExpanded ? labelTotals : labelTotals.slice(0, COLLAPSED_LABEL_COUNT);
  const kindTotals = Object.entries(totals).filter(([, { subtotals }]) => subtotals.length > 0);

  return (
    <View style={styles.card}>
      <AppText role="heading" variant="caption" color="onNavySecondary">
        Totals by label
      </AppText>
      {labelTotals.length === 0 && <AppText color="onNavy">Add a line to see its total.</AppText>}
      {visibleTotals.map((sum, index) => (
        <TotalRow key={index} isProminent details={describeSum(sum)} {...sum} />
      ))}
      {labelTotals.length > COLLAPSED_LABEL_COUNT && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="small" weight="semibold" color="onNavy">
            {isExpanded ? "Show fewer" : `Show all ${labelTotals.length} labels`}
          </AppText>
        </Touchable>
      )}
      {kindTotals.length > 0 && (
        <View style={styles.kindTotals}>
          {kindTotals.map(([kind, sum]) => (
            <TotalRow
              key={kind}
              label={`All ${LABELS.takeoffKind[kind].toLowerCase()} added up`}
              details={sum.subtotals.length > 1 && describeSum({ kind, ...sum })}
              {...sum}
            />
          ))}
        </View>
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
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.md },
  label: { flexGrow: 1, flexBasis: "40%" },
  end: { marginLeft: "auto", textAlign: "right" },
  toggle: { minHeight: SIZES.touchTarget, justifyContent: "center", marginVertical: -SPACING.xs },
  kindTotals: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.navyRaised,
  },
}));
