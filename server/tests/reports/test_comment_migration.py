"""Release 1.0 hid only the comments that reached the server before the first submission."""

import psycopg
from sqlalchemy import select

from parapet.models import Comment, db
from tests.support.databases import migrate_database
from tests.support.installations import open_installation
from tests.support.release_dump import DUMP_DIRECTORY

INSERT_COMMENTS = """
    INSERT INTO comment
    SELECT gen_random_uuid(), reopening.project_id, report_id, author.id, role || ' ' || period,
        false, 1, 1, written_at
    FROM admin_action AS reopening JOIN report_snapshot AS snapshot USING (report_id),
        (SELECT DISTINCT ON (role) id, role FROM user_account) AS author,
        LATERAL (VALUES
            ('draft', snapshot.created_at - interval '1 hour'),
            ('submitted', snapshot.created_at),
            ('reopened', reopening.created_at + interval '1 hour')
        ) AS times (period, written_at)
    WHERE detail = 'Wrong section' AND role IN ('admin', 'viewer')
"""


def test_staff_comments_on_drafts_become_internal(new_settings):
    with psycopg.connect(new_settings["DATABASE_URL"]) as connection:
        connection.execute((DUMP_DIRECTORY / "1.0.0.sql").read_text(encoding="utf-8"))
        connection.execute("SET search_path = public")
        connection.execute(INSERT_COMMENTS)

    migrate_database(new_settings["DATABASE_URL"])

    with open_installation(new_settings):
        texts = db.session.scalars(select(Comment.text).filter_by(is_internal=True)).all()
    assert sorted(texts) == ["admin draft", "admin reopened"]
