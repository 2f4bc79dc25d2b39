"""The server with development defaults, a mailbox in place of SMTP and a log in place of push."""

import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any

import click
from alembic import command
from alembic.util import CommandError
from flask import Flask, current_app
from flask_cors import CORS

from dev.server.outbox import create_outbox_blueprint
from dev.server.seed import seed_database
from parapet import create_app
from tests.support.databases import (
    build_alembic_config,
    create_database,
    create_temporary_database,
    drop_database,
    get_database_url,
    migrate_database,
)
from tests.support.message_logs import Mailbox, PushLog

DEFAULT_DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
CORS_MAX_AGE_SECONDS = 3600


def create_dev_app(config: Mapping[str, Any] | None = None, **services: Any) -> Flask:
    """Call create_app. config overrides the environment, which overrides the defaults here."""
    data_directory = Path(os.environ.get("DEV_DATA_DIRECTORY") or DEFAULT_DATA_DIRECTORY)
    defaults = {
        "DATABASE_URL": get_database_url(),
        "SECRET_KEY": "parapet-development-only-secret-key",
        "PUBLIC_URL": "http://localhost:5050",
        "MEDIA_DIRECTORY": data_directory / "media",
        "SMTP_URL": "smtp://localhost",
        "MAIL_FROM": "Parapet <parapet@example.com>",
    }
    settings = {name: os.environ.get(name) or value for name, value in defaults.items()}
    mailbox = Mailbox(data_directory / "mailbox.jsonl")
    push_log = PushLog(data_directory / "push-log.jsonl")

    app = create_app(
        {**settings, "REQUIRE_HTTPS": False, **(config or {})},
        mailer=mailbox,
        push_sender=push_log,
        **services,
    )
    # The browser preview runs on another port.
    CORS(
        app,
        expose_headers=[
            "ETag",
            "Retry-After",
            "Content-Disposition",
            "X-Server-Version",
            "X-Epoch",
        ],
        max_age=CORS_MAX_AGE_SECONDS,
    )
    app.register_blueprint(create_outbox_blueprint(mailbox, push_log))
    app.cli.add_command(prepare_database)
    app.cli.add_command(check_migrations)
    return app


@click.command("prepare-database")
@click.option("--reset", "should_reset", is_flag=True, help="Drop the database first.")
@click.option("--seed/--no-seed", "should_seed", default=True, help="Add the demo organisations.")
def prepare_database(should_reset: bool, should_seed: bool) -> None:
    """Create the database if it is missing, migrate it and seed it once."""
    database_url = current_app.config["DATABASE_URL"]
    if should_reset:
        drop_database(database_url)
    create_database(database_url)
    migrate_database(database_url)
    if should_seed:
        seed_database()


@click.command("check-migrations")
def check_migrations() -> None:
    """Fail if the models differ from the schema that the migrations build."""
    with create_temporary_database("check") as database_url:
        migrate_database(database_url)
        try:
            command.check(build_alembic_config(database_url))
        except CommandError as error:
            raise click.ClickException(f"The migrations are stale. {error}") from error
