import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { acceptUploads } from "../../../support/acceptUploads";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildFinding, buildInspection, buildPhoto, PROJECT_ID } from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";

const ON_SITE = { lat: 41.87811, lng: -87.6298 };

const finding = buildFinding();
const inspection = buildInspection({ findings: [finding] });
const earlierPhoto = buildPhoto();
const FINDING_TARGET = { reportId: inspection.id, findingId: finding.id };

let services;
let server;

// A fix expires after 10 s, which a slow machine could exceed in real time.
beforeEach(async () => {
  jest.useFakeTimers();
  ({ services, server } = await createSignedInPhone({
    reports: [inspection],
    photos: [earlierPhoto],
  }));
  acceptUploads({ services, server });
});

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));
const emitFix = (fix) => act(() => services.location.emitFix({ ...ON_SITE, ...fix }));
const getUploadedFields = () => services.http.getRequests("POST /media").map(({ body }) => body);

async function renderCapture(params) {
  await renderRoute(services, "Capture", { projectId: PROJECT_ID, ...params });
  await screen.findByRole("button", { name: "Take photo" });
}

async function openCamera(params) {
  await renderCapture(params);
  await screen.findByText("Finding location…");
  await waitFor(() => expect(services.location.getWatcherCount()).toBe(1));
}

/** Make each picture wait until the test settles it with the returned {resolve, reject} entries. */
function deferPictures() {
  const pictures = [];
  services.camera.takePicture = () =>
    new Promise((resolve, reject) => pictures.push({ resolve, reject }));
  return pictures;
}

describe("shutter", () => {
  test("adds each photo to the finding named in the header", async () => {
    await openCamera(FINDING_TARGET);
    emitFix();

    pressButton("Take photo");
    pressButton("Take photo");

    expect(await screen.findByText("2 photos saved")).toBeOnTheScreen();
    expect(screen.getByText("Finding 1 · Open lap")).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.getRecord(inspection.id).findings[0].photoIds).toHaveLength(2),
    );
  });

  test("queues taps while the camera is busy, and closes only after they are saved", async () => {
    const pictures = deferPictures();
    await openCamera();

    ["Take photo", "Take photo", "Take photo", "Done"].forEach(pressButton);
    for (let index = 0; index < 3; index += 1) {
      await waitFor(() => expect(pictures).toHaveLength(index + 1));
      expect(screen.getByTestId("camera-view")).toBeOnTheScreen();
      emitFix();
      await act(async () => pictures[index].resolve(services.images.createImage()));
    }

    await waitFor(() => expect(getUploadedFields()).toHaveLength(3));
    await waitFor(() => expect(screen.queryAllByTestId("camera-view")).toHaveLength(0));
  });

  test("stays open when a shot fails after Done was pressed", async () => {
    const pictures = deferPictures();
    await openCamera();
    pressButton("Take photo");
    pressButton("Done");
    await waitFor(() => expect(pictures).toHaveLength(1));

    await act(async () => pictures[0].reject(new Error("capture failed")));

    expect(
      await screen.findByText(/1 photo not saved. The camera didn't take the picture/),
    ).toBeOnTheScreen();
  });

  test("reports a full disk and does not count the photo as saved", async () => {
    await openCamera();
    services.files.setFreeBytes(0);

    pressButton("Take photo");

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.queryByText(/photo saved/)).not.toBeOnTheScreen();
  });

  test("gives a photo the fix that arrives after the camera has closed", async () => {
    await openCamera();
    pressButton("Take photo");
    pressButton("Done");
    await waitFor(() => expect(screen.queryAllByTestId("camera-view")).toHaveLength(0));

    emitFix();

    await waitFor(() => expect(getUploadedFields()).toMatchObject([{ lat: "41.87811" }]));
  });

  test("says where a photo went when its finding is gone", async () => {
    await openCamera(FINDING_TARGET);
    server.updateRecord(inspection.id, { findings: [] });
    await screen.findByText("Inspection photos");

    pressButton("Take photo");

    expect(await screen.findByText(/in the project's Photos tab/)).toBeOnTheScreen();
  });
});

