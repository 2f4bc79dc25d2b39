import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { goBack } from "./support/roof";

const LATITUDES = [41.95011, 41.95041];

async function takeFirstPhoto(page, projectName) {
  await getButton(page, `Take photos at ${projectName}`).click();
  await getButton(page, "Take photo").click();
  await expect(page.getByText("1 photo saved")).toBeVisible();
}

test("a project made offline reaches an admin with its inspection and photos", async ({
  page,
  phone,
  secondPhone,
  org,
}) => {
  await phone.updateSettings({ lat: LATITUDES[0] });
  await phone.signIn(org.users.inspector);
  await expect(page.getByText(org.project.name)).toBeVisible();
  await phone.setOffline(true);

  await getButton(page, "New project").click();
  await page.getByRole("textbox", { name: "Project name" }).fill("Dock 4");
  await expect(page.getByText(`${LATITUDES[0]}° N`)).toBeVisible();
  await getButton(page, "Create project").dblclick();
  await getButton(page, "New inspection").click();
  await getButton(page, "Add finding to Seams").click();
  await page.getByRole("radio", { name: "Open lap" }).click();
  await page.getByRole("radio", { name: "High" }).click();
  await getButton(page, "Add photos").click();
  await getButton(page.getByRole("dialog"), "Take photos").click();
  for (const [index, lat] of LATITUDES.entries()) {
    await phone.updateSettings({ lat });
    await expect(page.getByText(`${lat}° N`)).toBeVisible();
    await getButton(page, "Take photo").click();
    await expect(page.getByText(new RegExp(`^${index + 1} photos? saved$`))).toBeVisible();
  }
  await getButton(page, "Done").click();
  await expect(page.getByRole("textbox", { name: "Note" })).toBeVisible();
  await getButton(page, "Done").click();
  await getButton(page, "Review").click();
  await getButton(page, "Submit inspection").click();
  await expect(page.getByText("2 of 2 photos still uploading")).toBeVisible();

  await phone.launchApp();
  await phone.setOffline(false);
  await expect(page.getByText("Locked").last()).toBeVisible();
  const message = await phone.waitForSharedText(() => getButton(page, "Share link").click());

  await secondPhone.signIn(org.users.admin, { url: message.split("\n").at(-1) });
  for (const lat of LATITUDES) {
    const photo = secondPhone.page.getByRole("button", { name: `${lat}, -87.62980` });
    await photo.scrollIntoViewIfNeeded();
    await expect(photo.locator("img").last()).not.toHaveJSProperty("naturalWidth", 0);
  }
});

test("the first photo of the roof underfoot takes two taps, among 120 projects", async ({
  page,
  phone,
  server,
}) => {
  const projects = Array.from({ length: 119 }, (_, index) => ({
    name: `Building ${index}`,
    lat: 42 + index / 100,
  }));
  const org = await server.createOrg({ projects: [...projects, { name: "Warehouse" }] });
  await phone.signIn(org.users.inspector);

  await takeFirstPhoto(page, "Warehouse");
});

test("a photo moved offline reaches the other project with its file", async ({
  page,
  phone,
  secondPhone,
  server,
}) => {
  const org = await server.createOrg({
    projects: [{ name: "Warehouse" }, { name: "Annex", lat: 42 }],
  });
  await phone.signIn(org.users.inspector);
  await expect(page.getByText("Annex")).toBeVisible();
  await phone.setOffline(true);
  await takeFirstPhoto(page, "Warehouse");
  await getButton(page, "Done").click();

  await page.getByText("Warehouse").first().click();
  await page.getByRole("tab", { name: "Photos" }).click();
  await page
    .getByRole("button", { name: /^Photo\b/ })
    .first()
    .click();
  await getButton(page, "Photo options").click();
  await page.getByText("Move to another project").click();
  await page.getByRole("dialog").getByText("Annex").click();
  await expect(page.getByText("Moved 1 photo to Annex.")).toBeVisible();
  await phone.setOffline(false);

  await secondPhone.signIn(org.users.admin);
  const cover = secondPhone.page.getByRole("button", { name: /^Annex/ }).locator("img");
  await expect(cover.last()).toBeVisible();
  await expect(cover.last()).not.toHaveJSProperty("naturalWidth", 0);
});

test("leaving New project asks before it discards typed text", async ({ page, phone, org }) => {
  const nameField = page.getByRole("textbox", { name: "Project name" });
  await phone.signIn(org.users.inspector);
  await getButton(page, "New project").click();
  await nameField.fill("Dock 4");

  await goBack(page);
  await getButton(page, "Keep editing").click();
  await expect(nameField).toHaveValue("Dock 4");
  await goBack(page);
  await getButton(page, "Leave").click();

  await expect(nameField).toBeHidden();
});
