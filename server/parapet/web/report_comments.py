"""The thread and the reply box of the report page."""

from typing import NamedTuple
from uuid import UUID, uuid5

from flask_wtf import FlaskForm
from wtforms import RadioField, TextAreaField
from wtforms.validators import DataRequired, Optional

from parapet.catalog import LIMITS
from parapet.models import JsonObject, User
from parapet.parsing.text import normalize_lines
from parapet.presentation.formatting import format_date_time, to_project_time
from parapet.presentation.report_document import ReportDocument
from parapet.schemas.reports import CommentSchema
from parapet.services.sync.push import push_mutation
from parapet.web.forms import create_idempotency_field, limit_length


class CommentForm(FlaskForm):
    idempotency_key = create_idempotency_field()
    text = TextAreaField(
        "Write a comment",
        [DataRequired("Write a comment first."), limit_length(LIMITS["maxCommentLength"])],
        filters=[normalize_lines],
    )
    # A viewer's form has no such field.
    audience = RadioField(
        "Who will read it",
        [Optional()],
        choices=[("everyone", "Everyone"), ("team", "Team only")],
    )


class ShownComment(NamedTuple):
    record: JsonObject
    author_name: str
    time: str


def list_comments(document: ReportDocument) -> list[ShownComment]:
    return [
        ShownComment(
            comment,
            document.author_names[comment["authorId"]],
            format_date_time(to_project_time(comment["createdAt"], document.time_zone)),
        )
        for comment in document.view["comments"]
    ]


def save_comment(user: User, report_id: UUID, form: CommentForm) -> UUID:
    """Return the comment's ID. The same form adds a second comment only with a different text."""
    comment_id = uuid5(UUID(form.idempotency_key.data), form.text.data)
    record: JsonObject = {"id": str(comment_id), "reportId": str(report_id), "text": form.text.data}
    if form.audience.data:
        record["isInternal"] = form.audience.data == "team"
    push_mutation(user, comment_id, "comment", CommentSchema().load(record))
    return comment_id
