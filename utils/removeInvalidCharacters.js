// A surrogate pair is captured and kept. A lone surrogate is what a length limit leaves of an emoji.
const NUL_OR_SURROGATE = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Copy a JSON value without the invisible characters that the server cannot store. */
export function removeInvalidCharacters(value) {
  const cleanString = (key, item) =>
    typeof item === "string" ? item.replace(NUL_OR_SURROGATE, "$1") : item;
  return JSON.parse(JSON.stringify(value, cleanString));
}
