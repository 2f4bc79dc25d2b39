import { fetchProjectChanges } from "../../api/projects";
import { requeueDeniedEdits } from "../../database/sync/pendingEdits";
import {
  getNewProjectIds,
  getProjectStates,
  restoreProjects,
} from "../../database/queries/projects";
import { upsertRecords } from "../../database/records";
import {
  clearListCursor,
  getListCursor,
  setChangeSequences,
  setListCursor,
} from "../../database/sync/syncCursors";
import { removeProjects } from "../../database/sync/unsyncedWork";
import { settleLostProjects, settleLostRecords, verifyRecords } from "../restore/verifyRecords";
import { applyProfile } from "./applyProfile";
import { applyServerRecords } from "./applyServerRecords";
import { markInboxStale } from "./syncNotifications";

/**
 * Remove projects that the server does not list, except those that it has yet to receive. After a
 * restore, the user's work in them stays.
 */
export function removeLostProjects(database, projectIds) {
  return database.runTransaction(async (transaction) => {
    await settleLostProjects(transaction, projectIds);
    await settleLostRecords(transaction, projectIds);
    const newIds = await getNewProjectIds(transaction);
    await removeProjects(
      transaction,
      projectIds.filter((projectId) => !newIds.has(projectId)),
    );
  });
}

/** Store projects without the fields that would re-render their screens on every write. */
export async function applyServerProjects(transaction, projects) {
  const records = projects.map(({ changeSequence, lastActivityAt, ...project }) => project);
  await applyServerRecords(
    transaction,
    "projects",
    await verifyRecords(transaction, records, false),
  );
}

/** Check whether a long poll's delta may have been read before the user's new project arrived. */
export async function omitsOwnProject(database, { projectIds, profile }) {
  const projects = projectIds ? await getProjectStates(database) : [];
  return projects.some(
    ({ id, authorId, isRemoved }) =>
      authorId === profile.user.id && !isRemoved && !projectIds.includes(id),
  );
}

async function storeChangedProjects(transaction, projects) {
  const members = projects.flatMap((project) => project.members);
  const membersById = new Map(members.map((member) => [member.id, member]));
  await upsertRecords(transaction, "authors", [...membersById.values()]);
  await applyServerProjects(transaction, projects);
  await setChangeSequences(transaction, projects);
}

/** Remove the stored projects that are not among projectIds. */
async function removeUnlistedProjects(transaction, projectIds) {
  const listedIds = new Set(projectIds);
  const projects = await getProjectStates(transaction);
  const unlistedIds = projects.map(({ id }) => id).filter((id) => !listedIds.has(id));
  if (unlistedIds.length > 0) {
    await removeLostProjects(transaction, unlistedIds);
  }
  // A project whose record was in no delta comes with the whole list.
  const shownProjects = projects.filter(({ id, isRemoved }) => listedIds.has(id) && !isRemoved);
  if (shownProjects.length < listedIds.size) {
    await clearListCursor(transaction);
  }
}

/** Returns the IDs of the projects whose access has returned. */
async function storeDelta(transaction, { cursor, projects, projectIds, authors, hasInboxChange }) {
  await setListCursor(transaction, cursor);
  await upsertRecords(transaction, "authors", authors);
  await storeChangedProjects(transaction, projects);
  const restoredIds = await restoreProjects(
    transaction,
    projects.map(({ id }) => id),
  );
  if (restoredIds.length > 0) {
    await requeueDeniedEdits(transaction);
  }
  if (projectIds) {
    await removeUnlistedProjects(transaction, projectIds);
  }
  if (hasInboxChange) {
    await markInboxStale(transaction);
  }
  return restoredIds;
}

/** Store a result of fetchProjectChanges. Resolves to false if the cursor has moved since. */
export async function applyProjectDelta(context, delta) {
  const { database, onAccessChange } = context;
  const isCurrent = async (source) => delta.since === (await getListCursor(source));
  if (!(await isCurrent(database))) {
    return false;
  }
  await applyProfile(context, delta.profile);
  const restoredIds = await database.runTransaction(async (transaction) =>
    (await isCurrent(transaction)) ? storeDelta(transaction, delta) : null,
  );
  await Promise.all((restoredIds ?? []).map((projectId) => onAccessChange(projectId)));
  return restoredIds !== null;
}

/** Fetch and store the changes to the profile and the project list. */
export async function pullProjectList(context) {
  const { database, apiClient, signal } = context;
  let isApplied = false;
  while (!isApplied) {
    const since = await getListCursor(database);
    const delta = await fetchProjectChanges(apiClient, { since, signal });
    isApplied = await applyProjectDelta(context, delta);
  }
}
