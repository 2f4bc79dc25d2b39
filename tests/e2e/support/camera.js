import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";

import { formatCoordinates } from "../../../domain/measurements/formatLocation";
import { createExifJpeg } from "../../support/createExifJpeg";
import { getDemoPhotoPath } from "./ApiClient";

export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

/** Create a landscape demo photo with `tags` as its EXIF block. */
export async function createLibraryFile(name, tags) {
  const jpeg = await readFile(getDemoPhotoPath("ponding.jpg"));
  const buffer = Buffer.concat([createExifJpeg(tags).subarray(0, -2), jpeg.subarray(2)]);
  return { name, mimeType: "image/jpeg", buffer };
}

/** From Projects, open the Photos tab of `project`. */
export async function openPhotosTab(page, project) {
  await page.getByText(project.name).click();
  await page.getByRole("tab", { name: "Photos" }).click();
}

/** Sign in as the inspector and open an empty draft inspection. */
export async function openDraftInspection(phone, server, org) {
  const api = await server.createApiClient(org.users.inspector);
  await api.createInspection(org.project, { state: "draft", findings: [] });
  await phone.signIn(org.users.inspector);
  await phone.page.getByText(org.project.name).click();
  await phone.page.getByText("Roof inspection").click();
}

/** In a camera that was just opened, tap the shutter `photoCount` times and wait for "saved". */
export async function takePhotos(page, photoCount) {
  for (let index = 0; index < photoCount; index += 1) await getButton(page, "Take photo").click();
  await expect(page.getByText(new RegExp(`^${photoCount} photos? saved$`))).toBeVisible();
}

/**
 * In an inspection's camera, make a finding with one tap a photo and three more. `defectType` is the
 * label of a recent or common type, such as "Open lap", "Puncture" or "Ponding".
 */
export async function makeFindingInCamera(page, { defectType, severity, photoCount = 2 }) {
  for (let index = 0; index < photoCount; index += 1) await getButton(page, "Take photo").click();
  await page.getByRole("radio", { name: defectType, exact: true }).click();
  await page.getByRole("radio", { name: severity, exact: true }).click();
  const title = new RegExp(`^Finding \\d+ · ${photoCount} photos?$`);
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await getButton(page, "Next finding").click();
}

/** Move the phone, and wait until the open camera shows the new position. */
export async function moveCamera(phone, { lat, lng }) {
  await phone.updateSettings({ lat, lng });
  await expect(phone.page.getByText(formatCoordinates({ lat, lng }))).toBeVisible();
}
