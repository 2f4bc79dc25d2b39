// SYNC_OPERATION_COUNT and SYNC_SEED select a longer or a different run.
import { create as createAxios } from "axios";
import * as fc from "fast-check";

import { fetchChanges } from "../../../api/sync";
import { getConflictCopies } from "../../../database/sync/conflictCopies";
import { getConflicts } from "../../../database/sync/conflicts";
import { revertLocalRecord } from "../../../database/sync/localEdits";
import { requeueDeniedEdits } from "../../../database/sync/pendingEdits";
import { selectRecords } from "../../../database/records";
import { startPythonServer } from "../../support/startPythonServer";
import { allowFailure, OPERATIONS, stepArbitrary } from "./operations";
import { SimulatedClient } from "./SimulatedClient";

const STEPS_PER_RUN = 200;
const OPERATION_COUNT = Number(process.env.SYNC_OPERATION_COUNT ?? 400);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 120_000 + OPERATION_COUNT * 1000;
// One round each to regain access, learn of the others' uploads, push, and pull the others' pushes,
// and two to resend the records and files that a restore has lost.
// Three more put back the projects made in the field and assign them.
const FINAL_SYNC_ROUND_COUNT = 9;

let server;

beforeAll(async () => {
  server = await startPythonServer([`${__dirname}/convergence_server.py`], ["tests/e2e/support"]);
});

afterAll(() => server.stop());

/** Create an organisation with two projects, two phones of one inspector and an admin's phone. */
async function createSimulation() {
  const http = createAxios({ baseURL: server.url, proxy: false });
  const { users, projects } = (
    await http.post("/test/orgs", { projects: [{ name: "A" }, { name: "B" }] })
  ).data;
  const clients = await Promise.all(
    [users.admin, users.inspector, users.inspector].map((user) =>
      SimulatedClient.signIn(server.url, user),
    ),
  );
  await http.post("/test/backup");
  const projectIds = projects.map(({ id }) => id);
  const access = { role: "inspector", projectIds };
  const fieldProjectIds = [];
  const markers = [];
  const headers = { Authorization: `Bearer ${clients[0].token}` };
  const simulation = {
    clients,
    adminClient: clients[0],
    // Reads the server without affecting a phone.
    adminHttp: createAxios({ baseURL: server.url, proxy: false, headers }),
    projectIds,
    fieldProjectIds,
    projectIdsByPhotoId: new Map(),
    markers,
    clientsByMarker: new Map(),
    unrecoverableMarkers: new Set(),
    setAccess(changes) {
      Object.assign(access, changes);
      const body = { ...access, projectIds: [...access.projectIds, ...fieldProjectIds] };
      return http.put(`/test/users/${users.inspector.id}/access`, body);
    },
    createBackup: () => http.post("/test/backup"),
    async restoreBackup() {
      const previousRecords = await getServerRecords(simulation);
      await http.post("/test/restore");
      await collectUnrecoverableMarkers(simulation, previousRecords);
    },
    createMarker() {
      markers.push(`<${markers.length}>`);
      return markers.at(-1);
    },
  };
  return simulation;
}

async function restoreAccessAndSync({ clients, projectIds, setAccess }) {
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round += 1) {
    await setAccess({ role: "inspector", projectIds });
    for (const client of clients) {
      client.isOnline = true;
      await client.closeEditors();
      for (const photo of client.queuedPhotos) {
        await allowFailure(client.uploadPhoto(photo), "not_found");
      }
      await allowFailure(client.uploadLostFiles(), "not_found");
      await requeueDeniedEdits(client.database);
      await client.sync();
    }
  }
}

/** A phone keeps the size of a photo whose file the server has lost for good. */
function getSharedFields({ reportType, width, height, ...record }) {
  return record.remoteKey ? { ...record, width, height } : record;
}

function indexRecords(records) {
  return Object.fromEntries(records.map((record) => [record.id, getSharedFields(record)]));
}

