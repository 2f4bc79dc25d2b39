import { Camera, CameraView as NativeCameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Platform } from "react-native";
import { convertPermission } from "./permissions";

// The photo is encoded again after it is resized. Quality 1 would only slow the shutter.
const PICTURE_OPTIONS = { quality: 0.95 };

// iOS magnifies by maxRatio ** zoom, but Android by max(1, zoom * maxRatio), and neither reports
// maxRatio. This gives Android the same curve, starting where a camera of this range leaves 1×.
const ANDROID_ASSUMED_MAX_RATIO = 5;
const ANDROID_ZOOM_BASE = 16;
// A ramp from 0 to that curve lets a pinch reach every ratio on a camera with a longer range.
const ANDROID_RAMP_SLOPE = 2.3;

function convertZoom(zoom) {
  if (Platform.OS !== "android") return zoom;
  const curveZoom = ANDROID_ZOOM_BASE ** zoom / ANDROID_ASSUMED_MAX_RATIO;
  return Math.min(zoom * ANDROID_RAMP_SLOPE, curveZoom, 1);
}

function CameraView({ ref, zoom = 0, ...props }) {
  const nativeRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePictureAsync: () => nativeRef.current.takePictureAsync(PICTURE_OPTIONS),
  }));

  return (
    <NativeCameraView
      ref={nativeRef}
      facing="back"
      zoom={convertZoom(zoom)}
      responsiveOrientationWhenOrientationLocked
      {...props}
    />
  );
}

export const camera = {
  CameraView,
  getPermission: () => Camera.getCameraPermissionsAsync().then(convertPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(convertPermission),
};
