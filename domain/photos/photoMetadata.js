import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import { loadView } from "exifreader";

import { isValidLocalTime, parseLocalTime } from "../../utils/formatDate";
import { isNearlyVertical } from "../capture/cameraHeading";
import { readFlirMetadata } from "./flirMetadata";

// EXIF's "2026:10:14 16:45:09" and XMP's "2026-10-14T16:45:09.31-07:00", whose seconds are optional.
const DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d)(:\d\d)?(?:\.\d+)?(.*)/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;
const UTC = "+00:00";
// XMP's "50,5.375N" and "50,5,22N", and a drone's "+50.0896".
const XMP_COORDINATE_PATTERN = /^([+-]?[\d.,]+)([NSEW]?)$/;
// Values outside these limits are placeholders, such as the Unix epoch or 0xFFFFFFFF.
const MIN_CAPTURE_YEAR = 1971;
const MAX_CAPTURE_YEAR = 2200;
const MAX_ACCURACY_M = 1_000_000;

/**
 * Read the position, heading and capture time from the EXIF, XMP and FLIR metadata of a JPEG, HEIC,
 * AVIF, PNG or WebP file. A value that is absent, redacted or out of range is null.
 *
 * @param {Uint8Array | ArrayBuffer} bytes
 */
export function readPhotoMetadata(bytes) {
  const view = ArrayBuffer.isView(bytes)
    ? new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
    : new DataView(bytes);
  const { exif = {}, xmp = {} } = readTags(view);
  const flir = readFlirMetadata(view);

  const position = [readExifPosition(exif), readXmpPosition(xmp), flir.position].find(
    isValidPosition,
  );
  const accuracyM = readNumber("GPSHPositioningError", exif, xmp);
  const hasAccuracy = position && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
  const gpsTime = readGpsTime(exif, xmp);
  const captureTime = readOriginalTime(exif, xmp, flir) ?? gpsTime ?? readCreationTime(exif, xmp);

  return {
    lat: position ? roundNumber(position.lat, 7) : null,
    lng: position ? roundNumber(position.lng, 7) : null,
    accuracyM: hasAccuracy ? roundNumber(accuracyM, 3) : null,
    headingDeg: readHeadingDeg(exif, xmp),
    takenAtLocal: captureTime?.localTime ?? null,
    utcOffset: captureTime?.utcOffset ?? null,
    gpsTime: gpsTime && parseLocalTime(`${gpsTime.localTime}${gpsTime.utcOffset}`, "UTC"),
  };
}

/** Get the capture time as ISO 8601 UTC, or null. A time without an offset is read in timeZone. */
export function getTakenAt({ takenAtLocal, utcOffset }, timeZone) {
  return takenAtLocal && parseLocalTime(`${takenAtLocal}${utcOffset ?? ""}`, timeZone);
}

function readTags(view) {
  try {
    return loadView(view, {
      expanded: true,
      includeTags: { exif: true, gps: true, xmp: true },
      // React Native has no DOMParser of its own.
      domParser: new DOMParser({ onError: onErrorStopParsing }),
    });
  } catch {
    // An unknown container or a corrupt EXIF block has no metadata; its pixels may still decode.
    return {};
  }
}

