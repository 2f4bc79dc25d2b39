import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useMemo, useState } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import StampedCopyCanvas from "../../../components/photos/StampedCopyCanvas";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import EmptyState from "../../../components/ui/EmptyState";
import FloatingButton from "../../../components/ui/FloatingButton";
import Screen from "../../../components/ui/Screen";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import { PHOTO_FILTERS } from "../../../constants/photos";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useRestorablePhotoIds } from "../../../hooks/photos/useDeletedPhotos";
import { useSelectionSharing } from "../../../hooks/photos/useSelectionSharing";
import { usePhotoCount } from "../../../hooks/photos/usePhotoGrid";
import { useSession } from "../../../hooks/useSession";
import { useSyncStatus } from "../../../hooks/useSyncStatus";
import { LAYOUT, SIZES, SPACING } from "../../../styles/theme";
import { formatNumber } from "../../../domain/measurements/formatQuantity";
import { canTakePhotos } from "../../../domain/photos/photoPermissions";
import ConnectionBanner from "../ConnectionBanner";
import InterruptedImportBanner from "../capture/InterruptedImportBanner";
import ConflictNotices from "../conflicts/ConflictNotices";
import MissingHistoryNotice from "../projects/MissingHistoryNotice";
import { useTabBarStyle } from "../projects/useTabBarStyle";
import PhotoFilterChips from "./PhotoFilterChips";
import PhotoGrid, { PhotoGridSkeleton } from "./PhotoGrid";
import ProjectRoofPlan from "../roofPlan/ProjectRoofPlan";
import { getUpdateNotice } from "../../../domain/updateNotices";
import { getErrorMessage } from "../../../domain/errorMessages";
import SelectionActions from "./SelectionActions";
import { usePhotoSelection } from "./usePhotoSelection";

const VIEW_OPTIONS = [
  { value: "grid", label: "Grid", icon: "grid-outline" },
  { value: "plan", label: "Roof plan", icon: "navigate-outline" },
];

function EmptyGrid({ project, filter, onClearFilter }) {
  const { user } = useSession();
  const { isOnline, lastError } = useSyncStatus();

  if (!project.hasSynced) {
    return isOnline && !lastError ? (
      <PhotoGridSkeleton />
    ) : (
      <EmptyState
        icon="cloud-offline-outline"
        title="No photos on this phone yet"
        message={
          getUpdateNotice(lastError)
            ? getErrorMessage(lastError)
            : "They will appear here as soon as Parapet can be reached."
        }
      />
    );
  }
  const emptyProps = { icon: "images-outline", title: PHOTO_FILTERS[filter].emptyTitle };
  if (filter !== "all") {
    return <EmptyState {...emptyProps} actionLabel="Show all photos" onAction={onClearFilter} />;
  }
  return (
    <EmptyState
      {...emptyProps}
      message={
        canTakePhotos(project, user)
          ? "Shoot now and sort later. Each photo is saved with its location and time."
          : "Photos from this project's reports appear here."
      }
    />
  );
}

export default function PhotosTab({ project }) {
  const projectId = project.id;
  const navigation = useNavigation();
  const { user, media } = useSession();
  const isOnline = useIsOnline();
  const { data: photoCount } = usePhotoCount(projectId);
  const [view, setView] = useState("grid");
  const [filter, setFilter] = useState("all");
  const [isSelecting, setIsSelecting] = useState(false);
  const selection = usePhotoSelection();
  const { selectedIds, togglePhotos, clearSelection } = selection;
  const { data: deletedIds = [] } = useRestorablePhotoIds(projectId);
  const sharing = useSelectionSharing(project, [...selectedIds]);
  const scope = useMemo(() => ({ projectId, filter }), [projectId, filter]);

  const stopSelection = useCallback(() => {
    setIsSelecting(false);
    clearSelection();
  }, [clearSelection]);

  // The selection's actions replace the tab bar.
  const tabBarStyle = useTabBarStyle(isSelecting);
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle });
  }, [navigation, tabBarStyle]);

  // Android's back button ends the selection before it leaves the project.
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        stopSelection();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, stopSelection]),
  );

  // An action must not reach photos that the new filter hides.
  function changeFilter(nextFilter) {
    if (nextFilter !== filter) clearSelection();
    setFilter(nextFilter);
  }

  function startSelection(photoIds) {
    setIsSelecting(true);
    togglePhotos(photoIds);
  }

  function openPhoto(photo) {
    // The tile of a failed upload is labelled "Retry".
    if (photo.uploadState === "failed") media.retryUploads([photo.id]);
    // The open photo must not leave the viewer when its upload finishes.
    const viewerFilter = filter === "not_uploaded" ? "all" : filter;
    navigation.navigate("PhotoViewer", { projectId, photoId: photo.id, filter: viewerFilter });
  }

  return (
    <View style={LAYOUT.fill}>
      {sharing.canvasProps && <StampedCopyCanvas {...sharing.canvasProps} />}
      <Screen isScrollable={false}>
        <View style={styles.toolbar}>
          {isSelecting ? (
            <View style={[LAYOUT.row, styles.selectionHeader]}>
              <AppText role="status" variant="heading" style={LAYOUT.fill}>
                {selectedIds.size > 0
                  ? `${formatNumber(selectedIds.size)} selected`
                  : "Select photos"}
              </AppText>
              <Button variant="plain" label="Cancel" onPress={stopSelection} />
            </View>
          ) : (
            <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
          )}
          {view === "grid" && (photoCount !== 0 || deletedIds.length > 0) && (
            <PhotoFilterChips
              photoCount={photoCount}
              value={filter}
              onChange={changeFilter}
              onOpenDeleted={
                deletedIds.length > 0 && (() => navigation.navigate("DeletedPhotos", { projectId }))
              }
            />
          )}
        </View>

        {view === "plan" ? (
          <ProjectRoofPlan project={project} />
        ) : (
          <PhotoGrid
            key={filter}
            scope={scope}
            timeZone={project.timeZone}
            selection={isSelecting ? selection : undefined}
            header={
              <>
                {!isOnline && (
                  <View style={styles.notice}>
                    <ConnectionBanner />
                  </View>
                )}
                {photoCount > 0 && <MissingHistoryNotice project={project} style={styles.notice} />}
                <InterruptedImportBanner projectId={projectId} style={styles.notice} />
                <ConflictNotices projectId={projectId} style={styles.notice} />
              </>
            }
            emptyState={
              <EmptyGrid
                project={project}
                filter={filter}
                onClearFilter={() => changeFilter("all")}
              />
            }
            onOpenPhoto={openPhoto}
            onStartSelection={startSelection}
          />
        )}

        {isSelecting && (
          <SelectionActions
            project={project}
            photoIds={[...selectedIds]}
            sharing={sharing}
            onDone={stopSelection}
          />
        )}
        {view === "grid" && !isSelecting && canTakePhotos(project, user) && (
          <FloatingButton
            icon="camera"
            label="Take photos"
            onPress={() => navigation.navigate("Capture", { projectId })}
          />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  notice: { marginTop: SPACING.sm },
  // The margin cancels the padding of its button, which then lines up with the grid.
  selectionHeader: { minHeight: SIZES.touchTarget, marginRight: -SPACING.md },
});
