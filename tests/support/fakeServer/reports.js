import { REPORT_KEYS } from "../../../domain/reports/reportRecords";
import { buildErrorReply, listAuthors, serializeProject } from "./replies";

export function createReportRoutes(store) {
  function handleReportView({ params: { id } }) {
    const { key, record: report } = store.getRow(id) ?? {};
    const project = store.findProject(report?.projectId);
    if (!project) return buildErrorReply(404, "not_found");
    const isReferenced = (media) => JSON.stringify(report).includes(media.id);
    return {
      body: {
        reportType: Object.keys(REPORT_KEYS).find((type) => REPORT_KEYS[type] === key),
        [key]: report,
        project: serializeProject(store, project),
        authors: listAuthors(project),
        photos: store.listRecords("photo").filter(isReferenced),
        voiceNotes: store.listRecords("voiceNote").filter(isReferenced),
        comments: store.listRecords("comment").filter(({ reportId }) => reportId === id),
        snapshotNumber: report.snapshotNumber,
        isBeingRevised: report.isBeingRevised,
      },
    };
  }

  function handleReopen(request) {
    store.updateRecord(request.params.id, {
      state: "draft",
      submittedAt: null,
      isBeingRevised: true,
      lastSnapshot: store.getRecord(request.params.id),
      reopenReason: request.body.reason ?? "",
    });
    return handleReportView(request);
  }

  return {
    "GET /reports/:id": handleReportView,
    "POST /reports/:id/reopen": handleReopen,
    "POST /reports/:id/openings": () => ({ status: 204 }),
  };
}
