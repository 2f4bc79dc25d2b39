/**
 * Build the paths of one user's media files. They are relative to the document directory, whose
 * absolute path changes when iOS updates the app.
 */
export function createMediaPaths(mediaDirectory) {
  const originalDirectory = `${mediaDirectory}/originals`;
  return {
    originalDirectory,
    /** The camera's file, kept until its resized copy is committed. */
    getOriginalPath: (photoId) => `${originalDirectory}/${photoId}.jpg`,
    getPhotoPath: (photoId) => `${mediaDirectory}/photos/${photoId}.jpg`,
    getThumbnailPath: (photoId) => `${mediaDirectory}/thumbnails/${photoId}.jpg`,
    getAttachmentPath: (mediaId, extension) =>
      `${mediaDirectory}/attachments/${mediaId}.${extension}`,
  };
}
