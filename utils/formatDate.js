// moment-timezone ships its own zone data. Hermes's Intl rejects some IANA names on iOS and has no
// zone abbreviations on Android.
import moment from "moment-timezone";

const DAY_FORMAT = "YYYY-MM-DD";

// In this module, `instant` is an ISO 8601 string, a Date or epoch milliseconds, and `day` is a
// calendar date in DAY_FORMAT.

/** The IANA name of the phone's time zone. */
export function getDeviceTimeZone() {
  return moment.tz.guess(true) ?? "UTC";
}

/** The calendar date of `instant` in `timeZone`. */
export function getLocalDay(instant, timeZone) {
  return moment(instant).tz(timeZone).format(DAY_FORMAT);
}

export function getToday(timeZone) {
  return getLocalDay(Date.now(), timeZone);
}

export function addDays(day, dayCount) {
  return moment.utc(day).add(dayCount, "days").format(DAY_FORMAT);
}

/** Reads `localTime` ("2027-01-09T09:41:00", or a day) in `timeZone` and returns ISO 8601 UTC. */
export function parseLocalTime(localTime, timeZone) {
  return moment.tz(localTime, timeZone).toISOString();
}

/** Checks that `localTime` ("2027-01-09T09:41:00") is a date and time of the calendar. */
export function isValidLocalTime(localTime) {
  return moment.utc(localTime, moment.ISO_8601).isValid();
}

/** Reads `localTime`, or a day, in the phone's own time zone and returns a Date. */
export function parseDeviceTime(localTime) {
  return moment(localTime).toDate();
}

/** The calendar date of `instant` in the phone's own time zone. */
export function getDeviceDay(instant) {
  return moment(instant).format(DAY_FORMAT);
}

/** Formats `instant` in `timeZone` with a moment format `pattern`. */
export function formatInTimeZone(instant, timeZone, pattern) {
  return moment(instant).tz(timeZone).format(pattern);
}

/** "Jan 9, 2027", or another moment format `pattern`. */
export function formatDay(day, pattern = "MMM D, YYYY") {
  return moment.utc(day).format(pattern);
}

/** "Today", "Yesterday" or "Oct 14, 2026". */
export function formatRelativeDay(day, timeZone) {
  const today = getToday(timeZone);
  if (day === today) return "Today";
  return day === addDays(today, -1) ? "Yesterday" : formatDay(day);
}

/** "Jan 9, 2027" */
export function formatDate(instant, timeZone) {
  return formatDay(getLocalDay(instant, timeZone));
}

/** "9:41 AM" */
export function formatTime(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, "h:mm A");
}

/** "Jan 9, 2027, 9:41 AM CST" */
export function formatDateTime(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, "MMM D, YYYY, h:mm A z");
}

/** "Today, 8:52 AM", "Yesterday, 4:10 PM" or "Oct 14, 2026". */
export function formatRelativeDateTime(instant, timeZone) {
  const day = getLocalDay(instant, timeZone);
  const dayText = formatRelativeDay(day, timeZone);
  const isRecent = day >= addDays(getToday(timeZone), -1);
  return isRecent ? `${dayText}, ${formatTime(instant, timeZone)}` : dayText;
}

/** "Just now", "5 minutes ago" or "3 days ago". */
export function formatAge(instant) {
  return moment().diff(instant, "minutes") < 1 ? "Just now" : moment(instant).fromNow();
}

/** "0:14" */
export function formatDuration(durationSeconds) {
  return moment.utc(Math.round(durationSeconds) * 1000).format("m:ss");
}
