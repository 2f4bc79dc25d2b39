"""Mails the invitations of imported users, which are too many to send during a request."""

from uuid import UUID

from sqlalchemy import delete

from parapet.jobs.queue import ClaimedJob, enqueue_job, register_job_handler
from parapet.mail import send_invitation
from parapet.models import Job, User, db

JOB_KIND = "send_invitation"
MAX_ATTEMPT_COUNT = 10


def enqueue_invitation(user_id: UUID, inviter: User) -> None:
    enqueue_job(JOB_KIND, {"invitedUserId": str(user_id), "inviterId": str(inviter.id)})


def delete_invitation_jobs(user: User) -> None:
    """Delete failed jobs too, whose last_error can quote user's address. The caller commits."""
    db.session.execute(delete(Job).where(Job.payload["invitedUserId"].astext == str(user.id)))


def send_queued_invitation(job: ClaimedJob) -> None:
    user = db.session.get_one(User, UUID(job.payload["invitedUserId"]))
    inviter = db.session.get_one(User, UUID(job.payload["inviterId"]))
    if user.status == "active" and user.org.status == "active" and not user.email_verified:
        send_invitation(user, None if inviter.status == "deleted" else inviter)


register_job_handler(JOB_KIND, send_queued_invitation, max_attempt_count=MAX_ATTEMPT_COUNT)
