"""Runs the migrations against DATABASE_URL, in one transaction."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine, text

from parapet.config import build_engine_url
from parapet.models import Base

MIGRATION_LOCK_ID = 1

database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("Missing required setting: DATABASE_URL")

with create_engine(build_engine_url(database_url), poolclass=NullPool).begin() as connection:
    # Several servers may be upgraded at the same time.
    connection.execute(text("SELECT pg_advisory_xact_lock(:id)"), {"id": MIGRATION_LOCK_ID})
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
