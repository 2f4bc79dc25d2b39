import { AxiosError } from "axios";

import { getConflictCopies } from "../../../database/sync/conflictCopies";
import { insertLocalRecord, markRecordReady } from "../../../database/sync/localEdits";
import { getReport } from "../../../database/queries/reports/reports";
import { selectRecords } from "../../../database/records";
import { countUnsyncedWork } from "../../../database/sync/unsyncedWork";
import { buildErrorReply } from "../../support/createFakeServer";
import {
  buildComment,
  buildFinding,
  buildInspection,
  buildPhoto,
  buildTakeoff,
} from "../../support/factories";
import { createSyncedClient } from "../../support/createSyncedClient";

const report = buildInspection();

function getPushedKeys(client) {
  return client.getPushedBodies().map(({ mutationId, ...payload }) => Object.keys(payload)[0]);
}

function failInspectionPushes({ services, server }, reply) {
  services.http.addRoute("POST /sync", (request) =>
    request.body.inspection ? reply : server.handlePush(request),
  );
}

async function createClientWithEdit() {
  const client = await createSyncedClient({ reports: [report] });
  await client.editRecord("reports", report.id, { summary: "First" });
  return client;
}

test("pushes an edit and stores the acknowledged revision", async () => {
  const client = await createClientWithEdit();

  await client.syncOnce();

  expect(client.server.getRecord(report.id)).toMatchObject({ summary: "First", rev: 2 });
  expect(await getReport(client.database, report.id)).toMatchObject({ rev: 2, isPending: false });
});

test("drops the NUL characters and half emoji of pasted text, which the server refuses", async () => {
  const client = await createSyncedClient({ reports: [report] });
  await client.editRecord("reports", report.id, { summary: "Le\0ak 💧 \ud83d" });

  await client.syncOnce();

  expect(client.server.getRecord(report.id).summary).toBe("Leak 💧 ");
});

describe("a lost reply", () => {
  async function losePushReply() {
    const client = await createClientWithEdit();
    client.server.loseNextPushReply();
    await expect(client.syncOnce()).rejects.toMatchObject({ code: "offline" });
    return client;
  }

  test("resends the same mutation, which the server applies once", async () => {
    const client = await losePushReply();

    await client.syncOnce();

    const [firstBody, secondBody] = client.getPushedBodies();
    expect(secondBody).toEqual(firstBody);
    expect(client.server.getRecord(report.id).rev).toBe(2);
  });

  test("causes no conflict for an edit made before the retry", async () => {
    const client = await losePushReply();
    await client.editRecord("reports", report.id, { summary: "Second" });

    await client.syncOnce();

    expect(client.server.getRecord(report.id)).toMatchObject({ summary: "Second", rev: 3 });
    expect(await getConflictCopies(client.database)).toEqual([]);
  });

  test("does not let a later edit overwrite what a colleague wrote meanwhile", async () => {
    const client = await losePushReply();
    await client.editRecord("reports", report.id, { summary: "Second" });
    client.server.updateRecord(report.id, { summary: "Colleague" });

    await client.syncOnce();

    expect(client.server.getRecord(report.id).summary).toBe("Colleague");
    expect(await getConflictCopies(client.database)).toMatchObject([
      { record: { summary: "Second" } },
    ]);
  });
});

test("pushes an edit made during a request on the acknowledged revision", async () => {
  const client = await createClientWithEdit();
  client.services.http.addRoute("POST /sync", async (request) => {
    await client.editRecord("reports", report.id, { summary: "Second" });
    return client.server.handlePush(request);
  });

  await client.syncOnce();

  expect(client.getPushedBodies().map(({ inspection }) => inspection)).toMatchObject([
    { summary: "First", rev: 1 },
    { summary: "Second", rev: 2 },
  ]);
  expect((await getReport(client.database, report.id)).summary).toBe("Second");
});

