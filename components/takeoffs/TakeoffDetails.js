import { LABELS } from "../../constants/catalog";
import { TAKEOFF_KIND_ICONS } from "../../constants/reports";
import { describeItem } from "../../domain/takeoffs/takeoffItems";
import { TAKEOFF_KINDS } from "../../domain/takeoffs/takeoffTotals";
import LinesCard from "../reports/LinesCard";
import TakeoffTotalsCard from "./TakeoffTotalsCard";

/** A takeoff for reading. */
export default function TakeoffDetails({ takeoff, totals }) {
  return (
    <>
      <TakeoffTotalsCard totals={totals} />
      {TAKEOFF_KINDS.map((kind) => (
        <LinesCard
          key={kind}
          icon={TAKEOFF_KIND_ICONS[kind]}
          title={LABELS.takeoffKind[kind]}
          rows={takeoff.items.filter((item) => item.kind === kind).map(describeItem)}
        />
      ))}
    </>
  );
}
