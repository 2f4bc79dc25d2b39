import { readFileSync } from "node:fs";

import { NUMBER_RULES, parseNumberInput } from "../../../domain/form/numberInput";
import { parseMeasurement } from "../../../domain/measurements/measurement";
import { MEASUREMENT_KEY_ROWS } from "../../../domain/measurements/measurementKeys";
import { cases } from "../../fixtures/typed-quantities.json";

function listReadings({ field, text, ...line }) {
  if (field === "hours") return [parseNumberInput(text, NUMBER_RULES.hours).value ?? []].flat();
  const { qty, readings = [] } = parseMeasurement(text, line);
  return qty ? [qty] : readings.map((reading) => reading.qty);
}

const sortNumbers = (numbers) => [...numbers].sort((first, second) => first - second);

test.each(cases)("reads $text in $unit as $readings", (testCase) => {
  expect(sortNumbers(listReadings(testCase))).toEqual(
    sortNumbers(testCase.readings).map((reading) => expect.closeTo(reading, 2)),
  );
});

test.each(cases.filter(({ readings }) => readings.length > 1))(
  "spells each reading of $text so that it has no other",
  (line) => {
    const { readings } = parseMeasurement(line.text, line);
    expect(readings.map(({ text }) => parseMeasurement(text, line))).toEqual(
      readings.map(({ qty }) => ({ qty })),
    );
  },
);

test("the keys and a number pad can type each example in the manual", () => {
  const [table] = readFileSync("docs/using-the-app.md", "utf8").match(/\| You type[^]*?\n\n/);
  const examples = [...table.matchAll(/`(.+?)`/g)].map(([, example]) => example);
  const keyTexts = MEASUREMENT_KEY_ROWS.flat().map(({ text }) => text);
  const removeKeyTexts = (example) =>
    [...keyTexts.filter((text) => text !== " "), " "]
      .reduce((rest, text) => rest.replaceAll(text, ""), example)
      .replace(/[\d.]/g, "");

  expect(new Set(examples.map(removeKeyTexts))).toEqual(new Set([""]));
});
