import { produce } from "immer";

import { ROOF_DEFAULTS } from "../../domain/records/roofType";
import { isDeepEqual } from "../../utils/structuralSharing";
import { selectRecords } from "../records";
import { insertLocalRecord, updateLocalRecord } from "../sync/localEdits";

/**
 * Get a project's roof, or null. A roof created on this phone takes precedence over a pulled one
 * until its push is answered.
 */
export async function getRoof(database, projectId) {
  const [roof = null] = await selectRecords(database, "roofs", "WHERE projectId = ? ORDER BY rev", [
    projectId,
  ]);
  return roof;
}

/** Apply an immer recipe to a project's roof. Without one, create it with id and authorId. */
export function updateRoof(database, { id, projectId, authorId }, recipe) {
  return database.runTransaction(async (transaction) => {
    const roof = await getRoof(transaction, projectId);
    if (roof) {
      await updateLocalRecord(transaction, "roofs", roof.id, recipe);
    } else {
      const content = produce(ROOF_DEFAULTS, recipe);
      if (!isDeepEqual(content, ROOF_DEFAULTS)) {
        await insertLocalRecord(transaction, "roofs", { id, projectId, authorId, ...content });
      }
    }
  });
}

/** Selects the IDs of the photos behind a roof or a submitted inspection's copy of one. */
export const BACKGROUND_PHOTO_IDS = `SELECT photoId FROM (
    SELECT document ->> '$.background.photoId' AS photoId FROM roofs
    UNION SELECT document ->> '$.roof.background.photoId' FROM reports
  ) WHERE photoId IS NOT NULL`;

export async function getBackgroundPhotoIds(database) {
  return new Set((await database.getAll(BACKGROUND_PHOTO_IDS)).map(({ photoId }) => photoId));
}
