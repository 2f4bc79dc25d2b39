import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { captureRef, captureScreen } from "react-native-view-shot";

// On iOS, view-shot returns a path without a scheme.
const convertToFileUri = (path) => (path.startsWith("/") ? `file://${path}` : path);

async function resizeImage(uri, { maxPixelCount, quality }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    const scale = Math.sqrt(maxPixelCount / (image.width * image.height));
    if (scale < 1) {
      context.resize({
        width: Math.floor(image.width * scale),
        height: Math.floor(image.height * scale),
      });
      const resizedImage = await context.renderAsync();
      image.release();
      image = resizedImage;
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    // A decoded 12-megapixel photo holds 48 MB until it is released or garbage-collected.
    image?.release();
    context.release();
  }
}

export const images = {
  resizeImage,
  clearCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
  captureView: (ref, options) => captureRef(ref, options).then(convertToFileUri),
  captureScreen: () => captureScreen({ format: "jpg", quality: 0.8 }).then(convertToFileUri),
};
