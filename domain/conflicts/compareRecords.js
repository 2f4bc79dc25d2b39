import { LABELS } from "../../constants/catalog";
import { getFindingTitle } from "../inspections/findings";
import { formatDay } from "../../utils/formatDate";
import { formatCoordinates } from "../measurements/formatLocation";
import { formatCount, formatNumber, joinDetails } from "../measurements/formatQuantity";
import { isDeepEqual } from "../../utils/structuralSharing";
import { formatWeather } from "../dailyReports/formatWeather";

// An entry is {key, label, text, photoIds}. Its key identifies it across versions of the record.

const joinLines = (...lines) => lines.filter(Boolean).join("\n");
const describeField = (label, text) => ({ key: label, label, text: text || "", photoIds: [] });
const describePhotos = (photoIds) => ({ key: "Photos", label: "Photos", text: "", photoIds });
const formatAmount = (amount, unit) =>
  (amount ?? null) !== null && `${formatNumber(amount)} ${unit ?? ""}`.trim();
const formatVoiceNotes = ({ voiceNoteIds }) =>
  voiceNoteIds.length > 0 && formatCount(voiceNoteIds.length, "voice note");

function describeLines(label, lines, formatLine) {
  return lines.map((line, index) => ({
    key: `${label} ${line.id ?? index}`,
    label: `${label} ${index + 1}`,
    text: formatLine(line),
    photoIds: line.photoIds ?? [],
  }));
}

function formatFinding(finding) {
  const extent = formatAmount(finding.qty, LABELS.unit[finding.unit]);
  return joinLines(
    joinDetails(
      getFindingTitle(finding),
      LABELS.severity[finding.severity],
      extent,
      finding.roofSection,
    ),
    finding.note,
    finding.recommendation && `Recommendation: ${finding.recommendation}`,
    formatVoiceNotes(finding),
  );
}

function describeInspection(inspection) {
  const noIssueLabels = inspection.noIssueCategories.map((category) => LABELS.category[category]);
  return [
    describeField("Purpose", LABELS.inspectionPurpose[inspection.inspectionPurpose]),
    describeField("Membrane", LABELS.membraneType[inspection.membraneType]),
    describeField("Overall condition", LABELS.overallCondition[inspection.overallCondition]),
    describeField("Claim number", inspection.claimNumber),
    describeField("Summary", joinLines(inspection.summary, formatVoiceNotes(inspection))),
    describeField("No issues", noIssueLabels.sort().join(", ")),
    ...describeLines("Finding", inspection.findings, formatFinding),
    describePhotos(inspection.photoIds),
  ];
}

function describeDailyReport(report, units) {
  return [
    describeField("Date", formatDay(report.date)),
    ...describeLines("Crew", report.crew, ({ trade, headcount, hours }) =>
      joinDetails(
        trade,
        formatAmount(headcount, headcount === 1 ? "person" : "people"),
        formatAmount(hours, "h"),
      ),
    ),
    describeField("Work completed", joinLines(report.workCompleted, formatVoiceNotes(report))),
    ...describeLines("Material", report.materials, ({ name, qty, unit }) =>
      joinDetails(name, formatAmount(qty, unit)),
    ),
    describeField("Weather", formatWeather(report.weather, units)),
    ...describeLines("Delay", report.delays, ({ cause, minutes, note }) =>
      joinLines(joinDetails(LABELS.delayCause[cause], formatAmount(minutes, "min")), note),
    ),
    describeField("Roof left watertight", { true: "Yes", false: "No" }[report.isRoofWatertight]),
    describePhotos(report.photoIds),
  ];
}

function describeTakeoff(takeoff) {
  return [
    describeField("Name", takeoff.name),
    ...describeLines("Line", takeoff.items, (item) =>
      joinDetails(
        item.label,
        formatAmount(item.qty, LABELS.unit[item.unit]) || item.expression,
        item.isDeduction && "Deduction",
        item.wastePercent && `${item.wastePercent}% waste`,
      ),
    ),
    describePhotos(takeoff.photoIds),
  ];
}

function describePhoto({ caption, markup, planLat, planLng }) {
  return [
    describeField("Caption", caption),
    describeField(
      "Markup",
      markup.length > 0 &&
        joinDetails(formatCount(markup.length, "mark"), ...markup.map(({ text }) => text)),
    ),
    describeField(
      "Pin on the roof plan",
      planLat !== null && formatCoordinates({ lat: planLat, lng: planLng }),
    ),
  ];
}

function describeAnalysisJob({ observations }) {
  const formatDecisions = (status) =>
    `${observations.filter((observation) => observation.status === status).length} ${status}`;
  return [
    describeField(
      "AI suggestions",
      joinDetails(formatDecisions("accepted"), formatDecisions("dismissed")),
    ),
  ];
}

const DESCRIBERS = {
  inspection: describeInspection,
  daily_report: describeDailyReport,
  takeoff: describeTakeoff,
  photos: describePhoto,
  comments: ({ text }) => [describeField("Comment", text)],
  analysisJobs: describeAnalysisJob,
};

function getEntriesByKey(tableName, record, units) {
  const entries = record
    ? [
        describeField("Status", record.deletedAt && "Deleted"),
        ...DESCRIBERS[record.reportType ?? tableName](record, units),
      ]
    : [];
  return new Map(entries.map((entry) => [entry.key, entry]));
}

function getContent(entry) {
  const { text = "", photoIds = [] } = entry ?? {};
  return text || photoIds.length > 0 ? { text, photoIds } : null;
}

/**
 * List two versions of a record side by side, in the user's words. Each row is {key, label, local,
 * server, isDifferent}, where a side is {text, photoIds}, or null if it is empty.
 */
export function compareRecords(tableName, localRecord, serverRecord, units) {
  const localEntries = getEntriesByKey(tableName, localRecord, units);
  const serverEntries = getEntriesByKey(tableName, serverRecord, units);
  const keys = new Set([...localEntries.keys(), ...serverEntries.keys()]);
  const rows = [...keys].map((key) => {
    const { label } = localEntries.get(key) ?? serverEntries.get(key);
    const local = getContent(localEntries.get(key));
    const server = getContent(serverEntries.get(key));
    return { key, label, local, server, isDifferent: !isDeepEqual(local, server) };
  });
  return rows.filter(({ local, server }) => local || server);
}
