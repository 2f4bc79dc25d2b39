import { createDatabase } from "./createDatabase";
import { MIGRATIONS } from "./migrations";
import { applyRecordTypes } from "./sync/applyRecordTypes";

async function applyMigrations(connection, migrations) {
  const { user_version: storedVersion } = await connection.getFirstAsync("PRAGMA user_version", []);
  if (storedVersion > migrations.length) {
    throw new Error(
      `database version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let index = storedVersion; index < migrations.length; index += 1) {
    await connection.execAsync(
      `BEGIN IMMEDIATE; ${migrations[index]}; PRAGMA user_version = ${index + 1}; COMMIT;`,
    );
  }
}

/** Open the SQLite file fileName with databaseService and apply the migrations that it lacks. */
export async function openDatabase(databaseService, fileName, migrations = MIGRATIONS) {
  const connection = await databaseService.open(fileName);
  try {
    await connection.execAsync("PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL;");
    await applyMigrations(connection, migrations);
    await applyRecordTypes(connection);
  } catch (error) {
    // Closing rolls back the migration that failed.
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}
