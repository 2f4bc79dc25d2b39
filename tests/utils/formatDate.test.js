import {
  formatAge,
  formatDateTime,
  formatRelativeDateTime,
  getDeviceDay,
  getToday,
  isValidLocalTime,
  parseDeviceTime,
  parseLocalTime,
} from "../../utils/formatDate";

const TIME_ZONE = "America/Chicago";

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-01-10T03:00:00Z") }));
afterEach(() => jest.useRealTimers());

test("decides today in the project's time zone", () => {
  expect(getToday(TIME_ZONE)).toBe("2027-01-09");
});

test.each([
  ["2027-01-09T15:41:00Z", "Jan 9, 2027, 9:41 AM CST"],
  ["2026-07-09T15:41:00Z", "Jul 9, 2026, 10:41 AM CDT"],
])("formats %s with the zone's offset on that day", (instant, expected) => {
  expect(formatDateTime(instant, TIME_ZONE)).toBe(expected);
});

test.each([
  ["2027-01-09T14:52:00Z", "Today, 8:52 AM"],
  ["2027-01-09T02:00:00Z", "Yesterday, 8:00 PM"],
  ["2026-10-14T15:00:00Z", "Oct 14, 2026"],
])("formats %s relative to today", (instant, expected) => {
  expect(formatRelativeDateTime(instant, TIME_ZONE)).toBe(expected);
});

test("reads a time without an offset in the given zone", () => {
  expect(parseLocalTime("2027-01-09T09:41:00", TIME_ZONE)).toBe("2027-01-09T15:41:00.000Z");
});

test.each([
  ["2027-01-10T03:05:00Z", "Just now"],
  ["2027-01-10T02:59:01Z", "Just now"],
  ["2027-01-10T02:55:00Z", "5 minutes ago"],
  ["2027-01-07T03:00:00Z", "3 days ago"],
])("formats the age of %s", (instant, expected) => {
  expect(formatAge(instant)).toBe(expected);
});

test.each([
  ["2028-02-29T09:41:00", true],
  ["2027-02-29T09:41:00", false],
  ["2027-01-09T25:00:00", false],
])("validates the local time %s", (localTime, expected) => {
  expect(isValidLocalTime(localTime)).toBe(expected);
});

test("converts a day to the phone's midnight and back", () => {
  const date = parseDeviceTime("2027-01-09");

  expect(date).toEqual(new Date(2027, 0, 9));
  expect(getDeviceDay(date)).toBe("2027-01-09");
});
