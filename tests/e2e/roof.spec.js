import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { dragPointer, getPointIn } from "./support/gestures";
import { drawRoof, typeSides } from "./support/roof";

test.beforeEach(async ({ page, phone, org }) => {
  await phone.updateSettings({ lat: org.project.lat, lng: org.project.lng });
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await expect(page.getByText("Outline the roof")).toBeVisible();
  await phone.setOffline(true);
});

test("a roof drawn offline reaches a viewer", async ({ page, phone, secondPhone, org }) => {
  await drawRoof(page);
  await expect(page.getByText("1 drain", { exact: true })).toBeVisible();

  await phone.setOffline(false);
  await secondPhone.signIn(org.users.viewer);
  await secondPhone.page.getByText(org.project.name).click();
  await secondPhone.page.getByText("2 sections · 49,920 sq ft").click();

  await expect(secondPhone.page.getByText("TPO · 47,520 sq ft")).toBeVisible();
  await expect(secondPhone.page.getByText("PVC · 2,400 sq ft")).toBeVisible();
  await expect(getButton(secondPhone.page, "Edit")).toBeHidden();
});

test("a corner dragged across a side is refused until it is undone", async ({ page }) => {
  await page.getByText("Outline the roof").click();
  await getButton(page, "Outline a section").click();
  await typeSides(page, [100, 60]);
  await getButton(page, "Corner 2").hover();
  const [start, end] = await Promise.all(
    ["Corner 2", "Corner 3"].map((name) => getPointIn(getButton(page, name))),
  );

  // In a browser, a drag starts only if its first step stays within the handle.
  await dragPointer(page, start, { x: end.x - 60, y: end.y + 30 });

  await expect(page.getByText(/Two sides cross/)).toBeVisible();
  await expect(getButton(page, "Done")).toBeDisabled();
  await getButton(page, "Undo").click();
  const area = page.getByText("6,000 sq ft", { exact: true });
  await expect(area.filter({ visible: true })).toBeVisible();
});
