import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  buildFinding,
  buildInspection,
  buildPhoto,
  COLLEAGUE_ID,
} from "../../../support/factories";
import { pressControl } from "../../../support/userActions";
import { openScreen, waitForServerRecord } from "./photoScreens";

const DAY_MS = 24 * 60 * 60 * 1000;
const drainPhoto = buildPhoto({ caption: "Drain" });
const curbPhoto = buildPhoto({ caption: "Curb" });
const photos = [drainPhoto, curbPhoto];
const inspection = buildInspection({
  findings: [
    buildFinding({ severity: "low", photoIds: [curbPhoto.id] }),
    buildFinding({ defectType: "puncture", severity: "high", photoIds: [drainPhoto.id] }),
  ],
});

const openPhotosTab = (options) =>
  openScreen("Project", { screen: "Photos" }, { photos, reports: [inspection], ...options });
const getPastTime = (dayCount) => new Date(Date.now() - dayCount * DAY_MS).toISOString();

async function selectPhoto(name) {
  fireEvent(await screen.findByRole("button", { name }), "longPress");
  await screen.findByText("1 selected");
}

async function selectAllPhotos() {
  await pressControl("Select, Jun 15, 2026");
  await pressControl("Select all, Jun 15, 2026");
  await screen.findByText("2 selected");
}

test("a tile names its finding's number and severity", async () => {
  await openPhotosTab();

  expect(
    await screen.findByRole("button", { name: /Drain.*finding 2, high severity/ }),
  ).toBeOnTheScreen();
});

test("changing the filter clears the selection", async () => {
  await openPhotosTab();
  await selectAllPhotos();

  await pressControl("No location", "radio");

  expect(await screen.findByText("Select photos")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
});

test("Recently deleted returns a photo to its finding", async () => {
  const { server } = await openPhotosTab();
  await selectAllPhotos();
  await pressControl("Delete");
  await pressControl("Delete photos");
  await waitForServerRecord(server, inspection.id, {
    findings: [{ photoIds: [] }, { photoIds: [] }],
  });

  await pressControl("Recently deleted", "radio");
  await pressControl(/Drain/, "checkbox");
  await pressControl("Restore 1 photo");

  await waitForServerRecord(server, drainPhoto.id, { deletedAt: null });
  await waitForServerRecord(server, inspection.id, {
    findings: [{ photoIds: [] }, { photoIds: [drainPhoto.id] }],
  });
});

test("restoring a photo that another phone deleted says that it is in no report", async () => {
  await openScreen("DeletedPhotos", {}, { photos: [{ ...drainPhoto, deletedAt: getPastTime(1) }] });

  await pressControl(/Drain/, "checkbox");
  await pressControl("Restore 1 photo");

  expect(await screen.findByText(/^1 photo restored\. It's in no report/)).toBeOnTheScreen();
});

test("Recently deleted does not say that a photo without a file is uploading", async () => {
  const photo = buildPhoto({ deletedAt: getPastTime(1), remoteKey: null });

  await openScreen("DeletedPhotos", {}, { photos: [photo] });

  expect(await screen.findByText("Never uploaded")).toBeOnTheScreen();
});

test("Recently deleted lists neither expired photos nor a colleague's", async () => {
  const deletedPhotos = [
    buildPhoto({ caption: "Recent", deletedAt: getPastTime(29) }),
    buildPhoto({ caption: "Expired", deletedAt: getPastTime(31) }),
    buildPhoto({ caption: "Colleague", deletedAt: getPastTime(1), authorId: COLLEAGUE_ID }),
  ];

  await openScreen("DeletedPhotos", {}, { photos: deletedPhotos });

  await screen.findByRole("checkbox", { name: /Recent/ });
  expect(screen.getAllByRole("checkbox")).toHaveLength(1);
});

test("deleting a photo in a colleague's draft says what happens to that draft", async () => {
  await openPhotosTab({ reports: [{ ...inspection, authorId: COLLEAGUE_ID }] });
  await selectPhoto(/Drain/);

  await pressControl("Delete");

  expect(await screen.findByText(/A colleague's draft will go out without it/)).toBeOnTheScreen();
});

test("the review step points out a photo that its author deleted", async () => {
  const deletedPhoto = { ...drainPhoto, authorId: COLLEAGUE_ID, deletedAt: getPastTime(1) };

  await openScreen(
    "InspectionReview",
    { reportId: inspection.id },
    { photos: [deletedPhoto, curbPhoto], reports: [inspection] },
  );

  expect(await screen.findByText("1 deleted photo will be left out")).toBeOnTheScreen();
});

describe("the viewer of a deleted photo in a draft", () => {
  async function openDeletedPhoto() {
    await openScreen(
      "Finding",
      { reportId: inspection.id, findingId: inspection.findings[1].id },
      { photos: [{ ...drainPhoto, deletedAt: getPastTime(1) }, curbPhoto], reports: [inspection] },
    );
    await pressControl(/Drain.*Deleted/);
  }

  test("says that the photo was deleted", async () => {
    await openDeletedPhoto();

    expect(await screen.findByText("This photo was deleted.")).toBeOnTheScreen();
  });

  test("offers to remove it, but not to make a finding of it", async () => {
    await openDeletedPhoto();

    await pressControl("Photo options");

    expect(await screen.findByText("Remove from this finding")).toBeOnTheScreen();
    expect(screen.queryByText("Make a finding")).toBeNull();
  });
});

test.each([
  ["moves a photo from another finding", false, []],
  ["can keep a photo in both findings", true, [drainPhoto.id]],
])("Add to a finding %s", async (_name, isCopying, expectedIds) => {
  const { server } = await openPhotosTab();
  await selectPhoto(/Drain/);
  await pressControl("Add to a finding");

  fireEvent(await screen.findByLabelText("Keep in finding 2 too"), "valueChange", isCopying);
  await pressControl(/Open lap/);

  await waitForServerRecord(server, inspection.id, {
    findings: [{ photoIds: [curbPhoto.id, drainPhoto.id] }, { photoIds: expectedIds }],
  });
});

test("shares the selected photos together, each under its own name", async () => {
  const { services } = await openPhotosTab();
  await selectAllPhotos();

  await pressControl("Share");
  for (const label of ["Preparing 1…", "Preparing 2…"]) {
    await screen.findByText(label);
    const image = await screen.findByTestId("stamped-copy-image", { includeHiddenElements: true });
    await act(async () => fireEvent(image, "display", { nativeEvent: {} }));
  }

  await waitFor(() => expect(services.sharing.shareFiles.calls).toHaveLength(1));
  expect(new Set(services.sharing.shareFiles.calls[0].paths).size).toBe(2);
});

test("the author picks the cover photo", async () => {
  const { server } = await openScreen(
    "InspectionDetails",
    { reportId: inspection.id },
    { photos, reports: [inspection] },
  );

  await pressControl(/Cover photo/);
  await pressControl(/Drain/, "checkbox");

  await waitForServerRecord(server, inspection.id, { coverPhotoId: drainPhoto.id });
});
