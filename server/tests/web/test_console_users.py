import pytest
from sqlalchemy import select

from parapet.mail import MailError
from parapet.models import User, db
from tests.support.factories import count_rows, create_org, create_user, sign_in
from tests.web.support import follow_redirect, get_text, sign_in_browser, submit_form


def invite_user(console, email="sam@example.com"):
    return submit_form(console, "/console/users/new", name=" Sam  Lee ", email=email, role="viewer")


@pytest.mark.parametrize(
    "email", [" Sam@Example.COM ", "Sam Lee <sam@example.com>;", "mailto:sam@example.com\u200b"]
)
def test_invitation_creates_an_unverified_user(console, org, email):
    invite_user(console, email)

    user = db.session.scalars(select(User).filter_by(email="sam@example.com")).one()
    assert (user.name, user.role, user.org, user.email_verified) == (
        "Sam Lee",
        "viewer",
        org,
        False,
    )


def test_invitation_is_mailed(console, mailer):
    invite_user(console)

    [message] = mailer.messages
    assert message["To"] == "sam@example.com"
    assert message["Subject"] == "You're invited to Summit Roofing on Parapet"


def test_user_is_kept_when_the_invitation_cannot_be_mailed(console, mailer):
    mailer.error = MailError()

    page = follow_redirect(console, invite_user(console))

    assert "We couldn't send the invitation" in get_text(page)
    assert count_rows(User) == 2


def test_invitation_can_be_resent(console, inspector, mailer):
    submit_form(console, f"/console/users/{inspector.id}/invitation")

    assert [message["To"] for message in mailer.messages] == [inspector.email]


@pytest.mark.parametrize("email", ["sam", "sam@", "sam@example", "a@example.com, b@example.com"])
def test_invalid_address_is_refused_and_the_form_is_kept(console, email):
    response = invite_user(console, email)

    assert "Enter one address" in get_text(response)
    assert 'value="Sam Lee"' in response.text


def test_address_of_another_organisation_is_refused(console):
    create_user(create_org(), email="sam@example.com")

    assert "already has a Parapet account" in get_text(invite_user(console))


def test_role_change_applies_to_the_users_session(console, inspector):
    phone = sign_in(inspector)

    submit_form(console, f"/console/users/{inspector.id}", name=inspector.name, role="viewer")

    assert phone.get("/me").json["user"]["role"] == "viewer"


def test_disabled_user_is_refused_with_the_reason(console, inspector):
    phone = sign_in(inspector)

    submit_form(console, f"/console/users/{inspector.id}/disable")

    assert phone.get("/projects").json["error"]["code"] == "user_disabled"


def test_re_enabled_user_can_sign_in(console, inspector):
    submit_form(console, f"/console/users/{inspector.id}/disable")

    submit_form(console, f"/console/users/{inspector.id}/enable")

    assert sign_in(inspector).get("/me").status_code == 200


def test_re_enabling_does_not_restore_earlier_sessions(console, org):
    other_admin = create_user(org, "admin")
    phone, browser = sign_in(other_admin), sign_in_browser(other_admin)

    submit_form(console, f"/console/users/{other_admin.id}/disable")
    submit_form(console, f"/console/users/{other_admin.id}/enable")

    assert phone.get("/me").status_code == 401
    assert browser.get("/console/users").location.startswith("/sign-in")


def test_last_active_admin_cannot_be_demoted(console, admin, org):
    create_user(org, "admin", status="disabled")

    response = submit_form(console, f"/console/users/{admin.id}", name="Dana", role="foreman")

    assert "This is the only admin" in get_text(response)
    assert admin.role == "admin"


def test_last_admin_cannot_be_disabled(console, admin):
    response = submit_form(console, f"/console/users/{admin.id}/disable")

    assert "This is the only admin" in get_text(follow_redirect(console, response))


def test_admin_can_step_down_when_there_is_another(console, admin, org):
    create_user(org, "admin")

    submit_form(console, f"/console/users/{admin.id}", name="Dana", role="foreman")

    assert console.get("/console/users").status_code == 403


def test_last_admin_can_delete_their_own_account(admin):
    assert sign_in(admin).delete("/me", json={"email": admin.email}).status_code == 204


@pytest.mark.parametrize("action_path", ["", "/disable", "/enable", "/invitation"])
def test_user_of_another_organisation_is_not_found(console, action_path):
    path = f"/console/users/{create_user(create_org()).id}{action_path}"

    assert submit_form(console, path, name="Sam", role="admin").status_code == 404


def test_user_changes_are_logged(console, inspector):
    invite_user(console)
    submit_form(console, f"/console/users/{inspector.id}", name=inspector.name, role="foreman")
    submit_form(console, f"/console/users/{inspector.id}/disable")

    log = get_text(console.get("/console/activity"))

    assert "Invited Sam Lee as Viewer Test Admin" in log
    assert "Changed the role of Test Inspector to Foreman" in log
    assert "Disabled Test Inspector" in log
