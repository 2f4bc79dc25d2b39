import { getButton, openPhotosTab } from "../../tests/e2e/support/camera";
import { editFindingOffline } from "../../tests/e2e/support/conflicts";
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
