from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parapet.models.accounts import AuthToken, User
from parapet.models.administration import AdminAction
from parapet.models.base import Entity
from parapet.models.reports import AnalysisJob, Comment, Report


class Device(Entity):
    """A push registration. It is deleted with the session that made it."""

    __tablename__ = "device"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), index=True)
    auth_token_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_token.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[str]  # ios, android
    token: Mapped[str] = mapped_column(unique=True)

    auth_token: Mapped[AuthToken] = relationship()


class Notification(Entity):
    """An inbox entry. Its text is built when it is read, so it stores no names."""

    __tablename__ = "notification"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    kind: Mapped[str]
    report_id: Mapped[UUID] = mapped_column(ForeignKey("report.id"))
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comment.id"))
    analysis_job_id: Mapped[UUID | None] = mapped_column(ForeignKey("analysis_job.id"))
    admin_action_id: Mapped[UUID | None] = mapped_column(ForeignKey("admin_action.id"))
    read_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(foreign_keys=[user_id])
    actor: Mapped[User | None] = relationship(foreign_keys=[actor_id])
    report: Mapped[Report] = relationship()
    comment: Mapped[Comment | None] = relationship()
    analysis_job: Mapped[AnalysisJob | None] = relationship()
    admin_action: Mapped[AdminAction | None] = relationship()
