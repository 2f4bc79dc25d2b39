import initialSchema from "./001-initialSchema";
import addedFields from "./002-addedFields";
import roofs from "./003-roofs";
import conflictVersions from "./004-conflictVersions";
import uploadParts from "./005-uploadParts";
import syncSelection from "./006-syncSelection";
import fieldProjects from "./007-fieldProjects";
import defects from "./008-defects";

/** SQL scripts in order. PRAGMA user_version counts the applied ones: append, never edit. */
export const MIGRATIONS = [
  initialSchema,
  addedFields,
  roofs,
  conflictVersions,
  uploadParts,
  syncSelection,
  fieldProjects,
  defects,
];
