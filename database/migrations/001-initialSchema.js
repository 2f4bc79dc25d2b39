const NEW_REPORT_PHOTO_IDS = `
  SELECT value AS photoId FROM json_each(NEW.document, '$.photoIds')
  UNION
  SELECT photo.value
  FROM json_each(NEW.document, '$.findings') AS finding,
    json_each(finding.value, '$.photoIds') AS photo`;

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
  -- The project's changeSequence in the last GET /projects.
  changeSequence INTEGER NOT NULL,
  -- changeSequence at the end of the last complete pull, or NULL before the first.
  pulledSequence INTEGER,
  cursor INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX syncCursorsBehind ON syncCursors (projectId) WHERE pulledSequence IS NOT changeSequence;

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
CREATE INDEX photosByBeforePhoto ON photos (beforePhotoId) WHERE beforePhotoId IS NOT NULL;

-- Each project's count of photos that are not deleted. COUNT(*) would visit every one of them.
CREATE TABLE photoCounts (
  projectId TEXT PRIMARY KEY NOT NULL,
  photoCount INTEGER NOT NULL
);

CREATE TRIGGER insertPhotoCount AFTER INSERT ON photos BEGIN
  INSERT INTO photoCounts VALUES (NEW.projectId, NEW.deletedAt IS NULL)
  ON CONFLICT (projectId) DO UPDATE SET photoCount = photoCount + excluded.photoCount;
END;
CREATE TRIGGER updatePhotoCount AFTER UPDATE OF deletedAt ON photos BEGIN
  UPDATE photoCounts SET photoCount = photoCount + (NEW.deletedAt IS NULL) - (OLD.deletedAt IS NULL)
  WHERE projectId = NEW.projectId;
END;
CREATE TRIGGER deletePhotoCount AFTER DELETE ON photos WHEN OLD.deletedAt IS NULL BEGIN
  UPDATE photoCounts SET photoCount = photoCount - 1 WHERE projectId = OLD.projectId;
END;

-- Derived from reports by triggers, so its queries subscribe to reports.
CREATE TABLE reportPhotos (
  reportId TEXT NOT NULL,
  photoId TEXT NOT NULL,
  PRIMARY KEY (reportId, photoId)
) WITHOUT ROWID;
CREATE INDEX reportPhotosByPhoto ON reportPhotos (photoId);

CREATE TRIGGER insertReportPhotos AFTER INSERT ON reports BEGIN
  INSERT INTO reportPhotos SELECT NEW.id, photoId FROM (${NEW_REPORT_PHOTO_IDS});
END;
CREATE TRIGGER updateReportPhotos AFTER UPDATE OF document ON reports BEGIN
  DELETE FROM reportPhotos WHERE reportId = NEW.id AND photoId NOT IN (${NEW_REPORT_PHOTO_IDS});
  INSERT INTO reportPhotos SELECT NEW.id, photoId FROM (${NEW_REPORT_PHOTO_IDS})
  EXCEPT SELECT reportId, photoId FROM reportPhotos WHERE reportId = NEW.id;
END;
CREATE TRIGGER deleteReportPhotos AFTER DELETE ON reports BEGIN
  DELETE FROM reportPhotos WHERE reportId = OLD.id;
END;

-- One row per photo, voice note or screenshot whose file the server has not confirmed.
CREATE TABLE uploads (
  id TEXT PRIMARY KEY NOT NULL,
  mediaType TEXT NOT NULL,
  projectId TEXT,
  state TEXT NOT NULL,
  path TEXT NOT NULL,
  mimeType TEXT NOT NULL,
  byteCount INTEGER NOT NULL,
  fields TEXT NOT NULL,
  attemptCount INTEGER NOT NULL DEFAULT 0,
  nextAttemptAt INTEGER NOT NULL DEFAULT 0,
  errorCode TEXT,
  createdAt INTEGER NOT NULL
);
CREATE INDEX uploadsByProject ON uploads (projectId);
CREATE INDEX uploadsByState ON uploads (state, nextAttemptAt, createdAt);

-- Excludes the files of deleted photos, so its queries subscribe to uploads and photos.
CREATE VIEW pendingUploads AS
SELECT uploads.* FROM uploads LEFT JOIN photos ON photos.id = uploads.id
WHERE photos.deletedAt IS NULL;

-- The files on this phone. Paths are relative to the document directory.
CREATE TABLE localMedia (
  id TEXT PRIMARY KEY NOT NULL,
  path TEXT,
  thumbnailPath TEXT,
  byteCount INTEGER NOT NULL DEFAULT 0,
  thumbnailByteCount INTEGER NOT NULL DEFAULT 0,
  usedAt INTEGER NOT NULL
);
CREATE INDEX localMediaByUse ON localMedia (usedAt);

CREATE TABLE incomingPhotos (
  id TEXT PRIMARY KEY NOT NULL,
  details TEXT NOT NULL
);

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

-- One row per recording that has started and is not yet in uploads.
CREATE TABLE incomingRecordings (
  id TEXT PRIMARY KEY NOT NULL,
  document TEXT NOT NULL
);

CREATE TABLE transcriptFlags (
  voiceNoteId TEXT PRIMARY KEY NOT NULL,
  -- 1 on the phone that recorded the voice note, until its transcription has ended.
  isAwaited INTEGER NOT NULL DEFAULT 0,
  -- 1 once the user has confirmed the transcript on this phone.
  isChecked INTEGER NOT NULL DEFAULT 0
);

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
