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
  return {
    clients,
    adminClient: clients[0],
    projectIds,
    fieldProjectIds,
    projectIdsByPhotoId: new Map(),
    markers,
    setAccess(changes) {
      Object.assign(access, changes);
      const body = { ...access, projectIds: [...access.projectIds, ...fieldProjectIds] };
      return http.put(`/test/users/${users.inspector.id}/access`, body);
    },
    createBackup: () => http.post("/test/backup"),
    restoreBackup: () => http.post("/test/restore"),
    createMarker() {
      markers.push(`<${markers.length}>`);
      return markers.at(-1);
    },
  };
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

function indexRecords(records) {
  return Object.fromEntries(records.map(({ reportType, ...record }) => [record.id, record]));
}

async function getServerRecords({ adminClient, projectIds, fieldProjectIds }) {
  const { projects } = (await adminClient.apiClient.get("/projects")).data;
  const records = [projects.map(({ changeSequence, lastActivityAt, ...project }) => project)];
  for (const projectId of [...projectIds, ...fieldProjectIds]) {
    let page = { cursor: 0, hasMore: true };
    while (page.hasMore) {
      page = await fetchChanges(adminClient.apiClient, { projectId, cursor: page.cursor });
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

/** Discard and return the comments on drafts that were deleted, the one rejection that remains. */
async function discardRejectedComments({ database }, serverRecords) {
  const conflicts = (await getConflicts(database)).filter(
    ({ tableName, record }) => tableName === "comments" && serverRecords[record.reportId].deletedAt,
  );
  await Promise.all(conflicts.map(({ recordId }) => revertLocalRecord(database, recordId)));
  return conflicts;
}

async function checkConvergence(steps) {
  const simulation = await createSimulation();

  for (const { name, clientIndex, choice } of steps) {
    await OPERATIONS[name]({ simulation, client: simulation.clients[clientIndex], choice });
  }
  await restoreAccessAndSync(simulation);

  const serverRecords = await getServerRecords(simulation);
  const rejectedComments = [];
  for (const client of simulation.clients) {
    rejectedComments.push(await discardRejectedComments(client, serverRecords));
    expect(await client.database.getAll("SELECT * FROM pendingEdits")).toEqual([]);
    expect(client.queuedPhotos.size).toBe(0);
    expect(await getClientRecords(client)).toEqual(serverRecords);
  }
  const copies = await Promise.all(
    simulation.clients.map(({ database }) => getConflictCopies(database)),
  );
  const copiedRecords = copies.flat().map(({ record }) => record);
  const storedText = JSON.stringify([serverRecords, copiedRecords, rejectedComments]);
  expect(simulation.markers).not.toHaveLength(0);
  expect(simulation.markers.filter((marker) => !storedText.includes(marker))).toEqual([]);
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
