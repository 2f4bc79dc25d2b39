import { LABELS } from "../../constants/catalog";
import { SEVERITIES_DESCENDING, SEVERITY_TONES } from "../../constants/severity";
import { countBySeverity } from "../../domain/inspections/findings";
import { formatNumber, joinDetails } from "../../domain/measurements/formatQuantity";
import { formatDay } from "../../utils/formatDate";
import SummaryCard from "../reports/SummaryCard";
import AppText from "../ui/AppText";

/** An inspection's overall condition and its counts. `children` follow the counts. */
export default function ConditionCard({ inspection, photoCount, children }) {
  const counts = countBySeverity(inspection.findings);
  const severityStatistics = SEVERITIES_DESCENDING.map((severity) => ({
    label: LABELS.severity[severity],
    value: formatNumber(counts[severity]),
    color: counts[severity] > 0 ? SEVERITY_TONES[severity] : "textSecondary",
  }));
  const details = joinDetails(
    inspection.membraneType && `Membrane: ${LABELS.membraneType[inspection.membraneType]}`,
    inspection.claimNumber && `Claim ${inspection.claimNumber}`,
    inspection.insurerName.trim() && `Insurer: ${inspection.insurerName.trim()}`,
    inspection.lossDate && `Date of loss: ${formatDay(inspection.lossDate)}`,
  );
  return (
    <SummaryCard
      report={inspection}
      title={`Roof condition: ${LABELS.overallCondition[inspection.overallCondition] ?? "Not rated"}`}
      statistics={[
        ...severityStatistics,
        { label: photoCount === 1 ? "Photo" : "Photos", value: formatNumber(photoCount) },
      ]}
    >
      {children}
      {details ? (
        <AppText variant="small" color="textSecondary">
          {details}
        </AppText>
      ) : null}
    </SummaryCard>
  );
}
