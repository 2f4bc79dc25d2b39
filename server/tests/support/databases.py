"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import click
import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///parapet_dev"
SERVER_DIRECTORY = Path(__file__).parents[2]


class DatabaseUnreachableError(click.ClickException):
    pass


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = str(make_url(database_url).database)
    with _connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with _connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on DATABASE_URL's server, and drop it afterwards."""
    database_url = _replace_database_name(
        get_database_url(), f"parapet_{purpose}_{uuid4().hex[:8]}"
    )
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def _connect_to_cluster(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            _replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=10
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        raise DatabaseUnreachableError(
            f"PostgreSQL is unreachable at DATABASE_URL={make_url(database_url)} ({reason}). "
            "Start it, or set DATABASE_URL."
        ) from error
