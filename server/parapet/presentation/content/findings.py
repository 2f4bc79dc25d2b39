"""The numbered findings of an inspection."""

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.presentation.content.blocks import Badge, Block, Entry, Paragraph, Photos, Pin
from parapet.presentation.content.common import build_note, build_severity_badge
from parapet.presentation.content.photos import build_dated_photo, build_photo
from parapet.presentation.finding_extent import format_extent
from parapet.presentation.formatting import join_parts
from parapet.presentation.plan.finding_location import describe_landmark_offset, describe_section
from parapet.presentation.report_document import ReportDocument, get_defect_name, get_finding_title

AI_BADGE = Badge("AI suggestion, accepted by the inspector", "ai")


def get_finding_anchor(finding_id: str) -> str:
    return f"finding-{finding_id}"


def build_finding_pin(number: int, finding: JsonObject) -> Pin:
    return Pin(number, finding["severity"] or "low", get_finding_anchor(finding["id"]))


def get_locating_photo_ids(document: ReportDocument, finding: JsonObject) -> list[str]:
    """A defect that was seen again without a new photo stays where its earlier photos are."""
    return finding["photoIds"] or document.get_earlier_photo_ids(finding)


def describe_finding_location(document: ReportDocument, finding: JsonObject) -> str:
    """Return "A · Warehouse · 12 ft east of RTU-3", or as much of that as is known."""
    photos = document.get_photo_records(get_locating_photo_ids(document, finding))
    return join_parts(
        [
            describe_section(document.roof, finding, photos),
            describe_landmark_offset(document.roof, photos, document.units),
        ]
    )


def build_finding_entry(document: ReportDocument, number: int, finding: JsonObject) -> Entry:
    details = [
        LABELS["trend"].get(finding["trend"]),
        # Without a defect name, the category is already the title.
        LABELS["category"][finding["category"]] if get_defect_name(finding) else None,
        format_extent(finding, document.units),
        describe_finding_location(document, finding),
    ]
    blocks: list[Block] = [AI_BADGE] if finding["source"] == "ai_accepted" else []
    blocks += build_note(document, finding["note"], finding["voiceNoteIds"])
    if finding["recommendation"].strip():
        blocks.append(Paragraph(finding["recommendation"], "Recommendation"))
    return Entry(
        pin=build_finding_pin(number, finding),
        title=get_finding_title(finding),
        details=join_parts(details),
        badge=build_severity_badge(finding["severity"]),
        blocks=[*blocks, *_build_finding_photos(document, finding)],
        link=f"{document.link}?finding={finding['id']}",
    )


def _build_finding_photos(document: ReportDocument, finding: JsonObject) -> list[Block]:
    photos = [build_photo(document, key, finding["aiRegion"]) for key in finding["photoIds"]]
    if before_id := document.get_before_photo_id(finding):
        photos.insert(0, build_dated_photo(document, before_id, "Earlier"))
    return [Photos(photos)] if photos else []
