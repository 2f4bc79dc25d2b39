import { useMemo } from "react";
import { StyleSheet } from "react-native";

import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { useRestorablePhotoIds } from "../../../hooks/photos/useDeletedPhotos";
import { usePhotoActions } from "../../../hooks/photos/usePhotoActions";
import { useProject } from "../../../hooks/projects/useProject";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { SPACING } from "../../../styles/theme";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import PhotoGrid from "./PhotoGrid";
import RecordsFallback from "./RecordsFallback";
import { usePhotoSelection } from "./usePhotoSelection";

export default function DeletedPhotosScreen({ navigation, route }) {
  const { projectId } = route.params;
  const projectQuery = useProject(projectId);
  const photoIdsQuery = useRestorablePhotoIds(projectId);
  const { data: photoIds } = photoIdsQuery;
  const scope = useMemo(() => ({ photoIds }), [photoIds]);
  const selection = usePhotoSelection();
  const selectedIds = (photoIds ?? []).filter((id) => selection.selectedIds.has(id));
  const { restorePhotos } = usePhotoActions();
  const restoration = useAsyncAction(async () => {
    await restorePhotos(selectedIds);
    selection.clearSelection();
  });
  useScreenHeader({ title: "Recently deleted", subtitle: projectQuery.data?.name });

  if (!projectQuery.data || !photoIds) {
    return <RecordsFallback recordName="project" queries={[projectQuery, photoIdsQuery]} />;
  }
  if (photoIds.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="trash-outline"
          title="No deleted photos"
          message="A deleted photo stays here for 30 days."
          actionLabel="Back to photos"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }
  const footer = (
    <Button
      label={
        selectedIds.length > 0
          ? `Restore ${formatCount(selectedIds.length, "photo")}`
          : "Select photos to restore"
      }
      isDisabled={selectedIds.length === 0}
      isLoading={restoration.isRunning}
      onPress={restoration.run}
    />
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <PhotoGrid
        scope={scope}
        timeZone={projectQuery.data.timeZone}
        selection={selection}
        header={
          <AppText variant="small" color="textSecondary" style={styles.hint}>
            A deleted photo stays here for 30 days. After that it is gone for good.
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: SPACING.lg } });
