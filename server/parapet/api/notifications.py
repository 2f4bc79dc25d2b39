from flask import Blueprint

from parapet.api.routing import api_route
from parapet.models import JsonObject, Notification, User
from parapet.presentation.notification_text import build_notification_text
from parapet.schemas.notifications import InboxSchema, ReadNotificationsSchema
from parapet.services import notifications

blueprint = Blueprint("notifications", __name__)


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
        "kind": notification.kind,
        "title": text.title,
        "body": text.body,
        "report_id": notification.report_id,
        "url": text.url,
        "created_at": notification.created_at,
        "read_at": notification.read_at,
    }
