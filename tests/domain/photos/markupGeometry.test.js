import { buildShapePath, getMarkupMetrics } from "../../../domain/photos/markup";
import { cases, ellipseCases, metrics } from "../../../server/tests/cases/markup-geometry.json";

/** Returns the end point of each command of the SVG `path`, by subpath. */
function parseEndPoints(path) {
  const parsePoint = (command) =>
    command
      .split(" ")
      .slice(-2)
      .map((value) => Number(Number(value).toFixed(3)));
  return path.match(/[^MZ]+/g).map((subpath) => subpath.split(/[LA]/).map(parsePoint));
}

test("scales strokes and text with the long side", () => {
  expect(getMarkupMetrics(metrics.size)).toEqual(metrics.expected);
});

test.each(cases)("$name", ({ shape, size, expected }) => {
  expect(parseEndPoints(buildShapePath(shape, size))).toEqual(expected);
});

test.each(ellipseCases)("ellipse: $name", ({ shape, size, expected }) => {
  const { left, top, right, bottom } = expected;
  const [centerX, centerY] = [(left + right) / 2, (top + bottom) / 2];

  const path = buildShapePath(shape, size);

  expect(parseEndPoints(path)).toEqual([
    [
      [left, centerY],
      [centerX, top],
      [right, centerY],
      [centerX, bottom],
      [left, centerY],
    ],
  ]);
  expect(path).toContain(`A${centerX - left} ${centerY - top} 0 0 1 `);
});
