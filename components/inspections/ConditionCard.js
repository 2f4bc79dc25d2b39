import { StyleSheet, View } from "react-native";

import { LABELS } from "../../constants/catalog";
import { SEVERITIES_DESCENDING, SEVERITY_TONES } from "../../constants/severity";
import { LAYOUT } from "../../styles/theme";
import { countBySeverity } from "../../utils/findings";
import { formatNumber, joinDetails } from "../../utils/formatQuantity";
import ReportStateBadge from "../reports/ReportStateBadge";
import AppText from "../ui/AppText";
import Card from "../ui/Card";

function Statistic({ label, count, color }) {
  return (
    <View accessible style={styles.statistic}>
      <AppText variant="title" color={count > 0 ? color : "textSecondary"}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** An inspection's overall condition and its counts. `children` follow the counts. */
export default function ConditionCard({ inspection, photoCount, children }) {
  const counts = countBySeverity(inspection.findings);
  const details = joinDetails(
    inspection.membraneType && `Membrane: ${LABELS.membraneType[inspection.membraneType]}`,
    inspection.claimNumber && `Claim ${inspection.claimNumber}`,
  );
  return (
    <Card>
      <View style={[LAYOUT.wrapRow, styles.header]}>
        <AppText role="heading" variant="heading">
          {`Roof condition: ${LABELS.overallCondition[inspection.overallCondition] ?? "Not rated"}`}
        </AppText>
        <ReportStateBadge report={inspection} />
      </View>
      <View style={LAYOUT.wrapRow}>
        {SEVERITIES_DESCENDING.map((severity) => (
          <Statistic
            key={severity}
            label={LABELS.severity[severity]}
            count={counts[severity]}
            color={SEVERITY_TONES[severity]}
          />
        ))}
        <Statistic label="Photos" count={photoCount} color="text" />
      </View>
      {children}
      {details ? (
        <AppText variant="small" color="textSecondary">
          {details}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: "space-between" },
  statistic: { flexGrow: 1, minWidth: "20%" },
});
