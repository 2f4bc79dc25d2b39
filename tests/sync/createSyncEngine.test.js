import { randomUUID } from "node:crypto";

import { getReport } from "../../database/queries/reports/reports";
import { insertLocalRecord } from "../../database/sync/localEdits";
import { createSyncEngine, EDIT_DEBOUNCE_MS, MAX_EDIT_DELAY_MS } from "../../sync/createSyncEngine";
import { buildErrorReply } from "../support/createFakeServer";
import {
  buildFinding,
  buildInspection,
  buildProject,
  buildTakeoff,
  PROJECT_ID,
} from "../support/factories";
import { createSyncedClient } from "../support/createSyncedClient";

const report = buildInspection();
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
let engine;

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await engine.stop();
  jest.useRealTimers();
});

async function startEngine(options, engineOptions) {
  const client = await createSyncedClient({ reports: [report], ...options });
  const { http } = client.services;
  engine = createSyncEngine({ ...client, ...engineOptions });
  engine.start();
  await advanceTime();
  return {
    ...client,
    http,
    typeSummary: (summary) => client.editRecord("reports", report.id, { summary }),
    getPolls: () => http.getRequests("GET /projects").filter(({ query }) => query.timeoutSeconds),
    // The fake server passes each mutation of a batch on to POST /sync.
    getRoutes: () =>
      http
        .getRequests()
        .map(({ method, path }) => `${method} ${path}`)
        .filter((route) => route !== "POST /sync"),
  };
}

async function typeForDuration(client, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 200) {
    await client.typeSummary(`Typed at ${elapsedMs}`);
    await advanceTime(200);
  }
}

test("sends one request for a burst of keystrokes", async () => {
  const client = await startEngine();

  await typeForDuration(client, 4000);
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(client.getPushedBodies()).toMatchObject([{ inspection: { summary: "Typed at 3800" } }]);
});

test("pushes during continuous typing once the maximum delay has passed", async () => {
  const client = await startEngine();

  await typeForDuration(client, MAX_EDIT_DELAY_MS + 400);

  expect(client.getPushedBodies()).toHaveLength(1);
});

test("needs only the batch and the next long poll for an edit", async () => {
  const client = await startEngine();
  const initialCount = client.getRoutes().length;

  await client.typeSummary("Ponding");
  await advanceTime(20_000);

  expect(client.getRoutes().slice(initialCount)).toEqual(["POST /sync/batch", "GET /projects"]);
});

test("pushes a submission after one page of the background pulls", async () => {
  const newProjects = Array.from({ length: 5 }, () => buildProject({ id: randomUUID() }));
  const client = await startEngine();
  const initialCount = client.getRoutes().length;
  client.http.addRoute("GET /sync", async () => {
    client.server.connectPhone(client.services);
    await client.editRecord("reports", report.id, { state: "submitted" });
    engine.requestSync();
    return { body: { cursor: 0, hasMore: false, role: "inspector" } };
  });

  client.server.setState({ projects: [buildProject(), ...newProjects] });
  await advanceTime();

  const routes = client.getRoutes().slice(initialCount);
  expect(routes.filter((route) => route.includes("/sync")).slice(0, 3)).toEqual([
    "GET /sync",
    "POST /sync/batch",
    "GET /sync",
  ]);
});

test("pushes at once on going to the background", async () => {
  const client = await startEngine();
  await client.typeSummary("Ponding");

  client.services.appState.setIsActive(false);
  await advanceTime();

  expect(client.server.getRecord(report.id).summary).toBe("Ponding");
});

test("pushes offline edits on reconnecting", async () => {
  const client = await startEngine();
  client.services.network.setIsOnline(false);
  await client.typeSummary("Ponding");
  await advanceTime(3_600_000);
  expect(engine.getStatus()).toMatchObject({ isOnline: false, lastError: null });

  client.services.network.setIsOnline(true);
  await advanceTime();

  expect(client.server.getRecord(report.id).summary).toBe("Ponding");
});

