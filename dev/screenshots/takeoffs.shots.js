import { getButton } from "../../tests/e2e/support/camera";
import { expect, getTestLogin, test } from "./support/fixtures";

test("final takeoff", async ({ page, phone, captureState }) => {
  await phone.signIn(getTestLogin("estimator"));
  await page.getByText("Northgate Distribution").click();
  await expect(page.getByText("Section B re-roof")).toBeVisible();
  await captureState("tab");

  await page.getByText("Section B re-roof").click();
  await expect(getButton(page, "Share link")).toBeVisible();
  await captureState("report");
});

test("takeoff editor", async ({ page, phone, captureState }) => {
  await phone.signIn(getTestLogin("estimator"));
  await page.getByText("Northgate Distribution").click();
  await expect(page.getByText("Section B re-roof")).toBeVisible();
  await phone.setOffline(true);
  await getButton(page, "New takeoff").click();
  await expect(page.getByText("Start from an inspection")).toBeVisible();
  await captureState("editor-empty");

  await page.getByRole("textbox", { name: "Name" }).fill("Storm repairs");
  await page.getByText("Start from an inspection").click();
  await page.getByRole("button", { name: "Storm inspection" }).click();
  await getButton(page, "Add area").click();
  await page.getByRole("radio", { name: "Main field" }).click();
  await page.getByLabel("Quantity").fill(`150' x 86' 6"`);
  await captureState("line");
  await getButton(page, "Done").click();
  await expect(getButton(page, "Undo")).toBeHidden();
  await page.getByText("Totals by label").evaluate((label) => label.scrollIntoView(false));
  await captureState("editor");
  await captureState("editor-large-text", { textScale: 2 });

  await getButton(page, "Add length").click();
  await page.getByLabel("Quantity").fill("5-2");
  await captureState("line-ambiguous");
  await getButton(page, "Done").click();
  await getButton(page, "Mark final").click();
  await expect(getButton(page, "Confirm as final")).toBeVisible();
  await captureState("review");
});

test("lines from the roof", async ({ page, phone, captureState }) => {
  await phone.signIn(getTestLogin("estimator"));
  await page.getByText("Northgate Distribution").click();
  await expect(page.getByText("Section B re-roof")).toBeVisible();
  await phone.setOffline(true);
  await getButton(page, "New takeoff").click();
  await page.getByText("Start from the roof").click();
  await expect(page.getByText("The roof is in this takeoff")).toBeAttached();
  await page.getByText("Totals by label").evaluate((label) => label.scrollIntoView(false));
  await captureState("from-roof");

  await getButton(page, "Export").click();
  await captureState("export");
});

test("no takeoffs", async ({ page, phone, org, captureState }) => {
  await phone.signIn(org.users.estimator);
  await page.getByText(org.project.name).click();
  await expect(page.getByText("No takeoffs yet")).toBeVisible();
  await captureState("tab-empty");
});