describe("location", () => {
  test("shows the accuracy, coordinates and heading", async () => {
    await openCamera();

    emitFix();
    act(() => services.location.emitCameraHeading(44));

    expect(screen.getByText("GPS ±13 ft")).toBeOnTheScreen();
    expect(screen.getByText("41.87811° N, 87.62980° W · facing NE")).toBeOnTheScreen();
  });

  test("stores no heading once the camera's direction is unknown", async () => {
    await openCamera();
    emitFix();

    act(() => [44, null].forEach((degrees) => services.location.emitCameraHeading(degrees)));
    pressButton("Take photo");

    await waitFor(() => expect(getUploadedFields()).toHaveLength(1));
    expect(getUploadedFields()[0]).not.toHaveProperty("headingDeg");
  });

  test.each([
    ["warns", "400 m", { lat: 41.8816, lng: -87.629 }],
    ["does not warn", "250 m", { lat: 41.88025, lng: -87.629 }],
    [
      "does not warn",
      "400 m with an accuracy of 2 km",
      { lat: 41.8816, lng: -87.629, accuracyM: 2000 },
    ],
  ])("%s about the site at %s", async (expected, _distance, fix) => {
    await openCamera();

    emitFix(fix);

    expect(screen.queryAllByText(/opened the right project/)).toHaveLength(
      expected === "warns" ? 1 : 0,
    );
  });

  test("saves a photo with no location when permission is refused", async () => {
    services.location.setPermission("undetermined");
    services.location.setPromptResult("denied");
    await renderCapture();
    await screen.findByText("No location");

    pressButton("Take photo");

    await waitFor(() => expect(getUploadedFields()).toHaveLength(1));
    expect(getUploadedFields()[0]).not.toHaveProperty("lat");
  });
});

describe("camera", () => {
  test("passes the flash mode and zoom to the camera", async () => {
    await openCamera();

    ["Flash off", "Flash auto", "Zoom in"].forEach(pressButton);

    expect(screen.getByTestId("camera-view").props).toMatchObject({ flash: "on", zoom: 0.125 });
  });

  test("overlays the earlier photo for an after photo", async () => {
    await openCamera({ beforePhotoId: earlierPhoto.id });

    expect(await screen.findByLabelText("Earlier photo")).toBeOnTheScreen();
  });

  test("releases the camera and GPS while another screen covers it", async () => {
    await openCamera();

    act(() => services.links.emitUrl(`parapet://r/${inspection.id}`));

    await waitFor(() => expect(services.location.getWatcherCount()).toBe(0));
    expect(screen.queryAllByTestId("camera-view", { includeHiddenElements: true })).toHaveLength(0);
  });

  test("opens after access is granted in the system settings", async () => {
    services.camera.setPermission("denied");
    await renderCapture();
    fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));

    services.camera.setPermission("granted");
    await act(async () => services.appState.setIsActive(true));

    expect(services.system.openSettings.calls).toHaveLength(1);
    expect(await screen.findByTestId("camera-view")).toBeOnTheScreen();
  });

  test("offers another try when the camera fails to start", async () => {
    services.camera.setMountError({ message: "camera is in use" });
    await renderCapture();
    await screen.findByText("The camera didn't start");

    services.camera.setMountError(null);
    pressButton("Try again");

    await waitFor(() => expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled());
  });
});

describe("library", () => {
  test("imports while the camera is denied", async () => {
    services.camera.setPermission("denied");
    services.photoLibrary.setSelection([Uint8Array.of(1), Uint8Array.of(2)]);
    await renderCapture();

    pressButton("Choose from library");

    expect(await screen.findByText(/^2 photos added · 2 with no location/)).toBeOnTheScreen();
  });

  test("names the file that could not be read", async () => {
    services.photoLibrary.pickPhotos = async () => [
      { uri: "file:///missing", fileName: "IMG_0042.HEIC" },
      services.images.createImage(),
    ];
    await openCamera();

    pressButton("Choose from library");

    expect(await screen.findByText("1 of 2 photos added")).toBeOnTheScreen();
    expect(screen.getByText("IMG_0042.HEIC")).toBeOnTheScreen();
  });
});
