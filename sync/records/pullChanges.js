import { fetchChanges } from "../../api/sync";
import { requeueReportsWithPhotos } from "../../database/sync/pendingEdits";
import { upsertRecords } from "../../database/records";
import { advanceCursor, getNextOutdatedCursor } from "../../database/sync/syncCursors";
import { removeProject } from "../../database/sync/unsyncedWork";
import { PULLED_TYPES } from "../../domain/records/recordTypes";
import { applyServerRecords } from "./applyServerRecords";
import { getSyncedRole } from "./applyProfile";
import { clearProjectsEtag } from "./applyProjects";

/** Store lists of records that have the keys of a GET /sync reply. Any list may be absent. */
export async function applyChanges(transaction, changes) {
  await upsertRecords(transaction, "authors", changes.authors ?? []);
  for (const { listKey, tableName, reportType } of PULLED_TYPES) {
    const records = (changes[listKey] ?? []).map((record) =>
      reportType ? { ...record, reportType } : record,
    );
    await applyServerRecords(transaction, tableName, records);
  }
  const uploadedPhotoIds = (changes.photos ?? [])
    .filter(({ remoteKey }) => remoteKey)
    .map(({ id }) => id);
  await requeueReportsWithPhotos(transaction, uploadedPhotoIds);
}

/** Resolves to false if the server filtered the page for a role other than the stored one. */
async function pullPage({ database, apiClient, signal }, { projectId, cursor }) {
  try {
    const page = await fetchChanges(apiClient, { projectId, cursor, signal });
    if (page.role !== (await getSyncedRole(database))) {
      // Its cursor could skip records. Without an ETag, the long poll starts another sync.
      await clearProjectsEtag(database);
      return false;
    }
    await database.runTransaction(async (transaction) => {
      await applyChanges(transaction, page);
      await advanceCursor(transaction, projectId, page);
    });
  } catch (error) {
    if (error.code !== "not_found") {
      throw error;
    }
    // The user lost the project after GET /projects.
    await clearProjectsEtag(database);
    await removeProject(database, projectId);
  }
  return true;
}

/** Pull every project that is behind. Opening a project gives it priority from the next page on. */
export async function pullChanges(context) {
  const getNextCursor = () => getNextOutdatedCursor(context.database, context.getOpenProjectId());
  for (let next = await getNextCursor(); next; next = await getNextCursor()) {
    if (!(await pullPage(context, next))) {
      return;
    }
  }
}
