from flask import Blueprint, flash, g, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from wtforms import Field, SelectField, ValidationError

from parapet.parsing.time_zones import get_time_zone_choices
from parapet.services.accounts import orgs
from parapet.web.console.edit_form import EditForm

blueprint = Blueprint("settings", __name__, url_prefix="/settings")


class SettingsForm(EditForm):
    default_time_zone = SelectField(
        "Default time zone",
        choices=lambda: {
            "No default": [("", "The browser's time zone")],
            **get_time_zone_choices(),
        },
        filters=[lambda name: name or ""],
        validate_choice=False,
        description="New and imported projects start with it. Existing projects keep theirs.",
    )

    def validate_default_time_zone(self, field: Field) -> None:
        if field.data and all(choice[0] != field.data for choice in field.iter_choices()):
            raise ValidationError("Choose a time zone from the list.")


@blueprint.route("", methods=["GET", "POST"])
def edit_settings() -> ResponseReturnValue:
    org = g.admin.org
    if request.method == "POST":
        orgs.lock_org(org)
    form = SettingsForm(org)
    if not form.validate_on_submit():
        return render_template("console/settings.html", form=form)
    orgs.set_default_time_zone(g.admin, form.default_time_zone.data or None)
    flash("Saved the settings.", "success")
    return redirect(url_for(".edit_settings"))
