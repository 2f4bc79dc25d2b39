from parapet.models import db
from parapet.versions import APP_VERSION_HEADER, SERVER_VERSION
from tests.support.factories import create_report, run_due_jobs, sign_in


def reopen_report(admin, report, reason="Wrong roof section"):
    response = sign_in(admin).post(f"/reports/{report.id}/reopen", json={"reason": reason})
    assert response.status_code == 200


def get_bodies(user):
    headers = {APP_VERSION_HEADER: SERVER_VERSION}
    notifications = sign_in(user).get("/notifications", headers=headers).json["notifications"]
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


def test_reason_is_mailed_to_an_author_without_a_device(project, inspector, admin, mailer):
    reopen_report(admin, create_report(inspector, project, is_submitted=True))

    run_due_jobs()

    [message] = [message for message in mailer.messages if message["To"] == inspector.email]
    assert "reopened an inspection" in message["Subject"]
    assert "Wrong roof section" in message.get_body("plain").get_content()


def test_request_without_app_version_gets_the_reason_under_a_1_0_kind(project, inspector, admin):
    reopen_report(admin, create_report(inspector, project, is_submitted=True))

    [entry] = sign_in(inspector).get("/notifications").json["notifications"]

    assert entry["kind"] == "report_commented"
    assert "Wrong roof section" in entry["body"]
