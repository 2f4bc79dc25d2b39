export default `
-- JSON: the version on which the edit was made, once serverRecord holds a later one.
ALTER TABLE pendingEdits ADD COLUMN baseRecord TEXT;
-- JSON: {code, serverRecord} of a conflict that waits for the record's editor to close.
ALTER TABLE pendingEdits ADD COLUMN deferredConflict TEXT;
ALTER TABLE pendingEdits ADD COLUMN editedAt TEXT;

CREATE TABLE openEditors (recordId TEXT PRIMARY KEY NOT NULL);
`;
