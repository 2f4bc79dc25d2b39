import { randomUUID } from "node:crypto";

import { getNotifications, markNotificationsRead } from "../../../database/queries/notifications";
import { queueProblemReport } from "../../../database/queries/problemReports";
import { getProject, getProjects } from "../../../database/queries/projects";
import { selectRecords } from "../../../database/records";
import { getReport } from "../../../database/queries/reports/reports";
import { countUnsyncedWork } from "../../../database/sync/unsyncedWork";
import { buildErrorReply } from "../../support/createFakeServer";
import {
  buildFinding,
  buildInspection,
  buildNotification,
  buildPhoto,
  buildProject,
  buildUser,
  PROJECT_ID,
} from "../../support/factories";
import { createSyncedClient, queuePhoto } from "../../support/createSyncedClient";

async function getStoredIds({ database }, tableName) {
  return (await selectRecords(database, tableName, "ORDER BY rowid")).map(({ id }) => id);
}

function getPulledProjectIds({ services }) {
  return services.http.getRequests("GET /sync").map(({ query }) => query.projectId);
}

describe("cursors", () => {
  test("pulls every page of records that have equal timestamps", async () => {
    const photos = Array.from({ length: 5 }, () => buildPhoto());

    const client = await createSyncedClient({ photos, pageSize: 2 });

    expect(await selectRecords(client.database, "photos", "ORDER BY rowid")).toEqual(photos);
  });

  test("pulls a record that commits late with an old timestamp", async () => {
    const client = await createSyncedClient({ photos: [buildPhoto()] });
    const latePhoto = buildPhoto({ receivedAt: "2020-01-01T00:00:00.000Z" });
    client.server.putRecords({ photos: [latePhoto] });

    await client.syncOnce();

    expect(await getStoredIds(client, "photos")).toContain(latePhoto.id);
  });

  test("keeps the cursor when a page cannot be stored", async () => {
    const photo = buildPhoto();
    const client = await createSyncedClient({ photos: [photo], hasSynced: false });
    client.services.database.setStatementInterceptor((sql) => {
      if (sql.includes("INSERT INTO photos")) throw new Error("database or disk is full");
    });
    await expect(client.syncOnce()).rejects.toThrow("disk is full");
    client.services.database.setStatementInterceptor(null);

    await client.syncOnce();

    expect(await getStoredIds(client, "photos")).toEqual([photo.id]);
  });

  test("requests no page when nothing changed", async () => {
    const client = await createSyncedClient({ photos: [buildPhoto()] });

    await client.syncOnce();

    expect(getPulledProjectIds(client)).toHaveLength(1);
  });
});

describe("project order", () => {
  const closedProject = buildProject({ id: randomUUID(), name: "Zinc Works", status: "closed" });
  const projects = [buildProject(), closedProject];

  test("does not pull a closed project", async () => {
    const client = await createSyncedClient({ projects });

    expect((await getProject(client.database, closedProject.id)).hasSynced).toBe(false);
  });

  test("pulls the open project first, even if it is closed", async () => {
    const client = await createSyncedClient({ projects, hasSynced: false });

    await client.syncOnce({ getOpenProjectId: () => closedProject.id });

    expect(getPulledProjectIds(client)).toEqual([closedProject.id, PROJECT_ID]);
  });
});

