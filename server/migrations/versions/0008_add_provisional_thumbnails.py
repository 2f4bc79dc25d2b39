"""Record which photos have a thumbnail that was sent ahead of the file."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "media", sa.Column("has_thumbnail", sa.Boolean(), nullable=False, server_default=sa.false())
    )


def downgrade() -> None:
    op.drop_column("media", "has_thumbnail")
