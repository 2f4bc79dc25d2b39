import { fetchChanges } from "../../api/sync";
import { upsertRecords } from "../../database/records";
import { getEpoch, getUnverifiedEpoch, insertLostFile } from "../../database/sync/epochs";
import { requeueReportsWithPhotos, requeueResentComments } from "../../database/sync/pendingEdits";
import {
  getAutomaticProjectIds,
  getEvictableProjectIds,
  getNextBackgroundCursor,
  getNextUrgentCursor,
} from "../../database/sync/projectSelection";
import { replaceReportTypes } from "../../database/sync/reportTypes";
import { advanceCursor } from "../../database/sync/syncCursors";
import { applyPhotoMoves, deleteSyncedRecords } from "../../database/sync/unsyncedWork";
import { PULLED_TYPES } from "../../domain/records/recordTypes";
import { settleLostRecords, verifyRecords } from "../restore/verifyRecords";
import { applyServerRecords } from "./applyServerRecords";
import { getSyncedRole, readsSameRecords } from "./applyProfile";
import { removeLostProjects } from "./applyProjects";

/** Store lists of records that have the keys of a GET /sync reply. Any list may be absent. */
export async function applyChanges(transaction, changes) {
  await upsertRecords(transaction, "authors", changes.authors ?? []);
  for (const { listKey, tableName, reportType } of PULLED_TYPES) {
    const records = (changes[listKey] ?? []).map((record) =>
      reportType ? { ...record, reportType } : record,
    );
    if (records.length > 0) {
      const remainingRecords = await verifyRecords(transaction, records, changes.isFromBackup);
      await applyServerRecords(transaction, tableName, remainingRecords);
    }
  }
  await applyPhotoMoves(transaction, changes.movedPhotos ?? []);
  const photos = changes.photos ?? [];
  for (const photo of photos.filter(
    ({ isFileMissing, deletedAt }) => isFileMissing && !deletedAt,
  )) {
    await insertLostFile(transaction, "photos", photo);
  }
  const uploadedPhotoIds = photos.filter(({ remoteKey }) => remoteKey).map(({ id }) => id);
  await requeueReportsWithPhotos(transaction, uploadedPhotoIds);
  await requeueResentComments(transaction);
}

/** Resolves to false if the page was discarded, because its cursor could skip records. */
function storePage(database, { projectId, cursor, epoch }, page) {
  return database.runTransaction(async (transaction) => {
    const isCurrent =
      epoch === (await getEpoch(transaction)) &&
      readsSameRecords(page.role, await getSyncedRole(transaction));
    if (!isCurrent) {
      return false;
    }
    const isPurged = await replaceReportTypes(transaction, projectId, page.reportTypes);
    // After a purge, only a first page continues from the rewound cursor.
    if (!isPurged || cursor === 0) {
      await applyChanges(transaction, page);
      await advanceCursor(transaction, projectId, page);
      if (!page.hasMore) {
        await settleLostRecords(transaction, [projectId]);
      }
    }
    return true;
  });
}

async function pullPage({ database, apiClient, signal }, { projectId, cursor, epoch }) {
  try {
    const backupEpoch = (await getUnverifiedEpoch(database, projectId)) ?? undefined;
    const page = await fetchChanges(apiClient, { projectId, cursor, backupEpoch, signal });
    return await storePage(database, { projectId, cursor, epoch }, page);
  } catch (error) {
    if (error.code !== "not_found") {
      throw error;
    }
    // The user lost the project after GET /projects.
    await removeLostProjects(database, [projectId]);
    return true;
  }
}

/** Pull pages until none is left or another sync waits. Resolves to false if one was discarded. */
async function pullPages(context, getNextCursor) {
  do {
    const next = await context.database.runTransaction(async (transaction) => {
      const row = await getNextCursor(transaction);
      return row && { ...row, epoch: await getEpoch(transaction) };
    });
    if (!next) {
      break;
    }
    // The long poll reports the new role or epoch, which starts another sync.
    if (!(await pullPage(context, next))) {
      return false;
    }
  } while (!context.hasWaitingSync());
  return true;
}

/** Rank the projects, and evict some of those that are not chosen. */
function evictNextProjects({ database, getOpenProjectId }) {
  return database.runTransaction(async (transaction) => {
    const automaticIds = await getAutomaticProjectIds(transaction);
    const projectIds = await getEvictableProjectIds(transaction, automaticIds, getOpenProjectId());
    if (projectIds.length > 0) {
      await deleteSyncedRecords(transaction, projectIds);
    }
    return { automaticIds, hasEvicted: projectIds.length > 0 };
  });
}

/** Pull the open project, and those whose edits wait for the comparison after a restore. */
export function pullUrgentProjects(context) {
  return pullPages(context, (database) =>
    getNextUrgentCursor(database, context.getOpenProjectId()),
  );
}

/** Evict the projects that the phone no longer chooses, and pull the others that are behind. */
export async function pullBackgroundProjects(context) {
  while (!context.hasWaitingSync() && !context.signal?.aborted) {
    const { automaticIds, hasEvicted } = await evictNextProjects(context);
    if (!hasEvicted) {
      // The ranking is reused: whatever adds a project to it also queues a sync, which ends these pulls.
      await pullPages(context, (database) => getNextBackgroundCursor(database, automaticIds));
      return;
    }
  }
}
