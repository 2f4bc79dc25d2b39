from uuid import UUID

from sqlalchemy import Double, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from parapet.models.base import JsonObject, SyncedEntity


class Roof(SyncedEntity):
    """A project's sections, landmarks and background picture."""

    __tablename__ = "roof"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id"), unique=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    content: Mapped[JsonObject]  # The fields of RoofContentSchema, with the API's keys.
    # Derived from content on each write, because overlaps are too slow to calculate for a list.
    net_areas_sq_m: Mapped[list[float]] = mapped_column(ARRAY(Double), default=list)
    is_area_approximate: Mapped[bool] = mapped_column(default=False)
