import { getProjects } from "../../database/queries/projects";
import { useDatabaseQuery } from "../useDatabaseQuery";

/** @typedef {import("../../api/schema").components["schemas"]} Schemas */

/** @returns {import("../useDatabaseQuery").Query<Schemas["Project"][]>} */
export function useProjects() {
  return useDatabaseQuery(getProjects, [
    "projects",
    "reports",
    "photos",
    "uploads",
    "projectUsage",
  ]);
}
