"""Add viewers' report types, internal comments and report openings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0011"
down_revision = "0010"

# A staff comment stays public only if its report was submitted, and not reopened, at its time.
MARK_COMMENTS_ON_DRAFTS = """
    UPDATE comment SET is_internal = true
    FROM user_account AS author
    WHERE author.id = comment.author_id AND author.role != 'viewer' AND NOT EXISTS (
        SELECT FROM report_snapshot AS snapshot
        WHERE snapshot.report_id = comment.report_id
          AND least(snapshot.created_at, (snapshot.record ->> 'submittedAt')::timestamptz)
              <= comment.created_at
          AND NOT EXISTS (
              SELECT FROM admin_action AS reopening
              WHERE reopening.report_id = comment.report_id
                AND reopening.action = 'report_reopened'
                AND reopening.created_at BETWEEN snapshot.created_at AND comment.created_at
          )
    )
"""


def upgrade() -> None:
    op.add_column("project_member", sa.Column("report_types", ARRAY(sa.Text()), nullable=True))
    op.alter_column("comment", "is_on_draft", new_column_name="is_internal")
    op.execute(MARK_COMMENTS_ON_DRAFTS)
    op.create_table(
        "report_opening",
        sa.Column("report_id", sa.Uuid(), sa.ForeignKey("report.id"), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("user_account.id"), primary_key=True),
        sa.Column("snapshot_number", sa.Integer(), primary_key=True),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("report_opening")
    op.alter_column("comment", "is_internal", new_column_name="is_on_draft")
    op.drop_column("project_member", "report_types")
