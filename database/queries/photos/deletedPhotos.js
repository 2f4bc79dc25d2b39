import { DELETED_PHOTO_RETENTION_MS } from "../../../constants/media";
import { getEditDenialReason } from "../../../domain/permissions";
import { filterFields } from "../../../utils/filterFields";
import { getSetting, setSetting } from "../settings";

// By photo ID, {deletedAt, attachments}: where this phone's drafts listed a photo that it deleted.
const SETTING_NAME = "deletedPhotoAttachments";

const getRetentionStart = () => new Date(Date.now() - DELETED_PHOTO_RETENTION_MS).toISOString();

/** Get the IDs of a project's recently deleted photos that `user` can restore. */
export async function getRestorablePhotoIds(database, projectId, user) {
  const photos = await database.getAll(
    "SELECT id, authorId FROM photos WHERE projectId = ? AND deletedAt > ?",
    [projectId, getRetentionStart()],
  );
  return photos.filter((photo) => !getEditDenialReason(user, photo)).map(({ id }) => id);
}

async function getEntries(database) {
  const entries = (await getSetting(database, SETTING_NAME)) ?? {};
  const retentionStart = getRetentionStart();
  return filterFields(entries, (_, { deletedAt }) => deletedAt > retentionStart);
}

/**
 * Store the `attachments` of `photoIds`, results of findAttachments with a `reportId`, until the
 * photos expire. They replace those of an earlier deletion that was refused or undone elsewhere.
 */
export async function storeDeletedAttachments(transaction, { photoIds, attachments, deletedAt }) {
  const entries = Object.fromEntries(photoIds.map((id) => [id, { deletedAt, attachments: [] }]));
  for (const attachment of attachments) entries[attachment.photoId].attachments.push(attachment);
  await setSetting(transaction, SETTING_NAME, { ...(await getEntries(transaction)), ...entries });
}

/** Remove and return the stored attachments of `photoIds`, in the order of their indexes. */
export async function takeDeletedAttachments(transaction, photoIds) {
  const entries = await getEntries(transaction);
  await setSetting(
    transaction,
    SETTING_NAME,
    filterFields(entries, (id) => !photoIds.includes(id)),
  );
  return photoIds.flatMap((id) => entries[id]?.attachments ?? []).sort((a, b) => a.index - b.index);
}
