import hashlib
import os
import time
from functools import partial

import pytest
from flask import current_app

from parapet.models import Job, Media
from parapet.operations.pruning import PART_RETENTION, prune_installation
from tests.support.assertions import assert_error, capture_stored_state
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_photo, count_rows, create_id, sign_in
from tests.support.files import build_image

CONTENT = build_image()


def send_part(client, record, start, end=None, content=CONTENT, **fields):
    description = {"byteCount": len(content), "sha256": hashlib.sha256(content).hexdigest()}
    form = {**record, **description, "offset": start, **fields}
    return client.upload(form, content[start:end], "/media/parts")


def list_partial_files():
    return list(current_app.config["MEDIA_DIRECTORY"].glob("parts/*"))


@pytest.fixture
def record(project):
    return build_photo(project)


@pytest.fixture
def author(inspector):
    return sign_in(inspector)


def test_part_reports_the_offset_and_creates_no_record(author, record):
    assert send_part(author, record, 0, 1000).json == {"storedByteCount": 1000}
    assert count_rows(Media) == 0


def test_last_part_stores_the_file_as_a_whole_upload_does(author, record):
    send_part(author, record, 0, 1000)

    reply = send_part(author, record, 1000).json

    assert reply["remoteKey"] == record["id"]
    assert record.items() <= reply["photo"].items()
    assert author.get(f"/media/{record['id']}").data == CONTENT
    assert list_partial_files() == []


@pytest.mark.parametrize(("end", "expected_offset"), [(500, 1000), (1000, 1000), (1500, 1500)])
def test_part_resent_after_a_lost_reply_doubles_no_bytes(author, record, end, expected_offset):
    send_part(author, record, 0, 1000)

    offset = send_part(author, record, 0, end).json["storedByteCount"]

    assert offset == expected_offset
    assert send_part(author, record, offset).json["remoteKey"] == record["id"]


def test_part_beyond_the_stored_bytes_gets_the_offset(author, record):
    send_part(author, record, 0, 1000)

    response = send_part(author, record, 2000, 3000)

    assert_error(response, 409, "wrong_offset")
    assert response.json["storedByteCount"] == 1000


def test_file_with_another_hash_is_discarded(author, record):
    response = send_part(author, record, 0, sha256="ab" * 32)

    assert_error(response, 409, "checksum_mismatch")
    assert (count_rows(Media), list_partial_files()) == (0, [])


def test_any_part_of_a_stored_file_confirms_it(author, record):
    author.upload(record, CONTENT)

    assert send_part(author, record, 1000, 2000).json["remoteKey"] == record["id"]


def test_concurrent_last_parts_store_one_file(inspector, author, record):
    send_part(author, record, 0, 1000)

    responses = run_concurrently(
        *[partial(send_part, sign_in(inspector), record, 1000) for _ in range(4)]
    )

    assert [response.json.get("remoteKey") for response in responses] == [record["id"]] * 4
    assert (count_rows(Media), count_rows(Job)) == (1, 1)


def test_another_user_cannot_append_to_the_parts(author, foreman, record):
    send_part(author, record, 0, 1000)

    assert_error(send_part(sign_in(foreman), record, 1000), 409, "wrong_offset")


def test_assembled_file_is_validated(author, record):
    assert_error(send_part(author, record, 0, content=b"not an image"), 415, "unsupported_media")


def test_screenshot_is_accepted_in_parts(author):
    record = {"id": create_id(), "mediaType": "screenshot"}
    send_part(author, record, 0, 1000)

    assert send_part(author, record, 1000).json["remoteKey"] == record["id"]


@pytest.mark.parametrize(
    ("fields", "status", "code"),
    [
        ({"byteCount": 41 * 2**20}, 413, "payload_too_large"),
        ({"byteCount": 999}, 422, "validation_failed"),
        ({"sha256": "../name"}, 422, "validation_failed"),
        ({"offset": -1}, 422, "validation_failed"),
    ],
)
def test_invalid_part_stores_nothing(author, record, fields, status, code):
    stored_state = capture_stored_state()

    assert_error(send_part(author, record, 0, 1000, **fields), status, code)
    assert capture_stored_state() == stored_state


def test_prune_deletes_only_abandoned_parts(author, project, record):
    send_part(author, build_photo(project), 0, 1000)
    modified_at = time.time() - PART_RETENTION.total_seconds() - 60
    os.utime(list_partial_files()[0], (modified_at, modified_at))
    send_part(author, record, 0, 1000)

    assert prune_installation()["abandoned parts"] == 1
    assert send_part(author, record, 1000).json["remoteKey"] == record["id"]
