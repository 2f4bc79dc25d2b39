from functools import partial
from uuid import uuid4

import pytest

from parapet.models import Comment, Media, Notification, Report, ReportSnapshot
from parapet.report_types import REPORT_TYPES
from parapet.services.sync.serialization import serialize_report
from tests.support.assertions import assert_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_comment,
    build_finding,
    build_photo,
    build_report,
    count_rows,
    create_id,
    create_photo,
    create_project,
    create_report,
    sign_in,
    update_report,
)

DELETED_AT = "2026-05-04T15:00:00.000Z"


@pytest.mark.parametrize("report_type", REPORT_TYPES)
def test_new_report_is_stored_at_rev_1(project, inspector, report_type):
    record_key = REPORT_TYPES[report_type].record_key
    client = sign_in(inspector)

    reply = client.push(**{record_key: build_report(project, report_type)}).json

    assert reply["appliedRev"] == reply[record_key]["rev"] == 1
    assert client.pull(project).json[f"{record_key}s"] == [reply[record_key]]


def test_server_sets_author_and_ignores_unknown_keys(project, inspector, foreman):
    record = build_report(project, authorId=str(foreman.id), snapshotNumber=7, isPending=True)

    stored = sign_in(inspector).push(inspection=record).json["inspection"]

    assert (stored["authorId"], stored["snapshotNumber"]) == (str(inspector.id), 0)
    assert "isPending" not in stored


def test_text_is_stored_unchanged(project, inspector):
    summary = "  Zoë’s <b>roof</b> & '; DROP TABLE report; -- %s \\u0000 🏗️\n"

    assert create_report(inspector, project, summary=summary).content["summary"] == summary


def test_times_are_returned_in_utc(project, inspector):
    report = create_report(inspector, project, startedAt="2026-05-04T09:00:00-05:00")

    assert report.content["startedAt"] == "2026-05-04T14:00:00.000Z"


def test_stale_rev_gets_409_with_server_record(project, inspector):
    report = create_report(inspector, project)
    stale_record = serialize_report(report) | {"summary": "From the tablet"}
    update_report(report, summary="From the phone")

    response = sign_in(inspector).push(inspection=stale_record)

    assert_error(response, 409, "rev_conflict")
    assert response.json["inspection"]["summary"] == report.content["summary"] == "From the phone"


