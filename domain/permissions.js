import { CAPABILITIES_BY_ROLE } from "../constants/catalog";

/** Test whether catalog.json grants capability to the user's role. Anything absent is denied. */
export function hasCapability(user, capability) {
  return CAPABILITIES_BY_ROLE[user.role]?.includes(capability) ?? false;
}

export function canWriteRecords(user) {
  return hasCapability(user, "writeRecords");
}

/** Test whether user can add reports and photos to project. */
export function canAddToProject(project, user) {
  return canWriteRecords(user) && project.status !== "closed";
}

/** Get why user cannot edit a record: "viewer", "submitted" or "not_author". Null if they can. */
export function getEditDenialReason(user, { authorId, isSubmitted }) {
  if (!canWriteRecords(user)) return "viewer";
  if (isSubmitted) return "submitted";
  return authorId === user.id || hasCapability(user, "editOthersRecords") ? null : "not_author";
}
