import { computeDestinationPoint } from "geolib";

import { groupProjects, locateProjects } from "../../../domain/projects/projectOrder";
import { buildProject } from "../../support/factories";

const fix = { lat: 41.878, lng: -87.629, accuracyM: 5 };

function getPosition(distanceM, bearingDeg = 0) {
  const { latitude, longitude } = computeDestinationPoint(fix, distanceM, bearingDeg);
  return { lat: latitude, lng: longitude };
}

const buildSite = (id, distanceM, fields) =>
  buildProject({ id, ...getPosition(distanceM), ...fields });

function getGroupIds(...parameters) {
  const groups = Object.entries(groupProjects(locateProjects(...parameters)));
  return Object.fromEntries(groups.map(([key, entries]) => [key, entries.map(({ id }) => id)]));
}

test("lists the roof underfoot, recent projects, then the rest by status and distance", () => {
  const projects = [
    buildSite("unlocated", 0, { lat: null, lng: null }),
    buildSite("far", 9000),
    buildSite("near", 900),
    buildSite("closed", 10, { status: "closed" }),
    buildSite("earlier", 500, { openedAt: 1 }),
    buildSite("later", 5000, { openedAt: 2 }),
    buildSite("here", 60, { openedAt: 3 }),
  ];

  expect(getGroupIds(projects, fix)).toEqual({
    here: ["here"],
    recent: ["later", "earlier"],
    other: ["near", "far", "unlocated", "closed"],
  });
});

test("puts first a large roof whose outline contains the fix", () => {
  const outline = [45, 135, 225, 315].map((bearingDeg) => getPosition(500, bearingDeg));
  const roofs = [{ projectId: "large", sections: [{ outline }] }];

  const { here } = getGroupIds([buildSite("small", 100), buildSite("large", 340)], fix, roofs);

  expect(here).toEqual(["large", "small"]);
});

test("names no roof from an approximate fix", () => {
  expect(getGroupIds([buildSite("site", 10)], { ...fix, accuracyM: 3000 }).here).toEqual([]);
});
