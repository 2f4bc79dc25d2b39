from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from parapet.models.base import Base


class DefectSummary(Base):
    """A project's defects as the reader of some report types sees them. Submissions rewrite it."""

    __tablename__ = "defect_summary"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id"), primary_key=True)
    has_inspections: Mapped[bool] = mapped_column(primary_key=True)
    has_repair_reports: Mapped[bool] = mapped_column(primary_key=True)
    open_high_count: Mapped[int]
    open_medium_count: Mapped[int]
    open_low_count: Mapped[int]
    # When each defect whose status is "repaired" was repaired.
    repair_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    # The submitted inspection that started last.
    last_inspection_id: Mapped[UUID | None] = mapped_column(ForeignKey("report.id"))
