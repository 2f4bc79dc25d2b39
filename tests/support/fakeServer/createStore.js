import { randomUUID } from "node:crypto";

import { PULLED_TYPES } from "../../../domain/records/recordTypes";
import { REPORT_KEYS } from "../../../domain/reports/reportRecords";

/** Create the state that the fake server's routes share. A row is {key, record, sequence}. */
export function createStore(initialState) {
  const state = {
    ...initialState,
    unauthorizedCode: null,
    deletedUserIds: [],
    isSignInFresh: true,
    lostPushReplyCount: 0,
    epoch: "0",
    backupSequence: 0,
  };
  const rowsById = new Map();
  const changeResolvers = [];
  let sequence = 0;

  function announceChange() {
    sequence += 1;
    changeResolvers.splice(0).forEach((resolve) => resolve());
  }

  function writeRecord(key, { reportType, ...record }) {
    announceChange();
    rowsById.set(record.id, { key, record, sequence });
    return record;
  }

  /** Store {reports, photos, voiceNotes, comments, analysisJobs} as they are. */
  function putRecords({ reports = [], ...lists }) {
    reports.forEach((report) => writeRecord(REPORT_KEYS[report.reportType], report));
    for (const { key, listKey } of PULLED_TYPES) {
      lists[listKey]?.forEach((record) => writeRecord(key, record));
    }
  }

  return {
    state,
    putRecords,
    writeRecord,
    getSequence: () => sequence,
    waitForChange: () => new Promise((resolve) => changeResolvers.push(resolve)),
    findProject: (projectId) => state.projects.find(({ id }) => id === projectId),
    getRow: (recordId) => rowsById.get(recordId),
    getRecord: (recordId) => rowsById.get(recordId)?.record,

    /** Get the rows of a project in the order of their last change. */
    listProjectRows: (projectId) =>
      [...rowsById.values()]
        .filter((row) => row.record.projectId === projectId)
        .sort((first, second) => first.sequence - second.sequence),

    /** Get the records with one JSON key, such as "inspection" or "photo". */
    listRecords: (key, rows = [...rowsById.values()]) =>
      rows.filter((row) => row.key === key).map((row) => row.record),

    /** Replace any of user, org, projects, notifications and unauthorizedCode (a 401's code). */
    setState(changes) {
      Object.assign(state, changes);
      announceChange();
    },

    /** Replace all records with those that putRecords takes, and start a new epoch. */
    restoreBackup(records) {
      rowsById.clear();
      putRecords(records);
      Object.assign(state, { epoch: randomUUID(), backupSequence: sequence });
      announceChange();
    },

    /** Change a record as another phone would, which increments its rev if it has one. */
    updateRecord(recordId, changes) {
      const { key, record } = rowsById.get(recordId);
      const revision = "rev" in record && { rev: record.rev + 1 };
      return writeRecord(key, { ...record, ...revision, ...changes });
    },
  };
}
