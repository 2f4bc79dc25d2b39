import { randomUUID } from "node:crypto";

import { getButton } from "../../tests/e2e/support/camera";
import { getLink, signInWithPassword } from "../../tests/e2e/support/webPages";
import { getTestLogin, test } from "./support/fixtures";
import { WEB_PAGE } from "./support/webPageOptions";

async function previewImport(page, rows) {
  await page.getByLabel("Spreadsheet").setInputFiles({
    name: "import.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(rows.join("\n")),
  });
  await getButton(page, "Preview import").click();
}

test("console lists", async ({ server, page, captureState }) => {
  await page.goto(`${server.url}/console`);
  await signInWithPassword(page, getTestLogin("admin"));
  for (const section of [
    "projects",
    "reports",
    "users",
    "credits",
    "problems",
    "deletions",
    "activity",
    "settings",
  ]) {
    await page.goto(`${server.url}/console/${section}`);
    await captureState(section, WEB_PAGE);
  }
  await getButton(page, "Menu").click();
  await captureState("menu", { variants: ["light-390"] });
});

test("console forms", async ({ server, page, captureState }) => {
  await page.goto(`${server.url}/console`);
  await signInWithPassword(page, getTestLogin("admin"));
  const forms = {
    "project-form": ["projects", "Northgate Distribution"],
    "report-revisions": ["reports?search=northgate", "Storm inspection"],
    "user-form": ["users", "Dana Ortiz"],
    invitation: ["users", "Invite user"],
  };
  for (const [name, [listPath, linkName]] of Object.entries(forms)) {
    await page.goto(`${server.url}/console/${listPath}`);
    await getLink(page, linkName).click();
    await page.getByRole("heading", { name: linkName }).waitFor();
    await captureState(name, WEB_PAGE);
  }
  await getButton(page, "Send invitation").click();
  await page.getByText("Enter a name.").waitFor();
  await captureState("invitation-errors", WEB_PAGE);
});

test("console states", async ({ server, page, captureState }) => {
  const longName =
    "Metropolitan Water Reclamation District, Stickney Treatment Plant, Blower Building";
  const projects = Array.from({ length: 27 }, (_, index) => ({
    name: `${longName} ${index + 10}`,
  }));
  const org = await server.createOrg({ projects });
  const foreman = await server.createApiClient(org.users.foreman);
  const screenshotKey = randomUUID();
  await foreman.uploadPhoto({}, { id: screenshotKey, mediaType: "screenshot" });
  const problem = await foreman.http.post("/problems", {
    text: "The camera froze after the third photo.\nI had to close the app.",
    screenshotKey,
    appVersion: "1.0.0",
    deviceInfo: {
      model: "Pixel 8",
      os: "Android",
      osVersion: "15",
      screenName: "Capture",
      errorDetails: "Error: camera session was interrupted",
      errorLog: [
        {
          operation: "capture photo",
          errorType: "MediaError capture_failed, caused by Error ERR_IMAGE_CAPTURE_FAILED",
          stack: "capturePhoto 1:884213\ntakePhoto 1:884530",
          occurredAt: new Date().toISOString(),
          count: 2,
        },
        {
          operation: "sync records",
          errorType: "ApiError timeout",
          occurredAt: new Date().toISOString(),
          count: 1,
        },
      ],
    },
  });
  await page.goto(`${server.url}/console`);
  await signInWithPassword(page, org.users.admin);
  const paths = {
    empty: "reports",
    "no-matches": "users?search=zzz",
    "last-page": "projects?page=2",
    problem: `problems/${problem.id}`,
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(`${server.url}/console/${path}`);
    await captureState(name, WEB_PAGE);
  }
});

test("console setup", async ({ server, page, captureState }) => {
  const inspectorId = randomUUID();
  const customerName = "Harbor Point Properties";
  const org = await server.createOrg({
    users: { inspector: { id: inspectorId }, estimator: { email_verified: false } },
    projects: [
      { name: "Building 111", customer_name: customerName, lat: 41.9 },
      { name: "Building 21", customer_name: customerName },
      { name: "Wharf St roof", site_address_label: "", field_creator_id: inspectorId },
    ],
  });
  await page.goto(`${server.url}/console`);
  await signInWithPassword(page, org.users.admin);
  await page.getByText("Likely duplicate").waitFor();
  await captureState("projects-by-customer", WEB_PAGE);

  await getLink(page, "Wharf St roof").click();
  await page.getByText("Is this the same roof?").waitFor();
  await captureState("likely-duplicate", WEB_PAGE);

  await page.goto(`${server.url}/console/users/${org.users.estimator.id}`);
  await captureState("invited-user", WEB_PAGE);

  const otherPage = await page.context().newPage();
  await otherPage.goto(page.url());
  for (const [editor, name] of [
    [otherPage, "Priya Shah-Lee"],
    [page, "Priya R. Shah"],
  ]) {
    await editor.getByLabel("Full name").fill(name);
    await getButton(editor, "Save changes").click();
    await editor.getByText(/Saved Priya|Someone changed/).waitFor();
  }
  await otherPage.close();
  await captureState("edit-conflict", WEB_PAGE);

  await page.goto(`${server.url}/console/projects/import`);
  await captureState("import-projects", WEB_PAGE);

  const rows = [
    "Project name;Customer;Site address;Latitude;Longitude;Status;Sq ft",
    "Building 21;;;;;On hold;",
    "Building 111;;;;;;",
    "Café Nuñez;Elm Street Retail;310 Elm Street;41,9031;-87,6369;;4200",
    "Annex;Elm Street Retail;312 Elm Street;;;Sold;900",
  ];
  await previewImport(page, rows);
  await getButton(page, "Import 2 projects").waitFor();
  await captureState("import-preview", WEB_PAGE);
});

test("user import", async ({ server, org, page, captureState }) => {
  await page.goto(`${server.url}/console/users/import`);
  await signInWithPassword(page, org.users.admin);
  await captureState("import-users", WEB_PAGE);

  await previewImport(page, ["Phone,Trade", "555-0140,Roofer"]);
  await page.locator(".field-error").waitFor();
  await captureState("import-users-error", WEB_PAGE);

  await previewImport(page, [
    "First name,Last name,E-mail,Role,All projects",
    `Sam,Lee,sam-${org.id.slice(0, 8)}@example.com,Foreman,Yes`,
    `Dana,Ortiz,${org.users.inspector.email},Estimator,`,
    "Kim,Novak,kim@example,Inspector,",
  ]);
  await getButton(page, "Import 2 users").waitFor();
  await captureState("import-users-preview", WEB_PAGE);
});
