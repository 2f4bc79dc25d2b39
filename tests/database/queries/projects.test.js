import { randomUUID } from "node:crypto";

import { getProjects } from "../../../database/queries/projects";
import { insertLocalRecord } from "../../../database/sync/localEdits";
import {
  buildFinding,
  buildInspection,
  buildPhoto,
  buildProject,
  RECORD_TIME,
} from "../../support/factories";
import { createSyncedClient, queuePhoto } from "../../support/createSyncedClient";

const buildFindings = (...severities) => severities.map((severity) => buildFinding({ severity }));

test("counts the open high defects of all submitted inspections", async () => {
  const { database } = await createSyncedClient({
    reports: [
      buildInspection({ state: "submitted", findings: buildFindings("high", "high", "low") }),
      buildInspection({ state: "locked", findings: buildFindings("high") }),
      buildInspection({ findings: buildFindings("high") }),
    ],
  });

  expect(await getProjects(database)).toMatchObject([{ openHighDefectCount: 3 }]);
});

test("counts the defects of a submission that is not sent yet", async () => {
  const { database } = await createSyncedClient();
  const inspection = buildInspection({ state: "submitted", findings: buildFindings("high") });

  await insertLocalRecord(database, "reports", inspection);

  expect(await getProjects(database)).toMatchObject([{ openHighDefectCount: 1 }]);
});

test("does not count a deleted photo as a pending upload", async () => {
  const { database } = await createSyncedClient();
  await queuePhoto(database);
  await queuePhoto(database, { deletedAt: RECORD_TIME });

  expect(await getProjects(database)).toMatchObject([{ pendingUploadCount: 1 }]);
});

test("uses the newest photo that has a file as the cover", async () => {
  const uploadedPhoto = buildPhoto();
  const pendingPhoto = buildPhoto({ remoteKey: null, takenAt: "2026-12-01T00:00:00.000Z" });
  const { database } = await createSyncedClient({ photos: [uploadedPhoto, pendingPhoto] });

  expect(await getProjects(database)).toMatchObject([{ coverPhotoId: uploadedPhoto.id }]);
});

test("prefers the overview photo of the last submitted inspection as the cover", async () => {
  const overviewPhoto = buildPhoto({ takenAt: "2026-01-01T00:00:00.000Z" });
  const { database } = await createSyncedClient({
    reports: [buildInspection({ state: "locked", photoIds: [overviewPhoto.id] })],
    photos: [overviewPhoto, buildPhoto()],
  });

  expect(await getProjects(database)).toMatchObject([{ coverPhotoId: overviewPhoto.id }]);
});

test.each([
  ["uses the chosen cover photo while it is in the inspection", true],
  ["ignores a chosen cover photo that was removed from the inspection", false],
])("%s", async (_description, isAttached) => {
  const [overviewPhoto, chosenPhoto] = [buildPhoto(), buildPhoto()];
  const inspection = buildInspection({
    state: "locked",
    photoIds: [overviewPhoto.id],
    findings: [buildFinding({ photoIds: isAttached ? [chosenPhoto.id] : [] })],
    coverPhotoId: chosenPhoto.id,
  });
  const { database } = await createSyncedClient({
    reports: [inspection],
    photos: [overviewPhoto, chosenPhoto],
  });

  const [{ coverPhotoId }] = await getProjects(database);

  expect(coverPhotoId).toBe(isAttached ? chosenPhoto.id : overviewPhoto.id);
});

test("orders projects by status, then by name", async () => {
  const statusesByName = { A: "closed", B: "on_hold", D: "active", c: "active" };
  const projects = Object.entries(statusesByName).map(([name, status]) =>
    buildProject({ id: randomUUID(), name, status }),
  );
  const { database } = await createSyncedClient({ projects });

  expect((await getProjects(database)).map(({ name }) => name)).toEqual(["c", "D", "B", "A"]);
});
