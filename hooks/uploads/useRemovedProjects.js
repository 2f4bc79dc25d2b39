import {
  BLOCKED_PROJECT_TABLES,
  getRemovedProjectsWithWork,
} from "../../database/sync/blockedProjects";
import { useDatabaseQuery } from "../useDatabaseQuery";

/** Query the projects that the user has lost while this phone still holds work for them. */
export function useRemovedProjects() {
  return useDatabaseQuery(getRemovedProjectsWithWork, BLOCKED_PROJECT_TABLES);
}
