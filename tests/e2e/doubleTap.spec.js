import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, phone, org }) => {
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await getButton(page, "New inspection").click();
  await page.getByRole("checkbox", { name: "Repairs: no issues" }).click();
});

test("a double tap on Review does not submit", async ({ page }) => {
  await getButton(page, "Review").dblclick({ delay: 60 });

  await getButton(page, "Submit inspection").click({ trial: true });
  await expect(page.getByText("After this, only an admin can reopen it.")).toBeVisible();
});

test("a double tap on a finding's Done stays on the review", async ({ page }) => {
  await getButton(page, "Add finding to Seams").click();
  await page.getByRole("radio", { name: "High" }).click();
  await getButton(page, "Done").click();
  await getButton(page, "Review").click();
  await page.getByText("Finding 1 has no photo").click();

  await getButton(page, "Done").dblclick({ delay: 60 });

  await getButton(page, "Submit inspection").click({ trial: true });
  await expect(page.getByText("After this, only an admin can reopen it.")).toBeVisible();
});
