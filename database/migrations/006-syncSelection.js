export default `
DROP INDEX syncCursorsBehind;
ALTER TABLE syncCursors ADD COLUMN lastActivityAt TEXT;
DELETE FROM settings WHERE name = 'projectsEtag';

CREATE TABLE projectUsage (
  projectId TEXT PRIMARY KEY NOT NULL,
  openedAt INTEGER,
  -- 1 if the user has chosen to keep the project on this phone.
  isKept INTEGER NOT NULL DEFAULT 0
);

-- 1 if the server had acknowledged the record and then lost it in a restore.
ALTER TABLE pendingEdits ADD COLUMN isResent INTEGER NOT NULL DEFAULT 0;

-- The colleagues' records of which this phone has pushed an edit.
CREATE TABLE coeditedRecords (recordId TEXT PRIMARY KEY NOT NULL);

-- The records from before a restore that no pull has compared with the server's yet.
CREATE TABLE unverifiedRecords (
  recordId TEXT PRIMARY KEY NOT NULL,
  tableName TEXT NOT NULL,
  projectId TEXT NOT NULL,
  -- 1 if the user is its author or has edited it on this phone.
  isOwn INTEGER NOT NULL
);
CREATE INDEX unverifiedRecordsByProject ON unverifiedRecords (projectId);

-- The files that the server has lost, until the phone's copy has been checked and queued.
CREATE TABLE lostFiles (
  id TEXT PRIMARY KEY NOT NULL,
  tableName TEXT NOT NULL,
  projectId TEXT NOT NULL,
  sha256 TEXT
);
`;
