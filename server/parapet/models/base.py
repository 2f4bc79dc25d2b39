from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import BigInteger, DateTime, Double, MetaData, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from parapet.clock import get_now

JsonObject = dict[str, Any]

CURRENT_TRANSACTION_ID = text("pg_current_xact_id()::text::bigint")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB,
        list[JsonObject]: JSONB,
        list[UUID]: ARRAY(Uuid),
    }


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class SyncedEntity(Entity):
    """A record that phones pull. change_sequence is its project's at the time of the last write."""

    __abstract__ = True

    rev: Mapped[int] = mapped_column(default=1)
    change_sequence: Mapped[int] = mapped_column(BigInteger, default=0)


db = SQLAlchemy(metadata=Base.metadata)
