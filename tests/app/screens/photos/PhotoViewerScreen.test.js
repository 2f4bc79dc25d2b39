import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { readPhotoMetadata } from "../../../../domain/photos/photoMetadata";
import {
  buildFinding,
  buildInspection,
  buildPhoto,
  buildUser,
  COLLEAGUE_ID,
} from "../../../support/factories";
import { buildPhotoAt, buildUnlocatedPhoto } from "../../../support/photoFixtures";
import { restartApp } from "../../../support/renderApp";
import { enterText, pressControl } from "../../../support/userActions";
import { emitLayout, openScreen, waitForServerRecord } from "./photoScreens";

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const EARLIER_TIME = "2026-04-02T15:00:00.000Z";
const photo = buildPhoto({ caption: "North drain" });
const olderPhoto = buildPhoto({ caption: "South curb", takenAt: EARLIER_TIME });

function openViewer(photos, { params, ...options } = {}) {
  return openScreen("PhotoViewer", { photoId: photos[0].id, ...params }, { photos, ...options });
}

test("shows the photo's record", async () => {
  await openViewer([buildPhoto({ receivedAt: "2026-06-15T18:00:00.000Z" })]);

  for (const text of [
    "41.87810° N, 87.62910° W",
    "±13 ft · facing E · 46 ft from site",
    "Jun 15, 2026, 10:30 AM CDT",
    "Taken in the app by Dana Ortiz",
    "Jun 15, 2026, 1:00 PM CDT",
    Array(8).fill("abababab").join(" "),
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("labels a library photo without a location or date", async () => {
  await openViewer([buildUnlocatedPhoto({ source: "library", takenAt: null })]);

  expect(await screen.findByText(/^From library/)).toBeOnTheScreen();
  expect(screen.getByText("No location")).toBeOnTheScreen();
  expect(screen.getByText("No date")).toBeOnTheScreen();
});

test("flags a simulated position", async () => {
  await openViewer([buildPhoto({ isLocationMocked: true })]);

  expect(await screen.findByText("Simulated position.")).toBeOnTheScreen();
});

test("flags a photo whose phone clock was wrong", async () => {
  await openViewer([buildPhoto({ hasClockSkew: true })]);

  expect(await screen.findByText(/Phone clock was wrong/)).toBeOnTheScreen();
});

test("says that the server has lost a photo's file", async () => {
  await openViewer([buildPhoto({ isFileMissing: true })]);

  expect(await screen.findByText("The server no longer has this photo's file.")).toBeOnTheScreen();
});

test("copies coordinates in the form that map apps accept", async () => {
  const { services } = await openViewer([photo]);

  await pressControl("Copy coordinates");

  await waitFor(() => expect(services.clipboard.setText.calls).toEqual(["41.87810, -87.62910"]));
});

test.each(["Save caption", "Close"])("saves a typed caption on %s", async (buttonName) => {
  const { server } = await openViewer([photo]);
  await pressControl(/^Edit caption/);
  await enterText("What does this photo show?", " Blocked drain ");

  await pressControl(buttonName);

  await waitForServerRecord(server, photo.id, { caption: "Blocked drain" });
});

test("reopens on the photo that was paged to", async () => {
  const { services } = await openViewer([photo, olderPhoto]);
  await pressControl("Next photo");
  await screen.findByText("South curb");

  restartApp({ services });

  expect(await screen.findByText("South curb")).toBeOnTheScreen();
});

test("shows the next photo after a deletion", async () => {
  const { server } = await openViewer([photo, olderPhoto]);

  await pressControl("Photo options");
  await pressControl("Delete photo");

  expect(await screen.findByText("South curb")).toBeOnTheScreen();
  await waitForServerRecord(server, photo.id, { deletedAt: expect.any(String) });
});

test("removes a photo from a finding without deleting it", async () => {
  const finding = buildFinding({ photoIds: [photo.id, olderPhoto.id] });
  const draft = buildInspection({ findings: [finding] });
  const params = { reportId: draft.id, findingId: finding.id };
  const { server } = await openViewer([photo, olderPhoto], { params, reports: [draft] });

  await pressControl("Photo options");
  await pressControl("Remove from this finding");

  await waitForServerRecord(server, draft.id, { findings: [{ photoIds: [olderPhoto.id] }] });
  expect(server.getRecord(photo.id).deletedAt).toBeNull();
});

test("titles a report's photo with its number in the PDF", async () => {
  const draft = buildInspection({
    photoIds: [olderPhoto.id],
    findings: [buildFinding({ photoIds: [photo.id] })],
  });

  await openViewer([photo, olderPhoto], { params: { reportId: draft.id }, reports: [draft] });

  expect(await screen.findByText("Photo 2 of 2")).toBeOnTheScreen();
});

test("positions an AI region relative to an upright portrait photo", async () => {
  const portraitPhoto = buildPhoto({ width: 1500, height: 2000 });
  const aiRegion = { photoId: portraitPhoto.id, x: 0.2, y: 0.5, w: 0.4, h: 0.25 };
  const draft = buildInspection({
    findings: [buildFinding({ photoIds: [portraitPhoto.id], aiRegion })],
  });
  await openViewer([portraitPhoto], { params: { reportId: draft.id }, reports: [draft] });

  await emitLayout("photo-gallery");

  const { props } = await screen.findByTestId("ai-region", INCLUDE_HIDDEN);
  expect(props).toMatchObject({ x: 150, y: 500, width: 300, height: 250 });
});

test("does not show another photo in place of one that the report no longer has", async () => {
  const draft = buildInspection({ photoIds: [olderPhoto.id] });

  await openViewer([photo, olderPhoto], { params: { reportId: draft.id }, reports: [draft] });

  expect(await screen.findByText("This photo is no longer here")).toBeOnTheScreen();
});

describe("read-only", () => {
  const reports = [buildInspection({ state: "locked", photoIds: [photo.id] })];

  test.each([
    [/view and share this photo/, photo, { reports, user: buildUser({ role: "viewer" }) }],
    [/in a submitted report/, photo, { reports }],
    [/Only the person who took/, { ...photo, authorId: COLLEAGUE_ID }, {}],
  ])("explains %p and offers no edit", async (message, shownPhoto, options) => {
    await openViewer([shownPhoto], options);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Mark up|caption/ })).toBeNull();
  });
});

describe("related photos", () => {
  test("lists earlier visits to the spot, but not the same day or other spots", async () => {
    const sameDayPhoto = buildPhoto({ takenAt: "2026-06-15T14:00:00.000Z" });
    const distantPhoto = buildPhotoAt(60, 0, { takenAt: EARLIER_TIME });
    await openViewer([photo, olderPhoto, sameDayPhoto, distantPhoto]);

    await pressControl(/Earlier near this spot/);

    expect(await screen.findByRole("button", { name: /^Photo, South curb/ })).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /^Photo,/ })).toHaveLength(1);
  });

  test("compares a photo with its after photo", async () => {
    const beforePhoto = buildPhotoAt(0, 0, { caption: "Split", takenAt: EARLIER_TIME });
    const afterPhoto = buildPhotoAt(0, 3, { caption: "Patched", beforePhotoId: beforePhoto.id });
    await openViewer([beforePhoto, afterPhoto]);

    await pressControl(/Compare with after/);

    expect(await screen.findByText("Before · Split")).toBeOnTheScreen();
    expect(screen.getByText("After · Patched")).toBeOnTheScreen();
    expect(screen.getByText("Taken 10 ft apart")).toBeOnTheScreen();
  });
});

