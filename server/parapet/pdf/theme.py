"""Page geometry, colours and paragraph styles. Lengths are in points."""

from dataclasses import dataclass

from reportlab import rl_config
from reportlab.lib.colors import Color, HexColor
from reportlab.lib.pagesizes import LETTER
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont

from parapet.presentation.fonts import BOLD_FONT, REGULAR_FONT, SEMIBOLD_FONT, get_font_path

# ASCII85 encoding is pure Python and would dominate the time taken to embed photos.
rl_config.useA85 = 0
for _font_name in (REGULAR_FONT, SEMIBOLD_FONT, BOLD_FONT):
    registerFont(TTFont(_font_name, get_font_path(_font_name)))

PAGE_WIDTH, PAGE_HEIGHT = LETTER
MARGIN = 48
TOP_MARGIN = 78
BOTTOM_MARGIN = 60
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
BODY_HEIGHT = PAGE_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN
GUTTER = 12
RADIUS = 6
HAIRLINE = 0.6

WHITE = HexColor("#FFFFFF")
BACKGROUND = HexColor("#F4F6F9")
MUTED = HexColor("#EAEEF4")
BORDER = HexColor("#DCE2EA")
TEXT = HexColor("#16222F")
SECONDARY_TEXT = HexColor("#556374")
NAVY = HexColor("#14263F")
TEXT_ON_NAVY = HexColor("#C0CAD6")
PRIMARY = HexColor("#2563EB")
LINK = HexColor("#1D56D8")
AMBER = HexColor("#FBBF24")

# The foreground and background of each tone. A severity is its own tone.
TONES = {
    "high": (HexColor("#B91C1C"), HexColor("#FDE9E9")),
    "medium": (HexColor("#9A4A06"), HexColor("#FEF0D9")),
    "low": (HexColor("#475569"), MUTED),
    "success": (HexColor("#15733A"), HexColor("#E1F5E8")),
    "ai": (HexColor("#6D28D9"), HexColor("#F0EAFE")),
    "neutral": (TEXT, BACKGROUND),
}

# Alignments, as the fraction of a line's spare width that goes before it.
LEFT, CENTER, RIGHT = 0, 0.5, 1


@dataclass(frozen=True)
class TextStyle:
    font_name: str
    size: float
    leading: float
    color: Color = TEXT
    alignment: float = LEFT
    space_before: float = 0
    space_after: float = 0

    def measure_width(self, text: str) -> float:
        return stringWidth(text, self.font_name, self.size)


TITLE = TextStyle(BOLD_FONT, 24, 29)
HEADING = TextStyle(BOLD_FONT, 15, 19, space_before=22, space_after=9)
SUBHEADING = TextStyle(SEMIBOLD_FONT, 12, 15)
LEAD = TextStyle(REGULAR_FONT, 11, 16.5)
BODY = TextStyle(REGULAR_FONT, 10, 15)
VALUE = TextStyle(SEMIBOLD_FONT, 10.5, 14.5)
FIGURE = TextStyle(BOLD_FONT, 20, 25)
CELL = TextStyle(REGULAR_FONT, 9, 12.5)
STRONG_CELL = TextStyle(SEMIBOLD_FONT, 9, 12.5)
CAPTION = TextStyle(REGULAR_FONT, 8, 11.5, SECONDARY_TEXT)
FINE_PRINT = TextStyle(REGULAR_FONT, 7, 11, SECONDARY_TEXT)
LABEL = TextStyle(SEMIBOLD_FONT, 8, 12, SECONDARY_TEXT)
