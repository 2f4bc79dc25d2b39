import pytest

from parapet.services.projects.memberships import set_report_types
from parapet.services.reports.submissions import reopen_report
from parapet.services.sync.serialization import serialize_photo
from tests.support.factories import (
    build_finding,
    build_repair_item,
    create_member,
    create_photo,
    create_repair_report,
    create_report,
    sign_in,
    update_report,
)

NO_POSITION = dict.fromkeys(["lat", "lng", "accuracyM"])


def get_view(user, report):
    return sign_in(user).get(f"/reports/{report.id}").json


def edit_caption(photo, caption):
    return sign_in(photo.author).push(photo=serialize_photo(photo) | {"caption": caption})


def test_report_keeps_its_defect_and_before_photo_after_the_finding_is_removed(
    project, inspector, admin, viewer, inspection, finding, before_photo
):
    repair = create_repair_report(inspector, project, build_repair_item(finding))
    view = get_view(viewer, repair)
    reopen_report(admin, inspection.id)

    update_report(inspection, state="submitted", findings=[])

    assert get_view(viewer, repair)["repairReport"] == view["repairReport"]
    assert [copy["status"] for copy in view["repairReport"]["defects"]] == ["repaired"]
    assert [photo["id"] for photo in view["photos"]] == [str(before_photo.id)]
    assert sign_in(viewer).get(f"/media/{before_photo.id}").status_code == 200


def test_later_report_does_not_freeze_a_before_photo(
    project, inspector, admin, inspection, finding, before_photo
):
    create_repair_report(inspector, project, build_repair_item(finding))
    reopen_report(admin, inspection.id)

    assert edit_caption(before_photo, "Corrected").status_code == 200


def test_later_report_does_not_publish_a_draft_caption(
    project, inspector, admin, viewer, inspection, finding, before_photo
):
    reopen_report(admin, inspection.id)
    edit_caption(before_photo, "Unfinished")

    repair = create_repair_report(inspector, project, build_repair_item(finding))

    assert get_view(viewer, repair)["photos"][0]["caption"] == "Lap at the drain"


def test_before_photo_on_a_colleagues_phone_does_not_delay_the_lock(project, inspector):
    photo = create_photo(inspector, project, is_uploaded=False)
    finding = build_finding(photoIds=[str(photo.id)])
    create_report(inspector, project, is_submitted=True, findings=[finding])

    repair = create_repair_report(
        create_member(project, "foreman"), project, build_repair_item(finding)
    )

    assert repair.state == "locked"


def get_downloadable_indexes(user, photos):
    client = sign_in(user)
    statuses = [client.get(f"/media/{photo.id}").status_code for photo in photos]
    return [index for index, status in enumerate(statuses) if status == 200]


@pytest.mark.parametrize(
    ("located_indexes", "overlaid_index", "expected_indexes"),
    [([0, 1, 2], None, [0]), ([1, 2], None, [1]), ([], None, [0]), ([0, 1, 2], 2, [0, 2])],
)
def test_repair_report_publishes_only_the_before_photos_that_it_shows(
    project, inspector, admin, viewer, located_indexes, overlaid_index, expected_indexes
):
    set_report_types(admin, project, viewer, ["repair_report"])
    photos = [
        create_photo(inspector, project, **({} if index in located_indexes else NO_POSITION))
        for index in range(3)
    ]
    finding = build_finding(photoIds=[str(photo.id) for photo in photos])
    create_report(inspector, project, is_submitted=True, findings=[finding])
    overlaid_id = None if overlaid_index is None else str(photos[overlaid_index].id)
    after_photo = create_photo(inspector, project, beforePhotoId=overlaid_id)

    create_repair_report(
        inspector, project, build_repair_item(finding, photoIds=[str(after_photo.id)])
    )

    assert get_downloadable_indexes(viewer, photos) == expected_indexes


def test_repair_report_publishes_one_photo_of_a_defect_that_it_only_lists(
    project, inspector, admin, viewer, finding
):
    set_report_types(admin, project, viewer, ["repair_report"])
    photos = [create_photo(inspector, project) for _ in range(2)]
    listed_finding = build_finding(photoIds=[str(photo.id) for photo in photos])
    create_report(inspector, project, is_submitted=True, findings=[finding, listed_finding])

    create_repair_report(inspector, project, build_repair_item(finding))

    assert get_downloadable_indexes(viewer, photos) == [0]
