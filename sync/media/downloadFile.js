import { ApiError } from "../../api/errors";
import { encodeHex } from "../../utils/encodeHex";

// The first bytes of each format. The server's CSV starts with a byte order mark.
const SIGNATURES_BY_EXTENSION = {
  jpg: "ffd8",
  pdf: "25504446",
  zip: "504b",
  xlsx: "504b",
  csv: "efbbbf",
};

/**
 * Run files.download, and reject unless the file has the format that its extension names. A captive
 * portal answers with status 200, and a download task does not report the reply's headers.
 */
export async function downloadFile(files, request) {
  const { path } = request;
  const expectedSignature = SIGNATURES_BY_EXTENSION[path.split(".").at(-1)];
  await files.download(request);
  const range = { offset: 0, byteCount: expectedSignature.length / 2 };
  const signature = encodeHex(await files.readRange(path, range));
  if (signature !== expectedSignature) {
    await files.remove(path);
    const message = `download must start with 0x${expectedSignature}, got 0x${signature}`;
    throw new ApiError({ code: "offline", message });
  }
}
