import { expect } from "@playwright/test";

import { getButton } from "./camera";

const getGroup = (page, name) => page.getByRole("group", { name, exact: true });

/** The report view's card of what is new, worse, unchanged, repaired, gone and not checked. */
export const getChanges = (page) => getGroup(page, "Since the last visit");

export const getFindingCard = (page, number) => getGroup(page, `Finding ${number}`);

/** From the inspection editor, open "From earlier visits". Its Done button returns. */
export function openEarlierDefects(page) {
  return page.getByRole("button", { name: /From earlier visits/ }).click();
}

/** In "From earlier visits", choose "Same", "Worse" or "Gone" for the defect called `title`. */
export async function answerDefect(page, title, answer) {
  const option = getGroup(page, title).getByRole("radio", { name: answer });
  await option.click();
  await expect(option).toBeChecked();
}

/** In "Roof sections", rate the section called `title`. */
export async function rateSection(page, title, condition, remainingLifeYears = "") {
  const card = getGroup(page, title);
  await card.getByRole("radio", { name: condition }).click();
  await card.getByRole("textbox").fill(String(remainingLifeYears));
}

/** From the inspection editor, review and submit. Ends on the report view. */
export async function submitInspection(page) {
  await getButton(page, "Review").click();
  await getButton(page, "Submit inspection").click();
  await expect(getButton(page, "Share link")).toBeVisible();
}
