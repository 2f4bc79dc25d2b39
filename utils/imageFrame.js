const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Returns width / height of the upright image, or the camera's 4:3 while the size is unknown. */
export function getAspectRatio(size) {
  return size?.width > 0 && size?.height > 0 ? size.width / size.height : DEFAULT_ASPECT_RATIO;
}

/** Returns the largest size with `aspectRatio` that fits inside `container`. */
export function fitSize(aspectRatio, container) {
  const width = Math.min(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
