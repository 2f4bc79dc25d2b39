const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Returns the size of an image once it is turned by its optional `rotationDeg`. */
export function getRotatedSize({ width, height, rotationDeg }) {
  return rotationDeg % 180 === 90 ? { width: height, height: width } : { width, height };
}

/** Returns width / height of the displayed image, or the camera's 4:3 while the size is unknown. */
export function getAspectRatio(image) {
  const { width, height } = getRotatedSize(image ?? {});
  return width > 0 && height > 0 ? width / height : DEFAULT_ASPECT_RATIO;
}

/** Returns the largest size with `aspectRatio` that fits inside `container`. */
export function fitSize(aspectRatio, container) {
  const width = Math.min(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
