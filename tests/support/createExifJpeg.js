const ASCII = 2;
const SHORT = 3;
const LONG = 4;
const RATIONAL = 5;
const SIGNED_RATIONAL = 10;
const ORIENTATION_TAG = 0x0112;
const EXIF_POINTER_TAG = 0x8769;
const GPS_POINTER_TAG = 0x8825;
const EXIF_TAGS = { DateTimeOriginal: 0x9003, OffsetTimeOriginal: 0x9011 };
const GPS_TAGS = {
  GPSLatitudeRef: 0x01,
  GPSLatitude: 0x02,
  GPSLongitudeRef: 0x03,
  GPSLongitude: 0x04,
  GPSImgDirection: 0x11,
  GPSHPositioningError: 0x1f,
};

/**
 * Builds a JPEG container, without pixels, whose EXIF block holds `tags`. A value is a string or a
 * flat list of numerators and denominators; Orientation is a number.
 */
export function createExifJpeg(tags) {
  const tiffHeader = Buffer.from("4d4d002a00000008", "hex");
  const exifOffset = tiffHeader.length + getDirectorySize(3);
  const exifDirectory = encodeDirectory(selectEntries(tags, EXIF_TAGS), exifOffset);
  const gpsOffset = exifOffset + exifDirectory.length;
  const gpsDirectory = encodeDirectory(selectEntries(tags, GPS_TAGS), gpsOffset);
  const rootDirectory = encodeDirectory(
    [
      { tag: ORIENTATION_TAG, type: SHORT, count: 1, data: Buffer.of(0, tags.Orientation ?? 1) },
      { tag: EXIF_POINTER_TAG, type: LONG, count: 1, data: encodeIntegers([exifOffset]) },
      { tag: GPS_POINTER_TAG, type: LONG, count: 1, data: encodeIntegers([gpsOffset]) },
    ],
    tiffHeader.length,
  );
  const segment = Buffer.concat([
    Buffer.from("\0\0Exif\0\0"),
    tiffHeader,
    rootDirectory,
    exifDirectory,
    gpsDirectory,
  ]);
  segment.writeUInt16BE(segment.length);
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe1, ...segment, 0xff, 0xd9]);
}

function selectEntries(tags, tagIds) {
  return Object.entries(tagIds)
    .filter(([name]) => name in tags)
    .map(([name, tag]) => ({ tag, ...encodeValue(tags[name]) }));
}

function encodeValue(value) {
  if (typeof value === "string") {
    return { type: ASCII, count: value.length + 1, data: Buffer.from(`${value}\0`) };
  }
  const type = value.some((integer) => integer < 0) ? SIGNED_RATIONAL : RATIONAL;
  return { type, count: value.length / 2, data: encodeIntegers(value) };
}

function encodeIntegers(integers) {
  const data = Buffer.alloc(integers.length * 4);
  integers.forEach((integer, index) => data.writeInt32BE(integer, index * 4));
  return data;
}

function getDirectorySize(entryCount) {
  return 2 + entryCount * 12 + 4;
}

// Values of up to 4 bytes are stored in the entry; longer ones follow the directory.
function encodeDirectory(entries, directoryOffset) {
  const directory = Buffer.alloc(getDirectorySize(entries.length));
  const values = [];
  let valueOffset = directoryOffset + directory.length;
  directory.writeUInt16BE(entries.length);
  entries.forEach(({ tag, type, count, data }, index) => {
    const entryOffset = 2 + index * 12;
    directory.writeUInt16BE(tag, entryOffset);
    directory.writeUInt16BE(type, entryOffset + 2);
    directory.writeUInt32BE(count, entryOffset + 4);
    if (data.length <= 4) {
      data.copy(directory, entryOffset + 8);
    } else {
      directory.writeUInt32BE(valueOffset, entryOffset + 8);
      values.push(data);
      valueOffset += data.length;
    }
  });
  return Buffer.concat([directory, ...values]);
}
