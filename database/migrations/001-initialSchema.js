// Column names are the API's JSON keys. A "document" column holds the whole record as JSON, and the
// other columns of its table repeat the keys that queries filter on.
export default `
CREATE TABLE projects (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  status TEXT NOT NULL,
  document TEXT NOT NULL,
  -- 1 while the user has lost access but the project still holds unsynced work.
  isRemoved INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE syncCursors (
  projectId TEXT PRIMARY KEY NOT NULL,
  cursor INTEGER NOT NULL,
  hasSynced INTEGER NOT NULL
);

CREATE TABLE reports (
  id TEXT PRIMARY KEY NOT NULL,
  reportType TEXT NOT NULL,
  projectId TEXT NOT NULL,
  authorId TEXT NOT NULL,
  state TEXT NOT NULL,
  submittedAt TEXT,
  deletedAt TEXT,
  rev INTEGER NOT NULL,
  document TEXT NOT NULL
);
CREATE INDEX reportsByProject ON reports (projectId, reportType, submittedAt);

CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL,
  parentType TEXT,
  parentId TEXT,
  authorId TEXT,
  source TEXT,
  lat REAL,
  lng REAL,
  accuracyM REAL,
  headingDeg REAL,
  isLocationMocked INTEGER NOT NULL,
  takenAt TEXT,
  remoteKey TEXT,
  width INTEGER,
  height INTEGER,
  sha256 TEXT,
  receivedAt TEXT,
  caption TEXT NOT NULL,
  markup TEXT NOT NULL,
  planLat REAL,
  planLng REAL,
  beforePhotoId TEXT,
  deletedAt TEXT,
  rev INTEGER NOT NULL
);
CREATE INDEX photosByProject ON photos (projectId, deletedAt, takenAt, id);

CREATE TABLE voiceNotes (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL,
  parentType TEXT,
  parentId TEXT,
  authorId TEXT,
  durationSec INTEGER,
  remoteKey TEXT,
  transcript TEXT,
  transcriptState TEXT,
  createdAt TEXT
);
CREATE INDEX voiceNotesByProject ON voiceNotes (projectId);

CREATE TABLE comments (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL,
  reportId TEXT NOT NULL,
  authorId TEXT NOT NULL,
  text TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  rev INTEGER NOT NULL
);
CREATE INDEX commentsByReport ON comments (reportId, createdAt);

CREATE TABLE analysisJobs (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL,
  inspectionId TEXT,
  rev INTEGER NOT NULL,
  document TEXT NOT NULL
);
CREATE INDEX analysisJobsByInspection ON analysisJobs (inspectionId);

CREATE TABLE authors (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL
);

-- One row, whose id is the user's.
CREATE TABLE preferences (
  id TEXT PRIMARY KEY NOT NULL,
  rev INTEGER NOT NULL,
  document TEXT NOT NULL
);

-- One row per record whose local version the server has not acknowledged.
CREATE TABLE pendingEdits (
  recordId TEXT PRIMARY KEY NOT NULL,
  tableName TEXT NOT NULL,
  projectId TEXT,
  -- 0 until the record may be pushed.
  isReady INTEGER NOT NULL,
  editCount INTEGER NOT NULL,
  -- JSON: the last known version on the server, or NULL for a new record.
  serverRecord TEXT,
  -- JSON: the unanswered POST /sync body, built when editCount was sentEditCount.
  mutation TEXT,
  sentEditCount INTEGER,
  -- JSON: {code, message, fields} of the server's refusal.
  rejection TEXT
);
CREATE INDEX pendingEditsByTable ON pendingEdits (tableName, projectId);

CREATE TABLE conflictCopies (
  id TEXT PRIMARY KEY NOT NULL,
  tableName TEXT NOT NULL,
  recordId TEXT NOT NULL,
  projectId TEXT NOT NULL,
  document TEXT NOT NULL
);

CREATE TABLE notifications (
  id TEXT PRIMARY KEY NOT NULL,
  createdAt TEXT NOT NULL,
  document TEXT NOT NULL,
  -- 1 once the user has read it on this phone, whether or not the server knows yet.
  isReadLocally INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE problemReports (
  id TEXT PRIMARY KEY NOT NULL,
  document TEXT NOT NULL
);

-- Values, as JSON, that never leave the phone.
CREATE TABLE settings (
  name TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL
);
`;
