import {
  createLibraryFile,
  getButton,
  makeFindingInCamera,
  openDraftInspection,
  takePhotos,
} from "../../tests/e2e/support/camera";
import { installMicrophone } from "../../tests/e2e/support/microphone";
import { goBack } from "../../tests/e2e/support/roof";
import { expect, test } from "./support/fixtures";

// The camera is dark in both colour schemes.
const CAMERA_OPTIONS = { variants: ["light-390", "light-320"] };

const getRadio = (page, name) => page.getByRole("radio", { name, exact: true });

async function openPhotosFromEditor(page) {
  await getButton(page, "Done").click();
  await goBack(page);
  await page.getByRole("tab", { name: "Photos" }).click();
}

test("findings in the camera", async ({ page, phone, server, org, captureState }) => {
  await openDraftInspection(phone, server, org);
  await getButton(page, "Take photos").click();
  await takePhotos(page, 2);
  await getRadio(page, "Open lap").click();
  await getRadio(page, "High").click();
  await captureState("camera-finding");

  await getButton(page, "More defect types").click();
  await captureState("defect-types");
  await getRadio(page, "Fishmouth").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  const file = await createLibraryFile("IMG_0411.JPG", {});
  await phone.pickPhotos([file, file], () => getButton(page, "Choose from library").click());
  await expect(page.getByText("already in this project")).toBeVisible();
  await captureState("duplicate-import");
  await getButton(page, "OK").click();

  await getButton(page, "Done").click();
  await getButton(page, "Review").click();
  await page.getByText("Cover photo").click();
  await page.getByRole("checkbox", { name: /^Photo, .*From library/ }).click();
  await captureState("cover-photo");
});

test("dictation and notices in the camera", async ({ page, phone, server, org, captureState }) => {
  await installMicrophone(page);
  await phone.updateSettings({ locationPermission: "denied" });
  await openDraftInspection(phone, server, org);
  await getButton(page, "Take photos").click();
  await takePhotos(page, 1);
  await captureState("camera-notice", CAMERA_OPTIONS);
  await captureState("camera-large-text", { ...CAMERA_OPTIONS, textScale: 2 });

  await phone.updateSettings({ freeBytes: 0 });
  await getButton(page, "Take photo").click();
  await expect(page.getByText("1 photo not saved.")).toBeVisible();
  await captureState("camera-failure-large-text", { ...CAMERA_OPTIONS, textScale: 2 });

  await phone.updateSettings({ freeBytes: 1e10 });
  await getButton(page, "OK").click();
  await getButton(page, "Hold to dictate").click();
  await expect(page.getByRole("timer")).toHaveText(/[1-9]/);
  await captureState("camera-dictation", CAMERA_OPTIONS);
});

test("selected, rotated and deleted photos", async ({ page, phone, server, org, captureState }) => {
  await openDraftInspection(phone, server, org);
  await getButton(page, "Take photos").click();
  await makeFindingInCamera(page, { defectType: "Open lap", severity: "High" });
  await makeFindingInCamera(page, { defectType: "Ponding", severity: "Medium" });
  await openPhotosFromEditor(page);

  await page
    .getByRole("button", { name: /finding 2/ })
    .first()
    .click();
  await getButton(page, "Photo options").click();
  await getButton(page, "Rotate right").click();
  await captureState("rotated");
  await goBack(page);

  await page.getByRole("button", { name: /^Select, / }).click();
  await page.getByRole("button", { name: /^Select all, / }).click();
  await captureState("selection");
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await getButton(page, "Share").click();
  await expect.poll(() => downloads.length, { timeout: 60_000 }).toBe(4);
  await downloads[3].saveAs("screenshots/photoWork/stamped-copy.jpg");

  await getButton(page, "Delete").click();
  await getButton(page, "Delete photos").click();
  await getRadio(page, "Recently deleted").click();
  await page.getByRole("checkbox").first().click();
  await captureState("recently-deleted");

  await goBack(page);
  await getButton(page, "Project details").click();
  await page.getByRole("switch", { name: "Keep on this phone" }).click();
  await expect(page.getByText("Ready without signal")).toBeVisible();
  await captureState("keep-on-phone");
});
