/** Replace the list of the records that an editor has open. */
export function setOpenEditors(database, recordIds) {
  return database.runTransaction(async (transaction) => {
    await transaction.run("DELETE FROM openEditors");
    await transaction.run("INSERT INTO openEditors SELECT value FROM json_each(?)", [
      JSON.stringify(recordIds),
    ]);
  });
}

export async function hasOpenEditor(database, recordId) {
  const row = await database.getFirst("SELECT 1 FROM openEditors WHERE recordId = ?", [recordId]);
  return row !== null;
}

/** Store the {code, serverRecord} that a pending edit conflicts with, which stops its pushes. */
export function deferConflict(database, recordId, conflict) {
  return database.run(
    "UPDATE pendingEdits SET deferredConflict = ?, rejection = NULL WHERE recordId = ?",
    [JSON.stringify(conflict), recordId],
  );
}

export function clearDeferredConflict(database, recordId) {
  return database.run("UPDATE pendingEdits SET deferredConflict = NULL WHERE recordId = ?", [
    recordId,
  ]);
}
