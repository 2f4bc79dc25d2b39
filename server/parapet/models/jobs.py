from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from parapet.clock import get_now
from parapet.models.base import Base, JsonObject


class Job(Base):
    """Background work. The row is deleted on success and kept, with failed_at, on final failure."""

    __tablename__ = "job"
    __table_args__ = (Index(None, "run_at", postgresql_where=text("failed_at IS NULL")),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[str]
    payload: Mapped[JsonObject]
    # When the job can next be claimed: its retry time, or the end of the current lease.
    run_at: Mapped[datetime] = mapped_column(default=get_now)
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    failed_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
