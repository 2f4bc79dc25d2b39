import { OUTCOMES, STATUS_BADGES } from "../../domain/repairs/formatDefect";
import SegmentedControl from "../ui/SegmentedControl";

const OPTIONS = OUTCOMES.map((value) => {
  const { label, tone } = STATUS_BADGES[value];
  return { value, label, tone };
});

export default function OutcomeControl({ value, onChange }) {
  return <SegmentedControl label="Outcome" options={OPTIONS} value={value} onChange={onChange} />;
}
