import { getButton } from "../../tests/e2e/support/camera";
import { goBack } from "../../tests/e2e/support/roof";
import { expect, getTestLogin, test } from "./support/fixtures";

test("on a roof", async ({ page, phone, captureState }) => {
  await phone.signIn(getTestLogin("inspector"));
  await page.getByText("Harbor Point Medical").click();
  await expect(getButton(page, "Project details")).toBeVisible();
  await goBack(page);
  await expect(page.getByText("You're here")).toBeVisible();
  await expect(page.getByText(/Inspected /)).toBeVisible();
  await captureState("on-a-roof");
  await captureState("on-a-roof-large-text", { textScale: 2, variants: ["light-390"] });

  await getButton(page, "New project").click();
  await expect(page.getByText("This roof may already be in Parapet.")).toBeVisible();
  await captureState("new-project");

  await goBack(page);
  await page.getByText("Harbor Point Medical").click();
  await page.getByRole("tab", { name: "Photos" }).click();
  await getButton(page, /^Select, /)
    .first()
    .click();
  await page
    .getByRole("checkbox", { name: /^Photo,/ })
    .first()
    .click();
  await getButton(page, "Move").click();
  await captureState("move-photos");
});

test("two roofs, and a project's details", async ({ page, phone, server, captureState }) => {
  const details = {
    name: "Keystone Building 1",
    customer_name: "Keystone Properties",
    contact_name: "Lee Park",
    contact_phone: "(312) 555-0100",
    access_notes: "Roof hatch in the north stairwell. Gate code 4471.",
  };
  const org = await server.createOrg({
    projects: [details, { name: "Keystone Building 2", lat: 41.8787 }],
  });
  await phone.signIn(org.users.inspector);
  await expect(page.getByText("Which roof are you on?")).toBeVisible();
  await captureState("two-roofs");

  await page.getByText(details.name).click();
  await getButton(page, "Project details").click();
  await captureState("details");
  await captureState("details-large-text", { textScale: 2, variants: ["light-390"] });
  await getButton(page, "Edit").click();
  await expect(page.getByRole("textbox", { name: "Project name" })).toBeVisible();
  await captureState("editor");
  await page.getByText("Site position").click();
  await captureState("position");
});
