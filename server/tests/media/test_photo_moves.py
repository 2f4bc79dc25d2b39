import pytest

from parapet.services.sync.serialization import serialize_photo
from tests.support.assertions import assert_error
from tests.support.factories import (
    build_background,
    build_photo,
    build_report,
    create_photo,
    create_project,
    create_report,
    create_roof,
    sign_in,
    update_report,
)
from tests.support.files import build_image


@pytest.fixture
def target(org, inspector, foreman):
    return create_project(org, [inspector, foreman])


@pytest.fixture
def photo(project, inspector):
    return create_photo(inspector, project)


def move(user, photo, target):
    return sign_in(user).push(photo=serialize_photo(photo) | {"projectId": str(target.id)})


def test_move_keeps_the_stamp_and_the_file(photo, target, inspector):
    record = serialize_photo(photo)
    target_id = str(target.id)

    move(inspector, photo, target)

    location = {"projectId": target_id, "parentType": "project", "parentId": target_id}
    assert sign_in(inspector).pull(target).json["photos"] == [record | location | {"rev": 2}]
    assert sign_in(inspector).get(f"/media/{photo.id}").status_code == 200


def test_source_project_announces_the_move(project, photo, target, inspector, admin):
    cursor = sign_in(inspector).pull(project).json["cursor"]

    move(admin, photo, target)

    assert sign_in(inspector).pull(project, cursor).json["movedPhotos"] == [
        {"id": str(photo.id), "targetProjectId": str(target.id), "rev": 2}
    ]


def test_colleague_cannot_move_a_photo(photo, target, foreman):
    assert_error(move(foreman, photo, target), 403, "forbidden")


def test_photo_cannot_move_to_an_unassigned_project(org, photo, inspector):
    assert_error(move(inspector, photo, create_project(org)), 404, "not_found")


@pytest.mark.parametrize("is_submitted", [False, True])
def test_photo_in_a_report_stays(project, photo, target, inspector, is_submitted):
    create_report(inspector, project, is_submitted=is_submitted, photoIds=[str(photo.id)])

    assert_error(move(inspector, photo, target), 409, "invalid_state")


def test_background_of_a_roof_stays(project, photo, target, inspector):
    create_roof(inspector, project, background=build_background(photo))

    assert_error(move(inspector, photo, target), 409, "invalid_state")


def test_upload_in_flight_reaches_the_moved_photo(project, target, inspector):
    photo = create_photo(inspector, project, is_uploaded=False)
    move(inspector, photo, target)
    cursor = sign_in(inspector).pull(target).json["cursor"]

    sign_in(inspector).upload(build_photo(project, id=str(photo.id)), build_image())

    assert sign_in(inspector).pull(target, cursor).json["photos"][0]["remoteKey"]


def test_late_submission_moves_the_photo_back(project, photo, target, inspector, foreman):
    move(inspector, photo, target)

    report = create_report(foreman, project, is_submitted=True, photoIds=[str(photo.id)])

    assert (photo.project_id, report.state) == (project.id, "locked")
    assert sign_in(inspector).pull(target).json["movedPhotos"][0]["id"] == str(photo.id)


def test_late_roof_background_moves_the_photo_back(project, photo, target, inspector):
    move(inspector, photo, target)

    create_roof(inspector, project, background=build_background(photo))

    assert photo.project_id == project.id


def test_late_reference_is_refused_if_the_target_uses_the_photo(project, photo, target, inspector):
    move(inspector, photo, target)
    create_report(inspector, target, photoIds=[str(photo.id)])

    response = sign_in(inspector).push(inspection=build_report(project, photoIds=[str(photo.id)]))

    assert list(response.json["error"]["fields"]) == ["inspection.photoIds"]


def test_refusal_names_each_photo_that_the_target_uses(project, target, inspector):
    photos = [create_photo(inspector, project) for _ in range(3)]
    photo_ids = [str(photo.id) for photo in photos]
    for photo in photos:
        move(inspector, photo, target)
    create_report(inspector, target, photoIds=photo_ids[:2])

    response = sign_in(inspector).push(inspection=build_report(project, photoIds=photo_ids))

    [message] = response.json["error"]["fields"]["inspection.photoIds"]
    assert [photo_id in message for photo_id in photo_ids] == [True, True, False]


def test_reference_does_not_take_a_photo_that_was_never_here(project, photo, target, inspector):
    update_report(create_report(inspector, target), photoIds=[str(photo.id)])

    assert photo.project_id == project.id


def test_move_locks_a_submission_that_arrived_first(photo, target, inspector):
    report = create_report(inspector, target, is_submitted=True, photoIds=[str(photo.id)])

    move(inspector, photo, target)

    assert report.state == "locked"
