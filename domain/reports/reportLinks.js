import { DEFECT_REPORT_TYPES, getDefectEvents } from "../repairs/defectEvents";
import { unwrapLinks } from "./linkWrappers";
import { getPhotoOwner, getReportPhotoIds } from "./reportPhotos";

const UUID_PATTERN = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}(?![0-9a-z])";

function normalizeText(text) {
  return unwrapLinks(text)
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, "") // Soft hyphens and zero-width characters.
    .replace(/[\u2010-\u2015]/g, "-") // Typographic hyphens and dashes.
    .replace(/-[ \t]*\r?\n[> \t]*/g, "-") // A line wrap after a hyphen.
    .toLowerCase();
}

function findParameterId(query, name) {
  return query.match(new RegExp(`[?&;]${name}=(${UUID_PATTERN})`))?.[1];
}

/**
 * Finds a link to a report of the server at `publicUrl` anywhere in `text`. Returns
 * `{reportId, findingId?, photoId?, defectId?, commentId?}`, `{error: "malformed"}` for a link
 * with an invalid report ID, or null when `text` holds no such link.
 */
export function parseReportLink(text, publicUrl) {
  const host = publicUrl.toLowerCase().replace(/^https?:\/\/|\/+$/g, "");
  const hostPattern = host.replace(/[^a-z0-9]/g, "\\$&");
  const prefixPattern = `(?:parapet:/{2,3}|https?://${hostPattern}/|(?:^|[^a-z0-9./@-])${hostPattern}/)r/`;
  const normalizedText = normalizeText(text);

  const match = normalizedText.match(new RegExp(`${prefixPattern}(${UUID_PATTERN})/?([?#]\\S*)?`));
  if (!match) return new RegExp(prefixPattern).test(normalizedText) ? { error: "malformed" } : null;

  const [, reportId, query = ""] = match;
  const findingId = findParameterId(query, "finding");
  const photoId = findParameterId(query, "photo");
  const defectId = findParameterId(query, "defect");
  const commentId = query.match(new RegExp(`#comment-(${UUID_PATTERN})`))?.[1];
  return {
    reportId,
    ...(findingId && { findingId }),
    ...(photoId && { photoId }),
    ...(defectId && { defectId }),
    ...(commentId && { commentId }),
  };
}

export function buildReportLink({ reportId, findingId, photoId, defectId }, publicUrl) {
  const link = `${publicUrl.replace(/\/+$/, "")}/r/${reportId}`;
  if (photoId) return `${link}?photo=${photoId}`;
  if (defectId) return `${link}?defect=${defectId}`;
  return findingId ? `${link}?finding=${findingId}` : link;
}

/** Tests whether `report` contains the line, photo or defect that `link` names, if it names one. */
export function hasLinkTarget(report, { findingId, photoId, defectId }) {
  if (photoId) return getReportPhotoIds(report).includes(photoId);
  if (defectId) {
    const events = DEFECT_REPORT_TYPES.includes(report.reportType) ? getDefectEvents([report]) : [];
    return events.some((event) => event.defectId === defectId);
  }
  return Boolean(getPhotoOwner(report, findingId));
}
