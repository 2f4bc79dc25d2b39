import { AxiosError } from "axios";

import { PROJECT_DEFAULTS } from "../../../domain/records/projectType";
import { addDefaults } from "../../../domain/records/recordDefaults";
import { PULLED_TYPES } from "../../../domain/records/recordTypes";
import { filterFields } from "../../../utils/filterFields";
import { buildErrorReply } from "./replies";

const DAILY_REPORT_IDENTITY_KEYS = ["projectId", "authorId", "date", "deletedAt"];
// Only POST /media sets these keys of a photo.
const PHOTO_FILE_KEYS = ["remoteKey", "width", "height", "sha256", "receivedAt"];

const PROJECT_SERVER_KEYS = ["id", "rev", "orgId", "authorId", "status", "memberIds", "members"];

const serializePushedProject = (project) => ({
  ...PROJECT_DEFAULTS,
  authorId: null,
  ...filterFields(project, (key) => key in PROJECT_DEFAULTS || PROJECT_SERVER_KEYS.includes(key)),
});

export function createPushRoutes(store) {
  const { state } = store;
  const appliedRevsByMutationId = new Map();

  function getStoredRecord(key, record) {
    if (key === "preferences") return { rev: state.user.rev, notifyPrefs: state.user.notifyPrefs };
    const project = store.findProject(record.id);
    return project ? serializePushedProject(project) : store.getRecord(record.id);
  }

  function findConflict(key, record) {
    const storedRecord = getStoredRecord(key, record);
    if (storedRecord && storedRecord.rev !== record.rev) {
      const code = storedRecord.submittedAt ? "report_locked" : "rev_conflict";
      return buildErrorReply(409, code, { [key]: storedRecord });
    }
    if (key === "roof") {
      const roof = store.listRecords(key).find(({ projectId }) => projectId === record.projectId);
      return roof && roof.id !== record.id && buildErrorReply(409, "duplicate_roof", { roof });
    }
    const duplicate = store
      .listRecords("dailyReport")
      .filter(({ id }) => id !== record.id)
      .find((other) => DAILY_REPORT_IDENTITY_KEYS.every((name) => other[name] === record[name]));
    return duplicate && buildErrorReply(409, "duplicate_daily_report", { [key]: duplicate });
  }

  function getPhotoFileFields(photoId) {
    const storedPhoto = store.getRecord(photoId);
    return Object.fromEntries(PHOTO_FILE_KEYS.map((name) => [name, storedPhoto?.[name] ?? null]));
  }

  function applyMutation(key, record) {
    const rev = record.rev + 1;
    if (key === "preferences") {
      state.user = { ...state.user, rev, notifyPrefs: record.notifyPrefs };
    } else if (key === "project") {
      const project = { ...store.findProject(record.id), ...record, rev };
      store.setState({
        projects: [...state.projects.filter(({ id }) => id !== record.id), project],
      });
    } else {
      const fileFields = key === "photo" && getPhotoFileFields(record.id);
      const { tableName, reportType } = PULLED_TYPES.find((type) => type.key === key);
      const fields = { ...store.getRecord(record.id), ...record, ...fileFields, reportType, rev };
      store.writeRecord(key, addDefaults(tableName, fields));
    }
    return rev;
  }

  function handlePush({ body: { mutationId, ...payload } }) {
    const [[key, record]] = Object.entries(payload);
    if (record.projectId && !store.findProject(record.projectId)) {
      return buildErrorReply(404, "not_found");
    }
    if (!appliedRevsByMutationId.has(mutationId)) {
      const conflict = findConflict(key, record);
      if (conflict) return conflict;
      appliedRevsByMutationId.set(mutationId, applyMutation(key, record));
    }
    if (state.lostPushReplyCount > 0) {
      state.lostPushReplyCount -= 1;
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    }
    const appliedRev = appliedRevsByMutationId.get(mutationId);
    return { body: { appliedRev, [key]: getStoredRecord(key, record) } };
  }

  return { "POST /sync": handlePush };
}
