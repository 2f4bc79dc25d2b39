import * as fc from "fast-check";
import { calculateCameraAzimuthDeg } from "../../../domain/capture/cameraHeading";

const { sin, cos, asin, atan2, PI } = Math;
const convertToRadians = (degrees) => (degrees * PI) / 180;

/** Build the phone's axes in east, north, up, and decompose them as SensorManager.getOrientation does. */
function buildRotation({ azimuthDeg, elevationDeg, rollDeg }) {
  const [azimuth, elevation, roll] = [azimuthDeg, elevationDeg, rollDeg].map(convertToRadians);
  const right = [cos(azimuth), -sin(azimuth), 0];
  const up = [-sin(azimuth) * sin(elevation), -cos(azimuth) * sin(elevation), cos(elevation)];
  const xAxis = right.map((value, index) => value * cos(roll) + up[index] * sin(roll));
  const yAxis = up.map((value, index) => value * cos(roll) - right[index] * sin(roll));
  return {
    alpha: -atan2(yAxis[0], yAxis[1]),
    beta: asin(yAxis[2]),
    gamma: atan2(-xAxis[2], -sin(elevation)),
  };
}

test("gives the camera's direction in portrait, in landscape and at any tilt", () => {
  const poses = fc.record({
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    // The offset avoids the exactly vertical phone, whose decomposition is undefined.
    elevationDeg: fc.integer({ min: -69, max: 69 }).map((degrees) => degrees + 0.01),
    rollDeg: fc.oneof(fc.constantFrom(0, 90, 270), fc.integer({ min: 0, max: 359 })),
  });

  fc.assert(
    fc.property(poses, (pose) => {
      const errorDeg = calculateCameraAzimuthDeg(buildRotation(pose)) - pose.azimuthDeg;

      expect(cos(convertToRadians(errorDeg))).toBeCloseTo(1, 8);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([-90, -71, 71])("gives no direction at an elevation of %d°", (elevationDeg) => {
  const rotation = buildRotation({ azimuthDeg: 45, elevationDeg, rollDeg: 90 });

  expect(calculateCameraAzimuthDeg(rotation)).toBeNull();
});
