import pytest
from sqlalchemy import select

from parapet.clock import get_now
from parapet.models import Comment, Notification, db
from parapet.services.reports.submissions import reopen_report
from parapet.services.sync.serialization import serialize_comment
from tests.support.assertions import assert_error, get_ids
from tests.support.factories import (
    build_comment,
    count_rows,
    create_comment,
    create_report,
    sign_in,
    update_report,
)


@pytest.fixture
def report(project, inspector):
    return create_report(inspector, project, is_submitted=True)


def test_viewer_comment_reaches_the_author_without_changing_the_report(
    project, inspector, viewer, report
):
    cursor = project.change_sequence

    comment = create_comment(viewer, report)

    page = sign_in(inspector).pull(project, cursor).json
    assert (page["comments"], page["inspections"]) == ([serialize_comment(comment)], [])


def test_answer_from_phone_with_slow_clock_follows_its_question(inspector, viewer, report):
    question = create_comment(viewer, report)
    answer = create_comment(inspector, report, createdAt="2020-05-04T15:00:00.000Z")

    comments = sign_in(viewer).get(f"/reports/{report.id}").json["comments"]

    assert get_ids(comments) == [str(question.id), str(answer.id)]


def test_comment_written_offline_keeps_its_time(viewer, report):
    comment = create_comment(viewer, report, createdAt="2026-05-04T15:00:00.000Z")

    assert serialize_comment(comment)["createdAt"] == "2026-05-04T15:00:00.000Z"


def test_comment_cannot_be_dated_in_the_future(viewer, report):
    assert create_comment(viewer, report, createdAt="2999-01-01T00:00:00Z").created_at <= get_now()


def test_comment_cannot_be_edited(viewer, report):
    record = serialize_comment(create_comment(viewer, report))

    response = sign_in(viewer).push(comment=record | {"text": "Changed"})

    assert_error(response, 409, "rev_conflict")
    assert response.json["comment"] == record


def test_comment_sent_again_under_a_new_mutation_id_is_stored_once(viewer, report):
    client, record = sign_in(viewer), build_comment(report)

    assert [client.push(comment=record).status_code for _ in range(2)] == [200, 200]
    assert count_rows(Comment) == 1


def test_blank_comment_is_refused(viewer, report):
    response = sign_in(viewer).push(comment=build_comment(report, text=" \n"))

    assert response.json["error"]["fields"] == {"comment.text": ["must not be blank"]}


def test_viewer_can_comment_while_report_is_revised(admin, viewer, report):
    reopen_report(admin, report.id)

    comment = create_comment(viewer, report)

    assert get_ids(sign_in(viewer).get(f"/reports/{report.id}").json["comments"]) == [
        str(comment.id)
    ]


def test_viewer_cannot_comment_on_draft(project, inspector, viewer):
    record = build_comment(create_report(inspector, project))

    assert_error(sign_in(viewer).push(comment=record), 404, "not_found")


def test_comment_on_draft_stays_hidden_from_viewer_after_submission(
    project, inspector, foreman, viewer
):
    draft = create_report(inspector, project)
    create_comment(foreman, draft)

    update_report(draft, state="submitted")

    assert sign_in(viewer).pull(project).json["comments"] == []
    assert sign_in(viewer).get(f"/reports/{draft.id}").json["comments"] == []
    assert len(sign_in(inspector).pull(project).json["comments"]) == 1


def test_staff_comment_on_reopened_report_is_internal(project, admin, viewer, report):
    reopen_report(admin, report.id)

    comment = create_comment(admin, report)

    assert serialize_comment(comment)["isInternal"] is True
    assert sign_in(viewer).pull(project).json["comments"] == []


def test_internal_comment_that_arrives_after_submission_notifies_no_viewer(
    admin, inspector, viewer, report
):
    comment = create_comment(admin, report, isInternal=True)

    notifications = db.session.scalars(select(Notification).filter_by(comment_id=comment.id))

    assert [notification.user for notification in notifications] == [inspector]


def test_viewer_comment_is_never_internal(viewer, report):
    assert create_comment(viewer, report, isInternal=True).is_internal is False


def test_public_comment_on_draft_reaches_viewer_with_the_submission(project, inspector, viewer):
    draft = create_report(inspector, project)
    comment = create_comment(inspector, draft, isInternal=False)
    earlier_page = sign_in(viewer).pull(project).json

    update_report(draft, state="submitted")

    later_page = sign_in(viewer).pull(project, earlier_page["cursor"]).json
    assert (earlier_page["comments"], get_ids(later_page["comments"])) == ([], [str(comment.id)])
