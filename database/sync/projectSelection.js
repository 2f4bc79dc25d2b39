// Decides which projects' records the phone holds. The project list itself is always whole.
import { COMMENT_DRAFT_PREFIX } from "../queries/reports/commentDrafts";
import { getSetting, setSetting } from "../queries/settings";

export const MAX_AUTOMATIC_PROJECT_COUNT = 200;
const MAX_EVICTIONS_PER_TRANSACTION = 20;
const NEARBY_IDS_SETTING = "nearbyProjectIds";
const RECENT_OPENING_MS = 30 * 24 * 60 * 60 * 1000;

const IS_HELD = "(cursor > 0 OR pulledSequence IS NOT NULL)";
const IS_OUTDATED = `(pulledSequence IS NULL OR pulledSequence < changeSequence)
  AND syncCursors.projectId NOT IN newProjects`;
const KEPT_IDS = "SELECT projectId FROM projectUsage WHERE isKept";
const NEARBY_IDS = `SELECT item.value FROM settings, json_each(settings.value) AS item
  WHERE settings.name = '${NEARBY_IDS_SETTING}'`;
const HAS_UNVERIFIED_RECORDS = `EXISTS (
  SELECT 1 FROM unverifiedRecords WHERE unverifiedRecords.projectId = syncCursors.projectId)`;

const IDS_WITH_UNSYNCED_WORK = `
  SELECT projectId FROM pendingEdits WHERE projectId IS NOT NULL
  UNION SELECT projectId FROM uploads WHERE projectId IS NOT NULL
  UNION SELECT projectId FROM conflictCopies
  UNION SELECT projectId FROM lostFiles
  UNION SELECT details ->> '$.target.projectId' FROM incomingPhotos
  UNION SELECT document ->> 'projectId' FROM incomingRecordings
  UNION SELECT projectId FROM settings JOIN reports ON id = substr(name, ${COMMENT_DRAFT_PREFIX.length + 1})
    WHERE name GLOB '${COMMENT_DRAFT_PREFIX}*' AND trim(value ->> '$') != ''`;

export const getRecentOpeningTime = () => Date.now() - RECENT_OPENING_MS;

/** Get the IDs of the projects that the phone holds by itself, the most important first. */
export async function getAutomaticProjectIds(database) {
  // Within one day of activity a held project goes first, so that projects do not evict each other.
  const rows = await database.getAll(
    `SELECT projectId
     FROM syncCursors CROSS JOIN projects ON id = projectId LEFT JOIN projectUsage USING (projectId)
     WHERE isKept IS NOT 1 AND (status != 'closed' OR ${IS_HELD})
     ORDER BY projectId NOT IN (${NEARBY_IDS}), iif(openedAt > ?, openedAt, 0) DESC, status != 'active',
       substr(lastActivityAt, 1, 10) DESC, ${IS_HELD} DESC, lastActivityAt DESC, name
     LIMIT ${MAX_AUTOMATIC_PROJECT_COUNT}`,
    [getRecentOpeningTime()],
  );
  return rows.map(({ projectId }) => projectId);
}

/** Get the outdated cursor of the open project, or of one whose edits await a comparison; or null. */
export function getNextUrgentCursor(database, openProjectId) {
  return database.getFirst(
    `SELECT projectId, cursor FROM syncCursors
     WHERE projectId IN (SELECT ?1 UNION SELECT projectId FROM pendingEdits) AND ${IS_OUTDATED}
       AND (projectId IS ?1 OR ${HAS_UNVERIFIED_RECORDS})
     ORDER BY projectId IS NOT ?1 LIMIT 1`,
    [openProjectId],
  );
}

/** Get the next outdated cursor of an unverified or kept project or of automaticIds, or null. */
export function getNextBackgroundCursor(database, automaticIds) {
  return database.getFirst(
    `SELECT projectId, cursor FROM (
       SELECT DISTINCT projectId, -1 AS position FROM unverifiedRecords
       UNION ALL SELECT projectId, 0 FROM (${KEPT_IDS})
       UNION ALL SELECT value, key + 1 FROM json_each(?)
     ) CROSS JOIN syncCursors USING (projectId) CROSS JOIN projects ON id = projectId
     WHERE ${IS_OUTDATED} AND (position <= 0 OR status != 'closed') ORDER BY position LIMIT 1`,
    [JSON.stringify(automaticIds)],
  );
}

/** Get some of the held projects that are not open, kept or automatic and have no unsynced work. */
export async function getEvictableProjectIds(database, automaticIds, openProjectId) {
  const rows = await database.getAll(
    `SELECT projectId FROM syncCursors
     WHERE ${IS_HELD} AND projectId NOT IN (SELECT value FROM json_each(?))
       AND projectId IS NOT ? AND NOT ${HAS_UNVERIFIED_RECORDS}
       AND projectId NOT IN (${KEPT_IDS} UNION ${IDS_WITH_UNSYNCED_WORK})
     LIMIT ${MAX_EVICTIONS_PER_TRANSACTION}`,
    [JSON.stringify(automaticIds), openProjectId],
  );
  return rows.map(({ projectId }) => projectId);
}

export function markProjectOpened(database, projectId) {
  return database.run(
    `INSERT INTO projectUsage (projectId, openedAt) VALUES (?, ?)
     ON CONFLICT (projectId) DO UPDATE SET openedAt = excluded.openedAt`,
    [projectId, Date.now()],
  );
}

/** Store whether the user has chosen to keep the project on this phone. */
export function setProjectKept(database, projectId, isKept) {
  return database.run(
    `INSERT INTO projectUsage (projectId, isKept) VALUES (?, ?)
     ON CONFLICT (projectId) DO UPDATE SET isKept = excluded.isKept`,
    [projectId, Number(isKept)],
  );
}

/** Store the projects near the phone. Resolves to whether one of them was not near before. */
export function setNearbyProjects(database, projectIds) {
  return database.runTransaction(async (transaction) => {
    const previousIds = (await getSetting(transaction, NEARBY_IDS_SETTING)) ?? [];
    await setSetting(transaction, NEARBY_IDS_SETTING, projectIds);
    return projectIds.some((projectId) => !previousIds.includes(projectId));
  });
}
