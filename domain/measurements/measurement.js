import { LIMITS } from "../../constants/catalog";
import { formatNumber } from "./formatQuantity";
import { resolveDashes } from "./measurementDashes";
import {
  AmbiguityError,
  MeasurementError,
  normalizeMeasurement,
  tokenizeMeasurement,
  UNITS,
} from "./measurementTokens";

const QUANTITY_DIGITS = 4;

// Indexed by dimension.
const KINDS = ["count", "length", "area"];
const KIND_NAMES = ["a count", "a length", "an area"];
const KIND_EXAMPLES = ["6", `42'6"`, "120 x 80"];

const DEFAULT_UNITS = {
  imperial: { area: "sq_ft", length: "ft", count: "each" },
  metric: { area: "sq_m", length: "m", count: "each" },
};

/** Returns "area", "length" or "count". */
export function getUnitKind(unit) {
  return KINDS[UNITS[unit].dimension];
}

/** The unit of `kind` in the user's `units`, "imperial" or "metric". */
export function getDefaultUnit(kind, units) {
  return DEFAULT_UNITS[units][kind];
}

export function convertQuantity(qty, sourceUnit, targetUnit) {
  return qty * (UNITS[sourceUnit].scale / UNITS[targetUnit].scale);
}

/** Gives each of `bareTokens`, which are in the order of `text`, the symbol of `unit`. */
function insertUnit(text, bareTokens, unit) {
  return bareTokens.reduce(
    (result, { remainder }) =>
      result.slice(0, result.length - remainder.length) + unit.symbol + remainder,
    text,
  );
}

// A value is `{amount, dimension, bareTokens, possibleUnits}`, with `amount` in the line's unit
// system. `dimension` counts typed units only: the numbers in `bareTokens` supply a missing one, in
// either of `possibleUnits` if those are set. A `source` is `{text, tokens, lineUnit}`.
function assertDimension(value, dimension, { text }) {
  if (value.dimension === dimension) return;
  if (value.dimension > dimension || value.bareTokens.length === 0) {
    throw new MeasurementError(
      `That is ${KIND_NAMES[value.dimension] ?? "a volume"}. Enter ${KIND_NAMES[dimension]}, such as ${KIND_EXAMPLES[dimension]}.`,
    );
  }
  if (value.possibleUnits) {
    throw new AmbiguityError(
      `One side could be in ${value.possibleUnits.map(({ name }) => name).join(" or ")}.`,
      "unit",
      value.possibleUnits.map((unit) => insertUnit(text, value.bareTokens, unit)),
    );
  }
}

/** The two units that a bare side could have beside one in `unit`, or null if it has only one. */
function findPossibleUnits(unit, targetUnit) {
  // A size often states its unit once, as in 48 x 96" and 1200 x 2400 mm.
  return unit.dimension === 1 && unit !== targetUnit ? [targetUnit, unit] : null;
}

function parseFactor(source) {
  const { tokens, lineUnit } = source;
  const token = tokens.shift();
  if (token === "(") {
    const value = parseSum(source);
    if (tokens.shift() !== ")") throw new MeasurementError("A closing bracket is missing.");
    return value;
  }
  if (token === undefined) throw new MeasurementError("A number is missing at the end.");
  if (token === "-") throw new MeasurementError("Enter a quantity above 0.");
  if (typeof token === "string")
    throw new MeasurementError(`A number is missing before "${token}".`);

  const { amount, unit } = token;
  if (!unit) return { amount, dimension: 0, bareTokens: [token], possibleUnits: null };
  const targetUnit =
    UNITS[getDefaultUnit(KINDS[unit.dimension], lineUnit.isMetric ? "metric" : "imperial")];
  return {
    amount: (amount * unit.scale) / targetUnit.scale,
    dimension: unit.dimension,
    bareTokens: [],
    possibleUnits: findPossibleUnits(unit, targetUnit),
  };
}

function multiplyValues(left, right) {
  return {
    amount: left.amount * right.amount,
    dimension: left.dimension + right.dimension,
    // The last bare factor is a side, and any earlier one a number of pieces.
    bareTokens: right.bareTokens.length > 0 ? right.bareTokens : left.bareTokens,
    possibleUnits: left.possibleUnits ?? right.possibleUnits,
  };
}

