from flask import Blueprint, request

from parapet.api.routing import api_route
from parapet.models import JsonObject, Notification, User
from parapet.presentation.notification_text import build_notification_text
from parapet.schemas.notifications import InboxSchema, ReadNotificationsSchema
from parapet.services import notifications
from parapet.versions import APP_VERSION_HEADER

blueprint = Blueprint("notifications", __name__)

KINDS_IN_1_0 = {"report_submitted", "report_commented", "analysis_done"}


@api_route(blueprint, "GET", "/notifications", reply=InboxSchema)
def list_notifications(user: User) -> JsonObject:
    """List the user's 100 newest notifications."""
    return {"notifications": [_build_entry(row) for row in notifications.list_notifications(user)]}


@api_route(blueprint, "POST", "/notifications/read", body=ReadNotificationsSchema)
def mark_notifications_read(user: User, body: JsonObject) -> None:
    """Mark notifications as read. IDs outside the user's inbox are ignored."""
    notifications.mark_notifications_read(user, body["ids"])


def _build_entry(notification: Notification) -> JsonObject:
    text = build_notification_text(notification)
    return {
        "id": notification.id,
        "kind": _get_reply_kind(notification.kind),
        "title": text.title,
        "body": text.body,
        "report_id": notification.report_id,
        "url": text.url,
        "created_at": notification.created_at,
        "read_at": notification.read_at,
    }


def _get_reply_kind(kind: str) -> str:
    """A 1.0 app sends no version, uses kind only for the icon, and crashes on an unknown one."""
    is_known = APP_VERSION_HEADER in request.headers or kind in KINDS_IN_1_0
    return kind if is_known else "report_commented"
