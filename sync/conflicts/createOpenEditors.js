import { getStoredRecord } from "../../database/records";
import { clearDeferredConflict, setOpenEditors } from "../../database/sync/deferredConflicts";
import { getDeferredEdits, getPendingEdit } from "../../database/sync/pendingEdits";
import { discardUntouchedDraft } from "../../database/sync/untouchedDrafts";
import { logError } from "../../utils/errorLog";
import { applyServerRecords } from "../records/applyServerRecords";
import { resolveConflict, resolveDuplicate } from "../records/reconcilePendingEdit";

/** Turn the deferred conflict of recordId into a conflict copy. Resolves to whether it had one. */
export function settleDeferredConflict(database, recordId) {
  return database.runTransaction(async (transaction) => {
    const edit = await getPendingEdit(transaction, recordId);
    if (!edit?.deferredConflict) {
      return false;
    }
    const { code, serverRecord } = edit.deferredConflict;
    if (serverRecord.id === recordId) {
      await resolveConflict(transaction, edit, serverRecord, code);
      return true;
    }
    // A daily report that has moved to another date is no longer a duplicate.
    const { date } = await getStoredRecord(transaction, edit.tableName, recordId);
    if (date !== serverRecord.date) {
      await clearDeferredConflict(transaction, recordId);
      return false;
    }
    await resolveDuplicate(transaction, edit, serverRecord, code);
    await applyServerRecords(transaction, edit.tableName, [serverRecord]);
    return true;
  });
}

/**
 * Track the reports that editors have open. Sync does not replace such a report under the user's
 * input: its conflict is deferred until the user views it or leaves the editor.
 */
export function createOpenEditors({ database, reportStore, voice }) {
  const openReportIds = [];
  let isStopped = false;

  const storeOpenEditors = () => setOpenEditors(database, [...new Set(openReportIds)]);

  /** Save the keystrokes and the recording that are still on their way into the report. */
  async function saveInput(reportId) {
    if (voice.recorder.getState().target?.reportId === reportId) {
      await voice.recorder.stopRecording("interrupted");
    }
    return reportStore.flushReport(reportId);
  }

  async function settleClosedEditors() {
    await storeOpenEditors();
    for (const { recordId } of await getDeferredEdits(database)) {
      if (!openReportIds.includes(recordId)) await settleDeferredConflict(database, recordId);
    }
  }

  async function closeEditor(reportId) {
    openReportIds.splice(openReportIds.indexOf(reportId), 1);
    if (!isStopped && !openReportIds.includes(reportId)) {
      await saveInput(reportId);
      await settleClosedEditors();
    }
  }

  // After a failure the conflict stays deferred and visible, and the next start settles it.
  const logFailure = (error) => logError("track open editors", error);

  return {
    /** Settle what the editors of an earlier run left deferred. */
    start: () => settleClosedEditors().catch(logFailure),

    stop() {
      isStopped = true;
    },

    /** Register an editor of reportId, and return the function that closes it. */
    openEditor(reportId) {
      openReportIds.push(reportId);
      storeOpenEditors().catch(logFailure);
      return () => closeEditor(reportId).catch(logFailure);
    },

    async settleConflict(reportId) {
      await saveInput(reportId);
      await settleDeferredConflict(database, reportId);
    },

    async discardIfUntouched(reportId) {
      if (await saveInput(reportId))
        await discardUntouchedDraft(database, reportId).catch(logFailure);
    },
  };
}
