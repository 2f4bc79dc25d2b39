import { LIMITS } from "../../../constants/catalog";
import { mergeRecords } from "../../../domain/conflicts/mergeRecords";
import {
  buildDailyReport,
  buildFinding,
  buildInspection,
  buildPhoto,
} from "../../support/factories";

const ROOFERS = { id: "roofers", trade: "Roofers", headcount: 6, hours: 8 };
const DELAY = { id: "delay", cause: "weather", minutes: 45, note: "" };

/** Merge daily reports with these fields, and answer every conflict with choice, if given. */
function mergeReports({ base, local, server }, choice) {
  const versions = {
    baseRecord: base ? buildDailyReport(base) : null,
    localRecord: buildDailyReport({ ...base, ...local }),
    serverRecord: buildDailyReport({ ...base, ...server }),
  };
  const { conflicts } = mergeRecords("reports", versions);
  return mergeRecords(
    "reports",
    versions,
    Object.fromEntries(conflicts.map(({ id }) => [id, choice])),
  );
}

test.each([
  ["without a common version", null],
  ["added to a common version", {}],
])("pairs lines by name %s", (_, base) => {
  const merge = mergeReports({
    base,
    local: { crew: [{ ...ROOFERS, id: "local" }] },
    server: { crew: [{ ...ROOFERS, headcount: 7 }] },
  });

  expect(merge).toMatchObject({
    record: { crew: [{ id: ROOFERS.id }] },
    conflicts: [{ field: { key: "headcount" }, choice: null }],
    serverIdsByLocalId: { local: ROOFERS.id },
  });
});

test("suggests the filled value where one of two unrelated versions is blank", () => {
  const merge = mergeReports({ local: { isRoofWatertight: false } });

  expect(merge).toMatchObject({
    record: { isRoofWatertight: false },
    conflicts: [{ choice: "local" }],
  });
});

test("merges edits to different fields of a line without an ID", () => {
  const line = { ...ROOFERS, id: null };

  const { record } = mergeReports({
    base: { crew: [line] },
    local: { crew: [{ ...line, hours: 10 }] },
    server: { crew: [{ ...line, headcount: 7 }] },
  });

  expect(record.crew).toEqual([{ ...line, headcount: 7, hours: 10 }]);
});

test("can keep both of two delays with one cause", () => {
  const localDelay = { ...DELAY, id: "local", minutes: 20 };

  const { record } = mergeReports(
    { base: {}, local: { delays: [localDelay] }, server: { delays: [DELAY] } },
    "both",
  );

  expect(record.delays).toEqual([DELAY, localDelay]);
});

test("can keep both continuations of a text, with their common start once", () => {
  const { record } = mergeReports(
    {
      base: { workCompleted: "Tear-off." },
      local: { workCompleted: "Tear-off. Dried in." },
      server: { workCompleted: "Tear-off. Insulated." },
    },
    "both",
  );

  expect(record.workCompleted).toBe("Tear-off. Insulated.\nDried in.");
});

test("does not offer both texts if they exceed the limit", () => {
  const { conflicts } = mergeReports({
    local: { workCompleted: "a".repeat(LIMITS.maxSummaryLength) },
    server: { workCompleted: "b" },
  });

  expect(conflicts).toMatchObject([{ options: ["server", "local"] }]);
});

test("keeps equal findings that each side added apart", () => {
  const { record } = mergeRecords("reports", {
    baseRecord: buildInspection(),
    localRecord: buildInspection({ findings: [buildFinding()] }),
    serverRecord: buildInspection({ findings: [buildFinding()] }),
  });

  expect(record.findings).toHaveLength(2);
});

test("leaves the server's value of a field that the local version lacks", () => {
  const { claimNumber, ...localRecord } = buildInspection();

  const merge = mergeRecords("reports", {
    baseRecord: null,
    localRecord,
    serverRecord: buildInspection({ claimNumber: "C-17" }),
  });

  expect(merge).toMatchObject({ record: { claimNumber: "C-17" }, conflicts: [] });
});

test("asks which markup to keep if both together exceed the limit", () => {
  const buildMarks = (color) =>
    Array.from({ length: LIMITS.maxMarkupShapeCount }, (_, index) => ({ color, points: [index] }));

  const { conflicts } = mergeRecords("photos", {
    baseRecord: buildPhoto(),
    localRecord: buildPhoto({ markup: buildMarks("red") }),
    serverRecord: buildPhoto({ markup: buildMarks("blue") }),
  });

  expect(conflicts).toMatchObject([{ field: { key: "markup" } }]);
});
