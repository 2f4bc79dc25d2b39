import { randomUUID } from "node:crypto";

import { getButton, openPhotosTab } from "../../tests/e2e/support/camera";
import { editFindingOffline } from "../../tests/e2e/support/conflicts";
import { openRepairs } from "../../tests/e2e/support/repairs";
import { outlineSection } from "../../tests/e2e/support/roof";
import { getToday } from "../../utils/formatDate";
import { expect, test } from "./support/fixtures";

test("conflict copy", async ({ page, phone, server, org, captureState }) => {
  const { editOnServer } = await editFindingOffline({ phone, server, org });
  await editOnServer();
  await phone.setOffline(false);
  await expect(getButton(page, "View")).toBeVisible();
  await captureState("notice");

  await getButton(page, "View").click();
  await expect(getButton(page, "Combine")).toBeVisible();
  await captureState("copy");
  await captureState("copy-large-text", { textScale: 2, variants: ["dark-320"] });

  await getButton(page, "More").click();
  await captureState("more");
  await getButton(page, "Discard my version").click();
  await expect(getButton(page, "Discard mine")).toBeVisible();
  await captureState("discard");
});

test("rejected record", async ({ page, phone, server, org, captureState }) => {
  await editFindingOffline({ phone, server, org });
  const error = { code: "validation_failed", fields: { "inspection.findings.0.note": [] } };
  const json = { results: [{ status: 422, body: { error } }], coveredRanges: [] };
  await page.route("**/sync/batch", (route) => route.fulfill({ json }));
  await phone.setOffline(false);

  await getButton(page, "View").click();
  await expect(getButton(page, "Fix it")).toBeVisible();
  await captureState("rejection");
});

test("photo conflict", async ({ page, phone, server, org, captureState }) => {
  const api = await server.createApiClient(org.users.inspector);
  const photo = await api.uploadPhoto(org.project);
  await phone.signIn(org.users.inspector);
  await openPhotosTab(page, org.project);
  await page.getByRole("button", { name: /^Photo,/ }).click();
  await getButton(page, "Add a caption").click();
  await page.getByRole("textbox").fill("Open lap east of RTU-3");
  await phone.setOffline(true);
  await getButton(page, "Save caption").click();
  await page.getByRole("link", { name: `${org.project.name}, back` }).click();
  await api.pushRecord("photo", { ...photo, caption: "Seam at the north drain" });
  await phone.setOffline(false);
  await expect(getButton(page, "View")).toBeVisible();
  await captureState("photo-notice");

  await getButton(page, "View").click();
  await expect(getButton(page, "Combine")).toBeVisible();
  await captureState("photo");
});

test("daily report conflict", async ({ page, phone, server, org, captureState }) => {
  const api = await server.createApiClient(org.users.foreman);
  await phone.signIn(org.users.foreman);
  await page.getByText(org.project.name).click();
  await phone.setOffline(true);
  await getButton(page, "New daily report").click();
  await page.getByRole("textbox", { name: "Work completed" }).fill("Dried in section B.");
  await api.pushRecord("dailyReport", {
    projectId: org.project.id,
    state: "draft",
    date: getToday("America/Chicago"),
    workCompleted: "Tore off section A.",
    crew: [{ trade: "Roofers", headcount: 6, hours: 8 }],
  });
  await phone.setOffline(false);
  await expect(getButton(page, "View")).toBeVisible();
  await captureState("daily-report-notice");

  await getButton(page, "View").click();
  await expect(getButton(page, "Combine")).toBeVisible();
  await captureState("daily-report");
});

