"""Add project details and revisions, access to all projects, and the default time zone."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TEXT_COLUMN_NAMES = ("customer_name", "contact_name", "contact_phone", "access_notes")
SORT_NAME_SQL = (
    r"regexp_replace(regexp_replace(lower(name), '([0-9]+)', '000000000\1', 'g'), "
    r"'0*([0-9]{10,})', '\1', 'g')"
)
# Sign-in reads a typographic apostrophe as a straight one. An address that is taken stays as it is.
STRAIGHTEN_APOSTROPHES_SQL = """
    UPDATE user_account SET email = straightened.new_email FROM (
        SELECT DISTINCT ON (new_email) id, regexp_replace(email, '‘|’|ʼ|′', '''', 'g') AS new_email
        FROM user_account ORDER BY new_email, email ~ '‘|’|ʼ|′', email_verified DESC
    ) AS straightened
    WHERE user_account.id = straightened.id AND email != straightened.new_email
"""


def upgrade() -> None:
    for name in TEXT_COLUMN_NAMES:
        op.add_column("project", sa.Column(name, sa.Text(), nullable=False, server_default=""))
    op.add_column("project", sa.Column("rev", sa.Integer(), nullable=False, server_default="1"))
    op.add_column(
        "project", sa.Column("field_creator_id", sa.Uuid(), sa.ForeignKey("user_account.id"))
    )
    op.add_column(
        "project",
        sa.Column(
            "sort_name", sa.Text(), sa.Computed(SORT_NAME_SQL, persisted=True), nullable=False
        ),
    )
    op.drop_index("ix_project_name", "project")
    op.create_index("ix_project_name", "project", ["org_id", "sort_name", "id"])
    op.add_column(
        "user_account",
        sa.Column(
            "has_access_to_all_projects", sa.Boolean(), nullable=False, server_default=sa.false()
        ),
    )
    op.add_column("org", sa.Column("default_time_zone", sa.Text()))
    op.execute(
        "UPDATE org SET default_time_zone = "
        "(SELECT mode() WITHIN GROUP (ORDER BY time_zone) FROM project WHERE org_id = org.id)"
    )
    op.execute(STRAIGHTEN_APOSTROPHES_SQL)


def downgrade() -> None:
    op.drop_column("org", "default_time_zone")
    op.drop_column("user_account", "has_access_to_all_projects")
    op.drop_index("ix_project_name", "project")
    op.create_index("ix_project_name", "project", ["org_id", sa.text("lower(name)"), "id"])
    for name in (*TEXT_COLUMN_NAMES, "rev", "field_creator_id", "sort_name"):
        op.drop_column("project", name)
