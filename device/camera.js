import { Camera, CameraView as NativeCameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { convertPermission } from "./permissions";

// The photo is encoded again after it is resized. Quality 1 would only slow the shutter.
const PICTURE_OPTIONS = { quality: 0.95 };

function CameraView({ ref, ...props }) {
  const nativeRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePictureAsync: () => nativeRef.current.takePictureAsync(PICTURE_OPTIONS),
  }));

  return (
    <NativeCameraView
      ref={nativeRef}
      facing="back"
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
