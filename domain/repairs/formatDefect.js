import { LABELS } from "../../constants/catalog";
import { addDays, formatDay, getLocalDay, getToday } from "../../utils/formatDate";
import { describeFindingSection, describeLandmarkOffset } from "../inspections/findingLocation";
import { getFindingTitle } from "../inspections/findings";
import { joinDetails } from "../measurements/formatQuantity";

// Under eleven months, so that a month name has one reading.
const MAX_AGE_WITHOUT_YEAR_DAYS = 330;

export const OUTCOMES = Object.keys(LABELS.repairOutcome);

/** The Badge props of each defect status, with one-word labels. The outcomes of a repair item are statuses too. */
export const STATUS_BADGES = {
  open: { label: "Open", icon: "alert-circle", tone: "error" },
  repaired: { label: "Repaired", icon: "checkmark-circle", tone: "success" },
  temporary: { label: "Temporary", icon: "bandage", tone: "warning" },
  deferred: { label: "Deferred", icon: "time", tone: "neutral" },
  resolved: { label: "Gone", icon: "checkmark-circle", tone: "success" },
};

const HISTORY_STYLES = {
  found: { label: "Found", icon: "search", tone: "neutral" },
  unchanged: { label: "Same", icon: "remove", tone: "neutral" },
  worse: { label: "Worse", icon: "trending-up", tone: "error" },
  resolved: { label: "Gone", icon: "checkmark", tone: "success" },
  superseded: { label: "Replaced by a later inspection", icon: "documents", tone: "neutral" },
  repaired: { label: LABELS.repairOutcome.repaired, icon: "checkmark", tone: "success" },
  temporary: { label: LABELS.repairOutcome.temporary, icon: "bandage", tone: "warning" },
  deferred: { label: LABELS.repairOutcome.deferred, icon: "time-outline", tone: "neutral" },
};

/** "Oct 14" for a recent instant, else "Oct 14, 2025". */
export function formatShortDate(instant, timeZone) {
  const day = getLocalDay(instant, timeZone);
  const isRecent = day >= addDays(getToday(timeZone), -MAX_AGE_WITHOUT_YEAR_DAYS);
  return formatDay(day, isRecent ? "MMM D" : undefined);
}

/** defect is null for a repair item whose defect no report describes. */
export function getDefectTitle(defect) {
  return defect ? getFindingTitle(defect) : "Earlier defect";
}

/** "12 ft east of RTU-3" or, without a landmark in reach, "A · Warehouse". */
export function describeDefectLocation(defect, roof, units) {
  const landmarkText = defect.position && describeLandmarkOffset(roof, defect.photo, units);
  return landmarkText || describeFindingSection(defect, roof, defect.photo);
}

/** "since Oct 14", "since Oct 14 · patched" or "repaired Jan 9" */
export function describeDefectAge({ status, foundAt, statusAt }, timeZone) {
  const ageText = `since ${formatShortDate(foundAt, timeZone)}`;
  const statusDate = formatShortDate(statusAt, timeZone);
  return {
    open: ageText,
    temporary: joinDetails(ageText, "patched"),
    deferred: joinDetails(ageText, "deferred"),
    repaired: `repaired ${statusDate}`,
    resolved: `gone by ${statusDate}`,
  }[status];
}

/** Get the `{title, icon, tone}` of an entry of a defect's history. */
export function describeHistoryEntry({ kind, severity }) {
  const { label, ...style } = HISTORY_STYLES[kind];
  return { ...style, title: severity ? `${label}: ${LABELS.severity[severity]}` : label };
}
