import {
  deletePhotos,
  restorePhotos,
  updatePhoto,
} from "../../../../database/queries/photos/photoEdits";
import {
  getNearbyPhotos,
  getPhotoCount,
  getPhotoEntries,
  getPhotoGridPage,
} from "../../../../database/queries/photos/photos";
import { deleteRecord, getRecord, upsertRecords } from "../../../../database/records";
import {
  buildDailyReport,
  buildFinding,
  buildInspection,
  buildPhoto,
  buildUser,
  COLLEAGUE_ID,
  PROJECT_ID,
  RECORD_TIME,
} from "../../../support/factories";
import {
  buildPhotoAt,
  buildUnlocatedPhoto,
  createPhotoDatabase,
} from "../../../support/photoFixtures";

const SCOPE = { projectId: PROJECT_ID };
const TIME_ZONE = "America/Chicago";
const USER = buildUser();

const getSortedIds = (records) => records.map(({ id }) => id).sort();

describe("getPhotoGridPage", () => {
  async function getDayCounts(captureTimes, limit = 60) {
    const photos = captureTimes.map((takenAt) => buildPhoto({ takenAt }));
    const database = await createPhotoDatabase({ photos });
    const { groups } = await getPhotoGridPage(database, SCOPE, TIME_ZONE, limit);
    return groups.map(({ day, photoCount }) => [day, photoCount]);
  }

  test("starts a day at midnight in the project's time zone", async () => {
    expect(await getDayCounts(["2026-06-15T04:59:59.999Z", "2026-06-15T05:00:00.000Z"])).toEqual([
      ["2026-06-15", 1],
      ["2026-06-14", 1],
    ]);
  });

  test("puts photos without a date last", async () => {
    expect(await getDayCounts([null, RECORD_TIME, null])).toEqual([
      ["2026-06-15", 1],
      [null, 2],
    ]);
  });

  test("counts all of a 25-hour day that the page cuts short", async () => {
    const captureTimes = ["2026-11-01T05:00:00.000Z", "2026-11-02T05:59:00.000Z"];

    expect(await getDayCounts(captureTimes, 1)).toEqual([["2026-11-01", 2]]);
  });

  test("reads a page in index order, without sorting the project's photos", async () => {
    const database = await createPhotoDatabase({});
    const explainer = {
      getAll: (sql, parameters) => database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    };

    expect(await getPhotoEntries(explainer, SCOPE, 60)).toMatchObject([
      { detail: expect.stringContaining("COVERING INDEX photosByProject") },
    ]);
  });
});

test.each([
  ["inspection", ["finding", "general"]],
  ["daily_report", ["daily"]],
  ["takeoff", []],
  ["unsorted", ["deletedDraft", "general", "pending", "unlocated"]],
  ["no_location", ["unlocated"]],
  ["not_uploaded", ["pending"]],
])("the %s filter selects %j", async (filter, expectedIds) => {
  const database = await createPhotoDatabase({
    photos: [
      ...["finding", "general", "daily", "deletedDraft"].map((id) => buildPhoto({ id })),
      buildUnlocatedPhoto({ id: "unlocated" }),
      buildPhoto({ id: "pending", remoteKey: null }),
      buildPhoto({ id: "deleted", deletedAt: RECORD_TIME }),
      buildPhoto({ id: "otherProject", projectId: "other" }),
    ],
    reports: [
      buildInspection({
        photoIds: ["general"],
        findings: [buildFinding({ photoIds: ["finding"] })],
      }),
      buildInspection({ photoIds: ["deletedDraft"], deletedAt: RECORD_TIME }),
      buildDailyReport({ photoIds: ["daily"] }),
    ],
  });

  expect(getSortedIds(await getPhotoEntries(database, { ...SCOPE, filter }))).toEqual(expectedIds);
});

test("the photo count follows inserts, edits, deletions and removals", async () => {
  const photos = Array.from({ length: 5 }, () => buildPhoto());
  const database = await createPhotoDatabase({ photos });

  await upsertRecords(database, "photos", [
    { ...photos[0], caption: "Edited" },
    buildPhoto({ deletedAt: RECORD_TIME }),
  ]);
  await deletePhotos(database, USER, [photos[1].id]);
  await deleteRecord(database, "photos", photos[1].id);
  await deleteRecord(database, "photos", photos[2].id);
  await deletePhotos(database, USER, [photos[3].id]);
  await restorePhotos(database, USER, [photos[3].id]);

  expect(await getPhotoCount(database, PROJECT_ID)).toBe(3);
});

