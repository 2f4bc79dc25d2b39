import { randomUUID } from "node:crypto";

import { setCommentDraft } from "../../../database/queries/reports/commentDrafts";
import { getProject, getProjects } from "../../../database/queries/projects";
import { getReport } from "../../../database/queries/reports/reports";
import { getRoof } from "../../../database/queries/roofs";
import { insertLocalRecord } from "../../../database/sync/localEdits";
import {
  markProjectOpened,
  MAX_AUTOMATIC_PROJECT_COUNT,
  setProjectKept,
} from "../../../database/sync/projectSelection";
import { createSyncedClient, queuePhoto } from "../../support/createSyncedClient";
import { buildInspection, buildProject, buildRoof, PROJECT_ID } from "../../support/factories";

const idleProject = buildProject({ lastActivityAt: "2020-01-01T00:00:00.000Z" });
const activeProjects = Array.from({ length: MAX_AUTOMATIC_PROJECT_COUNT }, () =>
  buildProject({ id: randomUUID() }),
);
const projects = [idleProject, ...activeProjects];
const report = buildInspection();

const isIdleProjectHeld = async ({ database }) =>
  (await getProject(database, PROJECT_ID)).hasSynced;

describe("a listed project beyond the limit", () => {
  test("is not pulled, and its card shows what the list says", async () => {
    const card = { openHighDefectCount: 3, coverPhotoId: randomUUID() };
    const client = await createSyncedClient({
      projects: [{ ...idleProject, ...card }, ...activeProjects],
    });

    const cards = await getProjects(client.database);

    expect(client.services.http.getRequests("GET /sync")).toHaveLength(activeProjects.length);
    expect(cards.find(({ id }) => id === PROJECT_ID)).toMatchObject(card);
  });

  test("takes a draft, which is pushed without the project's history", async () => {
    const client = await createSyncedClient({ projects });
    await insertLocalRecord(client.database, "reports", report);

    await client.syncOnce();

    expect(client.server.getRecord(report.id)).toMatchObject({ rev: 1 });
    expect(await isIdleProjectHeld(client)).toBe(false);
  });

  test("is pulled once the user keeps it", async () => {
    const client = await createSyncedClient({ projects });
    await setProjectKept(client.database, PROJECT_ID, true);

    await client.syncOnce();

    expect(await getProject(client.database, PROJECT_ID)).toMatchObject({
      hasSynced: true,
      isKept: true,
    });
  });
});

describe("a held project that others displace", () => {
  async function displaceIdleProject(prepare = () => {}) {
    const records = { reports: [report], roofs: [buildRoof()] };
    const client = await createSyncedClient({ projects: [idleProject], ...records });
    await prepare(client.database);
    client.server.setState({ projects });
    await client.syncOnce();
    return client;
  }

  test("is evicted and stays listed", async () => {
    const client = await displaceIdleProject();

    expect(await getReport(client.database, report.id)).toBeNull();
    expect(await getRoof(client.database, PROJECT_ID)).toBeNull();
    expect(await isIdleProjectHeld(client)).toBe(false);
  });

  test.each([
    ["was opened recently", (database) => markProjectOpened(database, PROJECT_ID)],
    ["is kept", (database) => setProjectKept(database, PROJECT_ID, true)],
    ["has a queued photo", (database) => queuePhoto(database)],
    ["has an unsent comment", (database) => setCommentDraft(database, report.id, "Call me")],
  ])("stays if it %s", async (_, prepare) => {
    const client = await displaceIdleProject(prepare);

    expect(await getReport(client.database, report.id)).not.toBeNull();
  });
});
