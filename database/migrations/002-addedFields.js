// addedFields holds, as JSON, the fields that have no column. Unlike a column with a default, it
// tells a value that the phone has never received from one that the user has cleared.
export default `
ALTER TABLE photos ADD COLUMN addedFields TEXT NOT NULL DEFAULT '{}';
ALTER TABLE voiceNotes ADD COLUMN addedFields TEXT NOT NULL DEFAULT '{}';
ALTER TABLE comments ADD COLUMN addedFields TEXT NOT NULL DEFAULT '{}';
`;
