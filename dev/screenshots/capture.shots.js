import { statSync } from "node:fs";
import {
  createLibraryFile,
  getButton,
  openDraftInspection,
  openPhotosTab,
  takePhotos,
} from "../../tests/e2e/support/camera";
import { signInWithPassword } from "../../tests/e2e/support/webPages";
import { expect, getDemoPhotoPath, test } from "./support/fixtures";

// The camera is dark in both colour schemes.
const CAMERA_OPTIONS = { variants: ["light-390", "light-320"] };
const REPLY_HEADERS = { "access-control-allow-origin": "*" };

async function openCamera(phone, org) {
  await phone.updateSettings({ lat: org.project.lat, lng: org.project.lng });
  await phone.signIn(org.users.inspector);
  await openPhotosTab(phone.page, org.project);
  await getButton(phone.page, "Take photos").click();
}

async function changeSystemSettings(phone, changes) {
  await phone.updateSettings({ ...changes, isInBackground: true });
  await phone.updateSettings({ isInBackground: false });
}

test("camera", async ({ page, phone, org, captureState }) => {
  async function captureWhenVisible(text, name, options) {
    await expect(page.getByText(text).first()).toBeVisible();
    await captureState(name, { ...CAMERA_OPTIONS, ...options });
  }

  await phone.updateSettings({ hasGpsSignal: false });
  await openCamera(phone, org);
  await captureWhenVisible("Finding location…", "searching");

  await phone.updateSettings({ hasGpsSignal: true });
  await takePhotos(page, 3);
  await captureWhenVisible("GPS ±", "saved", { variants: ["light-390", "light-320", "light-820"] });

  await phone.updateSettings({ lat: org.project.lat + 0.02, accuracyM: 35 });
  await captureWhenVisible("from this site", "far-from-site");
  await captureWhenVisible("from this site", "large-text", { textScale: 2 });

  await changeSystemSettings(phone, { locationPermission: "denied" });
  await captureWhenVisible("Location is off.", "location-denied");

  await phone.updateSettings({ freeBytes: 0 });
  await getButton(page, "Take photo").click();
  await captureWhenVisible("1 photo not saved.", "disk-full");

  await changeSystemSettings(phone, { freeBytes: 1e10, cameraPermission: "denied" });
  await captureWhenVisible("Camera access is off", "camera-denied");

  const unreadableFile = {
    name: "IMG_0412.HEIC",
    mimeType: "image/heic",
    buffer: Buffer.from("0"),
  };
  await phone.pickPhotos([await createLibraryFile("IMG_0411.JPG", {}), unreadableFile], () =>
    getButton(page, "Choose from library").click(),
  );
  await captureWhenVisible("1 of 2 photos added", "import-result");
});

test("start failure and import progress", async ({ page, phone, org, captureState }) => {
  await phone.updateSettings({ isCameraFailing: true });
  await openCamera(phone, org);
  await expect(page.getByText("The camera didn't start")).toBeVisible();
  await captureState("camera-failed", CAMERA_OPTIONS);

  const filePaths = ["ponding", "blister", "puncture", "split", "fishmouth"].map((name) =>
    getDemoPhotoPath(`${name}.jpg`),
  );
  // Decoding the third file never finishes, so the import stays in progress.
  await page.evaluate((blockedByteCount) => {
    const decodeImage = window.createImageBitmap.bind(window);
    window.createImageBitmap = (blob) =>
      blob.size === blockedByteCount ? new Promise(() => {}) : decodeImage(blob);
  }, statSync(filePaths[2]).size);
  await phone.pickPhotos(filePaths, () => getButton(page, "Choose from library").click());
  await expect(page.getByText("Adding photo 3 of 5")).toBeVisible();
  await captureState("import-progress", CAMERA_OPTIONS);

  await phone.updateSettings({ isCameraFailing: false });
  await phone.launchApp();
  await expect(page.getByText("An import didn't finish.").last()).toBeVisible();
  await captureState("import-interrupted");
});

test("after photo", async ({ page, phone, org, captureState }) => {
  await openCamera(phone, org);
  await takePhotos(page, 1);
  await getButton(page, "View last photo").click();
  await getButton(page, "After photo").click();
  await expect(getButton(page, "Hide earlier photo")).toBeVisible();
  await captureState("after-photo", CAMERA_OPTIONS);
});

