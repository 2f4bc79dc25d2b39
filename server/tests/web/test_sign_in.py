from datetime import timedelta

import pytest
import time_machine

from parapet.mail import MailError
from tests.support.factories import create_user, sign_in
from tests.web.support import follow_redirect, get_text, sign_in_browser, submit_form

PASSWORD = "correct horse battery"


def is_signed_in(browser):
    return browser.get("/console/users").status_code == 200


def test_console_sends_a_signed_out_browser_to_sign_in(client):
    assert "Sign in to the admin console" in get_text(client.get("/console", follow_redirects=True))


def test_code_sign_in_returns_to_the_requested_page(client, admin, mailer):
    sign_in_path = client.get("/console/users?search=dana").location
    code_path = submit_form(client, sign_in_path, email=f" {admin.email.upper()} ").location

    response = submit_form(client, code_path, code=mailer.get_last_code())

    assert response.location == "/console/users?search=dana"


def test_password_signs_in(client, org):
    admin = create_user(org, "admin", password=PASSWORD)

    submit_form(client, "/sign-in/password", email=admin.email, password=PASSWORD)

    assert is_signed_in(client)


def test_switching_to_password_keeps_the_address_and_sends_no_code(client, admin, mailer):
    response = submit_form(client, "/sign-in", email=admin.email, use_password="")

    assert f'value="{admin.email}"' in follow_redirect(client, response).text
    assert mailer.messages == []


def test_password_of_an_unverified_address_leads_to_the_code_step(client, org):
    admin = create_user(org, "admin", password=PASSWORD, email_verified=False)

    response = submit_form(client, "/sign-in/password", email=admin.email, password=PASSWORD)

    assert response.location.startswith("/sign-in/code")
    assert not is_signed_in(client)


def test_unknown_address_is_told_to_ask_an_admin(client):
    response = submit_form(client, "/sign-in", email="sam@example.com")

    assert "Ask your organisation admin for access" in get_text(response)


def test_wrong_password_is_refused(client, admin):
    response = submit_form(client, "/sign-in/password", email=admin.email, password="wrong")

    assert "That password is wrong" in get_text(response)


def test_wrong_code_is_refused(client, admin):
    submit_form(client, "/sign-in", email=admin.email)

    assert "That code is wrong" in get_text(submit_form(client, "/sign-in/code", code="1"))


def test_rate_limit_says_how_long_to_wait(client, admin):
    responses = [submit_form(client, "/sign-in", email=admin.email) for _ in range(6)]

    assert "Try again in 15 minutes" in get_text(responses[-1])


def test_mail_failure_is_shown(client, admin, mailer):
    mailer.error = MailError()

    assert "couldn't send" in get_text(submit_form(client, "/sign-in", email=admin.email))


@pytest.mark.parametrize("next_path", ["https://example.org/r/1", "//example.org", "/sign-out"])
def test_foreign_next_path_is_replaced(console, next_path):
    assert submit_form(console, f"/sign-out?next={next_path}").location == "/"


@pytest.mark.parametrize("role", ["inspector", "foreman", "estimator", "viewer"])
def test_console_refuses_other_roles(org, role):
    response = sign_in_browser(create_user(org, role)).get("/console/users")

    assert response.status_code == 403
    assert "Go to your projects" in get_text(response)


def test_sign_out_revokes_the_cookie_on_the_server(console):
    cookie = console.get_cookie("__Host-parapet")

    submit_form(console, "/sign-out")
    console.set_cookie(cookie.key, cookie.value)

    assert not is_signed_in(console)


def test_session_ends_when_the_user_is_disabled(console, admin):
    admin.status = "disabled"

    assert not is_signed_in(console)


def test_session_ends_when_the_account_is_deleted(console, admin):
    sign_in(admin).delete("/me", json={"email": admin.email})

    assert not is_signed_in(console)


def test_session_ends_when_the_organisation_is_suspended(console, org):
    org.status = "suspended"

    assert not is_signed_in(console)


def test_session_ends_after_12_hours(console):
    with time_machine.travel(timedelta(hours=12)):
        assert not is_signed_in(console)
