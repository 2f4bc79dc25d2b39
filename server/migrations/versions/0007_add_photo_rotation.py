"""Add the angle by which a photo is turned for display."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column(
        "media", sa.Column("rotation_deg", sa.Integer(), nullable=False, server_default="0")
    )


def downgrade() -> None:
    op.drop_column("media", "rotation_deg")
