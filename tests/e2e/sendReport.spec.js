import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { enterMailedCode, getLink, signInWithPassword } from "./support/webPages";

const SUMMARY = "Repair before the next rain.";
const SECRET = "Margin is forty percent";

/** Returns the paths of a daily report, a takeoff and their files. */
async function createHiddenRecords(inspector, project) {
  const photo = await inspector.uploadPhoto(project);
  const dailyReport = await inspector.pushRecord("dailyReport", {
    projectId: project.id,
    state: "submitted",
    date: "2026-05-04",
    crew: [{ trade: "Roofer", headcount: 4, hours: 8 }],
    workCompleted: SECRET,
    photoIds: [photo.id],
  });
  const takeoff = await inspector.pushRecord("takeoff", {
    projectId: project.id,
    state: "final",
    name: SECRET,
    items: [{ kind: "area", label: "Field", qty: 9600, unit: "sq_ft" }],
  });
  return [
    `/r/${dailyReport.id}`,
    `/r/${takeoff.id}`,
    `/files/reports/${dailyReport.id}/pdf`,
    `/files/reports/${dailyReport.id}/photos.zip`,
    `/files/reports/${takeoff.id}/takeoff.xlsx`,
    `/files/images/${photo.id}/thumbnail`,
  ];
}

async function waitForMail(server, email, text) {
  const findMail = async () =>
    (await server.getMail(email)).find((mail) => mail.text.includes(text));
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

async function writeComment(page, text) {
  await page.getByLabel("Write a comment").fill(text);
  await getButton(page, "Send").click();
  await expect(page.getByRole("article").filter({ hasText: text })).toBeVisible();
}

test("a new reader gets the inspection that an admin sends, and nothing else", async ({
  server,
  org,
  page,
  browser,
}) => {
  const email = `reader-${org.id}@example.com`;
  const inspector = await server.createApiClient(org.users.inspector);
  const inspection = await inspector.createInspection(org.project, { summary: SUMMARY });
  await page.goto(server.getReportUrl(inspection.id));
  await signInWithPassword(page, org.users.admin);
  await getLink(page, "Send to…").click();
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await page.getByLabel("Name (optional)").fill("Priya Nair");
  await page.getByLabel("Message (optional)").fill("As discussed today.");
  await getButton(page, "Send link").click();
  await getLink(page, "View report").click();
  const hiddenPaths = await createHiddenRecords(inspector, org.project);
  await page.getByRole("radio", { name: /Team only/ }).check();
  await writeComment(page, SECRET);

  const readerPage = await browser.newPage();
  const invitation = await waitForMail(server, email, "As discussed today.");
  await readerPage.goto(server.url + invitation.text.match(/\/r\/[\w-]+/)[0]);
  await enterMailedCode(readerPage, server, email);
  await getButton(readerPage, "Sign in").click();
  await expect(readerPage.getByText(SUMMARY)).toBeVisible();
  await writeComment(readerPage, "When can you start?");

  await page.reload();
  await expect(page.locator("#viewers")).toContainText(/Priya Nair\s*Opened/);
  await page.getByRole("radio", { name: /Everyone/ }).check();
  await writeComment(page, "On Tuesday.");
  await waitForMail(server, email, "On Tuesday.");

  await readerPage.goto(server.url);
  await readerPage.getByRole("link", { name: org.project.name }).click();
  await readerPage
    .getByRole("link", { name: /Roof inspection/ })
    .first()
    .click();
  await expect(readerPage.getByText("On Tuesday.")).toBeVisible();

  const fetchPaths = (paths) =>
    readerPage.evaluate(async (urls) => {
      const responses = await Promise.all(urls.map((url) => fetch(url)));
      return Promise.all(responses.map(async (reply) => [reply.status, await reply.text()]));
    }, paths);
  const refusals = await fetchPaths(hiddenPaths);
  expect(refusals.map(([status]) => status)).toEqual(hiddenPaths.map(() => 404));
  const pages = await fetchPaths(["/", "/reports", `/p/${org.project.id}`, `/r/${inspection.id}`]);
  const receivedText = JSON.stringify([pages, await server.getMail(email)]);
  for (const hiddenText of [SECRET, ...hiddenPaths.map((path) => path.match(/[\w-]{36}/)[0])]) {
    expect(receivedText).not.toContain(hiddenText);
  }
  await readerPage.close();
});

test("a long thread opens at its end and stays where the reader scrolls", async ({
  server,
  org,
  phone,
  page,
}) => {
  const inspector = await server.createApiClient(org.users.inspector);
  const { id: reportId } = await inspector.createInspection(org.project);
  const addComment = (text) => inspector.pushRecord("comment", { reportId, text });
  for (let index = 0; index < 40; index += 1) {
    await addComment(`Remark ${index}.${" The lap is open.".repeat(index % 7)}`);
  }
  await phone.signIn(org.users.viewer, { url: server.getReportUrl(reportId) });
  await getButton(page, "40 comments").click();
  await expect(page.getByText("Remark 39.")).toBeInViewport();

  await page.getByText("Remark 39.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText("Remark 0.")).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await page.getByLabel("Comment", { exact: true }).fill("Thank you.");
  await expect(page.getByText("Remark 0.")).toBeInViewport();

  await getButton(page, "Send").click();
  await expect(page.getByText("Thank you.")).toBeInViewport();
});
