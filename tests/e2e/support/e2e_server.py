"""The development server, plus a route that creates one organisation for each end-to-end test."""

import logging
import os
import signal
import sys
from multiprocessing import get_context
from tempfile import TemporaryDirectory
from threading import Event
from uuid import UUID, uuid4

import click
from flask import current_app, request
from werkzeug.serving import make_server

from dev.server.app import create_dev_app
from dev.server.seed import seed_database
from parapet.analysis.detector import OnnxDetector
from parapet.jobs.worker import run_worker
from parapet.models import Media, Org, Project, User, db
from parapet.services.accounts.credits import grant_credits
from parapet.services.accounts.passwords import hash_password
from parapet.services.media.integrity import check_original
from parapet.services.media.storage import get_media_path
from tests.support.databases import create_temporary_database, migrate_database

PASSWORD = "end-to-end-password"
USER_NAMES_BY_ROLE = {
    "admin": "Alex Morgan",
    "inspector": "Dana Ortiz",
    "foreman": "José Ramírez",
    "estimator": "Priya Shah",
    "viewer": "Grace Whitfield",
}
PROJECT_COLUMNS = {
    "name": "Northgate Distribution",
    "site_address_label": "4100 Commerce Pkwy",
    "lat": 41.87811,
    "lng": -87.6298,
    "time_zone": "America/Chicago",
}


class FallibleDetector(OnnxDetector):
    """The real detector, except that it fails for organisations created with isDetectorFailing."""

    def detect_defects(self, photo_path):
        org_id = db.session.get(Media, UUID(photo_path.stem)).project.org_id
        if get_failure_flag_path(org_id).exists():
            raise RuntimeError(f"isDetectorFailing is set for org {org_id}")
        return super().detect_defects(photo_path)


def get_failure_flag_path(org_id):
    # A file, because the API and the worker are separate processes.
    return current_app.config["MEDIA_DIRECTORY"].with_name(f"{org_id}.failing-detector")


def create_org():
    """Create an organisation. `users` (by role) and `projects` override the default columns."""
    options = request.get_json()
    org = Org(name="Summit Roofing")
    common_columns = {"org": org, "email_verified": True, "password_hash": hash_password(PASSWORD)}
    users = [
        User(
            **common_columns
            | {"role": role, "name": name, "email": f"{role}-{uuid4().hex[:8]}@example.com"}
            | options.get("users", {}).get(role, {})
        )
        for role, name in USER_NAMES_BY_ROLE.items()
    ]
    projects = [
        Project(org=org, members=users, **PROJECT_COLUMNS | columns)
        for columns in options.get("projects", [{}])
    ]
    db.session.add_all([*users, *projects])
    db.session.flush()
    if credit_balance := options.get("creditBalance", 100):
        grant_credits(org.id, credit_balance)
    db.session.commit()
    if options.get("isDetectorFailing"):
        get_failure_flag_path(org.id).touch()
    return {
        "id": org.id,
        "name": org.name,
        "users": {
            user.role: {"id": user.id, "name": user.name, "email": user.email, "password": PASSWORD}
            for user in users
        },
        "projects": [
            {"id": project.id, "name": project.name, "lat": project.lat, "lng": project.lng}
            for project in projects
        ],
    }


def delete_original(media_id):
    get_media_path(media_id).unlink()
    return {"isFileMissing": not check_original(db.session.get(Media, media_id))}


def create_app():
    app = create_dev_app({"BCRYPT_ROUNDS": 4}, detector=FallibleDetector())
    app.add_url_rule("/test/orgs", view_func=create_org, methods=["POST"])
    app.add_url_rule(
        "/test/lost-files/<uuid:media_id>", view_func=delete_original, methods=["POST"]
    )
    return app


def run_worker_process():
    run_worker(create_app(), Event())


@click.command()
@click.option("--port", type=int, required=True)
@click.option("--seed", "should_seed", is_flag=True)
def run_server(port, should_seed):
    """Run the API and a worker on a temporary database until SIGTERM."""
    signal.signal(signal.SIGTERM, lambda *_arguments: sys.exit())
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with create_temporary_database("e2e") as database_url, TemporaryDirectory() as data_directory:
        os.environ.update(
            DATABASE_URL=database_url,
            DEV_DATA_DIRECTORY=data_directory,
            MEDIA_DIRECTORY=f"{data_directory}/media",
            PUBLIC_URL=f"http://localhost:{port}",
        )
        migrate_database(database_url)
        app = create_app()
        if should_seed:
            with app.app_context():
                seed_database()
        worker = get_context("spawn").Process(target=run_worker_process)
        worker.start()
        try:
            make_server("127.0.0.1", port, app, threaded=True).serve_forever()
        finally:
            worker.kill()


if __name__ == "__main__":
    run_server()