describe("push order", () => {
  test("sends a photo before the report that lists it, and a comment after", async () => {
    const client = await createSyncedClient();
    const photo = buildPhoto();
    await insertLocalRecord(client.database, "comments", buildComment({ reportId: report.id }));
    await insertLocalRecord(client.database, "reports", { ...report, photoIds: [photo.id] });
    await insertLocalRecord(client.database, "photos", photo);

    await client.syncOnce();

    expect(getPushedKeys(client)).toEqual(["photo", "inspection", "comment"]);
  });

  test("holds a photo and its report until the photo is ready", async () => {
    const client = await createSyncedClient({ reports: [report] });
    const photo = buildPhoto();
    await insertLocalRecord(client.database, "photos", photo, { isReady: false });
    await client.editRecord("photos", photo.id, { caption: "Drain" });
    await client.editRecord("reports", report.id, { photoIds: [photo.id] });
    await client.syncOnce();
    expect(getPushedKeys(client)).toEqual([]);

    await markRecordReady(client.database, photo.id);
    await client.syncOnce();

    expect(getPushedKeys(client)).toEqual(["photo", "inspection"]);
  });
});

describe("batches", () => {
  const getBatchKeys = ({ services }) =>
    services.http
      .getRequests("POST /sync/batch")
      .map(({ body }) => body.mutations.map((mutation) => Object.keys(mutation)[1]));

  async function insertPhotos({ database }, count, fields) {
    const photos = Array.from({ length: count }, () => buildPhoto(fields));
    for (const photo of photos) await insertLocalRecord(database, "photos", photo);
    return photos;
  }

  test("sends a submission and its photos ahead of earlier edits", async () => {
    const client = await createSyncedClient();
    await insertLocalRecord(client.database, "reports", buildTakeoff());
    const photoIds = (await insertPhotos(client, 2, { caption: "Drain" })).map(({ id }) => id);
    await insertLocalRecord(client.database, "reports", {
      ...report,
      state: "submitted",
      photoIds,
    });

    await client.syncOnce();

    expect(getBatchKeys(client)).toEqual([["photo", "photo"], ["inspection"], ["takeoff"]]);
  });

  test.each([
    [{}, [["inspection"], ["photo"]]],
    [{ caption: "Drain" }, [["photo"], ["inspection"]]],
    [{ rotationDeg: 90 }, [["photo"], ["inspection"]]],
    [{ planLat: 41.8, planLng: -87.6 }, [["photo"], ["inspection"]]],
  ])("a submission waits for a new photo only if it is edited: %j", async (fields, expected) => {
    const client = await createSyncedClient();
    const [photo] = await insertPhotos(client, 1, { ...fields, rev: 0 });
    const submission = { ...report, state: "submitted", photoIds: [photo.id] };
    await insertLocalRecord(client.database, "reports", submission);

    await client.syncOnce();

    expect(getBatchKeys(client)).toEqual(expected);
  });

  test("stores the acknowledgements of a batch around a record that was edited meanwhile", async () => {
    const client = await createSyncedClient();
    const photos = await insertPhotos(client, 3, { rev: 0 });
    await insertLocalRecord(client.database, "reports", buildTakeoff({ rev: 0 }));
    client.services.http.addRoute("POST /sync", async (request) => {
      if (request.body.takeoff) {
        await client.editRecord("photos", photos[1].id, { caption: "Drain" });
      }
      return client.server.handlePush(request);
    });

    await client.syncOnce();

    expect(await selectRecords(client.database, "photos", "ORDER BY rowid")).toMatchObject([
      { rev: 1 },
      { rev: 2, caption: "Drain" },
      { rev: 1 },
    ]);
    expect((await countUnsyncedWork(client.database)).totalCount).toBe(0);
  });

  test("halves a batch that a proxy finds too large", async () => {
    const client = await createSyncedClient();
    await insertPhotos(client, 4);
    client.services.http.addRoute("POST /sync/batch", () => {
      client.server.connectPhone(client.services);
      return { status: 413, body: "<html>Too large</html>" };
    });

    await client.syncOnce();

    expect(getBatchKeys(client).map((keys) => keys.length)).toEqual([4, 2, 2]);
  });

  test("rejects no record when the server lacks the route", async () => {
    const client = await createClientWithEdit();
    client.services.http.addRoute("POST /sync/batch", () => buildErrorReply(404, "not_found"));

    await expect(client.syncOnce()).rejects.toThrow();

    expect((await getReport(client.database, report.id)).rejection).toBeNull();
  });

  test("completes an acknowledged record from the lists that it sent", async () => {
    const client = await createSyncedClient({ reports: [report] });
    const findings = [buildFinding()];
    await client.editRecord("reports", report.id, { findings });
    const inspection = { ...report, findings: undefined, rev: 2 };
    const result = {
      status: 200,
      body: { appliedRev: 2, inspection },
      unchangedKeys: ["findings"],
    };
    client.services.http.addRoute("POST /sync/batch", () => ({
      body: { results: [result], coveredRanges: [] },
    }));

    await client.syncOnce();

    expect(await getReport(client.database, report.id)).toMatchObject({ findings, rev: 2 });
  });

  test("syncs the rest when the connection drops during a large draft", async () => {
    const client = await createSyncedClient({ reports: [report] });
    const findings = Array.from({ length: 100 }, () => buildFinding({ note: "x".repeat(2000) }));
    await client.editRecord("reports", report.id, { findings });
    await insertPhotos(client, 1);
    const pulledReport = buildTakeoff();
    client.server.putRecords({ reports: [pulledReport] });
    client.services.http.addRoute("POST /sync", (request) => {
      if (request.body.inspection) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
      return client.server.handlePush(request);
    });

    await expect(client.syncOnce()).rejects.toMatchObject({ code: "offline" });

    expect(client.server.listRecords("photo")).toHaveLength(1);
    expect(await getReport(client.database, pulledReport.id)).not.toBeNull();
  });
});

