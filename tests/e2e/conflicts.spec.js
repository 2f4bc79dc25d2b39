import { randomUUID } from "node:crypto";

import { addDays, getToday } from "../../utils/formatDate";
import { getButton } from "./support/camera";
import { editFindingOffline, LOCAL_NOTE, SERVER_NOTE } from "./support/conflicts";
import { expect, test } from "./support/fixtures";
import { holdDictateButton, installMicrophone } from "./support/microphone";

const TIME_ZONE = "America/Chicago";

function pushDailyReport(api, project, fields) {
  return api.pushRecord("dailyReport", {
    projectId: project.id,
    date: getToday(TIME_ZONE),
    crew: [{ id: randomUUID(), trade: "Roofers", headcount: 6, hours: 8 }],
    materials: [{ id: randomUUID(), name: "TPO", qty: 4, unit: "rolls" }],
    ...fields,
  });
}

/** Signs in, opens the project and presses each of buttonNames. */
async function openInProject(phone, user, project, buttonNames) {
  await phone.signIn(user);
  await phone.page.getByText(project.name).click();
  for (const name of buttonNames) {
    await phone.page.getByRole("button", { name }).click();
  }
}

async function openCombineScreen(phone) {
  await phone.setOffline(false);
  await getButton(phone.page, "View").click();
  await expect(getButton(phone.page, "Combine")).toBeVisible();
}

test("keeps an offline edit that conflicts as a new draft", async ({
  page,
  phone,
  server,
  org,
}) => {
  const { admin, editOnServer } = await editFindingOffline({ phone, server, org });
  await editOnServer();
  await phone.setOffline(false);

  await page.getByRole("button", { name: "View", exact: true }).click();
  await getButton(page, "More").click();
  await page.getByRole("button", { name: "Keep as new draft" }).click();

  const getNotes = async () =>
    (await admin.pullProject(org.project.id)).inspections.map(({ findings }) => findings[0].note);
  await expect.poll(getNotes).toEqual([SERVER_NOTE, LOCAL_NOTE]);
});

test("combines one phone's edits of a daily report with another's delay", async ({
  phone,
  secondPhone,
  server,
  org,
}) => {
  const api = await server.createApiClient(org.users.foreman);
  const getReports = async () => (await api.pullProject(org.project.id)).dailyReports;
  await pushDailyReport(api, org.project, {
    weather: { summary: "Sunny" },
    isRoofWatertight: true,
  });
  for (const currentPhone of [phone, secondPhone]) {
    await openInProject(currentPhone, org.users.foreman, org.project, [/6 people/]);
  }
  await secondPhone.setOffline(true);
  const firstPhoneEdits = {
    crew: [{ headcount: 8 }],
    materials: [{ qty: 14 }],
    weather: { summary: "Rain" },
    isRoofWatertight: false,
  };
  await getButton(phone.page, "Increase Roofers").click({ clickCount: 2 });
  await phone.page.getByLabel("Quantity of TPO").fill("14");
  await phone.page.getByRole("radio", { name: "Rain" }).click();
  await phone.page.getByRole("radio", { name: "No", exact: true }).last().click();
  await expect.poll(getReports).toMatchObject([firstPhoneEdits]);
  await getButton(secondPhone.page, "Add delay").click();
  await secondPhone.page.getByRole("radio", { name: "Material" }).click();
  await secondPhone.page.getByLabel("Minutes lost").fill("45");
  await getButton(secondPhone.page, "Done").click();

  await openCombineScreen(secondPhone);
  await getButton(secondPhone.page, "Combine").click();

  await expect
    .poll(getReports)
    .toMatchObject([{ ...firstPhoneEdits, delays: [{ cause: "material", minutes: 45 }] }]);
});

test("asks about the one crew line that both phones copied", async ({
  phone,
  secondPhone,
  server,
  org,
}) => {
  const api = await server.createApiClient(org.users.foreman);
  const getNewReports = async () => (await api.pullProject(org.project.id)).dailyReports.slice(1);
  const date = addDays(getToday(TIME_ZONE), -1);
  await pushDailyReport(api, org.project, { state: "submitted", date });
  for (const currentPhone of [phone, secondPhone]) {
    await openInProject(currentPhone, org.users.foreman, org.project, ["New daily report"]);
    await expect(getButton(currentPhone.page, "Copy last report")).toBeVisible();
    await currentPhone.setOffline(true);
    await getButton(currentPhone.page, "Copy last report").click();
  }
  await getButton(phone.page, "Increase Roofers").click();
  await phone.setOffline(false);
  await expect.poll(getNewReports).toMatchObject([{ crew: [{ headcount: 7 }] }]);

  await openCombineScreen(secondPhone);
  await expect(getButton(secondPhone.page, "Combine")).toBeDisabled();
  await secondPhone.page.getByRole("radio", { name: /^6, Yours/ }).click();
  await getButton(secondPhone.page, "Combine").click();

  await expect
    .poll(getNewReports)
    .toMatchObject([{ crew: [{ trade: "Roofers", headcount: 6 }], materials: [{ name: "TPO" }] }]);
});

test("combines the findings and voice notes of two phones in one inspection", async ({
  phone,
  secondPhone,
  server,
  org,
}) => {
  test.slow();
  const api = await server.createApiClient(org.users.inspector);
  const getInspections = async () => (await api.pullProject(org.project.id)).inspections;
  const { id } = await api.createInspection(org.project, { state: "draft", findings: [] });
  for (const [currentPhone, section] of [
    [phone, "Seams"],
    [secondPhone, "Damage"],
  ]) {
    const { page } = currentPhone;
    await installMicrophone(page);
    await openInProject(currentPhone, org.users.inspector, org.project, ["Roof inspection"]);
    await currentPhone.setOffline(true);
    await getButton(page, `Add finding to ${section}`).click();
    await holdDictateButton(page);
    await expect(page.getByRole("timer")).toHaveText(/[2-9]/);
    await page.mouse.up();
    await expect(page.getByText("Waiting to upload")).toBeVisible();
  }
  const findingWithVoiceNote = { voiceNoteIds: [expect.any(String)] };
  await phone.setOffline(false);
  await expect.poll(getInspections).toMatchObject([{ findings: [findingWithVoiceNote] }]);

  await openCombineScreen(secondPhone);
  await getButton(secondPhone.page, "Combine").click();

  await expect
    .poll(getInspections)
    .toMatchObject([{ id, findings: [findingWithVoiceNote, findingWithVoiceNote] }]);
});

test("drops a new daily report that is left untouched", async ({ page, phone, org }) => {
  await openInProject(phone, org.users.foreman, org.project, ["New daily report"]);
  await expect(getButton(page, "Review")).toBeVisible();

  await page.getByLabel(/back$/i).filter({ visible: true }).click();

  await expect(page.getByText("No daily reports yet")).toBeVisible();
});
