"""Store the areas of each roof's sections."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from parapet.presentation.plan.sections import calculate_net_areas_sq_m, is_approximate

revision = "0013"
down_revision = "0012"

UPDATE_ROOF = sa.text("""
    UPDATE roof SET net_areas_sq_m = :net_areas_sq_m, is_area_approximate = :is_area_approximate
    WHERE id = :id
""")


def upgrade() -> None:
    op.add_column("roof", sa.Column("net_areas_sq_m", postgresql.ARRAY(sa.Double())))
    op.add_column("roof", sa.Column("is_area_approximate", sa.Boolean()))
    connection = op.get_bind()
    roofs = connection.execute(sa.text("SELECT id, content -> 'sections' FROM roof")).all()
    for roof_id, sections in roofs:
        values = {
            "id": roof_id,
            "net_areas_sq_m": calculate_net_areas_sq_m(sections),
            "is_area_approximate": is_approximate(sections),
        }
        connection.execute(UPDATE_ROOF, values)
    op.alter_column("roof", "net_areas_sq_m", nullable=False)
    op.alter_column("roof", "is_area_approximate", nullable=False)


def downgrade() -> None:
    op.drop_column("roof", "is_area_approximate")
    op.drop_column("roof", "net_areas_sq_m")
