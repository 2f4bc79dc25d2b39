import { getPhotoPosition } from "../../domain/photos/photoPosition";
import { addDefaults } from "../../domain/records/recordDefaults";
import { countOpenHighDefects, deriveDefects } from "../../domain/repairs/defects";
import { copyReportDefects } from "../../domain/repairs/reportDefects";
import { getPhotoPositions } from "./photos/photos";

/** Get the last submission of each report, sent or not. For a reopened one, that is its snapshot. */
async function getLastSubmissions(database, projectId) {
  const rows = await database.getAll("SELECT document FROM submissions WHERE projectId = ?", [
    projectId,
  ]);
  return rows.map(({ document }) => addDefaults("reports", JSON.parse(document)));
}

/** Give each defect its `photo`, the first located one if it has any, and that one's `position`. */
async function addPositions(database, defects) {
  const photoIds = defects.flatMap((defect) => defect.photoIds);
  const allPhotos = await getPhotoPositions(database, { photoIds });
  const photosById = new Map(allPhotos.map((photo) => [photo.id, photo]));
  return defects.map((defect) => {
    const photos = defect.photoIds.flatMap((photoId) => photosById.get(photoId) ?? []);
    const photo = photos.find(getPhotoPosition) ?? photos[0] ?? null;
    return { ...defect, photo, position: photo && getPhotoPosition(photo) };
  });
}

export async function getDefects(database, projectId) {
  return addPositions(database, deriveDefects(await getLastSubmissions(database, projectId)));
}

/** Get the copies that report would hold if it were submitted now. */
export async function getDefectCopies(database, report) {
  const submissions = await getLastSubmissions(database, report.projectId);
  return copyReportDefects(
    report,
    submissions.filter(({ id }) => id !== report.id),
  );
}

/** Get the defects that report shows, with photo and position: its copies, or a draft's live ones. */
export async function getReportDefects(database, report) {
  const isDraft = report.state === "draft";
  return addPositions(database, isDraft ? await getDefectCopies(database, report) : report.defects);
}

/**
 * Correct each project's openHighDefectCount where the server's is absent or lacks an unsent
 * submission. Deriving every project's would slow the list with their history.
 */
export async function updateDefectCounts(database, projects) {
  const rows = await database.getAll(
    `SELECT DISTINCT reports.projectId, pulledSequence IS NOT NULL AS hasHistory
     FROM pendingEdits CROSS JOIN reports ON reports.id = recordId
     LEFT JOIN syncCursors ON syncCursors.projectId = reports.projectId
     WHERE state != 'draft' AND reports.id IN (SELECT reportId FROM submissions)`,
  );
  const rowsByProjectId = new Map(rows.map((row) => [row.projectId, row]));

  async function updateCount(project) {
    const row = rowsByProjectId.get(project.id);
    const listedCount = project.openHighDefectCount;
    if (!row && listedCount !== undefined) return project;
    const count = countOpenHighDefects(
      deriveDefects(await getLastSubmissions(database, project.id)),
    );
    // Without the project's history, the phone cannot tell that a listed defect is closed.
    const minimumCount = row?.hasHistory ? 0 : (listedCount ?? 0);
    return { ...project, openHighDefectCount: Math.max(count, minimumCount) };
  }

  return Promise.all(projects.map(updateCount));
}
