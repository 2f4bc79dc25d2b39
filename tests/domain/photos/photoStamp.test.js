import { getStampLines } from "../../../domain/photos/formatPhoto";
import { cases, defaultPhoto, projectName } from "../../../server/tests/cases/photo-stamp.json";

test.each(cases)("$name", ({ photo, timeZone, expected }) => {
  const lines = getStampLines({ ...defaultPhoto, ...photo }, { name: projectName, timeZone });

  expect(lines).toEqual(expected);
});
