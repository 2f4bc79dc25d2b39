import { getButton } from "../../tests/e2e/support/camera";
import { expect, getTestLogin, test } from "./support/fixtures";

test("daily report", async ({ page, phone, captureState }) => {
  await phone.signIn(getTestLogin("foreman"));
  await page.getByText("Northgate Distribution").click();
  await expect(page.getByText("Submitted", { exact: true })).toBeVisible();
  await captureState("tab");

  await phone.setOffline(true);
  await getButton(page, "New daily report").click();
  await expect(getButton(page, "Copy last report")).toBeVisible();
  await captureState("editor-empty");

  await getButton(page, "Copy last report").click();
  await page
    .getByRole("textbox", { name: "Work completed" })
    .fill("Tore off and dried in 32 squares on section B. Night seal in place.");
  await page
    .getByLabel(/^Quantity of/)
    .first()
    .fill("4 or 5");
  await page
    .getByText("Enter a quantity as a number.")
    .evaluate((error) => error.scrollIntoView({ block: "center" }));
  await captureState("material-invalid");
  await page
    .getByLabel(/^Quantity of/)
    .first()
    .fill("4");
  await captureState("editor");
  await captureState("editor-large-text", { textScale: 2 });

  await getButton(page, "Add crew").click();
  await page.getByLabel("People").fill("240");
  await captureState("crew-line-invalid");
  await page.getByLabel("People").fill("3");
  await getButton(page, "Done").click();

  await page.getByRole("radio", { name: "Cloudy" }).click();
  await page.getByRole("radio", { name: "Yes" }).click();
  await getButton(page, "Delete draft").scrollIntoViewIfNeeded();
  await captureState("editor-end");

  await getButton(page, "Review").click();
  await expect(page.getByText("Crew: No trade")).toBeVisible();
  await captureState("review");

  await page.getByText("Crew: No trade").click();
  await page.getByRole("radio", { name: "Labourers" }).click();
  await page.getByLabel("People").fill("2");
  await getButton(page, "Done").click();
  await getButton(page, "Review").click();
  await getButton(page, "Submit report").click();
  await expect(getButton(page, "Share link")).toBeVisible();
  await captureState("report");
});

test("no daily reports", async ({ page, phone, org, captureState }) => {
  await phone.signIn(org.users.foreman);
  await page.getByText(org.project.name).click();
  await expect(page.getByText("No daily reports yet")).toBeVisible();
  await captureState("tab-empty");
});
