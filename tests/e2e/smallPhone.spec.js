import { getButton, openDraftInspection } from "./support/camera";
import { expect, test } from "./support/fixtures";

test("a notice does not cover the camera's controls on a small phone", async ({
  page,
  phone,
  server,
  org,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.updateSettings({ locationPermission: "denied" });
  await openDraftInspection(phone, server, org);
  await getButton(page, "Take photos").click();
  await expect(page.getByText("Location is off.")).toBeVisible();

  await getButton(page, "Zoom in").click();

  await expect(getButton(page, "Zoom out")).toBeEnabled();
  await getButton(page, "Choose from library").click({ trial: true });
});
