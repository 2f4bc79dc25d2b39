"""PDFs of inspections, daily reports and takeoffs."""

from parapet.pdf.daily_report import build_daily_report_story
from parapet.pdf.images import load_report_images
from parapet.pdf.inspection import build_inspection_story
from parapet.pdf.page import render_story
from parapet.pdf.takeoff import build_takeoff_story
from parapet.presentation.report_document import ReportDocument

STORY_BUILDERS = {
    "inspection": build_inspection_story,
    "daily_report": build_daily_report_story,
    "takeoff": build_takeoff_story,
}


def render_report_pdf(document: ReportDocument) -> bytes:
    """Requires an application context, to locate the photos."""
    story = STORY_BUILDERS[document.report_type](document, load_report_images(document))
    return render_story(document, story, has_cover=document.report_type == "inspection")
