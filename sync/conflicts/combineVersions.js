import { original } from "immer";

import { selectRecords } from "../../database/records";
import { updateLocalRecord } from "../../database/sync/localEdits";
import { mergeRecords } from "../../domain/conflicts/mergeRecords";
import { getRecordType } from "../../domain/records/recordTypes";
import { getReadOnlyReason } from "../../domain/reports/reportRecords";
import { reuseUnchangedValues } from "../../utils/structuralSharing";

/** Replace the IDs at path, such as "findings[].roofSectionId", in the immer draft `report`. */
function replaceLineReferences(report, path, newIdsByOldId) {
  const [listKey, key] = path.split("[].");
  for (const line of report[listKey] ?? []) {
    if (newIdsByOldId[line[key]]) line[key] = newIdsByOldId[line[key]];
  }
}

/** Point the user's drafts at the server's lines that have replaced the phone's. */
async function remapDrafts(database, { projectId, user, paths, serverIdsByLocalId }) {
  const clauses = "WHERE projectId = ? AND state = 'draft' AND deletedAt IS NULL";
  const drafts = await selectRecords(database, "reports", clauses, [projectId]);
  for (const { id } of drafts.filter((draft) => !getReadOnlyReason(draft, user))) {
    await updateLocalRecord(database, "reports", id, (draft) => {
      paths.forEach((path) => replaceLineReferences(draft, path, serverIdsByLocalId));
    });
  }
}

/** Store the merge of versions as an ordinary edit of serverRecord, which it restores if deleted. */
export async function combineVersions(database, { tableName, versions, choices, user }) {
  const { record, conflicts, serverIdsByLocalId } = mergeRecords(tableName, versions, choices);
  const unansweredConflict = conflicts.find(({ choice }) => !choice);
  if (unansweredConflict) {
    const message = `choices has no answer for ${tableName} field ${unansweredConflict.path}`;
    throw Object.assign(new Error(message), { code: "rev_conflict" });
  }
  const restoredRecord = record.deletedAt ? { ...record, deletedAt: null } : record;
  await updateLocalRecord(database, tableName, record.id, (draft) =>
    reuseUnchangedValues(original(draft), restoredRecord),
  );
  const { lineReferencePaths: paths } = getRecordType(tableName, record);
  if (paths) {
    await remapDrafts(database, { projectId: record.projectId, user, paths, serverIdsByLocalId });
  }
}
