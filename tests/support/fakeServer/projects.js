import { serializeProject } from "./replies";

const CARD_DEFAULTS = {
  lastActivityAt: "2026-05-04T14:00:00.000Z",
  highFindingCount: 0,
  coverPhotoId: null,
};

export function createProjectRoutes(store) {
  const getEtag = () => `"${store.getSequence()}"`;

  async function handleProjectList({ headers, query }) {
    const isUnchanged = () => headers["If-None-Match"] === getEtag();
    if (query.timeoutSeconds && isUnchanged()) await store.waitForChange();
    const projects = store.state.projects.map((project) =>
      serializeProject(store, { ...CARD_DEFAULTS, ...project }),
    );
    const reply = isUnchanged() ? { status: 304 } : { body: { projects } };
    return { ...reply, headers: { etag: getEtag() } };
  }

  return { "GET /projects": handleProjectList };
}
