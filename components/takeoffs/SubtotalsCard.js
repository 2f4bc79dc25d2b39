import { formatQuantity } from "../../domain/measurements/formatQuantity";
import LinesCard from "../reports/LinesCard";

export default function SubtotalsCard({ totals }) {
  const rows = Object.values(totals).flatMap(({ unit, subtotals }) =>
    subtotals.map(({ label, total, totalWithWaste }) => ({
      title: label || "No label",
      subtitle: total !== totalWithWaste && `${formatQuantity(totalWithWaste, unit)} with waste`,
      value: formatQuantity(total, unit),
    })),
  );
  return <LinesCard icon="calculator-outline" title="Subtotals by label" rows={rows} />;
}
