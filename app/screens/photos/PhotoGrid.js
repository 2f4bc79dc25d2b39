import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import PhotoThumbnail from "../../../components/photos/PhotoThumbnail";
import AppText from "../../../components/ui/AppText";
import { FLOATING_BUTTON_CLEARANCE } from "../../../components/ui/FloatingButton";
import Touchable from "../../../components/ui/Touchable";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePhotoGrid } from "../../../hooks/photos/usePhotoGrid";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { usePhotoFindings } from "../../../hooks/photos/useRelatedPhotos";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { LAYOUT, SIZES, SPACING } from "../../../styles/theme";
import { formatRelativeDay } from "../../../utils/formatDate";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import {
  buildGridItems,
  getWindowIndex,
  getWindowPhotoIds,
} from "../../../domain/photos/photoGrid";
import QueryFallback from "../QueryFallback";
import PhotoGridRow, { GridColumns } from "./PhotoGridRow";

const MIN_COLUMN_COUNT = 3;
const TARGET_TILE_SIZE = 140;
// New photos appear at the top, where the list must reveal them instead of holding its position.
const VISIBLE_CONTENT_POSITION = { disabled: true };
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

function DayHeader({ group, timeZone, actionLabel, onAction }) {
  const title = group.day ? formatRelativeDay(group.day, timeZone) : "No date";
  return (
    <View style={[LAYOUT.row, styles.dayHeader]}>
      <View style={[LAYOUT.fill, styles.dayTitle]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {formatCount(group.photoCount, "photo")}
        </AppText>
      </View>
      {onAction && (
        <Touchable aria-label={`${actionLabel}, ${title}`} onPress={onAction} style={styles.action}>
          <AppText variant="small" weight="semibold" color="link">
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

function useColumnCount() {
  const width = Math.min(useWindowDimensions().width, SIZES.maxContentWidth);
  return Math.max(MIN_COLUMN_COUNT, Math.floor(width / TARGET_TILE_SIZE));
}

/** Queries the photos around the visible `items`, so that memory does not grow with scrolling. */
function usePhotoWindow(items = []) {
  const [windowIndex, setWindowIndex] = useState(0);
  const photoIds = getWindowPhotoIds(items, windowIndex);
  const { data: photosById } = usePhotos(photoIds);
  const { data: findingsByPhotoId } = usePhotoFindings(photoIds);
  const updateWindow = useCallback(({ viewableItems }) => {
    if (viewableItems.length > 0) setWindowIndex(getWindowIndex(viewableItems[0].index));
  }, []);
  return { photosById, findingsByPhotoId, updateWindow };
}

export function PhotoGridSkeleton({ style }) {
  const columnCount = useColumnCount();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, style]}>
      {[0, 1, 2].map((rowIndex) => (
        <GridColumns
          key={rowIndex}
          columnCount={columnCount}
          renderCell={() => <PhotoThumbnail />}
        />
      ))}
    </View>
  );
}

/**
 * The photos of the memoised `scope` by day. With `selection` (from usePhotoSelection) the tiles
 * are checkboxes; otherwise `onStartSelection(photoIds)`, if given, offers to start one.
 */
export default function PhotoGrid({
  scope,
  timeZone,
  selection,
  header,
  emptyState,
  onOpenPhoto,
  onStartSelection,
}) {
  const columnCount = useColumnCount();
  const refreshProps = usePullToRefresh();
  const { data, error, retry, loadMore, getDayPhotoIds } = usePhotoGrid(scope, timeZone);
  const items = useMemo(
    () => data && buildGridItems(data.groups, columnCount),
    [data, columnCount],
  );
  const { photosById, findingsByPhotoId, updateWindow } = usePhotoWindow(items);
  const { run: toggleDay } = useAsyncAction(async (group) =>
    selection.togglePhotos(await getDayPhotoIds(group)),
  );

  function getDayAction(group) {
    if (!selection) {
      return onStartSelection && { actionLabel: "Select", onAction: () => onStartSelection([]) };
    }
    if (selection.isSingle) return null;
    const isDaySelected = group.photoIds.every((id) => selection.selectedIds.has(id));
    return {
      actionLabel: isDaySelected ? "Deselect all" : "Select all",
      onAction: () => toggleDay(group),
    };
  }

  function renderItem({ item }) {
    if (item.type === "header") {
      return <DayHeader group={item.group} timeZone={timeZone} {...getDayAction(item.group)} />;
    }
    return (
      <PhotoGridRow
        photoIds={item.photoIds}
        photosById={photosById}
        findingsByPhotoId={findingsByPhotoId}
        columnCount={columnCount}
        timeZone={timeZone}
        selectedIds={selection?.selectedIds}
        onPressPhoto={selection ? (photo) => selection.togglePhotos([photo.id]) : onOpenPhoto}
        onLongPressPhoto={onStartSelection && ((photo) => onStartSelection([photo.id]))}
      />
    );
  }

  if (error) return <QueryFallback query={{ error, retry }} />;
  if (!items) return <PhotoGridSkeleton style={styles.content} />;
  return (
    <FlashList
      testID="photo-grid"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateWindow}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  skeleton: { flexGrow: 1, paddingTop: SIZES.touchTarget },
  dayHeader: { minHeight: SIZES.touchTarget },
  dayTitle: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
