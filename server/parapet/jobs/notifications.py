"""Delivers a notification by push, or by e-mail if push reaches none of the user's devices."""

from uuid import UUID

from flask import current_app

from parapet.jobs.queue import ClaimedJob, enqueue_job, register_job_handler
from parapet.mail import MailContent, MailLink, send_mail
from parapet.mail.report_result import load_report_result
from parapet.models import Device, Notification, db
from parapet.presentation.notification_text import build_notification_text
from parapet.push import PushMessage, PushResult, PushStatus
from parapet.services.accounts.devices import get_active_devices, remove_invalid_device
from parapet.services.notifications import (
    DELIVERY_JOB_KIND,
    accepts_notification,
    build_inbox_query,
)

# A kind of its own, so that a hanging mail server delays no push.
MAIL_JOB_KIND = "mail_notification"
MAX_PUSH_ATTEMPT_COUNT = 3
MAX_ATTEMPT_COUNT = 10


class PushUnavailableError(Exception):
    """No push was delivered, and at least one failed with a transient error."""


def deliver_notification(job: ClaimedJob) -> None:
    notification = _find_deliverable_notification(UUID(job.payload["notificationId"]))
    if notification is None:
        return
    text = build_notification_text(notification)
    message = PushMessage(str(notification.id), text.title, text.body, text.url)
    statuses = [_send_push(device, message) for device in get_active_devices(notification.user)]
    if PushStatus.DELIVERED in statuses:
        return
    if PushStatus.UNAVAILABLE in statuses and job.attempt_count < MAX_PUSH_ATTEMPT_COUNT:
        raise PushUnavailableError
    enqueue_job(MAIL_JOB_KIND, job.payload)


def mail_notification(job: ClaimedJob) -> None:
    if notification := _find_deliverable_notification(UUID(job.payload["notificationId"])):
        send_mail(notification.user, _build_mail_content(notification))


def _find_deliverable_notification(notification_id: UUID) -> Notification | None:
    """Repeat the checks, because access and toggles can change while the job is queued."""
    notification = db.session.get(Notification, notification_id)
    if notification is None or not accepts_notification(notification.user, notification.kind):
        return None
    return db.session.scalar(
        build_inbox_query(notification.user).where(Notification.id == notification_id)
    )


def _send_push(device: Device, message: PushMessage) -> PushStatus:
    push_sender = current_app.extensions["push_sender"]
    result: PushResult = push_sender.send(device.platform, device.token, message)
    if result.status is PushStatus.INVALID_TOKEN:
        remove_invalid_device(device, result.invalidated_at)
    elif result.status is not PushStatus.DELIVERED:
        current_app.logger.warning("Push to device %s failed: %s", device.id, result.reason)
    return result.status


def _build_mail_content(notification: Notification) -> MailContent:
    text, result = build_notification_text(notification), None
    if notification.kind == "report_submitted":
        result = load_report_result(notification.user, notification.report_id)
    settings_url = f"{current_app.config['PUBLIC_URL']}/settings/notifications"
    return MailContent(
        subject=f"{text.title}: {text.event}",
        heading=text.title,
        paragraphs=[f"{text.event}."],
        quote=text.comment,
        links=[MailLink("Open the report", text.url)],
        result=result,
        footnote=f"You get updates on your projects with {notification.user.org.name}.",
        footer_link=MailLink("Notification settings", settings_url),
    )


register_job_handler(DELIVERY_JOB_KIND, deliver_notification, max_attempt_count=MAX_ATTEMPT_COUNT)
register_job_handler(MAIL_JOB_KIND, mail_notification, max_attempt_count=MAX_ATTEMPT_COUNT)
