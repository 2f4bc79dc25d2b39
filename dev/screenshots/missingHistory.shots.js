import { getButton } from "../../tests/e2e/support/camera";
import { expect, test } from "./support/fixtures";

test("a draft in a project whose history has not loaded", async ({
  page,
  phone,
  org,
  captureState,
}) => {
  await page.route(/\/sync\?/, (route) => route.abort());
  await phone.signIn(org.users.inspector);
  await expect(page.getByText(org.project.name)).toBeVisible();
  await phone.setOffline(true);

  await page.getByText(org.project.name).click();
  await expect(page.getByText("This project isn't on your phone yet")).toBeVisible();
  await captureState("empty");

  await getButton(page, "New inspection").click();
  await getButton(page, "Add finding to Seams").click();
  await page.getByRole("radio", { name: "Open lap" }).click();
  await page.getByRole("radio", { name: "High" }).click();
  await getButton(page, "Done").click();
  await expect(getButton(page, "Review")).toBeVisible();
  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  await expect(page.getByText(/^Earlier work on this project/)).toBeVisible();
  await captureState("with-draft");

  await page.unrouteAll();
  const batchReply = page.waitForResponse((reply) => reply.url().endsWith("/sync/batch"));
  await phone.setOffline(false);
  expect((await batchReply).status()).toBe(200);
  await expect(page.getByText(/^Earlier work on this project/)).toBeHidden();
});
