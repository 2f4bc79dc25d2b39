from datetime import timedelta
from uuid import uuid4

import pytest

from parapet.clock import get_now
from parapet.models import Roof, db
from parapet.operations.pruning import prune_installation
from parapet.services.media.storage import get_media_path
from parapet.services.sync.serialization import serialize_photo
from tests.support.factories import (
    build_finding,
    build_report,
    create_photo,
    create_report,
    save_row,
    sign_in,
)
from tests.support.files import build_image

DELETED_AT = "2020-01-01T00:00:00.000Z"


@pytest.fixture
def prune_after(time_machine):
    def prune(days):
        db.session.commit()
        time_machine.move_to(get_now() + timedelta(days=days))
        return prune_installation()

    return prune


@pytest.fixture
def deleted_photo(inspector, project):
    return create_photo(inspector, project, deletedAt=DELETED_AT)


@pytest.mark.parametrize(("days", "is_kept"), [(29, True), (31, False)])
def test_deleted_photo_is_kept_30_days_by_the_servers_clock(
    deleted_photo, prune_after, days, is_kept
):
    prune_after(days)

    assert get_media_path(deleted_photo.id).exists() is is_kept


def test_restored_photo_is_kept(deleted_photo, inspector, prune_after):
    sign_in(inspector).push(photo=serialize_photo(deleted_photo) | {"deletedAt": None})

    assert prune_after(31)["deleted photos"] == 0


@pytest.mark.parametrize("is_submitted", [False, True])
def test_deleted_photo_in_report_is_kept(inspector, project, prune_after, is_submitted):
    photo = create_photo(inspector, project)
    findings = [build_finding(photoIds=[str(photo.id)])]
    create_report(inspector, project, is_submitted=is_submitted, findings=findings)
    photo.deleted_at = get_now()  # A submission leaves out the photos that were deleted before it.

    assert prune_after(31)["deleted photos"] == 0


def test_deleted_roof_background_is_kept(deleted_photo, inspector, project, prune_after):
    content = {"background": {"photoId": str(deleted_photo.id)}}
    save_row(Roof(project_id=project.id, author_id=inspector.id, content=content))

    assert prune_after(31)["deleted photos"] == 0


def test_offline_phone_can_submit_and_restore_pruned_photo(
    deleted_photo, inspector, project, prune_after
):
    prune_after(31)
    create_report(inspector, project, is_submitted=True, photoIds=[str(deleted_photo.id)])
    client = sign_in(inspector)

    client.upload(serialize_photo(deleted_photo), build_image())

    assert client.get(f"/media/{deleted_photo.id}").data == build_image()


@pytest.mark.parametrize(("days", "expected_count"), [(89, 0), (91, 1)])
def test_derived_image_is_pruned_after_90_days(
    inspector, project, prune_after, days, expected_count
):
    photo = create_photo(inspector, project)
    get_media_path(photo.id, "preview")

    assert prune_after(days)["derived images"] == expected_count
    assert sign_in(inspector).get(f"/media/{photo.id}?size=preview").status_code == 200


def test_derived_image_of_missing_original_is_kept(inspector, project, prune_after):
    photo = create_photo(inspector, project)
    get_media_path(photo.id, "preview")
    photo.is_file_missing = True

    assert prune_after(91)["derived images"] == 0


def test_newest_mutation_of_record_is_still_acknowledged(inspector, project, prune_after):
    record, mutation_id = build_report(project), uuid4()
    sign_in(inspector).push(inspection=record)
    edit = record | {"rev": 1, "summary": "Sound"}
    sign_in(inspector).push(mutation_id, inspection=edit)

    assert prune_after(365)["mutations"] == 1
    assert sign_in(inspector).push(mutation_id, inspection=edit).json["inspection"]["rev"] == 2
