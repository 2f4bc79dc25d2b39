import pytest

from parapet.models import AnalysisJob
from parapet.services.notifications import notify_analysis_done
from tests.support.factories import (
    build_finding,
    build_repair_item,
    create_comment,
    create_repair_report,
    create_report,
    create_user,
    save_row,
    sign_in,
    update_report,
)


def get_inbox(user):
    return sign_in(user).get("/notifications").json["notifications"]


def get_kinds(user):
    return [notification["kind"] for notification in get_inbox(user)]


def finish_analysis(author, report, state="done"):
    job = AnalysisJob(
        project_id=report.project_id,
        inspection_id=report.id,
        author_id=author.id,
        photo_ids=[],
        cost_credits=1,
        state=state,
        observations=[{}, {}],
    )
    notify_analysis_done(save_row(job))


def test_submission_notifies_the_other_members(project, inspector, viewer):
    report = create_report(inspector, project, "daily_report", is_submitted=True)

    [notification] = get_inbox(viewer)
    assert notification["title"] == "Lakeside Warehouse"
    assert notification["body"] == "Test Inspector submitted a daily report"
    assert notification["url"] == f"https://parapet.example.com/r/{report.id}"


def test_repair_report_notifies_the_other_members(project, inspector, viewer):
    report = create_repair_report(inspector, project, build_repair_item(build_finding()))

    [notification] = get_inbox(viewer)
    assert notification["body"] == "Test Inspector submitted a repair report"
    assert notification["url"] == f"https://parapet.example.com/r/{report.id}"


def test_draft_notifies_nobody(project, inspector, foreman):
    create_report(inspector, project)

    assert get_inbox(foreman) == []


def test_actor_is_not_notified(project, inspector):
    create_comment(inspector, create_report(inspector, project, is_submitted=True))

    assert get_inbox(inspector) == []


def test_non_members_are_not_notified(org, project, inspector, admin):
    non_member = create_user(org)

    create_report(inspector, project, is_submitted=True)

    assert get_inbox(non_member) + get_inbox(admin) == []


def test_comment_notifies_the_author_with_an_excerpt(project, inspector, viewer):
    report = create_report(inspector, project, is_submitted=True)

    create_comment(viewer, report, text=f"When?\n{'x' * 500}")

    [notification] = get_inbox(inspector)
    assert notification["body"] == f"Test Viewer commented on an inspection: “When? {'x' * 134}…”"


def test_admin_who_commented_is_notified_of_the_reply(project, inspector, admin):
    report = create_report(inspector, project, is_submitted=True)
    create_comment(admin, report)

    create_comment(inspector, report)

    assert get_kinds(admin) == ["report_commented"]


def test_viewer_is_never_notified_of_a_comment_on_a_draft(project, inspector, viewer):
    report = create_report(inspector, project)
    create_comment(inspector, report)

    report.snapshot_number = 1

    assert get_inbox(viewer) == []


def test_inbox_hides_notifications_about_a_draft_after_a_change_to_viewer(
    project, inspector, foreman
):
    draft = create_report(inspector, project)
    create_comment(inspector, draft)
    finish_analysis(foreman, draft)
    update_report(draft, state="submitted")

    foreman.role = "viewer"

    assert get_kinds(foreman) == ["report_submitted"]


def test_analysis_notifies_only_the_inspector_concerned(project, inspector, foreman):
    finish_analysis(inspector, create_report(inspector, project))

    [notification] = get_inbox(inspector)
    assert notification["body"] == "AI analysis is done, with 2 suggestions to review"
    assert get_inbox(foreman) == []


def test_refunded_analysis_says_so(project, inspector):
    finish_analysis(inspector, create_report(inspector, project), state="refunded")

    assert get_inbox(inspector)[0]["body"].endswith("Your credits were refunded")


@pytest.mark.parametrize(
    ("preference", "expected_kinds"),
    [
        ("reportSubmitted", ["analysis_done", "report_commented"]),
        ("reportCommented", ["analysis_done", "report_submitted"]),
        ("analysisDone", ["report_commented", "report_submitted"]),
    ],
)
def test_toggle_turns_off_only_its_kind(project, inspector, foreman, preference, expected_kinds):
    sign_in(inspector).push(preferences={"rev": 0, "notifyPrefs": {preference: False}})

    create_comment(foreman, create_report(foreman, project, is_submitted=True))
    finish_analysis(inspector, create_report(inspector, project))

    assert get_kinds(inspector) == expected_kinds


def test_inbox_hides_a_project_that_the_user_has_lost(project, inspector, viewer):
    create_report(inspector, project, is_submitted=True)

    project.members.remove(viewer)

    assert get_inbox(viewer) == []


@pytest.mark.parametrize("is_owner", [True, False])
def test_only_the_owner_marks_a_notification_read(project, inspector, viewer, is_owner):
    create_report(inspector, project, is_submitted=True)
    ids = [get_inbox(viewer)[0]["id"]]

    sign_in(viewer if is_owner else inspector).post("/notifications/read", json={"ids": ids})

    assert (get_inbox(viewer)[0]["readAt"] is not None) == is_owner
