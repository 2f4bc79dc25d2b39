"""Repair reports, and what an inspection says about earlier visits."""

import zipfile

import pytest

from tests.documents.downloads import download_file, download_pdf_text, get_ids
from tests.support.factories import build_finding, build_repair_item, create_browser
from tests.web.support import get_text

JUNE = "2026-06-01T14:00:00.000Z"


@pytest.fixture
def findings(submit_report, add_photo):
    defect_types = ("tear_or_split", "open_seam", "blocked_drainage", "corrosion", "blister")
    findings = [
        build_finding(defectType=defect_type, photoIds=get_ids(add_photo()))
        for defect_type in defect_types
    ]
    submit_report(findings=findings)
    return findings


@pytest.fixture
def repair(findings, submit_report, add_photo):
    after_ids = get_ids(add_photo(takenAt="2026-05-11T18:10:00.000Z"))
    item = build_repair_item(findings[0], photoIds=after_ids, note="Cut out and patched.")
    return submit_report("repair_report", items=[item])


def get_page_text(user, report, query=""):
    return get_text(create_browser(user).get(f"/r/{report.id}{query}"))


def assert_in_order(text, *parts):
    for part in parts:
        assert part in text
        text = text.partition(part)[2]


def test_repair_pdf_has_the_outcome_then_the_plan_then_the_pairs(repair, viewer):
    assert_in_order(
        download_pdf_text(repair, viewer),
        *("Split or tear", "Repaired", "Open lap", "Still open", "Roof plan", "Before and after"),
        *("Before · May 4, 2026", "After · May 11, 2026", "Cut out and patched."),
    )


def test_repair_page_has_the_pair(repair, viewer):
    assert_in_order(get_page_text(viewer, repair), "Before · May 4, 2026", "After · May 11, 2026")


def test_repair_archive_has_only_the_pair(repair, viewer):
    content = download_file(viewer, f"/reports/{repair.id}/photos.zip")

    assert zipfile.ZipFile(content).namelist() == [
        "photos.csv",
        "0001-defect-1-split-or-tear-after.jpg",
        "0002-defect-1-split-or-tear-before.jpg",
    ]


def test_draft_repair_pdf_shows_its_defects(findings, submit_report):
    draft = submit_report(
        "repair_report", is_submitted=False, items=[build_repair_item(findings[0])]
    )

    assert "Split or tear" in download_pdf_text(draft)


def test_repair_of_an_unknown_defect_keeps_its_note(submit_report):
    item = build_repair_item(build_finding(), note="Resealed the boot.")

    assert "Resealed the boot." in download_pdf_text(submit_report("repair_report", items=[item]))


def test_inspection_says_what_changed(findings, repair, submit_report):
    inspection = submit_report(
        startedAt=JUNE,
        findings=[
            build_finding(defectId=findings[1]["id"], trend="worse"),
            build_finding(defectId=findings[2]["id"], defectType="blocked_drainage"),
            build_finding(defectType="puncture"),
        ],
        resolvedDefectIds=[findings[3]["id"]],
    )

    assert_in_order(
        download_pdf_text(inspection),
        *("Since the last visit", "Puncture", "New", "Open lap", "Worse"),
        *("Blocked drain", "Unchanged", "Split or tear", "Repaired", "Rust", "Gone"),
        *("Blisters", "Not checked", "Earlier · May 4, 2026"),
    )


def test_first_inspection_has_no_comparison(submit_report):
    assert "Since the last visit" not in download_pdf_text(
        submit_report(findings=[build_finding()])
    )


def test_inspection_names_the_loss_and_the_insurer(submit_report):
    text = download_pdf_text(submit_report(lossDate="2026-04-28", insurerName="Great Lakes Mutual"))

    assert "Apr 28, 2026" in text
    assert "Great Lakes Mutual" in text


def test_quantities_omit_sound_repairs(submit_report):
    sound_repair = build_finding(defectType="sound_repair", qty=2, unit="each")

    assert "Repair quantities" not in download_pdf_text(submit_report(findings=[sound_repair]))


@pytest.mark.parametrize("defect_type", ["other", None])
def test_quantities_keep_unnamed_findings_apart(submit_report, defect_type):
    findings = [build_finding(defectType=defect_type, qty=qty, unit="ft") for qty in (4, 7)]

    quantities = download_pdf_text(submit_report(findings=findings)).partition("Repair quantities")[
        2
    ]

    assert_in_order(quantities, "4 ft", "7 ft")


def test_defect_link_shows_the_history(findings, repair, viewer):
    assert_in_order(
        get_page_text(viewer, repair, f"?defect={findings[0]['id']}"),
        *("This defect today", "May 11, 2026", "Repaired", "May 4, 2026", "Found"),
    )


def test_link_to_a_removed_defect_says_so(repair, viewer):
    text = get_page_text(viewer, repair, f"?defect={build_finding()['id']}")

    assert "The defect that was shared is no longer in any report." in text
