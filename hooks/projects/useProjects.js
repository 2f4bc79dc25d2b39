import { getProjects } from "../../database/queries/projects";
import { useDatabaseQuery } from "../useDatabaseQuery";

export function useProjects() {
  return useDatabaseQuery(getProjects, ["projects", "reports", "photos", "uploads"]);
}
