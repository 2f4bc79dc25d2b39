import { expect } from "@playwright/test";

import { getButton, takePhotos } from "./camera";

export const getDefectRow = (page, title) =>
  page.getByRole("button", { name: new RegExp(`^\\d+ ?${title}`) });

/** From a project, open its Repairs screen. */
export async function openRepairs(page) {
  await page.getByRole("tab", { name: "Inspections" }).click();
  await page.getByRole("button", { name: /Repairs ?\d+ open/ }).click();
}

/** From a defect or Find this spot, record `outcome` with an after photo in four taps. */
export async function recordRepair(page, outcome) {
  await getButton(page, "Record repair").click();
  await expect(page.getByRole("img", { name: "Earlier photo" })).toBeVisible();
  await takePhotos(page, 1);
  await page.getByRole("radio", { name: outcome, exact: true }).click();
  await getButton(page, "Done").click();
  await expect(getButton(page, "Edit repair")).toBeVisible();
}

/** From the screen on which a repair was recorded, review and submit. Ends on the report view. */
export async function submitRepairs(page) {
  await getButton(page, "Review").click();
  await getButton(page, "Submit repair report").click();
  await expect(getButton(page, "Share link")).toBeVisible();
}