function isValidPosition(position) {
  if (!position) return false;
  const { lat, lng } = position;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

function readExifPosition(exif) {
  const readCoordinate = (name, negativeReference) =>
    joinCoordinate(
      parseRationals(exif[name]),
      getTagText(exif[`${name}Ref`]) === negativeReference,
    );
  return { lat: readCoordinate("GPSLatitude", "S"), lng: readCoordinate("GPSLongitude", "W") };
}

function readXmpPosition(xmp) {
  function readCoordinate(tag) {
    const [, numbers = "", reference] = XMP_COORDINATE_PATTERN.exec(getTagText(tag)) ?? [];
    return joinCoordinate(numbers.split(",").map(parseFloat), ["S", "W"].includes(reference));
  }
  return {
    lat: readCoordinate(xmp.GPSLatitude ?? xmp.GpsLatitude),
    // Some DJI firmware misspells the tag.
    lng: readCoordinate(xmp.GPSLongitude ?? xmp.GpsLongitude ?? xmp.GpsLongtitude),
  };
}

// Some writers store a signed value as well as the reference, so the sign is applied exactly once.
function joinCoordinate(parts, hasNegativeReference) {
  const [degrees, minutes, seconds] = parts.map(Math.abs);
  // A writer that uses decimal degrees or minutes may store 0/0 in the unused parts.
  const magnitude = degrees + (minutes || 0) / 60 + (seconds || 0) / 3600;
  return hasNegativeReference || parts.some((part) => part < 0) ? -magnitude : magnitude;
}

function readHeadingDeg(exif, xmp) {
  const [yawDeg, pitchDeg, rollDeg] = ["Yaw", "Pitch", "Roll"].map((axis) =>
    parseFloat(getTagText(xmp[`Gimbal${axis}Degree`])),
  );
  // A drone that does not report its gimbal writes 0 for every angle.
  if (Math.abs(yawDeg) <= 360 && [yawDeg, pitchDeg, rollDeg].some(Boolean)) {
    return isNearlyVertical(pitchDeg) ? null : roundNumber((yawDeg + 360) % 360, 3) % 360;
  }
  const headingDeg = readNumber("GPSImgDirection", exif, xmp);
  return headingDeg >= 0 && headingDeg <= 360 ? roundNumber(headingDeg, 3) % 360 : null;
}

function readOriginalTime(exif, xmp, flir) {
  return (
    parseDateTime(getTagText(exif.DateTimeOriginal), getTagText(exif.OffsetTimeOriginal)) ??
    parseDateTime(getTagText(xmp.DateTimeOriginal)) ??
    parseDateTime(flir.takenAt ?? "")
  );
}

function readGpsTime(exif, xmp) {
  const time = parseRationals(exif.GPSTimeStamp)
    .map((part) => String(Math.floor(part)).padStart(2, "0"))
    .join(":");
  return (
    parseDateTime(`${getTagText(exif.GPSDateStamp)} ${time}`, UTC) ??
    parseDateTime(getTagText(xmp.GPSTimeStamp ?? xmp.GPSDateTime), UTC)
  );
}

// Without a camera, CreateDate is the time at which an editor or a scanner made the file.
function readCreationTime(exif, xmp) {
  if (![exif.Make, exif.Model, xmp.Make, xmp.Model].some(getTagText)) return null;
  return (
    parseDateTime(getTagText(exif.DateTimeDigitized), getTagText(exif.OffsetTimeDigitized)) ??
    parseDateTime(getTagText(xmp.CreateDate))
  );
}

/** Returns `{localTime, utcOffset}` or null. `defaultOffset` applies if `text` has no offset. */
function parseDateTime(text, defaultOffset = "") {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, year, month, day, hoursAndMinutes, seconds = ":00", suffix] = match;
  const localTime = `${year}-${month}-${day}T${hoursAndMinutes}${seconds}`;
  const isYearInRange = Number(year) >= MIN_CAPTURE_YEAR && Number(year) <= MAX_CAPTURE_YEAR;
  if (!isYearInRange || !isValidLocalTime(localTime)) return null;
  const offsets = [suffix.replace("Z", UTC), defaultOffset];
  return {
    localTime,
    utcOffset: offsets.find((offset) => UTC_OFFSET_PATTERN.test(offset)) ?? null,
  };
}

/** Returns the rational tag `name` from EXIF, else from XMP's "47/10"; NaN if neither has it. */
function readNumber(name, exif, xmp) {
  if (exif[name]) return parseRational(exif[name].value);
  const [numerator, denominator = 1] = getTagText(xmp[name]).split("/").map(parseFloat);
  return parseRational([numerator, denominator]);
}

function parseRationals(tag) {
  return Array.isArray(tag?.value) ? tag.value.map(parseRational) : [];
}

function parseRational(value) {
  return Array.isArray(value) && value[1] !== 0 ? value[0] / value[1] : NaN;
}

// An EXIF text is a list of strings, and an XMP text one string.
function getTagText(tag) {
  const text = Array.isArray(tag?.value) ? tag.value[0] : tag?.value;
  return typeof text === "string" ? text.trim().toUpperCase() : "";
}

function roundNumber(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}
