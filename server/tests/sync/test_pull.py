import gzip
import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from parapet.models import Media, Project, Report, db
from parapet.services.sync import pull
from parapet.services.sync.changes import record_project_change, record_user_change
from parapet.services.sync.serialization import serialize_photo
from tests.support.assertions import assert_error, get_ids
from tests.support.concurrency import count_blocked_transactions, wait_until
from tests.support.factories import (
    build_photo,
    create_comment,
    create_member,
    create_photo,
    create_project,
    create_report,
    create_voice_note,
    sign_in,
    update_report,
)


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setitem(pull.PAGE_ROW_COUNTS, Media, 2)
    monkeypatch.setitem(pull.PAGE_ROW_COUNTS, Report, 2)


def pull_all_pages(client, project, since=0):
    pages = [client.pull(project, since).json]
    while pages[-1]["hasMore"]:
        pages.append(client.pull(project, pages[-1]["cursor"]).json)
    return pages


def collect_ids(pages, key):
    return [record_id for page in pages for record_id in get_ids(page[key])]


def create_photo_ids(author, project, count):
    return [str(create_photo(author, project, is_uploaded=False).id) for _ in range(count)]


def test_pull_returns_only_changes_after_cursor(project, inspector):
    client = sign_in(inspector)
    edited_report, _ = create_report(inspector, project), create_report(inspector, project)
    cursor = client.pull(project).json["cursor"]

    update_report(edited_report, summary="Edited")

    assert get_ids(client.pull(project, cursor).json["inspections"]) == [str(edited_report.id)]


def test_last_cursor_equals_project_change_sequence(project, inspector, viewer):
    create_report(inspector, project)
    client = sign_in(viewer)

    page = client.pull(project).json

    assert page["cursor"] == client.get("/projects").json["projects"][0]["changeSequence"] == 1
    assert page["hasMore"] is False


def test_page_names_the_role_that_filtered_it(project, viewer):
    assert sign_in(viewer).pull(project).json["role"] == "viewer"


def test_pull_excludes_other_projects(org, project, inspector):
    other_project = create_project(org, [inspector])
    create_photo(inspector, other_project)
    create_comment(inspector, create_report(inspector, other_project, is_submitted=True))
    create_voice_note(inspector, project)

    page = sign_in(inspector).pull(project).json

    assert [page["inspections"], page["photos"], page["comments"]] == [[], [], []]
    assert len(page["voiceNotes"]) == 1


def test_new_member_receives_whole_history(project, inspector):
    photo = create_photo(inspector, project)
    report = create_report(inspector, project, is_submitted=True, photoIds=[str(photo.id)])
    comment = create_comment(inspector, report)

    page = sign_in(create_member(project, "estimator")).pull(project).json

    assert get_ids(page["inspections"] + page["photos"] + page["comments"] + page["authors"]) == [
        str(row.id) for row in (report, photo, comment, inspector)
    ]


def test_removed_member_can_no_longer_pull(project, inspector):
    client = sign_in(inspector)

    project.members.remove(inspector)

    assert_error(client.pull(project), 404, "not_found")


def test_pages_hold_each_record_once_despite_equal_timestamps(
    project, inspector, small_pages, time_machine
):
    time_machine.move_to("2026-05-04T14:00:00Z", tick=False)
    photo_ids = create_photo_ids(inspector, project, 5)
    report_ids = [str(create_report(inspector, project).id) for _ in range(3)]

    pages = pull_all_pages(sign_in(inspector), project)

    assert len(pages) == 4
    assert collect_ids(pages, "photos") == photo_ids
    assert collect_ids(pages, "inspections") == report_ids


def test_page_never_splits_a_transaction(project, inspector, viewer, small_pages):
    photo_ids = create_photo_ids(inspector, project, 5)
    create_report(inspector, project, is_submitted=True, photoIds=photo_ids)

    page = sign_in(viewer).pull(project).json

    assert (len(page["inspections"]), len(page["photos"])) == (1, 5)


def test_viewer_pages_past_records_that_are_hidden(project, inspector, viewer, small_pages):
    create_photo_ids(inspector, project, 5)
    report = create_report(inspector, project, is_submitted=True)

    pages = pull_all_pages(sign_in(viewer), project)

    assert collect_ids(pages, "photos") == []
    assert collect_ids(pages, "inspections") == [str(report.id)]


def test_record_edited_between_pages_arrives_again(project, inspector, small_pages):
    reports = [create_report(inspector, project) for _ in range(3)]
    client = sign_in(inspector)
    cursor = client.pull(project).json["cursor"]

    update_report(reports[0], summary="Edited")

    pages = pull_all_pages(client, project, cursor)
    assert collect_ids(pages, "inspections") == [str(reports[2].id), str(reports[0].id)]


def test_late_commit_is_not_skipped(app, project, inspector):
    slow_photo_id = create_photo(inspector, project, is_uploaded=False).id
    later_photo = build_photo(project)
    reader, writer = sign_in(inspector), sign_in(inspector)
    pull_path = f"/sync?projectId={project.id}"

    with ThreadPoolExecutor(2) as executor, app.app_context():
        db.session.get_one(Media, slow_photo_id).change_sequence = record_project_change(project.id)
        later_push = executor.submit(writer.push, photo=later_photo)
        wait_until(count_blocked_transactions)
        cursor = executor.submit(reader.get, pull_path).result().json["cursor"]
        db.session.commit()
        later_push.result()

    photos = reader.pull(project, cursor).json["photos"]
    assert get_ids(photos) == [str(slow_photo_id), later_photo["id"]]


def test_pulled_photo_equals_schema_serialisation(project, inspector):
    markup = [{"type": "text", "color": "#FF0000", "points": [[0.5, 0.25]], "text": "Leak"}]
    photo = create_photo(
        inspector,
        project,
        takenAt="2026-05-04T14:05:00.123999Z",
        lat=41.87812345678901,
        markup=markup,
    )

    assert sign_in(inspector).pull(project).json["photos"] == [serialize_photo(photo)]


def test_pull_renames_deleted_author_although_no_record_changed(project, admin, viewer):
    create_report(admin, project, is_submitted=True)
    client = sign_in(viewer)
    cursor = client.pull(project).json["cursor"]

    admin.status = "deleted"
    record_user_change(admin)

    page = client.pull(project, cursor).json
    assert page["cursor"] > cursor
    assert page["authors"] == [{"id": str(admin.id), "name": "Former user"}]


def test_pull_is_compressed_on_request(project, inspector):
    create_photo_ids(inspector, project, 3)
    client = sign_in(inspector)

    response = client.get(f"/sync?projectId={project.id}", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.data)) == client.pull(project).json


def test_page_has_more_if_one_of_its_rows_changes_during_the_pull(monkeypatch, project, inspector):
    photo = create_photo(inspector, project)
    get_page = pull._get_page

    def get_page_then_change_photo(remaining):
        page = get_page(remaining)
        with db.engine.begin() as connection:
            for model, row_id in ((Project, project.id), (Media, photo.id)):
                change = update(model).values(change_sequence=page.end + 1)
                connection.execute(change.where(model.id == row_id))
        return page

    monkeypatch.setattr(pull, "_get_page", get_page_then_change_photo)

    page = sign_in(inspector).pull(project).json

    assert (page["photos"], page["hasMore"]) == ([], True)
