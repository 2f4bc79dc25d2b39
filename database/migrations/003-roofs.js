// projectId is not unique: a pull can bring the server's roof while this phone's is still unsent.
export default `
CREATE TABLE roofs (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL,
  rev INTEGER NOT NULL,
  document TEXT NOT NULL
);
CREATE INDEX roofsByProject ON roofs (projectId);
`;
