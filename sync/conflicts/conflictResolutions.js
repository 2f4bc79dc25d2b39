import { discardComments, moveComments } from "../../database/queries/reports/comments";
import { getConflicts } from "../../database/sync/conflicts";
import {
  insertLocalRecord,
  revertLocalRecord,
  updateLocalRecord,
} from "../../database/sync/localEdits";
import { setRejection } from "../../database/sync/pendingEdits";
import { deleteRecord, getRecord, getStoredRecord } from "../../database/records";
import { getDailyReport, isInSubmittedReport } from "../../database/queries/reports/reports";
import { deleteUpload } from "../../database/queries/uploads/uploads";
import { buildDraft, getReadOnlyReason } from "../../domain/reports/reportRecords";
import { canWriteRecords } from "../../domain/permissions";
import { combineVersions } from "./combineVersions";

const DENIAL_CODES = ["forbidden", "not_found"];

/** Get the daily report that already holds the date of a conflict's local version, or null. */
async function getDailyReportForConflict(database, { record, recordId, isRejection }, user) {
  const winningReport = await getRecord(database, "reports", recordId);
  if (!isRejection && winningReport?.date === record.date && !winningReport.deletedAt) {
    return winningReport;
  }
  const ownReport = await getDailyReport(database, { ...record, authorId: user.id });
  return isRejection && ownReport?.id === recordId ? null : ownReport;
}

/** Get {resolutions, combinedId} for a report. combinedId names the report that Combine edits. */
async function getReportOptions(database, conflict, user) {
  const { record, serverRecord, isRejection, reportType } = conflict;
  const dailyReport =
    reportType === "daily_report"
      ? await getDailyReportForConflict(database, conflict, user)
      : null;
  const sameReport = !isRejection && serverRecord?.id === record.id ? serverRecord : null;
  // A deleted daily report cannot be restored once another has taken its date.
  const target = sameReport?.deletedAt ? (dailyReport ?? sameReport) : (sameReport ?? dailyReport);
  const canCombine = target && !getReadOnlyReason(target, user);
  return {
    resolutions: [canCombine && "combine", !dailyReport && "keepAsDraft"].filter(Boolean),
    combinedId: canCombine ? target.id : null,
  };
}

/** Get {resolutions, combinedId}: the keys of RESOLUTIONS that apply besides "discard", best first. */
async function getOptions(database, conflict, user) {
  const { tableName, recordId, serverRecord, isRejection, code } = conflict;
  if (tableName === "reports" && canWriteRecords(user)) {
    if (isRejection && !DENIAL_CODES.includes(code)) {
      return { resolutions: ["edit"] };
    }
    const options = await getReportOptions(database, conflict, user);
    return isRejection ? { ...options, resolutions: ["retry", ...options.resolutions] } : options;
  }
  if (isRejection) {
    return { resolutions: ["retry"] };
  }
  const canCombine =
    serverRecord &&
    !conflict.isRefusedDeletion &&
    canWriteRecords(user) &&
    !(await isInSubmittedReport(database, recordId));
  return canCombine ? { resolutions: ["combine"], combinedId: recordId } : { resolutions: [] };
}

/** Get the arguments of mergeRecords as they are stored: a default must not count as an edit. */
async function getStoredVersions(database, conflict, combinedId) {
  const { id, tableName, isRejection } = conflict;
  const { record, baseRecord = null } = isRejection
    ? { record: await getStoredRecord(database, tableName, id) }
    : await getStoredRecord(database, "conflictCopies", id);
  return {
    baseRecord: record.id === combinedId ? baseRecord : null,
    localRecord: record,
    serverRecord: await getStoredRecord(database, tableName, combinedId),
  };
}

/**
 * Get one of getConflicts with its resolutions, or null once it is resolved. If it can be combined,
 * serverRecord is the record that Combine edits, and `versions` are the input of mergeRecords.
 */
export function getConflictDetails(database, conflictId, user) {
  return database.runTransaction(async (transaction) => {
    // The ID of a rejection or a deferred conflict is its record's, which its later copy still has.
    const conflicts = (await getConflicts(transaction)).filter(({ isDeferred }) => !isDeferred);
    const conflict =
      conflicts.find(({ id }) => id === conflictId) ??
      conflicts.find(({ record }) => record.id === conflictId);
    if (!conflict) {
      return null;
    }
    const { resolutions, combinedId } = await getOptions(transaction, conflict, user);
    return {
      ...conflict,
      resolutions,
      // The reports and photos of a project that the server lacks would have no way to it.
      canDiscard: conflict.tableName !== "projects" || Boolean(conflict.serverRecord),
      ...(combinedId && {
        serverRecord: await getRecord(transaction, conflict.tableName, combinedId),
        versions: await getStoredVersions(transaction, conflict, combinedId),
      }),
    };
  });
}

/** Delete the local version. The comments of an unsent report follow it to draftId, if given. */
async function discardLocalVersion(transaction, conflict, draftId) {
  const { id, tableName, recordId, isRejection } = conflict;
  if (!isRejection) {
    await deleteRecord(transaction, "conflictCopies", id);
    return;
  }
  await revertLocalRecord(transaction, recordId);
  if (!(await getRecord(transaction, tableName, recordId))) {
    await deleteUpload(transaction, recordId);
    await (draftId
      ? moveComments(transaction, recordId, draftId)
      : discardComments(transaction, recordId));
  }
}

// Each returns the ID of the draft that now holds the user's work, if there is one.
const RESOLUTIONS = {
  discard: (transaction, conflict) => discardLocalVersion(transaction, conflict),

  async retry(transaction, { recordId }) {
    await setRejection(transaction, recordId, null);
  },

  async edit(transaction, { recordId }) {
    await updateLocalRecord(transaction, "reports", recordId, (report) => {
      Object.assign(report, { state: "draft", submittedAt: null, deletedAt: null });
    });
    return recordId;
  },

  async keepAsDraft(transaction, conflict, { user, createId }) {
    const draft = buildDraft(conflict.reportType, {
      ...conflict.record,
      id: createId(),
      authorId: user.id,
    });
    await insertLocalRecord(transaction, "reports", draft);
    await discardLocalVersion(transaction, conflict, draft.id);
    return draft.id;
  },

  async combine(transaction, conflict, { user, choices }) {
    const { tableName, versions } = conflict;
    await combineVersions(transaction, { tableName, versions, choices, user });
    const draftId = tableName === "reports" ? versions.serverRecord.id : undefined;
    await discardLocalVersion(transaction, conflict, draftId);
    return draftId;
  },
};

/**
 * Apply resolution to a conflict, and return the ID of the draft to open, if any. "combine" needs
 * the `choices` of mergeRecords, with an answer to each conflict.
 */
export function applyResolution(database, conflictId, resolution, { user, createId, choices }) {
  return database.runTransaction(async (transaction) => {
    const conflict = await getConflictDetails(transaction, conflictId, user);
    if (!conflict || !["discard", ...conflict.resolutions].includes(resolution)) {
      throw new Error(`resolution ${resolution} does not apply to conflict ${conflictId}`);
    }
    return RESOLUTIONS[resolution](transaction, conflict, { user, createId, choices });
  });
}
