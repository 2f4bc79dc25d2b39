"""The admin console. Every route requires an admin, who is available as g.admin."""

from flask import Blueprint, g, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_login import login_required

from parapet.services.permissions import has_capability
from parapet.web.authentication import get_signed_in_user
from parapet.web.console import (
    activity,
    company,
    credits,
    deletions,
    problems,
    projects,
    reports,
    settings,
    users,
)

blueprint = Blueprint("console", __name__, url_prefix="/console")
for module in (activity, company, credits, deletions, problems, projects, reports, settings, users):
    blueprint.register_blueprint(module.blueprint)


@blueprint.before_request
@login_required
def load_admin() -> ResponseReturnValue | None:
    user = get_signed_in_user()
    if not has_capability(user, "administer"):
        return render_template("console/admins_only.html", user=user), 403
    g.admin = user
    return None


@blueprint.get("", strict_slashes=False)
def redirect_to_projects() -> ResponseReturnValue:
    return redirect(url_for(".projects.list_projects"))
