import { SEVERITIES_DESCENDING } from "../../constants/severity";
import { calculateDistanceM } from "../photos/photoPosition";
import { MAX_ROOF_RADIUS_M } from "../roofPlan/roofPlan";

/** Give each defect its `distanceM` from fix (optional), or null if either is off the roof. */
export function addDistances(defects, fix) {
  return defects.map((defect) => {
    const distanceM = fix && defect.position ? calculateDistanceM(fix, defect.position) : Infinity;
    return { ...defect, distanceM: distanceM <= MAX_ROOF_RADIUS_M ? distanceM : null };
  });
}

function compareSeverities(first, second) {
  const getRank = ({ severity }) => SEVERITIES_DESCENDING.indexOf(severity);
  return getRank(first) - getRank(second) || first.number - second.number;
}

function compareDistances(first, second) {
  const getDistanceM = ({ distanceM }) => distanceM ?? MAX_ROOF_RADIUS_M + 1;
  return getDistanceM(first) - getDistanceM(second) || compareSeverities(first, second);
}

const COMPARATORS = {
  nearest: compareDistances,
  severity: compareSeverities,
  latest: (first, second) => second.statusAt.localeCompare(first.statusAt),
};

/** order is "severity", "latest" or, for the result of addDistances, "nearest". */
export function sortDefects(defects, order) {
  return [...defects].sort(COMPARATORS[order]);
}

/** Get the first photo ID of the latest repair since the defect was last seen open, if any. */
export function getAfterPhotoId({ history, seenAt }) {
  return history.findLast(
    ({ reportType, time, photoIds }) =>
      reportType === "repair_report" && time >= seenAt && photoIds.length > 0,
  )?.photoIds[0];
}

/** Get the ID of the latest report that names the defect, through which its link opens. */
export function getLinkReportId({ history }) {
  return history.findLast(({ kind }) => kind !== "superseded").reportId;
}

/** Find the defect that photoId shows at any visit. */
export function findDefectByPhoto(defects, photoId) {
  return defects.find(({ history }) => history.some(({ photoIds }) => photoIds.includes(photoId)));
}
