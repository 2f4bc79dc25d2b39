"""Add an organisation's logo, contact details, licence number and disclaimer."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

TEXT_COLUMN_NAMES = ("phone", "email", "address", "website", "licence_number", "report_disclaimer")


def upgrade() -> None:
    for name in TEXT_COLUMN_NAMES:
        op.add_column("org", sa.Column(name, sa.Text(), nullable=False, server_default=""))
    op.add_column("org", sa.Column("logo", sa.LargeBinary()))
    op.add_column("org", sa.Column("logo_sha256", sa.Text()))


def downgrade() -> None:
    for name in (*TEXT_COLUMN_NAMES, "logo", "logo_sha256"):
        op.drop_column("org", name)
