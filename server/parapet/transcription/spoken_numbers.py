"""Reads spoken numbers: "two hundred and fifty", "two point six", "one and a half"."""

from collections.abc import Sequence
from typing import NamedTuple

SMALL_NUMBERS = {
    word: value
    for value, word in enumerate(
        (
            *("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine"),
            *("ten", "eleven", "twelve", "thirteen", "fourteen"),
            *("fifteen", "sixteen", "seventeen", "eighteen", "nineteen"),
        )
    )
}
TENS = {
    word: 10 * index
    for index, word in enumerate(
        ("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"), start=2
    )
}
DIGITS = {word: value for word, value in SMALL_NUMBERS.items() if value < 10}
SCALES = (("thousand", 1000), ("hundred", 100))


class SpokenNumber(NamedTuple):
    value: float
    word_count: int


def read_number(words: list[str]) -> SpokenNumber | None:
    """Read the number with which words starts, if it does."""
    integer = _read_integer(words, SCALES)
    if integer is None:
        return None
    fraction = _read_fraction(words[integer.word_count :])
    return SpokenNumber(integer.value + fraction.value, integer.word_count + fraction.word_count)


def _read_integer(words: list[str], scales: Sequence[tuple[str, int]]) -> SpokenNumber | None:
    if not scales:
        return _read_below_hundred(words)
    (scale_word, scale), *smaller_scales = scales
    is_article = words[:2] == ["a", scale_word]
    factor = SpokenNumber(1, 1) if is_article else _read_integer(words, smaller_scales)
    if factor is None or words[factor.word_count :][:1] != [scale_word]:
        return factor

    value, word_count = factor.value * scale, factor.word_count + 1
    remainder_index = word_count + (words[word_count:][:1] == ["and"])
    remainder = _read_integer(words[remainder_index:], smaller_scales)
    # "one hundred and two hundred" is a range.
    if remainder is None or words[remainder_index + remainder.word_count :][:1] == [scale_word]:
        return SpokenNumber(value, word_count)
    return SpokenNumber(value + remainder.value, remainder_index + remainder.word_count)


def _read_below_hundred(words: list[str]) -> SpokenNumber | None:
    match words:
        case [tens, digit, *_] if tens in TENS and DIGITS.get(digit):
            return SpokenNumber(TENS[tens] + DIGITS[digit], 2)
        case [word, *_] if word in TENS or word in SMALL_NUMBERS:
            return SpokenNumber((TENS | SMALL_NUMBERS)[word], 1)
    return None


def _read_fraction(words: list[str]) -> SpokenNumber:
    match words:
        case ["and", "a", "half", *_]:
            return SpokenNumber(0.5, 3)
        case ["and", "a", "quarter", *_]:
            return SpokenNumber(0.25, 3)
        case ["point", tenths, hundredths, *_] if tenths in DIGITS and hundredths in DIGITS:
            return SpokenNumber(DIGITS[tenths] / 10 + DIGITS[hundredths] / 100, 3)
        case ["point", tenths, *_] if tenths in DIGITS:
            return SpokenNumber(DIGITS[tenths] / 10, 2)
    return SpokenNumber(0, 0)
