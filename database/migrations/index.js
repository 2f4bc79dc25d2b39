import initialSchema from "./001-initialSchema";
import addedFields from "./002-addedFields";

/** SQL scripts in order. PRAGMA user_version counts the applied ones: append, never edit. */
export const MIGRATIONS = [initialSchema, addedFields];
