import { LIMITS } from "../../../constants/catalog";
import {
  createStrokeShape,
  createTapShape,
  createTextShape,
  findShapeIndex,
  layOutText,
  normalizePoint,
} from "../../../domain/photos/markup";

const color = "#FBBF24";
const LANDSCAPE = { width: 1000, height: 500 };

test("clamps a point outside the image to its edge", () => {
  expect(normalizePoint(-30, 900, LANDSCAPE)).toEqual([0, 1]);
});

test("ignores a stroke that barely moves", () => {
  expect(
    createStrokeShape("arrow", color, [
      [0.5, 0.5],
      [0.505, 0.5],
    ]),
  ).toBeNull();
});

test("resamples a long freehand stroke to the limit and keeps both ends", () => {
  const stroke = Array.from({ length: 2001 }, (_, index) => [index / 2000, 0.5]);

  const { points } = createStrokeShape("freehand", color, stroke);

  expect(points).toHaveLength(LIMITS.maxMarkupPointCount);
  expect([points[0], points.at(-1)]).toEqual([
    [0, 0.5],
    [1, 0.5],
  ]);
});

test("points an arrow at a tapped corner from inside the image", () => {
  const { points } = createTapShape({ type: "arrow", color, point: [1, 0], size: LANDSCAPE });

  expect(points).toEqual([
    [0.9, 0.2],
    [1, 0],
  ]);
});

describe("createTextShape", () => {
  const createShape = (text, point = [0.1, 0.5]) => createTextShape({ text, color, point });

  test("joins pasted lines", () => {
    expect(createShape("  Open\n lap ").text).toBe("Open lap");
  });

  test("ignores blank text", () => {
    expect(createShape(" \n")).toBeNull();
  });

  test("lays out capitals at the top right corner inside the image", () => {
    // Inter Bold sets these words in 9.1 ems.
    const { x, y, fontSize } = layOutText(createShape("DAMAGED WOOD", [1, 0]), LANDSCAPE);

    expect(x + 9.1 * fontSize).toBeLessThan(LANDSCAPE.width);
    expect(y).toBe(fontSize);
  });

  test("shrinks text that is wider than the image", () => {
    const { x, width } = layOutText(createShape("W".repeat(40)), LANDSCAPE);

    expect([x, width]).toEqual([8, expect.closeTo(984)]);
  });
});

test.each([
  ["the circle's edge", [0.21, 0.5], 0],
  ["the arrow's shaft", [0.8, 0.52], 1],
  ["the middle of the text", [0.15, 0.93], 2],
  ["nothing", [0.95, 0.05], -1],
])("findShapeIndex finds %s", (_name, point, expectedIndex) => {
  const markup = [
    {
      type: "circle",
      points: [
        [0.2, 0.2],
        [0.5, 0.8],
      ],
    },
    {
      type: "arrow",
      points: [
        [0.6, 0.5],
        [1, 0.5],
      ],
    },
    { type: "text", points: [[0.02, 0.95]], text: "DAMAGED WOOD" },
  ];

  expect(findShapeIndex(markup, point, LANDSCAPE)).toBe(expectedIndex);
});
