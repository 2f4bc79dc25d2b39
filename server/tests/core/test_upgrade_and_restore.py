import hashlib
import os
import re
import subprocess
from contextlib import contextmanager

import psycopg
import pytest
from alembic import command
from sqlalchemy import select

from dev.server.databases import (
    SERVER_DIRECTORY,
    build_alembic_config,
    create_temporary_database,
    migrate_database,
)
from parapet import create_app
from parapet.models import Media, Project, Report, User, db
from tests.support.assertions import capture_stored_state, get_ids
from tests.support.client import ApiClient
from tests.support.factories import create_report, sign_in, update_report
from tests.support.release_dump import (
    ADMIN_EMAIL,
    DUMP_DIRECTORY,
    VIEWER_EMAIL,
    populate_every_table,
)
from tests.support.scenario import PASSWORD

DEPLOYMENT_GUIDE = SERVER_DIRECTORY.parent / "docs" / "deploying.md"


@contextmanager
def open_installation(settings):
    app = create_app(settings)
    app.test_client_class = ApiClient
    with app.app_context():
        yield app
        db.session.close()
        db.engine.dispose()


def get_user(email):
    return db.session.scalars(select(User).filter_by(email=email)).one()


def count_rows_by_table(database_url):
    with psycopg.connect(database_url) as connection:
        rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return {
            name: connection.execute(f"SELECT FROM {name}").rowcount for (name,) in rows.fetchall()
        }


def run_documented_commands(heading, settings, backup_directory):
    """Run the first shell block under heading in the deployment guide."""
    guide = DEPLOYMENT_GUIDE.read_text(encoding="utf-8")
    commands = re.search(rf"# {heading}\n.*?```sh\n(.*?)```", guide, re.DOTALL)[1]
    environment = {name: settings[name] for name in ("DATABASE_URL", "MEDIA_DIRECTORY")}
    subprocess.run(
        ["sh", "-euc", commands],
        env={**os.environ, **environment, "BACKUP_DIRECTORY": backup_directory},
        check=True,
    )


@pytest.fixture
def new_settings(settings, tmp_path):
    """The settings of a second installation, whose database and media directory are empty."""
    with create_temporary_database("test") as database_url:
        yield settings | {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": tmp_path / "new-media"}


@pytest.fixture
def copy_installation(app, new_settings, tmp_path):
    def back_up_and_restore():
        run_documented_commands("Back up", app.config, tmp_path / "backup")
        run_documented_commands("Restore", new_settings, tmp_path / "backup")

    return back_up_and_restore


@pytest.mark.parametrize(
    "dump_path", sorted(DUMP_DIRECTORY.glob("*.sql")), ids=lambda path: path.stem
)
def test_release_dump_works_after_all_migrations(new_settings, dump_path):
    database_url = new_settings["DATABASE_URL"]
    with psycopg.connect(database_url) as connection:
        connection.execute(dump_path.read_text(encoding="utf-8"))
    row_counts = count_rows_by_table(database_url)

    migrate_database(database_url)

    command.check(build_alembic_config(database_url))
    assert row_counts.items() <= count_rows_by_table(database_url).items()
    with open_installation(new_settings) as app:
        credentials = {"email": ADMIN_EMAIL, "password": PASSWORD}
        assert app.test_client().post("/auth/verify", json=credentials).status_code == 200
        for report in db.session.scalars(select(Report)).all():
            reader = sign_in(get_user(VIEWER_EMAIL if report.snapshot_number else ADMIN_EMAIL))
            assert reader.get(f"/reports/{report.id}").json["reportType"] == report.report_type
            if report.is_being_revised:
                assert update_report(report, state="submitted").snapshot_number == 2


def test_migrations_can_be_reverted(new_settings):
    database_url = new_settings["DATABASE_URL"]
    migrate_database(database_url)

    command.downgrade(build_alembic_config(database_url), "base")

    assert count_rows_by_table(database_url) == {"alembic_version": 0}


def test_documented_backup_and_restore_loses_nothing(new_settings, copy_installation):
    populate_every_table()
    rows_by_table, _ = capture_stored_state()
    assert all(rows_by_table.values())

    copy_installation()

    with open_installation(new_settings):
        db.session.scalars(select(Project)).one().change_sequence -= 1_000_000_000
        db.session.flush()
        assert capture_stored_state()[0] == rows_by_table
        client = sign_in(get_user(ADMIN_EMAIL))
        for media in db.session.scalars(select(Media).where(Media.remote_key.is_not(None))).all():
            assert hashlib.sha256(client.get(f"/media/{media.id}").data).hexdigest() == media.sha256


def test_phone_that_synced_after_the_backup_receives_work_done_after_the_restore(
    project, inspector, new_settings, copy_installation
):
    copy_installation()
    create_report(inspector, project)
    cursor, email = project.change_sequence, inspector.email

    with open_installation(new_settings):
        report = create_report(get_user(email), project)

        page = sign_in(get_user(email)).pull(project, cursor).json
        assert get_ids(page["inspections"]) == [str(report.id)]
