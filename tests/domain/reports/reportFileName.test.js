import { buildReportFileName } from "../../../domain/reports/reportFileName";

const buildName = (projectName, title) =>
  buildReportFileName({ projectName, title, date: "Jun 15, 2026", extension: "xlsx" });

test("keeps the title and the date after a long project name", () => {
  expect(
    buildName("Saint Bartholomew's Regional Medical Center, East Pavilion", "A/B re-roof"),
  ).toBe("Saint Bartholomew's Regional A B re-roof Jun 15 2026.xlsx");
});

test("fits 255 bytes with the widest characters", () => {
  const text = "🏠".repeat(120);
  expect(Buffer.byteLength(buildName(text, text))).toBeLessThanOrEqual(255);
});
