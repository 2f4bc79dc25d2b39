/** The report types whose submissions say something about defects. */
export const DEFECT_REPORT_TYPES = ["inspection", "repair_report"];

const SOUND_REPAIR = "sound_repair";

export function needsRepair(finding) {
  return finding.defectType !== SOUND_REPAIR;
}

function getFindingKind(finding) {
  if (!needsRepair(finding)) return "resolved";
  return finding.defectId ? (finding.trend ?? "unchanged") : "found";
}

function getInspectionEvents(inspection) {
  const { findings, noIssueCategories, resolvedDefectIds } = inspection;
  const categories = [...noIssueCategories, ...findings.map(({ category }) => category)];
  return [
    ...(inspection.supersedesEarlierFindings ? [{ kind: "superseded", categories }] : []),
    // A finding follows, and so overrides, a resolution of the same defect.
    ...resolvedDefectIds.map((defectId) => ({ kind: "resolved", defectId })),
    ...findings
      .filter((finding) => finding.defectId || needsRepair(finding))
      .map((finding) => ({
        kind: getFindingKind(finding),
        defectId: finding.defectId ?? finding.id,
        line: finding,
      })),
  ].map((event) => ({ ...event, time: inspection.startedAt, report: inspection }));
}

function getRepairEvents(report) {
  return report.items
    .filter(({ outcome }) => outcome)
    .map((item) => ({
      kind: item.outcome,
      defectId: item.defectId,
      line: item,
      time: item.recordedAt ?? report.startedAt,
      report,
    }));
}

const compareText = (first, second) => Number(first > second) - Number(first < second);

function compareEvents(first, second) {
  return (
    compareText(first.time, second.time) ||
    compareText(first.report.reportType, second.report.reportType) ||
    compareText(first.report.id, second.report.id) ||
    first.index - second.index
  );
}

/**
 * Get the events of reports as {kind, time, report, defectId, line}, oldest first. At equal times,
 * inspections precede repairs. A "superseded" event has categories in place of defectId.
 */
export function getDefectEvents(reports) {
  return reports
    .flatMap((report) =>
      report.reportType === "inspection" ? getInspectionEvents(report) : getRepairEvents(report),
    )
    .map((event, index) => Object.assign(event, { index }))
    .sort(compareEvents);
}
