import pytest

from parapet.models import db
from tests.support.factories import create_org, create_project, create_user, sign_in
from tests.web.support import follow_redirect, get_form_fields, get_text, submit_form


@pytest.fixture
def invitee(org):
    return create_user(org, email="sam@exmaple.com", email_verified=False)


def save_user(console, user, **changes):
    path = f"/console/users/{user.id}"
    return console.post(path, data=get_form_fields(console.get(path)) | changes)


def withdraw_invitation(console, user, shown_email):
    return submit_form(console, f"/console/users/{user.id}/withdraw", shown_email=shown_email)


def get_project_names(user):
    return sorted(project["name"] for project in sign_in(user).get("/projects").json["projects"])


def test_users_page_replaces_assigned_projects(console, org, inspector):
    depot = create_project(org, name="Depot")

    save_user(console, inspector, project_ids=[str(depot.id)])

    assert get_project_names(inspector) == ["Depot"]
    log = get_text(console.get("/console/activity"))
    assert "Added Test Inspector to Depot" in log
    assert "Removed Test Inspector from Lakeside Warehouse" in log


def test_customer_adds_its_projects_in_every_spelling(console, org, viewer):
    for name, customer_name in [("A", "Sam’s Club"), ("B", "SAM'S CLUB"), ("C", "Harbor REIT")]:
        create_project(org, name=name, customer_name=customer_name)

    save_user(console, viewer, added_customer_name="Sam’s Club")

    assert get_project_names(viewer) == ["A", "B", "Lakeside Warehouse"]


def test_project_of_another_organisation_is_not_assigned(console, inspector):
    foreign_project = create_project(create_org())

    save_user(console, inspector, project_ids=[str(foreign_project.id)])

    assert foreign_project.members == []


def test_all_projects_includes_later_ones(console, org, inspector):
    save_user(console, inspector, has_access_to_all_projects="y")

    create_project(org, name="Depot")

    assert get_project_names(inspector) == ["Depot", "Lakeside Warehouse"]


def test_viewer_is_refused_all_projects(console, viewer):
    response = save_user(console, viewer, has_access_to_all_projects="y")

    assert "A viewer can't have all projects" in get_text(response)
    assert not viewer.has_access_to_all_projects


def test_corrected_address_gets_a_new_invitation(console, invitee, mailer):
    save_user(console, invitee, email="Sam Lee <Sam@example.com>")

    assert invitee.email == "sam@example.com"
    assert [message["To"] for message in mailer.messages] == ["sam@example.com"]


def test_code_mailed_to_the_wrong_address_becomes_void(console, client, invitee, mailer):
    client.post("/auth/code", json={"email": invitee.email})
    code = mailer.get_last_code()

    save_user(console, invitee, email="sam@example.com")

    response = client.post("/auth/verify", json={"email": "sam@example.com", "code": code})
    assert response.status_code == 401


def test_correction_to_an_address_in_use_stores_nothing(console, admin, invitee):
    response = save_user(console, invitee, email=admin.email, name="Sam Lee")

    assert "already has a Parapet account" in get_text(response)
    assert (invitee.email, invitee.name) == ("sam@exmaple.com", "Test Inspector")


def test_address_of_a_user_who_has_signed_in_cannot_change(console, inspector):
    response = save_user(console, inspector, email="other@example.com")

    assert "has signed in, so the address can't change" in get_text(response)
    assert inspector.email != "other@example.com"


def test_withdrawn_invitation_removes_the_user(console, client, project, invitee):
    project.members.append(invitee)
    db.session.commit()

    withdraw_invitation(console, invitee, invitee.email)

    assert project.members == []
    assert client.post("/auth/code", json={"email": "sam@exmaple.com"}).status_code == 404
    assert "Withdrew an invitation" in get_text(console.get("/console/activity"))


def test_invitation_is_not_withdrawn_after_sign_in(console, inspector):
    page = follow_redirect(console, withdraw_invitation(console, inspector, inspector.email))

    assert "Nothing was withdrawn, because Test Inspector has signed in" in get_text(page)


def test_invitation_is_not_withdrawn_after_a_correction(console, invitee):
    save_user(console, invitee, email="sam@example.com")

    withdraw_invitation(console, invitee, "sam@exmaple.com")

    assert invitee.status == "active"