function divideValue(dividend, divisor) {
  if (divisor.dimension > 0 || divisor.amount <= 0)
    throw new MeasurementError("Divide by a plain number above 0, such as 2.");
  return { ...dividend, amount: dividend.amount / divisor.amount };
}

function parseProduct(source) {
  const { tokens } = source;
  let product = parseFactor(source);
  while (["x", "/", "("].includes(tokens[0])) {
    // A bracket multiplies without a sign, as in 2(120+80).
    const operator = tokens[0] === "(" ? "x" : tokens.shift();
    product = (operator === "x" ? multiplyValues : divideValue)(product, parseFactor(source));
  }
  return product;
}

function parseSum(source) {
  const { tokens } = source;
  const terms = [parseProduct(source)];
  while (tokens[0] === "+" || tokens[0] === "-") {
    const sign = tokens.shift() === "-" ? -1 : 1;
    const term = parseProduct(source);
    terms.push({ ...term, amount: sign * term.amount });
  }
  const dimension = Math.max(...terms.map((term) => term.dimension));
  terms.forEach((term) => assertDimension(term, dimension, source));
  const isEachTermBare = terms.every((term) => term.bareTokens.length > 0);
  return {
    amount: terms.reduce((sum, term) => sum + term.amount, 0),
    dimension,
    bareTokens: isEachTermBare ? terms.flatMap((term) => term.bareTokens) : [],
    possibleUnits: terms.find((term) => term.possibleUnits)?.possibleUnits,
  };
}

function evaluateQuantity(typedText, kind, lineUnit) {
  const text = resolveDashes(normalizeMeasurement(typedText), lineUnit);
  const tokens = tokenizeMeasurement(text, lineUnit);
  if (tokens.length === 0) throw new MeasurementError("Enter a quantity.");
  const source = { text, tokens, lineUnit };
  const value = parseSum(source);
  if (tokens[0] === ")") throw new MeasurementError("An opening bracket is missing.");
  if (tokens.length > 0) throw new MeasurementError("Put x, + or - between the numbers.");
  assertDimension(value, KINDS.indexOf(kind), source);

  const qty = Number(value.amount.toFixed(QUANTITY_DIGITS));
  if (!(qty > 0)) throw new MeasurementError("Enter a quantity above 0.");
  if (qty > LIMITS.maxQuantity)
    throw new MeasurementError(`Enter at most ${formatNumber(LIMITS.maxQuantity)}.`);
  if (kind === "count" && !Number.isInteger(qty))
    throw new MeasurementError("A count must be a whole number.");
  return qty;
}

/**
 * Returns `{text, qty}` or `{error}` for each way to read `text`. `choices` maps the topic of an
 * AmbiguityError to the index of its alternative, so that one text follows one convention.
 */
function listOutcomes(text, line, choices = {}) {
  try {
    return [{ text, qty: evaluateQuantity(text, line.kind, UNITS[line.unit]) }];
  } catch (error) {
    if (!(error instanceof MeasurementError)) throw error;
    if (!(error instanceof AmbiguityError)) return [{ error: error.message }];
    const indexes = error.topic in choices ? [choices[error.topic]] : [0, 1];
    return indexes
      .flatMap((index) =>
        listOutcomes(error.alternatives[index], line, { ...choices, [error.topic]: index }),
      )
      .map((outcome) => ({ ...outcome, question: error.message }));
  }
}

/**
 * Evaluates a quantity as estimators write it, such as `120'6" x 80` or `96 sq`, for a `line` of
 * `{kind, unit}`. Returns `{qty}` in that unit, or `{error}` with a message for the user. If several
 * readings are valid, `readings` lists them as `{text, qty}`, where `text` has only that reading.
 */
export function parseMeasurement(text, line) {
  const outcomes = listOutcomes(text, line);
  const readings = outcomes
    .filter(({ qty }, index) => qty && outcomes.findIndex((other) => other.qty === qty) === index)
    .map((outcome) => ({ text: outcome.text, qty: outcome.qty }));
  if (readings.length === 0) return { error: outcomes[0].error };
  if (readings.length === 1) return { qty: readings[0].qty };
  return { error: outcomes[0].question, readings };
}
