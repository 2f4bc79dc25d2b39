"""Drives the pages as a browser does."""

import html
import re
from html.parser import HTMLParser

from flask import current_app

HIDDEN_INPUT = re.compile(r'<input (?=[^>]*type="hidden")[^>]*name="(\w+)"[^>]*value="([^"]*)"')


def get_text(response):
    """Return the visible text of a page, with single spaces."""
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def get_hidden_fields(browser, path):
    pairs = HIDDEN_INPUT.findall(browser.get(path).text)
    return {name: html.unescape(value) for name, value in pairs}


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


def get_row_titles(response):
    return [html.unescape(title) for title in re.findall(r'"row-link"[^>]*>([^<]*)', response.text)]


class FormFieldParser(HTMLParser):
    def __init__(self):
        super().__init__()
        self.values_by_name = {}
        self.control_name = None

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        self.control_name = attributes.get("name", self.control_name)
        is_unchecked = (
            attributes.get("type") in ("checkbox", "radio") and "checked" not in attributes
        )
        is_input = tag == "input" and "name" in attributes and not is_unchecked
        if is_input or (tag == "option" and "selected" in attributes):
            self.add_value(attributes.get("value", ""))

    def handle_data(self, text):
        if self.get_starttag_text() and self.get_starttag_text().startswith("<textarea"):
            self.values_by_name.setdefault(self.control_name, [text])

    def add_value(self, value):
        self.values_by_name.setdefault(self.control_name, []).append(value)


def get_form_fields(response):
    """Return the values that a browser would submit from the untouched page, as lists by name."""
    parser = FormFieldParser()
    parser.feed(response.text)
    return parser.values_by_name
