"""The privacy policy, which the app and the store listings link to."""

from flask import Blueprint, current_app, redirect, render_template
from flask.typing import ResponseReturnValue

from parapet.operations import pruning

blueprint = Blueprint("privacy", __name__)


@blueprint.get("/privacy")
def show_policy() -> ResponseReturnValue:
    if policy_url := current_app.config["PRIVACY_POLICY_URL"]:
        return redirect(policy_url)
    return render_template(
        "privacy.html",
        deleted_photo_days=pruning.DELETED_PHOTO_RETENTION.days,
        part_days=pruning.PART_RETENTION.days,
        provisional_thumbnail_days=pruning.PROVISIONAL_THUMBNAIL_RETENTION.days,
    )
