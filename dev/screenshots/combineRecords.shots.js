import { randomUUID } from "node:crypto";

import { createProjection } from "../../domain/roofPlan/roofPlan";
import { getButton } from "../../tests/e2e/support/camera";
import { editFindingOffline } from "../../tests/e2e/support/conflicts";
import { goBack, outlineSection } from "../../tests/e2e/support/roof";
import { expect, test } from "./support/fixtures";

async function openConflict(page, mainActionLabel = "Combine") {
  await getButton(page, "View").click();
  await expect(getButton(page, mainActionLabel)).toBeVisible();
}

test("a roof drawn on two phones", async ({ page, phone, server, org, captureState }) => {
  const api = await server.createApiClient(org.users.foreman);
  const { unprojectPoint } = createProjection(org.project);
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await page.getByText("Outline the roof").click();
  await phone.setOffline(true);
  await outlineSection(page, {
    shape: "L shape",
    sides: [180, 80, 96, 120],
    name: "Warehouse",
    membrane: "TPO",
  });
  const corners = [
    { x: -30, y: -25 },
    { x: 30, y: -25 },
    { x: 30, y: 25 },
    { x: -30, y: 25 },
  ];
  await api.pushRecord("roof", {
    projectId: org.project.id,
    sections: [
      {
        id: randomUUID(),
        name: "Warehouse",
        membraneType: "tpo",
        installYear: 2016,
        outlineSource: "walked",
        outline: corners.map(unprojectPoint),
      },
    ],
    landmarks: [
      { id: randomUUID(), kind: "rooftop_unit", label: "RTU-3", ...unprojectPoint({ x: 9, y: 0 }) },
    ],
  });
  await phone.setOffline(false);
  await expect(getButton(page, "View")).toBeVisible();
  await captureState("roof-notice");

  await openConflict(page);
  await captureState("roof");
  await captureState("roof-large-text", { textScale: 2, variants: ["light-390"] });
});

test("a project's details", async ({ page, phone, server, org, captureState }) => {
  const api = await server.createApiClient(org.users.admin);
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await getButton(page, "Project details").click();
  await getButton(page, "Edit").click();
  await phone.setOffline(true);
  await page.getByRole("textbox", { name: "Customer" }).fill("Keystone Properties");
  await page.getByRole("textbox", { name: "Site contact" }).fill("Lee Park");
  await getButton(page, "Done").click();
  const [project] = (await api.http.get("/projects")).projects;
  await api.pushRecord("project", {
    ...project,
    customerName: "Keystone Property Group",
    accessNotes: "Roof hatch in the north stairwell. Gate code 4471.",
  });
  await phone.setOffline(false);
  await expect(getButton(page, "View")).toBeVisible();
  await captureState("project-notice");

  await openConflict(page);
  await captureState("project");
});

test("a repair report", async ({ page, phone, server, org, captureState }) => {
  const api = await server.createApiClient(org.users.foreman);
  const { findings } = await api.createInspection(org.project, {
    findings: [{ defectType: "open_seam" }, { category: "damage", defectType: "puncture" }],
  });
  const now = new Date().toISOString();
  const buildItem = ({ id: defectId }, outcome) => ({
    id: randomUUID(),
    defectId,
    outcome,
    recordedAt: now,
  });
  const draft = await api.pushRecord("repairReport", {
    projectId: org.project.id,
    startedAt: now,
    items: [buildItem(findings[0], "temporary")],
  });
  await phone.signIn(org.users.foreman, { url: server.getReportUrl(draft.id) });
  await page.getByRole("button", { name: /Open lap ?Temporary/ }).click();
  await phone.setOffline(true);
  await page.getByRole("radio", { name: "Repaired", exact: true }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Cut out, dried and patched.");
  await getButton(page, "Done").click();
  await api.pushRecord("repairReport", {
    ...draft,
    items: [{ ...draft.items[0], outcome: "deferred" }, buildItem(findings[1], "repaired")],
  });
  await phone.setOffline(false);

  await openConflict(page);
  await captureState("repair-report");
});

test("a draft deleted elsewhere", async ({ page, phone, server, org, captureState }) => {
  const { editOnServer } = await editFindingOffline({ phone, server, org });
  await goBack(page);
  await editOnServer({ deletedAt: new Date().toISOString() });
  await phone.setOffline(false);

  await openConflict(page, "Restore");
  await captureState("deleted");
});

test("a draft submitted elsewhere", async ({ page, phone, server, org, captureState }) => {
  const { editOnServer } = await editFindingOffline({ phone, server, org });
  await goBack(page);
  await editOnServer({ state: "submitted", submittedAt: new Date().toISOString() });
  await phone.setOffline(false);

  await openConflict(page, "Discard");
  await captureState("submitted");
});
