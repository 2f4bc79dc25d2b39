export function buildErrorReply(status, code, { fields, ...body } = {}) {
  return { status, body: { error: { code, message: code, fields }, ...body } };
}

export function listAuthors(project) {
  return project.members.map(({ id, name }) => ({ id, name }));
}

export function serializeProject(store, project) {
  return { ...project, changeSequence: store.listProjectRows(project.id).at(-1)?.sequence ?? 0 };
}
