"""What the server gives the app so that a link opens the right thing."""

from tests.support.factories import create_comment, create_photo, create_report, sign_in


def test_comment_notification_links_to_its_comment(project, inspector, viewer):
    report = create_report(inspector, project, is_submitted=True)

    comment = create_comment(viewer, report)

    [notification] = sign_in(inspector).get("/notifications").json["notifications"]
    assert notification["url"].endswith(f"/r/{report.id}#comment-{comment.id}")


def test_reopened_report_carries_its_submitted_captions(project, inspector, admin):
    photo = create_photo(inspector, project, caption="Open lap")
    report = create_report(inspector, project, is_submitted=True, photoIds=[str(photo.id)])

    view = sign_in(admin).post(f"/reports/{report.id}/reopen", json={"reason": "Typo"}).json

    assert view["inspection"]["lastSnapshot"]["photoFields"][str(photo.id)]["caption"] == "Open lap"
