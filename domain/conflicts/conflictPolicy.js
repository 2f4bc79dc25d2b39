import { getRecordType } from "../records/recordTypes";

const POLICIES_BY_TYPE_KEY = {
  photo: "mergeIndependent",
  analysisJob: "merge",
  preferences: "merge",
};

/**
 * Get what sync does when both sides have changed a record of tableName:
 *
 * - "copy": keep the local version as a conflict copy, for the user to combine.
 * - "mergeIndependent": the same, unless mergeRecords has nothing to ask.
 * - "merge": never make a copy. The server's value wins where both changed one.
 */
export function getConflictPolicy(tableName, record) {
  return POLICIES_BY_TYPE_KEY[getRecordType(tableName, record).key] ?? "copy";
}

/** Test whether the server keeps a photo that the local version deletes. */
export function isRefusedDeletion(tableName, localRecord, serverRecord) {
  return tableName === "photos" && Boolean(localRecord.deletedAt) && !serverRecord.deletedAt;
}