test("uploads", async ({ page, phone, org, server, captureState }) => {
  await openDraftInspection(phone, server, org);
  await phone.setOffline(true);
  await getButton(page, "Take photos").click();
  await takePhotos(page, 6);
  await getButton(page, "Done").click();
  await page.getByRole("link", { name: `${org.project.name}, back` }).click();
  await page.getByRole("link", { name: "Projects, back" }).click();
  await getButton(page, "Show uploads").click();
  await expect(page.getByText("Saved on this phone", { exact: true })).toBeVisible();
  await captureState("uploads-offline");

  // One file is accepted, one refused and one deferred; the rest stay in flight.
  const replyWithError = (status, code) => (route) =>
    route.fulfill({ status, headers: REPLY_HEADERS, json: { error: { code } } });
  const handlers = [
    (route) => route.continue(),
    replyWithError(415, "unsupported_media"),
    replyWithError(503, "unavailable"),
  ];
  const handlersById = new Map();
  await page.route(/\/media(\/parts)?$/, (route) => {
    const [, id] = /name="id"\s+(\S+)/.exec(route.request().postData());
    if (!handlersById.has(id)) handlersById.set(id, handlers.shift());
    return handlersById.get(id)?.(route);
  });
  await phone.setOffline(false);
  await expect(page.getByText("Next try in")).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Sent" })).toHaveCount(2);
  await captureState("uploads-in-progress");
  await captureState("uploads-large-text", { variants: ["light-320"], textScale: 2 });

  await page.getByText("The server couldn't read this file.").click();
  await captureState("uploads-menu");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await phone.launchApp();
  await getButton(page, "Retry now").click();
  await expect(page.getByText("Everything is uploaded")).toBeVisible();
  await captureState("uploads-empty");
});

test("uploads while the server is unavailable", async ({
  page,
  phone,
  org,
  server,
  captureState,
}) => {
  await openDraftInspection(phone, server, org);
  await page.route(/\/(health|sync|media)\b/, (route) =>
    route.fulfill({ status: 502, headers: REPLY_HEADERS, body: "<html>Bad Gateway</html>" }),
  );
  await phone.setOffline(true);
  await getButton(page, "Take photos").click();
  await takePhotos(page, 2);
  await getButton(page, "Done").click();
  await page.getByRole("link", { name: `${org.project.name}, back` }).click();
  await page.getByRole("link", { name: "Projects, back" }).click();
  await getButton(page, "Show uploads").click();
  await phone.setOffline(false);
  await expect(page.getByText("The server is unavailable. Your work")).toBeVisible();
  await captureState("uploads-server-unavailable");

  await page.route(/\/(health|sync|media)\b/, (route) => route.abort("connectionrefused"));
  await expect(page.getByText("Can't reach Parapet. This network").last()).toBeVisible();
  await captureState("uploads-server-unreachable");
});

test("uploads of a removed project", async ({ page, phone, org, server, captureState }) => {
  await openDraftInspection(phone, server, org);
  await phone.setOffline(true);
  await getButton(page, "Take photos").click();
  await takePhotos(page, 2);
  await getButton(page, "Done").click();

  const consolePage = await page.context().newPage();
  await consolePage.goto(`${server.url}/console/projects/${org.project.id}`);
  await signInWithPassword(consolePage, org.users.admin);
  await consolePage.getByRole("checkbox", { name: org.users.inspector.name }).uncheck();
  await getButton(consolePage, "Save changes").click();
  await expect(consolePage.getByText("4 members")).toBeVisible();
  await consolePage.close();

  await phone.setOffline(false);
  await expect(getButton(page, "Go to projects")).toBeVisible();
  await captureState("editor-project-removed");

  await getButton(page, "Go to projects").click();
  await expect(page.getByText("No projects assigned yet")).toBeVisible();
  await captureState("projects-project-removed");

  await getButton(page, "Show").first().click();
  await expect(page.getByText("You were taken off a project.")).toBeVisible();
  await captureState("uploads-project-removed");
});