test("doubles the delay after each failure", async () => {
  const client = await startEngine();
  client.http.addRoute("POST /sync", () => buildErrorReply(503, "unavailable"));
  await client.typeSummary("Ponding");

  await advanceTime(EDIT_DEBOUNCE_MS + 2000 + 4000 + 8000);

  expect(client.getPushedBodies()).toHaveLength(4);
  expect(engine.getStatus().lastError).toMatchObject({ code: "unavailable" });
});

test("pulls a closed project when it is opened", async () => {
  const client = await startEngine({ projects: [buildProject({ status: "closed" })] });

  engine.setOpenProject(PROJECT_ID);
  await advanceTime();

  expect(await getReport(client.database, report.id)).not.toBeNull();
});

test("leaves no timer after stop", async () => {
  const client = await startEngine();
  await client.typeSummary("Ponding");

  await engine.stop();
  await advanceTime();

  expect(jest.getTimerCount()).toBe(0);
});

describe("long poll", () => {
  test("brings a colleague's change without delay", async () => {
    const client = await startEngine();

    client.server.updateRecord(report.id, { summary: "Colleague" });
    await advanceTime();

    expect((await getReport(client.database, report.id)).summary).toBe("Colleague");
  });

  test("brings added credits", async () => {
    const onProfile = jest.fn();
    const client = await startEngine({}, { onProfile });

    client.server.setState({ org: { ...client.server.getState().org, creditBalance: 777 } });
    await advanceTime();

    expect(onProfile.mock.lastCall[0].org.creditBalance).toBe(777);
  });

  test("waits for Retry-After before the next request", async () => {
    const client = await startEngine();
    client.http.addRoute("GET /projects", ({ query }) => ({
      body: { cursor: query.since, profile: {} },
      headers: { "retry-after": "10" },
    }));
    client.server.setState({});

    await advanceTime(9999);
    const pollCount = client.getPolls().length;
    await advanceTime(1);

    expect([pollCount, client.getPolls().length]).toEqual([2, 3]);
  });

  test("ends in the background", async () => {
    const client = await startEngine();

    client.services.appState.setIsActive(false);
    await advanceTime(120_000);

    expect(client.getPolls().map(({ signal }) => signal.aborted)).toEqual([true]);
  });
});

describe("during the push of a large draft", () => {
  const PUSH_DURATION_MS = 20_000;

  async function startSlowPush() {
    const client = await startEngine();
    client.http.addRoute("POST /sync", async (request) => {
      if (request.body.inspection?.id === report.id) {
        await new Promise((resolve) => setTimeout(resolve, PUSH_DURATION_MS));
      }
      return client.server.handlePush(request);
    });
    const findings = Array.from({ length: 100 }, () => buildFinding({ note: "x".repeat(2000) }));
    await client.editRecord("reports", report.id, { findings });
    await advanceTime(EDIT_DEBOUNCE_MS);
    return client;
  }

  test("pushes another report", async () => {
    const client = await startSlowPush();
    const takeoff = buildTakeoff();

    await insertLocalRecord(client.database, "reports", takeoff);
    await advanceTime(3000);

    expect(client.server.getRecord(takeoff.id)).toMatchObject({ rev: 1 });
  });

  test("pulls each of a colleague's reports into the open project", async () => {
    const client = await startSlowPush();
    engine.setOpenProject(PROJECT_ID);
    const takeoffs = [buildTakeoff({ id: randomUUID() }), buildTakeoff({ id: randomUUID() })];

    for (const takeoff of takeoffs) {
      client.server.putRecords({ reports: [takeoff] });
      await advanceTime(3000);
    }

    expect(await getReport(client.database, takeoffs[1].id)).not.toBeNull();
  });

  test("sends the draft's own submission only after the reply", async () => {
    const client = await startSlowPush();

    await client.editRecord("reports", report.id, { state: "submitted" });
    await advanceTime(3 * PUSH_DURATION_MS);

    const states = client.getPushedBodies().map(({ inspection }) => inspection.state);
    expect(states).toEqual(["draft", "submitted"]);
  });

  test("sends the draft once although another request fails", async () => {
    const client = await startSlowPush();
    client.http.addRoute("GET /projects", () => buildErrorReply(503, "unavailable"));

    engine.requestSync();
    await advanceTime(3 * PUSH_DURATION_MS);

    expect(client.getPushedBodies()).toHaveLength(1);
  });
});
