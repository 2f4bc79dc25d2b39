import { createProjection } from "../../domain/roofPlan/roofPlan";
import { getButton, makeFindingInCamera, moveCamera } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { getFindingCard, rateSection, submitInspection } from "./support/inspections";
import { readPdfText } from "./support/pdf";
import { drawRoof, goBack } from "./support/roof";

// Each point is in metres east (x) and south (y) of the site, where drawRoof puts the drain.
const FINDINGS = [
  { defectType: "Open lap", severity: "High", point: { x: 12, y: 0 }, section: "A · Warehouse" },
  { defectType: "Puncture", severity: "Medium", point: { x: 51, y: 0 }, section: "B · Office" },
  { defectType: "Ponding", severity: "Low", point: { x: 35, y: 22 }, section: "A · Warehouse" },
];
const LANDMARK_OFFSET = "39 ft east of Drain 1";

test("findings made offline in the camera reach a viewer's report and PDF in their sections", async ({
  page,
  phone,
  secondPhone,
  org,
}) => {
  test.slow();
  const { unprojectPoint } = createProjection(org.project);
  await phone.updateSettings({ lat: org.project.lat, lng: org.project.lng });
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await expect(page.getByText("Outline the roof")).toBeVisible();
  await phone.setOffline(true);

  await drawRoof(page);
  await goBack(page);
  await getButton(page, "New inspection").click();
  await getButton(page, "Take photos").click();
  for (const finding of FINDINGS) {
    await moveCamera(phone, unprojectPoint(finding.point));
    await makeFindingInCamera(page, finding);
  }
  await getButton(page, "Done").click();
  await page.getByRole("button", { name: /Roof sections/ }).click();
  await rateSection(page, "A · Warehouse", "Fair", 8);
  await rateSection(page, "B · Office", "Poor");
  await getButton(page, "Done").click();
  await submitInspection(page);
  await expect(page.getByText("49,920 sq ft", { exact: true })).toBeVisible();

  await phone.setOffline(false);
  await expect(page.getByText("Locked")).toBeVisible();
  await expect(page.getByText(/still uploading/)).toBeHidden();
  const message = await phone.waitForSharedText(() => getButton(page, "Share link").click());
  const viewerPage = secondPhone.page;
  await secondPhone.signIn(org.users.viewer, { url: message.split("\n").at(-1) });

  const table = viewerPage.getByRole("group", { name: "Roof sections" });
  await expect(table).toContainText(
    /A · Warehouse.*47,520\ssq\sft\s2 findings · 8\syears left.*Fair/s,
  );
  await expect(table).toContainText(/B · Office.*2,400\ssq\sft\s1 finding.*Poor/s);
  await expect(getFindingCard(viewerPage, 1)).toContainText(LANDMARK_OFFSET);
  for (const [index, { section }] of FINDINGS.entries()) {
    await getFindingCard(viewerPage, index + 1).scrollIntoViewIfNeeded();
    await expect(getFindingCard(viewerPage, index + 1)).toContainText(section);
  }

  const { bytes } = await secondPhone.waitForSharedFile(() => getButton(viewerPage, "PDF").click());
  const pdfText = readPdfText(bytes);
  expect(pdfText).toContain("47,520 sq ft");
  expect(pdfText).toContain(LANDMARK_OFFSET);
  for (const { defectType, section } of FINDINGS) {
    const sectionsAfterTitle = pdfText
      .split(defectType)
      .slice(1)
      .map((text) => text.match(/A · Warehouse|B · Office/)?.[0]);
    expect(sectionsAfterTitle[0]).toBe(section);
  }
});
