"""The PDF rendering of a report's content."""

from parapet.pdf.blocks import StoryBuilder
from parapet.pdf.cover import CoverPage
from parapet.pdf.images import load_report_images
from parapet.pdf.letterhead import build_disclaimer
from parapet.pdf.opening import build_notices, build_title_block
from parapet.pdf.page import render_story
from parapet.pdf.pagination import protect_openings
from parapet.presentation.content import build_content
from parapet.presentation.report_document import ReportDocument


def render_report_pdf(document: ReportDocument, has_evidence: bool = True) -> bytes:
    """Requires an application context, to locate the photos."""
    content = build_content(document, has_evidence)
    images = load_report_images(document, content)
    story = [
        *(
            [CoverPage(document, content, content.cover, images)]
            if content.cover
            else build_title_block(document, content)
        ),
        *build_notices(content.notices),
        *StoryBuilder(document, images).build_sections(content.sections),
        *build_disclaimer(document.letterhead),
    ]
    return render_story(document, protect_openings(story), has_cover=bool(content.cover))
