import { randomUUID } from "node:crypto";

import { getButton } from "../../tests/e2e/support/camera";
import { enterMailedCode, signInWithPassword } from "../../tests/e2e/support/webPages";
import { expect, getTestLogin, test } from "./support/fixtures";
import { WEB_PAGE } from "./support/webPageOptions";

async function capturePages(page, server, paths, captureState) {
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(server.url + path);
    await page
      .locator("img")
      .evaluateAll((images) => images.forEach((image) => image.removeAttribute("loading")));
    await captureState(name, WEB_PAGE);
  }
}

async function captureMail(page, server, messagesByName, captureState) {
  // The console's content security policy would block the messages' inline styles.
  await page.goto(`${server.url}/dev/mailbox?to=none`);
  for (const [name, { html }] of Object.entries(messagesByName)) {
    await page.setContent(html);
    await captureState(`mail-${name}`, WEB_PAGE);
  }
}

test("report link page", async ({ server, page, captureState }) => {
  const viewer = await server.createApiClient(getTestLogin("viewer"));
  const { projects } = await viewer.http.get("/projects");
  const pullProject = (prefix) =>
    viewer.pullProject(projects.find(({ name }) => name.startsWith(prefix)).id);
  const records = await pullProject("Northgate");
  const [repairReport] = (await pullProject("Harbor")).repairReports;
  const inspection = records.inspections.find(
    ({ inspectionPurpose }) => inspectionPurpose === "storm",
  );
  await page.goto(server.getReportUrl(inspection.id));
  await captureState("link-signed-out", WEB_PAGE);

  await signInWithPassword(page, getTestLogin("viewer"));
  const paths = {
    "link-inspection": `/r/${inspection.id}`,
    "link-daily-report": `/r/${records.dailyReports[0].id}`,
    "link-takeoff": `/r/${records.takeoffs[0].id}`,
    "link-repair-report": `/r/${repairReport.id}`,
    "link-defect": `/r/${repairReport.id}?defect=${repairReport.items[1].defectId}`,
    "link-unavailable": `/r/${randomUUID()}`,
    "link-damaged": "/r/3f2b8c1e",
    "admins-only": "/console",
    "not-found": "/missing",
  };
  await capturePages(page, server, paths, captureState);

  await page.goto(`${server.url}/r/${inspection.id}?photo=${inspection.findings[0].photoIds[0]}`);
  await page.getByRole("dialog").waitFor();
  await captureState("link-photo", { variants: WEB_PAGE.variants });
});

test("report page with long text", async ({ server, page, captureState }) => {
  const name = "Metropolitan Water Reclamation District, Stickney Treatment Plant, Blower Building";
  const org = await server.createOrg({ projects: [{ name }] });
  const inspector = await server.createApiClient(org.users.inspector);
  const photo = await inspector.uploadPhoto(org.project);
  const finding = {
    defectType: "other",
    title: "Counterflashing pulled out of the reglet along the mechanical penthouse",
    roofSection: "Upper roof behind the mechanical penthouse",
    recommendation: "Reset the counterflashing and replace the sealant. ".repeat(4),
    photoIds: [photo.id, randomUUID()],
  };
  const report = await inspector.createInspection(org.project, {
    state: "draft",
    insurerName: "Great Lakes Mutual Property and Casualty Insurance Company",
    findings: [finding],
  });
  await page.goto(server.url);
  await signInWithPassword(page, org.users.admin);
  await capturePages(page, server, { "link-long-draft": `/r/${report.id}` }, captureState);
});

test("site pages", async ({ server, page, captureState }) => {
  await page.goto(server.url);
  await signInWithPassword(page, getTestLogin("admin"));
  const projectPath = await page.getByRole("link", { name: /^Harbor/ }).getAttribute("href");
  const paths = {
    "site-projects": "/",
    "site-no-matches": "/?search=zzz",
    "site-project": projectPath,
    "site-photos": `${projectPath}/photos`,
    "site-daily-export": `${projectPath}/daily-reports?start=2020-01-01&end=2020-01-31`,
    "site-reports": "/reports",
    "console-company": "/console/company",
    "site-notifications": "/settings/notifications",
  };
  await capturePages(page, server, paths, captureState);
  await page.getByRole("button", { name: /^Account of/ }).click();
  await captureState("site-account-menu", WEB_PAGE);
});

