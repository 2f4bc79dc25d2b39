import pytest

from parapet.models import Project
from tests.support.factories import count_rows, create_org, create_project, create_user, sign_in
from tests.web.support import get_hidden_fields, get_text, submit_form

NEW_PROJECT_PATH = "/console/projects/new"
FIELDS = {
    "name": "Northgate",
    "site_address_label": "4100 Commerce Pkwy",
    "coordinates": "41.878, -87.629",
    "roof_type": "low_slope",
    "status": "on_hold",
    "time_zone": "America/Denver",
}


def test_new_project_reaches_its_members(console, org):
    user = create_user(org)

    submit_form(console, NEW_PROJECT_PATH, **FIELDS, member_ids=[str(user.id)])

    [project] = sign_in(user).get("/projects").json["projects"]
    expected = {
        "name": "Northgate",
        "siteAddressLabel": "4100 Commerce Pkwy",
        "lat": 41.878,
        "lng": -87.629,
        "roofType": "low_slope",
        "status": "on_hold",
        "timeZone": "America/Denver",
    }
    assert {key: project[key] for key in expected} == expected


def test_form_submitted_twice_creates_one_project(console):
    fields = get_hidden_fields(console, NEW_PROJECT_PATH) | FIELDS

    console.post(NEW_PROJECT_PATH, data=fields)
    console.post(NEW_PROJECT_PATH, data=fields)

    assert count_rows(Project) == 1


def test_user_of_another_organisation_is_not_added(console, project):
    outsider_id = str(create_user(create_org()).id)

    submit_form(console, f"/console/projects/{project.id}", **FIELDS, member_ids=[outsider_id])

    assert project.members == []


def test_edit_form_shows_the_stored_values(console, project, inspector):
    page = console.get(f"/console/projects/{project.id}").text

    assert 'value="41.878, -87.629"' in page
    assert '<option selected value="America/Chicago">' in page
    assert page.count("<input checked") == 1


def test_removed_member_loses_the_project(console, project, inspector):
    submit_form(console, f"/console/projects/{project.id}", **FIELDS)

    assert sign_in(inspector).get("/projects").json["projects"] == []


def test_coordinates_can_be_cleared(console, project):
    submit_form(console, f"/console/projects/{project.id}", **FIELDS | {"coordinates": " "})

    assert (project.lat, project.lng) == (None, None)


def test_project_changes_are_logged(console, project, inspector, admin):
    submit_form(console, f"/console/projects/{project.id}", **FIELDS, member_ids=[str(admin.id)])

    log = get_text(console.get("/console/activity"))

    assert "Edited the project Northgate" in log
    assert "Added Test Admin to Northgate" in log
    assert "Removed Test Inspector from Northgate" in log


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("name", "  ", "Enter a name."),
        ("name", "x" * 121, "Use at most 120 characters."),
        ("coordinates", "91, 10", "Enter a latitude up to 90"),
        ("coordinates", "https://maps.app.goo.gl/AbCd", "This link doesn't contain"),
        ("time_zone", "Mars/Olympus", "Not a valid choice."),
    ],
)
def test_invalid_field_is_refused(console, name, value, expected_message):
    response = submit_form(console, NEW_PROJECT_PATH, **FIELDS | {name: value})

    assert expected_message in get_text(response)
    assert count_rows(Project) == 0


def test_project_of_another_organisation_is_not_found(console):
    path = f"/console/projects/{create_project(create_org()).id}"

    assert submit_form(console, path, **FIELDS).status_code == 404
