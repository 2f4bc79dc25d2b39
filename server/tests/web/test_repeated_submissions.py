"""A double click sends a form twice, and the browser may discard the cookie of the first reply."""

from datetime import timedelta
from functools import partial

import pytest
import time_machine

from parapet.models import DeletionRequest, User
from tests.support.concurrency import run_concurrently
from tests.support.factories import count_rows
from tests.web.support import follow_redirect, get_hidden_fields, get_text, submit_form

COOKIE_NAME = "__Host-parapet"


def copy_browser(browser):
    copy = browser.application.test_client()
    copy.set_cookie(COOKIE_NAME, browser.get_cookie(COOKIE_NAME).value)
    return copy


def submit_twice(browser, path, timing, **fields):
    """Return the browser that shows the second reply, and both replies."""
    data = get_hidden_fields(browser, path) | fields
    second_browser = browser if timing == "cookie_kept" else copy_browser(browser)
    requests = [partial(sender.post, path, data=data) for sender in (browser, second_browser)]
    if timing == "concurrent":
        return second_browser, run_concurrently(*requests)
    return second_browser, [send_request() for send_request in requests]


@pytest.fixture(params=["cookie_kept", "cookie_dropped", "concurrent"])
def timing(request):
    return request.param


def test_code_sent_twice_signs_in(client, admin, mailer, timing):
    submit_form(client, "/sign-in", email=admin.email)
    path = "/sign-in/code?next=/console/users"

    browser, responses = submit_twice(client, path, timing, code=mailer.get_last_code())

    assert [response.location for response in responses] == ["/console/users"] * 2
    assert browser.get("/console/users").status_code == 200


def test_used_code_is_refused_in_another_browser(app, client, admin, mailer):
    other_browser = app.test_client()
    for browser in (other_browser, client):
        submit_form(browser, "/sign-in", email=admin.email)
    submit_form(client, "/sign-in/code", code=mailer.get_last_code())

    response = submit_form(other_browser, "/sign-in/code", code=mailer.get_last_code())

    assert "That code is wrong" in get_text(response)


def test_used_code_is_refused_after_a_minute(client, admin, mailer):
    submit_form(client, "/sign-in", email=admin.email)
    copy = copy_browser(client)
    submit_form(client, "/sign-in/code", code=mailer.get_last_code())

    with time_machine.travel(timedelta(seconds=61)):
        response = submit_form(copy, "/sign-in/code", code=mailer.get_last_code())

    assert "That code is wrong" in get_text(response)


def test_deletion_sent_twice_is_confirmed(client, inspector, mailer, timing):
    submit_form(client, "/delete-account", email=inspector.email)

    _, responses = submit_twice(
        client, "/delete-account/confirm", timing, code=mailer.get_last_code()
    )

    assert [response.location for response in responses] == ["/delete-account/done"] * 2
    assert count_rows(DeletionRequest) == 1


def test_invitation_sent_twice_invites_once(console, mailer, timing):
    fields = {"name": "Sam Lee", "email": "sam@example.com", "role": "viewer"}

    browser, responses = submit_twice(console, "/console/users/new", timing, **fields)

    assert "sam@example.com" in get_text(follow_redirect(browser, responses[1]))
    assert (responses[0].status_code, count_rows(User), len(mailer.messages)) == (302, 2, 1)


def test_form_survives_a_sign_in_in_another_tab(client, admin, mailer):
    open_form = get_hidden_fields(client, "/delete-account") | {"email": admin.email}
    submit_form(client, "/sign-in", email=admin.email)
    submit_form(client, "/sign-in/code", code=mailer.get_last_code())

    assert client.post("/delete-account", data=open_form).location == "/delete-account/confirm"
