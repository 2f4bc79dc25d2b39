import { randomUUID } from "node:crypto";

import { fetchProjectChanges } from "../../../api/projects";
import { getProject, insertProject, updateProject } from "../../../database/queries/projects";
import { claimDueUploads } from "../../../database/queries/uploads/uploadOrder";
import { getConflictCopies } from "../../../database/sync/conflictCopies";
import { getConflicts } from "../../../database/sync/conflicts";
import { insertLocalRecord } from "../../../database/sync/localEdits";
import { setNearbyProjects } from "../../../database/sync/projectSelection";
import { getListCursor, resetCursors } from "../../../database/sync/syncCursors";
import { buildFieldProject } from "../../../domain/records/projectType";
import { applyResolution } from "../../../sync/conflicts/conflictResolutions";
import { runSync } from "../../../sync/records/runSync";
import { buildErrorReply } from "../../support/createFakeServer";
import { createSyncedClient, queuePhoto } from "../../support/createSyncedClient";
import { buildInspection, buildProject, buildUser, PROJECT_ID } from "../../support/factories";

const user = buildUser();
const projectId = randomUUID();
const report = buildInspection({ projectId });
const blankFields = { contactName: "", contactPhone: "", accessNotes: "" };

async function createClientWithNewProject() {
  const client = await createSyncedClient();
  await insertProject(client.database, buildFieldProject(user, { id: projectId, name: "Dock 4" }));
  await insertLocalRecord(client.database, "reports", report);
  return client;
}

function refusePushes({ services }, status, code) {
  services.http.addRoute("POST /sync", () => buildErrorReply(status, code));
}

describe("a new project", () => {
  test("is pushed before its reports", async () => {
    const client = await createClientWithNewProject();

    await client.syncOnce();

    expect(client.getPushedBodies()).toMatchObject([
      { project: { id: projectId, rev: 0 } },
      { inspection: { id: report.id } },
    ]);
  });

  test("holds back its files until it is acknowledged", async () => {
    const client = await createClientWithNewProject();
    await queuePhoto(client.database, { projectId });
    const onAccessChange = jest.fn();
    expect(await claimDueUploads(client.database, 1)).toEqual([]);

    await client.syncOnce({ onAccessChange });

    expect(onAccessChange).toHaveBeenCalledWith(projectId);
    expect(await claimDueUploads(client.database, 1)).toHaveLength(1);
  });

  test("stays listed and holds back its reports while the server refuses it", async () => {
    const client = await createClientWithNewProject();
    refusePushes(client, 403, "forbidden");
    await resetCursors(client.database);

    await client.syncOnce({ getOpenProjectId: () => projectId });

    expect(await getProject(client.database, projectId)).toMatchObject({ hasSynced: true });
    expect(client.getPushedBodies()).toHaveLength(1);
  });

  test("is not removed by a long poll that was answered before its push", async () => {
    const client = await createClientWithNewProject();
    client.server.setState({});
    const since = await getListCursor(client.database);
    const polledDelta = await fetchProjectChanges(client.apiClient, { since });

    await runSync(client, { isListPolled: true, polledDelta });

    expect(await getProject(client.database, projectId)).not.toBeNull();
  });

  test("is hidden if its creator has been removed from it", async () => {
    const client = await createClientWithNewProject();
    refusePushes(client, 404, "not_found");

    await client.syncOnce();

    expect(await getProject(client.database, projectId)).toBeNull();
  });

  test("is put back with its reports after a restore", async () => {
    const client = await createClientWithNewProject();
    await client.syncOnce();
    client.server.restoreBackup({});
    client.server.setState({ projects: [buildProject()] });

    await client.syncOnce();
    await client.syncOnce();

    expect(client.getPushedBodies().slice(2)).toMatchObject([
      { isResent: true, project: { id: projectId, rev: 0 } },
      { isResent: true, inspection: { id: report.id, rev: 0 } },
    ]);
  });
});

describe("an offline edit of a project", () => {
  async function editOnBothSides(serverFields) {
    const client = await createSyncedClient();
    await updateProject(client.database, PROJECT_ID, { accessNotes: "North hatch" });
    client.server.setState({
      projects: [buildProject({ ...blankFields, ...serverFields, rev: 2 })],
    });
    await client.syncOnce();
    return client;
  }

  test("is applied on top of a change of status", async () => {
    const { database } = await editOnBothSides({ status: "on_hold" });

    expect(await getProject(database, PROJECT_ID)).toMatchObject({
      status: "on_hold",
      accessNotes: "North hatch",
      rev: 3,
    });
  });

  test("can be combined with another edit", async () => {
    const { database } = await editOnBothSides({ customerName: "Keystone" });
    const [conflict] = await getConflicts(database);

    await applyResolution(database, conflict.id, "combine", { user, choices: {} });

    expect(await getProject(database, PROJECT_ID)).toMatchObject({
      customerName: "Keystone",
      accessNotes: "North hatch",
    });
  });
});

describe("an edit of a project whose staff-only fields the server has stopped sending", () => {
  /** The project changes on the server while its editor is a viewer, whose pushes are refused. */
  async function editAsFormerStaff(storedFields, changes, prepareServer = () => {}) {
    const client = await createSyncedClient({ projects: [buildProject(storedFields)] });
    await updateProject(client.database, PROJECT_ID, changes);
    const { contactName, contactPhone, accessNotes, ...viewerRecord } = buildProject({ rev: 2 });
    prepareServer(client.server);
    client.server.setState({ projects: [viewerRecord] });
    refusePushes(client, 403, "forbidden");
    await client.syncOnce();
    return getConflictCopies(client.database);
  }

  test.each([
    ["a new revision", undefined],
    ["a restore", (server) => server.restoreBackup({})],
  ])("becomes a copy after %s, which may have changed those fields", async (_, prepareServer) => {
    const copies = await editAsFormerStaff(blankFields, { accessNotes: "Hatch" }, prepareServer);

    expect(copies).toMatchObject([{ record: { accessNotes: "Hatch" } }]);
  });

  test("is kept if it clears one of them", async () => {
    const copies = await editAsFormerStaff({ ...blankFields, accessNotes: "Hatch" }, blankFields);

    expect(copies).toMatchObject([{ record: { accessNotes: "" } }]);
  });
});

test("pulls a nearby project that is not among the 200 most recently active", async () => {
  const projects = Array.from({ length: 201 }, (_, index) =>
    buildProject({ id: randomUUID(), name: `Roof ${1000 + index}` }),
  );
  const client = await createSyncedClient({ projects });
  const nearbyId = projects.at(-1).id;
  expect(await getProject(client.database, nearbyId)).toMatchObject({ hasSynced: false });

  await setNearbyProjects(client.database, [nearbyId]);
  await client.syncOnce();

  expect(await getProject(client.database, nearbyId)).toMatchObject({ hasSynced: true });
});
