"""Mark the inspections of release 1.0, and store the defect counts that follow from them."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"

MARK_INSPECTIONS = """
    WITH inspection AS (
        UPDATE report SET content = content || '{"supersedesEarlierFindings": true}'
        WHERE report_type = 'inspection' RETURNING id
    )
    UPDATE report_snapshot SET record = record || '{"supersedesEarlierFindings": true}'
    WHERE report_id IN (SELECT id FROM inspection)
"""
# Every inspection supersedes, so a category's open defects are the findings of the last
# inspection that covered it.
INSERT_SUMMARIES = """
    WITH inspection AS (
        SELECT project_id, id, record, (record ->> 'startedAt')::timestamptz AS started_at
        FROM report JOIN report_snapshot ON report_id = id AND number = snapshot_number
        WHERE report_type = 'inspection'
    ), coverage AS (
        SELECT DISTINCT ON (project_id, category) project_id, category, record
        FROM inspection, jsonb_array_elements_text(
            record -> 'noIssueCategories' || jsonb_path_query_array(record, '$.findings.category')
        ) AS category
        ORDER BY project_id, category, started_at DESC, id DESC
    ), defect AS (
        SELECT project_id, finding ->> 'severity' AS severity
        FROM coverage, jsonb_array_elements(record -> 'findings') AS finding
        WHERE finding ->> 'category' = category
            AND finding ->> 'defectType' IS DISTINCT FROM 'sound_repair'
    ), last_inspection AS (
        SELECT DISTINCT ON (project_id) project_id, id FROM inspection
        ORDER BY project_id, started_at DESC, id DESC
    )
    INSERT INTO defect_summary
    SELECT project_id, true, false,
        count(*) FILTER (WHERE severity = 'high'),
        count(*) FILTER (WHERE severity = 'medium'),
        count(*) FILTER (WHERE severity = 'low'),
        '{}', id
    FROM last_inspection LEFT JOIN defect USING (project_id)
    GROUP BY project_id, id
"""


def upgrade() -> None:
    op.create_table(
        "defect_summary",
        sa.Column("project_id", sa.Uuid(), sa.ForeignKey("project.id"), primary_key=True),
        sa.Column("has_inspections", sa.Boolean(), primary_key=True),
        sa.Column("has_repair_reports", sa.Boolean(), primary_key=True),
        sa.Column("open_high_count", sa.Integer(), nullable=False),
        sa.Column("open_medium_count", sa.Integer(), nullable=False),
        sa.Column("open_low_count", sa.Integer(), nullable=False),
        sa.Column("repair_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("last_inspection_id", sa.Uuid(), sa.ForeignKey("report.id")),
    )
    op.add_column(
        "snapshot_media",
        sa.Column("is_before_photo", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.create_index("ix_report_project_id_report_type", "report", ["project_id", "report_type"])
    op.execute(MARK_INSPECTIONS)
    op.execute(INSERT_SUMMARIES)


def downgrade() -> None:
    op.drop_index("ix_report_project_id_report_type", "report")
    op.drop_column("snapshot_media", "is_before_photo")
    op.drop_table("defect_summary")
