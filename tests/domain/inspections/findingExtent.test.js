import { formatExtent } from "../../../domain/inspections/findingExtent";
import { cases } from "../../../server/tests/cases/finding-extent.json";

describe.each(["imperial", "metric"])("%s", (units) => {
  test.each(cases)("$name", ({ finding, expected }) => {
    expect(formatExtent(finding, units) ?? "").toBe(expected[units]);
  });
});
