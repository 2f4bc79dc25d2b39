import { randomUUID } from "node:crypto";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { LIMITS } from "../../../../constants/catalog";
import {
  buildFinding,
  buildInspection,
  buildPhoto,
  buildProject,
  buildUser,
  COLLEAGUE_ID,
} from "../../../support/factories";
import { buildUnlocatedPhoto } from "../../../support/photoFixtures";
import { pressControl } from "../../../support/userActions";
import { openScreen, waitForServerRecord } from "./photoScreens";

const drainPhoto = buildPhoto({ caption: "Drain" });
const curbPhoto = buildUnlocatedPhoto({ caption: "Curb", takenAt: "2026-04-02T15:00:00.000Z" });

function openPhotosTab(options) {
  return openScreen(
    "Project",
    { screen: "Photos" },
    { photos: [drainPhoto, curbPhoto], ...options },
  );
}

async function selectPhotos(...captions) {
  await pressControl("Select, Jun 15, 2026");
  for (const caption of captions) await pressControl(new RegExp(caption), "checkbox");
}

test("groups photos under their days", async () => {
  await openPhotosTab();

  expect(await screen.findByRole("heading", { name: "Jun 15, 2026" })).toBeOnTheScreen();
  expect(await screen.findByRole("heading", { name: "Apr 2, 2026" })).toBeOnTheScreen();
  expect(await screen.findByRole("radio", { name: "All 2" })).toBeChecked();
});

test("shows only the photos of the chosen filter", async () => {
  await openPhotosTab();

  await pressControl("No location", "radio");

  expect(await screen.findByRole("button", { name: /Curb/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Drain/ })).toBeNull();
});

test("labels a colleague's photo whose file has not arrived", async () => {
  await openPhotosTab({ photos: [buildPhoto({ authorId: COLLEAGUE_ID, remoteKey: null })] });

  expect(await screen.findByText("Still uploading")).toBeOnTheScreen();
});

test("shows the thumbnail that a colleague sent ahead, marked as uploading", async () => {
  const photo = buildPhoto({ authorId: COLLEAGUE_ID, remoteKey: null, hasThumbnail: true });

  await openPhotosTab({ photos: [photo] });

  expect(await screen.findByText("Uploading")).toBeOnTheScreen();
});

test.each([
  ["a viewer", { user: buildUser({ role: "viewer" }) }],
  ["a closed project", { projects: [buildProject({ status: "closed" })] }],
])("offers no camera for %s", async (_, options) => {
  await openPhotosTab({ ...options, photos: [] });

  expect(await screen.findByText("No photos yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Take photos" })).toBeNull();
});

test("makes a finding from selected photos, in a new inspection if there is no draft", async () => {
  const { server } = await openPhotosTab();
  await selectPhotos("Curb", "Drain");

  await pressControl("Make a finding");
  await pressControl("Damage");

  expect(await screen.findByRole("button", { name: "Add photos" })).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.listRecords("inspection")).toMatchObject([
      { findings: [{ category: "damage", photoIds: [curbPhoto.id, drainPhoto.id] }] },
    ]),
  );
});

test("a new finding withdraws its section's No issues", async () => {
  const draft = buildInspection({ noIssueCategories: ["seam", "damage"] });
  const { server } = await openPhotosTab({ reports: [draft] });
  await selectPhotos("Drain");

  await pressControl("Make a finding");
  await pressControl("Damage");

  await waitForServerRecord(server, draft.id, { noIssueCategories: ["seam"] });
});

test("moves an inspection's unsorted photo into an existing finding", async () => {
  const draft = buildInspection({ photoIds: [drainPhoto.id], findings: [buildFinding()] });
  const { server } = await openScreen(
    "SortPhotos",
    { reportId: draft.id },
    { photos: [drainPhoto], reports: [draft] },
  );

  await pressControl(/Drain/, "checkbox");
  await pressControl("Add to a finding");
  await pressControl(/Open lap/);

  expect(await screen.findByText("Every photo is sorted")).toBeOnTheScreen();
  await waitForServerRecord(server, draft.id, {
    photoIds: [],
    findings: [{ photoIds: [drainPhoto.id] }],
  });
});

test("selects all of a day, including photos beyond the loaded page", async () => {
  await openPhotosTab({ photos: Array.from({ length: 700 }, () => buildPhoto()) });

  await selectPhotos();
  await pressControl("Select all, Jun 15, 2026");

  expect(await screen.findByText("700 selected")).toBeOnTheScreen();
});

test("says which of the selected photos could not be deleted", async () => {
  await openPhotosTab({
    reports: [buildInspection({ state: "locked", photoIds: [curbPhoto.id] })],
  });
  await selectPhotos("Drain", "Curb");

  await pressControl("Delete");
  await pressControl("Delete photos");

  expect(
    await screen.findByText(
      "1 photo deleted. 1 photo is in a submitted report and can't be deleted.",
    ),
  ).toBeOnTheScreen();
});

test("Undo returns a deleted photo to the grid", async () => {
  await openPhotosTab();
  fireEvent(await screen.findByRole("button", { name: /Drain/ }), "longPress");
  await pressControl("Delete");
  await screen.findByRole("radio", { name: "All 1" });

  await pressControl("Undo");

  expect(await screen.findByRole("radio", { name: "All 2" })).toBeOnTheScreen();
});

describe("picker", () => {
  async function pickPhoto(photo, draft = buildInspection()) {
    const { server } = await openScreen(
      "InspectionEditor",
      { reportId: draft.id },
      { photos: [photo], reports: [draft] },
    );
    await pressControl("Add photos");
    await pressControl("Choose from this project");
    await pressControl(/^Photo/, "checkbox");
    await pressControl("Add 1 photo");
    return server;
  }

  test("attaches a colleague's uploaded photo", async () => {
    const photo = buildPhoto({ authorId: COLLEAGUE_ID });
    const draft = buildInspection();

    const server = await pickPhoto(photo, draft);

    await waitForServerRecord(server, draft.id, { photoIds: [photo.id] });
  });

  test("refuses a colleague's photo that is still uploading", async () => {
    await pickPhoto(buildPhoto({ authorId: COLLEAGUE_ID, remoteKey: null }));

    expect(await screen.findByText(/still uploading from a colleague's phone/)).toBeOnTheScreen();
  });

  test("refuses to exceed the report's photo limit", async () => {
    const photoIds = Array.from({ length: LIMITS.maxReportPhotoCount }, () => randomUUID());

    await pickPhoto(drainPhoto, buildInspection({ photoIds }));

    expect(
      await screen.findByText("A report holds up to 1,000 photos. Choose 1 fewer."),
    ).toBeOnTheScreen();
  });
});
