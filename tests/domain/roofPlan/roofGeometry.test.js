import {
  calculateAreaSqM,
  calculateOuterPerimeterM,
  calculatePerimeterM,
  findNearestLandmark,
  findOutlineProblem,
  findSectionAt,
} from "../../../domain/roofPlan/roofGeometry";
import crossingTable from "../../../server/tests/cases/outline-crossings.json";
import geodesicTable from "../../fixtures/roofGeodesics.json";
import { buildLandmark } from "../../support/factories";
import { buildOutline, buildRectangleSection, getPlanPosition } from "../../support/roofFixtures";

describe.each(geodesicTable.cases)("$name", ({ corners, areaSqM, perimeterM }) => {
  const outline = corners.map(([lat, lng]) => ({ lat, lng }));

  test("has the geodesic area within 0.1%", () => {
    expect(Math.abs(calculateAreaSqM(outline) / areaSqM - 1)).toBeLessThan(0.001);
  });

  test("has the geodesic perimeter within 0.1%", () => {
    expect(Math.abs(calculatePerimeterM(outline) / perimeterM - 1)).toBeLessThan(0.001);
  });
});

describe("findOutlineProblem", () => {
  test.each(crossingTable.cases)("tests $name for a crossing", ({ corners, isCrossing }) => {
    expect(findOutlineProblem(buildOutline(corners))).toBe(isCrossing ? "crossing" : null);
  });

  test.each([
    ["too_few_corners", "[[0,0],[9,0]]"],
    ["crossing", "[[0,0],[20,0],[20,10],[10,0],[0,10]]"],
    ["no_area", "[[0,0],[0.5,0],[0,0.5]]"],
  ])("reports %s for %s", (expectedProblem, corners) => {
    expect(findOutlineProblem(buildOutline(JSON.parse(corners)))).toBe(expectedProblem);
  });
});

describe("calculateOuterPerimeterM", () => {
  test.each([
    ["apart", [40, 0, 10, 10], 140],
    ["sharing a whole wall", [30, 0, 10, 20], 120],
    ["sharing part of a wall", [30, 5, 10, 10], 120],
    ["with a 20 cm gap at the shared wall", [30.2, 5, 10, 10], 120],
    ["overlapping", [25, 15, 10, 10], 120],
    ["one inside the other", [5, 5, 10, 10], 100],
    ["one in the other's corner", [0, 0, 10, 10], 100],
  ])("measures two sections %s", (_description, rectangle, expectedM) => {
    const sections = [buildRectangleSection(0, 0, 30, 20), buildRectangleSection(...rectangle)];

    expect(calculateOuterPerimeterM(sections)).toBeCloseTo(expectedM, 1);
  });
});

describe("findSectionAt", () => {
  const mainRoof = buildRectangleSection(0, 0, 30, 20);
  const penthouse = buildRectangleSection(5, 5, 5, 5);

  test("prefers the smaller of two sections that contain the position", () => {
    expect(findSectionAt([mainRoof, penthouse], getPlanPosition(7, 7))).toBe(penthouse);
  });

  test("returns null beside the roof", () => {
    expect(findSectionAt([mainRoof], getPlanPosition(33, 7))).toBeNull();
  });

  test("accepts a position within toleranceM of the edge", () => {
    expect(findSectionAt([mainRoof], getPlanPosition(33, 7), 4)).toBe(mainRoof);
  });
});

test("findNearestLandmark measures from the landmark to the position", () => {
  const landmarks = [getPlanPosition(20, 0), getPlanPosition(0, 0)].map(buildLandmark);

  expect(findNearestLandmark(landmarks, getPlanPosition(4, 0))).toEqual({
    landmark: landmarks[1],
    distanceM: expect.closeTo(4),
    bearingDeg: expect.closeTo(90),
  });
});
