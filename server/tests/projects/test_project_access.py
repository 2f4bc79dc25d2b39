import pytest

from parapet.models import db
from tests.support.assertions import get_ids
from tests.support.factories import create_org, create_project, create_report, create_user, sign_in

SITE_DETAILS = {
    "contact_name": "Pat Okafor",
    "contact_phone": "312-555-0142",
    "access_notes": "Gate code 4471",
}


@pytest.fixture
def project(org):
    return create_project(org, customer_name="Harbor REIT", **SITE_DETAILS)


def list_projects(user):
    return sign_in(user).get("/projects").json["projects"]


def list_notifications(user):
    return sign_in(user).get("/notifications").json["notifications"]


def test_staff_receive_site_contact_and_access_notes(inspector):
    [record] = list_projects(inspector)

    assert [record["contactName"], record["contactPhone"], record["accessNotes"]] == [
        *SITE_DETAILS.values()
    ]


@pytest.mark.parametrize("path", ["/projects", "/reports/{id}"])
def test_viewer_receives_customer_but_no_site_details(project, inspector, viewer, path):
    report = create_report(inspector, project, is_submitted=True)

    body = sign_in(viewer).get(path.format(id=report.id)).text

    assert "Harbor REIT" in body
    assert not any(value in body for value in SITE_DETAILS.values())


def test_access_to_all_projects_reaches_every_project_of_own_org(org, project):
    create_project(create_org())
    user = create_user(org, has_access_to_all_projects=True)

    assert get_ids(list_projects(user)) == [str(project.id)]


def test_access_to_all_projects_is_ignored_for_viewer(org, project):
    assert list_projects(create_user(org, "viewer", has_access_to_all_projects=True)) == []


def test_access_to_all_projects_includes_notifications(org, project, inspector):
    user = create_user(org, "foreman", has_access_to_all_projects=True)

    create_report(inspector, project, is_submitted=True)

    assert len(list_notifications(user)) == 1


def test_me_has_default_time_zone(org, inspector):
    org.default_time_zone = "America/Denver"
    db.session.commit()

    assert sign_in(inspector).get("/me").json["org"]["defaultTimeZone"] == "America/Denver"
