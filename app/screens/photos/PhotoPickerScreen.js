import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/ui/Button";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { PHOTO_FILTERS } from "../../../constants/photos";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePhotoActions } from "../../../hooks/photos/usePhotoActions";
import { useProject } from "../../../hooks/projects/useProject";
import { useReport } from "../../../hooks/reports/useReport";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import { useToast } from "../../../hooks/useToast";
import { SPACING } from "../../../styles/theme";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { attachPhotos } from "../../../domain/reports/reportPhotos";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import PhotoFilterChips from "./PhotoFilterChips";
import PhotoGrid from "./PhotoGrid";
import RecordsFallback from "./RecordsFallback";
import { usePhotoSelection } from "./usePhotoSelection";

export default function PhotoPickerScreen({ navigation, route }) {
  const { projectId, reportId, findingId } = route.params;
  const showToast = useToast();
  const { updateReport } = useReportActions();
  const { findAttachmentProblem } = usePhotoActions();
  const projectQuery = useProject(projectId);
  const reportQuery = useReport(reportId);
  const selection = usePhotoSelection();
  const [filter, setFilter] = useState("all");
  const scope = useMemo(() => ({ projectId, filter }), [projectId, filter]);
  const photoIds = [...selection.selectedIds];
  useScreenHeader({ title: "Project photos", subtitle: projectQuery.data?.name });

  const attachment = useAsyncAction(async () => {
    const problem = await findAttachmentProblem(reportQuery.data, photoIds);
    if (problem) {
      showToast({ message: problem });
      return;
    }
    await updateReport(reportId, (draft) => attachPhotos(draft, findingId, photoIds));
    navigation.goBack();
  });

  if (!projectQuery.data || !reportQuery.data) {
    return <RecordsFallback recordName="report" queries={[projectQuery, reportQuery]} />;
  }
  return (
    <Screen
      isScrollable={false}
      footer={
        <Button
          label={
            photoIds.length > 0
              ? `Add ${formatCount(photoIds.length, "photo")}`
              : "Select photos to add"
          }
          isDisabled={photoIds.length === 0}
          isLoading={attachment.isRunning}
          onPress={attachment.run}
        />
      }
    >
      <View style={styles.filters}>
        <PhotoFilterChips value={filter} onChange={setFilter} />
      </View>
      <PhotoGrid
        key={filter}
        scope={scope}
        timeZone={projectQuery.data.timeZone}
        selection={selection}
        emptyState={<EmptyState icon="images-outline" title={PHOTO_FILTERS[filter].emptyTitle} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
