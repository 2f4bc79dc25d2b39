/** Returns why `user` cannot edit `photo`: "viewer", "submitted" or "not_author"; else null. */
export function getPhotoReadOnlyReason(photo, user) {
  if (user.role === "viewer") return "viewer";
  if (photo.isSubmitted) return "submitted";
  return photo.authorId === user.id || user.role === "admin" ? null : "not_author";
}

/** A report must not depend on a file that only another user's phone holds. */
export function canAttachPhoto(photo, user) {
  return photo.authorId === user.id || photo.remoteKey !== null;
}

export function canTakePhotos(project, user) {
  return user.role !== "viewer" && project.status !== "closed";
}
