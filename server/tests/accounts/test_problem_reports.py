import re

import pytest

from parapet.catalog import LIMITS
from parapet.models import ProblemReport
from tests.support.factories import count_rows, create_id, create_org, create_user, sign_in
from tests.support.files import build_image
from tests.web.support import get_text, sign_in_browser, submit_form

PROBLEM = {
    "id": create_id(),
    "text": "The camera froze",
    "screenshotKey": create_id(),
    "appVersion": "1.0.0",
    "deviceInfo": {"model": "Pixel 8", "os": "Android", "osVersion": "15"},
}
ERROR_LOG_ENTRY = {
    "operation": "poll projects",
    "errorType": "ApiError internal 500",
    "stack": "<anonymous> 1:2345",
    "occurredAt": "2027-01-09T15:41:00.000Z",
    "count": 3,
}
PROBLEM_PATH = f"/console/problems/{PROBLEM['id']}"


@pytest.fixture(autouse=True)
def phone(viewer):
    phone = sign_in(viewer)
    phone.post("/problems", json=PROBLEM)
    return phone


def test_repeated_request_stores_one_report(phone):
    response = phone.post("/problems", json=PROBLEM)

    assert response.json == {"id": PROBLEM["id"]}
    assert count_rows(ProblemReport) == 1


def test_only_the_text_is_required(phone):
    assert phone.post("/problems", json={"text": "It is slow"}).status_code == 201


def test_blank_text_is_refused(phone):
    assert phone.post("/problems", json={"text": " "}).status_code == 422


def test_admin_reads_the_text_and_device_info(admin):
    text = get_text(sign_in_browser(admin).get(PROBLEM_PATH))

    assert "The camera froze" in text
    assert "Phone Pixel 8 System Android 15 App version 1.0.0" in text


def test_admin_reads_the_error_log(phone, admin):
    body = {"text": "It is slow", "deviceInfo": {"errorLog": [ERROR_LOG_ENTRY]}}
    problem_id = phone.post("/problems", json=body).json["id"]

    response = sign_in_browser(admin).get(f"/console/problems/{problem_id}")

    assert "Poll projects · 3 times Jan 9, 2027, 3:41 PM UTC" in get_text(response)
    assert "ApiError internal 500\n&lt;anonymous&gt; 1:2345" in response.text


def test_error_log_over_the_limit_is_rejected(phone):
    error_log = [ERROR_LOG_ENTRY] * (LIMITS["maxErrorLogEntries"] + 1)

    response = phone.post("/problems", json={"text": "Slow", "deviceInfo": {"errorLog": error_log}})

    assert response.status_code == 422


def test_missing_screenshot_is_shown_as_uploading(admin):
    assert "still uploading" in get_text(sign_in_browser(admin).get(PROBLEM_PATH))


def test_screenshot_that_arrives_later_is_shown(phone, admin):
    phone.upload({"id": PROBLEM["screenshotKey"], "mediaType": "screenshot"}, build_image())
    console = sign_in_browser(admin)

    image_url = re.search(r'class="screenshot" src="([^"]+)"', console.get(PROBLEM_PATH).text)[1]

    assert console.get(image_url).mimetype == "image/jpeg"


def test_resolved_problem_leaves_the_open_list(admin):
    console = sign_in_browser(admin)

    submit_form(console, PROBLEM_PATH, resolve="")

    assert "The camera froze" not in get_text(console.get("/console/problems?filter=Open"))
    assert "The camera froze" in get_text(console.get("/console/problems?filter=Resolved"))


def test_problem_of_another_organisation_is_not_found():
    assert sign_in_browser(create_user(create_org(), "admin")).get(PROBLEM_PATH).status_code == 404
