import { addDefaults, omitUnchangedDefaults } from "../../../domain/records/recordDefaults";

const storedInspection = {
  id: "inspection-1",
  reportType: "inspection",
  summary: "Stored",
  findings: [{ id: "finding-1", category: "seam" }],
};

function editInspection(getChanges) {
  const inspection = addDefaults("reports", storedInspection);
  const editedInspection = { ...inspection, ...getChanges(inspection) };
  return omitUnchangedDefaults("reports", editedInspection, storedInspection);
}

describe("addDefaults", () => {
  test("fills the fields that a record and its lines lack", () => {
    expect(addDefaults("reports", storedInspection)).toMatchObject({
      summary: "Stored",
      claimNumber: "",
      findings: [{ id: "finding-1", note: "", photoIds: [] }],
    });
  });

  test("fills the fields that an object field lacks", () => {
    const report = addDefaults("reports", { reportType: "daily_report", weather: { tempC: 4 } });

    expect(report.weather).toMatchObject({ tempC: 4, source: "manual" });
  });

  test("gives each record its own copy of a list", () => {
    addDefaults("reports", storedInspection).photoIds.push("photo-1");

    expect(addDefaults("reports", storedInspection).photoIds).toEqual([]);
  });
});

describe("omitUnchangedDefaults", () => {
  test("keeps only the stored and the edited fields", () => {
    const record = editInspection(({ findings }) => ({
      claimNumber: "C-1",
      findings: [{ ...findings[0], note: "Edited" }],
    }));

    expect(record).toEqual({
      ...storedInspection,
      claimNumber: "C-1",
      findings: [{ id: "finding-1", category: "seam", note: "Edited" }],
    });
  });

  test("keeps a stored field that the edit has cleared", () => {
    expect(editInspection(() => ({ summary: "" }))).toHaveProperty("summary", "");
  });

  test("keeps every field of a new line", () => {
    const finding = { id: "finding-2", note: "", photoIds: [] };

    const record = editInspection(({ findings }) => ({ findings: [finding, ...findings] }));

    expect(record.findings).toEqual([finding, ...storedInspection.findings]);
  });
});
