import html
import re

import cv2
import numpy as np
import pytest

from tests.support.factories import (
    build_finding,
    build_photo,
    create_id,
    create_photo,
    create_report,
    create_user,
    sign_in,
    update_report,
)
from tests.support.files import build_image
from tests.web.support import follow_redirect, get_text, sign_in_browser, submit_form

REPORT_ID = "3f2b8c1e-7a4d-4e9b-b1c6-5d8e2a9f0c47"
TARGET_ID = "9c1d4e7a-2b5f-4c8d-a3e6-7f0b1d2c3e4a"


@pytest.fixture
def photo(inspector, project):
    return create_photo(inspector, project)


@pytest.fixture
def report(inspector, project, photo):
    return create_report(
        inspector,
        project,
        is_submitted=True,
        overallCondition="fair",
        summary="Gap < 2 in & wet",
        findings=[build_finding(id=TARGET_ID, photoIds=[str(photo.id)])],
    )


def decode_qr_code(page):
    size = int(re.search(r'viewBox="0 0 (\d+)', page)[1])
    modules = np.full((size, size), 255, np.uint8)
    for x, y in re.findall(r"M(\d+) (\d+)h1", page):
        modules[int(y), int(x)] = 0
    return cv2.QRCodeDetector().detectAndDecode(modules.repeat(8, 0).repeat(8, 1))[0]


def test_signed_out_page_is_the_same_whether_or_not_the_report_exists(client, report):
    def get_page(report_id):
        response = client.get(f"/r/{report_id}")
        variable_parts = rf'{report_id}|<path d="[^"]+"|name="csrf_token" value="[^"]+"'
        return response.status_code, re.sub(variable_parts, "", response.text)

    assert get_page(report.id) == get_page(create_id())


@pytest.mark.parametrize(
    ("path", "expected_query"),
    [
        *((f"/r/{REPORT_ID}{suffix}", "") for suffix in ["", "/", ".", "),", "%3E", "%20", "”"]),
        (f"/r/{REPORT_ID.upper()}", ""),
        (f"/r/{REPORT_ID.replace('-', '‑')}", ""),
        (f"/r/{REPORT_ID}?utm_source=mail&finding=3", ""),
        (f"/r/{REPORT_ID}?finding={TARGET_ID}.", f"?finding={TARGET_ID}"),
        (f"/r/{REPORT_ID}?photo={TARGET_ID}".upper(), f"?photo={TARGET_ID}"),
    ],
)
def test_open_in_parapet_has_the_clean_link(client, path, expected_query):
    assert f'href="parapet://r/{REPORT_ID}{expected_query}"' in client.get(path).text


@pytest.mark.parametrize("path", ["/r/", f"/r/{REPORT_ID[:-4]}", f"/r/{REPORT_ID}0"])
def test_damaged_link_says_so(client, path):
    response = client.get(path)

    assert response.status_code == 404
    assert "This link is damaged" in get_text(response)


def test_qr_code_holds_the_https_link(client):
    path = f"/r/{REPORT_ID}?finding={TARGET_ID}"

    assert decode_qr_code(client.get(path).text) == f"https://parapet.example.com{path}"


def test_only_configured_store_links_are_shown(app, client):
    app.config["APP_STORE_URL"] = "https://apps.example.com/parapet"

    page = client.get(f"/r/{REPORT_ID}").text

    assert 'href="https://apps.example.com/parapet"' in page
    assert "Android" not in page


def test_sign_in_from_the_page_returns_to_the_shared_finding(client, report, viewer, mailer):
    page = client.get(f"/r/{report.id}?finding={TARGET_ID}").text
    sign_in_path = re.search(r'action="([^"]+)"', page)[1]
    code_path = submit_form(client, sign_in_path, email=viewer.email).location

    response = submit_form(client, code_path, code=mailer.get_last_code())

    page = follow_redirect(client, response).text
    assert f'data-finding-id="{TARGET_ID}"' in page
    assert f'id="finding-{TARGET_ID}"' in page


