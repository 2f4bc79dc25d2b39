import { addDays, getLocalDay, parseLocalTime } from "../../utils/formatDate";

const WINDOW_STEP = 10;

/** Returns the ISO 8601 UTC instants at which `day` starts and ends in `timeZone`. */
export function getDayRange(day, timeZone) {
  return { start: parseLocalTime(day, timeZone), end: parseLocalTime(addDays(day, 1), timeZone) };
}

/**
 * Groups `entries` ({id, takenAt}, newest first) into `{day, range, photoIds}`. `day` and `range`
 * are null for photos without a date. The time zone is consulted once a day, not once a photo.
 */
export function groupPhotosByDay(entries, timeZone) {
  const groups = [];
  for (const { id, takenAt } of entries) {
    const group = groups.at(-1);
    if (group && (takenAt ? takenAt >= group.range.start : group.day === null)) {
      group.photoIds.push(id);
    } else {
      const day = takenAt && getLocalDay(takenAt, timeZone);
      groups.push({ day, range: day && getDayRange(day, timeZone), photoIds: [id] });
    }
  }
  return groups;
}

/** Flattens day groups into list items: one header, then rows of `columnCount` photo IDs. */
export function buildGridItems(groups, columnCount) {
  return groups.flatMap((group) => [
    { type: "header", key: `${group.day}`, group },
    ...Array.from({ length: Math.ceil(group.photoIds.length / columnCount) }, (_, rowIndex) => ({
      type: "row",
      key: `${group.day}/${rowIndex}`,
      photoIds: group.photoIds.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    })),
  ]);
}

/** Rounds the first visible item's index down, so that the window moves every WINDOW_STEP items. */
export function getWindowIndex(itemIndex) {
  return itemIndex - (itemIndex % WINDOW_STEP);
}

/** Returns the photo IDs of the items from about two screens before `windowIndex` to four after. */
export function getWindowPhotoIds(items, windowIndex) {
  return items
    .slice(Math.max(0, windowIndex - WINDOW_STEP), windowIndex + 3 * WINDOW_STEP)
    .flatMap((item) => item.photoIds ?? []);
}
