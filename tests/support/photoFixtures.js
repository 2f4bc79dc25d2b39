import { openDatabase } from "../../database/openDatabase";
import { upsertRecords } from "../../database/records";
import { createProjection } from "../../domain/roofPlan/roofPlan";
import { buildPhoto, buildProject, USER_ID } from "./factories";
import { createFakeDatabaseService } from "./fakes/database";

/** Returns the coordinates that lie the given distances from the default project's site. */
export function getPositionAt(eastM, northM) {
  return createProjection(buildProject()).unprojectPoint({ x: eastM, y: -northM });
}

export function buildPhotoAt(eastM, northM, fields) {
  return buildPhoto({ ...getPositionAt(eastM, northM), ...fields });
}

export function buildUnlocatedPhoto(fields) {
  return buildPhoto({ lat: null, lng: null, accuracyM: null, headingDeg: null, ...fields });
}

export async function createPhotoDatabase({ photos = [], reports = [] }) {
  const database = await openDatabase(createFakeDatabaseService(), USER_ID);
  await upsertRecords(database, "photos", photos);
  await upsertRecords(database, "reports", reports);
  return database;
}