describe("membership", () => {
  const listedPhoto = buildPhoto();
  const report = buildInspection({ findings: [buildFinding({ photoIds: [listedPhoto.id] })] });
  const records = { reports: [report, buildInspection()], photos: [listedPhoto, buildPhoto()] };

  async function setProjects(client, projects, overrides) {
    client.server.setState({ projects });
    await client.syncOnce(overrides);
  }

  test("backfills the whole history of a new assignment", async () => {
    const otherProject = buildProject({ id: randomUUID() });
    const newerPhoto = buildPhoto({ projectId: otherProject.id });
    const client = await createSyncedClient({
      projects: [otherProject],
      reports: [report],
      photos: [newerPhoto],
    });

    await setProjects(client, [otherProject, buildProject()]);

    expect(await getStoredIds(client, "reports")).toEqual([report.id]);
  });

  test("deletes a project that the user has lost", async () => {
    const client = await createSyncedClient(records);

    await setProjects(client, []);

    for (const tableName of ["projects", "reports", "photos"]) {
      expect(await getStoredIds(client, tableName)).toEqual([]);
    }
  });

  test("hides a lost project but keeps its unsynced report and photos", async () => {
    const client = await createSyncedClient(records);
    await client.editRecord("reports", report.id, { summary: "Unsynced" });
    const queuedPhoto = await queuePhoto(client.database);

    await setProjects(client, []);

    expect(await getProjects(client.database)).toEqual([]);
    expect(await getStoredIds(client, "reports")).toEqual([report.id]);
    expect(await getStoredIds(client, "photos")).toEqual([listedPhoto.id, queuedPhoto.id]);
  });

  test("requeues unsynced work when access returns", async () => {
    const client = await createSyncedClient(records);
    await client.editRecord("reports", report.id, { summary: "Unsynced" });
    await setProjects(client, []);
    const onAccessChange = jest.fn();

    await setProjects(client, [buildProject()], { onAccessChange });
    await client.syncOnce();

    expect(client.server.getRecord(report.id).summary).toBe("Unsynced");
    expect(onAccessChange).toHaveBeenCalledWith(PROJECT_ID);
  });

  test("removes a project that is lost between the list and the pull", async () => {
    const client = await createSyncedClient({ ...records, hasSynced: false });
    client.services.http.addRoute("GET /sync", () => buildErrorReply(404, "not_found"));

    await client.syncOnce();

    expect(await getProjects(client.database)).toEqual([]);
  });

  test("deletes synced rows and pulls from the start after a role change", async () => {
    const client = await createSyncedClient(records);
    client.server.setState({ user: buildUser({ role: "viewer" }) });
    client.services.http.addRoute("GET /sync", () => ({
      body: { cursor: 9, hasMore: false, role: "viewer" },
    }));

    await client.syncOnce();

    expect(await getReport(client.database, report.id)).toBeNull();
    expect(client.services.http.getRequests("GET /sync").at(-1).query.since).toBe(0);
  });

  test("skips no draft when the user is a viewer only during one pull", async () => {
    const client = await createSyncedClient();
    const draft = buildInspection();
    client.server.putRecords({ reports: [draft] });
    const viewerPage = { cursor: 9, hasMore: false, role: "viewer" };
    client.services.http.addRoute("GET /sync", () => ({ body: viewerPage }));
    await client.syncOnce();
    client.server.connectPhone(client.services);

    await client.syncOnce();

    expect(await getReport(client.database, draft.id)).not.toBeNull();
  });

  test("deletes and pulls nothing after a change between field roles", async () => {
    const client = await createSyncedClient(records);
    const onReportsChange = jest.fn();
    client.database.subscribe(["reports"], onReportsChange);
    client.server.setState({ user: buildUser({ role: "foreman" }) });

    await client.syncOnce();

    expect(onReportsChange).not.toHaveBeenCalled();
    expect(getPulledProjectIds(client)).toHaveLength(1);
  });
});

test("sends the read state of a notification that was opened offline", async () => {
  const notification = buildNotification();
  const client = await createSyncedClient({ notifications: [notification] });
  await markNotificationsRead(client.database, [notification.id]);

  await client.syncOnce();

  expect(await getNotifications(client.database)).toMatchObject([
    { isRead: true, isReadPending: false },
  ]);
});

test("sends a queued problem report once", async () => {
  const client = await createSyncedClient();
  const problemReport = { id: randomUUID(), text: "The camera froze." };
  await queueProblemReport(client.database, problemReport);

  await client.syncOnce();
  await client.syncOnce();

  expect(client.services.http.getRequests("POST /problems")).toMatchObject([
    { body: problemReport },
  ]);
  expect((await countUnsyncedWork(client.database)).totalCount).toBe(0);
});
