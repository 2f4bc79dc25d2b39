import { getReportType } from "../../../domain/records/reportTypes";
import { DEFECT_REPORT_TYPES } from "../../../domain/repairs/defectEvents";
import { countOpenHighDefects, deriveDefects } from "../../../domain/repairs/defects";
import { serializeProject } from "./replies";

const CARD_DEFAULTS = {
  lastActivityAt: "2026-05-04T14:00:00.000Z",
  coverPhotoId: null,
  coverRotationDeg: 0,
};

export function createProjectRoutes(store) {
  const { state } = store;
  const getInboxText = () => JSON.stringify(state.notifications);
  const inboxTextsByCursor = new Map();

  function getCard(projectId) {
    const submissions = DEFECT_REPORT_TYPES.flatMap((reportType) =>
      store
        .listRecords(getReportType(reportType).key, store.listProjectRows(projectId))
        .flatMap((report) => (report.state === "draft" ? (report.lastSnapshot ?? []) : report))
        .map((report) => ({ ...report, reportType })),
    );
    const openHighDefectCount = countOpenHighDefects(deriveDefects(submissions));
    return { ...CARD_DEFAULTS, openHighDefectCount };
  }

  // Unlike the real server's, a delta lists every project if any has changed.
  async function handleProjectList({ query: { since, timeoutSeconds } }) {
    const getCursor = () => `sequence-${store.getSequence()}`;
    if (timeoutSeconds && since === getCursor()) await store.waitForChange();
    const hasChanges = since !== getCursor();
    const hasInboxChange = inboxTextsByCursor.get(since) !== getInboxText();
    inboxTextsByCursor.set(getCursor(), getInboxText());
    const projects = (hasChanges ? state.projects : []).map((project) =>
      serializeProject(store, { ...getCard(project.id), ...project }),
    );
    return {
      body: {
        cursor: getCursor(),
        projects,
        projectIds: hasChanges ? projects.map(({ id }) => id) : null,
        authors: [],
        profile: { user: state.user, org: state.org },
        hasInboxChange,
      },
    };
  }

  return { "GET /projects": handleProjectList };
}
