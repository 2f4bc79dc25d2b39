import pytest

from parapet.services.reports.submissions import reopen_report
from tests.support.factories import (
    build_finding,
    build_repair_item,
    create_browser,
    create_photo,
    create_report,
    create_roof,
    sign_in,
    update_report,
)
from tests.web.support import get_hidden_fields, get_row_titles, get_text, submit_form


def test_project_page_has_the_roof_defects_reports_and_photos(project, inspector, viewer):
    create_roof(inspector, project)
    photo = create_photo(inspector, project, caption="North drain")
    findings = [build_finding(photoIds=[str(photo.id)]), build_finding()]
    report = create_report(inspector, project, is_submitted=True, findings=findings)
    create_report(inspector, project, "repair_report", True, items=[build_repair_item(findings[1])])

    response = create_browser(viewer).get(f"/p/{project.id}")

    for expected_text in ("A · Warehouse", "1 repaired or gone", "Repair report ·", "North drain"):
        assert expected_text in get_text(response)
    assert f'href="/r/{report.id}?defect={findings[0]["id"]}"' in response.text
    assert f'href="#defect-{findings[0]["id"]}"' in response.text


def test_empty_project_is_not_called_free_of_defects(project, viewer):
    text = get_text(create_browser(viewer).get(f"/p/{project.id}"))

    assert "Defects show here with the first inspection" in text


@pytest.mark.parametrize("path", ["/p/{}", "/p/{}/photos", "/reports?project={}", "/"])
def test_viewer_sees_no_draft_or_unpublished_photo(project, inspector, viewer, path):
    photo = create_photo(inspector, project)
    draft = create_report(inspector, project, photoIds=[str(photo.id)])

    response = create_browser(viewer).get(path.format(project.id))

    assert response.status_code == 200
    assert str(photo.id) not in response.text
    assert str(draft.id) not in response.text


def test_report_list_shows_and_searches_the_submitted_name(project, admin, inspector, viewer):
    takeoff = create_report(inspector, project, "takeoff", True, name="Main roof")
    reopen_report(admin, takeoff.id, "Typo")
    update_report(takeoff, name="Padded")
    browser = create_browser(viewer)

    assert get_row_titles(browser.get("/reports?search=main"))[0].startswith("Main roof")
    assert get_row_titles(browser.get("/reports?search=padded")) == []


def test_notification_settings_reach_the_app(viewer):
    submit_form(create_browser(viewer), "/settings/notifications", reportCommented="y")

    expected = {"reportSubmitted": False, "reportCommented": True, "analysisDone": True}
    assert sign_in(viewer).get("/me").json["user"]["notifyPrefs"] == expected


def test_notification_settings_keep_a_change_made_in_the_app_meanwhile(viewer):
    browser, path = create_browser(viewer), "/settings/notifications"
    fields = get_hidden_fields(browser, path) | {"reportCommented": "y"}
    sign_in(viewer).push(preferences={"rev": 0, "notifyPrefs": {"reportCommented": False}})

    browser.post(path, data=fields)

    assert not viewer.notify_prefs["reportCommented"]
