"""What each type of report says. The PDF and the report page both render `build_content`."""

from dataclasses import replace

from parapet.presentation.content.blocks import Content, Notice
from parapet.presentation.content.common import list_facts
from parapet.presentation.content.daily_report import build_daily_report_content
from parapet.presentation.content.inspection import build_inspection_content
from parapet.presentation.content.photos import build_photo_index
from parapet.presentation.content.repair_report import build_repair_report_content
from parapet.presentation.content.takeoff import build_takeoff_content
from parapet.presentation.formatting import format_count, format_date, to_project_time
from parapet.presentation.report_document import ReportDocument

CONTENT_BUILDERS = {
    "inspection": build_inspection_content,
    "daily_report": build_daily_report_content,
    "takeoff": build_takeoff_content,
    "repair_report": build_repair_report_content,
}


def build_content(document: ReportDocument, has_evidence: bool = True) -> Content:
    """Add what every report has to its type's content: notices, version and photo index."""
    content = CONTENT_BUILDERS[document.report_type](document)
    sections = [*content.sections, *([build_photo_index(document)] if has_evidence else [])]
    version = {"Submitted": _format_submission_date(document), "Version": document.revision_label}
    return replace(
        content,
        facts=[*content.facts, *list_facts(version)],
        notices=[*_build_notices(document), *content.notices],
        sections=[section for section in sections if section.blocks],
    )


def _format_submission_date(document: ReportDocument) -> str | None:
    if document.is_draft:
        return None
    return format_date(to_project_time(document.record["submittedAt"], document.time_zone))


def _build_notices(document: ReportDocument) -> list[Notice]:
    """Return a notice for each reason why this is not the report's final form."""
    notices = []
    if document.is_draft:
        notices.append(Notice("Draft.", "This has not been submitted and may still change."))
    elif document.view["isBeingRevised"]:
        text = (
            f"This is revision {document.view['snapshotNumber']} as it was submitted. "
            "A newer one is in progress."
        )
        notices.append(Notice("Being revised.", text))
    if document.pending_photo_count:
        total = format_count(len(document.photo_numbers), "photo")
        title = f"{document.pending_photo_count:,} of {total} still uploading."
        notices.append(Notice(title, "Open this report's link again later for the full set."))
    if document.missing_photo_ids:
        title = f"{format_count(len(document.missing_photo_ids), 'photo')} missing."
        text = "Lost or damaged on the server. The recorded time and place remain."
        notices.append(Notice(title, text))
    return notices
