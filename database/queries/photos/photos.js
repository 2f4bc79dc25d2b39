import { MAX_PRECISE_ACCURACY_M } from "../../../constants/media";
import { groupPhotosByDay } from "../../../domain/photos/photoGrid";
import { getPhotoPosition, isSameSpot } from "../../../domain/photos/photoPosition";
import { createProjection } from "../../../domain/roofPlan/roofPlan";
import { decodeRow, selectRecords } from "../../records";

const IN_PROJECT = "photos.projectId = ? AND photos.deletedAt IS NULL";
const HAS_LISTED_ID = "photos.id IN (SELECT value FROM json_each(?))";
// Matches the index photosByProject. Photos without a date come last.
const NEWEST_FIRST = "ORDER BY photos.takenAt DESC, photos.id DESC";
const POSITION_COLUMNS = "id, takenAt, lat, lng, accuracyM, planLat, planLng";

function buildReportCondition(condition = "TRUE") {
  return `EXISTS (
    SELECT 1 FROM reportPhotos JOIN reports ON reports.id = reportPhotos.reportId
    WHERE reportPhotos.photoId = photos.id AND reports.deletedAt IS NULL AND ${condition})`;
}

const FILTER_CONDITIONS = {
  all: "TRUE",
  inspection: buildReportCondition("reports.reportType = 'inspection'"),
  daily_report: buildReportCondition("reports.reportType = 'daily_report'"),
  takeoff: buildReportCondition("reports.reportType = 'takeoff'"),
  // In no report, or in a draft inspection but outside its findings.
  unsorted: `(NOT ${buildReportCondition()} OR photos.id IN (
    SELECT value FROM reports, json_each(reports.document, '$.photoIds')
    WHERE reportType = 'inspection' AND state = 'draft' AND reports.deletedAt IS NULL))`,
  no_location: "photos.lat IS NULL",
  not_uploaded: "photos.remoteKey IS NULL",
};

// A `scope` is {projectId, filter}, where filter is a key of FILTER_CONDITIONS, or {photoIds}.
function buildScopeQuery({ projectId, filter = "all", photoIds }) {
  return photoIds
    ? { clauses: `FROM photos WHERE ${HAS_LISTED_ID}`, parameters: [JSON.stringify(photoIds)] }
    : {
        clauses: `FROM photos WHERE ${IN_PROJECT} AND ${FILTER_CONDITIONS[filter]}`,
        parameters: [projectId],
      };
}

function buildRangeQuery(scope, range) {
  const { clauses, parameters } = buildScopeQuery(scope);
  return range
    ? {
        clauses: `${clauses} AND takenAt >= ? AND takenAt < ?`,
        parameters: [...parameters, range.start, range.end],
      }
    : { clauses: `${clauses} AND takenAt IS NULL`, parameters };
}

/**
 * Get photos with `uploadState`, the local `path` and `thumbnailPath`, and `isSubmitted`. Deleted
 * photos are included, because a colleague's draft may still list them.
 */
export async function getPhotos(database, photoIds) {
  const rows = await database.getAll(
    `SELECT photos.*, localMedia.path, localMedia.thumbnailPath,
       CASE
         WHEN uploads.state = 'preparing' THEN 'queued'
         WHEN uploads.state IS NOT NULL THEN uploads.state
         WHEN photos.remoteKey IS NULL THEN 'remote_pending'
         WHEN photos.addedFields ->> 'isFileMissing' THEN 'missing'
         ELSE 'uploaded'
       END AS uploadState,
       ${buildReportCondition("reports.state != 'draft'")} AS isSubmitted
     FROM photos
     LEFT JOIN uploads ON uploads.id = photos.id
     LEFT JOIN localMedia ON localMedia.id = photos.id
     WHERE ${HAS_LISTED_ID}`,
    [JSON.stringify(photoIds)],
  );
  return rows.map((row) => ({ ...decodeRow("photos", row), isSubmitted: row.isSubmitted === 1 }));
}

