"""The pages of every signed-in user, who is available as g.user."""

from flask import Blueprint, g
from flask_login import login_required

from parapet.web.authentication import get_signed_in_user
from parapet.web.display_units import remember_browser_units
from parapet.web.site import daily_export, notification_settings, project, projects, reports

blueprint = Blueprint("site", __name__)
for module in (daily_export, notification_settings, project, projects, reports):
    blueprint.register_blueprint(module.blueprint)


@blueprint.before_request
@login_required
def load_user() -> None:
    g.user = get_signed_in_user()
    remember_browser_units()
