import { serializeProject } from "./replies";

export function createProjectRoutes(store) {
  const getEtag = () => `"${store.getSequence()}"`;

  async function handleProjectList({ headers, query }) {
    const isUnchanged = () => headers["If-None-Match"] === getEtag();
    if (query.timeoutSeconds && isUnchanged()) await store.waitForChange();
    const projects = store.state.projects.map((project) => serializeProject(store, project));
    const reply = isUnchanged() ? { status: 304 } : { body: { projects } };
    return { ...reply, headers: { etag: getEtag() } };
  }

  return { "GET /projects": handleProjectList };
}
