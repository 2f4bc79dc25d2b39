import { createHash } from "node:crypto";

const CACHE_URI = "file:///cache/";

/** The file service in memory. Uploads and downloads go to `http`. */
export function createFakeFileService({ http }) {
  const bytesByUri = new Map();
  let installationCount = 1;
  let cacheFileCount = 0;
  let freeBytes = 32 * 1024 ** 3;

  const getUri = (path) => `file:///installation-${installationCount}/documents/${path}`;
  const listUris = (prefix) => [...bytesByUri.keys()].filter((uri) => uri.startsWith(prefix));
  const getDirectoryUri = (path) => getUri(path).replace(/\/?$/, "/");

  function getBytes(uri) {
    if (!bytesByUri.has(uri)) throw new Error(`file does not exist: ${uri}`);
    return bytesByUri.get(uri);
  }

  function getRange(path, range) {
    const bytes = getBytes(getUri(path));
    return range ? bytes.subarray(range.offset, range.offset + range.byteCount) : bytes;
  }

  function storeBytes(uri, bytes) {
    if (bytes.length > freeBytes) throw new Error("ENOSPC (No space left on device)");
    bytesByUri.set(uri, bytes);
  }

  function moveFile(sourceUri, destinationUri) {
    const bytes = getBytes(sourceUri);
    bytesByUri.delete(sourceUri);
    bytesByUri.set(destinationUri, bytes);
  }

  function listPaths(directory = "") {
    const prefix = getDirectoryUri(directory);
    return listUris(prefix).map((uri) => uri.slice(prefix.length));
  }

  return {
    hasBackgroundTransfer: false,
    getUri,
    moveIn: async (uri, path) => moveFile(uri, getUri(path)),
    readBytes: async (uri) => getBytes(uri),
    readRange: async (path, range) => getRange(path, range),
    calculateSha256: async (path) => createHash("sha256").update(getRange(path)).digest("hex"),
    writeBytes: async (path, bytes) => storeBytes(getUri(path), bytes),
    getSize: async (path) => bytesByUri.get(getUri(path))?.length ?? null,
    list: async (directory) => [...new Set(listPaths(directory).map((path) => path.split("/")[0]))],
    async remove(path) {
      [getUri(path), ...listUris(getDirectoryUri(path))].forEach((uri) => bytesByUri.delete(uri));
    },
    getFreeBytes: async () => freeBytes,
    async upload({ path, range, fields, mimeType, ...request }) {
      const file = { path, mimeType, bytes: getRange(path, range) };
      const response = await http.sendRequest({ ...request, method: "POST", body: fields, file });
      return { status: response.status, body: JSON.stringify(response.body) };
    },
    async download({ path, ...request }) {
      const { status, body } = await http.sendRequest({ ...request, method: "GET" });
      if (status !== 200)
        throw new Error(`Unable to download a file: response has status ${status}`);
      storeBytes(getUri(path), Buffer.from(body));
    },

    /** Returns the relative paths of all files under `directory`, at any depth. */
    listPaths,
    /** Stores `bytes` in the cache directory and returns the file's URI. */
    createCacheFile(bytes, extension = "jpg") {
      cacheFileCount += 1;
      const uri = `${CACHE_URI}${cacheFileCount}.${extension}`;
      storeBytes(uri, bytes);
      return uri;
    },
    listCacheUris: () => listUris(CACHE_URI),
    clearCache: () => listUris(CACHE_URI).forEach((uri) => bytesByUri.delete(uri)),
    /** Changes the document directory's absolute URI, as an iOS app update does. */
    moveDocumentDirectory() {
      const files = listPaths().map((path) => ({ path, uri: getUri(path) }));
      installationCount += 1;
      files.forEach(({ path, uri }) => moveFile(uri, getUri(path)));
    },
    /** Makes a write of more than `byteCount` bytes fail. */
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
  };
}
