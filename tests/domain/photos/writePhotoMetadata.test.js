import { readFileSync } from "node:fs";

import { readPhotoMetadata } from "../../../domain/photos/photoMetadata";
import { writePhotoMetadata } from "../../../domain/photos/writePhotoMetadata";
import { buildPhoto } from "../../support/factories";
import { buildUnlocatedPhoto } from "../../support/photoFixtures";

const JPEG_BYTES = new Uint8Array(
  readFileSync(require.resolve("../../../server/tests/samples/photos/split.jpg")),
);

function writeAndRead(photo, timeZone = "America/Chicago") {
  return readPhotoMetadata(writePhotoMetadata(JPEG_BYTES, photo, timeZone));
}

test.each([
  [41.878114, -87.629798],
  [-33.856784, 151.215297],
  [9.99999999, -0.000004],
])("writes the position %f, %f", (lat, lng) => {
  expect(writeAndRead(buildPhoto({ lat, lng, accuracyM: 4.25, headingDeg: 47.5 }))).toMatchObject({
    lat: expect.closeTo(lat, 6),
    lng: expect.closeTo(lng, 6),
    accuracyM: 4.25,
    headingDeg: 47.5,
  });
});

test("writes the capture time in the project's time zone, with its offset", () => {
  expect(writeAndRead(buildPhoto({ takenAt: "2026-06-15T02:30:05.000Z" }))).toMatchObject({
    takenAtLocal: "2026-06-14T21:30:05",
    utcOffset: "-05:00",
  });
});

test("writes the recorded fix, not a moved pin", () => {
  expect(writeAndRead(buildPhoto({ lat: 41, planLat: 42, planLng: -87 })).lat).toBe(41);
});

test("invents no position or time", () => {
  expect(writeAndRead(buildUnlocatedPhoto({ takenAt: null }))).toMatchObject({
    lat: null,
    lng: null,
    takenAtLocal: null,
  });
});

test("leaves the compressed image data unchanged", () => {
  const bytes = writePhotoMetadata(JPEG_BYTES, buildPhoto(), "UTC");

  expect(bytes.slice(-20_000)).toEqual(JPEG_BYTES.slice(-20_000));
});
