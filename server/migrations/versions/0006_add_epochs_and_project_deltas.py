"""Add restores, and the columns on which the delta form of the project list depends."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "restore",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restore")),
    )
    op.add_column(
        "user_account",
        sa.Column("change_transaction_id", sa.BigInteger(), server_default="0", nullable=False),
    )
    op.add_column(
        "project", sa.Column("backup_sequence", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.add_column(
        "project",
        sa.Column(
            "change_transaction_id",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
    )
    op.add_column(
        "project",
        sa.Column(
            "last_activity_at",
            sa.DateTime(timezone=True),
            server_default=sa.func.now(),
            nullable=False,
        ),
    )
    op.execute("""
        UPDATE project SET last_activity_at = greatest(
            created_at,
            (SELECT max(updated_at) FROM report WHERE project_id = project.id),
            (SELECT max(created_at) FROM media WHERE project_id = project.id)
        )
    """)
    op.create_index(
        op.f("ix_project_org_id_change_transaction_id"),
        "project",
        ["org_id", "change_transaction_id"],
    )


def downgrade() -> None:
    for column_name in ("last_activity_at", "change_transaction_id", "backup_sequence"):
        op.drop_column("project", column_name)
    op.drop_column("user_account", "change_transaction_id")
    op.drop_table("restore")
