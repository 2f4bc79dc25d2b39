import { LABELS } from "../../constants/catalog";
import { describeRemainingLife, getSectionRating } from "../../domain/inspections/sectionRatings";
import { formatCount, joinDetails } from "../../domain/measurements/formatQuantity";
import { getSectionTitle } from "../../domain/roofPlan/formatRoof";
import { CONDITION_TONES, describeArea, describeSection } from "../../domain/roofPlan/roofSummary";
import { formatDay } from "../../utils/formatDate";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";

/** A report's roof `sections`. `findingSections` has the section, or null, of each finding. */
export default function SectionTable({ inspection, sections, findingSections, units }) {
  return (
    <Card layout="rows" role="group" aria-label="Roof sections">
      {sections.map((section) => {
        const rating = getSectionRating(inspection, section.id);
        const findingCount = findingSections.filter((other) => other === section).length;
        const details = joinDetails(
          findingCount > 0 ? formatCount(findingCount, "finding") : "No findings",
          describeRemainingLife(rating),
          section.warrantyEndDate && `Warranty to ${formatDay(section.warrantyEndDate)}`,
        );
        return (
          <ListRow
            key={section.id}
            title={getSectionTitle(sections, section)}
            subtitle={`${describeSection(sections, section, units)}\n${details}`}
            badge={
              <Badge
                label={LABELS.overallCondition[rating.condition] ?? "Not rated"}
                tone={CONDITION_TONES[rating.condition]}
              />
            }
          />
        );
      })}
      {sections.length > 1 && <ListRow title="Total area" value={describeArea(sections, units)} />}
    </Card>
  );
}
