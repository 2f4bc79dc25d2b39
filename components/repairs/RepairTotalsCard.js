import { formatCount } from "../../domain/measurements/formatQuantity";
import { OUTCOMES, STATUS_BADGES } from "../../domain/repairs/formatDefect";
import SummaryCard from "../reports/SummaryCard";

/** What a repair report did, and how many defects it leaves open. */
export default function RepairTotalsCard({ repairReport, openCount, children }) {
  const statistics = OUTCOMES.map((outcome) => {
    const { label, tone } = STATUS_BADGES[outcome];
    const value = repairReport.items.filter((item) => item.outcome === outcome).length;
    return { label, value, color: value > 0 ? tone : "textSecondary" };
  });
  return (
    <SummaryCard
      report={repairReport}
      title={`${formatCount(statistics[0].value, "defect")} repaired`}
      statistics={[...statistics, { label: "Still open", value: openCount }]}
    >
      {children}
    </SummaryCard>
  );
}
