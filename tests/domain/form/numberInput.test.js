import { formatWeather } from "../../../domain/dailyReports/formatWeather";
import { parseMeasurement } from "../../../domain/measurements/measurement";
import {
  convertToTypedValue,
  NUMBER_RULES,
  parseNumberInput,
} from "../../../domain/form/numberInput";
import { cases } from "../../../server/tests/cases/value-ranges.json";

function parseTypedValue(ruleName, value) {
  if (ruleName === "measurement")
    return parseMeasurement(String(value), { kind: "area", unit: "sq_ft" }).qty;
  return parseNumberInput(String(value), NUMBER_RULES[ruleName]).value;
}

const listValues = (outcome) =>
  cases.flatMap((testCase) => testCase[outcome].map((value) => [testCase.rule, value]));

test.each(listValues("accepted"))("accepts the %s %d, as the server does", (ruleName, value) => {
  expect(parseTypedValue(ruleName, value)).toBe(value);
});

test.each(listValues("rejected"))("rejects the %s %d, as the server does", (ruleName, value) => {
  expect(parseTypedValue(ruleName, value)).toBeUndefined();
});

test.each([
  ["7,5", "hours", 7.5],
  ["7:30", "hours", 7.5],
  ["7 1/2", "hours", 7.5],
  [" 8 Hrs ", "hours", 8],
  ["1h 30m", "delayMinutes", 90],
  ["45 mins", "delayMinutes", 45],
  ["10%", "wastePercent", 10],
  ["−4 °F", "fahrenheit", -20],
  ["1,250", "materialQty", 1250],
  ["", "headcount", null],
])("reads %p as %s", (text, ruleName, expected) => {
  expect(parseNumberInput(text, NUMBER_RULES[ruleName], "imperial")).toEqual({ value: expected });
});

test.each([
  ["240", "headcount", "Enter a crew size from 0 to 200."],
  ["200", "fahrenheit", "Enter a temperature from -94 to 158."],
  ["5 °C", "fahrenheit", "Enter a temperature as a number."],
  ["1,250", "materialQty", '"1,250" could be 1250 or 1.250. Type it without the comma.'],
])("names why %p is refused as %s", (text, ruleName, expected) => {
  expect(parseNumberInput(text, NUMBER_RULES[ruleName], "metric")).toEqual({ error: expected });
});

test("every tenth of a degree Fahrenheit reads back unchanged", () => {
  const rule = NUMBER_RULES.fahrenheit;
  const temperatures = Array.from({ length: 2521 }, (_, index) => (index - 940) / 10);
  const results = temperatures.map((temperature) =>
    convertToTypedValue(parseNumberInput(String(temperature), rule).value, rule),
  );
  expect(results.map(String)).toEqual(temperatures.map(String));
});

test.each([
  ["imperial", "Rain · 41 °F · Wind 10 mph · Precipitation"],
  ["metric", "Rain · 5 °C · Wind 16.1 km/h · Precipitation"],
])("shows stored weather in %s units", (units, expected) => {
  expect(formatWeather({ summary: "Rain", tempC: 5, windKph: 16.09344, precip: true }, units)).toBe(
    expected,
  );
});
