"""Installations of the server beside the one that the pytest fixtures provide."""

import os
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from flask import Flask
from sqlalchemy import select

from parapet import create_app
from parapet.models import User, db
from tests.support.client import ApiClient
from tests.support.databases import create_temporary_database, migrate_database
from tests.support.fakes import FakeMailer
from tests.support.message_logs import PushLog

# For the --app option of flask, and for gunicorn.
LOCAL_APP = "tests.support.installations:create_local_app()"
LOCAL_SETTINGS = {
    "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
    "PUBLIC_URL": "https://parapet.example.com",
    "SMTP_URL": "smtp://localhost",
    "MAIL_FROM": "Parapet <parapet@example.com>",
}


def create_local_app(environment: Mapping[str, str] = os.environ) -> Flask:
    """Return an app on environment's DATABASE_URL and MEDIA_DIRECTORY that sends no mail or push.

    Processes with the same MEDIA_DIRECTORY share one push log.
    """
    settings = {name: environment[name] for name in ("DATABASE_URL", "MEDIA_DIRECTORY")}
    app = create_app(
        LOCAL_SETTINGS | settings | {"REQUIRE_HTTPS": False},
        mailer=FakeMailer(),
        push_sender=PushLog(Path(settings["MEDIA_DIRECTORY"], "push-log.jsonl")),
    )
    app.test_client_class = ApiClient
    return app


@contextmanager
def create_installation() -> Iterator[dict[str, str]]:
    """Push the context of an app with an empty database, and yield its environment variables."""
    with create_temporary_database("benchmark") as database_url, TemporaryDirectory() as directory:
        migrate_database(database_url)
        environment = {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": directory}
        with _push_app_context(create_local_app(environment)):
            yield environment


@contextmanager
def open_installation(settings: Mapping[str, Any]) -> Iterator[Flask]:
    """Push the context of an app with settings, whose database exists, and yield the app."""
    app = create_app(settings)
    app.test_client_class = ApiClient
    with _push_app_context(app):
        yield app


def get_user(email: str) -> User:
    return db.session.scalars(select(User).filter_by(email=email)).one()


@contextmanager
def _push_app_context(app: Flask) -> Iterator[None]:
    with app.app_context():
        yield
        db.session.close()
        db.engine.dispose()
