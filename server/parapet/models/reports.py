from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parapet.clock import get_now
from parapet.models.accounts import User
from parapet.models.base import Base, JsonObject, SyncedEntity
from parapet.models.projects import Project


class Report(SyncedEntity):
    """An inspection, daily report, takeoff or repair report."""

    __tablename__ = "report"
    __table_args__ = (
        Index(None, "project_id", "change_sequence"),
        Index(None, "project_id", "report_type"),
        Index(None, "org_id", "updated_at"),
        Index(
            "uq_report_daily",
            "project_id",
            "author_id",
            "report_date",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("org.id"))
    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    report_type: Mapped[str]
    state: Mapped[str] = mapped_column(default="draft")
    content: Mapped[JsonObject]  # The fields particular to report_type, with the API's keys.
    report_date: Mapped[date | None]  # Daily reports only.
    snapshot_number: Mapped[int] = mapped_column(default=0)  # 0 until first submitted.
    submitted_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_now)
    deleted_at: Mapped[datetime | None]

    project: Mapped[Project] = relationship()
    author: Mapped[User] = relationship()

    @property
    def is_being_revised(self) -> bool:
        return self.state == "draft" and self.snapshot_number > 0


class ReportSnapshot(Base):
    """A report as it was submitted. It holds author IDs, never names."""

    __tablename__ = "report_snapshot"

    report_id: Mapped[UUID] = mapped_column(ForeignKey("report.id"), primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    record: Mapped[JsonObject]  # With the API's keys.
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class SnapshotMedia(Base):
    """A snapshot's reference to a photo or voice note."""

    __tablename__ = "snapshot_media"
    __table_args__ = (
        ForeignKeyConstraint(
            ["report_id", "snapshot_number"],
            ["report_snapshot.report_id", "report_snapshot.number"],
        ),
    )

    report_id: Mapped[UUID] = mapped_column(primary_key=True)
    snapshot_number: Mapped[int] = mapped_column(primary_key=True)
    # No foreign key: the media may reach the server after the submission.
    media_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    photo_fields: Mapped[JsonObject]  # A photo's editable fields, with the API's keys.
    # An earlier report's photo of a defect, which this report shows but does not freeze.
    is_before_photo: Mapped[bool] = mapped_column(server_default=false())


class ReportOpening(Base):
    """The first time that a viewer opened a revision of a report."""

    __tablename__ = "report_opening"

    report_id: Mapped[UUID] = mapped_column(ForeignKey("report.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), primary_key=True)
    snapshot_number: Mapped[int] = mapped_column(primary_key=True)
    opened_at: Mapped[datetime]


class Comment(SyncedEntity):
    __tablename__ = "comment"
    __table_args__ = (Index(None, "project_id", "change_sequence"),)

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id"))
    report_id: Mapped[UUID] = mapped_column(ForeignKey("report.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    text: Mapped[str]
    is_internal: Mapped[bool] = mapped_column(default=False)  # Never shown to viewers.

    report: Mapped[Report] = relationship()
    author: Mapped[User] = relationship()


class AnalysisJob(SyncedEntity):
    __tablename__ = "analysis_job"
    __table_args__ = (Index(None, "project_id", "change_sequence"),)

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id"))
    inspection_id: Mapped[UUID] = mapped_column(ForeignKey("report.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    photo_ids: Mapped[list[UUID]]
    cost_credits: Mapped[int]
    state: Mapped[str] = mapped_column(default="quoted")
    processed_count: Mapped[int] = mapped_column(default=0)
    observations: Mapped[list[JsonObject]] = mapped_column(default=list)  # With the API's keys.

    project: Mapped[Project] = relationship()
    inspection: Mapped[Report] = relationship()
    author: Mapped[User] = relationship()
