import { formatSignedCoordinates } from "../measurements/formatLocation";

const PHONE_NUMBER =
  /(\+?\(?\d[\d\s().\u2010-\u2015-]{4,}\d)(?:[\s,]*(?:ext\.?|extension|x|#)\s*(\d+))?/i;

/** Get the tel: URL of the first number in text, with its extension after a pause; or null. */
export function buildCallUrl(text) {
  const match = text.replace(/(\+\d+)\s*\(0\)/, "$1").match(PHONE_NUMBER);
  if (!match) return null;
  const [, number, extension] = match;
  return `tel:${number.replace(/[^\d+]/g, "")}${extension ? `,${extension}` : ""}`;
}

/** Get the URL that opens the maps app of platform at the site, or null if it has no location. */
export function buildDirectionsUrl(project, platform) {
  const place =
    project.lat === null ? project.siteAddressLabel.trim() : formatSignedCoordinates(project);
  if (!place) return null;
  const query = encodeURIComponent(place);
  return platform === "android" ? `geo:0,0?q=${query}` : `https://maps.apple.com/?daddr=${query}`;
}
