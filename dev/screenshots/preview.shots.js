import { expect, test } from "./support/fixtures";

test("desktop preview", async ({ phone, captureState }) => {
  const { page } = phone;
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("/");

  await page.getByRole("button", { name: "Inspector" }).click();

  const app = page.getByTitle("Parapet app").contentFrame();
  await expect(app.locator("img").nth(1)).toBeVisible();
  await captureState("desktop", { variants: ["light-1280", "dark-1280"] });
});
