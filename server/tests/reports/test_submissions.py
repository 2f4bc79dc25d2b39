from functools import partial

import pytest
from sqlalchemy import select

from parapet.models import AdminAction, Report, db
from parapet.report_types import REPORT_TYPES
from parapet.services.sync.serialization import serialize_photo, serialize_report
from tests.support.assertions import assert_error
from tests.support.cases import load_case_table
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_finding,
    build_photo,
    build_report,
    create_id,
    create_photo,
    create_report,
    create_voice_note,
    sign_in,
    update_report,
)
from tests.support.files import build_image

SUBMITTED_AT = "2026-05-04T15:00:00.000Z"
SUBMISSION_CASES = load_case_table("submission-rules")["cases"]


def push_report(report, **fields):
    record_key = REPORT_TYPES[report.report_type].record_key
    return sign_in(report.author).push(**{record_key: serialize_report(report) | fields})


def reopen_report(user, report, **body):
    return sign_in(user).post(f"/reports/{report.id}/reopen", json=body)


@pytest.mark.parametrize(
    ("report_type", "expected_state"),
    [("inspection", "locked"), ("daily_report", "submitted"), ("takeoff", "final")],
)
def test_submission_stores_first_snapshot(project, inspector, report_type, expected_state):
    report = create_report(inspector, project, report_type, is_submitted=True)

    assert (report.state, report.snapshot_number) == (expected_state, 1)
    assert report.submitted_at is not None


def test_offline_submission_keeps_its_time(project, inspector):
    report = create_report(inspector, project, is_submitted=True, submittedAt=SUBMITTED_AT)

    assert serialize_report(report)["submittedAt"] == SUBMITTED_AT


def test_inspection_locks_when_last_file_arrives(project, inspector):
    photo = create_photo(inspector, project, is_uploaded=False)
    voice_note_id = create_id()
    finding = build_finding(photoIds=[str(photo.id)], voiceNoteIds=[voice_note_id])
    report = create_report(inspector, project, is_submitted=True, findings=[finding])

    sign_in(inspector).upload(serialize_photo(photo), build_image())
    assert report.state == "submitted"

    create_voice_note(inspector, project, id=voice_note_id)
    assert (report.state, report.rev) == ("locked", 1)


def test_inspection_locks_when_submission_and_files_arrive_concurrently(project, inspector):
    photos = [build_photo(project) for _ in range(4)]
    record = build_report(project, state="submitted", photoIds=[photo["id"] for photo in photos])

    run_concurrently(
        partial(sign_in(inspector).push, inspection=record),
        *[partial(sign_in(inspector).upload, photo, build_image()) for photo in photos],
    )

    assert db.session.scalar(select(Report.state)) == "locked"


def test_late_file_does_not_lock_reopened_inspection(project, inspector, admin):
    photo_id = create_id()
    report = create_report(inspector, project, is_submitted=True, photoIds=[photo_id])
    reopen_report(admin, report)

    create_photo(inspector, project, id=photo_id)

    assert report.state == "draft"


@pytest.mark.parametrize("report_type", REPORT_TYPES)
def test_submitted_report_cannot_be_edited(project, admin, report_type):
    report = create_report(admin, project, report_type, is_submitted=True)

    response = push_report(report, state="draft")

    assert_error(response, 409, "report_locked")
    assert response.json[REPORT_TYPES[report_type].record_key] == serialize_report(report)


@pytest.mark.parametrize("case", SUBMISSION_CASES, ids=lambda case: case["name"])
def test_any_line_syncs_but_only_complete_line_is_submitted(project, inspector, case):
    report_type, list_key = REPORT_TYPES[case["reportType"]], case["listName"]
    report = create_report(inspector, project, case["reportType"], **{list_key: [case["line"]]})

    response = push_report(report, state=report_type.submitted_state)

    expected_paths = [f"{report_type.record_key}.{list_key}.0.{key}" for key in case["missingKeys"]]
    assert list(response.json.get("error", {}).get("fields", [])) == expected_paths
    assert (report.state == "draft", report.rev) == ((True, 1) if expected_paths else (False, 2))


@pytest.mark.parametrize("report_type", REPORT_TYPES)
def test_reopening_restores_draft_and_increments_rev(project, inspector, admin, report_type):
    report = create_report(inspector, project, report_type, is_submitted=True)

    view = reopen_report(admin, report).json

    record = view[REPORT_TYPES[report_type].record_key]
    assert (record["state"], record["rev"], record["submittedAt"]) == ("draft", 2, None)
    assert view["isBeingRevised"] is True


def test_reopening_reaches_the_author(project, inspector, admin):
    report = create_report(inspector, project, is_submitted=True)
    cursor = project.change_sequence

    sign_in(admin).post(f"/reports/{report.id}/reopen")

    assert sign_in(inspector).pull(project, cursor).json["inspections"][0]["state"] == "draft"


def test_reopening_is_logged_with_its_reason(project, inspector, admin):
    report = create_report(inspector, project, is_submitted=True)

    reopen_report(admin, report, reason="Wrong claim number")

    action = db.session.scalars(select(AdminAction)).one()
    assert (action.actor, action.report, action.detail) == (admin, report, "Wrong claim number")


def test_author_pulls_latest_reopen_reason(project, inspector, admin):
    report = create_report(inspector, project, is_submitted=True)
    reopen_report(admin, report, reason="Wrong claim number")
    update_report(report, state="submitted")

    reopen_report(admin, report, reason="Wrong membrane")

    [record] = sign_in(inspector).pull(project).json["inspections"]
    assert record["reopenReason"] == "Wrong membrane"


@pytest.mark.parametrize("is_resubmitted", [False, True])
def test_viewer_never_pulls_reopen_reason(project, inspector, admin, viewer, is_resubmitted):
    report = create_report(inspector, project, is_submitted=True)
    reopen_report(admin, report, reason="Wrong claim number")
    if is_resubmitted:
        update_report(report, state="submitted")

    [record] = sign_in(viewer).pull(project).json["inspections"]

    assert record["reopenReason"] == ""


def test_draft_cannot_be_reopened(project, inspector, admin):
    report = create_report(inspector, project)

    assert_error(reopen_report(admin, report), 409, "invalid_state")
    assert report.rev == 1


def test_reopened_report_cannot_be_deleted(project, inspector, admin):
    report = create_report(inspector, project, is_submitted=True)
    reopen_report(admin, report)

    assert_error(push_report(report, deletedAt=SUBMITTED_AT), 409, "report_locked")


def test_resubmission_stores_next_snapshot(project, inspector, admin):
    report = create_report(inspector, project, is_submitted=True)
    reopen_report(admin, report)

    update_report(report, state="submitted")

    assert (report.snapshot_number, report.is_being_revised) == (2, False)
