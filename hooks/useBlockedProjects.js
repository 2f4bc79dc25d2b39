import { getBlockedProjects } from "../database/blockedProjects";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useBlockedProjects() {
  return useDatabaseQuery(getBlockedProjects, [
    "projects",
    "pendingEdits",
    "conflictCopies",
    "uploads",
  ]);
}
