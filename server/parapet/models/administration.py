from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parapet.models.accounts import User
from parapet.models.base import Entity, JsonObject
from parapet.models.projects import Project
from parapet.models.reports import Report


class ProblemReport(Entity):
    __tablename__ = "problem_report"
    __table_args__ = (Index(None, "org_id", "created_at"),)

    org_id: Mapped[UUID] = mapped_column(ForeignKey("org.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    text: Mapped[str]
    screenshot_key: Mapped[str | None]
    app_version: Mapped[str] = mapped_column(default="")
    device_info: Mapped[JsonObject] = mapped_column(default=dict)
    resolved_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()


class DeletionRequest(Entity):
    __tablename__ = "deletion_request"
    __table_args__ = (Index(None, "org_id", "created_at"),)

    org_id: Mapped[UUID] = mapped_column(ForeignKey("org.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    source: Mapped[str]  # app, web

    user: Mapped[User] = relationship()


class AdminAction(Entity):
    """A line of the admin log. It refers to users by ID, so account deletion leaves no name."""

    __tablename__ = "admin_action"
    __table_args__ = (Index(None, "org_id", "created_at"),)

    org_id: Mapped[UUID] = mapped_column(ForeignKey("org.id"))
    # None for the operator's commands.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    action: Mapped[str]
    target_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("project.id"))
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("report.id"))
    detail: Mapped[str] = mapped_column(default="")

    actor: Mapped[User | None] = relationship(foreign_keys=[actor_id])
    target_user: Mapped[User | None] = relationship(foreign_keys=[target_user_id])
    project: Mapped[Project | None] = relationship()
    report: Mapped[Report | None] = relationship()
