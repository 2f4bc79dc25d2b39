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
