"""Normalises typed text, and folds it for comparisons that ignore case, accents and punctuation."""

import re
import unicodedata

# Letters that Unicode does not decompose into a base letter and a mark.
PLAIN_LETTERS = {
    "ł": "l",
    "ø": "o",
    "đ": "d",
    "ð": "d",
    "ħ": "h",
    "ı": "i",
    "ς": "σ",
    "ß": "ss",
    "æ": "ae",
    "œ": "oe",
    "þ": "th",
}
# The contents of character classes, valid in Python and in PostgreSQL.
MARKS = "\u0300-\u036f"
APOSTROPHES = "'‘’ʼʻ`´\u00ad\u200b-\u200f\ufeff"  # Invisible characters are dropped with them.
DASHES = "\u2010-\u2015\\-"

_LETTER_TRANSLATION = str.maketrans(PLAIN_LETTERS)
_DROPPED_CHARACTER = re.compile(f"[{MARKS}{APOSTROPHES}]")
_WORD = re.compile(f'[^\\s,;<>"“”{DASHES}]+')


def normalize_line(text: str | None) -> str:
    """Collapse whitespace, and drop the control characters that pasted text can contain."""
    line = " ".join((text or "").split())
    return "".join(character for character in line if unicodedata.category(character) != "Cc")


def normalize_lines(text: str | None) -> str:
    return "\n".join(map(normalize_line, (text or "").strip().splitlines()))


def fold_text(text: str) -> str:
    """Return text in lower case, without accents or apostrophes."""
    letters = _DROPPED_CHARACTER.sub("", unicodedata.normalize("NFD", text).lower())
    return unicodedata.normalize("NFC", letters.translate(_LETTER_TRANSLATION))


def split_search_words(search_text: str) -> list[str]:
    return _WORD.findall(fold_text(search_text).replace(".", ""))


def build_match_key(text: str) -> str:
    """Return a key that is equal for spellings of a name, but not for "Unit 1.5" and "Unit 15"."""
    return " ".join(_WORD.findall(fold_text(text).replace(".", " ")))
