import { original } from "immer";

import { discardComments, moveComments } from "../../database/queries/comments";
import { getConflicts } from "../../database/sync/conflicts";
import {
  insertLocalRecord,
  revertLocalRecord,
  updateLocalRecord,
} from "../../database/sync/localEdits";
import { setRejection } from "../../database/sync/pendingEdits";
import { deleteRecord, getRecord, getStoredRecord } from "../../database/records";
import { getDailyReport, isInSubmittedReport } from "../../database/queries/reports";
import { deleteUpload } from "../../database/queries/uploads";
import { mergeDailyReports } from "../../domain/conflicts/mergeDailyReports";
import { getRecordType } from "../../domain/records/recordTypes";
import { buildDraft, getReadOnlyReason } from "../../domain/reports/reportRecords";
import { canWriteRecords } from "../../domain/permissions";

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

async function getReportResolutions(database, conflict, user) {
  const dailyReport =
    conflict.reportType === "daily_report" &&
    (await getDailyReportForConflict(database, conflict, user));
  if (!dailyReport) {
    return ["keepAsDraft"];
  }
  return getReadOnlyReason(dailyReport, user) ? [] : ["mergeIntoDraft"];
}

/** Get the keys of RESOLUTIONS that apply besides "discard", the recommended one first. */
async function getResolutions(database, conflict, user) {
  const { tableName, recordId, isRejection, code } = conflict;
  const canKeepReport = tableName === "reports" && canWriteRecords(user);
  if (isRejection && canKeepReport && !DENIAL_CODES.includes(code)) {
    return ["edit"];
  }
  const reportResolutions = canKeepReport
    ? await getReportResolutions(database, conflict, user)
    : [];
  if (isRejection) {
    return ["retry", ...reportResolutions];
  }
  const canEditPhoto =
    tableName === "photos" &&
    canWriteRecords(user) &&
    !(await isInSubmittedReport(database, recordId));
  return canEditPhoto ? ["applyToPhoto"] : reportResolutions;
}

/** Get one of getConflicts with serverRecord (or null) and resolutions. Null once it is resolved. */
export function getConflictDetails(database, conflictId, user) {
  return database.runTransaction(async (transaction) => {
    // A rejection's id is its recordId, which still matches once a pull has turned it into a copy.
    const conflicts = await getConflicts(transaction);
    const conflict =
      conflicts.find(({ id }) => id === conflictId) ??
      conflicts.find(({ recordId }) => recordId === conflictId);
    if (!conflict) {
      return null;
    }
    const serverRecord = conflict.isRejection
      ? conflict.serverRecord
      : await getRecord(transaction, conflict.tableName, conflict.recordId);
    return {
      ...conflict,
      serverRecord,
      resolutions: await getResolutions(transaction, conflict, user),
    };
  });
}

/** Delete the local version. The comments of an unsent report follow it to draftId, if given. */
async function discardLocalVersion(transaction, conflict, draftId) {
  const { id, recordId, isRejection, serverRecord } = conflict;
  if (!isRejection) {
    await deleteRecord(transaction, "conflictCopies", id);
    return;
  }
  await revertLocalRecord(transaction, recordId);
  if (!serverRecord) {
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

  async mergeIntoDraft(transaction, conflict, { user }) {
    const { id } = await getDailyReportForConflict(transaction, conflict, user);
    await updateLocalRecord(transaction, "reports", id, (draft) =>
      mergeDailyReports(original(draft), conflict.record),
    );
    await discardLocalVersion(transaction, conflict, id);
    return id;
  },

  async applyToPhoto(transaction, conflict) {
    // conflict.record has defaults, which would replace the values of fields that the copy lacks.
    const { record } = await getStoredRecord(transaction, "conflictCopies", conflict.id);
    await updateLocalRecord(transaction, "photos", conflict.recordId, (photo) => {
      Object.assign(photo, getRecordType("photos", record).getEditableFields(record));
    });
    await discardLocalVersion(transaction, conflict);
  },
};

/** Apply resolution to a conflict, and return the ID of the draft to open, if any. */
export function applyResolution(database, conflictId, resolution, { user, createId }) {
  return database.runTransaction(async (transaction) => {
    const conflict = await getConflictDetails(transaction, conflictId, user);
    if (!conflict || !["discard", ...conflict.resolutions].includes(resolution)) {
      throw new Error(`resolution ${resolution} does not apply to conflict ${conflictId}`);
    }
    return RESOLUTIONS[resolution](transaction, conflict, { user, createId });
  });
}
