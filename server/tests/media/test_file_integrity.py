import shutil
from types import SimpleNamespace

import pytest

from parapet.models import Media
from parapet.services.media.storage import get_media_path
from parapet.services.sync.serialization import serialize_photo
from tests.support.assertions import assert_error
from tests.support.factories import build_photo, count_rows, create_photo, sign_in
from tests.support.files import build_image

CONTENT = build_image(color="red")


@pytest.fixture
def photo(inspector, project):
    return create_photo(inspector, project, CONTENT)


@pytest.fixture
def author_client(inspector):
    return sign_in(inspector)


@pytest.fixture
def unmounted_volume(app, photo, tmp_path):
    app.config["MEDIA_DIRECTORY"] = tmp_path / "mount-point"
    (tmp_path / "mount-point/originals").mkdir(parents=True)


@pytest.mark.parametrize("size", ["full", "thumbnail", "stamped"])
def test_download_of_missing_original_is_not_found(author_client, photo, size):
    get_media_path(photo.id).unlink()

    assert_error(author_client.get(f"/media/{photo.id}?size={size}"), 404, "not_found")


@pytest.mark.parametrize("byte_count", [len(CONTENT), None], ids=["size known", "stored by 1.0"])
def test_pull_announces_truncated_original(author_client, photo, project, byte_count):
    photo.byte_count, cursor = byte_count, project.change_sequence
    get_media_path(photo.id).write_bytes(CONTENT[:-100])

    author_client.get(f"/media/{photo.id}")

    assert author_client.pull(project, cursor).json["photos"][0]["isFileMissing"] is True


def test_file_stored_by_1_0_gets_its_size_on_first_read(author_client, photo):
    photo.byte_count = None

    assert author_client.get(f"/media/{photo.id}").data == CONTENT
    assert photo.byte_count == len(CONTENT)


@pytest.mark.parametrize("damaged_content", [CONTENT[:-100], bytes(len(CONTENT))], ids=len)
def test_upload_with_recorded_hash_restores_original(author_client, photo, damaged_content):
    record = serialize_photo(photo)
    get_media_path(photo.id).write_bytes(damaged_content)

    reply = author_client.upload(record, CONTENT).json

    assert reply["photo"] == record
    assert get_media_path(photo.id).read_bytes() == CONTENT


def test_upload_with_other_hash_does_not_replace_missing_original(author_client, photo):
    get_media_path(photo.id).unlink()

    response = author_client.upload(serialize_photo(photo), build_image(color="blue"))

    assert_error(response, 422, "validation_failed")
    assert not get_media_path(photo.id).exists()


def test_original_copied_back_by_operator_is_served_again(author_client, photo):
    get_media_path(photo.id).unlink()
    author_client.get(f"/media/{photo.id}")

    get_media_path(photo.id).write_bytes(CONTENT)

    assert author_client.get(f"/media/{photo.id}").data == CONTENT
    assert not photo.is_file_missing


@pytest.mark.usefixtures("unmounted_volume")
def test_unmounted_volume_does_not_flag_files(author_client, photo):
    assert_error(author_client.get(f"/media/{photo.id}"), 503, "unavailable")
    assert not photo.is_file_missing


@pytest.mark.usefixtures("unmounted_volume")
def test_unmounted_volume_refuses_upload(author_client, project):
    assert_error(author_client.upload(build_photo(project), CONTENT), 503, "unavailable")
    assert count_rows(Media) == 1


def test_full_disk_refuses_upload(author_client, project, monkeypatch):
    monkeypatch.setattr(shutil, "disk_usage", lambda _path: SimpleNamespace(free=2**20))

    assert_error(author_client.upload(build_photo(project), CONTENT), 503, "unavailable")
