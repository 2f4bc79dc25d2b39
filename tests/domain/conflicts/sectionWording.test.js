import { describeMerge } from "../../../domain/conflicts/describeMerge";
import { mergeRecords } from "../../../domain/conflicts/mergeRecords";
import {
  buildFinding,
  buildInspection,
  buildRoof,
  buildRoofSection,
} from "../../support/factories";

const sections = [buildRoofSection(), buildRoofSection({ name: "Office" })];
const finding = buildFinding();
const base = buildInspection({ findings: [finding] });

function describeQuestions(getFields) {
  const [local, server] = [0, 1].map((index) => ({ ...base, ...getFields(index) }));
  const merge = mergeRecords("reports", {
    baseRecord: base,
    localRecord: local,
    serverRecord: server,
  });
  return describeMerge(merge, { units: "imperial", sections, timesBySide: {} }).questions;
}

test("names the sections that two phones chose for a finding", () => {
  const [question] = describeQuestions((index) => ({
    findings: [{ ...finding, roofSectionId: sections[index].id }],
  }));

  expect(question.title).toBe("Open lap, roof section");
  expect(question.options.map(({ title }) => title).sort()).toEqual([
    "A · Warehouse",
    "B · Office",
  ]);
});

test("names the section that two phones rated differently", () => {
  const [question] = describeQuestions((index) => ({
    sectionRatings: [
      {
        roofSectionId: sections[1].id,
        condition: ["good", "poor"][index],
        remainingLifeYears: null,
      },
    ],
  }));

  expect(question.title).toBe("B · Office, condition");
});

test("gives each of two outlines with its summary", () => {
  const [section] = sections;
  const baseRecord = buildRoof({ sections: [section] });
  const outlines = [section.outline.slice(0, 3), section.outline.slice(1)];
  const [serverRecord, localRecord] = outlines.map((outline) => ({
    ...baseRecord,
    sections: [{ ...section, outline, outlineSource: "walked" }],
  }));
  const merge = mergeRecords("roofs", { baseRecord, localRecord, serverRecord });

  const [question] = describeMerge(merge, { units: "imperial", timesBySide: {} }).questions;

  const title = expect.stringMatching(/^[\d,]+ sq ft · Walked$/);
  expect(question.options).toMatchObject(outlines.map((outline) => ({ title, outline })));
});
