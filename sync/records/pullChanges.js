import { fetchChanges } from "../../api/sync";
import { requeueReportsWithPhotos } from "../../database/sync/pendingEdits";
import { upsertRecords } from "../../database/records";
import { advanceCursor, getNextOutdatedCursor } from "../../database/sync/syncCursors";
import { removeProject } from "../../database/sync/unsyncedWork";
import { REPORT_KEYS } from "../../domain/reports/reportRecords";
import { applyServerRecords } from "./applyServerRecords";
import { getSyncedRole } from "./applyProfile";
import { clearProjectsEtag } from "./applyProjects";

const PULLED_TABLES = ["photos", "voiceNotes", "comments", "analysisJobs"];

/** Store lists of records that have the keys of a GET /sync reply. Any list may be absent. */
export async function applyChanges(transaction, changes) {
  const reports = Object.entries(REPORT_KEYS).flatMap(([reportType, key]) =>
    (changes[`${key}s`] ?? []).map((report) => ({ ...report, reportType })),
  );
  await upsertRecords(transaction, "authors", changes.authors ?? []);
  await applyServerRecords(transaction, "reports", reports);
  for (const tableName of PULLED_TABLES) {
    await applyServerRecords(transaction, tableName, changes[tableName] ?? []);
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
