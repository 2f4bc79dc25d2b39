import { fetchProfile } from "../../api/me";
import { fetchProjects } from "../../api/projects";
import { applyProfile } from "./applyProfile";
import { applyProjectsReply, getProjectsEtag } from "./applyProjects";

/** Pull the profile and the project list, in one round trip unless the user's role has changed. */
export async function pullAccess(context) {
  const { database, apiClient, signal } = context;
  const etag = await getProjectsEtag(database);
  const [profile, projectsReply] = await Promise.all([
    fetchProfile(apiClient, signal),
    fetchProjects(apiClient, { etag, signal }),
  ]);
  const hasResetProjects = await applyProfile(context, profile);
  // A reset deletes the cursors, which only a full list restores, and projectsReply may be a 304.
  await applyProjectsReply(
    context,
    hasResetProjects ? await fetchProjects(apiClient, { etag: null, signal }) : projectsReply,
  );
}
