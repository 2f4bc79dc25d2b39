import { formatCount, formatNumber } from "../measurements/formatQuantity";

/** Says what Keep on this phone does for `project`, or how far its download is. */
export function describeKeptPhotos(project, { photoCount, storedCount, hasSpace, isOnline }) {
  if (!project.isKept) return "Downloads its reports and photos, to open without signal";
  if (!project.hasSynced) return isOnline ? "Downloading…" : "Waiting for signal";
  if (storedCount === photoCount) {
    return photoCount > 0
      ? `Ready without signal, with ${formatCount(photoCount, "photo")}`
      : "Ready without signal";
  }
  const progress = `${formatNumber(storedCount)} of ${formatCount(photoCount, "photo")}`;
  if (!hasSpace) return `${progress}. Free up storage for the rest.`;
  return isOnline ? `Downloading: ${progress}` : `${progress}. The rest wait for signal.`;
}
