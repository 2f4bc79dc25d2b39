import { PULLED_TYPES } from "../../../domain/records/recordTypes";
import { buildErrorReply, listAuthors } from "./replies";

export function createPullRoutes(store) {
  function handlePull({ query: { projectId, since, backupEpoch } }) {
    const { pageSize, user, backupSequence } = store.state;
    const project = store.findProject(projectId);
    if (!project) return buildErrorReply(404, "not_found");
    const rows = store.listProjectRows(projectId).filter((row) => row.sequence > since);
    const backupRows = backupEpoch ? rows.filter((row) => row.sequence <= backupSequence) : [];
    const isFromBackup = backupRows.length > 0;
    const page = (isFromBackup ? backupRows : rows).slice(0, pageSize);
    return {
      body: {
        ...Object.fromEntries(
          PULLED_TYPES.map(({ key, listKey }) => [listKey, store.listRecords(key, page)]),
        ),
        movedPhotos: [],
        authors: listAuthors(project),
        cursor: page.at(-1)?.sequence ?? since,
        hasMore: rows.length > page.length,
        isFromBackup,
        role: user.role,
        reportTypes: project.viewers?.find(({ id }) => id === user.id)?.reportTypes ?? null,
      },
    };
  }

  return { "GET /sync": handlePull };
}
