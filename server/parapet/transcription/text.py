"""Turns the recogniser's lower-case words into text as a roofer would type it."""

import re

from parapet.transcription.spoken_numbers import SpokenNumber, read_number

SPELLINGS = {
    spelling.lower().replace("-", " "): spelling
    for spelling in (
        *("AC", "EPDM", "HVAC", "ISO", "PVC", "RTU", "TPO", "DensDeck", "T-joint", "T-joints"),
        *("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"),
        *("January", "February", "April", "June", "July", "August"),
        *("September", "October", "November", "December", "I", "single-ply"),
    )
}
SPELLING_PATTERN = re.compile(rf"\b({'|'.join(SPELLINGS)})\b")
# After any label but "section", "a" is more likely the article.
LETTER_PATTERN = re.compile(r"\b(section (?=a)|(?:section|area|building|zone|line) (?!a))([a-f])\b")

# A number below 10 is written in digits only before a unit or after a label.
UNIT_PATTERN = re.compile(
    r"foot|feet|inch(es)?|meters?|squares?|linear|mil|percent|degrees|by|o'clock"
    r"|(hour|minute|year|day|roll|pail|gallon|sheet|board|bundle|pallet|tube)s"
)
LABEL_PATTERN = re.compile(r"rtu|unit|drain|number|section|building|zone|phase")
TIME_PREPOSITIONS = ("at", "until", "around", "by", "from")
YEAR_PREPOSITIONS = ("in", "since", "from", "of")
# After other words, "point" may be a noun: "the low point five feet from the drain".
WORDS_BEFORE_DECIMAL_POINT = ("about", "around", "roughly", "only", "under", "over", "is", "of")
# "one fifty feet" is 150 feet, but "two twenty foot sheets" are two sheets.
PLURAL_UNIT_PATTERN = re.compile(r"((square |linear )?feet|squares|degrees)\b")


def format_sentence(words: list[str]) -> str:
    text = " ".join(_convert_numbers(words))
    text = SPELLING_PATTERN.sub(lambda match: SPELLINGS[match[0]], text)
    text = LETTER_PATTERN.sub(lambda match: match[1] + match[2].upper(), text)
    text = re.sub(rf"\bRTU (\d+)\b(?! ({UNIT_PATTERN.pattern})\b)", r"RTU-\1", text)
    return f"{text[0].upper()}{text[1:].removesuffix('.')}."


def _convert_numbers(words: list[str]) -> list[str]:
    tokens = []
    index = 0
    while index < len(words):
        previous_word = words[index - 1] if index else ""
        token, word_count = _convert_first_token(words[index:], previous_word)
        tokens.append(token)
        index += word_count
    return tokens


def _convert_first_token(words: list[str], previous_word: str) -> tuple[str, int]:
    """Return the written form of the start of words, and how many words it replaces."""
    number = _read_number_after(words, previous_word)
    if number is None:
        return words[0], 1
    next_words = words[number.word_count :]
    minutes = read_number(next_words)
    if minutes and previous_word in TIME_PREPOSITIONS and _is_time(number, minutes, next_words):
        return f"{number.value}:{minutes.value}", number.word_count + minutes.word_count
    if _is_year(number, words, previous_word):
        return str(number.value), number.word_count
    is_plain_count = number.word_count == 1 and number.value < 10
    if is_plain_count and not (
        _starts_with_unit(next_words) or LABEL_PATTERN.fullmatch(previous_word)
    ):
        return words[0], 1
    return f"{number.value:,.10g}", number.word_count


def _read_number_after(words: list[str], previous_word: str) -> SpokenNumber | None:
    """Extend read_number to forms that omit "zero" or "hundred", which only the context reveals."""
    if words[0] == "point" and previous_word in WORDS_BEFORE_DECIMAL_POINT:
        decimal = read_number(["zero", *words])
        if decimal and decimal.value:
            return SpokenNumber(decimal.value, decimal.word_count - 1)
    first = read_number(words)
    if first is None or first.value not in range(1, 21):
        return first
    second = read_number(words[1:])
    if second is None or second.value not in range(10, 100):
        return first
    joined = SpokenNumber(100 * first.value + second.value, 1 + second.word_count)
    is_quantity = (
        first.value < 10
        and not LABEL_PATTERN.fullmatch(previous_word)
        and PLURAL_UNIT_PATTERN.match(" ".join(words[joined.word_count :]))
    )
    return joined if is_quantity or _is_year(joined, words, previous_word) else first


def _is_year(number: SpokenNumber, words: list[str], previous_word: str) -> bool:
    return (
        previous_word in YEAR_PREPOSITIONS
        and number.value in range(1900, 2100)
        and not _starts_with_unit(words[number.word_count :])
    )


def _is_time(hours: SpokenNumber, minutes: SpokenNumber, words_after_hours: list[str]) -> bool:
    return (
        hours.value in range(1, 13)
        and minutes.value in range(10, 60)
        and not _starts_with_unit(words_after_hours[minutes.word_count :])
    )


def _starts_with_unit(words: list[str]) -> bool:
    return bool(words and UNIT_PATTERN.fullmatch(words[0]))
