import { countUnsyncedWork, UNSYNCED_WORK_TABLES } from "../../database/sync/unsyncedWork";
import { useDatabaseQuery } from "../useDatabaseQuery";

export function useUnsyncedWork() {
  return useDatabaseQuery(countUnsyncedWork, UNSYNCED_WORK_TABLES);
}
