import { LABELS } from "../../constants/catalog";
import { formatDay } from "../../utils/formatDate";
import { getReportTitle } from "../reports/formatReport";

const MAX_LISTED_FIELD_COUNT = 5;

const NOUNS_BY_TABLE = { photos: "photo", comments: "comment", analysisJobs: "AI review" };

const FIELD_LABELS = {
  findings: "finding",
  items: "line",
  materials: "material",
  delays: "delay",
  qty: "quantity",
  photoIds: "photos",
  voiceNoteIds: "voice notes",
  tempC: "temperature",
  windKph: "wind",
};

export function getConflictNoun({ tableName, record }) {
  return NOUNS_BY_TABLE[tableName] ?? LABELS.reportType[record.reportType].toLowerCase();
}

/** Convert a path such as "inspection.findings.0.roofSection" to "finding 1 roof section". */
function formatFieldPath(path) {
  const formatSegment = (segment) =>
    /^\d+$/.test(segment)
      ? Number(segment) + 1
      : (FIELD_LABELS[segment] ?? segment.replace(/[A-Z]/g, " $&").toLowerCase());
  return path.split(".").slice(1).map(formatSegment).join(" ");
}

function explainRejection({ code, fields }) {
  if (code === "forbidden")
    return "Your role no longer allows this change. Ask your organisation admin.";
  if (code === "not_found") return "What it belongs to is no longer available to you.";
  if (code === "payload_too_large") return "It's too large to send. Shorten it or split it in two.";
  const labels = Object.keys(fields ?? {})
    .map(formatFieldPath)
    .filter(Boolean);
  if (labels.join() === FIELD_LABELS.photoIds) {
    return "Check its photos. If a colleague's is still uploading, it's sent once that arrives.";
  }
  const listedLabels = labels.slice(0, MAX_LISTED_FIELD_COUNT).join(", ");
  const otherCount = labels.length - MAX_LISTED_FIELD_COUNT;
  return labels.length > 0
    ? `Check ${listedLabels}${otherCount > 0 ? ` and ${otherCount} more` : ""}.`
    : "Some details weren't accepted.";
}

function getCopyTitle({ code, tableName, record }) {
  if (code === "duplicate_daily_report")
    return `${formatDay(record.date, "MMM D")} already has a daily report.`;
  const subject = tableName === "photos" ? "A photo" : `“${getReportTitle(record)}”`;
  return `${subject} was ${code === "report_locked" ? "already submitted" : "changed on another phone"}.`;
}

/** Get the {title, message} that tell the user what happened to their version. */
export function explainConflict(conflict) {
  return conflict.isRejection
    ? {
        title: `Your ${getConflictNoun(conflict)} wasn't sent.`,
        message: explainRejection(conflict),
      }
    : { title: getCopyTitle(conflict), message: "Your version is saved as a copy." };
}

const HINTS_BY_RESOLUTION = {
  keepAsDraft:
    "Keep your version as a new draft, with its photos. The one in the project stays as it is.",
  mergeIntoDraft:
    "Add your lines, notes and photos to that day's draft, then check it before you submit.",
  applyToPhoto: "Your version replaces the caption, markup and pin that the photo has now.",
  edit: "Nothing is lost. Correct it and it's sent again.",
  retry: "It stays on this phone until it's sent or you discard it.",
};

/** Say what the first of conflict.resolutions does, or why there is none. */
export function getResolutionHint({ resolutions }) {
  return (
    HINTS_BY_RESOLUTION[resolutions[0]] ??
    "You can't edit the report now. Ask an admin to reopen it for you; your version waits here."
  );
}
