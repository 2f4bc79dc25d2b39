from flask import Blueprint, g, render_template
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from parapet.catalog import LABELS
from parapet.models import DeletionRequest, User
from parapet.web.paging import load_page
from parapet.web.search import Condition, SearchTerm

SOURCE_LABELS = {"app": "In the app", "web": "In a browser"}

blueprint = Blueprint("deletions", __name__, url_prefix="/deletions")


def match_request(term: SearchTerm) -> Condition:
    return (
        term.match_label(DeletionRequest.source, SOURCE_LABELS)
        | term.match_user(DeletionRequest.user_id)
        | DeletionRequest.user.has(term.match_label(User.role, LABELS["role"]))
    )


@blueprint.get("")
def list_deletions() -> str:
    query = (
        select(DeletionRequest)
        .filter_by(org_id=g.admin.org_id)
        .options(selectinload(DeletionRequest.user))
        .order_by(DeletionRequest.created_at.desc(), DeletionRequest.id)
    )
    page = load_page(query, match_request)
    return render_template("console/deletions.html", page=page, source_labels=SOURCE_LABELS)
