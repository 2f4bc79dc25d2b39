import { randomUUID } from "node:crypto";

import { getButton } from "../../tests/e2e/support/camera";
import { getLink, signInWithPassword } from "../../tests/e2e/support/webPages";
import { getTestLogin, test } from "./support/fixtures";
import { WEB_PAGE } from "./support/webPageOptions";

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
