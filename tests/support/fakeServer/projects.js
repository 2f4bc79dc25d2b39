import { serializeProject } from "./replies";

const CARD_DEFAULTS = {
  lastActivityAt: "2026-05-04T14:00:00.000Z",
  highFindingCount: 0,
  coverPhotoId: null,
  coverRotationDeg: 0,
};

export function createProjectRoutes(store) {
  const { state } = store;
  const getInboxText = () => JSON.stringify(state.notifications);
  const inboxTextsByCursor = new Map();

  // Unlike the real server's, a delta lists every project if any has changed.
  async function handleProjectList({ query: { since, timeoutSeconds } }) {
    const getCursor = () => `sequence-${store.getSequence()}`;
    if (timeoutSeconds && since === getCursor()) await store.waitForChange();
    const hasChanges = since !== getCursor();
    const hasInboxChange = inboxTextsByCursor.get(since) !== getInboxText();
    inboxTextsByCursor.set(getCursor(), getInboxText());
    const projects = (hasChanges ? state.projects : []).map((project) =>
      serializeProject(store, { ...CARD_DEFAULTS, ...project }),
    );
    return {
      body: {
        cursor: getCursor(),
        projects,
        projectIds: hasChanges ? projects.map(({ id }) => id) : null,
        authors: [],
        profile: { user: state.user, org: state.org },
        hasInboxChange,
      },
    };
  }

  return { "GET /projects": handleProjectList };
}
