import { isRejection } from "../../api/errors";
import { postMutation } from "../../api/sync";
import {
  getPushableEdit,
  getPushableRecordIds,
  setMutation,
} from "../../database/sync/pendingEdits";
import { getStoredRecord } from "../../database/records";
import { getRecordType } from "../../domain/records/recordTypes";
import { removeInvalidCharacters } from "../../utils/removeInvalidCharacters";
import { applyAcknowledgement, applyRejection } from "./pushReplies";

/** Get the record's unanswered mutation, or store a new one. Null if it cannot be pushed now. */
function prepareMutation({ database, services }, recordId) {
  return database.runTransaction(async (transaction) => {
    const edit = await getPushableEdit(transaction, recordId);
    if (!edit || edit.mutation) {
      return edit?.mutation ?? null;
    }
    const record = await getStoredRecord(transaction, edit.tableName, recordId);
    const { key } = getRecordType(edit.tableName, record);
    const mutation = { mutationId: services.createId(), [key]: removeInvalidCharacters(record) };
    await setMutation(transaction, recordId, mutation);
    return mutation;
  });
}

async function pushRecord(context, recordId) {
  const { database, apiClient, signal } = context;
  const mutation = await prepareMutation(context, recordId);
  if (!mutation) {
    return;
  }
  try {
    await applyAcknowledgement(database, recordId, await postMutation(apiClient, mutation, signal));
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    await applyRejection(database, recordId, error);
  }
}

// One request for a resent or rebased mutation and one for the current version. The limit keeps a
// record that is being typed in from being pushed in a loop.
const MAX_REQUESTS_PER_RECORD = 2;

/**
 * Push the pending edits, one record per request.
 *
 * A 500 may be caused by one record, which must not stop the others or the pull. Its mutation stays
 * stored, and the error is returned instead of thrown. Returns null if there was none.
 */
export async function pushEdits(context) {
  const requestCounts = new Map();
  const canRequest = (recordId) => (requestCounts.get(recordId) ?? 0) < MAX_REQUESTS_PER_RECORD;
  let serverError = null;
  let recordIds;
  do {
    recordIds = (await getPushableRecordIds(context.database)).filter(canRequest);
    for (const recordId of recordIds) {
      requestCounts.set(recordId, (requestCounts.get(recordId) ?? 0) + 1);
      try {
        await pushRecord(context, recordId);
      } catch (error) {
        if (error.status !== 500) {
          throw error;
        }
        serverError = error;
        requestCounts.set(recordId, MAX_REQUESTS_PER_RECORD);
      }
    }
  } while (recordIds.length > 0);
  return serverError;
}
