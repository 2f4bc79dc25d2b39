import {
  describeFindingSection,
  describeLandmarkOffset,
  findLocatedPhoto,
} from "../../../domain/inspections/findingLocation";
import { describeArea } from "../../../domain/roofPlan/roofSummary";
import {
  areaCases,
  cases,
  defaultFinding,
  defaultPhoto,
  roof,
} from "../../../server/tests/cases/finding-location.json";

test.each(cases)("$name", ({ finding, photos, expected }) => {
  const photosById = new Map(photos.map((photo, index) => [index, { ...defaultPhoto, ...photo }]));
  const photo = findLocatedPhoto([...photosById.keys()], photosById);

  expect({
    section: describeFindingSection({ ...defaultFinding, ...finding }, roof, photo),
    imperial: describeLandmarkOffset(roof, photo, "imperial"),
    metric: describeLandmarkOffset(roof, photo, "metric"),
  }).toEqual(expected);
});

test.each(areaCases)("describes the area of $name sections", ({ sectionIds, expected }) => {
  const sections = roof.sections.filter(({ id }) => sectionIds.includes(id));

  expect({
    imperial: describeArea(sections, "imperial"),
    metric: describeArea(sections, "metric"),
  }).toEqual(expected);
});
