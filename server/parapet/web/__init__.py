"""The server-rendered pages: site, admin console, report link, sign-in and account deletion."""

from flask import Blueprint, Flask

from parapet.web import (
    association_files,
    console,
    delete_account,
    files,
    logos,
    privacy,
    report_link,
    sign_in,
    site,
)
from parapet.web.authentication import login_manager
from parapet.web.error_pages import register_error_pages, render_routing_error
from parapet.web.security import add_page_headers, configure_security, csrf
from parapet.web.template_helpers import register_template_helpers

blueprint = Blueprint(
    "web", __name__, static_folder="static", static_url_path="/static", template_folder="templates"
)
blueprint.before_request(csrf.protect)
blueprint.before_app_request(render_routing_error)
blueprint.after_request(add_page_headers)
register_error_pages(blueprint)
blueprint.register_blueprint(Blueprint("assets", "parapet", static_folder="assets"))
for module in (
    association_files,
    console,
    delete_account,
    files,
    logos,
    privacy,
    report_link,
    sign_in,
    site,
):
    blueprint.register_blueprint(module.blueprint)


def register_web(app: Flask) -> None:
    configure_security(app)
    # The context processor would query the database for every page, error pages included.
    login_manager.init_app(app, add_context_processor=False)
    register_template_helpers(app)
    app.register_blueprint(blueprint)
