import axios from "axios";
import * as indexedDb from "idb-keyval";
import { encodeHex } from "../../utils/encodeHex";
import { getSettings } from "../settings";
import { sendHttpRequest } from "./network";

export async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

/** The document directory in IndexedDB. A file's URI is an object URL. */
export async function createFileService() {
  const filesByPath = new Map();
  const registerFile = (path, blob) =>
    filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  for (const [path, blob] of await indexedDb.entries()) registerFile(path, blob);

  async function writeBlob(path, blob) {
    if (blob.size > getSettings().freeBytes) throw new Error("ENOSPC (No space left on device)");
    await indexedDb.set(path, blob);
    registerFile(path, blob);
  }

  const sliceBlob = (path, { offset = 0, byteCount = Infinity } = {}) => {
    const { blob } = filesByPath.get(path);
    return blob.slice(offset, Math.min(offset + byteCount, blob.size));
  };

  const listPaths = (directory) =>
    [...filesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    hasBackgroundTransfer: false,
    getUri: (path) => filesByPath.get(path)?.uri ?? `blob:missing/${path}`,
    moveIn: async (uri, path) => writeBlob(path, await readBlob(uri)),
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    readRange: async (path, range) => new Uint8Array(await sliceBlob(path, range).arrayBuffer()),
    calculateSha256: async (path) =>
      encodeHex(await crypto.subtle.digest("SHA-256", await sliceBlob(path).arrayBuffer())),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
    getSize: async (path) => filesByPath.get(path)?.blob.size ?? null,
    async list(directory) {
      const getChildName = (path) => path.slice(directory.length + 1).split("/")[0];
      return [...new Set(listPaths(directory).map(getChildName))];
    },
    async remove(path) {
      const paths = [path, ...listPaths(path)];
      await indexedDb.delMany(paths);
      paths.forEach((removedPath) => filesByPath.delete(removedPath));
    },
    getFreeBytes: async () => getSettings().freeBytes,
    async upload({ path, range, url, headers, fields, mimeType, onProgress, signal }) {
      const file = new File([sliceBlob(path, range)], path.split("/").pop(), {
        type: mimeType,
      });
      const response = await axios.postForm(
        url,
        { ...fields, file },
        {
          adapter: sendHttpRequest,
          headers,
          signal,
          responseType: "text",
          validateStatus: null,
          onUploadProgress: ({ progress }) => onProgress?.(progress),
        },
      );
      return { status: response.status, body: response.data };
    },
    async download({ url, headers, path, signal }) {
      const options = { adapter: sendHttpRequest, headers, signal, responseType: "blob" };
      const response = await axios.get(url, options);
      await writeBlob(path, response.data);
    },
  };
}
