/** Get a value that stays on this phone, or null if name was never set. */
export async function getSetting(database, name) {
  const row = await database.getFirst("SELECT value FROM settings WHERE name = ?", [name]);
  return row ? JSON.parse(row.value) : null;
}

export function setSetting(database, name, value) {
  return database.run(
    `INSERT INTO settings (name, value) VALUES (?, ?)
     ON CONFLICT (name) DO UPDATE SET value = excluded.value WHERE value != excluded.value`,
    [name, JSON.stringify(value)],
  );
}
