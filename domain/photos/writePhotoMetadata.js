import piexif from "piexifjs";

import { formatInTimeZone } from "../../utils/formatDate";
import { hasRecordedFix } from "./photoPosition";

const { ExifIFD, GPSIFD, ImageIFD } = piexif;

// OffsetTimeOriginal dates from EXIF 2.31, which piexifjs's tag table predates.
const OFFSET_TIME_ORIGINAL = 0x9011;
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] = { name: "OffsetTimeOriginal", type: "Ascii" };

// Stays below the engine's limit on a call's argument count.
const CHUNK_BYTE_COUNT = 8192;

function toDegreesMinutesSeconds(coordinate) {
  const milliarcseconds = Math.round(Math.abs(coordinate) * 3_600_000);
  return [
    [Math.floor(milliarcseconds / 3_600_000), 1],
    [Math.floor(milliarcseconds / 60_000) % 60, 1],
    [milliarcseconds % 60_000, 1000],
  ];
}

function buildGpsTags({ lat, lng, accuracyM, headingDeg }) {
  return {
    [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
    [GPSIFD.GPSLatitudeRef]: lat < 0 ? "S" : "N",
    [GPSIFD.GPSLatitude]: toDegreesMinutesSeconds(lat),
    [GPSIFD.GPSLongitudeRef]: lng < 0 ? "W" : "E",
    [GPSIFD.GPSLongitude]: toDegreesMinutesSeconds(lng),
    ...(accuracyM != null && { [GPSIFD.GPSHPositioningError]: [Math.round(accuracyM * 100), 100] }),
    ...(headingDeg != null && {
      [GPSIFD.GPSImgDirectionRef]: "T",
      [GPSIFD.GPSImgDirection]: [Math.round(headingDeg * 100) % 36_000, 100],
    }),
  };
}

function buildTimeTags(takenAt, timeZone) {
  return {
    [ExifIFD.ExifVersion]: "0231",
    [ExifIFD.DateTimeOriginal]: formatInTimeZone(takenAt, timeZone, "YYYY:MM:DD HH:mm:ss"),
    [OFFSET_TIME_ORIGINAL]: formatInTimeZone(takenAt, timeZone, "Z"),
  };
}

function toBinaryString(bytes) {
  let text = "";
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    text += String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return text;
}

/** Returns the upright JPEG `bytes` with the recorded position and time of `photo` in its EXIF. */
export function writePhotoMetadata(bytes, photo, timeZone) {
  const exif = piexif.dump({
    "0th": { [ImageIFD.Software]: "Parapet", [ImageIFD.Orientation]: 1 },
    Exif: photo.takenAt ? buildTimeTags(photo.takenAt, timeZone) : {},
    GPS: hasRecordedFix(photo) ? buildGpsTags(photo) : {},
  });
  const jpeg = piexif.insert(exif, toBinaryString(bytes));
  return new Uint8Array(jpeg.length).map((_, index) => jpeg.charCodeAt(index));
}