test("undone submission", async ({ page, phone, server, org, captureState }) => {
  const api = await server.createApiClient(org.users.foreman);
  const draft = await api.pushRecord("dailyReport", {
    projectId: org.project.id,
    date: getToday("America/Chicago"),
    workCompleted: "Tore off section A.",
    crew: [{ trade: "Roofers", headcount: 6, hours: 8 }],
  });
  await phone.signIn(org.users.foreman);
  await page.getByText(org.project.name).click();
  await page.getByText("Tore off section A.").click();
  await phone.setOffline(true);
  await page.getByRole("radio", { name: "Cloudy" }).click();
  await page.getByRole("radio", { name: "Yes" }).last().click();
  await getButton(page, "Review").click();
  await getButton(page, "Submit report").click();
  await expect(getButton(page, "Share link")).toBeVisible();
  const photo = await api.uploadPhoto(org.project);
  await api.pushRecord("dailyReport", {
    ...draft,
    crew: [{ ...draft.crew[0], headcount: 8 }],
    materials: [{ name: "TPO", qty: 14, unit: "rolls" }],
    isRoofWatertight: false,
    photoIds: [photo.id],
  });
  for (let index = 0; index < 2; index += 1) {
    await page.getByLabel(/back$/i).filter({ visible: true }).click();
  }
  await phone.setOffline(false);
  await expect(getButton(page, "View")).toBeVisible();
  await captureState("not-submitted");

  await getButton(page, "View").click();
  await page.getByRole("radio", { name: /^No, In the project/ }).click();
  await captureState("combine");
});

test("two roofs", async ({ page, phone, server, org, captureState }) => {
  const api = await server.createApiClient(org.users.foreman);
  const { id: projectId, lat, lng } = org.project;
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await page.getByText("Outline the roof").click();
  await phone.setOffline(true);
  const section = { name: "Warehouse", shape: "Rectangle", sides: [60, 40], membrane: "TPO" };
  await outlineSection(page, section);
  const outline = [
    { lat, lng },
    { lat, lng: lng + 0.0003 },
    { lat: lat + 0.0002, lng },
  ];
  await api.pushRecord("roof", {
    projectId,
    sections: [{ id: randomUUID(), name: "Warehouse", outline, outlineSource: "walked" }],
    landmarks: [{ id: randomUUID(), kind: "drain", label: "Drain 1", lat, lng }],
  });
  await phone.setOffline(false);
  await expect(getButton(page, "View")).toBeVisible();
  await captureState("roof-notice");

  await getButton(page, "View").click();
  await page.getByRole("radio", { name: /Measured/ }).click();
  await captureState("roof");
  await getButton(page, "Combine").click();
  await expect(page.getByText("TPO · 2,400 sq ft")).toBeVisible();
});

test("project details", async ({ page, phone, server, org, captureState }) => {
  const api = await server.createApiClient(org.users.foreman);
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await getButton(page, "Project details").click();
  await getButton(page, "Edit").click();
  await phone.setOffline(true);
  await page.getByRole("textbox", { name: "Project name" }).fill("Northgate East");
  const [project] = (await api.http.get("/projects")).projects;
  await api.pushRecord("project", { ...project, name: "Northgate 1", contactName: "Dana Ruiz" });
  await phone.setOffline(false);

  await getButton(page, "View").click();
  await page.getByRole("radio", { name: /^Northgate 1/ }).click();
  await captureState("project");
  await getButton(page, "Combine").click();
  await expect(page.getByRole("textbox", { name: "Project name" })).toHaveValue("Northgate 1");
});

test("repair report", async ({ page, phone, server, org, captureState }) => {
  const api = await server.createApiClient(org.users.admin);
  const foremanApi = await server.createApiClient(org.users.foreman);
  const { findings } = await api.createInspection(org.project, {
    findings: [{ defectType: "open_seam" }, { defectType: "fishmouth" }],
  });
  const now = new Date().toISOString();
  const [firstItem, secondItem] = findings.map(({ id }) => ({
    id: randomUUID(),
    defectId: id,
    outcome: "deferred",
    recordedAt: now,
  }));
  const draft = await foremanApi.pushRecord("repairReport", {
    projectId: org.project.id,
    startedAt: now,
    items: [firstItem],
  });
  await phone.signIn(org.users.foreman);
  await page.getByText(org.project.name).click();
  await openRepairs(page);
  await getButton(page, "Continue repair report").click();
  await phone.setOffline(true);
  await page.getByRole("textbox").fill("Second crew, north side.");
  const items = [{ ...firstItem, outcome: "temporary" }, secondItem];
  await api.pushRecord("repairReport", { ...draft, items });
  await phone.setOffline(false);

  await getButton(page, "View").click();
  await expect(page.getByText(/Defect 2/)).toBeVisible();
  await captureState("repair-report");
  await getButton(page, "Combine").click();
  await expect(getButton(page, "Review")).toBeVisible();
});