describe("a rejected record", () => {
  const fields = { summary: "must be at most 5000 characters long" };

  async function rejectEdit() {
    const client = await createClientWithEdit();
    await insertLocalRecord(client.database, "reports", buildTakeoff());
    failInspectionPushes(client, buildErrorReply(422, "validation_failed", { fields }));
    await client.syncOnce();
    client.server.connectPhone(client.services);
    return client;
  }

  test("stays on the phone with the reason", async () => {
    const client = await rejectEdit();

    expect(await getReport(client.database, report.id)).toMatchObject({
      summary: "First",
      rejection: { code: "validation_failed", fields },
    });
  });

  test("blocks no other record and is not sent again", async () => {
    const client = await rejectEdit();

    await client.syncOnce();

    expect(getPushedKeys(client)).toEqual(["inspection", "takeoff"]);
  });

  test("is pushed again after its next edit", async () => {
    const client = await rejectEdit();
    await client.editRecord("reports", report.id, { summary: "Corrected" });

    await client.syncOnce();

    expect(client.server.getRecord(report.id).summary).toBe("Corrected");
  });
});

test("pushes a report again once the colleague's photo that it lists is uploaded", async () => {
  const photo = buildPhoto({ remoteKey: null });
  const client = await createSyncedClient({ reports: [report], photos: [photo] });
  const fields = { "inspection.photoIds": ["must not contain another user's photo"] };
  await client.editRecord("reports", report.id, { photoIds: [photo.id] });
  failInspectionPushes(client, buildErrorReply(422, "validation_failed", { fields }));
  await client.syncOnce();
  client.server.updateRecord(photo.id, { remoteKey: photo.id });

  await client.syncOnce();

  expect(await getReport(client.database, report.id)).toMatchObject({
    isPending: true,
    rejection: null,
  });
});

test("keeps syncing other records while one gets a 500", async () => {
  const client = await createClientWithEdit();
  const pulledReport = buildTakeoff();
  client.server.putRecords({ reports: [pulledReport] });
  await insertLocalRecord(client.database, "photos", buildPhoto());
  failInspectionPushes(client, buildErrorReply(500, "internal_error"));

  await expect(client.syncOnce()).rejects.toMatchObject({ status: 500 });

  expect(client.server.listRecords("photo")).toHaveLength(1);
  expect(await getReport(client.database, pulledReport.id)).not.toBeNull();
});

test.each([
  ["a 503", buildErrorReply(503, "unavailable")],
  ["a 429", buildErrorReply(429, "rate_limited")],
  ["a proxy's 403", { status: 403, body: "<html>Blocked</html>" }],
  ["a captive portal's JSON", { status: 200, body: { login: "required" } }],
  ["a captive portal's 200", { status: 200, body: "<html>Guest Wi-Fi</html>" }],
])("keeps an edit queued after %s", async (_, reply) => {
  const client = await createClientWithEdit();
  client.services.http.addRoute("POST /sync/batch", () => reply);

  await expect(client.syncOnce()).rejects.toThrow();

  expect(await countUnsyncedWork(client.database)).toMatchObject({ editCount: 1, totalCount: 1 });
});
