/** Encode an ArrayBuffer or a Uint8Array as lowercase hexadecimal digits. */
export function encodeHex(bytes) {
  return Array.from(new Uint8Array(bytes), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
