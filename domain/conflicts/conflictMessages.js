import { LABELS } from "../../constants/catalog";
import { formatDay } from "../../utils/formatDate";
import { joinDetails } from "../measurements/formatQuantity";
import { getRecordType } from "../records/recordTypes";
import { getReportTitle } from "../reports/formatReport";

const MAX_LISTED_FIELD_COUNT = 5;

const NOUNS_BY_KEY = { analysisJob: "AI review" };

const FIELD_LABELS = {
  findings: "finding",
  sections: "section",
  landmarks: "landmark",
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
  const { key, reportType } = getRecordType(tableName, record);
  return LABELS.reportType[reportType]?.toLowerCase() ?? NOUNS_BY_KEY[key] ?? key;
}

/** "Daily report · Jan 9", "Storm inspection" or "Photo". */
export function getConflictSubject(conflict) {
  const { record } = conflict;
  if (record.reportType) {
    return joinDetails(getReportTitle(record), record.date && formatDay(record.date, "MMM D"));
  }
  const noun = getConflictNoun(conflict);
  return noun[0].toUpperCase() + noun.slice(1);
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
    return "Check its photos. One may have moved to another project. If a colleague's is still uploading, it's sent once that arrives.";
  }
  const listedLabels = labels.slice(0, MAX_LISTED_FIELD_COUNT).join(", ");
  const otherCount = labels.length - MAX_LISTED_FIELD_COUNT;
  return labels.length > 0
    ? `Check ${listedLabels}${otherCount > 0 ? ` and ${otherCount} more` : ""}.`
    : "Some details weren't accepted.";
}

/** Get what happened on the server, as the predicate of a sentence about the record. */
function describeCause({ code, serverRecord }) {
  if (serverRecord?.deletedAt) return "was deleted on another phone";
  return code === "report_locked" ? "was already submitted" : "was changed on another phone";
}

function getCopyTitle(conflict) {
  const { code, tableName, record } = conflict;
  if (code === "duplicate_daily_report")
    return `${formatDay(record.date, "MMM D")} already has a daily report.`;
  if (code === "duplicate_roof") return "The roof was also drawn on another phone.";
  if (tableName === "photos")
    return `A photo${code === "report_locked" ? "'s report" : ""} ${describeCause(conflict)}.`;
  const subject = record.reportType
    ? `“${getReportTitle(record)}”`
    : `The ${getConflictNoun(conflict)}`;
  return `${subject} ${describeCause(conflict)}.`;
}

const REFUSED_DELETION_MESSAGES = {
  report_locked:
    "It's part of a submitted report's record. If the report still shows it, ask an admin to reopen the report and take it out.",
  invalid_state: "It's now the roof's background picture. Replace that, then delete it again.",
  rev_conflict: "It was changed on another phone meanwhile. Check it, then delete it again.",
};

/** Get the {title, message} that tell the user what happened to their version. */
export function explainConflict(conflict) {
  const { isRejection, isDeferred, isSubmissionUndone } = conflict;
  const noun = getConflictNoun(conflict);
  if (conflict.isRefusedDeletion) {
    return { title: "A photo was not deleted.", message: REFUSED_DELETION_MESSAGES[conflict.code] };
  }
  if (isSubmissionUndone) {
    const { code, record } = conflict;
    const cause =
      code === "duplicate_daily_report" ? getCopyTitle(conflict) : `It ${describeCause(conflict)}.`;
    return {
      title: `Your ${record.date ? `${formatDay(record.date, "MMM D")} ` : ""}${noun} is not submitted.`,
      message: isRejection ? explainRejection(conflict) : `${cause} Your version is kept.`,
    };
  }
  if (isRejection) {
    return { title: `Your ${noun} wasn't sent.`, message: explainRejection(conflict) };
  }
  return {
    title: getCopyTitle(conflict),
    message: isDeferred
      ? "You can finish what you're entering. Your version is kept."
      : "Your version is saved as a copy.",
  };
}

/** Get the {title, message} that say what discarding the user's version loses. */
export function getDiscardWarning(conflict) {
  const { serverRecord } = conflict;
  const noun = getConflictNoun(conflict);
  if (serverRecord && !serverRecord.deletedAt) {
    return {
      title: "Discard your version?",
      message: "The version in the project stays, and so do your photos. This can't be undone.",
    };
  }
  const reason = serverRecord ? "was deleted from the project" : "is only on this phone";
  return {
    title: "Discard the last copy?",
    message: `This ${noun} ${reason}, so yours is the last copy. It will be deleted for good.`,
  };
}

export const RESOLUTION_LABELS = {
  keepAsDraft: "Keep as new draft",
  edit: "Fix it",
  retry: "Try again",
};

const HINTS_BY_RESOLUTION = {
  keepAsDraft:
    "Keep your version as a new draft, with its photos. The one in the project stays as it is.",
  edit: "Nothing is lost. Correct it and it's sent again.",
  retry: "It stays on this phone until it's sent or you discard it.",
};

/** Say what the first of conflict.resolutions does, or why there is none. */
export function getResolutionHint({ resolutions, isRefusedDeletion }) {
  if (isRefusedDeletion) return "The photo went back into the project.";
  return (
    HINTS_BY_RESOLUTION[resolutions[0]] ??
    "You can't edit the report now. Ask an admin to reopen it for you; your version waits here."
  );
}

/** Get the toast that confirms resolution, if it needs one. */
export function getResolvedMessage(conflict, resolution) {
  if (conflict.isRefusedDeletion) return undefined;
  if (resolution === "combine") {
    const outcome = conflict.serverRecord.deletedAt ? "Restored" : "Combined";
    return conflict.isSubmissionUndone ? `${outcome}. Check it, then submit it again.` : outcome;
  }
  return {
    keepAsDraft: "Kept as a new draft",
    retry: "Sending again",
    discard: "Your version was discarded",
  }[resolution];
}
