import { describeArea, describeSectionArea } from "../../../domain/roofPlan/roofSummary";
import { cases } from "../../../server/tests/cases/section-areas.json";
import { buildRoofSection } from "../../support/factories";
import { buildOutline } from "../../support/roofFixtures";

test.each(cases)("measures sections $name", ({ outlines, expected }) => {
  const sections = outlines.map((corners) => buildRoofSection({ outline: buildOutline(corners) }));

  expect({
    areas: sections.map((section) => parseInt(describeSectionArea(sections, section, "metric"))),
    total: parseInt(describeArea(sections, "metric")),
  }).toEqual(expected);
});
