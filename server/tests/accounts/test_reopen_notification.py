from parapet.models import db
from tests.support.factories import create_report, run_due_jobs, sign_in


def reopen_report(admin, report, reason="Wrong roof section"):
    response = sign_in(admin).post(f"/reports/{report.id}/reopen", json={"reason": reason})
    assert response.status_code == 200


def get_bodies(user):
    notifications = sign_in(user).get("/notifications").json["notifications"]
    return [entry["body"] for entry in notifications if entry["kind"] == "report_reopened"]


def test_author_gets_the_reason(project, inspector, admin):
    reopen_report(admin, create_report(inspector, project, is_submitted=True))

    assert get_bodies(inspector) == [
        f"{admin.display_name} reopened an inspection: “Wrong roof section”"
    ]


def test_other_members_are_not_notified(project, inspector, foreman, viewer, admin):
    reopen_report(admin, create_report(inspector, project, is_submitted=True))

    assert get_bodies(foreman) == get_bodies(viewer) == []


def test_admin_is_not_notified_of_reopening_own_report(project, admin):
    reopen_report(admin, create_report(admin, project, is_submitted=True))

    assert get_bodies(admin) == []


def test_author_who_became_a_viewer_does_not_see_the_reason(project, inspector, admin):
    reopen_report(admin, create_report(inspector, project, is_submitted=True))

    db.session.merge(inspector).role = "viewer"
    db.session.commit()

    assert get_bodies(inspector) == []


def test_reason_is_pushed_to_the_author(project, inspector, admin, push_sender):
    sign_in(inspector).post("/devices", json={"platform": "ios", "token": "ab12"})
    reopen_report(admin, create_report(inspector, project, is_submitted=True))

    run_due_jobs()

    [(_platform, _token, message)] = push_sender.deliveries
    assert "Wrong roof section" in message.body
