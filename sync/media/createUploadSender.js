import { shouldYieldUpload } from "../../database/queries/uploads/uploadOrder";
import { updateUpload } from "../../database/queries/uploads/uploads";
import { createPartSizer } from "./createPartSizer";
import { sendUploadRequest } from "./sendUploadRequest";

/** The upload goes back into the queue with no delay, and no attempt is counted. */
export const CONTINUED = { outcome: "continued" };

// Failures that a smaller request may avoid. After the first two it is sent at once.
const IMMEDIATE_RETRY_CODES = ["connection_failed", "proxy_size_limit"];
const SIZE_RELATED_CODES = [...IMMEDIATE_RETRY_CODES, "timeout", "no_reply"];

const isConfirmation = (reply) => Boolean(reply.remoteKey);

/**
 * Create the function that makes one attempt at an upload: its thumbnail, the whole file, or as
 * many parts as get through. It resolves to {outcome: "confirmed", reply}, CONTINUED, or a failure
 * of sendUploadRequest.
 */
export function createUploadSender({ services, database, transferPriority }) {
  const partSizer = createPartSizer();
  const sha256ById = new Map();

  async function sendThumbnail(upload, { onProgress, ...options }) {
    const result = await sendUploadRequest(services, upload, {
      ...options,
      route: "/media/thumbnails",
      path: upload.thumbnailPath,
      isExpectedReply: (reply) => Boolean(reply.photo),
      onProgress: () => onProgress(upload.storedByteCount / upload.byteCount),
    });
    // A refused or missing thumbnail must not hold its file back.
    if (result.outcome !== "accepted" && result.outcome !== "rejected") return result;
    await updateUpload(database, upload.id, { isThumbnailDone: 1 });
    return CONTINUED;
  }

  function sendWholeFile(upload, options) {
    const request = { route: "/media", path: upload.path, isExpectedReply: isConfirmation };
    return sendUploadRequest(services, upload, { ...options, ...request });
  }

  function sendPart(upload, range, { onProgress, ...options }) {
    const { id, path, byteCount } = upload;
    return sendUploadRequest(services, upload, {
      ...options,
      route: "/media/parts",
      path,
      range,
      async getExtraFields() {
        if (!sha256ById.has(id)) sha256ById.set(id, await services.files.calculateSha256(path));
        return { offset: range.offset, byteCount, sha256: sha256ById.get(id) };
      },
      isExpectedReply: (reply) => isConfirmation(reply) || reply.storedByteCount > range.offset,
      onProgress: (fraction) => onProgress((range.offset + fraction * range.byteCount) / byteCount),
    });
  }

  /** Send the next bytes from offset: as a whole file if it fits one request, or else as a part. */
  async function sendFromOffset(upload, offset, options) {
    const byteCount = Math.min(partSizer.getByteCount(), upload.byteCount - offset);
    const startedAtMs = performance.now();
    const result = await (byteCount === upload.byteCount
      ? sendWholeFile(upload, options)
      : sendPart(upload, { offset, byteCount }, options));

    if (result.outcome === "accepted") {
      partSizer.recordSuccess(byteCount, performance.now() - startedAtMs);
    } else if (SIZE_RELATED_CODES.includes(result.errorCode)) {
      const canShrink = partSizer.recordFailure(byteCount);
      if (canShrink && IMMEDIATE_RETRY_CODES.includes(result.errorCode)) return CONTINUED;
    }
    return result;
  }

  async function sendFile(upload, options) {
    let offset = upload.storedByteCount;
    for (;;) {
      const result = await sendFromOffset(upload, offset, options);
      if (result.outcome === "accepted" && isConfirmation(result.reply)) return result;

      const storedByteCount = result.reply?.storedByteCount;
      if (storedByteCount !== undefined) {
        await updateUpload(database, upload.id, { storedByteCount });
      }
      if (result.outcome !== "accepted") {
        // A 409 resets the offset. Counting it ends an upload that would restart for ever.
        const hasStoredMore = (storedByteCount ?? offset) > upload.storedByteCount;
        return result.outcome === "retryable" && hasStoredMore ? CONTINUED : result;
      }

      offset = storedByteCount;
      await transferPriority.waitForTurn(options.signal);
      if (options.signal.aborted || (await shouldYieldUpload(database, upload))) return CONTINUED;
    }
  }

  async function sendNextRequests(upload, options) {
    // The system's background transfer runs while the app is suspended and cannot chain requests.
    if (options.isBackground) return sendWholeFile(upload, options);
    await transferPriority.waitForTurn(options.signal);
    if (options.signal.aborted) return CONTINUED;
    return upload.thumbnailPath ? sendThumbnail(upload, options) : sendFile(upload, options);
  }

  /** `options` is {headers, signal, isBackground, onProgress(fraction of the file)}. */
  return async function sendUpload(upload, options) {
    const result = await sendNextRequests(upload, options);
    if (result !== CONTINUED) sha256ById.delete(upload.id);
    return result.outcome === "accepted" ? { ...result, outcome: "confirmed" } : result;
  };
}
