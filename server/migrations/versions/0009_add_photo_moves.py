"""Record the photos that have been moved out of a project."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "photo_move",
        sa.Column("id", sa.Uuid(), sa.ForeignKey("media.id"), primary_key=True),
        sa.Column("project_id", sa.Uuid(), sa.ForeignKey("project.id"), primary_key=True),
        sa.Column("target_project_id", sa.Uuid(), sa.ForeignKey("project.id"), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
    )
    op.create_index(
        "ix_photo_move_project_id_change_sequence", "photo_move", ["project_id", "change_sequence"]
    )


def downgrade() -> None:
    op.drop_table("photo_move")
