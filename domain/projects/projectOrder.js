// Orders projects for someone at fix, which is {lat, lng, accuracyM} or null.
import { getDistance } from "geolib";

import { findSectionAt } from "../roofPlan/roofGeometry";
import { MAX_ROOF_RADIUS_M } from "../roofPlan/roofPlan";

/** A less accurate fix, such as iOS's approximate location, cannot identify a building. */
export const MAX_SITE_ACCURACY_M = 100;
// A site's position is often its street door, so it can be far from the other end of the roof.
const SITE_RADIUS_M = 150;
const NEARBY_RADIUS_M = 10_000;
const MAX_NEARBY_COUNT = 30;
const MAX_RECENT_COUNT = 5;
const STATUS_RANKS = { active: 0, on_hold: 1, closed: 2 };

export const isSiteFix = (fix) => (fix?.accuracyM ?? Infinity) <= MAX_SITE_ACCURACY_M;

const compareDistances = (a, b) => (a.distanceM ?? Infinity) - (b.distanceM ?? Infinity) || 0;

function locateProject(project, fix, roof) {
  const distanceM = fix && project.lat !== null ? getDistance(fix, project) : null;
  const canBeOnRoof = isSiteFix(fix) && roof && (distanceM ?? 0) <= MAX_ROOF_RADIUS_M;
  const isOnRoof = Boolean(canBeOnRoof && findSectionAt(roof.sections, fix, fix.accuracyM));
  const isAtSite = isSiteFix(fix) && (distanceM ?? Infinity) <= SITE_RADIUS_M + fix.accuracyM;
  return { id: project.id, project, distanceM, isOnRoof, isHere: isOnRoof || isAtSite };
}

/**
 * Get {id, project, distanceM, isHere} for each project: those at the fix first, then by distance.
 * Projects without a distance keep their order.
 */
export function locateProjects(projects, fix, roofs = []) {
  const roofsByProjectId = new Map(roofs.map((roof) => [roof.projectId, roof]));
  return projects
    .map((project) => locateProject(project, fix, roofsByProjectId.get(project.id)))
    .sort((a, b) => b.isOnRoof - a.isOnRoof || b.isHere - a.isHere || compareDistances(a, b));
}

/** Split the result of locateProjects into the Projects screen's {here, recent, other}. */
export function groupProjects(entries) {
  const here = entries.filter(({ isHere, project }) => isHere && project.status !== "closed");
  const recent = entries
    .filter((entry) => entry.project.openedAt && !here.includes(entry))
    .sort((a, b) => b.project.openedAt - a.project.openedAt)
    .slice(0, MAX_RECENT_COUNT);
  const listedEntries = new Set([...here, ...recent]);
  const other = entries
    .filter((entry) => !listedEntries.has(entry))
    .sort((a, b) => STATUS_RANKS[a.project.status] - STATUS_RANKS[b.project.status]);
  return { here, recent, other };
}

/** Get the list's items: each of groupProjects' entries with its type, and {id, type, title}. */
export function buildProjectItems({ here, recent, other }) {
  const buildSection = (title, type, entries) => [
    ...(title && entries.length > 0 ? [{ id: title, type: "title", title }] : []),
    ...entries.map((entry) => ({ ...entry, type })),
  ];
  return [
    ...(here.length > 1
      ? buildSection("Which roof are you on?", "candidate", here)
      : buildSection(null, "current", here)),
    ...buildSection("Recent", "project", recent),
    ...buildSection(here.length + recent.length > 0 && "Other projects", "project", other),
  ];
}

/** Get the IDs of the nearest open projects, from the result of locateProjects. */
export function getNearbyProjectIds(entries) {
  return entries
    .filter(({ isHere, distanceM }) => isHere || (distanceM ?? Infinity) <= NEARBY_RADIUS_M)
    .filter(({ project }) => project.status !== "closed")
    .slice(0, MAX_NEARBY_COUNT)
    .map(({ id }) => id);
}
