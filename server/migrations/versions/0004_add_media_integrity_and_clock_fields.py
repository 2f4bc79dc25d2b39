"""Add the media columns for file checks, pruning and photos taken with a wrong clock."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

FLAG_NAMES = ("has_clock_skew", "is_file_missing")
TIMESTAMP_NAMES = ("gps_time", "deletion_received_at")


def upgrade() -> None:
    op.add_column("media", sa.Column("byte_count", sa.Integer()))
    for name in FLAG_NAMES:
        op.add_column(
            "media", sa.Column(name, sa.Boolean(), nullable=False, server_default=sa.false())
        )
    for name in TIMESTAMP_NAMES:
        op.add_column("media", sa.Column(name, sa.DateTime(timezone=True)))
    op.execute("UPDATE media SET deletion_received_at = now() WHERE deleted_at IS NOT NULL")


def downgrade() -> None:
    for name in ("byte_count", *FLAG_NAMES, *TIMESTAMP_NAMES):
        op.drop_column("media", name)
