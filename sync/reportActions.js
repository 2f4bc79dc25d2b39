import {
  fetchReportView,
  fetchReportViewers,
  postReportRecipient,
  requestReopening,
} from "../api/reports";
import { insertLocalRecord, updateLocalRecord } from "../database/sync/localEdits";
import { clearListCursor } from "../database/sync/syncCursors";
import { getProject } from "../database/queries/projects";
import { getDefectCopies } from "../database/queries/defects";
import { getDailyReport, getReport } from "../database/queries/reports/reports";
import { getPhotos } from "../database/queries/photos/photos";
import { queueReportOpening } from "../database/queries/reports/reportOpenings";
import { getRoof } from "../database/queries/roofs";
import { assignFindingSections } from "../domain/inspections/findingLocation";
import { REPORT_TYPES } from "../domain/records/reportTypes";
import { getRoofContent } from "../domain/records/roofType";
import { getReportPhotoIds } from "../domain/reports/reportPhotos";
import { buildDraft, markSubmitted } from "../domain/reports/reportRecords";
import { ApiError } from "../api/errors";
import { settleDeferredConflict } from "./conflicts/createOpenEditors";
import { applyServerProjects } from "./records/applyProjects";
import { applyChanges } from "./records/pullChanges";

/** Get the report of a reply that holds it under its own key, in the shape of a GET /sync reply. */
function getReportChanges(body) {
  const type = REPORT_TYPES.find(({ key }) => body[key]);
  if (!type) {
    throw new ApiError({
      code: "update_required",
      message: `reportType ${body.reportType} is unknown to this version`,
    });
  }
  return { [type.listKey]: [body[type.key]] };
}

/** Create the operations on whole reports for the user userId. */
export function createReportActions({
  services,
  database,
  apiClient,
  reportStore,
  syncEngine,
  userId,
}) {
  /** Apply recipe after the editor's unsaved edits, and resolve once open screens show it. */
  async function changeReport(reportId, recipe) {
    if (!(await reportStore.flushReport(reportId))) {
      throw new ApiError({
        code: "storage_failed",
        message: `report ${reportId} has unsaved edits`,
      });
    }
    await updateLocalRecord(database, "reports", reportId, recipe);
    await reportStore.flushReport(reportId);
  }

  function updateReport(reportId, recipe) {
    return changeReport(reportId, (report) => {
      if (report.state !== "draft") {
        throw new ApiError({
          code: "report_locked",
          message: `report ${reportId} is ${report.state}`,
        });
      }
      recipe(report);
    });
  }

  function setDeletedAt(reportId, deletedAt) {
    return updateReport(reportId, (report) => {
      report.deletedAt = deletedAt;
    });
  }

  return {
    /**
     * Create a draft, which is not pushed before its first edit. Returns its ID, or that of the
     * user's daily report for the same date.
     */
    createReport(reportType, fields) {
      const draft = buildDraft(reportType, {
        id: services.createId(),
        ...fields,
        authorId: userId,
      });
      return database.runTransaction(async (transaction) => {
        const existingReport =
          reportType === "daily_report" && (await getDailyReport(transaction, draft));
        if (existingReport) {
          return existingReport.id;
        }
        await insertLocalRecord(transaction, "reports", draft, { isReady: false });
        return draft.id;
      });
    },

    findDailyReport: (fields) => getDailyReport(database, fields),
    updateReport,
    deleteDraft: (reportId) => setDeletedAt(reportId, new Date().toISOString()),
    restoreDraft: (reportId) => setDeletedAt(reportId, null),

    async submitReport(reportId) {
      await reportStore.flushReport(reportId);
      if (await settleDeferredConflict(database, reportId)) {
        throw new ApiError({ code: "rev_conflict", message: `report ${reportId} has a conflict` });
      }
      const storedReport = await getReport(database, reportId);
      const roof = storedReport && (await getRoof(database, storedReport.projectId));
      const defects = storedReport?.defects && (await getDefectCopies(database, storedReport));
      const photos = roof ? await getPhotos(database, getReportPhotoIds(storedReport)) : [];
      const photosById = new Map(photos.map((photo) => [photo.id, photo]));
      await changeReport(reportId, (report) => {
        if (report.state === "draft" && "roof" in report) {
          report.roof = roof && getRoofContent(roof);
          report.defects = defects;
          if (roof && report.reportType === "inspection") assignFindingSections(report, photosById);
        }
        markSubmitted(report);
      });
      syncEngine.requestSync();
    },

    async reopenReport(reportId, reason) {
      if ((await getReport(database, reportId))?.isPending) {
        await syncEngine.requestSync();
      }
      const body = await requestReopening(apiClient, reportId, reason);
      await applyChanges(database, getReportChanges(body));
      await reportStore.flushReport(reportId);
    },

    /** Send the report to recipient: {id, email, name, message}. Resolves to the user. */
    async sendReport(reportId, recipient) {
      if ((await getReport(database, reportId))?.isPending) {
        await syncEngine.requestSync();
      }
      return postReportRecipient(apiClient, reportId, recipient);
    },

    fetchViewers: (reportId) => fetchReportViewers(apiClient, reportId),

    async recordOpening(reportId, snapshotNumber) {
      await queueReportOpening(database, { reportId, snapshotNumber });
      syncEngine.requestSync();
    },

    /** Store a report with its project, media and comments from one request, without a sync. */
    async fetchReport(reportId) {
      const view = await fetchReportView(apiClient, reportId);
      await database.runTransaction(async (transaction) => {
        if (!(await getProject(transaction, view.project.id))) {
          await applyServerProjects(transaction, [view.project]);
          await clearListCursor(transaction);
        }
        await applyChanges(transaction, { ...view, ...getReportChanges(view) });
      });
      await reportStore.flushReport(reportId);
    },
  };
}
