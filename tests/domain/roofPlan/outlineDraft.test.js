import {
  addCorner,
  createDraft,
  createTemplateDraft,
  findSnapOffset,
  getOutlineSource,
  moveCorner,
  splitSide,
  transformDraft,
  typeSideLength,
} from "../../../domain/roofPlan/outlineDraft";
import { closeSides, parseSideLength } from "../../../domain/roofPlan/outlineShapes";
import {
  calculateSignedArea,
  calculateUnionPerimeter,
  getEdges,
  isSelfIntersecting,
} from "../../../domain/roofPlan/polygons";

const EMPTY_PLAN = { sections: [], bounds: { minX: 0, maxX: 0, minY: 0, maxY: 0 } };

const getLengths = (polygon) => getEdges(polygon).map(({ length }) => Number(length.toFixed(6)));
const typeLengths = (draft, lengths) =>
  lengths.reduce((result, length, index) => typeSideLength(result, index, length), draft);
const createTemplate = (shapeName, plan = EMPTY_PLAN) =>
  createTemplateDraft(shapeName, plan, "metric");
const createRectangle = () => typeLengths(createTemplate("rectangle"), [30, 20]);

/** Convert "30 R20 L10" to sides: a length, after a turn to the right or left. */
const parseSides = (text) =>
  text.split(" ").map((side) => ({
    lengthM: Number(side.replace(/^[LR]/, "")),
    turn: side.startsWith("L") ? "left" : "right",
  }));

describe("typeSideLength", () => {
  test.each([
    ["rectangle", [50, 12], [50, 12]],
    ["l_shape", [180, 80, 96, 120], [276, 200]],
    ["u_shape", [20, 40, 30, 35, 25, 60], [75, 65]],
  ])("derives the last two sides of a %s", (shapeName, lengths, expectedLengths) => {
    const draft = transformDraft(createTemplate(shapeName), { angleRad: 0.4 });

    expect(getLengths(typeLengths(draft, lengths).polygon)).toEqual([
      ...lengths,
      ...expectedLengths,
    ]);
  });

  test("leaves a template approximate until every side is typed", () => {
    const drafts = [[30], [30, 20]].map((lengths) =>
      typeLengths(createTemplate("rectangle"), lengths),
    );

    expect(drafts.map(getOutlineSource)).toEqual(["traced", "measured"]);
  });

  test("keeps a second section against the wall of a turned first one", () => {
    const { polygon } = transformDraft(createRectangle(), { angleRad: 0.3 });
    const template = createTemplate("rectangle", { ...EMPTY_PLAN, sections: [{ polygon }] });

    const draft = typeLengths(template, [10, 8]);

    expect(calculateUnionPerimeter([polygon, draft.polygon], 0.01)).toBeCloseTo(120);
  });
});

describe("closeSides", () => {
  test.each([
    ["two sides", "30 R20", 600],
    ["three sides", "30 R20 R30", 600],
    ["a counter-clockwise L", "30 L10 L10 R10", 500],
    ["all sides, with a measuring error", "30 R10 L10 R10 R40.3 R19.8", 700],
  ])("closes %s", (_description, sides, expectedArea) => {
    const polygon = closeSides(parseSides(sides));

    expect(isSelfIntersecting(polygon)).toBe(false);
    expect(Math.abs(calculateSignedArea(polygon))).toBeCloseTo(expectedArea);
  });

  test("does not drop a typed side to close a path that doubles back", () => {
    expect(isSelfIntersecting(closeSides(parseSides("30 R20 L10")))).toBe(true);
  });
});

describe("corners", () => {
  test("a moved corner makes a measured outline approximate", () => {
    expect(getOutlineSource(moveCorner(createRectangle(), 0, { x: -20, y: -20 }))).toBe("traced");
  });

  test("a corner added on a side leaves it measured", () => {
    expect(getOutlineSource(splitSide(createRectangle(), 0))).toBe("measured");
  });

  test("a tap beside a finished outline splits the nearest side", () => {
    const point = { x: 20, y: 0 };

    expect(addCorner(createRectangle(), point, "traced").polygon.indexOf(point)).toBe(2);
  });

  test("a second tap at one corner adds nothing", () => {
    const draft = addCorner(createDraft([], "walked"), { x: 0, y: 0 }, "walked");

    expect(addCorner(draft, { x: 0.1, y: 0 }, "walked")).toBe(draft);
  });

  test("snapping prefers a corner to a nearer edge", () => {
    const offset = findSnapOffset([{ x: 15.1, y: -9 }], [createRectangle().polygon], 2);

    expect(offset).toEqual({ x: expect.closeTo(-0.1), y: expect.closeTo(-1) });
  });
});

test.each([
  [`42'6"`, "imperial", { lengthM: expect.closeTo(12.954) }],
  ["12,5", "metric", { lengthM: 12.5 }],
  ["90000", "metric", { error: "Enter a length from 0.1 m to 1,500 m." }],
])("parseSideLength reads %s in %s units", (text, units, expected) => {
  expect(parseSideLength(text, units)).toEqual(expected);
});
