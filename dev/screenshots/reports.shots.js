import { getButton } from "../../tests/e2e/support/camera";
import { expect, getTestLogin, test } from "./support/fixtures";

test("report view", async ({ page, phone, captureState }) => {
  await phone.signIn(getTestLogin("admin"));
  await page.getByText("Northgate Distribution").click();
  await page.getByText("Storm inspection").click();
  await expect(getButton(page, "Share link")).toBeVisible();
  await captureState("top");
  await captureState("top-large-text", { textScale: 2 });

  await page
    .getByRole("heading", { name: "Findings", exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await captureState("findings");

  await getButton(page, "More actions").click();
  await captureState("menu");
  await getButton(page, "Reopen for changes").click();
  await captureState("reopen");
  await getButton(page, "Cancel").click();

  await page.getByRole("button", { name: /comments?$/ }).click();
  await page.getByLabel("Comment", { exact: true }).fill("The crew can be there on Tuesday.");
  await captureState("comments");
});

test("links that cannot open", async ({ page, phone, org, server, captureState }) => {
  const url = server.getReportUrl(org.id);
  await phone.signIn(org.users.viewer, { url });
  await expect(page.getByText("This report isn't available")).toBeVisible();
  await captureState("link-not-available");

  await phone.setOffline(true);
  await expect(page.getByText("This report isn't on your phone yet")).toBeVisible();
  await captureState("link-offline");

  await phone.openLink(url.slice(0, -6));
  await expect(page.getByText("This link is damaged")).toBeVisible();
  await captureState("link-damaged");
});
