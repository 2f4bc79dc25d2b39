"""A report's result at a glance, for the e-mails that announce it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from flask import current_app

from parapet.models import User
from parapet.presentation.content import build_content
from parapet.presentation.content.blocks import Facts, Figure, KeyFigures
from parapet.presentation.formatting import format_date, join_parts
from parapet.presentation.report_document import ReportDocument
from parapet.services.reports.report_view import get_report_view


@dataclass(frozen=True)
class ReportResult:
    title: str
    figures: Sequence[Figure]


def load_report_result(reader: User, report_id: UUID) -> ReportResult:
    """Return the figures that open the report's page and PDF, from its latest snapshot."""
    view = get_report_view(reader, report_id, prefer_snapshot=True)
    document = ReportDocument(view, reader.org.name, current_app.config["PUBLIC_URL"])
    sections = build_content(document, has_evidence=False).sections
    blocks = (block for section in sections for block in section.blocks)
    figures = next((block.figures for block in blocks if isinstance(block, KeyFigures | Facts)), ())
    revision = document.revision_label if view["snapshotNumber"] > 1 else None
    return ReportResult(join_parts([document.title, format_date(document.date), revision]), figures)
