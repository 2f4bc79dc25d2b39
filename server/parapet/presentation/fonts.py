"""The Inter font files, and the mapping of arbitrary text to the glyphs that they contain."""

import unicodedata
from functools import cache
from pathlib import Path

from reportlab.pdfbase.ttfonts import TTFontFile

FONT_DIRECTORY = Path(__file__).parents[1] / "assets" / "fonts"
REGULAR_FONT = "Inter-Regular"
SEMIBOLD_FONT = "Inter-SemiBold"
BOLD_FONT = "Inter-Bold"


def get_font_path(font_name: str) -> Path:
    return FONT_DIRECTORY / f"{font_name}.ttf"


def to_printable_line(text: str) -> str:
    """Return `text` as one line that Inter can draw.

    A character without a glyph becomes its Unicode name (a symbol or emoji) or its code point,
    in brackets.
    """
    line = " ".join(unicodedata.normalize("NFC", text).split())
    if _get_supported_characters().issuperset(line):
        return line
    return "".join(_replace_unsupported(character) for character in line)


def get_text_width_em(text: str, font_name: str) -> float:
    widths = _get_glyph_widths(font_name)
    return sum(widths.get(ord(character), 0) for character in text) / 1000


@cache
def _get_glyph_widths(font_name: str) -> dict[int, float]:
    return TTFontFile(get_font_path(font_name)).charWidths


@cache
def _get_supported_characters() -> frozenset[str]:
    font = TTFontFile(get_font_path(REGULAR_FONT))
    return frozenset(filter(str.isprintable, map(chr, font.charToGlyph)))


def _replace_unsupported(character: str) -> str:
    if character in _get_supported_characters():
        return character
    name = unicodedata.name(character, "")
    category = unicodedata.category(character)
    # Joiners, direction marks, soft hyphens and variation selectors have no visible form.
    if category == "Cf" or name.startswith("VARIATION SELECTOR"):
        return ""
    return f"[{name.lower()}]" if category == "So" else f"[U+{ord(character):04X}]"
