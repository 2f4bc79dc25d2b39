// storedByteCount is the offset that the server last reported for a file that goes in parts.
export default `
ALTER TABLE uploads ADD COLUMN storedByteCount INTEGER NOT NULL DEFAULT 0;
ALTER TABLE uploads ADD COLUMN isThumbnailDone INTEGER NOT NULL DEFAULT 0;
`;
