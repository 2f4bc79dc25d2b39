"""The wording of a notification, shared by the inbox, the push and the e-mail.

It uses nothing from the report's content, which can be a draft that the recipient may not see.
"""

from dataclasses import dataclass

from flask import current_app

from parapet.models import AnalysisJob, Notification
from parapet.presentation.formatting import format_count

MAX_EXCERPT_LENGTH = 140
VERBS_BY_KIND = {
    "report_submitted": "submitted",
    "report_commented": "commented on",
    "report_reopened": "reopened",
}
REPORT_NOUNS = {
    "inspection": "an inspection",
    "daily_report": "a daily report",
    "takeoff": "a takeoff",
    "repair_report": "a repair report",
}


@dataclass(frozen=True)
class NotificationText:
    title: str
    event: str
    comment: str | None
    url: str

    @property
    def body(self) -> str:
        if not self.comment:
            return self.event
        excerpt = " ".join(self.comment.split())
        if len(excerpt) > MAX_EXCERPT_LENGTH:
            excerpt = f"{excerpt[:MAX_EXCERPT_LENGTH].rstrip()}…"
        return f"{self.event}: “{excerpt}”"


def build_notification_text(notification: Notification) -> NotificationText:
    return NotificationText(
        title=notification.report.project.name,
        event=_describe_event(notification),
        comment=_get_quote(notification),
        url=_build_url(notification),
    )


def _build_url(notification: Notification) -> str:
    url = f"{current_app.config['PUBLIC_URL']}/r/{notification.report_id}"
    return f"{url}#comment-{notification.comment_id}" if notification.comment_id else url


def _get_quote(notification: Notification) -> str | None:
    if notification.admin_action:
        return notification.admin_action.detail or None
    return notification.comment.text if notification.comment else None


def _describe_event(notification: Notification) -> str:
    if notification.analysis_job:
        return _describe_analysis(notification.analysis_job)
    assert notification.actor is not None
    noun = REPORT_NOUNS[notification.report.report_type]
    name = notification.actor.display_name
    if notification.kind == "photos_omitted":
        return f"Deleted photos were left out of {noun} that {name} submitted"
    return f"{name} {VERBS_BY_KIND[notification.kind]} {noun}"


def _describe_analysis(job: AnalysisJob) -> str:
    if job.state == "refunded":
        return "AI analysis didn't finish. Your credits were refunded"
    if job.inspection.state != "draft":
        return "AI analysis is done. The inspection is submitted, so nothing more is added to it"
    count = len(job.observations)
    outcome = f"{format_count(count, 'suggestion')} to review" if count else "no suggestions"
    return f"AI analysis is done, with {outcome}"
