import { getLocalMedia } from "../../database/queries/uploads/localMedia";
import { logError } from "../../utils/errorLog";
import { downloadFile } from "./downloadFile";

// After this long on a weak link, the preview is better than more waiting.
const ORIGINAL_TIMEOUT_MS = 15_000;

async function hasLocalOriginal({ services, database }, photo) {
  const path = (await getLocalMedia(database, photo.id))?.path;
  if (!path) return false;
  // A downloaded preview takes the original's path, so only the hash tells them apart.
  return !photo.sha256 || (await services.files.calculateSha256(path)) === photo.sha256;
}

/**
 * Get the image source of `photo`, a result of usePhotos, at the best resolution within reach. An
 * original that is not on the phone is downloaded to `path`; if that fails, the preview serves.
 */
export async function getBestImage(context, photo, path) {
  const { files, network, serverUrl } = context.services;
  const { uri, headers } = photo.previewSource;
  if ((await hasLocalOriginal(context, photo)) || !(await network.getIsOnline())) {
    return { uri, headers };
  }

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), ORIGINAL_TIMEOUT_MS);
  try {
    await downloadFile(files, {
      url: `${serverUrl}/media/${photo.id}?size=full`,
      headers: await context.getAuthHeaders(),
      path,
      signal: controller.signal,
    });
    return { uri: files.getUri(path) };
  } catch (error) {
    logError("download original", error);
    return { uri, headers };
  } finally {
    clearTimeout(timer);
  }
}
