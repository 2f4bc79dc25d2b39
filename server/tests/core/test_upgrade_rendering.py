"""Everything that an earlier release stored can be rendered after all migrations."""

import psycopg
import pytest
from sqlalchemy import select

from parapet.models import Media, ProblemReport, Project, Report, User, db
from parapet.presentation.units import DISPLAY_UNITS
from parapet.services.media.storage import stage_file, store_original
from tests.support.databases import migrate_database
from tests.support.factories import create_browser, sign_in
from tests.support.files import build_image, build_recording
from tests.support.installations import get_user, open_installation
from tests.support.release_dump import ADMIN_EMAIL, DUMP_DIRECTORY, VIEWER_EMAIL
from tests.support.route_cases import PAGE_CASES


@pytest.fixture(params=sorted(DUMP_DIRECTORY.glob("*.sql")), ids=lambda path: path.stem)
def upgraded_installation(request, new_settings):
    with psycopg.connect(new_settings["DATABASE_URL"]) as connection:
        connection.execute(request.param.read_text(encoding="utf-8"))
    migrate_database(new_settings["DATABASE_URL"])
    with open_installation(new_settings):
        restore_media_files()
        yield


pytestmark = pytest.mark.usefixtures("upgraded_installation")


def restore_media_files():
    """A dump has no files, so generate the ones that were uploaded when it was written."""
    for media in get_rows(Media, Media.remote_key.is_not(None)):
        is_recording = media.media_type == "voice_note"
        content = build_recording() if is_recording else build_image((media.width, media.height))
        with stage_file([content]) as staged_path:
            store_original(media.id, staged_path)


def get_rows(model, *conditions):
    rows = db.session.scalars(select(model).where(*conditions)).all()
    assert rows
    return rows


def get_failures(client, paths):
    statuses = {path: client.get(path, follow_redirects=True).status_code for path in paths}
    return {path: status for path, status in statuses.items() if status != 200}


def list_download_paths(report):
    paths = [f"/reports/{report.id}", f"/reports/{report.id}/photos.zip"]
    for units in DISPLAY_UNITS:
        paths.append(f"/reports/{report.id}/pdf?units={units}")
        if report.report_type == "takeoff":
            export_path = f"/takeoffs/{report.id}/export?units={units}"
            paths += [f"{export_path}&format=csv", f"{export_path}&format=xlsx"]
    return paths


@pytest.mark.parametrize(("email", "min_snapshot_number"), [(ADMIN_EMAIL, 0), (VIEWER_EMAIL, 1)])
def test_every_report_renders_its_downloads_and_page(email, min_snapshot_number):
    user = get_user(email)
    reports = get_rows(Report, Report.snapshot_number >= min_snapshot_number)
    download_paths = [path for report in reports for path in list_download_paths(report)]

    assert get_failures(sign_in(user), download_paths) == {}
    assert get_failures(create_browser(user), [f"/r/{report.id}" for report in reports]) == {}


def test_every_photo_renders_with_its_stamp():
    photos = get_rows(Media, Media.media_type == "photo", Media.remote_key.is_not(None))
    paths = [f"/media/{photo.id}?size=stamped" for photo in photos]

    assert get_failures(sign_in(get_user(ADMIN_EMAIL)), paths) == {}


def test_every_console_page_renders():
    paths = [
        *(
            case.build_path(None)
            for case in PAGE_CASES
            if case.name.startswith("GET /console") and "{" not in case.name
        ),
        *(f"/console/reports/{report.id}" for report in get_rows(Report)),
        *(f"/console/projects/{project.id}" for project in get_rows(Project)),
        *(f"/console/problems/{problem.id}" for problem in get_rows(ProblemReport)),
        *(f"/console/users/{user.id}" for user in get_rows(User, User.status != "deleted")),
    ]

    assert get_failures(create_browser(get_user(ADMIN_EMAIL)), paths) == {}
