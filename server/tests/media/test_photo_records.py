from uuid import UUID

import pytest

from parapet.models import Media, db
from parapet.services.reports.submissions import reopen_report
from parapet.services.sync.serialization import serialize_photo
from tests.support.assertions import assert_error
from tests.support.factories import (
    build_finding,
    build_photo,
    create_id,
    create_photo,
    create_report,
    create_voice_note,
    sign_in,
)
from tests.support.files import build_image

DELETED_AT = "2026-05-04T15:00:00.000Z"
OFFICE_CAPTURE_FIELDS = {
    "lat": 40.7,
    "lng": -74.0,
    "accuracyM": 99,
    "headingDeg": 10,
    "takenAt": "2026-06-01T09:00:00.000Z",
    "source": "library",
    "isLocationMocked": True,
    "parentType": "takeoff",
}


@pytest.fixture
def photo(inspector, project):
    return create_photo(inspector, project)


def edit_photo(photo, **fields):
    return sign_in(photo.author).push(photo=serialize_photo(photo) | fields)


def test_editing_caption_changes_no_capture_or_file_field(photo):
    original = serialize_photo(photo)

    reply = edit_photo(
        photo, caption="North drain", sha256="0" * 64, remoteKey=None, **OFFICE_CAPTURE_FIELDS
    )

    assert reply.json["photo"] == original | {"caption": "North drain", "rev": 2}


def test_upload_changes_neither_capture_fields_nor_rev(project, inspector):
    record = serialize_photo(create_photo(inspector, project, is_uploaded=False))

    stored = sign_in(inspector).upload(record | OFFICE_CAPTURE_FIELDS, build_image()).json["photo"]

    for key in [*OFFICE_CAPTURE_FIELDS, "rev"]:
        assert stored[key] == record[key]


def test_record_syncs_ahead_of_its_file(project, inspector, foreman):
    photo = create_photo(inspector, project, is_uploaded=False)
    client = sign_in(foreman)

    assert client.pull(project).json["photos"][0]["remoteKey"] is None
    assert_error(client.get(f"/media/{photo.id}"), 404, "not_found")


def test_file_arrival_reaches_colleagues(project, inspector, foreman):
    record = serialize_photo(create_photo(inspector, project, is_uploaded=False))
    cursor = sign_in(foreman).pull(project).json["cursor"]

    remote_key = sign_in(inspector).upload(record, build_image()).json["remoteKey"]

    assert sign_in(foreman).pull(project, cursor).json["photos"][0]["remoteKey"] == remote_key


def test_first_push_applies_when_the_file_arrived_first(project, inspector):
    client, record = sign_in(inspector), build_photo(project, caption="North drain")
    remote_key = client.upload(record, build_image()).json["remoteKey"]

    stored = client.push(photo=record).json["photo"]

    assert (stored["rev"], stored["caption"], stored["remoteKey"]) == (1, "North drain", remote_key)


def test_editable_fields_are_stored(photo):
    fields = {
        "markup": [{"type": "arrow", "color": "#FFCC00", "points": [[0, 0], [1, 0.5]]}],
        "planLat": 41.8782,
        "planLng": -87.6292,
        "beforePhotoId": create_id(),
        "deletedAt": DELETED_AT,
    }

    edit_photo(photo, **fields)

    assert fields.items() <= serialize_photo(photo).items()


def test_stale_photo_edit_gets_409_with_server_record(photo):
    response = edit_photo(photo, rev=0, caption="Stale")

    assert_error(response, 409, "rev_conflict")
    assert response.json["photo"] == serialize_photo(photo)


@pytest.mark.parametrize("fields", [{"caption": "Changed"}, {"deletedAt": DELETED_AT}])
def test_photo_in_submitted_report_cannot_be_edited(project, inspector, photo, fields):
    create_report(inspector, project, is_submitted=True, photoIds=[str(photo.id)])

    assert_error(edit_photo(photo, **fields), 409, "report_locked")


def test_unchanged_record_of_submitted_photo_is_acknowledged(project, inspector):
    client, record = sign_in(inspector), build_photo(project)
    client.upload(record, build_image())
    create_report(inspector, project, is_submitted=True, photoIds=[record["id"]])

    assert client.push(photo=record).status_code == 200


def test_photo_in_reopened_report_can_be_edited_but_not_deleted(project, inspector, admin, photo):
    report = create_report(inspector, project, is_submitted=True, photoIds=[str(photo.id)])
    reopen_report(admin, report.id)

    assert edit_photo(photo, caption="Corrected").status_code == 200
    assert_error(edit_photo(photo, deletedAt=DELETED_AT), 409, "report_locked")


def submit_with_deleted_photo(author, project, photo):
    edit_photo(photo, deletedAt=DELETED_AT)
    region = {"photoId": str(photo.id), "x": 0, "y": 0, "w": 0.5, "h": 0.5}
    finding = build_finding(photoIds=[str(photo.id)], aiRegion=region)
    return create_report(
        author, project, is_submitted=True, photoIds=[str(photo.id)], findings=[finding]
    )


def test_submission_publishes_no_photo_deleted_meanwhile(project, admin, viewer, photo):
    report = submit_with_deleted_photo(admin, project, photo)

    view = sign_in(viewer).get(f"/reports/{report.id}")

    assert view.status_code == 200
    assert str(photo.id) not in view.text
    assert photo.deleted_at is not None
    assert_error(sign_in(viewer).get(f"/media/{photo.id}"), 404, "not_found")


def test_both_users_are_told_of_omitted_photo(project, inspector, admin, viewer, photo):
    submit_with_deleted_photo(admin, project, photo)

    def is_told(user):
        notifications = sign_in(user).get("/notifications").json["notifications"]
        return any(
            item["body"].startswith("Deleted photos were left out") for item in notifications
        )

    assert [is_told(user) for user in (inspector, admin, viewer)] == [True, True, False]


def test_deleted_record_arriving_after_submission_is_restored(project, inspector):
    record = build_photo(project, deletedAt=DELETED_AT)
    create_report(inspector, project, is_submitted=True, photoIds=[record["id"]])

    sign_in(inspector).push(photo=record)

    assert db.session.get_one(Media, UUID(record["id"])).deleted_at is None


def test_voice_note_cannot_be_edited_as_a_photo(project, inspector):
    record = build_photo(project, id=str(create_voice_note(inspector, project).id))

    assert_error(sign_in(inspector).push(photo=record), 404, "not_found")
