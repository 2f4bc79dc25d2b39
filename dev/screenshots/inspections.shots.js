import { getButton, openDraftInspection } from "../../tests/e2e/support/camera";
import { expect, getTestLogin, test } from "./support/fixtures";

test("projects and the inspection editor", async ({ page, phone, captureState }) => {
  await phone.signIn(getTestLogin("inspector"));
  await expect(page.getByText("2 high")).toHaveCount(2);
  await captureState("projects");

  await page.getByText("Northgate Distribution").click();
  await expect(page.getByText("Storm inspection")).toBeVisible();
  await captureState("tab");
  await captureState("tab", { variants: ["light-820"] });

  await page.getByText("Leak inspection").click();
  await expect(getButton(page, "Review")).toBeVisible();
  await captureState("editor");
  await captureState("editor-large-text", { textScale: 2 });

  await page.getByRole("button", { name: "Open lap" }).click();
  await expect(page.getByText("What did you find?")).toBeVisible();
  await captureState("finding");

  await phone.setOffline(true);
  await page.getByRole("button", { name: "Extent" }).click();
  await page.getByRole("radio", { name: "sq ft" }).click();
  await page.getByLabel("How much?").fill(`12'6" x 8`);
  await captureState("extent");
  await getButton(page, "Save extent").click();
  await getButton(page, "Done").click();

  await getButton(page, "Add finding to Repairs").click();
  await page.getByRole("radio", { name: "Patch lifting" }).click();
  await getButton(page, "Done").click();
  await getButton(page, "Review").click();
  await expect(page.getByText("needs a severity")).toBeVisible();
  await captureState("review");
  await page.getByLabel("Membrane", { exact: true }).selectOption({ label: "EPDM" });
  await page.getByLabel("Insurance claim number").click();
  await captureState("review-details", { variants: ["light-390", "dark-390"] });

  await page.getByText("needs a severity").click();
  await page.getByRole("radio", { name: "Low" }).click();
  await getButton(page, "Done").click();
  await getButton(page, "Submit inspection").click();
  await expect(getButton(page, "Share link")).toBeVisible();
  await captureState("submitted-offline");
});

test("a new project with a long name", async ({ page, phone, server, captureState }) => {
  const name = "Saint Bartholomew's Regional Medical Center, East Pavilion and Parking Structure";
  const org = await server.createOrg({ projects: [{ name }] });
  await phone.signIn(org.users.inspector);
  await expect(page.getByText(name)).toBeVisible();
  await captureState("projects-large-text", { textScale: 2 });

  await page.getByRole("searchbox").fill("stadium");
  await captureState("projects-no-match");
  await getButton(page, "Show all projects").click();
  await phone.setOffline(true);
  await captureState("projects-offline");
  await phone.setOffline(false);

  await page.getByText(name).click();
  await expect(page.getByText("No inspections yet")).toBeVisible();
  await captureState("tab-empty");
  await getButton(page, "Project details").click();
  await captureState("project-details");
  await getButton(page, "Close").click();

  await getButton(page, "New inspection").click();
  await expect(getButton(page, "Review")).toBeVisible();
  await captureState("editor-empty");
});

test("no projects", async ({ page, phone, server, captureState }) => {
  const org = await server.createOrg({ projects: [] });
  await page.route(/\/projects\?/, () => {});
  await phone.signIn(org.users.inspector);
  await expect(page.getByLabel("Loading")).toBeVisible();
  await captureState("projects-loading");

  await page.unrouteAll();
  await phone.launchApp();
  await expect(page.getByText("No projects assigned yet")).toBeVisible();
  await captureState("projects-empty");
});

test("closed project", async ({ page, phone, server, captureState }) => {
  const org = await server.createOrg({ projects: [{ status: "closed" }] });
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await expect(page.getByText(/^No inspections/)).toBeVisible();
  await captureState("tab-closed-project");
});

test("300 findings and a full-length note", async ({ page, phone, org, server, captureState }) => {
  const api = await server.createApiClient(org.users.inspector);
  const longNote = "The lap is open east of RTU-3, and the insulation under it is wet. "
    .repeat(40)
    .slice(0, 2000);
  const findings = Array.from({ length: 300 }, (_, index) => ({
    defectType: ["open_seam", "fishmouth"][index % 2],
    severity: ["high", "medium", "low"][index % 3],
    note: index === 0 ? longNote : "",
  }));
  await api.createInspection(org.project, { state: "draft", findings });
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await page.getByText("Roof inspection").click();
  await expect(getButton(page, "Review")).toBeVisible();
  await captureState("editor-300-findings");

  await page.getByRole("button", { name: /^1 Open lap/ }).click();
  await page.getByText("0 characters left").scrollIntoViewIfNeeded();
  await captureState("finding-long-note");

  await getButton(page, "Done").click();
  await getButton(page, "Review").click();
  await expect(getButton(page, "Submit inspection")).toBeVisible();
  await captureState("review-300-findings");

  await getButton(page, "Submit inspection").click();
  await page
    .getByRole("heading", { name: "Findings", exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await captureState("report-long-note");
});

test("failed save and read-only editor", async ({ page, phone, org, server, captureState }) => {
  const api = await server.createApiClient(org.users.inspector);
  await openDraftInspection(phone, server, org);
  await expect(getButton(page, "Review")).toBeVisible();
  await phone.updateSettings({ isDatabaseFull: true });
  await page.getByRole("checkbox", { name: "Seams: no issues" }).click();
  await expect(page.getByText("Your last change isn't saved.")).toBeVisible();
  await captureState("editor-save-failed");

  await phone.updateSettings({ isDatabaseFull: false });
  await getButton(page, "Try again").click();
  const getStoredDraft = async () => (await api.pullProject(org.project.id)).inspections[0];
  await expect.poll(getStoredDraft).toMatchObject({ noIssueCategories: ["seam"] });
  await api.pushRecord("inspection", { ...(await getStoredDraft()), state: "submitted" });
  await expect(getButton(page, "View report")).toBeVisible();
  await captureState("editor-submitted-elsewhere");
});
