from uuid import UUID, uuid4

from sqlalchemy import event

from parapet.models import Media, db
from tests.support.factories import build_finding, create_member, create_report, sign_in


def count_report_queries(reader, project, photo_count):
    """Submit an inspection with photo_count photos, and count the queries of opening it."""
    author = create_member(project)
    photo_ids = [uuid4() for _ in range(photo_count)]
    db.session.add_all(
        Media(id=photo_id, media_type="photo", project_id=project.id, author_id=author.id)
        for photo_id in photo_ids
    )
    findings = [build_finding(photoIds=[str(photo_id)]) for photo_id in photo_ids]
    path = f"/reports/{create_report(author, project, is_submitted=True, findings=findings).id}"
    response, query_count = count_queries(sign_in(reader), path)
    assert set(photo_ids) <= {UUID(photo["id"]) for photo in response.json["photos"]}
    return query_count


def count_queries(client, path):
    """Return the response to GET path, and the number of queries that it took."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    response = client.get(path)
    event.remove(db.engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200
    return response, len(statements)
