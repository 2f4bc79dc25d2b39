import { LIMITS } from "../../constants/catalog";
import { formatNumber } from "./formatQuantity";
import { MeasurementError, tokenizeMeasurement, UNITS } from "./measurementTokens";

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

// A value is `{amount, dimension, hasBareNumber, ambiguousUnits}`, with `amount` in the line's unit
// system. `dimension` counts typed units only: a bare number supplies whatever dimension is missing.
function assertDimension(value, dimension) {
  if (value.dimension === dimension) return;
  if (value.dimension > dimension || !value.hasBareNumber) {
    throw new MeasurementError(
      `That is ${KIND_NAMES[value.dimension] ?? "a volume"}. Enter ${KIND_NAMES[dimension]}, such as ${KIND_EXAMPLES[dimension]}.`,
    );
  }
  if (value.ambiguousUnits) {
    throw new MeasurementError(
      `One side could be in ${value.ambiguousUnits}. Give both sides a unit.`,
    );
  }
}

/** Names the two units that a bare number beside one in `unit` could have, or returns null. */
function findAmbiguousUnits(unit, targetUnit) {
  if (unit.isMetric !== targetUnit.isMetric) return "feet or metres";
  // A metric size states its unit once, as in 1200 x 2400 mm.
  if (unit === UNITS.mm) return "metres or millimetres";
  return unit === UNITS.cm ? "metres or centimetres" : null;
}

function parseFactor(tokens, lineUnit) {
  const token = tokens.shift();
  if (token === "(") {
    const value = parseSum(tokens, lineUnit);
    if (tokens.shift() !== ")") throw new MeasurementError("A closing bracket is missing.");
    return value;
  }
  if (token === undefined) throw new MeasurementError("A number is missing at the end.");
  if (token === "-") throw new MeasurementError("Enter a quantity above 0.");
  if (typeof token === "string")
    throw new MeasurementError(`A number is missing before "${token}".`);

  const { amount, unit } = token;
  if (!unit) return { amount, dimension: 0, hasBareNumber: true, ambiguousUnits: null };
  const targetUnit =
    UNITS[getDefaultUnit(KINDS[unit.dimension], lineUnit.isMetric ? "metric" : "imperial")];
  return {
    amount: (amount * unit.scale) / targetUnit.scale,
    dimension: unit.dimension,
    hasBareNumber: false,
    ambiguousUnits: findAmbiguousUnits(unit, targetUnit),
  };
}

function parseProduct(tokens, lineUnit) {
  const left = parseFactor(tokens, lineUnit);
  if (tokens[0] !== "x") return left;
  tokens.shift();
  const right = parseProduct(tokens, lineUnit);
  return {
    amount: left.amount * right.amount,
    dimension: left.dimension + right.dimension,
    hasBareNumber: left.hasBareNumber || right.hasBareNumber,
    ambiguousUnits: left.ambiguousUnits ?? right.ambiguousUnits,
  };
}

function parseSum(tokens, lineUnit) {
  const terms = [parseProduct(tokens, lineUnit)];
  while (tokens[0] === "+" || tokens[0] === "-") {
    const sign = tokens.shift() === "-" ? -1 : 1;
    const term = parseProduct(tokens, lineUnit);
    terms.push({ ...term, amount: sign * term.amount });
  }
  const dimension = Math.max(...terms.map((term) => term.dimension));
  terms.forEach((term) => assertDimension(term, dimension));
  return {
    amount: terms.reduce((sum, term) => sum + term.amount, 0),
    dimension,
    hasBareNumber: terms.every((term) => term.hasBareNumber),
    ambiguousUnits: terms.find((term) => term.ambiguousUnits)?.ambiguousUnits,
  };
}

function evaluateQuantity(text, kind, lineUnit) {
  const tokens = tokenizeMeasurement(text, lineUnit);
  if (tokens.length === 0) throw new MeasurementError("Enter a quantity.");
  const value = parseSum(tokens, lineUnit);
  if (tokens[0] === ")") throw new MeasurementError("An opening bracket is missing.");
  if (tokens.length > 0) throw new MeasurementError("Put x, + or - between the numbers.");
  assertDimension(value, KINDS.indexOf(kind));

  const qty = Number(value.amount.toFixed(QUANTITY_DIGITS));
  if (!(qty > 0)) throw new MeasurementError("Enter a quantity above 0.");
  if (qty > LIMITS.maxQuantity)
    throw new MeasurementError(`Enter at most ${formatNumber(LIMITS.maxQuantity)}.`);
  if (kind === "count" && !Number.isInteger(qty))
    throw new MeasurementError("A count must be a whole number.");
  return qty;
}

/**
 * Evaluates a quantity as estimators write it, such as `120'6" x 80` or `96 sq`. Returns `{qty}` in
 * `unit`, or `{error}` with a message for the user.
 */
export function parseMeasurement(text, { kind, unit }) {
  try {
    return { qty: evaluateQuantity(text, kind, UNITS[unit]) };
  } catch (error) {
    if (error instanceof MeasurementError) return { error: error.message };
    throw error;
  }
}
