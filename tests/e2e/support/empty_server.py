"""A server on its own empty database and a free port. It runs until standard input closes."""

import json
import logging
import os
import sys
from tempfile import TemporaryDirectory
from threading import Thread

from e2e_server import create_app
from werkzeug.serving import make_server

from tests.support.databases import create_temporary_database, migrate_database


def run_server():
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with create_temporary_database("empty") as database_url, TemporaryDirectory() as data_directory:
        migrate_database(database_url)
        # The app is created afterwards, because PUBLIC_URL contains the assigned port.
        server = make_server("127.0.0.1", 0, app=None, threaded=True)
        environment = {
            "DATABASE_URL": database_url,
            "DEV_DATA_DIRECTORY": data_directory,
            "MEDIA_DIRECTORY": f"{data_directory}/media",
            "PUBLIC_URL": f"http://127.0.0.1:{server.port}",
        }
        os.environ.update(environment)
        server.app = create_app()
        Thread(target=server.serve_forever, daemon=True).start()
        print(
            json.dumps({"url": environment["PUBLIC_URL"], "environment": environment}), flush=True
        )
        sys.stdin.read()
        server.app.extensions["change_listener"].stop()


if __name__ == "__main__":
    run_server()
