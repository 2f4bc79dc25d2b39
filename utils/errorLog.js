// The app's log of handled errors, which a problem report carries. An entry never holds an error's
// message, because a message can quote a token, a URL or a user's text.
import { LIMITS } from "../constants/catalog";

const STORAGE_KEY = "errorLog";
const MAX_FRAME_COUNT = 5;
// Being offline is normal on a roof, and the app cancels its own requests.
const IGNORED_CODES = ["offline", "cancelled"];
const IDENTIFIER_PATTERN = /^\w{1,40}$/;
// Matches "at save (address at index.bundle:1:234)" and captures the name and the position.
const FRAME_PATTERN = /^\s+at (?:async |new )?([\w$.<>?]{1,80}) \(.*:(\d{1,9}:\d{1,9})\)$/gm;

let entries = [];
let output = null;

function formatErrorType(error) {
  const parts = [error?.name, error?.code, error?.status];
  return parts.filter((part) => part && IDENTIFIER_PATTERN.test(part)).join(" ");
}

function formatStack(error) {
  const stack = String(error?.stack).replace(error?.message, "");
  return [...stack.matchAll(FRAME_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName, position]) => `${functionName} ${position}`)
    .join("\n");
}

// A repeat is counted in one entry, so that a retry loop cannot evict the other errors.
function addEntry(entry) {
  const previous = entries.find(
    ({ operation, errorType }) => operation === entry.operation && errorType === entry.errorType,
  );
  entries = [
    { ...entry, count: entry.count + (previous?.count ?? 0) },
    ...entries.filter((other) => other !== previous),
  ].slice(0, LIMITS.maxErrorLogEntries);
}

async function saveEntries() {
  const { keyValueStore, printError, loadPromise } = output;
  await loadPromise;
  try {
    await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(entries));
  } catch (error) {
    printError("save error log", error);
  }
}

async function loadEntries(keyValueStore) {
  const storedEntries = JSON.parse(await keyValueStore.getItem(STORAGE_KEY)) ?? [];
  const newEntries = entries;
  entries = storedEntries;
  [...newEntries].reverse().forEach(addEntry);
}

/**
 * Restore the log from `keyValueStore` and save each later entry there. An entry point calls it
 * once. `printError(operation, error)` receives each whole error, for the developer's console.
 */
export function openErrorLog(keyValueStore, printError) {
  entries = [];
  const loadPromise = loadEntries(keyValueStore).catch((error) =>
    printError("load error log", error),
  );
  output = { keyValueStore, printError, loadPromise };
  return loadPromise;
}

/** Record an error that the caller handles. `operation` is a literal, such as "resize photo". */
export function logError(operation, error) {
  if (IGNORED_CODES.includes(error?.code)) return;
  const errorTypes = [error, error?.cause].map(formatErrorType).filter(Boolean);
  addEntry({
    operation,
    errorType: errorTypes.join(", caused by ") || "unknown",
    stack: formatStack(error),
    occurredAt: new Date().toISOString(),
    count: 1,
  });
  if (output) {
    output.printError(operation, error);
    saveEntries();
  }
}

/** Get the entries, most recent first. `occurredAt` is the last of an entry's `count` times. */
export function getErrorLog() {
  return entries;
}
