"""The notification toggles of the app's Settings, for a user who has only a browser."""

from types import SimpleNamespace

from flask import Blueprint, flash, g, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from wtforms import BooleanField

from parapet.services.accounts.preferences import save_notify_prefs
from parapet.services.accounts.users import lock_user
from parapet.services.permissions import has_capability
from parapet.web.console.edit_form import EditForm

blueprint = Blueprint("notification_settings", __name__)


class NotificationForm(EditForm):
    """Each field is named after its key in User.notify_prefs."""

    reportSubmitted = BooleanField(  # noqa: N815
        "New reports", description="When a report that you can read is submitted."
    )
    reportCommented = BooleanField(  # noqa: N815
        "Comments", description="When someone comments on a report that you can read."
    )
    analysisDone = BooleanField(  # noqa: N815
        "AI analysis", description="When an analysis that you started is done."
    )


@blueprint.route("/settings/notifications", methods=["GET", "POST"])
def edit_notifications() -> ResponseReturnValue:
    if request.method == "POST":
        lock_user(g.user)
    form = NotificationForm(SimpleNamespace(**g.user.notify_prefs))
    if not has_capability(g.user, "writeRecords"):
        del form.analysisDone
    toggles = [field for field in form if isinstance(field, BooleanField)]
    if not form.validate_on_submit():
        return render_template("site/notifications.html", form=form, toggles=toggles)
    save_notify_prefs(g.user, {field.name: field.data for field in toggles})
    flash("Saved your notification settings.", "success")
    return redirect(url_for(".edit_notifications"))
