import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths, UploadType } from "expo-file-system";
import { Platform } from "react-native";

import { encodeHex } from "../utils/encodeHex";

// Long enough for iOS to deliver the replies that it received while the app was suspended.
const CANCELLATION_TIMEOUT_MS = 10_000;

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

async function readRange(path, { offset, byteCount }) {
  const handle = getFile(path).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

async function runWithTemporaryFile(runTask) {
  const file = new File(Paths.cache, randomUUID());
  try {
    return await runTask(file);
  } finally {
    if (file.exists) file.delete();
  }
}

/**
 * Native tasks start one at a time, and a task ignores a cancellation that precedes its start. It
 * could then hold its transfer slot indefinitely, so it is released, which cancels it again.
 */
function runUploadTask(task, signal) {
  return new Promise((resolve, reject) => {
    let timer;
    function releaseTask() {
      task.release();
      reject(new Error(`upload task did not end ${CANCELLATION_TIMEOUT_MS} ms after its abort`));
    }
    function startTimer() {
      timer = setTimeout(releaseTask, CANCELLATION_TIMEOUT_MS);
    }
    signal.addEventListener("abort", startTimer);
    task
      .uploadAsync()
      .finally(() => {
        signal.removeEventListener("abort", startTimer);
        clearTimeout(timer);
      })
      .then(resolve, reject);
  });
}

async function uploadFile(file, { url, headers, fields, mimeType, isBackground, ...events }) {
  const task = file.createUploadTask(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    sessionType: isBackground ? "background" : "foreground",
    parameters: fields,
    headers,
    mimeType,
    signal: events.signal,
    onProgress: ({ bytesSent, totalBytes }) => events.onProgress?.(bytesSent / totalBytes),
  });
  const { status, body } = await runUploadTask(task, events.signal);
  return { status, body };
}

export const files = {
  hasBackgroundTransfer: Platform.OS === "ios",
  getUri: (path) => getFile(path).uri,
  moveIn,
  readRange,
  readBytes: async (uri) => new File(uri).bytes(),
  writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
  getFreeBytes: async () => Paths.availableDiskSpace,

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async calculateSha256(path) {
    return encodeHex(await digest(CryptoDigestAlgorithm.SHA256, await getFile(path).bytes()));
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

  /** Send the file at `path` as a form, or only its `range`, {offset, byteCount}. */
  async upload({ path, range, ...request }) {
    if (!range) return uploadFile(getFile(path), request);
    // An upload task sends only whole files.
    return runWithTemporaryFile(async (partFile) => {
      partFile.write(await readRange(path, range));
      return uploadFile(partFile, request);
    });
  },

  // Android streams straight into the destination, so an interruption would leave a partial file.
  download: ({ url, headers, path, signal }) =>
    runWithTemporaryFile(async (temporaryFile) => {
      // A task waits 60 s for data and bypasses iOS's URL cache. downloadFileAsync waits only 10 s
      // on Android, which a weak signal or a large PDF exceeds.
      const options = { headers, signal, sessionType: "foreground" };
      await File.createDownloadTask(url, temporaryFile, options).downloadAsync();
      await moveIn(temporaryFile.uri, path);
    }),
};
