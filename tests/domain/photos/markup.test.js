import { LIMITS } from "../../../constants/catalog";
import {
  createStrokeShape,
  createTapShape,
  createTextShape,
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
  const createShape = (text, point = [0.1, 0.5]) =>
    createTextShape({ text, color, point, size: LANDSCAPE });

  test("joins pasted lines", () => {
    expect(createShape("  Open\n lap ").text).toBe("Open lap");
  });

  test("ignores blank text", () => {
    expect(createShape(" \n")).toBeNull();
  });

  test("moves text at the top right corner into the image", () => {
    expect(createShape("0123456789", [1, 0]).points).toEqual([[0.752, 0.08]]);
  });
});
