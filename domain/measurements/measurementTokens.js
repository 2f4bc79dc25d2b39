import {
  METERS_PER_FOOT,
  SQUARE_FEET_PER_ROOFING_SQUARE,
  SQUARE_FEET_PER_SQUARE_METER,
} from "../../constants/units";

/** Its message is shown to the user. */
export class MeasurementError extends Error {}

// `dimension` is 0 for a count, 1 for a length and 2 for an area; `scale` converts to feet or
// square feet. A longer spelling precedes its prefixes.
export const UNITS = {
  sq_ft: {
    pattern: "sq(?:uare)?\\.? ?(?:feet|foot|ft)|s\\.?f|ft\\^?2",
    dimension: 2,
    scale: 1,
    isMetric: false,
  },
  sq_m: {
    pattern: "sq(?:uare)?\\.? ?m(?:eters?|etres?)?|m\\^?2",
    dimension: 2,
    scale: SQUARE_FEET_PER_SQUARE_METER,
    isMetric: true,
  },
  square: {
    pattern: "squares?|sqs?",
    dimension: 2,
    scale: SQUARE_FEET_PER_ROOFING_SQUARE,
    isMetric: false,
  },
  ft: {
    pattern: "'|(?:lin(?:ear|eal)?\\.? ?)?(?:feet|foot|ft)|l\\.?f",
    dimension: 1,
    scale: 1,
    isMetric: false,
  },
  inch: { pattern: '"|inch(?:es)?|in', dimension: 1, scale: 1 / 12, isMetric: false },
  yard: { pattern: "yards?|yds?", dimension: 1, scale: 3, isMetric: false },
  mm: { pattern: "mm", dimension: 1, scale: 0.001 / METERS_PER_FOOT, isMetric: true },
  cm: { pattern: "cm", dimension: 1, scale: 0.01 / METERS_PER_FOOT, isMetric: true },
  m: { pattern: "m(?:eters?|etres?)?", dimension: 1, scale: 1 / METERS_PER_FOOT, isMetric: true },
  each: { pattern: "each|ea|pieces?|pcs?", dimension: 0, scale: 1, isMetric: false },
};

const NUMBER_PATTERN = /^ ?((?:\d+[ -])?\d+\/\d+|[\d.,]*\d\.?)/;
const UNIT_MATCHERS = Object.values(UNITS).map((unit) => ({
  unit,
  pattern: new RegExp(`^ ?(?:${unit.pattern})(?:\\.(?!\\d))?(?![a-wyz])`),
}));

function normalizeText(text) {
  return text
    .replace(/[¼-¾⅛-⅞]/g, " $&")
    .replace(/²/g, "^2") // NFKC would turn 12² into 122.
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .normalize("NFKC")
    .toLowerCase()
    .replace(/⁄/g, "/")
    .replace(/[×*]|\bby\b/g, "x")
    .replace(/[−–—]/g, "-")
    .replace(/\s+/g, " ")
    .trim();
}

function parseFraction(text) {
  const [denominator, numerator, wholePart = 0] = text.split(/[ /-]/).map(Number).reverse();
  if (numerator >= denominator) {
    throw new MeasurementError(`"${text}" isn't a fraction like 6 1/2. Type the result instead.`);
  }
  return wholePart + numerator / denominator;
}

/** Parses an unsigned number. With `isMetric`, a comma before three digits is ambiguous. */
export function parseNumberText(text, isMetric) {
  if (text.includes("/")) return parseFraction(text);
  if (/^(\d+\.?\d*|\.\d+)$/.test(text)) return Number(text);
  if (/^(\d*,\d{1,2}|0?,\d+)$/.test(text)) return Number(text.replace(",", "."));
  if (/^\d{1,3}(\.\d{3})+,\d+$/.test(text))
    return Number(text.replace(/\./g, "").replace(",", "."));
  if (isMetric && /^\d+,\d{3}$/.test(text)) {
    throw new MeasurementError(
      `"${text}" could be ${text.replace(",", "")} or ${text.replace(",", ".")}. Type it without the comma.`,
    );
  }
  if (/^\d{1,3}(,\d{3})+(\.\d*)?$/.test(text)) return Number(text.replace(/,/g, ""));
  throw new MeasurementError(`"${text}" isn't a number. Check its commas and points.`);
}

/** Reads a number and its optional unit from the start of `text`, or returns null. */
function readQuantity(text, lineUnit) {
  const numberMatch = text.match(NUMBER_PATTERN);
  if (!numberMatch) return null;
  const afterNumber = text.slice(numberMatch[0].length);
  const { unit, pattern } =
    UNIT_MATCHERS.find((matcher) => matcher.pattern.test(afterNumber)) ?? {};
  return {
    amount: parseNumberText(numberMatch[1], (unit ?? lineUnit).isMetric),
    unit,
    remainder: unit ? afterNumber.replace(pattern, "") : afterNumber,
  };
}

/** Adds the inches that follow `feet`, as in 42'6", 42' 6 and 42'-6". */
function appendInches(feet, lineUnit) {
  const [dash] = feet.remainder.match(/^( ?- ?)?/);
  const inches = readQuantity(feet.remainder.slice(dash.length), lineUnit);
  if (!inches || (inches.unit && inches.unit !== UNITS.inch)) return feet;

  if (dash) {
    const isTightDash = dash === "-";
    if (inches.amount >= 12 || (!isTightDash && !inches.unit)) return feet;
    if (!isTightDash || !inches.unit) {
      throw new MeasurementError(
        `The dash could mean inches or minus. Type 42'6" for inches, or 42' - 6' to subtract.`,
      );
    }
  }
  if (inches.amount >= 12) throw new MeasurementError("Inches after feet must be less than 12.");
  return { ...feet, amount: feet.amount + inches.amount / 12, remainder: inches.remainder };
}

/** Splits `text` into operators and brackets (strings) and `{amount, unit?}` quantities. */
export function tokenizeMeasurement(text, lineUnit) {
  const tokens = [];
  let remainder = normalizeText(text);
  while (remainder !== "") {
    if ("x+-()".includes(remainder[0])) {
      tokens.push(remainder[0]);
      remainder = remainder.slice(1).trim();
      continue;
    }
    const quantity = readQuantity(remainder, lineUnit);
    if (!quantity) {
      throw new MeasurementError(
        `"${remainder.split(" ")[0]}" isn't a number or a unit. Try 42.5 or 42'6".`,
      );
    }
    const token = quantity.unit === UNITS.ft ? appendInches(quantity, lineUnit) : quantity;
    tokens.push(token);
    remainder = token.remainder.trim();
  }
  return tokens;
}
