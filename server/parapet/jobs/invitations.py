"""Mails the invitations of imported users, and the reports that an admin sends."""

from uuid import UUID

from sqlalchemy import delete, select

from parapet.jobs.queue import ClaimedJob, enqueue_job, register_job_handler
from parapet.mail import send_invitation, send_report_link
from parapet.models import Job, Report, User, db
from parapet.services.permissions import build_report_filter

JOB_KIND = "send_invitation"
REPORT_JOB_KIND = "send_report"
MAX_ATTEMPT_COUNT = 10


def enqueue_invitation(user_id: UUID, inviter: User) -> None:
    enqueue_job(JOB_KIND, {"invitedUserId": str(user_id), "inviterId": str(inviter.id)})


def enqueue_report_link(user: User, sender: User, report: Report, message: str) -> None:
    payload = {
        "invitedUserId": str(user.id),
        "inviterId": str(sender.id),
        "reportId": str(report.id),
        "message": message,
    }
    enqueue_job(REPORT_JOB_KIND, payload)


def delete_invitation_jobs(user: User) -> None:
    """Delete failed jobs too, whose last_error can quote user's address. The caller commits."""
    db.session.execute(delete(Job).where(Job.payload["invitedUserId"].astext == str(user.id)))


def send_queued_invitation(job: ClaimedJob) -> None:
    user = db.session.get_one(User, UUID(job.payload["invitedUserId"]))
    inviter = db.session.get_one(User, UUID(job.payload["inviterId"]))
    if user.status == "active" and user.org.status == "active" and not user.email_verified:
        send_invitation(user, None if inviter.status == "deleted" else inviter)


def send_queued_report_link(job: ClaimedJob) -> None:
    """Check the access again, because it can change while the job is queued."""
    user = db.session.get_one(User, UUID(job.payload["invitedUserId"]))
    sender = db.session.get_one(User, UUID(job.payload["inviterId"]))
    report = db.session.scalar(
        select(Report).where(Report.id == UUID(job.payload["reportId"]), build_report_filter(user))
    )
    if report and user.status == "active" and user.org.status == "active":
        send_report_link(user, sender, report, job.payload["message"])


register_job_handler(REPORT_JOB_KIND, send_queued_report_link, max_attempt_count=MAX_ATTEMPT_COUNT)
register_job_handler(JOB_KIND, send_queued_invitation, max_attempt_count=MAX_ATTEMPT_COUNT)
