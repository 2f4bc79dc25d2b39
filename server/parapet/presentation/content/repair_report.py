"""What a repair report says."""

from parapet.defects.derivation import is_open_defect
from parapet.models import JsonObject
from parapet.presentation.content.blocks import (
    Badge,
    Block,
    Cell,
    Column,
    Content,
    Entry,
    Figure,
    KeyFigures,
    Photos,
    Pin,
    Reference,
    Section,
)
from parapet.presentation.content.common import (
    build_note,
    build_severity_badge,
    build_table,
    list_facts,
)
from parapet.presentation.content.defects import (
    build_defect_pin,
    build_status_badge,
    describe_defect,
)
from parapet.presentation.content.photos import build_dated_photo, build_photos
from parapet.presentation.content.repairs import SEVERITY_ORDER
from parapet.presentation.content.roof import build_plan
from parapet.presentation.formatting import format_date
from parapet.presentation.report_document import ReportDocument, get_finding_title

OVERVIEW_COLUMNS = [Column("No.", 25), Column("Defect"), Column("Status", 110)]
STILL_OPEN_BADGE = Badge("Still open", "high")
LIMITATIONS = (
    "This report records the work that the crew did and the defects that were open at the time of "
    "the visit. A temporary patch or a deferred repair still counts as open. It is not a warranty."
)


def build_repair_report_content(document: ReportDocument) -> Content:
    report, defects = document.record, list(document.defects.values())
    repaired = [defect for defect in defects if not is_open_defect(defect)]
    still_open = sorted(
        filter(is_open_defect, defects), key=lambda defect: SEVERITY_ORDER.index(defect["severity"])
    )
    pins = {_build_pin(document, defect): defect["photoIds"] for defect in defects}
    legend = [*map(build_severity_badge, SEVERITY_ORDER[:-1]), build_status_badge("repaired")]
    rows = [_build_overview_row(document, defect) for defect in [*repaired, *still_open]]
    summary = [
        _build_key_figures(repaired, still_open),
        *build_note(document, report["summary"], report["voiceNoteIds"]),
        *build_table(OVERVIEW_COLUMNS, rows),
    ]
    return Content(
        title=f"{document.date:%A}, {format_date(document.date)}",
        facts=list_facts({"Reported by": document.author_name}),
        limitations=LIMITATIONS,
        sections=[
            Section("Summary", summary),
            Section("Roof plan", build_plan(document, pins, legend, noun="defect")),
            Section("Before and after", _build_items(document)),
            Section("Other photos", build_photos(document, report["photoIds"])),
        ],
    )


def _build_key_figures(repaired: list[JsonObject], still_open: list[JsonObject]) -> KeyFigures:
    high_count = sum(defect["severity"] == "high" for defect in still_open)
    return KeyFigures(
        [
            Figure("Repaired", str(len(repaired)), "success" if repaired else "low"),
            Figure("Still open", str(len(still_open))),
            Figure("Of those, high", str(high_count), "high" if high_count else "low"),
        ]
    )


def _build_pin(document: ReportDocument, defect: JsonObject) -> Pin:
    """Only a defect that the crew worked on has an entry for its pin to lead to."""
    pin = build_defect_pin(defect)
    has_item = any(item["defectId"] == defect["id"] for item in document.repair_items)
    return pin if has_item else Pin(pin.number, pin.tone)


def _build_overview_row(document: ReportDocument, defect: JsonObject) -> list[Cell]:
    pin, status = _build_pin(document, defect), defect["status"]
    return [
        pin,
        Reference(get_finding_title(defect), describe_defect(document, defect), pin.anchor),
        STILL_OPEN_BADGE if status == "open" else build_status_badge(status),
    ]


def _build_items(document: ReportDocument) -> list[Block]:
    blocks: list[Block] = []
    for item in document.repair_items:
        badge = build_status_badge(item["outcome"] or "open")
        evidence = [
            *_build_pair(document, item),
            *build_note(document, item["note"], item["voiceNoteIds"]),
        ]
        if defect := document.defects.get(item["defectId"]):
            title, details = get_finding_title(defect), describe_defect(document, defect)
            link = f"{document.link}?defect={defect['id']}"
            blocks.append(Entry(build_defect_pin(defect), title, details, badge, evidence, link))
        else:
            # No submitted inspection described the defect, so it has neither a name nor a number.
            blocks += [badge, *evidence]
    return blocks


def _build_pair(document: ReportDocument, item: JsonObject) -> list[Block]:
    before_id = document.get_before_photo_id(item)
    after_tone = build_status_badge(item["outcome"] or "open").tone
    photos = [
        *([build_dated_photo(document, before_id, "Before")] if before_id else []),
        *(build_dated_photo(document, key, "After", after_tone) for key in item["photoIds"]),
    ]
    return [Photos(group) for group in (photos[:2], photos[2:]) if group]
