from collections.abc import Mapping
from typing import Any

from flask import Flask
from flask.json.provider import DefaultJSONProvider
from flask_jwt_extended import JWTManager

from parapet.analysis.detector import Detector, OnnxDetector
from parapet.api.registration import register_api
from parapet.cli import register_commands
from parapet.config import load_config
from parapet.jobs import (  # noqa: F401 (registers handlers)
    analysis,
    notifications,
    print_images,
    transcription,
)
from parapet.jobs.supervisor import run_worker_command
from parapet.mail import Mailer, SmtpMailer
from parapet.models import db
from parapet.openapi import generate_openapi_command
from parapet.operations.commands import check_media_command, prune_command
from parapet.push import PushSender, create_push_sender
from parapet.services.sync.change_listener import ChangeListener
from parapet.sql import close_session
from parapet.transcription.transcriber import SphinxTranscriber, Transcriber
from parapet.web import register_web


class CompactJsonProvider(DefaultJSONProvider):
    compact = True
    sort_keys = False


def create_app(
    config: Mapping[str, Any] | None = None,
    mailer: Mailer | None = None,
    push_sender: PushSender | None = None,
    detector: Detector | None = None,
    transcriber: Transcriber | None = None,
) -> Flask:
    """Build the server. config overrides the environment; the other arguments replace services.

    Without a detector or transcriber, the worker loads the bundled model when it first needs it.
    """
    app = Flask("parapet", static_folder=None)
    app.json = CompactJsonProvider(app)
    app.config.update(load_config(config or {}))
    (app.config["MEDIA_DIRECTORY"] / "originals").mkdir(parents=True, exist_ok=True)
    app.extensions.update(
        mailer=mailer or SmtpMailer(app.config["SMTP_URL"]),
        push_sender=push_sender or create_push_sender(app.config),
        detector=detector or OnnxDetector(),
        transcriber=transcriber or SphinxTranscriber(),
        change_listener=ChangeListener(app.config["DATABASE_URL"]),
    )
    db.init_app(app)
    app.teardown_appcontext(close_session)  # Registered after db's own teardown, so it runs first.
    JWTManager(app)

    register_api(app)
    register_web(app)
    register_commands(app)
    app.cli.add_command(run_worker_command)
    app.cli.add_command(check_media_command)
    app.cli.add_command(prune_command)
    app.cli.add_command(generate_openapi_command)
    return app
