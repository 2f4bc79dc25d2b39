"""Headings, facts, figures and notices that the three PDFs share."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple

from reportlab.platypus import CondPageBreak, Flowable, Spacer

from parapet.catalog import LABELS
from parapet.pdf import theme
from parapet.pdf.graphics import Bookmark, QrLink
from parapet.pdf.tables import build_layout, build_panel
from parapet.pdf.text import Prefix, build_cell_text, build_fitted, build_text
from parapet.presentation.formatting import (
    format_count,
    format_date,
    join_parts,
    to_project_time,
)
from parapet.presentation.report_document import ReportDocument

QR_SIZE = 76
HEADING_HEIGHT = 50


class Figure(NamedTuple):
    label: str
    value: str
    tone: str = "neutral"


def build_heading(title: str, content_height: float = 60) -> list[Flowable]:
    """Start a section, on a new page unless `content_height` points fit under the heading."""
    return [
        CondPageBreak(HEADING_HEIGHT + content_height),
        Bookmark(title, title),
        build_text(title, theme.HEADING),
    ]


def build_facts(facts: Mapping[str, str | None], width: float, column_count: int) -> Flowable:
    """Lay out labelled values in a grid, omitting the empty ones."""
    cells = [
        [build_text(label, theme.CAPTION), build_cell_text(value, theme.VALUE)]
        for label, value in facts.items()
        if value
    ]
    cells += [[]] * (-len(cells) % column_count)
    return build_layout(
        [cells[index : index + column_count] for index in range(0, len(cells), column_count)],
        [width / column_count] * column_count,
        ("RIGHTPADDING", (0, 0), (-2, -1), theme.GUTTER),
        ("TOPPADDING", (0, 1), (-1, -1), 14),
    )


def build_figures(figures: Sequence[Figure]) -> Flowable:
    """Return a strip of large values, sized so that the longest fits its cell."""
    width = theme.CONTENT_WIDTH / len(figures)
    longest_width = max(theme.FIGURE.measure_width(figure.value) for figure in figures)
    font_size = theme.FIGURE.size * min(1, (width - 26) / longest_width)
    cells = [
        [
            build_text(value, theme.FIGURE, color=theme.TONES[tone][0], size=font_size),
            build_text(label, theme.CAPTION),
        ]
        for label, value, tone in figures
    ]
    divider = ("LINEBEFORE", (1, 0), (-1, 0), 1.5, theme.WHITE)
    return build_panel(cells, [width] * len(figures), "neutral", divider)


def build_qr_block(document: ReportDocument) -> list[Flowable]:
    caption = build_text("Open in Parapet", theme.CAPTION, alignment=theme.CENTER)
    return [QrLink(document.link, QR_SIZE), Spacer(0, 8), caption]


def format_submission_date(document: ReportDocument) -> str | None:
    if document.is_draft:
        return None
    return format_date(to_project_time(document.record["submittedAt"], document.time_zone))


def build_title_block(document: ReportDocument, title: str) -> list[Flowable]:
    """Return the opening of a PDF that has no cover page."""
    text_width = theme.CONTENT_WIDTH - QR_SIZE - 2 * theme.GUTTER
    site = join_parts([document.project["name"], document.project["siteAddressLabel"]])
    facts = {
        "Prepared by": document.author_name,
        "Submitted": format_submission_date(document),
        "Version": document.revision_label,
    }
    text = [
        build_text(LABELS["reportType"][document.report_type], theme.VALUE, color=theme.LINK),
        build_text(title, theme.TITLE, space_after=3),
        build_text(site, theme.LEAD, color=theme.SECONDARY_TEXT, space_after=12),
        build_facts(facts, text_width, column_count=3),
    ]
    cells = [build_fitted(text, max_height=300), "", build_qr_block(document)]
    return [
        build_layout([cells], [text_width, 2 * theme.GUTTER, QR_SIZE]),
        Spacer(0, 18),
        *build_notices(document),
    ]


def build_notices(document: ReportDocument) -> list[Flowable]:
    """Return a banner for each reason why this PDF is not the report's final form."""
    notices = {}
    if document.is_draft:
        notices["Draft."] = "This has not been submitted and may still change."
    elif document.view["isBeingRevised"]:
        notices["Being revised."] = (
            f"This is revision {document.view['snapshotNumber']} as it was submitted. "
            "A newer one is in progress."
        )
    if document.pending_photo_count:
        title = f"{format_count(document.pending_photo_count, 'photo')} still uploading."
        notices[title] = "Download this PDF again later for the full set."
    if document.missing_photo_ids:
        title, detail = document.missing_photo_notice
        notices[title] = detail

    color = theme.TONES["medium"][0]
    story: list[Flowable] = []
    for title, detail in notices.items():
        text = build_text(detail, theme.CELL, Prefix(title, color))
        story += [build_panel([text], [theme.CONTENT_WIDTH], "medium"), Spacer(0, 8)]
    return story


def build_note(document: ReportDocument, note: str, voice_note_ids: list[str]) -> list[Flowable]:
    """Return `note`, followed by the transcripts that it does not contain."""
    story = [build_text(note, space_after=8)] if note.strip() else []
    for transcript in document.get_extra_transcripts(voice_note_ids, note):
        story += build_labelled_text("Voice note, transcribed automatically", f"“{transcript}”")
    return story


def build_labelled_text(label: str, text: str) -> list[Flowable]:
    heading = build_text(label, theme.LABEL)
    heading.keepWithNext = True
    return [heading, build_text(text, space_after=8)]
