import { produce } from "immer";

import { insertFinding } from "../../../domain/inspections/findings";
import { buildFinding, buildInspection } from "../../support/factories";

const finding = buildFinding({ category: "seam" });

function insertInto(fields) {
  return produce(buildInspection(fields), (inspection) => insertFinding(inspection, finding));
}

test("withdraws No issues from the section of an inserted finding", () => {
  const inspection = insertInto({ noIssueCategories: ["seam", "repair"] });
  expect(inspection.noIssueCategories).toEqual(["repair"]);
});

test("does not insert a finding that the inspection already has", () => {
  expect(insertInto({ findings: [finding] }).findings).toEqual([finding]);
});
