import { getDefectEvents } from "./defectEvents";

const OPEN_STATUSES = ["open", "temporary", "deferred"];
const STATUSES_BY_EVENT_KIND = {
  found: "open",
  unchanged: "open",
  worse: "open",
  resolved: "resolved",
  superseded: "resolved",
  repaired: "repaired",
  temporary: "temporary",
  deferred: "deferred",
};
const DETAIL_KEYS = [
  "category",
  "defectType",
  "title",
  "severity",
  "roofSection",
  "roofSectionId",
  "qty",
  "unit",
  "note",
  "recommendation",
];

/** Get the fields that a defect and a finding have in common. */
export function getDefectDetails(defect) {
  return Object.fromEntries(DETAIL_KEYS.map((key) => [key, defect[key]]));
}

export function isOpenDefect({ status }) {
  return OPEN_STATUSES.includes(status);
}

/** False for a finding, which has no status. */
export function isClosedDefect(defect) {
  return Boolean(defect.status) && !isOpenDefect(defect);
}

export function countOpenHighDefects(defects) {
  return defects.filter((defect) => isOpenDefect(defect) && defect.severity === "high").length;
}

/** Get the fields that event sets on its defect, whatever it says about the details. */
export function getStatusFields({ kind, time }) {
  return { status: STATUSES_BY_EVENT_KIND[kind], statusAt: time };
}

function buildHistoryEntry({ kind, time, report, line }) {
  return {
    kind,
    time,
    reportId: report.id,
    reportType: report.reportType,
    inspectionPurpose: report.inspectionPurpose ?? null,
    authorId: report.authorId,
    lineId: line?.id ?? null,
    severity: line?.severity ?? null,
    note: line?.note ?? "",
    photoIds: line?.photoIds ?? [],
  };
}

/** The first event of a defect whose finding is gone, or has not arrived, starts from its copy. */
function createDefect({ kind, defectId, time, report }) {
  const copy = kind === "found" ? null : report.defects.find(({ id }) => id === defectId);
  return { id: defectId, reportId: report.id, foundAt: time, photoIds: [], ...copy, history: [] };
}

function applyEvent(defect, event) {
  Object.assign(defect, getStatusFields(event));
  defect.history.push(buildHistoryEntry(event));
  if (defect.status === "open") {
    const { line: finding, time } = event;
    Object.assign(defect, getDefectDetails(finding), { seenAt: time });
    if (finding.photoIds.length > 0) defect.photoIds = finding.photoIds;
  }
}

/** Fold the result of getDefectEvents into defects, numbered in the order of their first event. */
export function foldDefectEvents(events) {
  const defectsById = new Map();
  const openDefects = new Set();

  function updateDefect(defect, event) {
    applyEvent(defect, event);
    if (isOpenDefect(defect)) openDefects.add(defect);
    else openDefects.delete(defect);
  }

  for (const event of events) {
    if (event.kind === "superseded") {
      [...openDefects]
        .filter(({ category }) => event.categories.includes(category))
        .forEach((defect) => updateDefect(defect, event));
    } else {
      if (!defectsById.has(event.defectId)) defectsById.set(event.defectId, createDefect(event));
      updateDefect(defectsById.get(event.defectId), event);
    }
  }
  return [...defectsById.values()]
    .filter(({ category }) => category) // Without it, no report describes the defect.
    .map((defect, index) => Object.assign(defect, { number: index + 1 }));
}

/** Derive a project's defects, each with its history, from the last submission of each report. */
export function deriveDefects(reports) {
  return foldDefectEvents(getDefectEvents(reports));
}
