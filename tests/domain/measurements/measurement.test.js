import { parseMeasurement } from "../../../domain/measurements/measurement";
import { cases } from "../../fixtures/measurement-input.json";

const AREA = { kind: "area", unit: "sq_ft" };
const LENGTH = { kind: "length", unit: "ft" };
const METRIC_AREA = { kind: "area", unit: "sq_m" };
const METRIC_LENGTH = { kind: "length", unit: "m" };

test.each(cases.filter(({ expected }) => expected !== null))(
  "parses $text as $expected $unit",
  ({ text, kind, unit, expected }) => {
    expect(parseMeasurement(text, { kind, unit }).qty).toBeCloseTo(expected, 2);
  },
);

test.each(cases.filter(({ expected }) => expected === null))(
  "rejects $text as a $kind in $unit",
  ({ text, kind, unit }) => {
    expect(parseMeasurement(text, { kind, unit })).toEqual({ error: expect.any(String) });
  },
);

test.each([
  [`120'x80'`, AREA, 9600],
  ["120FT X 80FT", AREA, 9600],
  ["120 by 80", AREA, 9600],
  ["120*80", AREA, 9600],
  ["2 x 10 x 8", AREA, 160],
  ["100 m²", AREA, 1076.39],
  ["9,600 S.F.", AREA, 9600],
  ["1,250.5 sq. ft.", AREA, 1250.5],
  ["12.5 squares", AREA, 1250],
  [`120' x 80' - 10 x 8`, AREA, 9520],
  ["2 x (120 + 80)", LENGTH, 400],
  [`42′ 6½″`, LENGTH, 42.5417],
  [`42'-6-1/2"`, LENGTH, 42.5417],
  [`42' 6''`, LENGTH, 42.5],
  [`42' - 6'`, LENGTH, 36],
  ["42.6", LENGTH, 42.6],
  [" 42\u00a0ft ", LENGTH, 42],
  [".5", LENGTH, 0.5],
  ["1.250,5", METRIC_LENGTH, 1250.5],
  ["0,250", METRIC_LENGTH, 0.25],
  ["450 mm", METRIC_LENGTH, 0.45],
  ["4 x 450 mm", METRIC_LENGTH, 1.8],
  ["1200 mm x 2400 mm", METRIC_AREA, 2.88],
  ["1,250 ft", METRIC_LENGTH, 381],
])("parses the spelling %s", (text, line, expected) => {
  expect(parseMeasurement(text, line)).toEqual({ qty: expected });
});

test.each([
  ["", LENGTH, "Enter a quantity."],
  ["1,250", METRIC_LENGTH, "could be 1250 or 1.250"],
  [`42'-6`, LENGTH, "could mean inches or minus"],
  [`42' - 6"`, LENGTH, "could mean inches or minus"],
  [`42' 14"`, LENGTH, "less than 12"],
  ["10 m x 8", AREA, "feet or metres"],
  ["1200 x 2400 mm", METRIC_AREA, "metres or millimetres"],
  ["60 x 60 cm", METRIC_AREA, "metres or centimetres"],
  ["12²", AREA, "isn't a number or a unit"],
  [`120'`, AREA, "That is a length"],
  [`120' x 80'`, LENGTH, "That is an area"],
  ["120 80", AREA, "between the numbers"],
  ["(120 + 80", LENGTH, "closing bracket"],
  ["120/0", LENGTH, "isn't a fraction"],
  ["1.2.3", LENGTH, "isn't a number"],
  ["4 rolls", LENGTH, `"rolls" isn't a number or a unit`],
  ["999999999999", LENGTH, "at most"],
])("names the cause when %p is refused", (text, line, expectedCause) => {
  expect(parseMeasurement(text, line).error).toContain(expectedCause);
});
