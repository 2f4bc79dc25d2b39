import pytest

from parapet.services.permissions import get_viewer_report_types
from parapet.services.reports.submissions import reopen_report
from tests.support.factories import create_browser, create_report, sign_in
from tests.web.support import follow_redirect, get_form_fields, get_text, submit_form


@pytest.fixture
def report(project, inspector):
    return create_report(inspector, project, is_submitted=True)


def test_send_page_says_what_it_opens_and_lists_the_new_viewer(console, report):
    path = f"/console/reports/{report.id}/send"

    response = submit_form(console, path, email="grace@example.com", name="Grace Whitfield")

    text = get_text(follow_redirect(console, response))
    assert "every submitted inspection of Lakeside Warehouse" in text
    assert "Grace Whitfield Not opened yet" in text


def test_send_page_keeps_the_message_beside_an_invalid_address(console, report):
    response = submit_form(console, f"/console/reports/{report.id}/send", email="a", message="Hi")

    assert "Enter one address" in get_text(response)
    assert get_form_fields(response)["message"][0].strip() == "Hi"


@pytest.mark.parametrize(
    ("report_types", "expected_count"), [(["takeoff", "inspection"], 2), ([], 4), (["other"], 4)]
)
def test_console_sets_only_known_report_types(
    console, project, viewer, report_types, expected_count
):
    path = f"/console/projects/{project.id}"
    form = get_form_fields(console.get(path)) | {"report_types": report_types}

    console.post(f"{path}/viewers", data=form | {"viewer_id": viewer.id})

    assert len(get_viewer_report_types(project)[viewer]) == expected_count


def test_staff_see_that_a_viewer_opened_the_page(inspector, viewer, report):
    create_browser(viewer).get(f"/r/{report.id}")

    assert "Test Viewer Opened" in get_text(create_browser(inspector).get(f"/r/{report.id}"))


def test_reply_box_is_internal_while_the_report_is_revised(console, admin, viewer, report):
    reopen_report(admin, report.id)

    assert get_form_fields(console.get(f"/r/{report.id}"))["audience"] == ["team"]


def test_team_comment_is_marked_and_hidden_from_viewers(console, viewer, report):
    form = get_form_fields(console.get(f"/r/{report.id}")) | {
        "text": "Bid high",
        "audience": "team",
    }

    response = console.post(f"/r/{report.id}/comments", data=form)

    assert "Internal Bid high" in get_text(follow_redirect(console, response))
    assert sign_in(viewer).get(f"/reports/{report.id}").json["comments"] == []
