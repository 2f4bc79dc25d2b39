import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { getButton, takePhotos } from "../../tests/e2e/support/camera";
import { openRepairs } from "../../tests/e2e/support/repairs";
import { goBack } from "../../tests/e2e/support/roof";
import { signInWithPassword } from "../../tests/e2e/support/webPages";
import { expect, getTestLogin, test } from "./support/fixtures";

test("recording repairs", async ({ page, phone, captureState }) => {
  await phone.signIn(getTestLogin("foreman"));
  await page.getByText("Northgate Distribution").first().click();
  await openRepairs(page);
  await expect(page.getByText("Nearest first")).toBeVisible();
  await captureState("open");
  await getButton(page, "Sort").click();
  await captureState("sort");
  await getButton(page, "Close").click();
  await page.getByRole("radio", { name: "Repaired 1" }).click();
  await captureState("repaired");
  await page.getByRole("radio", { name: "Open 7" }).click();

  await page
    .getByRole("button", { name: /^Pin \d+, Open lap/ })
    .first()
    .click();
  await expect(getButton(page, "Record repair")).toBeVisible();
  await captureState("open-defect");
  await phone.setOffline(true);
  await getButton(page, "Record repair").click();
  await takePhotos(page, 1);
  await page.getByRole("radio", { name: "Repaired", exact: true }).click();
  await captureState("camera");
  await getButton(page, "Done").click();
  await expect(getButton(page, "Edit repair")).toBeVisible();
  await captureState("recorded");
  await captureState("recorded-large-text", { textScale: 2 });

  await getButton(page, "Edit repair").click();
  await captureState("item");
  await page.getByRole("radio", { name: "Deferred" }).click();
  await captureState("item-deferred");
  await getButton(page, "Done").click();
  await goBack(page);
  await page.getByText("not submitted yet").scrollIntoViewIfNeeded();
  await captureState("open-with-draft");
  await getButton(page, "Continue repair report").click();
  await captureState("editor");
  await captureState("editor-large-text", { textScale: 2 });
  await getButton(page, "Review").click();
  await captureState("review");
});

test("a customer's proof", async ({ page, phone, captureState, outputDirectory }) => {
  await phone.signIn(getTestLogin("viewer"));
  await page.getByText("Harbor Point").first().click();
  await expect(page.getByText("1 temporary")).toBeAttached();
  await captureState("tab");

  await page.getByText("1 temporary").click();
  await expect(page.getByText("1 defect repaired")).toBeVisible();
  await captureState("report");
  await getButton(page, "History").first().scrollIntoViewIfNeeded();
  await captureState("report-pair");
  await captureState("report-pair-large-text", { textScale: 2 });

  await getButton(page, "History").first().click();
  await expect(page.getByText("Found: High")).toBeVisible();
  await captureState("defect");
  await getButton(page, "Share").click();
  await captureState("share");
  const { bytes } = await phone.waitForSharedFile(() =>
    getButton(page, "Share before and after").click(),
  );
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, "shared-pair.jpg"), bytes);
});

test("a viewer without repair reports", async ({ page, phone, org, server, captureState }) => {
  const api = await server.createApiClient(org.users.inspector);
  await api.createInspection(org.project, { findings: [{ defectType: "open_seam" }] });
  const consolePage = await page.context().newPage();
  await consolePage.goto(`${server.url}/console/projects/${org.project.id}`);
  await signInWithPassword(consolePage, org.users.admin);
  await consolePage.getByRole("checkbox", { name: "Repair report" }).uncheck();
  await getButton(consolePage, `Update ${org.users.viewer.name}`).click();
  await consolePage.getByText("Saved the reports").waitFor();
  await consolePage.close();

  await phone.signIn(org.users.viewer);
  await page.getByText(org.project.name).click();
  await openRepairs(page);
  await expect(page.getByText("aren't shared with you")).toBeVisible();
  await captureState("partial");
});