test("site of a new organisation", async ({ server, org, page, captureState }) => {
  await page.goto(server.url);
  await signInWithPassword(page, org.users.viewer);
  const paths = {
    "site-projects-uninspected": "/",
    "site-project-empty": `/p/${org.project.id}`,
    "site-reports-empty": "/reports",
  };
  await capturePages(page, server, paths, captureState);
});

test("sign-in pages", async ({ server, org, page, captureState }) => {
  await page.goto(`${server.url}/console`);
  await page.getByLabel("Work e-mail").fill("sam@example.com");
  await getButton(page, "E-mail me a code").click();
  await page.getByRole("alert").waitFor();
  await captureState("sign-in-unknown", WEB_PAGE);

  await getButton(page, "Use my password").click();
  await page.getByLabel("Password").waitFor();
  await captureState("sign-in-password", WEB_PAGE);

  await enterMailedCode(page, server, org.users.admin.email);
  await captureState("sign-in-code", WEB_PAGE);
});

test("privacy policy", async ({ server, page, captureState }) => {
  await page.goto(`${server.url}/privacy`);
  await captureState("privacy", WEB_PAGE);
});

test("account deletion pages", async ({ server, org, page, captureState }) => {
  await page.goto(`${server.url}/delete-account`);
  await captureState("delete-request", WEB_PAGE);

  await enterMailedCode(page, server, org.users.admin.email);
  await captureState("delete-confirm", WEB_PAGE);

  await getButton(page, "Delete my account").click();
  await page.waitForURL("**/done");
  await captureState("delete-done", WEB_PAGE);

  const [deletion] = await server.getMail(org.users.admin.email);
  await captureMail(page, server, { deletion }, captureState);
});

test("e-mails", async ({ server, org, page, captureState }) => {
  const invitedEmail = `sam-${randomUUID().slice(0, 8)}@example.com`;
  await page.goto(`${server.url}/console/users/new`);
  await enterMailedCode(page, server, org.users.admin.email);
  await getButton(page, "Sign in").click();
  await page.getByLabel("Full name").fill("Sam Lee");
  await page.getByLabel("Work e-mail").fill(invitedEmail);
  await page.getByRole("radio", { name: /^Admin/ }).check();
  await getButton(page, "Send invitation").click();
  await page.getByRole("status").waitFor();
  const inspector = await server.createApiClient(org.users.inspector);
  const report = await inspector.createInspection(org.project);
  await inspector.pushRecord("comment", {
    reportId: report.id,
    text: "The gap is < 2 in & still dry.\nWe can patch it on Monday.",
  });
  await expect.poll(() => server.getMail(org.users.admin.email)).toHaveLength(3);

  const [comment, submission, code] = await server.getMail(org.users.admin.email);
  const [invitation] = await server.getMail(invitedEmail);
  await captureMail(page, server, { code, invitation, submission, comment }, captureState);
});

test("e-mail of a sent report", async ({ server, page, captureState }) => {
  const admin = await server.createApiClient(getTestLogin("admin"));
  const { projects } = await admin.http.get("/projects");
  const project = projects.find(({ name }) => name.startsWith("Lakeside"));
  const { inspections } = await admin.pullProject(project.id);
  const { email } = getTestLogin("viewer");
  const message = "Grace, here is the report that we discussed.\nCall me with any questions.";
  await admin.http.post(`/reports/${inspections[0].id}/send`, { id: randomUUID(), email, message });

  const findMessage = async () =>
    (await server.getMail(email)).find(({ subject }) => subject.includes("sent you"));
  await expect.poll(findMessage).toBeDefined();
  await captureMail(page, server, { "sent-report": await findMessage() }, captureState);
});
