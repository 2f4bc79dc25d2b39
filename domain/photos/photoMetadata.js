import { loadView } from "exifreader";

import { isValidLocalTime, parseLocalTime } from "../../utils/formatDate";

const EXIF_DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;
// Values outside these limits are placeholders, such as the Unix epoch or 0xFFFFFFFF.
const MIN_CAPTURE_YEAR = 1971;
const MAX_CAPTURE_YEAR = 2200;
const MAX_ACCURACY_M = 1_000_000;

/**
 * Read the position and capture time from the EXIF block of a JPEG, HEIC, AVIF, PNG or WebP file.
 * A value that is absent, redacted or out of range is null.
 *
 * @param {Uint8Array | ArrayBuffer} bytes
 */
export function readPhotoMetadata(bytes) {
  const tags = readExifTags(bytes);
  const position = parsePosition(tags);
  const accuracyM = parseRational(tags.GPSHPositioningError?.value);
  const hasAccuracy = position && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
  const headingDeg = parseRational(tags.GPSImgDirection?.value);
  const utcOffset = getTagText(tags.OffsetTimeOriginal);

  return {
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    accuracyM: hasAccuracy ? roundNumber(accuracyM, 3) : null,
    headingDeg: headingDeg >= 0 && headingDeg <= 360 ? roundNumber(headingDeg, 3) % 360 : null,
    takenAtLocal: parseDateTime(getTagText(tags.DateTimeOriginal)),
    utcOffset: UTC_OFFSET_PATTERN.test(utcOffset) ? utcOffset : null,
  };
}

/** Get the capture time as ISO 8601 UTC, or null. A time without an offset is read in timeZone. */
export function getTakenAt({ takenAtLocal, utcOffset }, timeZone) {
  return takenAtLocal && parseLocalTime(`${takenAtLocal}${utcOffset ?? ""}`, timeZone);
}

function readExifTags(bytes) {
  const view = ArrayBuffer.isView(bytes)
    ? new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
    : new DataView(bytes);
  try {
    const options = { expanded: true, includeTags: { exif: true, gps: true } };
    return loadView(view, options).exif ?? {};
  } catch {
    // An unknown container or a corrupt EXIF block has no metadata; its pixels may still decode.
    return {};
  }
}

function parsePosition(tags) {
  const lat = parseCoordinate(tags.GPSLatitude, getTagText(tags.GPSLatitudeRef) === "S");
  const lng = parseCoordinate(tags.GPSLongitude, getTagText(tags.GPSLongitudeRef) === "W");
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

// Some writers store a signed value as well as the reference, so the sign is applied exactly once.
function parseCoordinate(tag, hasNegativeReference) {
  if (!Array.isArray(tag?.value)) return NaN;
  const parts = tag.value.map(parseRational);
  const [degrees, minutes, seconds] = parts.map(Math.abs);
  // A writer that uses decimal degrees or minutes may store 0/0 in the unused parts.
  const magnitude = roundNumber(degrees + (minutes || 0) / 60 + (seconds || 0) / 3600, 7);
  return hasNegativeReference || parts.some((part) => part < 0) ? -magnitude : magnitude;
}

function parseRational(value) {
  return Array.isArray(value) && value[1] !== 0 ? value[0] / value[1] : NaN;
}

function parseDateTime(text) {
  const match = EXIF_DATE_TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, year, month, day, time] = match;
  const dateTime = `${year}-${month}-${day}T${time}`;
  const isYearInRange = Number(year) >= MIN_CAPTURE_YEAR && Number(year) <= MAX_CAPTURE_YEAR;
  return isYearInRange && isValidLocalTime(dateTime) ? dateTime : null;
}

function getTagText(tag) {
  return String(tag?.value?.[0] ?? "")
    .trim()
    .toUpperCase();
}

function roundNumber(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}
