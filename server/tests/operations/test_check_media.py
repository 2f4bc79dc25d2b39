import pytest

from parapet.services.media.storage import get_media_path
from tests.support.factories import create_id, create_photo, create_voice_note


@pytest.fixture
def photo(inspector, project):
    return create_photo(inspector, project)


def run_check(app, *options):
    return app.test_cli_runner().invoke(args=["check-media", *options])


def test_intact_files_pass(app, photo):
    result = run_check(app)

    assert (result.exit_code, result.stdout) == (0, "Checked 1 files: 0 missing or damaged.\n")


def test_missing_recording_is_listed(app, inspector, project):
    path = get_media_path(create_voice_note(inspector, project).id)
    path.unlink()

    result = run_check(app, "--quick")

    assert result.exit_code == 1
    assert f"missing  {path}" in result.stdout


def test_changed_bytes_flag_the_photo(app, photo):
    path = get_media_path(photo.id)
    path.write_bytes(bytes(photo.byte_count))

    assert f"damaged  {path}" in run_check(app).stdout
    assert photo.is_file_missing


def test_file_without_row_is_listed_and_kept(app, photo):
    path = get_media_path(photo.id).with_name(create_id())
    path.write_bytes(b"uploaded after the database dump")

    result = run_check(app)

    assert f"no row   {path}" in result.stdout
    assert (result.exit_code, path.exists()) == (0, True)
