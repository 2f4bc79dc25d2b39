import { PULLED_TYPES } from "../../../domain/records/recordTypes";
import { buildErrorReply, listAuthors } from "./replies";

export function createPullRoutes(store) {
  function handlePull({ query: { projectId, since } }) {
    const { pageSize, user } = store.state;
    const project = store.findProject(projectId);
    if (!project) return buildErrorReply(404, "not_found");
    const rows = store.listProjectRows(projectId).filter((row) => row.sequence > since);
    const page = rows.slice(0, pageSize);
    return {
      body: {
        ...Object.fromEntries(
          PULLED_TYPES.map(({ key, listKey }) => [listKey, store.listRecords(key, page)]),
        ),
        authors: listAuthors(project),
        cursor: page.at(-1)?.sequence ?? since,
        hasMore: rows.length > pageSize,
        role: user.role,
      },
    };
  }

  return { "GET /sync": handlePull };
}
