import psycopg
import pytest
from alembic import command
from sqlalchemy import select

from parapet.models import Report, Roof, db
from tests.support import factories
from tests.support.databases import (
    build_alembic_config,
    migrate_database,
)
from tests.support.factories import sign_in, update_report
from tests.support.installations import get_user, open_installation
from tests.support.release_dump import (
    ADMIN_EMAIL,
    DUMP_DIRECTORY,
    VIEWER_EMAIL,
)
from tests.support.scenario import PASSWORD


def count_rows_by_table(database_url):
    with psycopg.connect(database_url) as connection:
        rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return {
            name: connection.execute(f"SELECT FROM {name}").rowcount for (name,) in rows.fetchall()
        }


@pytest.mark.parametrize(
    "dump_path", sorted(DUMP_DIRECTORY.glob("*.sql")), ids=lambda path: path.stem
)
def test_release_dump_works_after_all_migrations(new_settings, dump_path):
    database_url = new_settings["DATABASE_URL"]
    with psycopg.connect(database_url) as connection:
        connection.execute(dump_path.read_text(encoding="utf-8"))
    row_counts = count_rows_by_table(database_url)

    migrate_database(database_url)

    command.check(build_alembic_config(database_url))
    assert row_counts.items() <= count_rows_by_table(database_url).items()
    with open_installation(new_settings) as app:
        credentials = {"email": ADMIN_EMAIL, "password": PASSWORD}
        assert app.test_client().post("/auth/verify", json=credentials).status_code == 200
        for report in db.session.scalars(select(Report)).all():
            reader = sign_in(get_user(VIEWER_EMAIL if report.snapshot_number else ADMIN_EMAIL))
            assert reader.get(f"/reports/{report.id}").json["reportType"] == report.report_type
            if report.is_being_revised:
                assert update_report(report, state="submitted").snapshot_number == 2


def test_migration_calculates_the_areas_of_stored_roofs(new_settings):
    database_url = new_settings["DATABASE_URL"]
    migrate_database(database_url)
    with open_installation(new_settings):
        org = factories.create_org()
        admin = factories.create_user(org, "admin")
        sections = [factories.build_section(outlineSource="walked") for _ in range(2)]
        factories.create_roof(admin, factories.create_project(org), sections=sections)
        factories.create_roof(admin, factories.create_project(org), sections=[])
    command.downgrade(build_alembic_config(database_url), "0012")

    migrate_database(database_url)

    with open_installation(new_settings):
        query = select(Roof.net_areas_sq_m, Roof.is_area_approximate).order_by(Roof.net_areas_sq_m)
        rows = [tuple(row) for row in db.session.execute(query)]
    assert rows == [([], False), (pytest.approx([2213, 0], abs=1), True)]


def test_migrations_can_be_reverted(new_settings):
    database_url = new_settings["DATABASE_URL"]
    migrate_database(database_url)

    command.downgrade(build_alembic_config(database_url), "base")

    assert count_rows_by_table(database_url) == {"alembic_version": 0}
