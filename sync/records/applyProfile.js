import { requeueDeniedEdits } from "../../database/sync/pendingEdits";
import { getProjectIdsWithUploads, getProjectStates } from "../../database/queries/projects";
import { upsertRecords } from "../../database/records";
import { getSetting, setSetting } from "../../database/queries/settings";
import { deleteSyncedRecords } from "../../database/sync/unsyncedWork";
import { hasCapability } from "../../domain/permissions";
import { applyServerRecords } from "./applyServerRecords";

const ROLE_SETTING = "syncedRole";

/** Check whether the server sends both roles the same records of a project. */
export function readsSameRecords(role, otherRole) {
  return hasCapability({ role }, "readDrafts") === hasCapability({ role: otherRole }, "readDrafts");
}

/** Returns the IDs of the projects whose refused work the new role may be allowed to send. */
async function changeRole(transaction, previousRole, role) {
  if (!readsSameRecords(previousRole, role)) {
    const projectIds = (await getProjectStates(transaction)).map(({ id }) => id);
    await deleteSyncedRecords(transaction, projectIds);
  }
  await requeueDeniedEdits(transaction);
  return getProjectIdsWithUploads(transaction);
}

/** Store the user's name, preferences and role. Returns the projects whose uploads to requeue. */
export function applyUser(database, { id, name, role, rev, notifyPrefs }) {
  return database.runTransaction(async (transaction) => {
    await upsertRecords(transaction, "authors", [{ id, name }]);
    await applyServerRecords(transaction, "preferences", [{ id, rev, notifyPrefs }]);
    const previousRole = await getSyncedRole(transaction);
    await setSetting(transaction, ROLE_SETTING, role);
    return previousRole && previousRole !== role ? changeRole(transaction, previousRole, role) : [];
  });
}

export function getSyncedRole(database) {
  return getSetting(database, ROLE_SETTING);
}

export async function applyProfile({ database, onProfile, onAccessChange }, profile) {
  await onProfile(profile);
  const projectIds = await applyUser(database, profile.user);
  await Promise.all(projectIds.map((projectId) => onAccessChange(projectId)));
}
