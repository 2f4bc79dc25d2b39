// A submitted report keeps copies of the earlier defects that it shows, so that it never changes.
import { getDefectEvents, needsRepair } from "./defectEvents";
import { foldDefectEvents, getStatusFields, isOpenDefect } from "./defects";

const indexById = (defects) => new Map(defects.map((defect) => [defect.id, defect]));
const getLatestTime = (times) =>
  times.reduce((latest, time) => (time > latest ? time : latest), "");

function getPreviousInspectionTime(report, otherReports) {
  return getLatestTime(
    otherReports
      .filter((other) => other.reportType === "inspection" && other.startedAt <= report.startedAt)
      .map(({ startedAt }) => startedAt),
  );
}

/**
 * Copy the defects that report names, those open at its visit and, for an inspection, those repaired
 * since the previous one. A copy has the details from before report and the status after it.
 * otherReports are the last submissions of the project's other reports.
 */
export function copyReportDefects(report, otherReports) {
  const ownEvents = getDefectEvents([report]);
  const ownEventsById = new Map(
    ownEvents.filter(({ kind }) => kind !== "found").map((event) => [event.defectId, event]),
  );
  const supersededCategories = ownEvents.flatMap(({ categories = [] }) => categories);
  const visitTime = getLatestTime([report.startedAt, ...ownEvents.map(({ time }) => time)]);
  const previousTime = getPreviousInspectionTime(report, otherReports);
  const knownReportIds = new Set(otherReports.map(({ id }) => id));
  const events = getDefectEvents(otherReports);

  const isNamed = ({ id }) => ownEventsById.has(id);
  const isNewlyRepaired = ({ status, statusAt }) =>
    report.reportType === "inspection" && status === "repaired" && statusAt > previousTime;
  const isShown = (defect) =>
    isNamed(defect) ||
    isNewlyRepaired(defect) ||
    (isOpenDefect(defect) && !supersededCategories.includes(defect.category));

  // A later source replaces an earlier one. The report's own copies stand in for unknown reports.
  const candidates = indexById([
    ...report.defects.filter((copy) => isNamed(copy) || !knownReportIds.has(copy.reportId)),
    ...foldDefectEvents(events).filter(isNamed),
    ...foldDefectEvents(events.filter(({ time }) => time <= visitTime)),
  ]);
  return [...candidates.values()]
    .filter(isShown)
    .map(({ history, ...copy }) =>
      isNamed(copy) ? { ...copy, ...getStatusFields(ownEventsById.get(copy.id)) } : copy,
    )
    .sort((first, second) => first.number - second.number);
}

/** Get the IDs of the earlier reports' photos that report shows. They have no photo number. */
export function getBeforePhotoIds(report) {
  return [...new Set((report.defects ?? []).flatMap(({ photoIds }) => photoIds))];
}

/** Group what changed since the last visit. `new` holds findings, and the other lists copies. */
export function groupChanges(inspection, copies = inspection.defects) {
  const kindsById = new Map(
    getDefectEvents([inspection]).map(({ defectId, kind }) => [defectId, kind]),
  );
  const filterByKind = (kind) => copies.filter(({ id }) => kindsById.get(id) === kind);
  const unnamedCopies = filterByKind(undefined);
  return {
    new: inspection.findings.filter((finding) => !finding.defectId && needsRepair(finding)),
    worse: filterByKind("worse"),
    unchanged: filterByKind("unchanged"),
    gone: filterByKind("resolved"),
    repaired: unnamedCopies.filter((copy) => !isOpenDefect(copy)),
    notChecked: unnamedCopies.filter(isOpenDefect),
  };
}

/** Pair each item with its defect, which is null if no report describes it, and group the copies. */
export function groupRepairs(repairReport, copies = repairReport.defects) {
  const copiesById = indexById(copies);
  return {
    worked: repairReport.items.map((item) => ({
      item,
      defect: copiesById.get(item.defectId) ?? null,
    })),
    repaired: copies.filter((copy) => !isOpenDefect(copy)),
    stillOpen: copies.filter(isOpenDefect),
  };
}