describe("sharing", () => {
  async function readSharedFile({ sharing, files }) {
    await waitFor(() => expect(sharing.shareFile.calls).toHaveLength(1));
    return files.readBytes(files.getUri(sharing.shareFile.calls[0].path));
  }

  async function emitCanvasEvent(eventName) {
    const image = await screen.findByTestId("stamped-copy-image", INCLUDE_HIDDEN);
    await act(async () => fireEvent(image, eventName, { nativeEvent: {} }));
  }

  test.each([true, false])("draws the copy with EXIF when isOnline is %p", async (isOnline) => {
    const { services } = await openViewer([photo]);
    await screen.findByText("North drain");
    act(() => services.network.setIsOnline(isOnline));

    await pressControl("Share");
    await screen.findByText("41.87810, -87.62910 · facing E", INCLUDE_HIDDEN);
    await emitCanvasEvent("display");

    expect(readPhotoMetadata(await readSharedFile(services))).toMatchObject({
      lat: expect.closeTo(photo.lat, 6),
      takenAtLocal: "2026-06-15T10:30:00",
    });
  });

  test("draws the copy from the original when the phone has only the preview", async () => {
    const { services } = await openViewer([photo]);
    services.http.addRoute(`GET /media/${photo.id}`, () => ({ body: Uint8Array.of(0xff, 0xd8) }));

    await pressControl("Share");

    const image = await screen.findByTestId("stamped-copy-image", INCLUDE_HIDDEN);
    expect(JSON.stringify(image.props.source)).toContain(`${photo.id}-original.jpg`);
    await emitCanvasEvent("display");
    await readSharedFile(services);
  });

  test("says so when the image does not load", async () => {
    await openViewer([photo]);

    await pressControl("Share");
    await emitCanvasEvent("error");

    expect(await screen.findByText(/Can't reach Parapet/)).toBeOnTheScreen();
  });

  test("shares a link to the photo in its submitted report", async () => {
    const report = buildInspection({ state: "locked", photoIds: [photo.id] });
    const { services } = await openViewer([photo], { reports: [report] });

    await pressControl("Share");
    await pressControl("Share a link");

    await waitFor(() =>
      expect(services.sharing.shareText.calls).toMatchObject([
        { message: expect.stringContaining(`/r/${report.id}?photo=${photo.id}`) },
      ]),
    );
  });
});

test("rotating a photo changes its record and not its file", async () => {
  const { server } = await openViewer([photo]);
  await emitLayout("photo-gallery");

  await pressControl("Photo options");
  await pressControl("Rotate left");

  await waitForServerRecord(server, photo.id, { rotationDeg: 270, sha256: photo.sha256 });
  expect(screen.getAllByTestId("rotated-view").length).toBeGreaterThan(0);
});
