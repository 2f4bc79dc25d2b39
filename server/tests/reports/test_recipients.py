import pytest

from parapet.models import User, db
from parapet.services.permissions import get_viewer_report_types
from parapet.services.reports.submissions import reopen_report
from tests.support.assertions import assert_error
from tests.support.factories import (
    create_id,
    create_org,
    create_report,
    create_user,
    run_due_jobs,
    sign_in,
    update_report,
)

ADDRESS = "grace@example.com"


@pytest.fixture
def report(project, inspector):
    return create_report(inspector, project, is_submitted=True)


def send_report(admin, report, **fields):
    return sign_in(admin).post(f"/reports/{report.id}/send", json={"email": ADDRESS, **fields})


def get_viewers(user, report):
    return sign_in(user).get(f"/reports/{report.id}/viewers").json["viewers"]


def test_new_address_becomes_viewer_of_the_report_type(project, admin, report):
    reply = send_report(admin, report, email=" Grace <Grace@Example.com> ", name="Grace W").json

    user = db.session.get_one(User, reply["id"])
    assert (user.email, user.name, user.role) == (ADDRESS, "Grace W", "viewer")
    assert get_viewer_report_types(project) == {user: ["inspection"]}


def test_repeated_request_mails_the_link_and_message_once(admin, report, mailer):
    request_id = create_id()
    for _ in range(2):
        assert send_report(admin, report, id=request_id, message="As promised").status_code == 200

    run_due_jobs()

    [message] = mailer.messages
    text = message.get_body(["plain"]).get_content()
    assert message["To"] == ADDRESS
    assert f"/r/{report.id}" in text
    assert "As promised" in text


def test_second_report_type_is_added_to_the_first(project, admin, inspector, report):
    send_report(admin, report)

    send_report(admin, create_report(inspector, project, "takeoff", is_submitted=True))

    assert list(get_viewer_report_types(project).values()) == [["inspection", "takeoff"]]


def test_viewer_of_all_types_keeps_them(project, admin, viewer, report):
    initial_types = get_viewer_report_types(project)

    send_report(admin, report, email=viewer.email, name="Other Name")

    assert (get_viewer_report_types(project), viewer.name) == (initial_types, "Test Viewer")


def test_colleague_keeps_their_role_and_joins_the_project(org, project, admin, report):
    colleague = create_user(org, "estimator")

    reply = send_report(admin, report, email=colleague.email).json

    assert reply["role"] == "estimator"
    assert colleague in project.members


@pytest.mark.parametrize(
    ("create_address", "expected_text"),
    [
        (lambda org: "a@example.com, b@example.com", "Enter one address"),
        (lambda org: create_user(create_org()).email, "another company"),
        (lambda org: create_user(org, "viewer", status="disabled").email, "disabled"),
    ],
)
def test_unusable_address_is_refused(org, admin, report, create_address, expected_text):
    response = send_report(admin, report, email=create_address(org))

    assert expected_text in response.json["error"]["fields"]["email"][0]


def test_draft_cannot_be_sent(project, admin, inspector):
    assert_error(send_report(admin, create_report(inspector, project)), 409, "invalid_state")


def test_staff_see_the_revision_that_a_viewer_opened(admin, inspector, viewer, report):
    assert get_viewers(inspector, report)[0]["openedAt"] is None
    opened_at = "2026-05-04T15:00:00.000Z"
    sign_in(viewer).post(f"/reports/{report.id}/openings", json={"openedAt": opened_at})

    reopen_report(admin, report.id)
    update_report(report, state="submitted")

    assert get_viewers(inspector, report) == [
        {"id": str(viewer.id), "name": viewer.name, "openedAt": opened_at, "snapshotNumber": 1}
    ]
