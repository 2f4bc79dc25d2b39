import { createHash } from "node:crypto";

function buildConflictReply(code, storedByteCount) {
  return { status: 409, body: { error: { code, message: code }, storedByteCount } };
}

/** POST /media/parts in memory. `storeFile(fields, bytes)` returns the reply to a complete file. */
export function createPartStore(storeFile) {
  const bytesById = new Map();

  return {
    expireParts: () => bytesById.clear(),

    handlePart({ body: { offset, byteCount, sha256, ...fields }, file }) {
      const storedBytes = bytesById.get(fields.id) ?? Buffer.alloc(0);
      if (Number(offset) > storedBytes.length) {
        return buildConflictReply("wrong_offset", storedBytes.length);
      }
      const bytes = Buffer.concat([storedBytes, file.bytes.subarray(storedBytes.length - offset)]);
      bytesById.set(fields.id, bytes);
      if (bytes.length < Number(byteCount)) return { body: { storedByteCount: bytes.length } };
      if (createHash("sha256").update(bytes).digest("hex") === sha256) {
        return storeFile(fields, bytes);
      }
      bytesById.delete(fields.id);
      return buildConflictReply("checksum_mismatch", 0);
    },
  };
}
