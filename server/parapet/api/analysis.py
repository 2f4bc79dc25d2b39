from typing import Any
from uuid import UUID

from flask import Blueprint

from parapet.api.routing import api_route
from parapet.models import AnalysisJob, User
from parapet.schemas.analysis import AnalysisJobSchema, QuoteRequestSchema, QuoteSchema
from parapet.services import analysis

blueprint = Blueprint("analysis", __name__)


@api_route(blueprint, "POST", "/analysis/quote", body=QuoteRequestSchema, reply=QuoteSchema)
def quote_analysis(user: User, body: dict[str, Any]) -> analysis.Quote:
    """Price the analysis of uploaded photos for a draft inspection. Nothing is charged."""
    return analysis.quote_analysis(user, body["inspection_id"], body["photo_ids"])


@api_route(blueprint, "POST", "/analysis/<uuid:job_id>/confirm", reply=AnalysisJobSchema)
def confirm_analysis(user: User, job_id: UUID) -> AnalysisJob:
    """Deduct the quoted credits and start the analysis. A repeat charges nothing."""
    return analysis.confirm_analysis(user, job_id)


@api_route(blueprint, "GET", "/analysis/<uuid:job_id>", reply=AnalysisJobSchema)
def get_analysis(user: User, job_id: UUID) -> AnalysisJob:
    """Get the state, progress and observations of an analysis."""
    return analysis.get_visible_job(user, job_id)
