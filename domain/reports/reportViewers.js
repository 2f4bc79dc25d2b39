import { LABELS } from "../../constants/catalog";
import { formatDateTime } from "../../utils/formatDate";

const MAX_NAMES_IN_COMPOSER = 3;

/** Get the viewers of project who read reports of report's type. */
export function getReportViewers(report, project) {
  return (project.viewers ?? []).filter(({ reportTypes }) =>
    reportTypes.includes(report.reportType),
  );
}

function joinNames(names, maxCount = Infinity) {
  const shownNames =
    names.length > maxCount
      ? [...names.slice(0, maxCount - 1), `${names.length - maxCount + 1} other viewers`]
      : names;
  return [shownNames.slice(0, -1).join(", "), shownNames.at(-1)].filter(Boolean).join(" and ");
}

const getViewerNames = (report, project) =>
  getReportViewers(report, project).map(({ name }) => name);

/** Say who, outside the team, gets report when it is submitted. */
export function describeRecipients(report, project) {
  const names = getViewerNames(report, project);
  return names.length > 0
    ? `${joinNames(names)} will receive this report.`
    : "Only your team will receive this report.";
}

export function describeCommentReaders(report, project, { isStaff, isInternal }) {
  if (!isStaff) return "Everyone who can open this report will read it.";
  if (isInternal) return "Only your team will read it.";
  const names = getViewerNames(report, project);
  if (names.length === 0) return "Your team will read it, and any viewer who is added.";
  const isPublished = report.snapshotNumber > 0 || report.state !== "draft";
  const readers = joinNames(["Your team", ...names], MAX_NAMES_IN_COMPOSER + 1);
  return `${readers} will read it${isPublished ? "" : ", viewers once it's submitted"}.`;
}

/** Say what "Send to…" opens to its recipient. */
export function describeGrantedAccess(report, project) {
  const typeName = LABELS.reportType[report.reportType].toLowerCase();
  return (
    `They can read every submitted ${typeName} of ${project.name}, past and future, with its ` +
    "photos and comments, and the roof plan. Internal comments stay hidden."
  );
}

export function describeOpening({ openedAt, snapshotNumber }, report, timeZone) {
  if (!openedAt) return "Not opened yet";
  const time = formatDateTime(openedAt, timeZone);
  return snapshotNumber < report.snapshotNumber
    ? `Opened revision ${snapshotNumber} only, ${time}`
    : `Opened ${time}`;
}
