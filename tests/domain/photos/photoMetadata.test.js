import fs from "node:fs";
import path from "node:path";

import { readPhotoMetadata } from "../../../domain/photos/photoMetadata";
import { filterFields } from "../../../utils/filterFields";
import { createExifJpeg } from "../../support/createExifJpeg";

const LOS_ANGELES = {
  GPSLatitudeRef: "N",
  GPSLatitude: [34, 1, 3, 1, 0, 1],
  GPSLongitudeRef: "W",
  GPSLongitude: [118, 1, 12, 1, 0, 1],
};
const NO_METADATA = {
  lat: null,
  lng: null,
  accuracyM: null,
  headingDeg: null,
  takenAtLocal: null,
  utcOffset: null,
  gpsTime: null,
};

const readTags = (tags) => readPhotoMetadata(createExifJpeg(tags));

describe("readPhotoMetadata with generated files", () => {
  test("reads position, accuracy, heading, time and offset", () => {
    const metadata = readTags({
      ...LOS_ANGELES,
      GPSHPositioningError: [47, 10],
      GPSImgDirection: [2415, 10],
      DateTimeOriginal: "2026:10:14 16:45:09",
      OffsetTimeOriginal: "-07:00",
    });

    expect(metadata).toEqual({
      lat: 34.05,
      lng: -118.2,
      accuracyM: 4.7,
      headingDeg: 241.5,
      takenAtLocal: "2026-10-14T16:45:09",
      utcOffset: "-07:00",
      gpsTime: null,
    });
  });

  test("negates a southern latitude", () => {
    expect(readTags({ ...LOS_ANGELES, GPSLatitudeRef: "S" }).lat).toBe(-34.05);
  });

  test.each([1182, -1182])("applies the longitude reference exactly once to %d/10 W", (degrees) => {
    expect(readTags({ ...LOS_ANGELES, GPSLongitude: [degrees, 10, 0, 1, 0, 1] }).lng).toBe(-118.2);
  });

  test("accepts 0/0 in the unused seconds of a coordinate", () => {
    expect(readTags({ ...LOS_ANGELES, GPSLatitude: [34, 1, 3, 1, 0, 0] }).lat).toBe(34.05);
  });

  test("keeps a position on the equator", () => {
    const metadata = readTags({ ...LOS_ANGELES, GPSLatitude: [0, 1, 0, 1, 0, 1] });

    expect(metadata).toMatchObject({ lat: 0, lng: -118.2 });
  });

  test.each([
    ["0,0", [0, 1, 0, 1, 0, 1]],
    ["redacted", [0, 0, 0, 0, 0, 0]],
    ["out-of-range", [91, 1, 0, 1, 0, 1]],
  ])("returns no position for %s coordinates", (_name, coordinate) => {
    const metadata = readTags({
      ...LOS_ANGELES,
      GPSLatitude: coordinate,
      GPSLongitude: coordinate,
      GPSHPositioningError: [5, 1],
    });

    expect(metadata).toEqual(NO_METADATA);
  });

  test("normalises a heading of 360 to 0", () => {
    expect(readTags({ GPSImgDirection: [360, 1] }).headingDeg).toBe(0);
  });

  test.each([
    "0000:00:00 00:00:00",
    "1970:01:01 00:00:00",
    "9999:12:31 23:59:59",
    "2026:02:30 10:00:00",
    "    :  :  ",
  ])("returns no time for %p", (DateTimeOriginal) => {
    expect(readTags({ DateTimeOriginal }).takenAtLocal).toBeNull();
  });

  test("returns no offset for a blank one", () => {
    expect(readTags({ OffsetTimeOriginal: "   :  " }).utcOffset).toBeNull();
  });

  test("reads a view into a larger buffer", () => {
    const buffer = Uint8Array.from([1, 2, 3, ...createExifJpeg(LOS_ANGELES)]);

    expect(readPhotoMetadata(buffer.subarray(3)).lat).toBe(34.05);
  });

  test.each([
    ["an empty file", new Uint8Array()],
    ["text", Uint8Array.from(Buffer.from("This file is not an image."))],
    ["a truncated EXIF block", createExifJpeg(LOS_ANGELES).slice(0, 60)],
  ])("returns no metadata for %s", (_name, bytes) => {
    expect(readPhotoMetadata(bytes)).toEqual(NO_METADATA);
  });
});

const sampleDirectory = process.env.SAMPLE_DIRECTORY;

(sampleDirectory ? describe : describe.skip)("readPhotoMetadata with sample photos", () => {
  test("matches expected.json for every file", () => {
    const readSample = (name) => fs.readFileSync(path.join(sampleDirectory, "photos", name));
    const expected = JSON.parse(readSample("expected.json"));

    const actual = Object.keys(expected).map((name) => {
      // The file lists no GPS times.
      const metadata = filterFields(
        readPhotoMetadata(readSample(name)),
        (key) => key !== "gpsTime",
      );
      return [name, metadata];
    });

    expect(actual.length).toBeGreaterThan(0);
    expect(expected).toMatchObject(Object.fromEntries(actual));
  });
});
