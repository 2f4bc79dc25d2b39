from flask import current_app
from sqlalchemy import select

from parapet.models import Base, db


def assert_error(response, status, code):
    assert (response.status_code, response.json.get("error", {}).get("code")) == (status, code), (
        response.json
    )


def get_ids(records):
    return [record["id"] for record in records]


def capture_stored_state():
    """Return every row and media file name, to show that a request stored nothing."""
    rows_by_table = {
        table.name: sorted(map(repr, db.session.execute(select(table))))
        for table in Base.metadata.sorted_tables
    }
    paths = current_app.config["MEDIA_DIRECTORY"].rglob("*")
    return rows_by_table, {path for path in paths if path.is_file()}
