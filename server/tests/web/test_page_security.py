import re
from unittest.mock import patch

import pytest
from sqlalchemy.exc import OperationalError

from parapet.models import User, db
from tests.support.factories import count_rows
from tests.web.support import get_text

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}


def test_post_without_a_csrf_token_changes_nothing(console):
    fields = {"name": "Sam", "email": "sam@example.com", "role": "admin"}

    response = console.post("/console/users/new", data=fields)

    assert response.status_code == 400
    assert "This page has expired" in get_text(response)
    assert count_rows(User) == 1


def test_session_cookie_is_secure(console):
    cookie = console.get_cookie("__Host-parapet")

    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_session_cookie_does_not_authenticate_the_api(console):
    assert console.get("/me").status_code == 401


@pytest.mark.parametrize("path", ["/console/users", "/sign-in", "/delete-account", "/r/1", "/x"])
def test_page_has_a_content_security_policy(console, path):
    policy = console.get(path, headers=BROWSER_HEADERS).content_security_policy

    assert (policy.default_src, policy.frame_ancestors) == ("'self'", "'none'")


def test_every_asset_is_served_by_this_server(console):
    sources = console.get("/console/users").text + console.get("/static/theme.css").text
    asset_urls = set(re.findall(r'"([^"]+\.(?:css|js|svg|png|ttf))["#]', sources))

    assert "/assets/fonts/Inter-Bold.ttf" in asset_urls
    assert all(url.startswith("/") and console.get(url).status_code == 200 for url in asset_urls)


def test_unknown_url_is_a_page_for_a_browser(client):
    response = client.get("/missing", headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert "We can't find this page" in get_text(response)


def test_unknown_url_is_json_for_the_app(client):
    response = client.get("/missing", headers={"Accept": "application/json, text/plain, */*"})

    assert response.json["error"]["code"] == "not_found"


@pytest.mark.parametrize(
    ("error", "expected_status", "expected_text"),
    [
        (OperationalError("SELECT", {}, OSError()), 503, "Parapet is unavailable"),
        (RuntimeError(), 500, "Something went wrong"),
    ],
)
def test_failure_is_an_error_page(app, console, error, expected_status, expected_text):
    app.config["PROPAGATE_EXCEPTIONS"] = False
    db.session.commit()

    with patch.object(db.engine, "connect", side_effect=error):
        response = console.get("/console/users")

    assert response.status_code == expected_status
    assert expected_text in get_text(response)
