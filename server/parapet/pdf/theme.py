"""Page geometry, colours and paragraph styles. Lengths are in points."""

from reportlab import rl_config
from reportlab.lib.colors import Color, HexColor
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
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


def create_style(
    font_name: str, size: float, leading: float, color: Color = TEXT, **options: object
) -> ParagraphStyle:
    return ParagraphStyle(
        f"{font_name}-{size}",
        fontName=font_name,
        fontSize=size,
        leading=leading,
        textColor=color,
        allowWidows=0,
        **options,
    )


TITLE = create_style(BOLD_FONT, 24, 29)
HEADING = create_style(BOLD_FONT, 15, 19, spaceBefore=22, spaceAfter=9)
SUBHEADING = create_style(SEMIBOLD_FONT, 12, 15)
LEAD = create_style(REGULAR_FONT, 11, 16.5)
BODY = create_style(REGULAR_FONT, 10, 15)
VALUE = create_style(SEMIBOLD_FONT, 10.5, 14.5)
FIGURE = create_style(BOLD_FONT, 20, 25)
CELL = create_style(REGULAR_FONT, 9, 12.5)
STRONG_CELL = create_style(SEMIBOLD_FONT, 9, 12.5)
CAPTION = create_style(REGULAR_FONT, 8, 11.5, SECONDARY_TEXT)
FINE_PRINT = create_style(REGULAR_FONT, 7, 11, SECONDARY_TEXT)
LABEL = create_style(SEMIBOLD_FONT, 8, 12, SECONDARY_TEXT)
