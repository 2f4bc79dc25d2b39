import { produce } from "immer";

import {
  answerDefect,
  createDefectFinding,
  getDefectAnswer,
  locateFindings,
} from "../../../domain/inspections/earlierDefects";
import { insertFinding } from "../../../domain/inspections/findings";
import { deriveDefects } from "../../../domain/repairs/defects";
import { buildFinding, buildInspection, buildPhoto } from "../../support/factories";

const earlierPhoto = buildPhoto();
const details = { severity: "high", qty: 6, unit: "ft", note: "Wet below" };
const [defect] = deriveDefects([
  buildInspection({ findings: [buildFinding({ ...details, photoIds: [earlierPhoto.id] })] }),
]);

function applyAnswers(answers, inspection = buildInspection()) {
  return produce(inspection, (draft) => {
    for (const [index, answer] of answers.entries())
      answerDefect(draft, createDefectFinding(`finding-${index}`, defect), answer);
  });
}

test("adds a finding with the earlier details and none of the earlier photos", () => {
  expect(applyAnswers(["worse"]).findings).toMatchObject([
    { ...details, defectId: defect.id, trend: "worse", photoIds: [] },
  ]);
});

test("keeps one finding when the answer is repeated or changed", () => {
  expect(applyAnswers(["worse", "worse", "unchanged"]).findings).toMatchObject([
    { id: "finding-0", trend: "unchanged" },
  ]);
});

test.each([
  [["gone", "gone"], "gone", 0, 1],
  [["worse", "gone"], "gone", 0, 1],
  [["gone", "unchanged"], "unchanged", 1, 0],
  [["gone", null], null, 0, 0],
  [["worse", null], null, 0, 0],
])("keeps only the last of the answers %j", (answers, expected, findingCount, resolvedCount) => {
  const inspection = applyAnswers(answers);

  expect(getDefectAnswer(inspection, defect.id)).toBe(expected);
  expect(inspection.findings).toHaveLength(findingCount);
  expect(inspection.resolvedDefectIds).toHaveLength(resolvedCount);
});

test("keeps today's photos when the answer changes to gone", () => {
  const findings = [buildFinding({ defectId: defect.id, photoIds: ["new-photo"] })];
  expect(applyAnswers(["gone"], buildInspection({ findings })).photoIds).toEqual(["new-photo"]);
});

test.each(["gone", "unchanged"])("replaces the answer %s with a restored finding", (answer) => {
  const finding = buildFinding({ defectId: defect.id, trend: "worse" });

  const inspection = produce(applyAnswers([answer]), (draft) => insertFinding(draft, finding));

  expect(inspection).toMatchObject({ findings: [finding], resolvedDefectIds: [] });
});

test("locates a finding without a photo at its defect's earlier one", () => {
  const { findings } = applyAnswers(["unchanged"]);
  const earlierPhotosById = new Map([[earlierPhoto.id, earlierPhoto]]);

  expect(locateFindings(findings, [defect], new Map(), earlierPhotosById)).toMatchObject({
    planFindings: [{ photoIds: [earlierPhoto.id] }],
    planPhotos: [earlierPhoto],
  });
});
