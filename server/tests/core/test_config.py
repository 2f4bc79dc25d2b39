import shutil

import pytest
from flask import request_finished
from sqlalchemy import func, select

from parapet import create_app
from parapet.config import REQUIRED_SETTINGS, ConfigError, load_config
from parapet.models import db
from tests.support.assertions import assert_error
from tests.support.concurrency import TIMEOUT_SECONDS


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_server_refuses_to_start_without_required_setting(settings, name):
    with pytest.raises(ConfigError, match=name):
        create_app(settings | {name: None})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PUBLIC_URL", "http://parapet.example.com"),
        ("PUBLIC_URL", "parapet.example.com"),
        ("PUBLIC_URL", "https://"),
        ("SECRET_KEY", "short"),
        ("DATABASE_URL", "sqlite://"),
    ],
)
def test_server_refuses_to_start_with_unsafe_setting(settings, name, value):
    with pytest.raises(ConfigError, match=name):
        create_app(settings | {name: value})


def test_settings_come_from_environment(settings, monkeypatch):
    for name in REQUIRED_SETTINGS:
        monkeypatch.setenv(name, str(settings[name]))
    monkeypatch.setenv("PUBLIC_URL", " https://roofs.example.com/ ")

    assert load_config({})["PUBLIC_URL"] == "https://roofs.example.com"


def test_environment_cannot_disable_https(settings, monkeypatch):
    monkeypatch.setenv("REQUIRE_HTTPS", "")

    with pytest.raises(ConfigError, match="PUBLIC_URL"):
        load_config(settings | {"PUBLIC_URL": "http://parapet.example.com"})


def test_production_app_has_no_mailbox(client):
    assert client.get("/dev/mailbox").status_code == 404


def test_replies_require_https_and_forbid_caching(client):
    headers = client.get("/health").headers

    assert headers["Strict-Transport-Security"].startswith("max-age=")
    assert headers["Cache-Control"] == "no-store"


def test_health_reports_ready_server(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_fails_without_media_directory(app, client):
    shutil.rmtree(app.config["MEDIA_DIRECTORY"])

    assert_error(client.get("/health"), 503, "unavailable")


def test_health_fails_without_database(settings, tmp_path):
    app = create_app(settings | {"DATABASE_URL": f"postgresql:///parapet?host={tmp_path}"})

    assert_error(app.test_client().get("/health"), 503, "unavailable")


def test_reply_is_sent_when_the_database_disconnects_after_the_last_query(app, client):
    def terminate_connection(_app, response):
        backend_pid = db.session.scalar(select(func.pg_backend_pid()))
        statement = select(func.pg_terminate_backend(backend_pid, TIMEOUT_SECONDS * 1000))
        with db.engine.connect() as connection:
            connection.execute(statement)

    with request_finished.connected_to(terminate_connection, app):
        assert client.get("/health").status_code == 200
