// Letters that Unicode does not decompose into a base letter and a mark.
const PLAIN_LETTERS = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ς: "σ",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
};

function foldText(text) {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’ʼʻ`´.\u00ad\u200b-\u200f\ufeff]/g, "")
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize("NFC");
}

/**
 * Returns a predicate that is true for a text that contains every word of `searchText`, whatever
 * their case, accents, apostrophes, periods or dashes.
 */
export function createSearchMatcher(searchText) {
  const words = foldText(searchText).match(/[^\s,;<>"“”\u2010-\u2015-]+/g) ?? [];
  return (text) => {
    if (words.length === 0) return true;
    const foldedText = foldText(text).replace(/[\u2010-\u2015-]/g, "");
    return words.every((word) => foldedText.includes(word));
  };
}
