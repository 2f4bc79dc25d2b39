import { requeueDeniedEdits } from "../../database/sync/pendingEdits";
import { getProjectStates, restoreProject, storeProjects } from "../../database/queries/projects";
import { upsertRecords } from "../../database/records";
import { getSetting, setSetting } from "../../database/queries/settings";
import { PROJECTS_ETAG_SETTING, setChangeSequences } from "../../database/sync/syncCursors";
import { removeProject } from "../../database/sync/unsyncedWork";

export function getProjectsEtag(database) {
  return getSetting(database, PROJECTS_ETAG_SETTING);
}

/** Make the next sync fetch and apply the whole project list. */
export function clearProjectsEtag(database) {
  return setSetting(database, PROJECTS_ETAG_SETTING, null);
}

/** Make the stored projects match the server's. Returns the IDs of those whose access returned. */
async function applyProjectList(transaction, projects) {
  const listedIds = new Set(projects.map(({ id }) => id));
  const restoredIds = [];
  for (const { id, isRemoved } of await getProjectStates(transaction)) {
    if (!listedIds.has(id)) {
      await removeProject(transaction, id);
    } else if (isRemoved) {
      await restoreProject(transaction, id);
      await requeueDeniedEdits(transaction);
      restoredIds.push(id);
    }
  }
  const members = projects.flatMap((project) => project.members);
  const membersById = new Map(members.map((member) => [member.id, member]));
  await upsertRecords(transaction, "authors", [...membersById.values()]);
  await storeProjects(transaction, projects);
  await setChangeSequences(transaction, projects);
  return restoredIds;
}

/** Store the result of fetchProjects. */
export async function applyProjectsReply({ database, onAccessChange }, { projects, etag }) {
  if (!projects) {
    return;
  }
  const restoredIds = await database.runTransaction(async (transaction) => {
    await setSetting(transaction, PROJECTS_ETAG_SETTING, etag);
    return applyProjectList(transaction, projects);
  });
  await Promise.all(restoredIds.map((projectId) => onAccessChange(projectId)));
}
