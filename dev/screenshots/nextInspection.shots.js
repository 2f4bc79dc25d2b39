import { randomUUID } from "node:crypto";

import { createProjection } from "../../domain/roofPlan/roofPlan";
import { getButton, takePhotos } from "../../tests/e2e/support/camera";
import {
  answerDefect,
  getChanges,
  getFindingCard,
  openEarlierDefects,
  rateSection,
} from "../../tests/e2e/support/inspections";
import { expect, test } from "./support/fixtures";

const EARLIER_TIME = "2026-10-14T15:00:00.000Z";
const EARLIER_FINDINGS = [
  { defectType: "open_seam", qty: 6, unit: "ft", fileName: "open-lap-1.jpg", x: 10, y: 0 },
  { category: "condition", defectType: "ponding", fileName: "ponding.jpg", x: -15, y: 12 },
  { category: "damage", defectType: "puncture", fileName: "overview-1.jpg", x: 45, y: 8 },
];

/** Store a roof of two sections and an inspection with three located findings. */
async function createEarlierVisit(api, project) {
  const { unprojectPoint } = createProjection(project);
  const buildSection = (name, west, north, east, south) => ({
    id: randomUUID(),
    name,
    membraneType: "tpo",
    installYear: 2016,
    outlineSource: "measured",
    outline: [
      { x: west, y: north },
      { x: east, y: north },
      { x: east, y: south },
      { x: west, y: south },
    ].map(unprojectPoint),
  });
  const roof = {
    sections: [buildSection("Warehouse", -30, -25, 30, 25), buildSection("Dock", 30, -5, 60, 25)],
    landmarks: [
      {
        id: randomUUID(),
        kind: "rooftop_unit",
        label: "RTU-3",
        ...unprojectPoint({ x: -9, y: 0 }),
      },
    ],
  };
  await api.pushRecord("roof", { projectId: project.id, ...roof });
  const findings = [];
  for (const { fileName, x, y, ...finding } of EARLIER_FINDINGS) {
    const fields = { fileName, takenAt: EARLIER_TIME, accuracyM: 3, ...unprojectPoint({ x, y }) };
    findings.push({ ...finding, photoIds: [(await api.uploadPhoto(project, fields)).id] });
  }
  await api.createInspection(project, { startedAt: EARLIER_TIME, findings, roof });
}

test("the next inspection", async ({ page, phone, org, server, captureState }) => {
  test.slow();
  await createEarlierVisit(await server.createApiClient(org.users.inspector), org.project);
  await phone.updateSettings({ lat: org.project.lat, lng: org.project.lng });
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await expect(page.getByText(/^2 sections/)).toBeVisible();
  await getButton(page, "New inspection").click();
  await expect(page.getByText("0 of 3 defects checked")).toBeVisible();
  await captureState("editor");

  await openEarlierDefects(page);
  await answerDefect(page, "Open lap", "Worse");
  await answerDefect(page, "Ponding", "Gone");
  await captureState("earlier-visits");
  await captureState("earlier-visits-large-text", { textScale: 2 });
  await getButton(page, "New photo").click();
  await takePhotos(page, 1);
  await getButton(page, "Done").click();
  await getButton(page, "Edit").click();
  await expect(page.getByText(/^Earlier:/)).toBeVisible();
  await captureState("finding");
  await page.getByRole("button", { name: /^Roof section/ }).click();
  await captureState("finding-section");
  await getButton(page, "Save roof section").click();
  await getButton(page, "Done").click();
  await expect(page.getByText("1 new photo")).toBeVisible();
  await getButton(page, "Done").click();

  await page.getByRole("button", { name: /Roof sections/ }).click();
  await rateSection(page, "A · Warehouse", "Fair", 8);
  await captureState("ratings");
  await captureState("ratings-large-text", { textScale: 2 });
  await getButton(page, "Done").click();

  await getButton(page, "Review").click();
  await expect(page.getByText("1 earlier defect will show as not checked")).toBeVisible();
  await captureState("review");
  await page.getByRole("radio", { name: "Storm" }).click();
  await page.getByRole("button", { name: /Date of loss/ }).click();
  await getButton(page, "OK").click();
  await page.getByRole("textbox", { name: "Insurer" }).fill("Lakeshore Mutual");
  await captureState("review-storm");

  await getButton(page, "Submit inspection").click();
  await expect(page.getByText("Locked")).toBeVisible();
  const showAtTop = (locator) => locator.evaluate((element) => element.scrollIntoView());
  await showAtTop(getChanges(page));
  await captureState("report-changes");
  await captureState("report-changes-large-text", { textScale: 2 });
  await showAtTop(page.getByRole("button", { name: /^Roof plan,/ }));
  await captureState("report-roof");
  await showAtTop(getFindingCard(page, 1));
  await captureState("report-finding");
});

test("a takeoff from the roof", async ({ page, phone, org, server, captureState }) => {
  await createEarlierVisit(await server.createApiClient(org.users.inspector), org.project);
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await page.getByRole("tab", { name: "Takeoffs" }).click();
  await getButton(page, "New takeoff").click();
  await page.getByRole("button", { name: /Start from the roof/ }).click();
  await expect(page.getByText("4 lines added")).toBeVisible();
  await captureState("takeoff", { variants: ["light-390"] });
});
