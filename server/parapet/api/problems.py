from flask import Blueprint

from parapet.api.routing import api_route
from parapet.models import JsonObject, User
from parapet.schemas.problems import ProblemReceiptSchema, ProblemReportSchema
from parapet.services.accounts import problems

blueprint = Blueprint("problems", __name__)


@api_route(
    blueprint, "POST", "/problems", body=ProblemReportSchema, reply=ProblemReceiptSchema, status=201
)
def create_problem_report(user: User, body: JsonObject) -> JsonObject:
    """Report a problem to the organisation's admins. Idempotent on id."""
    problems.create_problem_report(user, body)
    return {"id": body["id"]}
