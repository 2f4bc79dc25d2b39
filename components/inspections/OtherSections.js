import { LABELS } from "../../constants/catalog";
import { getCategoriesInState } from "../../domain/inspections/findings";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import SectionTitle from "../ui/SectionTitle";

const STATE_BADGES = {
  no_issues: { label: "No issues", tone: "success", icon: "checkmark-circle" },
  unchecked: { label: "Not inspected", tone: "neutral", icon: "remove-circle-outline" },
};

/** The sections of a report that have no findings. */
export default function OtherSections({ inspection }) {
  const rows = Object.entries(STATE_BADGES).flatMap(([sectionState, badge]) =>
    getCategoriesInState(inspection, sectionState).map((category) => (
      <ListRow key={category} title={LABELS.category[category]} badge={<Badge {...badge} />} />
    )),
  );
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle>Sections without findings</SectionTitle>
      <Card layout="rows">{rows}</Card>
    </>
  );
}
