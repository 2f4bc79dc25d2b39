import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { camera } from "../../device/camera";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

/** Applies the formula of setCameraZoom in ExpoCameraView.kt. */
function getZoomRatio(zoom, maxRatio) {
  render(<camera.CameraView zoom={zoom} />);
  return Math.max(1, CameraView.mock.lastCall[0].zoom * maxRatio);
}

test.each([4, 8, 10])("each zoom step magnifies a camera whose maximum is %d×", (maxRatio) => {
  const ratios = [0, 0.125, 0.25, 0.375, 0.5, 0.625].map((zoom) => getZoomRatio(zoom, maxRatio));

  expect(ratios[0]).toBe(1);
  ratios.slice(1).forEach((ratio, index) => expect(ratio / ratios[index]).toBeGreaterThan(1.1));
});

test("a pinch leaves 1× without a jump on a camera whose maximum is 30×", () => {
  expect(getZoomRatio(0.02, 30)).toBeLessThan(1.5);
});

test("a prompt that was dismissed with Back can be shown again", async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });

  expect(await camera.getPermission()).toEqual({ status: "denied", canAskAgain: true });
});
