from uuid import UUID

from flask import Blueprint, flash, g, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm
from wtforms import EmailField, Field, RadioField, StringField, ValidationError
from wtforms.validators import DataRequired

from parapet.catalog import LABELS
from parapet.models import User
from parapet.parsing.text import normalize_line
from parapet.services.accounts import users
from parapet.web.console.paging import load_page
from parapet.web.console.search import Condition, SearchTerm
from parapet.web.forms import limit_length

FILTERS = {
    "Active": (User.status == "active") & User.email_verified,
    "Invited": (User.status == "active") & ~User.email_verified,
    "Disabled": User.status == "disabled",
}
LAST_ADMIN_MESSAGE = "This is the only admin. Make someone else an admin first."

blueprint = Blueprint("users", __name__, url_prefix="/users")


class UserForm(FlaskForm):
    name = StringField(
        "Full name", [DataRequired("Enter a name."), limit_length()], filters=[normalize_line]
    )
    role = RadioField("Role", choices=list(LABELS["role"].items()), default="inspector")


class InvitationForm(UserForm):
    email = EmailField("Work e-mail", [DataRequired("Enter an e-mail address.")])

    def validate_email(self, field: Field) -> None:
        try:
            field.data = users.parse_email_address(field.data)
        except ValueError as error:
            raise ValidationError("Enter one address, like name@company.com.") from error


def match_user(term: SearchTerm) -> Condition:
    return term.match_text(User.name, User.email) | term.match_label(User.role, LABELS["role"])


@blueprint.get("")
def list_users() -> str:
    page = load_page(users.build_user_query(g.admin), match_user, FILTERS)
    return render_template("console/users.html", page=page)


@blueprint.route("/new", methods=["GET", "POST"])
def invite_user() -> ResponseReturnValue:
    form = InvitationForm()
    if form.validate_on_submit():
        try:
            user = users.create_user(
                g.admin,
                g.admin.org,
                email=form.email.data,
                name=form.name.data,
                role=form.role.data,
            )
        except users.EmailInUseError:
            form.email.errors = ["This address already has a Parapet account."]
        else:
            return _send_invitation(user)
    return render_template("console/invite_user.html", form=form)


@blueprint.route("/<uuid:user_id>", methods=["GET", "POST"])
def edit_user(user_id: UUID) -> ResponseReturnValue:
    user = users.get_org_user(g.admin, user_id)
    form = UserForm(obj=user)
    if form.validate_on_submit():
        try:
            users.update_user(g.admin, user, name=form.name.data, role=form.role.data)
        except users.LastAdminError:
            form.role.errors = [LAST_ADMIN_MESSAGE]
        else:
            flash(f"Saved {user.name}.", "success")
            return redirect(url_for(".list_users"))
    return render_template("console/edit_user.html", form=form, user=user)


@blueprint.post("/<uuid:user_id>/invitation")
def resend_invitation(user_id: UUID) -> ResponseReturnValue:
    return _send_invitation(users.get_org_user(g.admin, user_id))


@blueprint.post("/<uuid:user_id>/disable")
def disable_user(user_id: UUID) -> ResponseReturnValue:
    user = users.get_org_user(g.admin, user_id)
    try:
        users.disable_user(g.admin, user)
    except users.LastAdminError:
        flash(LAST_ADMIN_MESSAGE, "error")
    else:
        flash(f"{user.name} is disabled.", "success")
    return redirect(url_for(".edit_user", user_id=user_id))


@blueprint.post("/<uuid:user_id>/enable")
def enable_user(user_id: UUID) -> ResponseReturnValue:
    user = users.get_org_user(g.admin, user_id)
    users.enable_user(g.admin, user)
    flash(f"{user.name} can sign in again.", "success")
    return redirect(url_for(".edit_user", user_id=user_id))


def _send_invitation(user: User) -> ResponseReturnValue:
    if users.deliver_invitation(g.admin, user):
        flash(f"Invitation sent to {user.email}.", "success")
    else:
        flash(f"We couldn't send the invitation, but {user.email} can sign in.", "warning")
    return redirect(url_for(".list_users"))
