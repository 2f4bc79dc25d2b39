import { readCameraHeading } from "./readCameraHeading";

test("the reference frame's y axis is west on iOS", () => {
  expect(readCameraHeading()).toBeCloseTo(270);
});

test("adds the magnetic declination", () => {
  expect(readCameraHeading({ compass: { trueHeading: 356, magHeading: 2 } })).toBeCloseTo(264);
});

test.each([
  ["true north is unknown", { compass: { trueHeading: -1 } }],
  ["the compass is unreliable", { compass: { accuracy: 0 } }],
  ["the phone reports no rotation", { motion: {} }],
])("there is no heading while %s", (_description, readings) => {
  expect(readCameraHeading(readings)).toBeNull();
});
