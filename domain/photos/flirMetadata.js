// FLIR cameras keep the capture time and position in an FFF container, split over APP1 segments.
// The offsets are those that ExifTool documents for its FLIR tags.
const APP1_MARKER = 0xffe1;
const START_OF_SCAN_MARKER = 0xffda;
const FLIR_SIGNATURE = 0x464c4952;
const SEGMENT_HEADER_BYTE_COUNT = 12;
const DIRECTORY_ENTRY_BYTE_COUNT = 32;
const CAMERA_INFO_TYPE = 0x20;
const GPS_INFO_TYPE = 0x2b;

function joinSegments(view) {
  const chunks = [];
  let offset = 2;
  while (view.getUint8(offset) === 0xff && view.getUint16(offset) !== START_OF_SCAN_MARKER) {
    const endOffset = offset + 2 + view.getUint16(offset + 2);
    if (view.getUint16(offset) === APP1_MARKER && view.getUint32(offset + 4) === FLIR_SIGNATURE) {
      const startOffset = offset + SEGMENT_HEADER_BYTE_COUNT;
      chunks.push(
        new Uint8Array(view.buffer, view.byteOffset + startOffset, endOffset - startOffset),
      );
    }
    offset = endOffset;
  }
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let byteCount = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  }
  return new DataView(bytes.buffer);
}

function findRecord(container, type) {
  // The format's version, from 100 to 199, shows the directory's byte order.
  const isLittleEndian = container.getUint32(0x14) >= 200;
  const readInteger = (offset) => container.getUint32(offset, isLittleEndian);
  for (let index = 0; index < readInteger(0x1c); index += 1) {
    const offset = readInteger(0x18) + index * DIRECTORY_ENTRY_BYTE_COUNT;
    if (container.getUint16(offset, isLittleEndian) === type) {
      return new DataView(container.buffer, readInteger(offset + 12), readInteger(offset + 16));
    }
  }
  return null;
}

function readTakenAt(record) {
  const isLittleEndian = record.getUint16(0, true) === 2;
  return new Date(record.getUint32(0x384, isLittleEndian) * 1000).toISOString();
}

function readPosition(record) {
  // The first field is 1 for a valid fix, in either byte order.
  const isLittleEndian = record.getUint32(0, true) === 1;
  if (record.getUint32(0, isLittleEndian) !== 1) return null;
  const readCoordinate = (offset, referenceOffset, negativeReference) => {
    const value = record.getFloat64(offset, isLittleEndian);
    const reference = String.fromCharCode(record.getUint8(referenceOffset));
    return reference === negativeReference ? -Math.abs(value) : value;
  };
  return { lat: readCoordinate(0x10, 0x08, "S"), lng: readCoordinate(0x18, 0x0a, "W") };
}

/** Read `{takenAt, position}` from the DataView of a FLIR JPEG. Each is absent if not recorded. */
export function readFlirMetadata(view) {
  try {
    const container = joinSegments(view);
    if (container.byteLength === 0) return {};
    const cameraInfo = findRecord(container, CAMERA_INFO_TYPE);
    const gpsInfo = findRecord(container, GPS_INFO_TYPE);
    return {
      takenAt: cameraInfo && readTakenAt(cameraInfo),
      position: gpsInfo && readPosition(gpsInfo),
    };
  } catch (error) {
    // A truncated file has no FLIR metadata; its pixels may still decode.
    if (error.name === "RangeError") return {};
    throw error;
  }
}
