import { getButton } from "../../tests/e2e/support/camera";
import { openFinding } from "../../tests/e2e/support/microphone";
import { expect, test } from "./support/fixtures";

test("correcting an inspection", async ({ page, phone, org, captureState }) => {
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await getButton(page, "New inspection").click();
  await getButton(page, "Review").click();
  await page.getByRole("radio", { name: "Poor" }).click();
  await getButton(page, "Submit inspection").click();
  await expect(getButton(page, "Submit anyway")).toBeVisible();
  await captureState("nothing-inspected");
  await getButton(page, "Cancel").click();
  await page.getByText("will show as not inspected").click();

  await page.getByRole("checkbox", { name: "Seams: no issues" }).click();
  await getButton(page, "Add finding to Repairs").click();
  await getButton(page, "More").click();
  await page.getByRole("radio", { name: "Other" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Loose lightning cable");
  await page.getByRole("radio", { name: "High" }).click();
  await captureState("other-title");
  await page.getByText("Listed under").click();
  await captureState("move");
  await page.getByRole("radio", { name: "Damage" }).click();
  await getButton(page, "Done").click();
  await expect(getButton(page, "Review")).toBeVisible();
  await captureState("section-icons");
});

test("a reopened inspection", async ({ page, phone, org, server, captureState }) => {
  const inspectorApi = await server.createApiClient(org.users.inspector);
  const { id } = await inspectorApi.createInspection(org.project, { state: "submitted" });
  const adminApi = await server.createApiClient(org.users.admin);
  await adminApi.http.post(`/reports/${id}/reopen`, { reason: "Add the north drains" });

  await phone.signIn(org.users.inspector);
  await expect(page.getByText("1 reopened")).toBeVisible();
  await captureState("reopened-project");
  await page.getByRole("button", { name: /^Notifications/ }).click();
  await expect(page.getByText(/Add the north drains/)).toBeVisible();
  await captureState("reopened-inbox");
});

test("deleting a finding", async ({ page, phone, org, server, captureState }) => {
  await openFinding({ phone, server, org }, { defectType: "open_seam" });
  await getButton(page, "Hold to dictate").click();
  await expect(getButton(page, "Delete finding")).toBeDisabled();
  await getButton(page, "Delete finding").scrollIntoViewIfNeeded();
  await captureState("delete-while-recording");

  await getButton(page, "Stop and save").click();
  await getButton(page, "Delete finding").click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await captureState("deleted", { variants: ["light-390"] });
});
