import { rotateRegion, rotateShape } from "../../../domain/photos/photoRotation";
import { rotationCases } from "../../../server/tests/cases/markup-geometry.json";

test.each(rotationCases)("rotates a point by $name", ({ point, rotationDeg, expected }) => {
  expect(rotateShape({ points: [point] }, rotationDeg).points).toEqual([expected]);
});

test.each(rotationCases)("a negative angle reverses $name", ({ point, rotationDeg, expected }) => {
  expect(rotateShape({ points: [expected] }, -rotationDeg).points).toEqual([point]);
});

test("rotates an AI region", () => {
  expect(rotateRegion({ x: 0, y: 0, w: 0.5, h: 0.25 }, 90)).toEqual({
    x: 0.75,
    y: 0,
    w: 0.25,
    h: 0.5,
  });
});
