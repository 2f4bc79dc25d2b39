import { findLink, findLinkPosition } from "./mapLinks";

export const COORDINATES_MESSAGES = {
  unreadable: "Enter a latitude and a longitude, like 41.878, -87.629, or paste a map link.",
  out_of_range: "Enter a latitude up to 90, then a longitude up to 180, like 41.878, -87.629.",
  no_position:
    "This link doesn't contain the site's position. Open it, then copy the pin's coordinates.",
};

const MAX_TEXT_LENGTH = 4000;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^([NSEW])?([-+])? ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?(?:"|''))?)?)?(?: ?([NSEW]))?$`,
);
const SEPARATOR = / ?[,;/] ?| /g;
const LABELLED_PAIR = /^LAT[A-Z]*[.:= ]*(.+?)[,; ]+LO?N[A-Z]*[.:= ]*(.+)$/;

function normalizeText(text) {
  return text
    .toUpperCase()
    .replace(/[−–—]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]/g, '"')
    .replace(/[()[\]\u200b-\u200f\u202a-\u202e\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/[.,;]+$/, "")
    .replace(LABELLED_PAIR, "$1; $2");
}

function matchAngle(text) {
  const match = text.match(ANGLE);
  if (!match) return null;
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  if (prefix && suffix) return null;
  return {
    markers: [prefix, sign, suffix].filter((marker) => marker && marker !== "+"),
    parts: [degrees, minutes, seconds].map((part) => Number((part ?? "0").replace(",", "."))),
  };
}

/** Returns signed degrees, or null if the angle is out of range or its markers contradict. */
function convertAngle({ markers, parts }, [positiveMarker, negativeMarker], maxDegrees) {
  const [degrees, minutes, seconds] = parts;
  const magnitude = Number((degrees + minutes / 60 + seconds / 3600).toFixed(7));
  if (magnitude > maxDegrees || Math.max(minutes, seconds) >= 60) return null;
  if (markers.every((marker) => marker === positiveMarker)) return magnitude;
  return markers.every((marker) => marker === "-" || marker === negativeMarker) ? -magnitude : null;
}

function parseAnglePair(text) {
  // A comma is either the separator or a decimal mark, so every split is tried.
  const readings = Array.from(text.matchAll(SEPARATOR), ({ 0: separator, index }) => [
    matchAngle(text.slice(0, index)),
    matchAngle(text.slice(index + separator.length)),
  ]).filter((angles) => angles.every(Boolean));
  if (readings.length !== 1 || matchAngle(text)) return { problem: "unreadable" };
  const lat = convertAngle(readings[0][0], "NS", 90);
  const lng = convertAngle(readings[0][1], "EW", 180);
  return lat === null || lng === null ? { problem: "out_of_range" } : { position: { lat, lng } };
}

/**
 * Parses decimal degrees, degrees with minutes and seconds, or a map link. Returns
 * {position: {lat, lng}}, or {problem} with a key of COORDINATES_MESSAGES.
 */
export function parseCoordinates(text) {
  if (text.length > MAX_TEXT_LENGTH) return { problem: "unreadable" };
  const link = findLink(text);
  if (!link) return parseAnglePair(normalizeText(text));
  const angles = findLinkPosition(link);
  return angles ? parseAnglePair(angles.join("; ")) : { problem: "no_position" };
}
