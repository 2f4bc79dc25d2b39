const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*['′’]\s*(?:(${NUMBER})\s*["″”])?)?)?\s*([NSEW])?`;
const COORDINATES_PATTERN = new RegExp(String.raw`^\(?\s*${ANGLE}[\s,;]+${ANGLE}\s*\)?$`);

function convertToDegrees([sign, degrees, minutes = 0, seconds = 0, hemisphere]) {
  const isNegative = sign === "-" || hemisphere === "S" || hemisphere === "W";
  return (isNegative ? -1 : 1) * (Number(degrees) + minutes / 60 + seconds / 3600);
}

/** Parses a latitude and longitude in decimal degrees or with minutes. Null if `text` is neither. */
export function parseCoordinates(text) {
  const match = COORDINATES_PATTERN.exec(text.trim().toUpperCase().replace(/[−–]/g, "-"));
  if (!match) return null;
  const angles = [match.slice(1, 6), match.slice(6)];
  const isLongitudeFirst = ["E", "W"].includes(match[5]);
  const [lat, lng] = (isLongitudeFirst ? angles.reverse() : angles).map(convertToDegrees);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
