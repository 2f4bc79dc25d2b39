export default `
-- The server's migration gives every existing project this revision.
UPDATE projects SET document = json_insert(document, '$.rev', 1);

-- The projects that were created on this phone and that the server has not acknowledged.
CREATE VIEW newProjects AS
SELECT recordId AS id FROM pendingEdits WHERE tableName = 'projects' AND serverRecord IS NULL;

DROP TRIGGER updatePhotoCount;
CREATE TRIGGER updatePhotoCount AFTER UPDATE OF deletedAt, projectId ON photos BEGIN
  UPDATE photoCounts SET photoCount = photoCount - (OLD.deletedAt IS NULL)
  WHERE projectId = OLD.projectId;
  INSERT INTO photoCounts VALUES (NEW.projectId, NEW.deletedAt IS NULL)
  ON CONFLICT (projectId) DO UPDATE SET photoCount = photoCount + excluded.photoCount;
END;

CREATE TRIGGER movePhotoEdit AFTER UPDATE OF projectId ON photos
WHEN NEW.projectId != OLD.projectId BEGIN
  UPDATE pendingEdits SET projectId = NEW.projectId WHERE recordId = NEW.id;
END;
`;
