"""The numbered findings of an inspection."""

from reportlab.platypus import CondPageBreak, Flowable, Spacer

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.pdf import theme
from parapet.pdf.blocks import build_heading, build_labelled_text, build_note
from parapet.pdf.graphics import Badge, Bookmark, Pin
from parapet.pdf.images import ImagePaths
from parapet.pdf.photo_rows import ROW_HEIGHT, build_photo_cell, build_photo_rows
from parapet.pdf.tables import ALL_CELLS, build_layout, build_padding, build_panel
from parapet.pdf.text import build_cell_text, build_text
from parapet.presentation.finding_extent import format_extent
from parapet.presentation.fonts import SEMIBOLD_FONT
from parapet.presentation.formatting import join_parts
from parapet.presentation.report_document import ReportDocument, get_defect_name, get_finding_title

AI_LABEL = "AI suggestion, accepted by the inspector"
HEADER_LINK = theme.TextStyle(SEMIBOLD_FONT, 8, 10, theme.LINK, alignment=theme.RIGHT)
# A finding starts a new page to keep its text with its first photos, unless they are taller.
MAX_UNBROKEN_HEIGHT = 460
MIN_OPENING_HEIGHT = 130
MAX_SIDE_TEXT_HEIGHT = 260
SIDE_TEXT_GAP = 16


def get_severity_tone(finding: JsonObject) -> str:
    return finding["severity"] or "low"


def get_finding_bookmark(number: int) -> str:
    return f"finding-{number}"


def build_severity_badge(finding: JsonObject) -> Badge:
    return Badge(
        LABELS["severity"].get(finding["severity"], "Not rated"), get_severity_tone(finding)
    )


def build_findings(document: ReportDocument, images: ImagePaths) -> list[Flowable]:
    story: list[Flowable] = []
    for number, finding in enumerate(document.findings, start=1):
        text, photo_rows = _build_body(document, images, finding)
        header = _build_header(document, number, finding)
        opening_height = _measure_height([header, *text, *photo_rows[:1]], theme.CONTENT_WIDTH)
        if opening_height > MAX_UNBROKEN_HEIGHT:
            opening_height = MIN_OPENING_HEIGHT
        if number == 1:
            story += build_heading("Findings", opening_height)
        else:
            story.append(CondPageBreak(opening_height))
        outline_title = f"{number}. {get_finding_title(finding)}"
        story += [Bookmark(get_finding_bookmark(number), outline_title, level=1), header]
        story += [*text, *photo_rows]
    return story


def _measure_height(flowables: list[Flowable], width: float) -> float:
    return sum(
        flowable.wrap(width, theme.PAGE_HEIGHT)[1]
        + flowable.getSpaceBefore()
        + flowable.getSpaceAfter()
        for flowable in flowables
    )


def _build_header(document: ReportDocument, number: int, finding: JsonObject) -> Flowable:
    details = [
        # Without a defect name, the category is already the title.
        LABELS["category"][finding["category"]] if get_defect_name(finding) else None,
        finding["roofSection"],
        format_extent(finding, document.units),
    ]
    title = [
        build_text(get_finding_title(finding), theme.SUBHEADING),
        build_cell_text(join_parts(details), theme.CELL, color=theme.SECONDARY_TEXT),
    ]
    link = build_text(
        "Open in Parapet", HEADER_LINK, link=f"{document.link}?finding={finding['id']}"
    )
    badge = build_severity_badge(finding)
    badge_width = badge.width + 20
    header = build_panel(
        [Pin(number, get_severity_tone(finding), 24), title, link, badge],
        [41, theme.CONTENT_WIDTH - 41 - 80 - badge_width, 80, badge_width],
        "neutral",
        *build_padding(0, 6),
        ("VALIGN", *ALL_CELLS, "MIDDLE"),
        ("ALIGN", *ALL_CELLS, "CENTER"),
    )
    header.spaceBefore = 0 if number == 1 else 9
    header.spaceAfter = 9
    return header


def _build_body(
    document: ReportDocument, images: ImagePaths, finding: JsonObject
) -> tuple[list[Flowable], list[Flowable]]:
    """Return the text and the photo rows. Short text joins the row of a single photo."""
    text = _build_description(document, finding)
    photo_ids, region = finding["photoIds"], finding["aiRegion"]
    if len(photo_ids) == 1:
        cell = build_photo_cell(document, images, photo_ids[0], ROW_HEIGHT, region)
        text_width = theme.CONTENT_WIDTH - cell[0].width - SIDE_TEXT_GAP
        if _measure_height(text, text_width) <= MAX_SIDE_TEXT_HEIGHT and text_width > 190:
            widths = [theme.CONTENT_WIDTH - text_width, text_width]
            return [], [build_layout([[cell, text]], widths, ("BOTTOMPADDING", *ALL_CELLS, 9))]
    return text, build_photo_rows(document, images, photo_ids, region)


def _build_description(document: ReportDocument, finding: JsonObject) -> list[Flowable]:
    story = [Badge(AI_LABEL, "ai"), Spacer(0, 7)] if finding["source"] == "ai_accepted" else []
    story += build_note(document, finding["note"], finding["voiceNoteIds"])
    if finding["recommendation"]:
        story += build_labelled_text("Recommendation", finding["recommendation"])
    return story