test("nearby photos are those whose accuracy circles overlap, with a cap on the radius", async () => {
  const photo = buildPhotoAt(0, 0, { id: "self", accuracyM: 4 });
  const database = await createPhotoDatabase({
    photos: [
      photo,
      buildPhotoAt(0, 7, { id: "overlapping", accuracyM: 4 }),
      buildPhotoAt(90, 0, { id: "movedHere", planLat: photo.lat, planLng: photo.lng }),
      buildPhotoAt(9, 0, { id: "separate", accuracyM: 4 }),
      buildPhotoAt(30, 0, { id: "approximate", accuracyM: 2000 }),
      buildUnlocatedPhoto(),
    ],
  });

  expect(getSortedIds(await getNearbyPhotos(database, photo))).toEqual([
    "movedHere",
    "overlapping",
    "self",
  ]);
});

describe("edits", () => {
  const photo = buildPhoto();

  test("a caption or a moved pin changes no capture metadata", async () => {
    const database = await createPhotoDatabase({ photos: [photo] });
    const fields = { caption: "North drain", planLat: 41.9, planLng: -87.6 };

    await updatePhoto(database, USER, photo.id, fields);

    expect(await getRecord(database, "photos", photo.id)).toEqual({ ...photo, ...fields });
  });

  test("refuses to edit a photo in a submitted report", async () => {
    const reports = [buildDailyReport({ state: "submitted", photoIds: [photo.id] })];
    const database = await createPhotoDatabase({ photos: [photo], reports });

    await expect(updatePhoto(database, USER, photo.id, { caption: "New" })).rejects.toMatchObject({
      code: "report_locked",
    });
  });

  test.each([
    ["a submitted report", { state: "submitted" }],
    ["the snapshot of a reopened report", { snapshotNumber: 1 }],
  ])("refuses to delete a photo in %s", async (_, fields) => {
    const reports = [buildInspection({ ...fields, photoIds: [photo.id] })];
    const database = await createPhotoDatabase({ photos: [photo], reports });

    expect(await deletePhotos(database, USER, [photo.id])).toMatchObject({
      deletedIds: [],
      rejectionReasons: ["submitted"],
    });
  });

  test.each([
    ["inspector", 0],
    ["admin", 1],
  ])("an %s deletes %i of a colleague's photos", async (role, expectedCount) => {
    const database = await createPhotoDatabase({ photos: [{ ...photo, authorId: COLLEAGUE_ID }] });

    const { deletedIds } = await deletePhotos(database, buildUser({ role }), [photo.id]);

    expect(deletedIds).toHaveLength(expectedCount);
  });

  describe("of photos in a draft", () => {
    const photoIds = ["first", "second", "third"];
    const aiRegion = { photoId: "first", x: 0, y: 0, w: 1, h: 1 };
    const draft = buildInspection({ findings: [buildFinding({ photoIds, aiRegion })] });
    const records = { photos: photoIds.map((id) => buildPhoto({ id })), reports: [draft] };

    test("deleting removes them and their AI region from the finding", async () => {
      const database = await createPhotoDatabase(records);

      await deletePhotos(database, USER, ["third", "first"]);

      const { findings } = await getRecord(database, "reports", draft.id);
      expect(findings).toMatchObject([{ photoIds: ["second"], aiRegion: null }]);
    });

    test("restoring puts the draft back as it was", async () => {
      const database = await createPhotoDatabase(records);

      await deletePhotos(database, USER, ["third", "first"]);
      await restorePhotos(database, USER, ["third", "first"]);

      expect(await getRecord(database, "reports", draft.id)).toEqual(draft);
    });

    test("undoing a second deletion ignores the finding of the first", async () => {
      const database = await createPhotoDatabase(records);
      await deletePhotos(database, USER, ["second"]);
      await upsertRecords(database, "photos", [buildPhoto({ id: "second", rev: 3 })]);

      await deletePhotos(database, USER, ["second"]);
      await restorePhotos(database, USER, ["second"]);

      const { findings } = await getRecord(database, "reports", draft.id);
      expect(findings[0].photoIds).toEqual(["first", "third"]);
    });

    test("restoring counts the photos that returned to no report", async () => {
      const deletedElsewhere = buildPhoto({ deletedAt: RECORD_TIME });
      const database = await createPhotoDatabase({
        ...records,
        photos: [...records.photos, deletedElsewhere],
      });
      await deletePhotos(database, USER, ["first"]);

      const restoration = await restorePhotos(database, USER, ["first", deletedElsewhere.id]);

      expect(restoration).toEqual({ restoredCount: 2, unsortedCount: 1 });
    });
  });
});
