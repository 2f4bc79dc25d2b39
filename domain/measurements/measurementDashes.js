import { AmbiguityError, DASH_MESSAGE } from "./measurementTokens";

// A dash between two whole numbers, the first of which is not the inches of 42'6 or a denominator.
const DASH_PATTERN = /(^|[x+(-] ?)(\d+)-(\d+)(\/\d+)?/g;
// A leading factor below this could be a number of pieces instead of a side.
const MIN_SIDE_LENGTH = 10;

function countTimesSigns(text) {
  return text.split("x").length - 1;
}

/** Returns what the dash of a DASH_PATTERN match can mean: "minus", "fraction" or "inches". */
function getMeanings({ before, number, denominator, after }, lineUnit) {
  // The parts of the surrounding product.
  const left = before.split(/[+(-]/).at(-1);
  const [right] = after.split(/[+)-]/);
  const isMultiplied = /^ ?x/.test(right);

  if (denominator) {
    // The 1/2 of 120x80-1/2x30x40 starts a triangle: as 80 1/2, the area would have four sides.
    const factorCount = countTimesSigns(left + right) + 1;
    const excessCount = factorCount - Math.max(lineUnit.dimension, 1);
    if (!isMultiplied || excessCount <= 0) return ["fraction"];
    return excessCount === 1 ? ["fraction", "minus"] : ["minus"];
  }

  const isInFeet = !lineUnit.isMetric && lineUnit.dimension > 0;
  const couldBeInches = Number(number) < 12 && /^( \d+\/\d+)? ?($|x|"|in)/.test(right);
  // In 120x80-4x8, unspaced like the rest, the dash separates two rectangles.
  const isBetweenProducts =
    /\dx$/.test(left) && right.startsWith("x") && parseFloat(left) >= MIN_SIDE_LENGTH;
  return isInFeet && couldBeInches && !isBetweenProducts ? ["inches", "minus"] : ["minus"];
}

/**
 * Respells each unspaced dash between bare numbers of the normalized `text` by its meaning. Throws
 * an AmbiguityError at the first that has two.
 */
export function resolveDashes(text, lineUnit) {
  for (const match of text.matchAll(DASH_PATTERN)) {
    const [matchedText, operator, whole, number, denominator = ""] = match;
    const before = text.slice(0, match.index) + operator;
    const after = text.slice(match.index + matchedText.length);
    // The 6-1/2 of 42'-6-1/2" is the inches of a length.
    if (/['t]-$/.test(before) && denominator) continue;

    const separators = { minus: " - ", fraction: " ", inches: "'" };
    const meanings = getMeanings({ before, number, denominator, after }, lineUnit);
    const spellings = meanings.map(
      (meaning) => `${before}${whole}${separators[meaning]}${number}${denominator}${after}`,
    );
    if (spellings.length === 1) return resolveDashes(spellings[0], lineUnit);
    throw denominator
      ? new AmbiguityError("The dash could mean a fraction or minus.", "fraction", spellings)
      : new AmbiguityError(DASH_MESSAGE, "dash", spellings);
  }
  return text;
}
