import { captureRef, captureScreen } from "react-native-view-shot";
import { readBlob } from "./files";
import { clearImageCache } from "./network";

export const images = {
  // expo-image-manipulator's web version resamples in JavaScript, which blocks the shutter.
  async resizeImage(uri, { maxPixelCount, quality }) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, Math.sqrt(maxPixelCount / (bitmap.width * bitmap.height)));
    const width = Math.floor(bitmap.width * scale);
    const height = Math.floor(bitmap.height * scale);

    const context = new OffscreenCanvas(width, height).getContext("2d");
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await context.canvas.convertToBlob({ type: "image/jpeg", quality });
    return { uri: URL.createObjectURL(blob), width, height };
  },
  clearCache: clearImageCache,
  captureView: (ref, options) => captureRef(ref, { ...options, result: "data-uri" }),
  captureScreen: () => captureScreen({ format: "jpg", quality: 0.8, result: "data-uri" }),
};

export const photoLibrary = {
  pickPhotos() {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept: "image/*", multiple: true, hidden: true });
    document.body.append(input);
    return new Promise((resolve) => {
      function resolveSelection() {
        input.remove();
        resolve(
          [...input.files].map((file) => ({ uri: URL.createObjectURL(file), fileName: file.name })),
        );
      }
      input.addEventListener("change", resolveSelection);
      input.addEventListener("cancel", resolveSelection);
      input.click();
    });
  },
};
