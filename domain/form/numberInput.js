import { LIMITS } from "../../constants/catalog";
import { formatNumber, roundNumber } from "../measurements/formatQuantity";
import { MeasurementError, parseNumberText } from "../measurements/measurementTokens";

const KPH_PER_MPH = 1.609344;

const TEMPERATURE_RULE = { noun: "a temperature", min: LIMITS.minTempC, max: LIMITS.maxTempC };
const WIND_RULE = { noun: "a wind speed", min: 0, max: LIMITS.maxWindKph };

/**
 * `min` and `max` bound the stored value. The typed value is `stored * scale + offset`, and may end
 * in `suffixPattern`.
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
    acceptsClockTime: true,
    suffixPattern: /h(ou)?r?s?$/,
  },
  materialQty: { noun: "a quantity", min: 0, excludesMin: true, max: LIMITS.maxQuantity },
  delayMinutes: {
    noun: "minutes",
    min: 0,
    max: LIMITS.maxDelayMinutes,
    isInteger: true,
    suffixPattern: /min(ute)?s?$/,
  },
  wastePercent: {
    noun: "a waste percentage",
    min: 0,
    max: LIMITS.maxWastePercent,
    suffixPattern: /%$/,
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

function parseSignedNumber(text, rule, units) {
  if (/^[-−–]/.test(text)) return -parseSignedNumber(text.slice(1).trim(), rule, units);
  const clockTime = rule.acceptsClockTime && text.match(/^(\d+):([0-5]\d)$/);
  if (clockTime) return Number(clockTime[1]) + clockTime[2] / 60;
  if (!/^([\d.,]*\d[.,]?|(\d+ )?\d+\/\d+)$/.test(text))
    throw new MeasurementError(`Enter ${rule.noun} as a number.`);
  return parseNumberText(text.replace(/,$/, ""), units === "metric");
}

function describeRange(rule) {
  const [min, max] = [rule.min, rule.max].map((bound) =>
    formatNumber(Math.trunc(convertToTypedValue(bound, rule))),
  );
  return rule.excludesMin ? `above ${min}, up to ${max}` : `from ${min} to ${max}`;
}

/** Returns `{value}` to store, which is null for blank `text`, or `{error}` for the user. */
export function parseNumberInput(text, rule, units) {
  if (text.trim() === "") return { value: null };
  const numberText = text
    .trim()
    .toLowerCase()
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
