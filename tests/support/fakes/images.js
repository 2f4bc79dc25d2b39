import { Buffer } from "node:buffer";
import { createElement, useEffect, useEffectEvent, useImperativeHandle } from "react";
import { createFakePermission } from "./permission";

const CAMERA_SIZE = { width: 4032, height: 3024 };
const SCREEN_SIZE = { width: 1170, height: 2532 };
const ONE_PIXEL_JPEG = Buffer.from(
  "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z",
  "base64",
);

/** The image service. It tracks dimensions and decodes nothing. */
export function createFakeImageService({ files }) {
  const sizesByBytes = new WeakMap();
  let imageCount = 0;
  let cacheClearCount = 0;

  function createImage(size = CAMERA_SIZE) {
    imageCount += 1;
    // Decoders ignore the trailer, which makes the bytes of each image unique.
    const bytes = Uint8Array.of(...ONE_PIXEL_JPEG, ...Buffer.from(`image ${imageCount}`));
    sizesByBytes.set(bytes, size);
    return { uri: files.createCacheFile(bytes), ...size };
  }

  return {
    async resizeImage(uri, { maxPixelCount }) {
      const { width, height } = sizesByBytes.get(await files.readBytes(uri)) ?? CAMERA_SIZE;
      const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
      return createImage({ width: Math.floor(width * scale), height: Math.floor(height * scale) });
    },
    async clearCache() {
      cacheClearCount += 1;
    },
    captureView: async () => createImage(SCREEN_SIZE).uri,
    captureScreen: async () => createImage(SCREEN_SIZE).uri,

    /** Stores an image of `size` in the cache directory and returns `{uri, width, height}`. */
    createImage,
    getCacheClearCount: () => cacheClearCount,
  };
}

export function createFakeCameraService({ images }) {
  let mountError = null;

  function CameraView({ ref, onCameraReady, onMountError, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: () => camera.takePicture() }));
    const reportMount = useEffectEvent(() =>
      mountError ? onMountError?.(mountError) : onCameraReady?.(),
    );
    useEffect(() => {
      reportMount();
    }, []);
    return createElement("View", { testID: "camera-view", ...props });
  }

  const camera = {
    ...createFakePermission(),
    CameraView,

    /** Implements `takePictureAsync`; replace it to delay or fail a capture. */
    takePicture: async () => images.createImage(),
    setMountError(error) {
      mountError = error;
    },
  };
  return camera;
}

export function createFakePhotoLibraryService({ files }) {
  let selection = [];
  return {
    pickPhotos: async () =>
      selection.map((bytes, index) => ({
        uri: files.createCacheFile(bytes),
        fileName: `IMG_${index + 1}.jpg`,
      })),

    /** Sets the files, one Uint8Array each, that the user picks. An empty list cancels. */
    setSelection(fileContents) {
      selection = fileContents;
    },
  };
}
