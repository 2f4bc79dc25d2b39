// At up to 4 bytes a character, two parts and a date fit a file system's limit of 255 bytes.
const MAX_PART_LENGTH = 29;

function replaceUnsafeCharacters(text) {
  return text.replace(/[\s\\/:*?"<>|%#,.]+/g, " ").trim();
}

/** The name of an exported file. A long project name or title is shortened, and never the date. */
export function buildReportFileName({ projectName, title, date, extension }) {
  const shortParts = [projectName, title].map((part) =>
    Array.from(replaceUnsafeCharacters(part)).slice(0, MAX_PART_LENGTH).join(""),
  );
  return `${replaceUnsafeCharacters([...shortParts, date].join(" "))}.${extension}`;
}
