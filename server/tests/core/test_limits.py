"""The size limits, over HTTP, against gunicorn under a memory cap."""

import sys

import pytest

from tests.support.assertions import capture_stored_state
from tests.support.factories import build_finding, create_auth_headers
from tests.support.files import build_image, build_recording
from tests.support.gunicorn import create_http_client
from tests.support.limit_cases import (
    LIMIT_CASES,
    MEGABYTE,
    build_blank_png,
    build_push,
    build_upload,
    create_ids,
    run_memory_capped_server,
)

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="the memory cap needs Linux")


@pytest.fixture(scope="module")
def server_url(settings):
    with run_memory_capped_server(settings) as url:
        yield url


@pytest.fixture
def http_client(app, settings, server_url, inspector):
    app.config["MEDIA_DIRECTORY"] = settings["MEDIA_DIRECTORY"]
    with create_http_client(server_url, create_auth_headers(inspector)) as client:
        yield client


@pytest.mark.parametrize("name", LIMIT_CASES)
def test_request_past_limit_names_the_limit_and_stores_nothing(http_client, project, name):
    expected_text, build_request = LIMIT_CASES[name]
    initial_state = capture_stored_state()

    response = http_client.post(**build_request(project))

    assert response.status_code in (413, 422)
    assert expected_text in response.json()["error"]["message"]
    assert capture_stored_state() == initial_state


def test_jpeg_of_40_mb_and_120_megapixels_is_accepted(http_client, project):
    content = build_image((12_000, 10_000), mode="L").ljust(40 * MEGABYTE)

    assert http_client.post(**build_upload(project, content)).json()["photo"]["width"] == 12_000


def test_voice_note_of_5_minutes_is_accepted(http_client, project):
    request = build_upload(project, build_recording(300), mediaType="voice_note")

    assert http_client.post(**request).json()["voiceNote"]["durationSec"] == 300


def test_inspection_with_500_full_findings_and_1000_photos_is_accepted(http_client, project):
    findings = [build_finding(note="x" * 2000, photoIds=create_ids(2)) for _ in range(500)]

    response = http_client.post(**build_push(project, state="submitted", findings=findings))

    assert len(response.json()["inspection"]["findings"]) == 500


def test_valid_photo_that_exhausts_memory_gets_503(http_client, project):
    response = http_client.post(**build_upload(project, build_blank_png(12_000, 10_000)))

    assert response.json()["error"]["code"] == "unavailable"
    assert http_client.get("/health").status_code == 200


def test_large_upload_with_revoked_token_receives_its_401(http_client, project):
    http_client.post("/auth/signout")

    response = http_client.post(**build_upload(project, bytes(10 * MEGABYTE)))

    assert response.json()["error"]["code"] == "token_invalid"
    assert http_client.get("/health").status_code == 200
