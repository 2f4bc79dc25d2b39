import fs from "node:fs";
import path from "node:path";

import { getTakenAt, readPhotoMetadata } from "../../../domain/photos/photoMetadata";
import { createExifJpeg } from "../../support/createExifJpeg";

function addSegments(jpeg, payloads) {
  const segments = payloads.map((payload) => {
    const header = Buffer.of(0xff, 0xe1, 0, 0);
    header.writeUInt16BE(payload.length + 2, 2);
    return Buffer.concat([header, payload]);
  });
  return Buffer.concat([jpeg.subarray(0, -2), ...segments, Buffer.of(0xff, 0xda, 0, 2)]);
}

function readXmp(tags, exifTags = {}) {
  const attributes = Object.entries(tags).map(([name, value]) => `tag:${name}="${value}"`);
  const packet = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:tag="urn:test" ${attributes.join(" ")}/></rdf:RDF></x:xmpmeta>`;
  const payload = Buffer.from(`http://ns.adobe.com/xap/1.0/\0${packet}`);
  return readPhotoMetadata(addSegments(createExifJpeg(exifTags), [payload]));
}

function createFlirJpeg() {
  const container = Buffer.alloc(0x600);
  [100, 0x40, 2].forEach((value, index) => container.writeUInt32BE(value, 0x14 + 4 * index));
  [
    [0x20, 0x100, 0x400],
    [0x2b, 0x500, 0x100],
  ].forEach(([type, offset, length], index) => {
    container.writeUInt16BE(type, 0x40 + 32 * index);
    container.writeUInt32BE(offset, 0x40 + 32 * index + 12);
    container.writeUInt32BE(length, 0x40 + 32 * index + 16);
  });
  container.writeUInt16LE(2, 0x100);
  container.writeUInt32LE(Date.parse("2026-05-16T19:27:36Z") / 1000, 0x100 + 0x384);
  container.writeUInt32LE(1, 0x500);
  container.write("N\0W\0", 0x508);
  container.writeDoubleLE(34.05, 0x510);
  container.writeDoubleLE(118.2, 0x518);
  const chunks = [container.subarray(0, 0x300), container.subarray(0x300)];
  return addSegments(
    createExifJpeg({}),
    chunks.map((chunk, index) =>
      Buffer.concat([Buffer.from("FLIR\0"), Buffer.of(1, index, 1), chunk]),
    ),
  );
}

const GPS_TIME = { GPSTimeStamp: "2026-10-14T12:00:00Z" };
const CREATE_DATE = { CreateDate: "2026-10-15T08:00:00.31-07:00" };

test.each([
  [
    "DateTimeOriginal first",
    { DateTimeOriginal: "2026-10-13T09:30", ...GPS_TIME },
    "2026-10-13T09:30:00.000Z",
  ],
  ["the GPS time next", { ...GPS_TIME, ...CREATE_DATE, Make: "Canon" }, "2026-10-14T12:00:00.000Z"],
  ["CreateDate if a camera is named", { ...CREATE_DATE, Model: "R6" }, "2026-10-15T15:00:00.000Z"],
  ["no CreateDate without a camera", CREATE_DATE, null],
  ["no modification date", { ModifyDate: "2026-10-15T08:00:00", Make: "Canon" }, null],
])("the capture time uses %s", (_name, tags, expected) => {
  expect(getTakenAt(readXmp(tags), "UTC")).toBe(expected);
});

test.each([
  [{ GPSLatitude: "34,3.0N", GPSLongitude: "118,12,0W" }],
  [{ GpsLatitude: "+34.05", GpsLongtitude: "-118.2" }],
])("reads the XMP position %j", (tags) => {
  expect(readXmp(tags)).toMatchObject({ lat: 34.05, lng: -118.2 });
});

test.each([
  [-90.5, -30, 269.5],
  [0, -30, 0],
  [45, -89.9, null],
  [0, 0, null],
])("a gimbal at yaw %d and pitch %d has heading %p", (yaw, pitch, expected) => {
  const tags = { GimbalYawDegree: yaw, GimbalPitchDegree: pitch, GimbalRollDegree: "+0.00" };

  expect(readXmp(tags).headingDeg).toBe(expected);
});

test("keeps the EXIF values of a file whose XMP is malformed", () => {
  expect(readXmp({ Make: '"<' }, { GPSImgDirection: [90, 1] }).headingDeg).toBe(90);
});

test("reads the time and position of a FLIR container in several segments", () => {
  expect(readPhotoMetadata(createFlirJpeg())).toMatchObject({
    lat: 34.05,
    lng: -118.2,
    takenAtLocal: "2026-05-16T19:27:36",
    utcOffset: "+00:00",
  });
});

test("reads no position from a truncated FLIR container", () => {
  expect(readPhotoMetadata(Uint8Array.from(createFlirJpeg().subarray(0, 900))).lat).toBeNull();
});

const sampleDirectory = process.env.SAMPLE_DIRECTORY;

(sampleDirectory ? test : test.skip)("matches expected.json for every sample camera", () => {
  const readSample = (name) => fs.readFileSync(path.join(sampleDirectory, "camera-photos", name));
  const { cases } = JSON.parse(readSample("expected.json"));

  const actual = cases.map(({ file }) => {
    const metadata = readPhotoMetadata(readSample(file));
    const takenAt = getTakenAt(metadata, "UTC")?.replace(".000", "");
    return { ...metadata, file, takenAt, gpsTime: metadata.gpsTime?.replace(".000", "") };
  });

  expect(actual).toMatchObject(cases);
});
