import {
  calculateBackgroundFrame,
  findControlPointProblem,
  toFramePoint,
  toPicturePoint,
} from "../../../domain/roofPlan/background";
import { parseCoordinates } from "../../../domain/roofPlan/parseCoordinates";

const projectPosition = ({ lat, lng }) => ({ x: lng, y: -lat });
const matchPoint = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

describe("a picture twice as wide as high, whose top edge runs 100 m south", () => {
  const controlPoints = [
    { x: 0.25, y: 0, lat: -25, lng: 0 },
    { x: 1, y: 0, lat: -100, lng: 0 },
  ];
  const frame = calculateBackgroundFrame({ aspectRatio: 2, controlPoints }, projectPosition);

  test("is turned and scaled without distortion", () => {
    expect(toFramePoint(frame, { x: 1, y: 1 })).toEqual(matchPoint(-50, 100));
  });

  test("maps a plan point back to the picture", () => {
    expect(toPicturePoint(frame, { x: -25, y: 50 })).toEqual(matchPoint(0.5, 0.5));
  });

  test("has no point beside it", () => {
    expect(toPicturePoint(frame, { x: 5, y: 50 })).toBeNull();
  });
});

test.each([
  [{ x: 1, y: 1, lat: 1, lng: 1 }, /too close/],
  [{ x: 0.01, y: 0, lat: 50, lng: 50 }, /too close/],
  [{ x: 1, y: 1, lat: 9000, lng: 0 }, /too far/],
])("refuses the second control point %o", (second, expectedMessage) => {
  const first = { x: 0, y: 0, lat: 0, lng: 0 };

  expect(findControlPointProblem([first, second], projectPosition)).toMatch(expectedMessage);
});

describe("parseCoordinates", () => {
  test.each([
    "41.875, -87.625",
    " (41.875 −87.625) ",
    "41.875° N, 87.625° W",
    `41°52'30"N 87°37'30"W`,
    "87.625w 41.875n",
  ])("reads %s", (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(41.875, 6),
      lng: expect.closeTo(-87.625, 6),
    });
  });

  test.each(["", "41.875", "141.8, 12", "41,875 -87,625"])("refuses '%s'", (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});
