import { getPhotoReadOnlyReason } from "../../../domain/photos/photoPermissions";
import { updateLocalRecord } from "../../sync/localEdits";
import { getPhotos } from "./photos";
import { BACKGROUND_PHOTO_IDS } from "../roofs";
import { getSetting, setSetting } from "../settings";

const REFUSED_MOVES_NAME = "refusedPhotoMoves";

async function getReferencedIds(database, photoIds) {
  const rows = await database.getAll(
    `SELECT value AS id FROM json_each(?) AS item
     WHERE EXISTS (
         SELECT 1 FROM reportPhotos JOIN reports ON reports.id = reportId
         WHERE photoId = item.value AND deletedAt IS NULL)
       OR value IN (${BACKGROUND_PHOTO_IDS})
       OR EXISTS (
         SELECT 1 FROM conflictCopies WHERE tableName != 'photos' AND instr(document, item.value))`,
    [JSON.stringify(photoIds)],
  );
  return new Set(rows.map(({ id }) => id));
}

/**
 * Move those of photoIds that user may edit and that no report or roof references to projectId.
 * Returns {movedIds, rejectionReasons}, where a reason is "referenced" or "not_author".
 */
export function movePhotos(database, user, photoIds, projectId) {
  return database.runTransaction(async (transaction) => {
    const referencedIds = await getReferencedIds(transaction, photoIds);
    const move = { movedIds: [], rejectionReasons: [] };
    for (const photo of await getPhotos(transaction, photoIds)) {
      if (referencedIds.has(photo.id)) {
        move.rejectionReasons.push("referenced");
      } else if (getPhotoReadOnlyReason(photo, user)) {
        move.rejectionReasons.push("not_author");
      } else {
        await setPhotoProject(transaction, photo.id, projectId);
        move.movedIds.push(photo.id);
      }
    }
    return move;
  });
}

async function setPhotoProject(transaction, photoId, projectId) {
  await updateLocalRecord(transaction, "photos", photoId, (photo) => {
    Object.assign(photo, { projectId, parentType: "project", parentId: projectId });
  });
  await transaction.run(
    `UPDATE uploads
     SET projectId = ?1, fields = json_set(fields, '$.parentType', 'project', '$.parentId', ?1)
     WHERE id = ?2`,
    [projectId, photoId],
  );
}

const getRefusedMoveIds = async (database) =>
  (await getSetting(database, REFUSED_MOVES_NAME)) ?? [];

/** Record that the server refused to move photoId, until clearRefusedMoves. */
export async function addRefusedMove(transaction, photoId) {
  const photoIds = new Set([...(await getRefusedMoveIds(transaction)), photoId]);
  await setSetting(transaction, REFUSED_MOVES_NAME, [...photoIds]);
}

export async function getRefusedMoveCount(database) {
  return (await getRefusedMoveIds(database)).length;
}

export function clearRefusedMoves(database) {
  return setSetting(database, REFUSED_MOVES_NAME, []);
}
