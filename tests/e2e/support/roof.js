import { expect } from "@playwright/test";

import { getButton } from "./camera";

export const goBack = (page) => page.getByLabel(/back$/i).filter({ visible: true }).click();

/** From the Roof screen, type a section's `sides` in feet and give it a `name`. Ends on Roof. */
export async function outlineSection(page, { shape, sides, name, membrane }) {
  await page.getByRole("button", { name: /^(Outline|Add) a section$/ }).click();
  await page.getByRole("radio", { name: shape }).click();
  await typeSides(page, sides);
  await expect(page.getByText("Measured", { exact: true })).toBeVisible();
  await getButton(page, "Done").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("radio", { name: membrane }).click();
  await getButton(page, "Done").click();
  await expect(page.getByRole("button", { name: new RegExp(`· ${name}`) })).toBeVisible();
}

/** In the outline editor, type the length of each side of a template. */
export async function typeSides(page, sides) {
  await page.getByRole("button", { name: /^Side 1,/ }).click();
  for (const [index, length] of sides.entries()) {
    await page.getByRole("textbox", { name: "Length" }).fill(String(length));
    await getButton(page, index < sides.length - 1 ? "Next side" : "Save length").click();
  }
}

/** From the Roof screen, add a landmark of `kind` at the phone's position. Ends on Roof. */
export async function addLandmarkHere(page, kind) {
  await page.getByRole("button", { name: /^Landmarks/ }).click();
  await page.getByRole("radio", { name: kind }).click();
  await page.getByRole("button", { name: /^Add where I stand/ }).click();
  await expect(page.getByRole("textbox", { name: "Label" })).toBeVisible();
  await goBack(page);
}

/**
 * From a project's Inspections tab, draw "A · Warehouse", an L of 276 by 200 ft that covers
 * the site, "B · Office", 60 by 40 ft against its east wall, and "Drain 1". Ends on Roof.
 */
export async function drawRoof(page) {
  await page.getByRole("button", { name: /^Outline the roof/ }).click();
  await outlineSection(page, {
    shape: "L shape",
    sides: [180, 80, 96, 120],
    name: "Warehouse",
    membrane: "TPO",
  });
  await outlineSection(page, {
    shape: "Rectangle",
    sides: [60, 40],
    name: "Office",
    membrane: "PVC",
  });
  await addLandmarkHere(page, "Drain");
}
