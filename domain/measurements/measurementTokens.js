import {
  METERS_PER_FOOT,
  SQUARE_FEET_PER_ROOFING_SQUARE,
  SQUARE_FEET_PER_SQUARE_METER,
} from "../../constants/units";

/** Its message is shown to the user. */
export class MeasurementError extends Error {}

/** Text with two readings. `alternatives` respell it once for each, in a fixed order per `topic`. */
export class AmbiguityError extends MeasurementError {
  constructor(message, topic, alternatives) {
    super(message);
    this.topic = topic;
    this.alternatives = alternatives;
  }
}

// `dimension` is 0 for a count, 1 for a length and 2 for an area; `scale` converts to feet or
// square feet. A longer spelling precedes its prefixes. `name` and `symbol` spell a length unit.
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
    name: "feet",
    symbol: "'",
    dimension: 1,
    scale: 1,
    isMetric: false,
  },
  inch: {
    pattern: '"|inch(?:es)?|in',
    name: "inches",
    symbol: '"',
    dimension: 1,
    scale: 1 / 12,
    isMetric: false,
  },
  yard: {
    pattern: "yards?|yds?",
    name: "yards",
    symbol: " yd",
    dimension: 1,
    scale: 3,
    isMetric: false,
  },
  mm: {
    pattern: "mm",
    name: "millimetres",
    symbol: " mm",
    dimension: 1,
    scale: 0.001 / METERS_PER_FOOT,
    isMetric: true,
  },
  cm: {
    pattern: "cm",
    name: "centimetres",
    symbol: " cm",
    dimension: 1,
    scale: 0.01 / METERS_PER_FOOT,
    isMetric: true,
  },
  m: {
    pattern: "m(?:eters?|etres?)?",
    name: "metres",
    symbol: " m",
    dimension: 1,
    scale: 1 / METERS_PER_FOOT,
    isMetric: true,
  },
  each: { pattern: "each|ea|pieces?|pcs?", dimension: 0, scale: 1, isMetric: false },
};

export const DASH_MESSAGE = "The dash could mean inches or minus.";

const NUMBER_PATTERN = /^ ?((?:\d+[ -])?\d+\/\d+|[\d.,]*\d\.?)/;
const UNIT_MATCHERS = Object.values(UNITS).map((unit) => ({
  unit,
  pattern: new RegExp(`^ ?(?:${unit.pattern})(?:\\.(?!\\d))?(?![a-wyz])`),
}));

export function normalizeMeasurement(text) {
  return text
    .replace(/[¼-¾⅛-⅞]/g, " $&")
    .replace(/²/g, "^2") // NFKC would turn 12² into 122.
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .normalize("NFKC")
    .toLowerCase()
    .replace(/⁄/g, "/")
    .replace(/÷/g, " / ")
    .replace(/[×*]|\bby\b/g, "x")
    .replace(/[−–—]/g, "-")
    .replace(/\s+/g, " ")
    .replace(/(x ?)(\d+)\/(\d+)/g, (match, times, dividend, divisor) =>
      Number(dividend) < Number(divisor) ? match : `${times}${dividend} / ${divisor}`,
    )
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

/** Throws if the mark in `numberText`, which starts `remainder`, could be a decimal point or not. */
function assertSeparatorClear(numberText, unit, remainder, { text, lineUnit }) {
  const [, whole, mark, digits] = numberText.match(/^([1-9]\d{0,2})([.,])(\d{3})$/) ?? [];
  // 2.400 m is a length to the millimetre, but no area is given to three decimals.
  const isMetricArea = (unit ?? (/[x(]/.test(text) ? null : lineUnit)) === UNITS.sq_m;
  if (!(mark === "," ? (unit ?? lineUnit).isMetric : mark && isMetricArea)) return;
  const decimalDigits = digits.endsWith("0") ? digits.replace(/0{1,2}$/, "") : `${digits}0`;
  const before = text.slice(0, text.length - remainder.length);
  throw new AmbiguityError(
    `"${numberText}" could be ${whole}${digits} or ${whole}.${digits}.`,
    "separator",
    [`${whole}${digits}`, `${whole}.${decimalDigits}`].map(
      (spelling) => before + remainder.replace(numberText, spelling),
    ),
  );
}

/** Reads a number and its optional unit from the start of `remainder`, or returns null. */
function readQuantity(remainder, source) {
  const numberMatch = remainder.match(NUMBER_PATTERN);
  if (!numberMatch) return null;
  const afterNumber = remainder.slice(numberMatch[0].length);
  const { unit, pattern } =
    UNIT_MATCHERS.find((matcher) => matcher.pattern.test(afterNumber)) ?? {};
  assertSeparatorClear(numberMatch[1], unit, remainder, source);
  return {
    amount: parseNumberText(numberMatch[1], (unit ?? source.lineUnit).isMetric),
    unit,
    remainder: unit ? afterNumber.replace(pattern, "") : afterNumber,
  };
}

/** Adds the inches that follow `feet`, as in 42'6", 42' 6 and 42'-6". */
function appendInches(feet, source) {
  const [dash] = feet.remainder.match(/^( ?- ?)?/);
  const afterDash = feet.remainder.slice(dash.length);
  const inches = readQuantity(afterDash, source);
  if (!inches || (inches.unit && inches.unit !== UNITS.inch)) return feet;

  if (dash) {
    const isTightDash = dash === "-";
    if (inches.amount >= 12 || (!isTightDash && !inches.unit)) return feet;
    if (!isTightDash || !inches.unit) {
      const feetText = source.text.slice(0, -feet.remainder.length);
      const inchText = afterDash.slice(0, afterDash.length - inches.remainder.length);
      const subtrahend = inches.unit ? `(${inchText})` : inchText;
      throw new AmbiguityError(DASH_MESSAGE, "dash", [
        `${feetText}${afterDash}`,
        `${feetText} - ${subtrahend}${inches.remainder}`,
      ]);
    }
  }
  if (inches.amount >= 12) throw new MeasurementError("Inches after feet must be less than 12.");
  return { ...feet, amount: feet.amount + inches.amount / 12, remainder: inches.remainder };
}

/**
 * Splits the normalized `text` into operators and brackets (strings) and quantities
 * `{amount, unit?, remainder}`, where `remainder` is the text after the quantity.
 */
export function tokenizeMeasurement(text, lineUnit) {
  const source = { text, lineUnit };
  const tokens = [];
  let remainder = text;
  while (remainder !== "") {
    if ("x/+-()".includes(remainder[0])) {
      tokens.push(remainder[0]);
      remainder = remainder.slice(1).trim();
      continue;
    }
    const quantity = readQuantity(remainder, source);
    if (!quantity) {
      throw new MeasurementError(
        `"${remainder.split(" ")[0]}" isn't a number or a unit. Try 42.5 or 42'6".`,
      );
    }
    const token = quantity.unit === UNITS.ft ? appendInches(quantity, source) : quantity;
    tokens.push(token);
    remainder = token.remainder.trim();
  }
  return tokens;
}
