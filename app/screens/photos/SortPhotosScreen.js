import { useMemo } from "react";

import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { useProject } from "../../../hooks/projects/useProject";
import { useReport } from "../../../hooks/reports/useReport";
import { formatNumber } from "../../../domain/measurements/formatQuantity";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import PhotoGrid from "./PhotoGrid";
import RecordsFallback from "./RecordsFallback";
import SelectionActions from "./SelectionActions";
import { usePhotoSelection } from "./usePhotoSelection";

/** Sorts the photos of a draft inspection that are outside its findings. */
export default function SortPhotosScreen({ navigation, route }) {
  const { projectId, reportId } = route.params;
  const projectQuery = useProject(projectId);
  const reportQuery = useReport(reportId);
  const selection = usePhotoSelection();
  const photoIds = reportQuery.data?.photoIds;
  const scope = useMemo(() => ({ photoIds }), [photoIds]);
  const selectedCount = selection.selectedIds.size;
  useScreenHeader({
    title: "Sort into findings",
    subtitle:
      selectedCount > 0
        ? `${formatNumber(selectedCount)} selected`
        : "Select the photos of one defect",
  });

  if (!projectQuery.data || !reportQuery.data) {
    return <RecordsFallback recordName="inspection" queries={[projectQuery, reportQuery]} />;
  }
  return (
    <>
      <Screen isScrollable={false}>
        <PhotoGrid
          scope={scope}
          timeZone={projectQuery.data.timeZone}
          selection={selection}
          emptyState={
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title="Every photo is sorted"
              actionLabel="Back to the inspection"
              onAction={navigation.goBack}
            />
          }
        />
      </Screen>
      <SelectionActions
        project={projectQuery.data}
        reportId={reportId}
        photoIds={[...selection.selectedIds]}
        onDone={selection.clearSelection}
      />
    </>
  );
}