def test_permitted_user_reads_the_summary(report, viewer):
    text = get_text(sign_in_browser(viewer).get(f"/r/{report.id}"))

    assert "Lakeside Warehouse Roof inspection · May 4, 2026" in text
    assert "Roof condition Fair High severity 1 Medium severity 0" in text
    assert "Gap < 2 in & wet" in text


@pytest.mark.parametrize(
    ("report_type", "language", "expected_text"),
    [
        ("daily_report", "en-US", "People on site 4 Labour hours 32 Delays None"),
        ("takeoff", "en-US", "All areas added up 9,600 sq ft"),
        ("takeoff", "en-GB", "All areas added up 891.87 m²"),
    ],
)
def test_other_report_types_have_a_summary(
    inspector, project, report_type, language, expected_text
):
    report = create_report(inspector, project, report_type, is_submitted=True)

    page = sign_in_browser(inspector).get(f"/r/{report.id}", headers={"Accept-Language": language})

    assert expected_text in get_text(page)


@pytest.mark.parametrize(("is_member", "expected_status"), [(True, 200), (False, 404)])
def test_files_of_the_page_require_access(org, report, photo, viewer, is_member, expected_status):
    page = sign_in_browser(viewer).get(f"/r/{report.id}?photo={photo.id}").text
    file_urls = set(re.findall(r'"(/files/[^"]+)"', html.unescape(page)))
    browser = sign_in_browser(viewer if is_member else create_user(org, "viewer"))

    assert f"/files/reports/{report.id}/pdf?units=imperial" in file_urls
    assert {browser.get(url).status_code for url in file_urls} == {expected_status}


def test_signed_out_download_leads_to_sign_in(client, report):
    assert client.get(f"/files/reports/{report.id}/pdf").location.startswith("/sign-in?next=")


def test_non_member_is_offered_another_account(org, report):
    user = create_user(org)

    response = sign_in_browser(user).get(f"/r/{report.id}")

    assert response.status_code == 404
    assert f"Signed in as {user.email}" in get_text(response)
    assert f'action="/sign-out?next=/r/{report.id}"' in response.text


def test_viewer_cannot_read_a_draft(inspector, project, viewer):
    draft = create_report(inspector, project)

    assert sign_in_browser(viewer).get(f"/r/{draft.id}").status_code == 404


def test_draft_with_a_half_filled_finding_is_shown_to_its_author(inspector, project):
    draft = create_report(inspector, project, findings=[build_finding(severity=None)])

    assert "Draft. This has not been submitted" in get_text(
        sign_in_browser(inspector).get(f"/r/{draft.id}")
    )


def test_link_shows_the_last_submission_while_the_report_is_revised(report, admin, viewer):
    sign_in(admin).post(f"/reports/{report.id}/reopen", json={"reason": "Wrong section"})
    update_report(report, summary="Unreviewed wording")

    text = get_text(sign_in_browser(viewer).get(f"/r/{report.id}"))

    assert "Being revised. This is revision 1" in text
    assert "Unreviewed wording" not in text


def test_page_counts_the_photos_that_are_still_uploading(inspector, project, photo, viewer):
    photo_ids = [str(photo.id), create_id()]
    report = create_report(inspector, project, is_submitted=True, photoIds=photo_ids)

    page = sign_in_browser(viewer).get(f"/r/{report.id}")

    assert "1 of 2 photos still uploading" in get_text(page)


def test_page_shows_a_thumbnail_that_came_ahead_of_its_file(inspector, project, viewer):
    record = build_photo(project)
    sign_in(inspector).upload(record, build_image(), "/media/thumbnails")
    report = create_report(inspector, project, is_submitted=True, photoIds=[record["id"]])
    image_path = f"/files/images/{record['id']}/provisional"
    browser = sign_in_browser(viewer)

    page = browser.get(f"/r/{report.id}")

    assert image_path in page.text
    assert "1 of 1 photo still uploading" in get_text(page)
    assert browser.get(image_path).mimetype == "image/jpeg"