def test_one_of_concurrent_edits_wins(project, inspector):
    record = serialize_report(create_report(inspector, project))

    responses = run_concurrently(
        *[partial(sign_in(inspector).push, inspection=record) for _ in range(4)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_resending_after_lost_reply_causes_no_duplicate_or_conflict(project, inspector):
    client = sign_in(inspector)
    report = create_report(inspector, project, is_submitted=True)
    mutations = [
        {"takeoff": build_report(project, "takeoff")},
        {"photo": build_photo(project)},
        {"comment": build_comment(report)},
        {"preferences": {"rev": 0, "notifyPrefs": {"analysisDone": False}}},
    ]

    for mutation in mutations:
        mutation_id = uuid4()
        first_reply = client.push(mutation_id, **mutation).json
        assert first_reply["appliedRev"] == 1
        assert client.push(mutation_id, **mutation).json == first_reply

    assert [count_rows(model) for model in (Report, Media, Comment)] == [2, 1, 1]


def test_concurrent_repeats_of_a_submission_apply_once(project, inspector, viewer):
    mutation = {"mutation_id": uuid4(), "inspection": build_report(project, state="submitted")}

    responses = run_concurrently(*[partial(sign_in(inspector).push, **mutation) for _ in range(4)])

    assert [response.json["appliedRev"] for response in responses] == [1] * 4
    assert (count_rows(ReportSnapshot), count_rows(Notification)) == (1, 1)


def test_repeat_returns_its_own_rev_and_the_current_record(project, inspector, admin):
    mutation_id, record = uuid4(), build_report(project)
    sign_in(inspector).push(mutation_id, inspection=record)
    sign_in(admin).push(inspection=record | {"rev": 1, "summary": "Edited by the admin"})

    reply = sign_in(inspector).push(mutation_id, inspection=record).json

    assert (reply["appliedRev"], reply["inspection"]["rev"]) == (1, 2)


def test_repeat_reveals_nothing_after_removal_from_project(project, inspector):
    mutation_id, record = uuid4(), build_report(project)
    sign_in(inspector).push(mutation_id, inspection=record)

    project.members.remove(inspector)

    assert_error(sign_in(inspector).push(mutation_id, inspection=record), 404, "not_found")


def test_repeat_reveals_no_draft_after_demotion_to_viewer(project, inspector):
    mutation_id, record = uuid4(), build_report(project)
    sign_in(inspector).push(mutation_id, inspection=record)

    inspector.role = "viewer"

    assert_error(sign_in(inspector).push(mutation_id, inspection=record), 403, "forbidden")


def test_mutation_id_cannot_be_reused_for_another_record(project, inspector):
    client, mutation_id = sign_in(inspector), uuid4()
    client.push(mutation_id, inspection=build_report(project))

    response = client.push(mutation_id, inspection=build_report(project))

    assert list(response.json["error"]["fields"]) == ["mutationId"]


def test_mutation_id_cannot_be_reused_for_another_report_type(project, inspector):
    client, mutation_id, record = sign_in(inspector), uuid4(), build_report(project)
    client.push(mutation_id, inspection=record)

    assert list(client.push(mutation_id, takeoff=record).json["error"]["fields"]) == ["mutationId"]


def test_refused_mutation_applies_once_access_returns(project, inspector):
    mutation_id, record = uuid4(), build_report(project)
    project.members.remove(inspector)
    sign_in(inspector).push(mutation_id, inspection=record)

    project.members.append(inspector)

    assert sign_in(inspector).push(mutation_id, inspection=record).json["appliedRev"] == 1


def test_edit_of_unknown_report_gets_404(project, inspector):
    assert_error(sign_in(inspector).push(inspection=build_report(project, rev=3)), 404, "not_found")


def test_admin_edit_keeps_the_author(project, inspector, admin):
    record = serialize_report(create_report(inspector, project))

    assert sign_in(admin).push(inspection=record).json["inspection"]["authorId"] == str(
        inspector.id
    )


def test_report_cannot_move_to_another_project(org, project, inspector):
    record = serialize_report(create_report(inspector, project))
    record["projectId"] = str(create_project(org, [inspector]).id)

    assert_error(sign_in(inspector).push(inspection=record), 404, "not_found")


def test_report_cannot_change_type(project, inspector):
    record = serialize_report(create_report(inspector, project))

    assert_error(sign_in(inspector).push(takeoff=record), 404, "not_found")


def test_closed_project_accepts_queued_work(project, inspector):
    project.status = "closed"

    photo = create_photo(inspector, project)
    report = create_report(inspector, project, is_submitted=True, photoIds=[str(photo.id)])

    assert report.state == "locked"


def test_deleted_draft_syncs_its_deletion_and_no_longer_opens(project, inspector, foreman):
    report = update_report(create_report(inspector, project), deletedAt=DELETED_AT)
    client = sign_in(foreman)

    assert client.pull(project).json["inspections"][0]["deletedAt"] == DELETED_AT
    assert_error(client.get(f"/reports/{report.id}"), 404, "not_found")


def test_deleted_draft_can_be_restored(project, inspector):
    report = create_report(inspector, project, deletedAt=DELETED_AT)

    assert update_report(report, deletedAt=None).deleted_at is None


@pytest.mark.parametrize(("is_uploaded", "expected_status"), [(True, 200), (False, 422)])
def test_colleague_photo_attaches_only_once_uploaded(
    project, inspector, foreman, is_uploaded, expected_status
):
    photo = create_photo(foreman, project, is_uploaded=is_uploaded)
    record = build_report(project, findings=[build_finding(photoIds=[str(photo.id)])])

    assert sign_in(inspector).push(inspection=record).status_code == expected_status


def test_report_may_reference_photo_that_has_not_arrived(project, inspector):
    photo_id = create_id()

    assert create_report(inspector, project, photoIds=[photo_id]).content["photoIds"] == [photo_id]


def test_preferences_change_only_the_given_toggles(viewer):
    client = sign_in(viewer)

    client.push(preferences={"rev": 0, "notifyPrefs": {"reportSubmitted": False}})

    user = client.get("/me").json["user"]
    assert user["rev"] == 1
    assert user["notifyPrefs"] == {
        "reportSubmitted": False,
        "reportCommented": True,
        "analysisDone": True,
    }


def test_stale_preferences_get_409_with_server_record(viewer):
    client = sign_in(viewer)
    stored = client.push(preferences={"rev": 0, "notifyPrefs": {"reportSubmitted": False}}).json

    response = client.push(preferences={"rev": 0, "notifyPrefs": {"analysisDone": False}})

    assert_error(response, 409, "rev_conflict")
    assert response.json["preferences"] == stored["preferences"]
