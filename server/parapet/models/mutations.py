from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from parapet.clock import get_now
from parapet.models.base import Base


class AppliedMutation(Base):
    """The outcome of a POST /sync, kept so that a repeat is acknowledged and not applied again."""

    __tablename__ = "applied_mutation"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), primary_key=True)
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
    record_id: Mapped[UUID]
    rev: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
