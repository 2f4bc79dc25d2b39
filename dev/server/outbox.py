"""Routes that show the mail and the pushes that the development server has sent."""

from flask import Blueprint, Response, jsonify, render_template, request

from tests.support.message_logs import Mailbox, PushLog

MAILBOX_PAGE_SIZE = 30


def create_outbox_blueprint(mailbox: Mailbox, push_log: PushLog) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev", template_folder="templates")

    @blueprint.get("/mailbox")
    def show_mailbox() -> str:
        messages = mailbox.get_entries(request.args.to_dict())[:MAILBOX_PAGE_SIZE]
        return render_template("mailbox.html", messages=messages)

    @blueprint.get("/mailbox.json")
    def list_mail() -> Response:
        return jsonify(messages=mailbox.get_entries(request.args.to_dict()))

    @blueprint.get("/push-log.json")
    def list_pushes() -> Response:
        return jsonify(messages=push_log.get_entries(request.args.to_dict()))

    return blueprint
