import { logError } from "../../utils/errorLog";

async function importEachFile(media, { assets, target, signal, onProgress }) {
  const totalCount = assets.length;
  let summary = { totalCount, photos: [], unreadableNames: [], errorCode: null };

  for (const [index, { uri, fileName }] of assets.entries()) {
    if (signal.aborted) break;
    onProgress(summary);
    try {
      await media.setImportProgress({
        projectId: target.projectId,
        totalCount,
        processedCount: index,
      });
      const photo = await media.importPhoto({ uri, target });
      summary = { ...summary, photos: [...summary.photos, photo] };
    } catch (error) {
      logError("import photo", error);
      if (error.code !== "unreadable_file") {
        return { ...summary, errorCode: error.code === "disk_full" ? "disk_full" : "save_failed" };
      }
      const name = fileName || `Photo ${index + 1}`;
      summary = { ...summary, unreadableNames: [...summary.unreadableNames, name] };
    }
  }
  return summary;
}

/**
 * Import the picked library files one at a time and return the final summary. An unreadable file
 * is listed in unreadableNames and does not stop the rest; a failed save sets errorCode and does.
 */
export async function importPhotos(media, options) {
  const summary = await importEachFile(media, options);
  await media.setImportProgress(null).catch((error) => logError("finish import", error));
  return summary;
}
