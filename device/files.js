import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { Platform } from "react-native";

const getFile = (path) => new File(Paths.document, path);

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
  copyIn: async (uri, path) => new File(uri).copy(prepareDestination(path), { overwrite: true }),
  readBytes: async (uri) => new File(uri).bytes(),
  writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
  getFreeBytes: async () => Paths.availableDiskSpace,

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async list(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async remove(path) {
    const uri = Paths.join(Paths.document, path);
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
      await File.downloadFileAsync(url, temporaryFile, { headers, signal });
      await moveIn(temporaryFile.uri, path);
    } finally {
      if (temporaryFile.exists) temporaryFile.delete();
    }
  },
};
