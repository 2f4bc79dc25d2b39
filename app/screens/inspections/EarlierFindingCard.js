import { useNavigation } from "@react-navigation/native";

import EarlierFinding from "../../../components/inspections/EarlierFinding";
import Card from "../../../components/ui/Card";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import { TREND_OPTIONS } from "../../../domain/inspections/earlierDefects";
import { useOfferedDefects } from "../../../hooks/inspections/useOfferedDefects";
import { usePhotos } from "../../../hooks/photos/usePhotos";

/** In the editor of a finding that continues a defect: its last record, and how it has changed. */
export default function EarlierFindingCard({ editor, finding, units }) {
  const navigation = useNavigation();
  const { report: inspection, project, updateFinding } = editor;
  const { data: defects } = useOfferedDefects(inspection);
  const defect = defects?.find(({ id }) => id === finding.defectId);
  const { data: photosById } = usePhotos(defect?.photoIds ?? []);
  return (
    <Card>
      {defect && photosById && (
        <EarlierFinding
          defect={defect}
          photosById={photosById}
          timeZone={project.timeZone}
          units={units}
          onPressPhoto={({ id }) =>
            navigation.push("PhotoViewer", { projectId: project.id, photoId: id })
          }
        />
      )}
      <SegmentedControl
        label="Since the last visit"
        options={TREND_OPTIONS}
        value={finding.trend}
        onChange={(trend) => updateFinding(finding.id, { trend })}
      />
    </Card>
  );
}
