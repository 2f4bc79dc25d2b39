import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, phone, org }) => {
  await phone.signIn(org.users.estimator);
  await page.getByText(org.project.name).click();
  await getButton(page, "New takeoff").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Section B re-roof");
  await getButton(page, "Add area").click();
  await page.getByRole("radio", { name: "Main field" }).click();
  await page.getByLabel("Quantity").pressSequentially("120");
  await getButton(page, "Feet").click();
  await page.keyboard.type("6");
  await getButton(page, "Times").click();
  await page.keyboard.type("80");
  await expect(page.getByText("= 9,640 sq ft")).toBeVisible();
  await getButton(page, "Done").click();
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
});

test("acceptance check 10: the open takeoff reopens after a restart", async ({ page, phone }) => {
  await phone.launchApp();

  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Section B re-roof");
  await expect(page.getByText("96.4 squares")).toBeVisible();
});

test("the CSV export has the total that the editor shows", async ({ page, phone }) => {
  await getButton(page, "Export").click();
  const { bytes } = await phone.waitForSharedFile(() => getButton(page, "CSV file").click());
  expect(bytes.toString()).toMatch(/Main field.*,9640/);
});

test("a viewer opens the final takeoff from its link", async ({
  page,
  phone,
  secondPhone,
  org,
}) => {
  await getButton(page, "Mark final").click();
  await getButton(page, "Confirm as final").click();
  const message = await phone.waitForSharedText(() => getButton(page, "Share link").click());

  await secondPhone.signIn(org.users.viewer, { url: message.split("\n").at(-1) });

  await expect(secondPhone.page.getByText("96.4 squares")).toBeVisible();
});
