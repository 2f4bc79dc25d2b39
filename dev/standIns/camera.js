import { Asset } from "expo-asset";
import { CameraView as WebcamView } from "expo-camera";
import { useImperativeHandle, useState } from "react";
import { View } from "react-native";
import { getSettings } from "../settings";
import { readBlob } from "./files";
import { createPermission } from "./permission";

const demoPhotoModules = require.context("../../server/tests/samples/photos", false, /\.jpg$/);

// Loaded at start-up, so that the camera works when the browser itself goes offline.
function loadDemoPhotoUris() {
  const assets = demoPhotoModules.keys().map((key) => Asset.fromModule(demoPhotoModules(key)));
  return Promise.all(assets.map(async ({ uri }) => URL.createObjectURL(await readBlob(uri))));
}

/** Shows one demo photo as the viewfinder, and the next one after each capture. */
function DemoCameraView({ ref, photoUris, zoom = 0, style, onCameraReady, onMountError }) {
  const [captureCount, setCaptureCount] = useState(0);
  const uri = photoUris[captureCount % photoUris.length];

  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      setCaptureCount((count) => count + 1);
      const { width, height } = await createImageBitmap(await readBlob(uri));
      return { uri, width, height };
    },
  }));

  function reportStartResult() {
    if (getSettings().isCameraFailing) onMountError({ message: "isCameraFailing is set" });
    else onCameraReady?.();
  }

  return (
    <View style={[{ overflow: "hidden" }, style]}>
      <img
        src={uri}
        alt=""
        draggable={false}
        onLoad={captureCount === 0 ? reportStartResult : undefined}
        style={{
          position: "absolute",
          width: "100%",
          height: "100%",
          objectFit: "cover",
          transform: `scale(${1 + 4 * zoom})`,
        }}
      />
    </View>
  );
}

export async function createCameraService() {
  const photoUris = await loadDemoPhotoUris();
  const devices = await navigator.mediaDevices.enumerateDevices();
  const hasWebcam = devices.some((device) => device.kind === "videoinput");

  function CameraView(props) {
    const [isWebcamShown, setIsWebcamShown] = useState(hasWebcam && getSettings().isWebcamEnabled);
    return isWebcamShown ? (
      <WebcamView {...props} onMountError={() => setIsWebcamShown(false)} />
    ) : (
      <DemoCameraView {...props} photoUris={photoUris} />
    );
  }

  return {
    CameraView,
    ...createPermission("cameraPermission", "Allow Parapet to use the camera?"),
  };
}
