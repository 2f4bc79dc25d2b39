import { useNavigation } from "@react-navigation/native";

import Card from "../../../components/ui/Card";
import IconTile from "../../../components/ui/IconTile";
import ListRow from "../../../components/ui/ListRow";
import { countAnswers } from "../../../domain/inspections/earlierDefects";
import { getUnratedSections } from "../../../domain/inspections/sectionRatings";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { useInspectionRoof } from "../../../hooks/inspections/useInspectionRoof";
import { useOfferedDefects } from "../../../hooks/inspections/useOfferedDefects";

/** The editor's links to the earlier defects and the section ratings, if the project has any. */
export default function InspectionSteps({ inspection, style }) {
  const navigation = useNavigation();
  const { data: defects = [] } = useOfferedDefects(inspection);
  const sections = useInspectionRoof(inspection)?.sections ?? [];
  if (defects.length + sections.length === 0) return null;

  const checkedCount = countAnswers(inspection, defects);
  const ratedCount = sections.length - getUnratedSections(inspection, sections).length;
  const params = { reportId: inspection.id };
  return (
    <Card layout="rows" style={style}>
      {defects.length > 0 && (
        <ListRow
          leading={
            <IconTile icon="time" tone={checkedCount < defects.length ? "warning" : "success"} />
          }
          title="From earlier visits"
          subtitle={`${checkedCount} of ${formatCount(defects.length, "defect")} checked`}
          onPress={() => navigation.navigate("EarlierDefects", params)}
        />
      )}
      {sections.length > 0 && (
        <ListRow
          leading={<IconTile icon="map" tone={ratedCount < sections.length ? "link" : "success"} />}
          title="Roof sections"
          subtitle={`${ratedCount} of ${sections.length} rated`}
          onPress={() => navigation.navigate("SectionRatings", params)}
        />
      )}
    </Card>
  );
}
