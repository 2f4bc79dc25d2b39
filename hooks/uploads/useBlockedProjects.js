import { BLOCKED_PROJECT_TABLES, getBlockedProjects } from "../../database/sync/blockedProjects";
import { useDatabaseQuery } from "../useDatabaseQuery";

export function useBlockedProjects() {
  return useDatabaseQuery(getBlockedProjects, BLOCKED_PROJECT_TABLES);
}
