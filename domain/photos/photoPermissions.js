import { canAddToProject, getEditDenialReason } from "../permissions";

/** Returns why `user` cannot edit `photo`: "viewer", "submitted" or "not_author"; else null. */
export function getPhotoReadOnlyReason(photo, user) {
  return getEditDenialReason(user, photo);
}

/** A report must not depend on a file that only another user's phone holds. */
export function canAttachPhoto(photo, user) {
  return photo.authorId === user.id || photo.remoteKey !== null;
}

export function canTakePhotos(project, user) {
  return canAddToProject(project, user);
}
