import { RECORD_TYPES } from "../../domain/records/recordTypes";
import { COLUMN_NAMES } from "../tables";
import { NEW_REPORT_PHOTO_IDS } from "./references";
import { RESET_CURSORS } from "./syncCursors";

// Assigning each document to itself runs the new trigger on the stored reports.
const REBUILD_REPORT_PHOTOS = `
  DROP TRIGGER insertReportPhotos;
  DROP TRIGGER updateReportPhotos;
  CREATE TRIGGER insertReportPhotos AFTER INSERT ON reports BEGIN
    INSERT INTO reportPhotos SELECT NEW.id, id FROM (${NEW_REPORT_PHOTO_IDS});
  END;
  CREATE TRIGGER updateReportPhotos AFTER UPDATE OF document ON reports BEGIN
    DELETE FROM reportPhotos WHERE reportId = NEW.id AND photoId NOT IN (${NEW_REPORT_PHOTO_IDS});
    INSERT INTO reportPhotos SELECT NEW.id, id FROM (${NEW_REPORT_PHOTO_IDS})
    EXCEPT SELECT reportId, photoId FROM reportPhotos WHERE reportId = NEW.id;
  END;
  UPDATE reports SET document = document;`;

const KNOWN_FIELDS = RECORD_TYPES.map(({ key, listKey, tableName, defaults, nestedDefaults }) => ({
  key,
  listKey,
  columnNames: COLUMN_NAMES[tableName],
  defaults,
  nestedDefaults,
}));

/** Run script unless the setting settingName shows that it last ran for this signature. */
async function runOnChange(connection, settingName, signature, script) {
  const value = JSON.stringify(signature);
  const row = await connection.getFirstAsync("SELECT value FROM settings WHERE name = ?", [
    settingName,
  ]);
  if (row?.value !== value) {
    await connection.execAsync(`BEGIN IMMEDIATE; ${script}`);
    await connection.runAsync("REPLACE INTO settings VALUES (?, ?)", [settingName, value]);
    await connection.execAsync("COMMIT");
  }
}

/**
 * Bring a migrated database in line with RECORD_TYPES. An earlier version has skipped the lists and
 * fields that it did not know, so any change in the known ones resets the cursors.
 */
export async function applyRecordTypes(connection) {
  await runOnChange(
    connection,
    "reportPhotoTriggers",
    REBUILD_REPORT_PHOTOS,
    REBUILD_REPORT_PHOTOS,
  );
  await runOnChange(connection, "knownFields", KNOWN_FIELDS, RESET_CURSORS);
}
