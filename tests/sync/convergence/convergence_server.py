"""The end-to-end server on a free port, plus a route that changes a user's access."""

import json
import logging
import os
import sys
from tempfile import TemporaryDirectory
from threading import Thread

from e2e_server import create_app
from flask import request
from sqlalchemy import select
from werkzeug.serving import make_server

from parapet.models import Project, User, db
from parapet.services.accounts.users import update_user
from parapet.services.sync.changes import record_project_edit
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


def run_server():
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with create_temporary_database("sync") as database_url, TemporaryDirectory() as data_directory:
        os.environ.update(DATABASE_URL=database_url, DEV_DATA_DIRECTORY=data_directory)
        migrate_database(database_url)
        app = create_app()
        app.put("/test/users/<uuid:user_id>/access")(set_access)
        server = make_server("127.0.0.1", 0, app, threaded=True)
        Thread(target=server.serve_forever, daemon=True).start()
        print(json.dumps({"url": f"http://127.0.0.1:{server.port}"}), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    run_server()
