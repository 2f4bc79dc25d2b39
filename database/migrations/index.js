import initialSchema from "./001-initialSchema";

/** SQL scripts in order. PRAGMA user_version counts the applied ones: append, never edit. */
export const MIGRATIONS = [initialSchema];
