import pytest

from tests.support.assertions import assert_error
from tests.support.factories import create_id, create_org, create_project, create_user, sign_in


def push_new_project(user, **fields):
    return sign_in(user).push(project={"id": create_id(), "rev": 0, "name": "Dock 4", **fields})


def push_edit(user, project, **fields):
    record = {"id": str(project.id), "rev": project.rev, "name": project.name}
    return sign_in(user).push(project=record | fields)


def test_creator_becomes_the_only_member(foreman, viewer):
    record = push_new_project(foreman, memberIds=[str(viewer.id)]).json["project"]

    assert record["memberIds"] == [str(foreman.id)]
    assert record["id"] in sign_in(foreman).get("/projects").text


def test_viewer_cannot_create_a_project(viewer):
    assert_error(push_new_project(viewer), 403, "forbidden")


def test_repeated_creation_is_acknowledged(foreman):
    record, mutation_id = {"id": create_id(), "rev": 0, "name": "Dock 4"}, create_id()
    sign_in(foreman).push(mutation_id, project=record)

    assert sign_in(foreman).push(mutation_id, project=record).json["appliedRev"] == 1


def test_unknown_time_zone_becomes_the_default_of_the_organisation(app):
    user = create_user(create_org(default_time_zone="America/Denver"))

    record = push_new_project(user, timeZone="GMT+05:30").json["project"]

    assert record["timeZone"] == "America/Denver"


@pytest.mark.parametrize("fields", [{"name": " "}, {"lat": 41.0}, {"lat": None}, {"lng": 181}])
def test_invalid_fields_are_refused(foreman, fields):
    assert push_new_project(foreman, **fields).status_code == 422


def test_edit_leaves_the_status_and_omitted_keys(project, foreman):
    push_edit(foreman, project, customerName="Keystone")

    record = push_edit(foreman, project, status="closed", accessNotes="Hatch").json["project"]

    assert (record["status"], record["customerName"]) == ("active", "Keystone")
    assert record["accessNotes"] == "Hatch"


def test_stale_edit_is_a_conflict(project, foreman):
    response = push_edit(foreman, project, rev=0, name="Other")

    assert_error(response, 409, "rev_conflict")
    assert response.json["project"]["name"] == project.name


def test_viewer_cannot_edit_a_project(project, viewer):
    assert_error(push_edit(viewer, project, rev=0), 403, "forbidden")


@pytest.mark.parametrize("rev", [0, 1])
def test_project_of_others_is_not_found(org, foreman, rev):
    assert_error(push_edit(foreman, create_project(org), rev=rev), 404, "not_found")
