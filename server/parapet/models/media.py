from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from parapet.clock import get_now
from parapet.models.accounts import User
from parapet.models.base import Base, JsonObject, SyncedEntity
from parapet.models.projects import Project


class Media(SyncedEntity):
    """A photo, voice note or screenshot. A screenshot has no project."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "project_id", "change_sequence"),)

    media_type: Mapped[str]  # photo, voice_note, screenshot
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("project.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    parent_type: Mapped[str | None]
    parent_id: Mapped[UUID | None]

    # Fixed at capture.
    source: Mapped[str] = mapped_column(default="camera")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    heading_deg: Mapped[float | None]
    is_location_mocked: Mapped[bool] = mapped_column(default=False)
    taken_at: Mapped[datetime | None]
    gps_time: Mapped[datetime | None]
    has_clock_skew: Mapped[bool] = mapped_column(default=False, server_default=false())

    # None until the file has arrived.
    remote_key: Mapped[str | None]
    content_type: Mapped[str | None]
    sha256: Mapped[str | None]
    received_at: Mapped[datetime | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    byte_count: Mapped[int | None]  # For a file stored by 1.0, None until it is first checked.
    # The file arrived, but has been lost, damaged or pruned since.
    is_file_missing: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The phone's thumbnail stands in for a file that has not arrived.
    has_thumbnail: Mapped[bool] = mapped_column(default=False, server_default=false())

    # A photo's editable fields.
    caption: Mapped[str] = mapped_column(default="")
    markup: Mapped[list[JsonObject]] = mapped_column(default=list)
    plan_lat: Mapped[float | None]
    plan_lng: Mapped[float | None]
    rotation_deg: Mapped[int] = mapped_column(default=0, server_default="0")
    before_photo_id: Mapped[UUID | None]
    deleted_at: Mapped[datetime | None]

    # The server's time of the latest deletion. deleted_at comes from the phone's clock.
    deletion_received_at: Mapped[datetime | None]

    # Voice notes.
    duration_sec: Mapped[int | None]
    transcript: Mapped[str | None]
    transcript_state: Mapped[str | None]  # pending, done, unclear, silent, failed

    project: Mapped[Project | None] = relationship()
    author: Mapped[User] = relationship()

    @validates("deleted_at")
    def record_deletion_time(self, _name: str, deleted_at: datetime | None) -> datetime | None:
        if deleted_at and not self.deleted_at:
            self.deletion_received_at = get_now()
        return deleted_at


class PhotoMove(Base):
    """The latest move of a photo out of a project, which that project's pull announces."""

    __tablename__ = "photo_move"
    __table_args__ = (Index(None, "project_id", "change_sequence"),)

    id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), primary_key=True)
    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id"), primary_key=True)
    target_project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id"))
    rev: Mapped[int]  # The photo's first revision in the target project.
    change_sequence: Mapped[int] = mapped_column(BigInteger)
