"""Erases a user's personal data. The row stays, so their records show "Former user"."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update

from parapet.errors import InvalidFieldError
from parapet.jobs.invitations import delete_invitation_jobs
from parapet.models import (
    AuthToken,
    DeletionRequest,
    Media,
    Notification,
    ProblemReport,
    ProjectMember,
    ReportOpening,
    SignInAttempt,
    SignInCode,
    User,
    db,
)
from parapet.services.media.storage import delete_media_files
from parapet.services.notifications import delete_delivery_jobs
from parapet.services.sync.changes import record_user_change

# Deleting an AuthToken cascades to its Device.
PERSONAL_MODELS = (AuthToken, Notification, ProjectMember, ReportOpening, SignInAttempt, SignInCode)


def delete_account(user: User, confirmed_email: str, source: str) -> None:
    """source is "app" or "web". confirmed_email must be the user's normalised address."""
    db.session.refresh(user, with_for_update={"key_share": True, "of": User})
    if confirmed_email != user.email:
        raise InvalidFieldError("email", "must be the address of the signed-in user")

    user.status = "deleted"
    record_user_change(user)
    erase_personal_data(user)

    # A screenshot can show the user's name and address.
    db.session.execute(
        update(ProblemReport).filter_by(user_id=user.id).values(screenshot_key=None, device_info={})
    )
    screenshot_ids = db.session.scalars(
        delete(Media).filter_by(author_id=user.id, media_type="screenshot").returning(Media.id)
    ).all()

    db.session.add(DeletionRequest(org_id=user.org_id, user_id=user.id, source=source))
    db.session.commit()
    for screenshot_id in screenshot_ids:
        delete_media_files(screenshot_id)


def erase_personal_data(user: User) -> None:
    """Mark user as deleted, and erase the name, address, sessions and inbox. The caller commits."""
    user.status = "deleted"
    user.name = ""
    user.email = None
    user.email_verified = False
    user.password_hash = None
    user.has_access_to_all_projects = False
    delete_delivery_jobs(user)
    delete_invitation_jobs(user)
    for model in PERSONAL_MODELS:
        db.session.execute(delete(model).filter_by(user_id=user.id))


def filter_deleted_user_ids(user_ids: Sequence[UUID]) -> Sequence[UUID]:
    """An unknown ID is not deleted: a restored database lacks the users created since its dump."""
    query = select(User.id).where(User.id.in_(user_ids), User.status == "deleted")
    return db.session.scalars(query).all()
