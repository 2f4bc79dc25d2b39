"""The migration counts the defects of release 1.0 in SQL, which must agree with the derivation."""

import psycopg
from psycopg.types.json import Jsonb
from sqlalchemy import select

from parapet.models import DefectSummary, db
from parapet.services.projects.defect_summaries import update_defect_summaries
from tests.support.databases import migrate_database
from tests.support.factories import build_finding, create_id
from tests.support.installations import open_installation
from tests.support.release_dump import DUMP_DIRECTORY

COPY_INSPECTION = """
    WITH source AS (
        SELECT report, record FROM report JOIN report_snapshot ON report_id = id
        WHERE report_type = 'inspection' LIMIT 1
    ), copy AS (
        INSERT INTO report SELECT (jsonb_populate_record(
            report, jsonb_build_object('id', %(fields)s -> 'id', 'snapshot_number', 1)
        )).* FROM source RETURNING id
    )
    INSERT INTO report_snapshot (report_id, number, record, created_at)
    SELECT id, 1, record || %(fields)s, now() FROM source, copy
"""
VISITS = [
    {
        "startedAt": "2030-03-01T09:00:00.000Z",
        "noIssueCategories": ["condition", "repair"],
        "findings": [
            build_finding(),
            build_finding(category="damage"),
            build_finding(category="penetration"),
        ],
    },
    {
        "startedAt": "2030-06-01T09:00:00.000Z",
        "noIssueCategories": ["penetration"],
        "findings": [
            build_finding(severity="medium"),
            build_finding(category="repair", defectType="sound_repair", severity="low"),
        ],
    },
]


def get_summaries():
    return db.session.execute(select(DefectSummary.__table__)).all()


def test_migrated_counts_equal_the_derived_ones(new_settings):
    with psycopg.connect(new_settings["DATABASE_URL"]) as connection:
        connection.execute((DUMP_DIRECTORY / "1.0.0.sql").read_text(encoding="utf-8"))
        connection.execute("SET search_path = public")
        for visit in VISITS:
            connection.execute(COPY_INSPECTION, {"fields": Jsonb(visit | {"id": create_id()})})

    migrate_database(new_settings["DATABASE_URL"])

    with open_installation(new_settings):
        [summary] = get_summaries()
        update_defect_summaries(summary.project_id)
        assert get_summaries() == [summary]
    assert (summary.open_high_count, summary.open_medium_count, summary.open_low_count) == (1, 1, 0)
