import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";

const LATITUDES = [41.87811, 41.87841, 41.87871];

test("an inspection made offline reaches a viewer through its link, with located photos", async ({
  page,
  phone,
  secondPhone,
  org,
  server,
}) => {
  await phone.launchApp();
  await signInWithCode(page, server, org.users.inspector);
  await page.getByText(org.project.name).click();
  await phone.setOffline(true);

  await getButton(page, "New inspection").click();
  await getButton(page, "Add finding to Seams").click();
  await page.getByRole("radio", { name: "Open lap" }).click();
  await page.getByRole("radio", { name: "High" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Open for six feet east of RTU-3.");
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

  await phone.launchApp();
  await getButton(page, "Done").click();
  await getButton(page, "Review").click();
  await getButton(page, "Submit inspection").click();
  await expect(page.getByText("3 of 3 photos still uploading")).toBeVisible();
  await phone.setOffline(false);
  await expect(page.getByText("Locked")).toBeVisible();
  const message = await phone.waitForSharedText(() => getButton(page, "Share link").click());

  await secondPhone.signIn(org.users.viewer, { url: message.split("\n").at(-1) });
  await expect(secondPhone.page.getByText("Open for six feet east of RTU-3.")).toBeVisible();
  for (const lat of LATITUDES) {
    const photo = secondPhone.page.getByRole("button", { name: `${lat}, -87.62980` });
    await photo.scrollIntoViewIfNeeded();
    await expect(photo).toContainText(`${lat}, -87.62980`);
    await expect(photo.locator("img").last()).not.toHaveJSProperty("naturalWidth", 0);
  }
});
