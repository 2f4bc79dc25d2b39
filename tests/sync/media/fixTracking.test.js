import { createFixTracker, getGpsState } from "../../../sync/media/fixTracking";
import { createFakeLocationService } from "../../support/fakes/location";

const PRECISE_PERMISSION = { status: "granted", isPrecise: true };

let location;
let tracker;
let stopTracking;

const getState = (permission = PRECISE_PERMISSION) => getGpsState(permission, tracker.getState());

beforeEach(() => {
  jest.useFakeTimers();
  location = createFakeLocationService();
  tracker = createFixTracker(location);
  stopTracking = tracker.startTracking();
});

afterEach(() => jest.useRealTimers());

test.each([
  [9999, "searching"],
  [10_000, "unavailable"],
])("after %d ms without a fix, the state is %s", (durationMs, expected) => {
  jest.advanceTimersByTime(durationMs);

  expect(getState()).toBe(expected);
});

test.each([
  [20, "precise"],
  [21, "approximate"],
  [null, "approximate"],
])("an accuracy of %p m is %s", (accuracyM, expected) => {
  location.emitFix({ accuracyM });

  expect(getState()).toBe(expected);
});

test("an accurate fix is approximate while precise location is off", () => {
  location.emitFix();

  expect(getState({ status: "granted", isPrecise: false })).toBe("approximate");
});

test("a location error ends the search at once", () => {
  location.emitError(new Error("location services are disabled"));

  expect(getState()).toBe("unavailable");
});

test("ignores a cached fix", () => {
  location.emitFix({ timestamp: Date.now() - 60_000 });

  expect(tracker.getState().fix).toBeNull();
});

test("keeps the newest fix when an older one arrives later", () => {
  location.emitFix({ lat: 2 });
  location.emitFix({ lat: 1, timestamp: Date.now() - 1000 });

  expect(tracker.getState().fix.lat).toBe(2);
});

test("searches again once the last fix is 10 s old", () => {
  location.emitFix();

  jest.advanceTimersByTime(10_000);

  expect(getState()).toBe("searching");
});

test("releases the watcher and its timer on stop", () => {
  stopTracking();

  expect([location.getWatcherCount(), jest.getTimerCount()]).toEqual([0, 0]);
});

test.each([15_000, -15_000, 365 * 86_400_000])(
  "accepts live fixes while the clock is %d ms ahead",
  (clockOffsetMs) => {
    location.emitFix({ timestamp: Date.now() - clockOffsetMs });
    jest.advanceTimersByTime(1000);
    location.emitFix({ timestamp: Date.now() - clockOffsetMs });

    jest.advanceTimersByTime(9999);

    expect(tracker.getState().fix).toMatchObject({ clockOffsetMs });
  },
);

test.each([
  ["a cached fix that is delivered twice", 1000, 0],
  ["a burst of cached fixes", 0, 1000],
  ["two cached fixes from different times", 1000, 30_000],
])("does not take %s for a wrong clock", (_name, deliveryIntervalMs, fixIntervalMs) => {
  const timestamp = Date.now() - 60_000;

  location.emitFix({ timestamp });
  jest.advanceTimersByTime(deliveryIntervalMs);
  location.emitFix({ timestamp: timestamp + fixIntervalMs });

  expect(tracker.getState().fix).toBeNull();
});
