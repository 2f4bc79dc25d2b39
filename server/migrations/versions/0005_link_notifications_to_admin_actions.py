"""Link notifications to admin actions."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("notification", sa.Column("admin_action_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(None, "notification", "admin_action", ["admin_action_id"], ["id"])


def downgrade() -> None:
    op.drop_column("notification", "admin_action_id")
