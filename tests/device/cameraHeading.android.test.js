import { readCameraHeading } from "./readCameraHeading";

test("the reference frame's y axis is magnetic north on Android", () => {
  expect(readCameraHeading({ compass: { trueHeading: 14, magHeading: 10 } })).toBeCloseTo(4);
});
