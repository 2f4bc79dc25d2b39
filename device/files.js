import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { Platform } from "react-native";

// Paths.join leaves these characters unescaped, and java.net.URI rejects them on Android.
const buildUri = (path) => Paths.join(Paths.document, path).replace(/[[\]^|]/g, encodeURIComponent);
const getFile = (path) => new File(buildUri(path));

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function moveIn(uri, path) {
  await new File(uri).move(prepareDestination(path), { overwrite: true });
}

export const files = {
  hasBackgroundTransfer: Platform.OS === "ios",
  getUri: (path) => getFile(path).uri,
  moveIn,
  readBytes: async (uri) => new File(uri).bytes(),
  writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
  getFreeBytes: async () => Paths.availableDiskSpace,

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async list(path) {
    const directory = new Directory(buildUri(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async remove(path) {
    const uri = buildUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  async upload({ path, url, headers, fields, mimeType, onProgress, signal }) {
    const task = getFile(path).createUploadTask(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      sessionType: "background",
      parameters: fields,
      headers,
      mimeType,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    const { status, body } = await task.uploadAsync();
    return { status, body };
  },

  async download({ url, headers, path, signal }) {
    // Android streams straight into the destination, so an interruption would leave a partial file.
    const temporaryFile = new File(Paths.cache, randomUUID());
    try {
      // A task waits 60 s for data and bypasses iOS's URL cache. downloadFileAsync waits only 10 s
      // on Android, which a weak signal or a large PDF exceeds.
      const options = { headers, signal, sessionType: "foreground" };
      await File.createDownloadTask(url, temporaryFile, options).downloadAsync();
      await moveIn(temporaryFile.uri, path);
    } finally {
      if (temporaryFile.exists) temporaryFile.delete();
    }
  },
};