async function getServerRecords({ adminHttp }) {
  const { projects } = (await adminHttp.get("/projects")).data;
  const records = [projects.map(({ changeSequence, lastActivityAt, ...project }) => project)];
  for (const { id: projectId } of projects) {
    let page = { cursor: 0, hasMore: true };
    while (page.hasMore) {
      page = await fetchChanges(adminHttp, { projectId, cursor: page.cursor });
      records.push(
        page.inspections,
        page.dailyReports,
        page.takeoffs,
        page.repairReports,
        page.photos,
        page.comments,
      );
    }
  }
  return indexRecords(records.flat());
}

async function getClientRecords({ database }) {
  const tables = ["projects", "reports", "photos", "comments"].map((tableName) =>
    selectRecords(database, tableName),
  );
  return indexRecords((await Promise.all(tables)).flat());
}

/**
 * A phone puts back only what it holds. Collect the edits that a restore has just taken from the
 * server, and that their phone had purged when its user lost access or became a viewer.
 */
async function collectUnrecoverableMarkers(simulation, previousRecords) {
  const previousText = JSON.stringify(previousRecords);
  const restoredText = JSON.stringify(await getServerRecords(simulation));
  for (const [marker, client] of simulation.clientsByMarker) {
    if (previousText.includes(marker) && !restoredText.includes(marker)) {
      const heldText = JSON.stringify(await getClientRecords(client));
      if (!heldText.includes(marker)) simulation.unrecoverableMarkers.add(marker);
    }
  }
}

async function runStep(simulation, { name, clientIndex, choice }) {
  const { clients, markers, clientsByMarker } = simulation;
  const markerCount = markers.length;
  await OPERATIONS[name]({ simulation, client: clients[clientIndex], choice });
  markers.slice(markerCount).forEach((marker) => clientsByMarker.set(marker, clients[clientIndex]));
  await Promise.all(clients.map((client) => client.deleteUnreferencedFiles()));
}

/** Discard and return the only rejections that remain: comments on a deleted or lost draft. */
async function discardRejectedComments({ database }, serverRecords) {
  // A restore loses a draft for good if its author's phones have purged it meanwhile.
  const isReportAbsent = (reportId) =>
    !serverRecords[reportId] || serverRecords[reportId].deletedAt;
  const conflicts = (await getConflicts(database)).filter(
    ({ tableName, record }) => tableName === "comments" && isReportAbsent(record.reportId),
  );
  await Promise.all(conflicts.map(({ recordId }) => revertLocalRecord(database, recordId)));
  return conflicts;
}

async function checkConvergence(steps) {
  const simulation = await createSimulation();

  for (const step of steps) {
    await runStep(simulation, step);
  }
  await restoreAccessAndSync(simulation);

  const serverRecords = await getServerRecords(simulation);
  const rejectedComments = [];
  for (const client of simulation.clients) {
    rejectedComments.push(await discardRejectedComments(client, serverRecords));
    expect(await client.database.getAll("SELECT * FROM pendingEdits")).toEqual([]);
    expect(client.queuedPhotos.size).toBe(0);
    expect(await getClientRecords(client)).toEqual(serverRecords);
    await client.deleteUnreferencedFiles();
    const fileIds = await client.getStoredFileIds();
    expect(fileIds.filter((id) => !serverRecords[id]?.remoteKey)).toEqual([]);
  }
  const copies = await Promise.all(
    simulation.clients.map(({ database }) => getConflictCopies(database)),
  );
  const copiedRecords = copies.flat().map(({ record }) => record);
  const storedText = JSON.stringify([serverRecords, copiedRecords, rejectedComments]);
  const expectedMarkers = simulation.markers.filter(
    (marker) => !simulation.unrecoverableMarkers.has(marker),
  );
  expect(expectedMarkers).not.toHaveLength(0);
  expect(expectedMarkers.filter((marker) => !storedText.includes(marker))).toEqual([]);
}

test(
  "three clients converge, with every edit on the server or in a conflict copy",
  async () => {
    const steps = fc.array(stepArbitrary, { minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN });
    await fc.assert(fc.asyncProperty(steps, checkConvergence), {
      seed: SEED,
      numRuns: Math.ceil(OPERATION_COUNT / STEPS_PER_RUN),
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  TIMEOUT_MS,
);
