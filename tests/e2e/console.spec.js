import { getButton } from "./support/camera";
import { expect, test as baseTest } from "./support/fixtures";
import { Phone } from "./support/Phone";
import { startEmptyServer } from "./support/startEmptyServer";
import { enterMailedCode, getLink, signInWithPassword } from "./support/webPages";

const ADMIN_EMAIL = "alex@example.com";
const CREATE_ORG = ["create-org", "--name", "Acme Roofing", "--admin-email", ADMIN_EMAIL];

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern
  async emptyServer({}, use) {
    const server = await startEmptyServer();
    await use(server);
    await server.stop();
  },
  async desktop({ browser }, use) {
    const context = await browser.newContext({ viewport: { width: 1280, height: 800 } });
    await use(await context.newPage());
    await context.close();
  },
});

test("from an empty database, an invited inspector sees the assigned project", async ({
  emptyServer,
  desktop,
  page,
}) => {
  await emptyServer.runFlaskCommand(...CREATE_ORG);
  await desktop.goto(`${emptyServer.url}/console`);
  await enterMailedCode(desktop, emptyServer, ADMIN_EMAIL);
  await getButton(desktop, "Sign in").click();

  await getLink(desktop, "Users").click();
  await getLink(desktop, "Invite user").click();
  await desktop.getByLabel("Full name").fill("Dana Ortiz");
  await desktop.getByLabel("Work e-mail").fill("dana@example.com");
  await desktop.getByRole("radio", { name: /^Inspector/ }).check();
  await getButton(desktop, "Send invitation").click();
  await expect(desktop.getByText("Invitation sent to dana@example.com.")).toBeVisible();

  await getLink(desktop, "Projects").click();
  await getLink(desktop, "New project").click();
  await desktop.getByLabel("Project name").fill("Harbor Point Medical");
  await desktop.getByLabel("Coordinates").fill("41.878, -87.629");
  await desktop.getByRole("checkbox", { name: /^Dana Ortiz/ }).check();
  await getButton(desktop, "Create project").click();
  await expect(desktop.getByText("Created Harbor Point Medical.")).toBeVisible();

  const phone = await Phone.create(page, emptyServer.url);
  await phone.launchApp();
  await enterMailedCode(page, emptyServer, "dana@example.com");

  await expect(page.getByText("Harbor Point Medical")).toBeVisible();
});

test("a user of a suspended organisation is signed out with the reason", async ({
  emptyServer,
  page,
}) => {
  await emptyServer.runFlaskCommand(...CREATE_ORG);
  const phone = await Phone.create(page, emptyServer.url);
  await phone.launchApp();
  await enterMailedCode(page, emptyServer, ADMIN_EMAIL);
  await expect(page.getByText("No projects assigned yet")).toBeVisible();

  await emptyServer.runFlaskCommand("suspend-org", "Acme Roofing");

  await expect(page.getByText("Your organisation's account is suspended.")).toBeVisible();
  await expect(page.getByLabel("Work e-mail")).toBeVisible();
});

test("a user who is disabled in the console is signed out with the reason", async ({
  server,
  org,
  desktop,
  phone,
  page,
}) => {
  await phone.signIn(org.users.inspector);
  await expect(page.getByText(org.project.name)).toBeVisible();
  await desktop.goto(`${server.url}/console/users`);
  await signInWithPassword(desktop, org.users.admin);

  await getLink(desktop, org.users.inspector.name).click();
  await getButton(desktop, "Disable user").click();

  await expect(page.getByText("Your account was turned off.")).toBeVisible();
  await expect(page.getByText(org.project.name)).toBeHidden();
});

test("a problem reported offline reaches the console with its screenshot", async ({
  server,
  org,
  desktop,
  phone,
  page,
}) => {
  await phone.signIn(org.users.foreman);
  await expect(page.getByText(org.project.name)).toBeVisible();
  await phone.setOffline(true);
  await getButton(page, "Settings").click();
  await getButton(page, "Report a problem").click();
  await page.getByLabel("What went wrong?").fill("A project is missing");
  await getButton(page, "Add a screenshot").click();
  await getButton(page, "Capture this screen").click();
  await getButton(page, "Send report").click();
  await expect(getButton(page, "Send report")).toBeHidden();

  await phone.setOffline(false);

  await desktop.goto(`${server.url}/console`);
  await signInWithPassword(desktop, org.users.admin);
  await expect(async () => {
    await desktop.goto(`${server.url}/console/problems`);
    await getLink(desktop, "A project is missing").click({ timeout: 5000 });
    await desktop.getByAltText("The screen where the problem happened").waitFor({ timeout: 5000 });
  }).toPass();
  await expect(desktop.getByRole("definition").last()).toHaveText("Projects");
});

test("the console's menu works at phone width", async ({ server, org, page }) => {
  await page.goto(`${server.url}/console`);
  await signInWithPassword(page, org.users.admin);

  await getButton(page, "Menu").click();
  await getLink(page, "Credits").click();

  await expect(page.getByRole("heading", { name: "Balance" })).toBeVisible();
});

test("filtering the members keeps those that the filter hides", async ({ server, org, page }) => {
  await page.goto(`${server.url}/console/projects/${org.project.id}`);
  await signInWithPassword(page, org.users.admin);

  await page.getByLabel("Find a user").fill("jose ");
  await page.getByRole("group", { name: "Members" }).getByRole("checkbox").uncheck();
  await getButton(page, "Save changes").click();

  await expect(page.getByText("4 members")).toBeVisible();
});

test("a new project starts in the browser's time zone", async ({ server, org, page }) => {
  await page.goto(`${server.url}/console/projects/new`);
  await signInWithPassword(page, org.users.admin);

  await expect(page.getByLabel("Time zone")).toHaveValue("America/Chicago");
});

test("an imported project can be filtered by its customer", async ({ server, org, page }) => {
  await page.goto(`${server.url}/console/projects/import`);
  await signInWithPassword(page, org.users.admin);
  const buffer = Buffer.from("Project name;Customer\nCafé Nuñez;Harbor REIT", "latin1");

  await page
    .getByLabel("Spreadsheet")
    .setInputFiles({ name: "a.csv", mimeType: "text/csv", buffer });
  await getButton(page, "Preview import").click();
  await getButton(page, "Import 1 project").click();
  await page.getByLabel("Customer").selectOption("Harbor REIT");

  await expect(getLink(page, org.project.name)).toBeHidden();
  await expect(getLink(page, "Café Nuñez")).toBeVisible();
});
