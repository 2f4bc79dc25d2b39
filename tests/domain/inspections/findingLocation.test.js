import {
  describeFindingLocation,
  findLocatedPhoto,
} from "../../../domain/inspections/findingLocation";
import { cases, roof } from "../../../server/tests/cases/finding-location.json";

describe.each(["imperial", "metric"])("%s", (units) => {
  test.each(cases)("$name", ({ hasRoof, finding, photos, expected }) => {
    const photo = findLocatedPhoto([...photos.keys()], new Map(photos.entries()));

    expect(describeFindingLocation(finding, hasRoof ? roof : null, photo, units)).toEqual({
      sectionText: expected.sectionText,
      landmarkText: expected.landmarkText[units],
    });
  });
});
