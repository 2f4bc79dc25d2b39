"""Drives the pages as a browser does."""

import html
import re

from flask import current_app

HIDDEN_INPUT = re.compile(r'<input (?=[^>]*type="hidden")[^>]*name="(\w+)"[^>]*value="([^"]*)"')


def get_text(response):
    """Return the visible text of a page, with single spaces."""
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def get_hidden_fields(browser, path):
    return dict(HIDDEN_INPUT.findall(browser.get(path).text))


def submit_form(browser, path, **fields):
    """POST fields to path, with a CSRF token and the hidden fields of the page at path."""
    hidden_fields = get_hidden_fields(browser, "/sign-in") | get_hidden_fields(browser, path)
    return browser.post(path, data=hidden_fields | fields)


def follow_redirect(browser, response):
    assert response.status_code == 302, get_text(response)
    return browser.get(response.location)


def sign_in_browser(user):
    """Return a client with the session cookie of user, who signs in with a mailed code."""
    browser = current_app.test_client()
    mailer = current_app.extensions["mailer"]
    submit_form(browser, "/sign-in", email=user.email)
    response = submit_form(browser, "/sign-in/code", code=mailer.get_last_code())
    assert response.status_code == 302, get_text(response)
    mailer.messages.pop()
    return browser
