import { requeueDeniedEdits } from "../../database/sync/pendingEdits";
import { getProjectStates } from "../../database/queries/projects";
import { upsertRecords } from "../../database/records";
import { getSetting, setSetting } from "../../database/queries/settings";
import { deleteSyncedRecords } from "../../database/sync/unsyncedWork";
import { applyServerRecords } from "./applyServerRecords";
import { clearProjectsEtag } from "./applyProjects";

const ROLE_SETTING = "syncedRole";

/** Delete what was pulled under the previous role. Returns the IDs of the affected projects. */
async function resetProjects(transaction) {
  const projectIds = (await getProjectStates(transaction)).map(({ id }) => id);
  for (const projectId of projectIds) {
    await deleteSyncedRecords(transaction, projectId);
  }
  await clearProjectsEtag(transaction);
  await requeueDeniedEdits(transaction);
  return projectIds;
}

/** Store the user's name, preferences and role. Returns the projects that a new role has reset. */
export function applyUser(database, { id, name, role, rev, notifyPrefs }) {
  return database.runTransaction(async (transaction) => {
    await upsertRecords(transaction, "authors", [{ id, name }]);
    await applyServerRecords(transaction, "preferences", [{ id, rev, notifyPrefs }]);
    const previousRole = await getSyncedRole(transaction);
    await setSetting(transaction, ROLE_SETTING, role);
    return previousRole && previousRole !== role ? resetProjects(transaction) : [];
  });
}

export function getSyncedRole(database) {
  return getSetting(database, ROLE_SETTING);
}

/** Store the reply of GET /me. Resolves to whether a new role has reset any project. */
export async function applyProfile({ database, onProfile, onAccessChange }, profile) {
  await onProfile(profile);
  const resetProjectIds = await applyUser(database, profile.user);
  await Promise.all(resetProjectIds.map((projectId) => onAccessChange(projectId)));
  return resetProjectIds.length > 0;
}
