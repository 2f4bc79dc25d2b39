"""The PDF and the report page each say all that the document model holds."""

import dataclasses
from collections import Counter
from typing import get_args

import pytest

from parapet.presentation.content import blocks, build_content
from parapet.presentation.plan.geometry import PlanGeometry
from parapet.report_types import REPORT_TYPES
from parapet.services.reports.documents import load_report_document
from tests.documents.downloads import download_pdf_text, get_ids
from tests.support.factories import (
    build_finding,
    build_repair_item,
    build_section,
    create_browser,
    create_id,
    create_voice_note,
)
from tests.web.support import get_text

# The model's strings that are not for reading.
UNREAD_FIELDS = {"anchor", "id", "link", "media_id", "photo_id", "style", "tone"}


def walk_model(value):
    """Yield value and all the blocks and strings in it."""
    yield value
    if isinstance(value, list | tuple):
        for item in value:
            yield from walk_model(item)
    elif dataclasses.is_dataclass(value) and not isinstance(value, PlanGeometry):
        for field in dataclasses.fields(value):
            # A cover has the picture of a photo whose words come later.
            is_cover_photo = isinstance(value, blocks.Cover) and field.name == "photo"
            if field.name not in UNREAD_FIELDS and not is_cover_photo:
                yield from walk_model(getattr(value, field.name))


def remove_spacing(text):
    return "".join(text.replace("·", " ").split())


@pytest.fixture
def fields_by_report_type(add_photo, submit_report, inspector, project):
    """For each report type, fields that make its content use everything that it can."""
    photo_ids = get_ids(
        add_photo(caption="Gap <2 in & wet", source="library"),
        add_photo(planLat=41.8782, planLng=-87.6293),
    )
    voice_note = create_voice_note(inspector, project)
    voice_note.transcript = "The drain is slow"
    media = {"photoIds": [*photo_ids, create_id()], "voiceNoteIds": get_ids(voice_note)}
    section = build_section(
        membraneType="tpo", warrantyEndDate="2031-06-30", outlineSource="traced"
    )
    earlier_findings = [build_finding(photoIds=get_ids(add_photo())) for _ in range(2)]
    submit_report(findings=earlier_findings, startedAt="2026-01-05T14:00:00.000Z")
    return {
        "inspection": {
            **media,
            "summary": "Serviceable",
            "claimNumber": "CLM-7",
            "lossDate": "2026-04-28",
            "insurerName": "Great Lakes Mutual",
            "noIssueCategories": ["penetration"],
            "roof": {"sections": [section, build_section(name="Dock")]},
            "sectionRatings": [{"roofSectionId": section["id"], "remainingLifeYears": 8}],
            "findings": [
                build_finding(photoIds=photo_ids[1:], qty=6, unit="ft", recommendation="Patch it"),
                build_finding(photoIds=photo_ids, source="ai_accepted", severity="low"),
                build_finding(defectId=earlier_findings[0]["id"], trend="worse"),
            ],
        },
        "daily_report": {
            **media,
            "materials": [{"name": "Primer", "qty": 2, "unit": "pails"}],
            "delays": [{"cause": "weather", "minutes": 90, "note": "Lightning"}],
            "weather": {"summary": "Windy", "tempC": 4, "windKph": 30, "precip": True},
            "isRoofWatertight": False,
        },
        "takeoff": {"photoIds": photo_ids},
        "repair_report": {
            **media,
            "summary": "Hose test passed",
            "items": [build_repair_item(earlier_findings[0], photoIds=photo_ids, note="Welded")],
        },
    }


@pytest.fixture
def load_content(inspector):
    return lambda report: build_content(load_report_document(inspector, report.id, "imperial"))


@pytest.mark.parametrize("report_type", REPORT_TYPES)
def test_pdf_and_page_hold_every_text(
    submit_report, load_content, fields_by_report_type, report_type
):
    report = submit_report(report_type, **fields_by_report_type[report_type])
    values = walk_model(load_content(report))
    expected_counts = Counter(remove_spacing(value) for value in values if isinstance(value, str))

    renderings = {
        "pdf": remove_spacing(download_pdf_text(report)),
        "page": remove_spacing(get_text(create_browser(report.author).get(f"/r/{report.id}"))),
    }

    assert [
        (name, text)
        for name, rendering in renderings.items()
        for text, count in expected_counts.items()
        if rendering.count(text) < count
    ] == []


def test_reports_above_have_every_kind_of_block(submit_report, load_content, fields_by_report_type):
    contents = [
        load_content(submit_report(report_type, **fields))
        for report_type, fields in fields_by_report_type.items()
    ]

    assert set(get_args(blocks.Block | blocks.Cell)) <= set(map(type, walk_model(contents)))
