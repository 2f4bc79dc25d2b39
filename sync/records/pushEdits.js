import { MAX_BATCH_SIZE, postMutations } from "../../api/sync";
import { isRejection } from "../../api/errors";
import {
  getPendingEdits,
  getPushableEdits,
  PUSH_RANKS,
  setMutation,
} from "../../database/sync/pendingEdits";
import { getStoredRecord } from "../../database/records";
import { getEpoch, markCoeditedRecords } from "../../database/sync/epochs";
import { skipCoveredRange } from "../../database/sync/syncCursors";
import { getRecordType } from "../../domain/records/recordTypes";
import { removeInvalidCharacters } from "../../utils/removeInvalidCharacters";
import { applyAcknowledgements, applyRejection } from "./pushReplies";

// Of JSON, before compression. A larger record is sent alone.
const MAX_BATCH_CHARACTER_COUNT = 300_000;
// One request for a resent or rebased mutation and one for the current version. The limit keeps a
// record that is being typed in from being pushed in a loop.
const MAX_REQUESTS_PER_RECORD = 2;

async function buildMutation(transaction, services, edit) {
  const record = await getStoredRecord(transaction, edit.tableName, edit.recordId);
  const { key } = getRecordType(edit.tableName, record);
  return {
    mutationId: services.createId(),
    [key]: removeInvalidCharacters(record),
    // A further edit, such as a submission, is news to the colleagues.
    ...(edit.isResent && edit.editCount === 1 ? { isResent: true } : {}),
  };
}

/**
 * Get the next batch, whose edits share one rank. Their mutations are stored until answered, and
 * their IDs are added to inFlightIds, so that a concurrent push does not send them too.
 */
function prepareBatch({ database, services, inFlightIds }, canRequest, maxSize) {
  return database.runTransaction(async (transaction) => {
    const edits = (await getPushableEdits(transaction)).filter(
      (edit) => canRequest(edit) && !inFlightIds.has(edit.recordId),
    );
    const rank = edits[0]?.rank;
    const items = [];
    let characterCount = 0;
    for (const edit of edits.filter((candidate) => candidate.rank === rank).slice(0, maxSize)) {
      const mutation = edit.mutation ?? (await buildMutation(transaction, services, edit));
      characterCount += JSON.stringify(mutation).length;
      if (items.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT) {
        break;
      }
      if (!edit.mutation) {
        await setMutation(transaction, edit.recordId, mutation);
      }
      items.push({ recordId: edit.recordId, mutation });
      inFlightIds.add(edit.recordId);
    }
    return { items, epoch: await getEpoch(transaction) };
  });
}

function applyResults(database, recordIds, { results, coveredRanges }) {
  return database.runTransaction(async (transaction) => {
    // The reply to an edit that was discarded meanwhile is not stored, so the pull must bring it.
    if ((await getPendingEdits(transaction, recordIds)).length === recordIds.length) {
      for (const range of coveredRanges) {
        await skipCoveredRange(transaction, range);
      }
    }
    const bodiesById = new Map(
      results.flatMap(({ body }, index) => (body ? [[recordIds[index], body]] : [])),
    );
    await markCoeditedRecords(
      transaction,
      [...bodiesById.values()].flatMap(({ appliedRev, ...records }) => Object.values(records)),
    );
    await applyAcknowledgements(transaction, bodiesById);
    for (const [index, { error }] of results.entries()) {
      if (error && isRejection(error)) {
        await applyRejection(transaction, recordIds[index], error);
      }
    }
  });
}

/**
 * Push the pending edits whose rank isIncluded in batches, with at most maxRequestCount requests
 * for a record.
 *
 * A 500 may be caused by one record, which must not stop the others or the pull. Its mutation stays
 * stored, and the error is returned instead of thrown. Returns null if there was none.
 */
async function pushRanks(context, isIncluded, maxRequestCount) {
  const { database, apiClient, signal, inFlightIds } = context;
  const requestCounts = new Map();
  const getRequestCount = (recordId) => requestCounts.get(recordId) ?? 0;
  const canRequest = ({ recordId, rank }) =>
    getRequestCount(recordId) < maxRequestCount && isIncluded(rank);
  let maxSize = MAX_BATCH_SIZE;
  let deferredError = null;

  for (;;) {
    const { items, epoch } = await prepareBatch(context, canRequest, maxSize);
    if (items.length === 0) {
      return deferredError;
    }
    const recordIds = items.map(({ recordId }) => recordId);
    const mutations = items.map(({ mutation }) => mutation);
    const releaseRecords = () => recordIds.forEach((recordId) => inFlightIds.delete(recordId));
    let reply;
    try {
      reply = await postMutations(apiClient, { epoch, mutations, signal });
    } catch (error) {
      releaseRecords();
      if (error.code === "epoch_changed") {
        return deferredError; // The edits wait until the pull has compared their projects.
      } else if (error.status === 413 && items.length > 1) {
        maxSize = Math.ceil(items.length / 2);
        continue;
      } else if (error.status === 413) {
        reply = { results: items.map(() => ({ error })), coveredRanges: [] };
      } else {
        throw error;
      }
    }
    await applyResults(database, recordIds, reply).finally(releaseRecords);
    for (const [index, { error }] of reply.results.entries()) {
      const recordId = recordIds[index];
      const isDeferred = error && !isRejection(error);
      requestCounts.set(recordId, isDeferred ? Infinity : getRequestCount(recordId) + 1);
      deferredError = isDeferred ? error : deferredError;
      if (!error && items[index].mutation.project?.rev === 0) {
        await context.onAccessChange(recordId); // The project's files have been waiting for it.
      }
    }
  }
}

/** Push all edits but large drafts. Returns the error of a record that got a 500, or null. */
export function pushEdits(context) {
  return pushRanks(context, (rank) => rank !== PUSH_RANKS.largeDraft, MAX_REQUESTS_PER_RECORD);
}

/** Push each large draft once, which can take many seconds. Returns what pushEdits does. */
export function pushLargeDrafts(context) {
  return pushRanks(context, (rank) => rank === PUSH_RANKS.largeDraft, 1);
}
