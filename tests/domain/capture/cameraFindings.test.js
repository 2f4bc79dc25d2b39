import {
  collectShots,
  describeRoofPosition,
  getQuickDefectTypeIds,
} from "../../../domain/capture/cameraFindings";
import { buildFinding, buildInspection, buildLandmark, buildRoof } from "../../support/factories";

const roof = buildRoof({ landmarks: [buildLandmark({ label: "RTU-3" })] });

test.each([
  [
    "beside a landmark",
    { lat: 41.8782, lng: -87.62902, accuracyM: 4 },
    "A · Warehouse, near RTU-3",
  ],
  ["far from any landmark", { lat: 41.878, lng: -87.6293, accuracyM: 4 }, "A · Warehouse"],
  ["off the roof", { lat: 41.88, lng: -87.6293, accuracyM: 4 }, ""],
  ["that is approximate", { lat: 41.8782, lng: -87.629, accuracyM: 60 }, ""],
])("describes a fix %s", (_name, fix, expected) => {
  expect(describeRoofPosition(roof, fix)).toBe(expected);
});

test("offers recent defect types first, once each, without unknown ones", () => {
  const ids = getQuickDefectTypeIds(["ponding", "other", "blister"]);

  expect(ids.slice(0, 4)).toEqual(["ponding", "blister", "open_seam", "puncture"]);
});

test("a file that was picked twice joins the finding once", () => {
  const finding = buildFinding();
  const inspection = structuredClone(buildInspection({ photoIds: ["a"], findings: [finding] }));

  collectShots(inspection, finding.id, ["a", "a"]);

  expect(inspection.findings[0].photoIds).toEqual(["a"]);
});