/** Get `{id, takenAt}` of the newest `limit` photos in `scope`, or of all of them. */
export function getPhotoEntries(database, scope, limit = -1) {
  const { clauses, parameters } = buildScopeQuery(scope);
  return database.getAll(`SELECT id, takenAt ${clauses} ${NEWEST_FIRST} LIMIT ?`, [
    ...parameters,
    limit,
  ]);
}

export async function getPhotoCount(database, projectId) {
  const row = await database.getFirst("SELECT photoCount FROM photoCounts WHERE projectId = ?", [
    projectId,
  ]);
  return row?.photoCount ?? 0;
}

/** Count the photos in `scope` taken in `range` ({start, end}); with null, those without a date. */
async function countPhotosInRange(database, scope, range) {
  const { clauses, parameters } = buildRangeQuery(scope, range);
  const row = await database.getFirst(`SELECT COUNT(*) AS photoCount ${clauses}`, parameters);
  return row.photoCount;
}

/** Get the IDs of the photos that countPhotosInRange counts. */
export async function getPhotoIdsInRange(database, scope, range) {
  const { clauses, parameters } = buildRangeQuery(scope, range);
  const rows = await database.getAll(`SELECT id ${clauses} ORDER BY takenAt, id`, parameters);
  return rows.map(({ id }) => id);
}

/** Get the day groups of the newest `limit` photos in `scope`, each with its whole photoCount. */
export async function getPhotoGridPage(database, scope, timeZone, limit) {
  const entries = await getPhotoEntries(database, scope, limit);
  const hasMore = entries.length === limit;
  const groups = groupPhotosByDay(entries, timeZone).map((group) => ({
    ...group,
    photoCount: group.photoIds.length,
  }));
  if (hasMore) {
    const lastGroup = groups.at(-1);
    lastGroup.photoCount = await countPhotosInRange(database, scope, lastGroup.range);
  }
  return { groups, hasMore };
}

/** Get the position fields of the photos in `scope`, newest first. */
export function getPhotoPositions(database, scope) {
  const { clauses, parameters } = buildScopeQuery(scope);
  return database.getAll(`SELECT ${POSITION_COLUMNS} ${clauses} ${NEWEST_FIRST}`, parameters);
}

/** Get the position fields of the photos at the same spot as `photo`, newest first. */
export async function getNearbyPhotos(database, photo) {
  const position = getPhotoPosition(photo);
  if (!position) return [];

  const { unprojectPoint } = createProjection(position);
  const getLatitude = (southM) => unprojectPoint({ x: 0, y: southM }).lat;
  const maxDistanceM = 2 * MAX_PRECISE_ACCURACY_M;
  const candidates = await database.getAll(
    `SELECT ${POSITION_COLUMNS} FROM photos
     WHERE ${IN_PROJECT} AND COALESCE(planLat, lat) BETWEEN ? AND ? ${NEWEST_FIRST}`,
    [photo.projectId, getLatitude(maxDistanceM), getLatitude(-maxDistanceM)],
  );
  return candidates.filter((candidate) => isSameSpot(photo, candidate));
}

/** Get `{id, takenAt}` of the photo that `photo` reshoots, and of the photos that reshoot it. */
export function getPairedPhotos(database, photo) {
  return database.getAll(
    `SELECT id, takenAt FROM photos
     WHERE (id = ? OR beforePhotoId = ?) AND deletedAt IS NULL ORDER BY takenAt`,
    [photo.beforePhotoId, photo.id],
  );
}

/** Get the reports that list any of `photoIds`, the most recently submitted first. */
export function getReportsWithPhotos(database, photoIds) {
  return selectRecords(
    database,
    "reports",
    `WHERE deletedAt IS NULL AND id IN (
       SELECT reportId FROM reportPhotos WHERE photoId IN (SELECT value FROM json_each(?)))
     ORDER BY submittedAt DESC`,
    [JSON.stringify(photoIds)],
  );
}
