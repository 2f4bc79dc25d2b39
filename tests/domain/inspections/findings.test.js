import { produce } from "immer";

import {
  buildChecklistRows,
  insertFinding,
  removeFinding,
} from "../../../domain/inspections/findings";
import { buildFinding, buildInspection, buildPhoto } from "../../support/factories";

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

test("keeps the photos of a removed finding in the inspection, each once", () => {
  const [ownId, sharedId] = [buildPhoto().id, buildPhoto().id];
  const findings = [
    buildFinding({ photoIds: [ownId, sharedId] }),
    buildFinding({ photoIds: [sharedId] }),
  ];
  const inspection = produce({ ...buildInspection(), findings }, (draft) =>
    removeFinding(draft, 0),
  );
  expect(inspection.photoIds).toEqual([ownId]);
});

test("gives a section the highest severity of its findings", () => {
  const findings = ["low", "high", null].map((severity) => buildFinding({ severity }));
  const [sectionRow] = buildChecklistRows(buildInspection({ findings }));
  expect(sectionRow).toMatchObject({ category: "seam", highestSeverity: "high" });
});
