from io import BytesIO
from uuid import uuid4

from flask import has_app_context
from flask.testing import FlaskClient

from parapet.models import db
from tests.support.files import build_image


class ApiClient(FlaskClient):
    """Runs each request in its own application context and database session, as a server does."""

    def open(self, *args, **kwargs):
        if has_app_context():
            db.session.commit()  # Publishes the test's writes and expires the rows that it holds.
        with self.application.app_context():
            return super().open(*args, **{"buffered": True, **kwargs})

    def push(self, mutation_id=None, **record):
        """POST /sync, as in push(inspection=record)."""
        return self.post("/sync", json={"mutationId": str(mutation_id or uuid4()), **record})

    def pull(self, project, since=0):
        return self.get("/sync", query_string={"projectId": str(project.id), "since": since})

    def upload(self, record, content, path="/media"):
        """Post content as a form with the fields of record."""
        form = {key: str(value) for key, value in record.items() if value is not None}
        return self.post(path, data={**form, "file": (BytesIO(content), "upload")})

    def send_request(self, method, path, body=None):
        """Send body as JSON or, to the upload routes, as the form that accompanies a photo."""
        if method == "POST" and path.startswith("/media"):
            return self.upload(body, build_image((160, 120)), path)
        return self.open(path, method=method, json=body)
