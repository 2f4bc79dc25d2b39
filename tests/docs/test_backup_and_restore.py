"""Runs the commands in docs/deploying.md."""

import hashlib
import os
import re
import subprocess
import sys
from pathlib import Path

import pytest
from sqlalchemy import select

from parapet.config import REQUIRED_SETTINGS
from parapet.models import Media, Project, db
from parapet.services.sync.epochs import load_epochs
from tests.support.assertions import capture_stored_state, get_ids
from tests.support.databases import SERVER_DIRECTORY
from tests.support.factories import create_report, sign_in
from tests.support.installations import get_user, open_installation
from tests.support.release_dump import (
    ADMIN_EMAIL,
    populate_every_table,
)

DEPLOYMENT_GUIDE = Path(__file__).parents[2] / "docs" / "deploying.md"


def run_documented_commands(heading, settings, backup_directory):
    """Run the first shell block under heading in the deployment guide."""
    guide = DEPLOYMENT_GUIDE.read_text(encoding="utf-8")
    commands = re.search(rf"# {heading}\n.*?```sh\n(.*?)```", guide, re.DOTALL)[1]
    environment = {name: settings[name] for name in REQUIRED_SETTINGS}
    environment["PATH"] = f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}"
    subprocess.run(
        ["sh", "-euc", commands],
        env={**os.environ, **environment, "BACKUP_DIRECTORY": backup_directory},
        cwd=SERVER_DIRECTORY,
        check=True,
    )


@pytest.fixture
def copy_installation(app, new_settings, tmp_path):
    def back_up_and_restore():
        run_documented_commands("Back up", app.config, tmp_path / "backup")
        run_documented_commands("Restore", new_settings, tmp_path / "backup")

    return back_up_and_restore


def test_documented_backup_and_restore_loses_nothing(new_settings, copy_installation):
    populate_every_table()
    rows_by_table, _ = capture_stored_state()
    assert [table_name for table_name, rows in rows_by_table.items() if not rows] == []
    name_query = select(Project.name).order_by(Project.id)
    epoch, project_names = load_epochs().current, db.session.scalars(name_query).all()

    copy_installation()

    with open_installation(new_settings):
        # The new epoch changes these two tables.
        epoch_tables = dict.fromkeys(["project", "restore"])
        assert capture_stored_state()[0] | epoch_tables == rows_by_table | epoch_tables
        assert load_epochs().backup == epoch
        assert db.session.scalars(name_query).all() == project_names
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
