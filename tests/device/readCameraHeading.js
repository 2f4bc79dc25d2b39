import * as Location from "expo-location";
import { DeviceMotion } from "expo-sensors";
import { location } from "../../device/location";

jest.mock("expo-location");
jest.mock("expo-sensors", () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

/** A phone in landscape whose camera points along the y axis of the reference frame. */
const LANDSCAPE_MOTION = { rotation: { alpha: Math.PI / 2, beta: 0, gamma: -Math.PI / 2 } };

/** Get the heading that watchCameraHeading reports after one reading of each sensor. */
export function readCameraHeading({ compass, motion = LANDSCAPE_MOTION } = {}) {
  const onDegrees = jest.fn();
  Location.watchHeadingAsync.mockImplementation(async (onHeading) =>
    onHeading({ trueHeading: 10, magHeading: 10, accuracy: 3, ...compass }),
  );
  DeviceMotion.addListener.mockImplementation((onMotion) => onMotion(motion));
  location.watchCameraHeading(onDegrees);
  return onDegrees.mock.lastCall[0];
}
