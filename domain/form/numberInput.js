import { LIMITS } from "../../constants/catalog";
import { formatNumber, roundNumber } from "../measurements/formatQuantity";
import {
  MeasurementError,
  normalizeMeasurement,
  parseNumberText,
} from "../measurements/measurementTokens";

const KPH_PER_MPH = 1.609344;

const TEMPERATURE_RULE = { noun: "a temperature", min: LIMITS.minTempC, max: LIMITS.maxTempC };
const WIND_RULE = { noun: "a wind speed", min: 0, max: LIMITS.maxWindKph };

/**
 * `min` and `max` bound the stored value. The typed value is `stored * scale + offset`, and may end
 * in `suffixPattern`. A rule with `minutesPerUnit` also takes a duration, such as 7:30 or 7h 30m.
 */
export const NUMBER_RULES = {
  headcount: {
    noun: "a crew size",
    min: 0,
    max: LIMITS.maxHeadcount,
    isInteger: true,
    suffixPattern: /people$/,
  },
  hours: {
    noun: "hours",
    min: 0,
    max: LIMITS.maxHours,
    minutesPerUnit: 60,
  },
  materialQty: { noun: "a quantity", min: 0, excludesMin: true, max: LIMITS.maxQuantity },
  delayMinutes: {
    noun: "minutes",
    min: 0,
    max: LIMITS.maxDelayMinutes,
    isInteger: true,
    minutesPerUnit: 1,
  },
  wastePercent: {
    noun: "a waste percentage",
    min: 0,
    max: LIMITS.maxWastePercent,
    suffixPattern: /%$/,
  },
  installYear: {
    noun: "a year",
    min: LIMITS.minInstallYear,
    max: LIMITS.maxInstallYear,
    isInteger: true,
    formatBound: String,
  },
  remainingLife: {
    noun: "a remaining life",
    min: 0,
    max: LIMITS.maxRemainingLifeYears,
    suffixPattern: /y(ea)?r?s?\.?$/,
  },
  celsius: { ...TEMPERATURE_RULE, unitLabel: "°C", suffixPattern: /°? ?c?$/ },
  fahrenheit: {
    ...TEMPERATURE_RULE,
    unitLabel: "°F",
    scale: 1.8,
    offset: 32,
    suffixPattern: /°? ?f?$/,
  },
  kph: { ...WIND_RULE, unitLabel: "km/h", suffixPattern: /(km\/h|kph)$/ },
  mph: { ...WIND_RULE, unitLabel: "mph", scale: 1 / KPH_PER_MPH, suffixPattern: /mph$/ },
};

export function convertToTypedValue(storedValue, { scale = 1, offset = 0 }) {
  return roundNumber(storedValue * scale + offset, 4);
}

const CLOCK_PATTERN = /^(\d*):([0-5]\d)(?: ?h(?:ou)?r?s?)?$/;
const DURATION_PATTERN =
  /^(?:([\d.,]+|(?:\d+ )?\d+\/\d+) ?h(?:ou)?r?s?\.?,? ?(?:and )?)?(?:([\d.,]+) ?(m(?:in(?:ute)?s?)?\.?)?)?$/;

/** Returns the minutes of `text`, or null unless it is a clock time or names hours or minutes. */
function parseDuration(text) {
  const [, clockHours, clockMinutes] = text.match(CLOCK_PATTERN) ?? [];
  if (clockMinutes) return clockHours * 60 + Number(clockMinutes);
  const [, hoursText, minutesText, minutesUnit] = text.match(DURATION_PATTERN) ?? [];
  if (!hoursText && !minutesUnit) return null;
  const [hours, minutes] = [hoursText, minutesText].map((part) => parseNumberText(part ?? "0"));
  if (hoursText && minutes >= 60)
    throw new MeasurementError("Minutes after hours must be less than 60.");
  return roundNumber(hours * 60 + minutes, 4);
}

function parseSignedNumber(text, rule, units) {
  if (text.startsWith("-")) return -parseSignedNumber(text.slice(1).trim(), rule, units);
  const minutes = rule.minutesPerUnit ? parseDuration(text) : null;
  if (minutes !== null) return minutes / rule.minutesPerUnit;
  if (!/^([\d.,]*\d[.,]?|(\d+ )?\d+\/\d+)$/.test(text))
    throw new MeasurementError(`Enter ${rule.noun} as a number.`);
  return parseNumberText(text.replace(/,$/, ""), units === "metric");
}

function describeRange(rule) {
  const [min, max] = [rule.min, rule.max].map((bound) =>
    (rule.formatBound ?? formatNumber)(Math.trunc(convertToTypedValue(bound, rule))),
  );
  return rule.excludesMin ? `above ${min}, up to ${max}` : `from ${min} to ${max}`;
}

/** Returns `{value}` to store, which is null for blank `text`, or `{error}` for the user. */
export function parseNumberInput(text, rule, units) {
  if (text.trim() === "") return { value: null };
  const numberText = normalizeMeasurement(text)
    .replace(rule.suffixPattern ?? "", "")
    .trim();
  try {
    const value =
      (parseSignedNumber(numberText, rule, units) - (rule.offset ?? 0)) / (rule.scale ?? 1);
    if (value < rule.min || value > rule.max || (rule.excludesMin && value === rule.min)) {
      return { error: `Enter ${rule.noun} ${describeRange(rule)}.` };
    }
    return rule.isInteger && !Number.isInteger(value)
      ? { error: `Enter ${rule.noun} as a whole number.` }
      : { value };
  } catch (error) {
    if (error instanceof MeasurementError) return { error: error.message };
    throw error;
  }
}
