/** Get the paths of the photos and voice notes that only this phone holds, oldest first. */
export async function getUnsentFilePaths(database) {
  const rows = await database.getAll(
    `SELECT path, createdAt FROM pendingUploads WHERE mediaType != 'screenshot'
     UNION ALL SELECT path, usedAt FROM localMedia
     WHERE path IS NOT NULL AND id IN (SELECT id FROM lostFiles EXCEPT SELECT id FROM uploads)
     ORDER BY createdAt`,
  );
  return rows.map((row) => row.path);
}
