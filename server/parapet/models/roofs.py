from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from parapet.models.base import JsonObject, SyncedEntity


class Roof(SyncedEntity):
    """A project's sections, landmarks and background picture."""

    __tablename__ = "roof"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id"), unique=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    content: Mapped[JsonObject]  # The fields of RoofContentSchema, with the API's keys.
