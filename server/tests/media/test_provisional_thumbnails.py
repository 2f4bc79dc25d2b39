import os
from io import BytesIO

import pytest
from PIL import Image

from parapet.operations.pruning import prune_installation
from parapet.services.media.storage import build_provisional_path
from tests.support.assertions import assert_error, capture_stored_state
from tests.support.factories import build_photo, sign_in
from tests.support.files import build_image

THUMBNAIL = build_image((480, 360), color="red")


def send_thumbnail(user, record, content=THUMBNAIL):
    return sign_in(user).upload(record, content, "/media/thumbnails")


def download_thumbnail(user, record):
    return sign_in(user).get(f"/media/{record['id']}/provisional")


def get_dominant_channel(response):
    pixel = Image.open(BytesIO(response.data)).getpixel((0, 0))
    return "RGB"[pixel.index(max(pixel))]


@pytest.fixture
def record(project):
    return build_photo(project)


def test_colleague_pulls_and_sees_the_thumbnail(project, inspector, foreman, record):
    send_thumbnail(inspector, record)

    [photo] = sign_in(foreman).pull(project).json["photos"]

    assert (photo["hasThumbnail"], photo["remoteKey"], photo["sha256"]) == (True, None, None)
    assert get_dominant_channel(download_thumbnail(foreman, record)) == "R"


def test_record_push_applies_after_the_thumbnail(inspector, record):
    send_thumbnail(inspector, record)

    photo = sign_in(inspector).push(photo=record | {"caption": "Drain"}).json["photo"]

    assert (photo["caption"], photo["hasThumbnail"]) == ("Drain", True)


@pytest.mark.parametrize("size", ["thumbnail", "preview", "full", "stamped"])
def test_thumbnail_is_never_served_as_the_photo(inspector, record, size):
    send_thumbnail(inspector, record)

    assert_error(sign_in(inspector).get(f"/media/{record['id']}?size={size}"), 404, "not_found")


def test_file_replaces_the_thumbnail(inspector, record):
    send_thumbnail(inspector, record)

    photo = sign_in(inspector).upload(record, build_image(color="blue")).json["photo"]

    assert not photo["hasThumbnail"]
    assert not build_provisional_path(record["id"]).exists()
    assert get_dominant_channel(download_thumbnail(inspector, record)) == "B"


def test_thumbnail_after_the_file_is_ignored(inspector, record):
    sign_in(inspector).upload(record, build_image())

    assert send_thumbnail(inspector, record).json["photo"]["remoteKey"] == record["id"]
    assert not build_provisional_path(record["id"]).exists()


def test_prune_deletes_an_unused_thumbnail_whose_file_never_came(inspector, record):
    send_thumbnail(inspector, record)
    os.utime(build_provisional_path(record["id"]), (0, 0))

    prune_installation()

    assert_error(download_thumbnail(inspector, record), 404, "not_found")


def test_only_the_author_sends_a_thumbnail(inspector, foreman, record):
    sign_in(inspector).push(photo=record)

    assert_error(send_thumbnail(foreman, record), 403, "forbidden")


def test_viewer_does_not_see_the_thumbnail_of_an_unpublished_photo(inspector, viewer, record):
    send_thumbnail(inspector, record)

    assert_error(download_thumbnail(viewer, record), 404, "not_found")


@pytest.mark.parametrize(
    ("content", "status", "code"),
    [
        (b"<html></html>", 415, "unsupported_media"),
        (THUMBNAIL + bytes(512 * 1024), 413, "payload_too_large"),
    ],
    ids=["not an image", "oversized"],
)
def test_invalid_thumbnail_stores_nothing(inspector, record, content, status, code):
    client = sign_in(inspector)
    stored_state = capture_stored_state()

    assert_error(client.upload(record, content, "/media/thumbnails"), status, code)
    assert capture_stored_state() == stored_state
