"""The end-to-end server on a free port, plus routes that change access and restore a backup."""

import json
import logging
import os
import sys
from tempfile import TemporaryDirectory
from threading import Thread

from e2e_server import create_app
from flask import request
from sqlalchemy import select, text
from werkzeug.serving import make_server

from parapet.models import Base, Project, User, db
from parapet.services.accounts.users import update_user
from parapet.services.sync.changes import record_project_edit
from parapet.services.sync.epochs import start_epoch
from tests.support.databases import create_temporary_database, migrate_database


def set_access(user_id):
    """Set the user's `role`, and make the user a member of exactly `projectIds`."""
    access = request.get_json()
    user = db.session.get(User, user_id)
    for project in db.session.scalars(select(Project).where(Project.org_id == user.org_id)).all():
        other_members = [member for member in project.members if member != user]
        is_member = str(project.id) in access["projectIds"]
        project.members = [*other_members, user] if is_member else other_members
        record_project_edit(project)
    update_user(None, user, name=user.name, role=access["role"])
    return {}


def create_backup():
    """Copy every table to the schema backup."""
    db.session.execute(text("DROP SCHEMA IF EXISTS backup CASCADE; CREATE SCHEMA backup"))
    for table in Base.metadata.sorted_tables:
        db.session.execute(text(f'CREATE TABLE backup."{table.name}" AS TABLE "{table.name}"'))
    db.session.commit()
    return {}


def restore_backup():
    for table in reversed(Base.metadata.sorted_tables):
        db.session.execute(table.delete())
    for table in Base.metadata.sorted_tables:
        names = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
        db.session.execute(
            text(f'INSERT INTO "{table.name}" ({names}) SELECT {names} FROM backup."{table.name}"')
        )
    return {"epoch": start_epoch()}


def run_server():
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with create_temporary_database("sync") as database_url, TemporaryDirectory() as data_directory:
        os.environ.update(DATABASE_URL=database_url, DEV_DATA_DIRECTORY=data_directory)
        migrate_database(database_url)
        app = create_app()
        app.put("/test/users/<uuid:user_id>/access")(set_access)
        app.post("/test/backup")(create_backup)
        app.post("/test/restore")(restore_backup)
        server = make_server("127.0.0.1", 0, app, threaded=True)
        Thread(target=server.serve_forever, daemon=True).start()
        print(json.dumps({"url": f"http://127.0.0.1:{server.port}"}), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    run_server()
