import { ApiError } from "../../api/errors";
import { LIMITS } from "../../constants/catalog";
import { getErrorLog, logError, openErrorLog } from "../../utils/errorLog";

function createKeyValueStore(storedValue = null) {
  let value = storedValue;
  return {
    getItem: async () => value,
    setItem: async (_key, newValue) => {
      value = newValue;
    },
  };
}

const flushPromises = () => new Promise(setImmediate);
const getOperations = () => getErrorLog().map(({ operation }) => operation);

beforeEach(() => openErrorLog(createKeyValueStore(), jest.fn()));

test("records the type, code and status of an error", () => {
  logError("sync records", new ApiError({ code: "internal", status: 500 }));

  expect(getErrorLog()).toMatchObject([
    { operation: "sync records", errorType: "ApiError internal 500", count: 1 },
  ]);
});

test("records the type of the cause", () => {
  logError("save photo", new Error("failed", { cause: new RangeError("too large") }));

  expect(getErrorLog()[0].errorType).toBe("Error, caused by RangeError");
});

test("keeps the function names and positions of a Hermes stack", () => {
  const stack = "Error: failed\n    at savePhoto (address at /data/app/index.bundle:1:2345)";

  logError("save photo", { name: "Error", message: "failed", stack });

  expect(getErrorLog()[0].stack).toBe("savePhoto 1:2345");
});

test.each([
  ["a message", new Error("Bearer secret")],
  ["a message that resembles a stack", new Error("note\n    at secret (roof:1:2)")],
  ["a reply body", new ApiError({ code: "conflict", body: { note: "secret" } })],
  ["a code that is a sentence", { code: "the secret note" }],
  ["a thrown string", "secret"],
])("omits %s", (_description, error) => {
  logError("save report", error);

  expect(getErrorLog()).toHaveLength(1);
  expect(JSON.stringify(getErrorLog())).not.toContain("secret");
});

test.each(["offline", "cancelled"])("ignores the code %s", (code) => {
  logError("poll projects", new ApiError({ code }));

  expect(getErrorLog()).toEqual([]);
});

test("counts a repeated error in its most recent entry", () => {
  logError("poll projects", new Error());
  logError("resize photo", new Error());
  logError("poll projects", new Error());

  expect(getErrorLog()).toMatchObject([{ operation: "poll projects", count: 2 }, { count: 1 }]);
});

test("evicts the oldest entry at the limit", () => {
  for (let index = 0; index <= LIMITS.maxErrorLogEntries; index++) {
    logError(`operation ${index}`, new Error());
  }

  expect(getOperations()).toHaveLength(LIMITS.maxErrorLogEntries);
  expect(getOperations().at(-1)).toBe("operation 1");
});

test("merges the stored entries with those logged during a restart", async () => {
  const keyValueStore = createKeyValueStore();
  await openErrorLog(keyValueStore, jest.fn());
  logError("resize photo", new Error());
  await flushPromises();

  const loadPromise = openErrorLog(keyValueStore, jest.fn());
  logError("read token", new Error());
  await loadPromise;

  expect(getOperations()).toEqual(["read token", "resize photo"]);
});

test("keeps logging when the store is corrupt and full", async () => {
  const setItem = () => Promise.reject(new Error("disk full"));
  await openErrorLog({ ...createKeyValueStore("{"), setItem }, jest.fn());

  logError("save report", new Error());
  await flushPromises();

  expect(getOperations()).toEqual(["save report"]);
});
