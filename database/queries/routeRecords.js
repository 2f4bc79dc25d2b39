import { getPhotoOwner } from "../../domain/reports/reportPhotos";
import { getProject } from "./projects";
import { getRecord } from "../records";

const TABLES_BY_PARAMETER = {
  reportId: "reports",
  photoId: "photos",
  conflictId: "conflictCopies",
};

/** Tests whether every record that a route's `params` name is stored and not deleted. */
export async function hasRouteRecords(database, params = {}) {
  if (params.projectId && !(await getProject(database, params.projectId))) return false;
  for (const [parameterName, tableName] of Object.entries(TABLES_BY_PARAMETER)) {
    if (!params[parameterName]) continue;
    const record = await getRecord(database, tableName, params[parameterName]);
    if (!record || record.deletedAt) return false;
    if (record.projectId && !(await getProject(database, record.projectId))) return false;
    if (tableName === "reports" && !getPhotoOwner(record, params.findingId)) return false;
  }
  return true;
}
