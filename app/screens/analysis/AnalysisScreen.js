import { FlashList } from "@shopify/flash-list";
import { useEffect, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import AnalysisPhotoTile from "../../../components/analysis/AnalysisPhotoTile";
import AnalysisPrice from "../../../components/analysis/AnalysisPrice";
import StartBlockedBanner from "../../../components/analysis/StartBlockedBanner";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { LIMITS } from "../../../constants/catalog";
import { useAnalysisStart } from "../../../hooks/analysis/useAnalysisStart";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useSession } from "../../../hooks/useSession";
import { useToast } from "../../../hooks/useToast";
import { SPACING } from "../../../styles/theme";
import { getPhotoAvailability } from "../../../domain/analysis/analysis";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { getReportPhotoIds } from "../../../domain/reports/reportPhotos";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import { hasCapability } from "../../../domain/permissions";
import AnalysisGate from "./AnalysisGate";

const MAX_PHOTO_COUNT = LIMITS.maxAnalysisPhotoCount;
const COLUMN_COUNT = 3;
const CELL_PADDING = 2;
// With large text on a small screen, the footer would otherwise cover the photos.
const MAX_PRICE_HEIGHT_FRACTION = 0.27;

/** Holds a selection of at most MAX_PHOTO_COUNT of `availableIds`, in their order. */
function useLimitedSelection(availableIds, initialIds = []) {
  const showToast = useToast();
  const [requestedIds, setRequestedIds] = useState(initialIds);
  const selectedIds = availableIds.filter((id) => requestedIds.includes(id));

  function selectPhotos(photoIds) {
    if (photoIds.length > MAX_PHOTO_COUNT) {
      showToast({ message: `AI checks up to ${MAX_PHOTO_COUNT} photos at a time.` });
    }
    setRequestedIds(photoIds.slice(0, MAX_PHOTO_COUNT));
  }

  function togglePhoto(photoId) {
    const otherIds = selectedIds.filter((id) => id !== photoId);
    selectPhotos(selectedIds.includes(photoId) ? otherIds : [...otherIds, photoId]);
  }

  const isFull = selectedIds.length === Math.min(availableIds.length, MAX_PHOTO_COUNT);
  return {
    selectedIds,
    isFull,
    togglePhoto,
    toggleAll: () => selectPhotos(isFull ? [] : availableIds),
  };
}

function StartControls({ start }) {
  const { user } = useSession();
  const { height } = useWindowDimensions();
  const { costCredits, balance, blockReason } = start;
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: height * MAX_PRICE_HEIGHT_FRACTION }}
        contentContainerStyle={styles.price}
      >
        {blockReason && (
          <StartBlockedBanner
            blockReason={blockReason}
            balance={balance}
            canAddCredits={hasCapability(user, "administer")}
            onRetry={start.retryConnection}
          />
        )}
        <AnalysisPrice costCredits={costCredits} balance={balance} />
      </ScrollView>
      <Button
        icon="sparkles"
        label={
          costCredits > 0 ? `Start for ${formatCount(costCredits, "credit")}` : "Select photos"
        }
        isDisabled={costCredits === 0 || Boolean(blockReason)}
        isLoading={start.isStarting}
        onPress={start.startAnalysis}
      />
    </>
  );
}

function PhotoSelection({ navigation, route, editor, jobs, photosById }) {
  const { report: inspection, project } = editor;
  const reportId = inspection.id;
  const tiles = getReportPhotoIds(inspection)
    .map((id) => photosById.get(id))
    .filter((photo) => photo && !photo.deletedAt)
    .map((photo) => ({ photo, availability: getPhotoAvailability(photo, jobs) }));
  const availableIds = tiles
    .filter((tile) => tile.availability === "available")
    .map((tile) => tile.photo.id);
  const { selectedIds, isFull, togglePhoto, toggleAll } = useLimitedSelection(
    availableIds,
    jobs.find((job) => job.id === route.params.retryJobId)?.photoIds,
  );
  const start = useAnalysisStart(inspection, selectedIds);
  const refreshProps = usePullToRefresh();

  // If the reply to the confirmation is lost, the job still arrives with the next sync.
  const hasStarted = jobs.some((job) => job.id === start.quotedJobId);
  useEffect(() => {
    if (hasStarted) navigation.popTo("AnalysisReview", { reportId });
  }, [hasStarted, navigation, reportId]);

  useScreenHeader({
    title: "AI analysis",
    subtitle:
      tiles.length > 0
        ? `${selectedIds.length} of ${MAX_PHOTO_COUNT} photos selected`
        : project.name,
    right: availableIds.length > 0 && (
      <Button variant="plain" label={isFull ? "Clear" : "Select all"} onPress={toggleAll} />
    ),
  });

  if (tiles.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="sparkles"
          tone="ai"
          title="No photos to check yet"
          message="Add photos to this inspection, and AI can point out areas that may need a closer look."
          actionLabel="Take photos"
          onAction={() => navigation.navigate("Capture", { projectId: project.id, reportId })}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} footer={<StartControls start={start} />}>
      <FlashList
        data={tiles}
        numColumns={COLUMN_COUNT}
        keyExtractor={(tile) => tile.photo.id}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={
          <AppText variant="small" color="textSecondary" style={styles.introduction}>
            {tiles.every((tile) => tile.availability === "checked")
              ? "AI has checked every photo in this inspection. Add photos to check more."
              : "AI marks visible damage, water and debris on most damaged roofs, but it can't say what it is, misses hidden moisture, and often marks a sound area."}
          </AppText>
        }
        renderItem={({ item: tile }) => (
          <View style={styles.cell}>
            <AnalysisPhotoTile
              {...tile}
              timeZone={project.timeZone}
              isSelected={selectedIds.includes(tile.photo.id)}
              onPress={() => !start.isStarting && togglePhoto(tile.photo.id)}
            />
          </View>
        )}
        {...refreshProps}
      />
    </Screen>
  );
}

export default function AnalysisScreen(screenProps) {
  return <AnalysisGate content={PhotoSelection} {...screenProps} />;
}

const styles = StyleSheet.create({
  grid: { padding: SPACING.lg - CELL_PADDING },
  price: { gap: SPACING.sm },
  cell: { padding: CELL_PADDING },
  introduction: { padding: CELL_PADDING, marginBottom: SPACING.sm },
});
