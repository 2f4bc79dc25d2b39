// A write-ahead journal: a row exists from just before a photo's file is moved until its record is
// committed, so that start-up can finish an interrupted save with the photo's own metadata.

export function insertIncomingPhoto(database, incomingPhoto) {
  return database.run("INSERT INTO incomingPhotos (id, details) VALUES (?, ?)", [
    incomingPhoto.id,
    JSON.stringify(incomingPhoto),
  ]);
}

export async function getIncomingPhotos(database) {
  const rows = await database.getAll("SELECT details FROM incomingPhotos ORDER BY rowid");
  return rows.map((row) => JSON.parse(row.details));
}

export function deleteIncomingPhoto(database, photoId) {
  return database.run("DELETE FROM incomingPhotos WHERE id = ?", [photoId]);
}
