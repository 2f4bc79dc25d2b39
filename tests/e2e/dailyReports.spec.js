import { addDays, getToday } from "../../utils/formatDate";
import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";

const TIME_ZONE = "America/Chicago";

const getWorkNote = (page) => page.getByRole("textbox", { name: "Work completed" });

function submitReport(api, project, date) {
  return api.pushRecord("dailyReport", {
    projectId: project.id,
    state: "submitted",
    date,
    workCompleted: "Tore off section A.",
    crew: [{ trade: "Roofers", headcount: 6, hours: 8 }],
    materials: [
      { name: "TPO", qty: 4, unit: "rolls" },
      { name: "Polyiso", qty: 90, unit: "boards" },
    ],
  });
}

async function openProject(phone, org) {
  await phone.signIn(org.users.foreman);
  await phone.page.getByText(org.project.name).click();
}

test("acceptance check 8: a second report for the same date opens the existing one", async ({
  page,
  phone,
  org,
  server,
}) => {
  const api = await server.createApiClient(org.users.foreman);
  await submitReport(api, org.project, getToday(TIME_ZONE));
  await openProject(phone, org);
  await expect(page.getByText("Tore off section A.")).toBeVisible();

  await getButton(page, "New daily report").click();

  await expect(getButton(page, "Share link")).toBeVisible();
  await expect(page.getByText("Tore off section A.").filter({ visible: true })).toBeVisible();
  expect((await api.pullProject(org.project.id)).dailyReports).toHaveLength(1);
});

test("a routine day takes 8 taps plus the work note", async ({ page, phone, org, server }) => {
  const api = await server.createApiClient(org.users.foreman);
  await submitReport(api, org.project, addDays(getToday(TIME_ZONE), -1));
  await openProject(phone, org);

  await getButton(page, "New daily report").click();
  await getButton(page, "Copy last report").click();
  await getWorkNote(page).fill("Dried in section B.");
  await page.getByLabel("Quantity of TPO").fill("5");
  await page.getByLabel("Quantity of Polyiso").fill("100");
  await page.getByRole("radio", { name: "Cloudy" }).click();
  await page.getByRole("radio", { name: "Yes" }).click();
  await getButton(page, "Review").click();
  await getButton(page, "Submit report").click();

  const getLatestReport = async () => (await api.pullProject(org.project.id)).dailyReports.at(-1);
  await expect.poll(getLatestReport).toMatchObject({
    state: "submitted",
    workCompleted: "Dried in section B.",
    crew: [{ trade: "Roofers", headcount: 6, hours: 8 }],
    materials: [
      { name: "TPO", qty: 5, unit: "rolls" },
      { name: "Polyiso", qty: 100, unit: "boards" },
    ],
    weather: { summary: "Cloudy" },
    isRoofWatertight: true,
  });
});

test("the same day written on two offline phones ends as a conflict copy", async ({
  phone,
  secondPhone,
  org,
  server,
}) => {
  const api = await server.createApiClient(org.users.foreman);
  for (const [index, currentPhone] of [phone, secondPhone].entries()) {
    await openProject(currentPhone, org);
    await currentPhone.setOffline(true);
    await getButton(currentPhone.page, "New daily report").click();
    await getWorkNote(currentPhone.page).fill(`Written on phone ${index + 1}`);
  }
  const getStoredReports = async () => (await api.pullProject(org.project.id)).dailyReports;
  await phone.setOffline(false);
  await expect.poll(getStoredReports).toHaveLength(1);

  await secondPhone.setOffline(false);
  await getButton(secondPhone.page, "View").click();

  await expect(
    secondPhone.page.getByText("Written on phone 2").filter({ visible: true }),
  ).toBeVisible();
  expect(await getStoredReports()).toMatchObject([{ workCompleted: "Written on phone 1" }]);
});
