import { LABELS } from "../../constants/catalog";
import { formatCount, formatNumber } from "../measurements/formatQuantity";
import { getLineKey } from "../reports/reportLines";
import { getLabelKey } from "../form/autocomplete";

export function calculateCrewTotals(crew) {
  return {
    headcount: crew.reduce((sum, line) => sum + (line.headcount ?? 0), 0),
    labourHours: crew.reduce((sum, line) => sum + (line.headcount ?? 0) * (line.hours ?? 0), 0),
  };
}

export function describeCrew(crew) {
  const { headcount, labourHours } = calculateCrewTotals(crew);
  return crew.length > 0
    ? `${formatCount(headcount, "person", "people")}, ${formatNumber(labourHours)} h`
    : "";
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatMinutes(minutes) {
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

export function describeCrewLine({ trade, headcount, hours }) {
  return {
    title: trade.trim() || "No trade",
    subtitle: hours === null ? "No hours" : `${formatNumber(hours)} h each`,
    value: headcount === null ? "" : formatCount(headcount, "person", "people"),
  };
}

export function describeMaterial({ name, qty, unit }) {
  return {
    title: name.trim() || "No name",
    value: qty === null ? "" : `${formatNumber(qty)} ${unit}`.trim(),
  };
}

export function describeDelay({ cause, minutes, note }) {
  return {
    title: LABELS.delayCause[cause] ?? "No cause",
    subtitle: note,
    value: minutes === null ? "" : formatMinutes(minutes),
  };
}

/** The crew and material names of `previousReport` that `report` does not list yet. */
export function getLinesToCopy(report, previousReport) {
  const findNewLines = (listName, fieldName) =>
    previousReport[listName].filter(
      (line) =>
        line[fieldName].trim() !== "" &&
        !report[listName].some(
          (other) => getLabelKey(other[fieldName]) === getLabelKey(line[fieldName]),
        ),
    );
  return {
    crew: findNewLines("crew", "trade"),
    materials: findNewLines("materials", "name").map((line) => ({ ...line, qty: null })),
  };
}

/** The latest of `reports` (newest first) before `report`, preferring one by the same author. */
export function findPreviousReport(reports, report) {
  const earlierReports = reports.filter(
    (other) => other.date < report.date && other.crew.length + other.materials.length > 0,
  );
  return earlierReports.find((other) => other.authorId === report.authorId) ?? earlierReports[0];
}

const REQUIRED_LINE_FIELDS = {
  crew: {
    title: "Crew",
    describeLine: describeCrewLine,
    nouns: { trade: "a trade", headcount: "a crew size", hours: "the hours" },
  },
  materials: { title: "Materials", describeLine: describeMaterial, nouns: { name: "a name" } },
  delays: {
    title: "Delays",
    describeLine: describeDelay,
    nouns: { cause: "a cause", minutes: "the minutes lost" },
  },
};

function getLineIssue(listName, line, index) {
  const { title, describeLine, nouns } = REQUIRED_LINE_FIELDS[listName];
  const issue = {
    key: `${listName}.${index}`,
    title: `${title}: ${describeLine(line).title}`,
    line: { listName, lineKey: getLineKey(line, index) },
  };
  // A copied material that was not used today must not cost the foreman a tap.
  if (line.qty === null)
    return { ...issue, subtitle: "It has no quantity, so it will be left out." };
  const missingNouns = Object.keys(nouns)
    .filter((name) => String(line[name] ?? "").trim() === "")
    .map((name) => nouns[name]);
  return (
    missingNouns.length > 0 && {
      ...issue,
      subtitle: `Enter ${missingNouns.join(" and ")}.`,
      isBlocking: true,
    }
  );
}

/** What the review step points out: `{key, title, subtitle?, isBlocking?, line?}`. */
export function getDailyReportIssues(report) {
  return [
    ...Object.keys(REQUIRED_LINE_FIELDS).flatMap((listName) =>
      report[listName].map((line, index) => getLineIssue(listName, line, index)),
    ),
    report.crew.length === 0 && { key: "crew", title: "No crew is listed" },
    report.workCompleted.trim() === "" &&
      report.voiceNoteIds.length === 0 && { key: "work", title: "Work completed is empty" },
    report.isRoofWatertight === null && {
      key: "watertight",
      title: "Was the roof left watertight?",
    },
  ].filter(Boolean);
}

/** An immer recipe. */
export function removeUnusedMaterials(report) {
  report.materials = report.materials.filter((line) => line.qty !== null);
}
