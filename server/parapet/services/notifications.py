"""The inbox, and who is notified of what. The notify functions do not commit."""

from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from sqlalchemy import Select, Text, delete, select, update
from sqlalchemy.orm import contains_eager, defer, joinedload

from parapet.clock import get_now
from parapet.jobs.queue import enqueue_job
from parapet.models import (
    AdminAction,
    AnalysisJob,
    Comment,
    Job,
    Media,
    Notification,
    Report,
    User,
    db,
)
from parapet.services.permissions import (
    build_notification_filter,
    filter_report_readers,
    get_assigned_users,
    has_capability,
)
from parapet.services.sync.resending import is_resending

DELIVERY_JOB_KIND = "deliver_notification"
INBOX_SIZE = 100
PREFERENCE_BY_KIND = {
    "report_submitted": "reportSubmitted",
    "report_commented": "reportCommented",
    "analysis_done": "analysisDone",
}


def notify_report_submitted(report: Report, actor: User) -> None:
    recipients = {*get_assigned_users(report.project), report.author} - {actor}
    _create_notifications(
        "report_submitted",
        filter_report_readers(report, recipients),
        report_id=report.id,
        actor_id=actor.id,
    )


def notify_photos_omitted(report: Report, actor: User, photos: Iterable[Media]) -> None:
    """Tell the submitter and the authors that deleted photos were left out of a submission."""
    users = {actor, report.author, *(photo.author for photo in photos)}
    _create_notifications(
        "photos_omitted",
        [user for user in users if has_capability(user, "readDrafts")],
        report_id=report.id,
        actor_id=actor.id,
    )


def notify_report_commented(comment: Comment) -> None:
    report = comment.report
    commenter_ids = select(Comment.author_id).where(Comment.report_id == report.id)
    commenters = db.session.scalars(select(User).where(User.id.in_(commenter_ids)))
    recipients = {*get_assigned_users(report.project), report.author, *commenters} - {
        comment.author
    }
    _create_notifications(
        "report_commented",
        filter_report_readers(report, recipients, is_internal=comment.is_internal),
        report_id=report.id,
        actor_id=comment.author_id,
        comment_id=comment.id,
    )


def notify_report_reopened(report: Report, action: AdminAction) -> None:
    """Tell the author. Viewers never see the reason, so a former author among them is skipped."""
    if report.author_id != action.actor_id and has_capability(report.author, "readDrafts"):
        _create_notifications(
            "report_reopened",
            [report.author],
            report_id=report.id,
            actor_id=action.actor_id,
            admin_action_id=action.id,
        )


def notify_analysis_done(job: AnalysisJob) -> None:
    _create_notifications(
        "analysis_done",
        [
            user
            for user in {job.author, job.inspection.author}
            if has_capability(user, "readDrafts")
        ],
        report_id=job.inspection_id,
        analysis_job_id=job.id,
    )


def accepts_notification(user: User, kind: str) -> bool:
    is_active = user.status == "active" and user.org.status == "active"
    # A kind without a toggle concerns the user's own work, and is always sent.
    return is_active and (
        kind not in PREFERENCE_BY_KIND or user.notify_prefs[PREFERENCE_BY_KIND[kind]]
    )


def build_inbox_query(user: User) -> Select[Notification]:
    """Select the notifications that user may still read."""
    return (
        select(Notification)
        .join(Notification.report)
        .where(build_notification_filter(user))
        .options(
            contains_eager(Notification.report).options(
                defer(Report.content), joinedload(Report.project)
            ),
            joinedload(Notification.actor),
            joinedload(Notification.comment),
            joinedload(Notification.analysis_job),
            joinedload(Notification.admin_action),
        )
    )


def list_notifications(user: User) -> Sequence[Notification]:
    query = build_inbox_query(user).order_by(Notification.created_at.desc()).limit(INBOX_SIZE)
    return db.session.scalars(query).all()


def mark_notifications_read(user: User, notification_ids: Sequence[UUID]) -> None:
    db.session.execute(
        update(Notification)
        .where(Notification.id.in_(notification_ids))
        .filter_by(user_id=user.id, read_at=None)
        .values(read_at=get_now())
    )
    db.session.commit()


def delete_delivery_jobs(user: User) -> None:
    """Delete failed jobs too, whose last_error can quote user's address. The caller commits."""
    notification_ids = select(Notification.id.cast(Text)).where(Notification.user_id == user.id)
    db.session.execute(
        delete(Job).where(Job.payload["notificationId"].astext.in_(notification_ids))
    )


def _create_notifications(kind: str, recipients: Iterable[User], **references: UUID | None) -> None:
    if is_resending():  # The recipients were notified before the restore.
        return
    for user in recipients:
        if accepts_notification(user, kind):
            notification = Notification(id=uuid4(), user_id=user.id, kind=kind, **references)
            db.session.add(notification)
            enqueue_job(DELIVERY_JOB_KIND, {"notificationId": str(notification.id)})
