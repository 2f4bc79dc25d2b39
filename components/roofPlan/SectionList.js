import { LABELS } from "../../constants/catalog";
import { getSectionTitle } from "../../domain/roofPlan/formatRoof";
import { CONDITION_TONES, describeSection } from "../../domain/roofPlan/roofSummary";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";

/** A roof's `sections` with their areas and `conditions`, which are keyed by section ID. */
export default function SectionList({ sections, conditions, units, onPressSection }) {
  return (
    <Card layout="rows">
      {sections.map((section) => {
        const condition = conditions[section.id];
        return (
          <ListRow
            key={section.id}
            title={getSectionTitle(sections, section)}
            subtitle={describeSection(sections, section, units)}
            badge={
              condition && (
                <Badge
                  label={LABELS.overallCondition[condition]}
                  tone={CONDITION_TONES[condition]}
                />
              )
            }
            onPress={onPressSection && (() => onPressSection(section))}
          />
        );
      })}
    </Card>
  );
}
