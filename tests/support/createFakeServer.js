import { AxiosError } from "axios";

import { REPORT_KEYS } from "../../domain/reports/reportRecords";
import { buildOrg, buildProject, buildUser } from "./factories";

export const SIGN_IN_CODE = "123456";
export const PASSWORD = "correct-password";
const TOKEN_TTL_MS = 30 * 24 * 60 * 60 * 1000;
const RECORD_KEYS = [...Object.values(REPORT_KEYS), "photo", "voiceNote", "comment", "analysisJob"];

export function buildErrorReply(status, code, { fields, ...body } = {}) {
  return { status, body: { error: { code, message: code, fields }, ...body } };
}

/**
 * Create an in-memory API for one user: sign-in, /me, /projects with its long poll, /sync,
 * /reports, /notifications and /problems. It checks revisions but not permissions or field values.
 * Override or add a route with services.http.addRoute.
 */
export function createFakeServer({
  user = buildUser(),
  org = buildOrg(),
  projects = [buildProject()],
  notifications = [],
  pageSize = 500,
  ...initialRecords
} = {}) {
  const state = { user, org, projects, notifications, unauthorizedCode: null };
  const rowsById = new Map();
  const appliedRevsByMutationId = new Map();
  const sequencesByProjectId = new Map();
  const pollResolvers = [];
  let sequence = 0;
  let lostReplyCount = 0;

  function announceChange() {
    sequence += 1;
    pollResolvers.splice(0).forEach((resolve) => resolve());
  }

  function writeRecord(key, { reportType, ...record }) {
    announceChange();
    rowsById.set(record.id, { key, record, sequence });
    sequencesByProjectId.set(record.projectId, sequence);
    return record;
  }

  function putRecords({ reports = [], ...lists }) {
    reports.forEach((report) => writeRecord(REPORT_KEYS[report.reportType], report));
    RECORD_KEYS.forEach((key) => lists[`${key}s`]?.forEach((record) => writeRecord(key, record)));
  }

  function updateRecord(recordId, changes) {
    const { key, record } = rowsById.get(recordId);
    return writeRecord(key, { ...record, rev: record.rev + 1, ...changes });
  }

  function listRecords(key, rows = [...rowsById.values()]) {
    return rows.filter((row) => row.key === key).map((row) => row.record);
  }

  const findProject = (projectId) => state.projects.find(({ id }) => id === projectId);

  function createSessionReply() {
    const expiresAt = new Date(Date.now() + TOKEN_TTL_MS).toISOString();
    return { token: `token-of-${state.user.id}`, expiresAt, user: state.user };
  }

  function handleSignIn({ path, body: { email, code, password } }) {
    if (email !== state.user.email || state.user.status !== "active") {
      return buildErrorReply(404, "unknown_email");
    }
    if (path === "/auth/code") return {};
    if (password === undefined && code !== SIGN_IN_CODE)
      return buildErrorReply(400, "invalid_code");
    if (code === undefined && password !== PASSWORD)
      return buildErrorReply(400, "invalid_password");
    if (code === undefined && !state.user.emailVerified)
      return buildErrorReply(403, "email_unverified");
    Object.assign(state, { user: { ...state.user, emailVerified: true }, unauthorizedCode: null });
    return { body: createSessionReply() };
  }

  async function handleProjects({ headers, query }) {
    const isUnchanged = () => headers["If-None-Match"] === `"${sequence}"`;
    if (query.timeoutSeconds && isUnchanged()) {
      await new Promise((resolve) => pollResolvers.push(resolve));
    }
    const listedProjects = state.projects.map((project) => ({
      ...project,
      changeSequence: sequencesByProjectId.get(project.id) ?? 0,
    }));
    const reply = isUnchanged() ? { status: 304 } : { body: { projects: listedProjects } };
    return { ...reply, headers: { etag: `"${sequence}"` } };
  }

  function handlePull({ query: { projectId, since } }) {
    const project = findProject(projectId);
    if (!project) return buildErrorReply(404, "not_found");
    const rows = [...rowsById.values()]
      .filter((row) => row.record.projectId === projectId && row.sequence > since)
      .sort((first, second) => first.sequence - second.sequence);
    const page = rows.slice(0, pageSize);
    return {
      body: {
        ...Object.fromEntries(RECORD_KEYS.map((key) => [`${key}s`, listRecords(key, page)])),
        authors: project.members,
        cursor: page.at(-1)?.sequence ?? since,
        hasMore: rows.length > pageSize,
        role: state.user.role,
      },
    };
  }

  function findConflict(key, record, storedRecord) {
    if (storedRecord && storedRecord.rev !== record.rev) {
      return buildErrorReply(409, storedRecord.submittedAt ? "report_locked" : "rev_conflict", {
        [key]: storedRecord,
      });
    }
    const duplicate = listRecords("dailyReport").find(
      (other) =>
        other.id !== record.id &&
        ["projectId", "authorId", "date", "deletedAt"].every(
          (name) => other[name] === record[name],
        ),
    );
    return duplicate && buildErrorReply(409, "duplicate_daily_report", { [key]: duplicate });
  }

  function handlePush({ body: { mutationId, ...payload } }) {
    const [[key, record]] = Object.entries(payload);
    const isPreferences = key === "preferences";
    const getStoredRecord = () =>
      isPreferences
        ? { rev: state.user.rev, notifyPrefs: state.user.notifyPrefs }
        : rowsById.get(record.id)?.record;

    if (!isPreferences && !findProject(record.projectId)) return buildErrorReply(404, "not_found");
    if (!appliedRevsByMutationId.has(mutationId)) {
      const conflict = findConflict(key, record, getStoredRecord());
      if (conflict) return conflict;
      const rev = record.rev + 1;
      if (isPreferences) {
        state.user = { ...state.user, rev, notifyPrefs: record.notifyPrefs };
      } else {
        const remoteKey = getStoredRecord()?.remoteKey ?? record.remoteKey;
        writeRecord(key, { ...record, rev, remoteKey });
      }
      appliedRevsByMutationId.set(mutationId, rev);
    }
    if (lostReplyCount > 0) {
      lostReplyCount -= 1;
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    }
    return {
      body: { appliedRev: appliedRevsByMutationId.get(mutationId), [key]: getStoredRecord() },
    };
  }

  function handleReportView({ params: { id } }) {
    const { key, record: report } = rowsById.get(id) ?? {};
    const project = findProject(report?.projectId);
    if (!project) return buildErrorReply(404, "not_found");
    const isReferenced = (media) => JSON.stringify(report).includes(media.id);
    return {
      body: {
        reportType: Object.keys(REPORT_KEYS).find((type) => REPORT_KEYS[type] === key),
        [key]: report,
        project,
        authors: project.members,
        photos: listRecords("photo").filter(isReferenced),
        voiceNotes: listRecords("voiceNote").filter(isReferenced),
        comments: listRecords("comment").filter(({ reportId }) => reportId === id),
        snapshotNumber: report.snapshotNumber,
        isBeingRevised: report.isBeingRevised,
      },
    };
  }

  const authenticatedRoutes = {
    "POST /auth/signout": () => ({ status: 204 }),
    "GET /me": () => ({ body: { user: state.user, org: state.org } }),
    "DELETE /me": () => {
      Object.assign(state, {
        user: { ...state.user, status: "deleted" },
        unauthorizedCode: "token_invalid",
      });
      return { status: 204 };
    },
    "GET /projects": handleProjects,
    "GET /sync": handlePull,
    "POST /sync": handlePush,
    "GET /reports/:id": handleReportView,
    "POST /reports/:id/reopen": (request) => {
      updateRecord(request.params.id, { state: "draft", submittedAt: null, isBeingRevised: true });
      return handleReportView(request);
    },
    "GET /notifications": () => ({ body: { notifications: state.notifications } }),
    "POST /notifications/read": ({ body: { ids } }) => {
      const readAt = new Date().toISOString();
      state.notifications = state.notifications.map((entry) =>
        ids.includes(entry.id) ? { ...entry, readAt } : entry,
      );
      return { status: 204 };
    },
    "POST /problems": () => ({ status: 204 }),
    "POST /devices": () => ({ status: 204 }),
  };

  putRecords(initialRecords);

  return {
    /** Answer the requests of the phone that services simulates. */
    connectPhone({ http }) {
      http.addRoute("POST /auth/:action", handleSignIn);
      for (const [pattern, handleRequest] of Object.entries(authenticatedRoutes)) {
        http.addRoute(pattern, (request) =>
          state.unauthorizedCode
            ? buildErrorReply(401, state.unauthorizedCode)
            : handleRequest(request),
        );
      }
    },
    /** Get what a sign-in stores, for saveAccount. */
    createAccount: () => ({ ...createSessionReply(), org: state.org }),
    getState: () => state,
    /** Replace any of user, org, projects, notifications and unauthorizedCode (a 401's code). */
    setState(changes) {
      Object.assign(state, changes);
      announceChange();
    },
    /** Store {reports, photos, voiceNotes, comments, analysisJobs} as they are. */
    putRecords,
    /** Change a record as another phone would, which increments its rev. */
    updateRecord,
    getRecord: (recordId) => rowsById.get(recordId)?.record,
    /** Get the records with one JSON key, such as "inspection" or "photo". */
    listRecords: (key) => listRecords(key),
    handlePush,
    /** Apply the next push, but drop the connection before its reply. */
    loseNextPushReply() {
      lostReplyCount += 1;
    },
  };
}
