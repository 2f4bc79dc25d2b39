import { getPhotoNumbers } from "../../../domain/reports/reportPhotos";
import { cases } from "../../../server/tests/cases/photo-numbers.json";

test.each(cases)("$name", ({ reportType, record, expected }) => {
  expect(Object.fromEntries(getPhotoNumbers({ reportType, ...record }))).toEqual(expected);
});
