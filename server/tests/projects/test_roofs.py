import pytest

from parapet.services.projects.roof_records import serialize_roof
from parapet.services.reports.submissions import reopen_report
from parapet.services.sync.serialization import serialize_photo
from tests.support.assertions import assert_error
from tests.support.cases import load_case_table
from tests.support.factories import (
    build_background,
    build_roof,
    build_section,
    create_photo,
    create_project,
    create_report,
    create_roof,
    sign_in,
    update_report,
)


@pytest.fixture
def roof(project, inspector):
    return create_roof(inspector, project)


def get_snapshot_section_names(viewer, report):
    roof = sign_in(viewer).get(f"/reports/{report.id}").json["inspection"]["roof"]
    return [section["name"] for section in roof["sections"]]


def rename_section(user, roof, name):
    return sign_in(user).push(roof=serialize_roof(roof) | {"sections": [build_section(name=name)]})


def test_any_field_member_edits_the_roof(roof, foreman):
    assert rename_section(foreman, roof, "Dock").json["roof"]["sections"][0]["name"] == "Dock"


def test_viewer_reads_the_roof(project, roof, viewer):
    assert sign_in(viewer).pull(project).json["roofs"] == [serialize_roof(roof)]


def test_viewer_cannot_edit_the_roof(roof, viewer):
    assert_error(rename_section(viewer, roof, "Dock"), 403, "forbidden")


def test_second_roof_is_refused_with_the_first(project, roof, foreman):
    response = sign_in(foreman).push(roof=build_roof(project))

    assert_error(response, 409, "duplicate_roof")
    assert response.json["roof"] == serialize_roof(roof)


def test_stale_edit_is_a_conflict(roof, foreman):
    assert_error(sign_in(foreman).push(roof=serialize_roof(roof) | {"rev": 0}), 409, "rev_conflict")


def test_roof_id_of_another_project_is_not_found(org, roof, admin):
    record = build_roof(create_project(org), id=str(roof.id))

    assert_error(sign_in(admin).push(roof=record), 404, "not_found")


@pytest.mark.parametrize("case", load_case_table("outline-crossings")["cases"])
def test_only_a_crossing_outline_is_refused(project, inspector, case):
    outline = [{"lat": 41 - y / 111e3, "lng": x / 83e3 - 87} for x, y in case["corners"]]

    response = sign_in(inspector).push(
        roof=build_roof(project, sections=[build_section(outline=outline)])
    )

    assert response.status_code == (422 if case["isCrossing"] else 200)


def test_snapshot_keeps_the_roof_that_the_phone_submitted(project, roof, inspector, viewer):
    phone_roof = {"sections": [build_section(name="Not synced yet")]}

    report = create_report(inspector, project, is_submitted=True, roof=phone_roof)

    assert get_snapshot_section_names(viewer, report) == ["Not synced yet"]


def test_submission_without_a_roof_freezes_the_stored_one(project, roof, inspector, viewer):
    report = create_report(inspector, project, is_submitted=True)

    rename_section(inspector, roof, "Renamed later")

    assert get_snapshot_section_names(viewer, report) == ["Warehouse"]


def test_resubmission_without_a_roof_takes_the_current_one(project, roof, inspector, admin, viewer):
    report = create_report(inspector, project, is_submitted=True)
    rename_section(inspector, roof, "Dock")
    reopen_report(admin, report.id)

    update_report(report, state="submitted", roof=None)

    assert get_snapshot_section_names(viewer, report) == ["Dock"]


@pytest.fixture
def background_photo(project, roof, inspector):
    photo = create_photo(inspector, project, caption="Internal note")
    sign_in(inspector).push(roof=serialize_roof(roof) | {"background": build_background(photo)})
    return photo


def delete_photo(photo):
    deleted_photo = serialize_photo(photo) | {"deletedAt": "2026-05-05T10:00:00.000Z"}
    return sign_in(photo.author).push(photo=deleted_photo)


def remove_background(roof, user):
    sign_in(user).push(roof=serialize_roof(roof) | {"background": None})


@pytest.mark.parametrize(("size", "status"), [("preview", 200), ("full", 404), ("stamped", 404)])
def test_viewer_gets_only_a_scaled_copy_of_the_background(background_photo, viewer, size, status):
    assert sign_in(viewer).get(f"/media/{background_photo.id}?size={size}").status_code == status


def test_viewer_gets_no_record_of_the_background(project, background_photo, inspector, viewer):
    report = create_report(inspector, project, is_submitted=True)
    client = sign_in(viewer)

    assert client.pull(project).json["photos"] == []
    assert client.get(f"/reports/{report.id}").json["photos"] == []


def test_background_cannot_be_deleted(background_photo):
    assert_error(delete_photo(background_photo), 409, "invalid_state")


def test_removed_background_is_private_again(roof, background_photo, inspector, viewer):
    remove_background(roof, inspector)

    assert sign_in(viewer).get(f"/media/{background_photo.id}?size=preview").status_code == 404


def test_snapshot_keeps_its_background(project, roof, background_photo, inspector, viewer):
    create_report(inspector, project, is_submitted=True)

    remove_background(roof, inspector)

    assert_error(delete_photo(background_photo), 409, "invalid_state")
    assert sign_in(viewer).get(f"/media/{background_photo.id}?size=preview").status_code == 200
