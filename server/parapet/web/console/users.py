from uuid import UUID, uuid5

from flask import Blueprint, flash, g, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from parapet.catalog import LABELS
from parapet.models import User, db
from parapet.services.accounts import user_edits, users
from parapet.services.imports.user_import import USER_IMPORT
from parapet.web.console.imports import add_import_routes
from parapet.web.console.user_forms import NewUserForm, UserForm
from parapet.web.paging import load_page
from parapet.web.search import Condition, SearchTerm

FILTERS = {
    "Active": (User.status == "active") & User.email_verified,
    "Invited": (User.status == "active") & ~User.email_verified,
    "Disabled": User.status == "disabled",
}
EMAIL_IN_USE_MESSAGE = "This address already has a Parapet account."
LAST_ADMIN_MESSAGE = "This is the only admin. Make someone else an admin first."

blueprint = Blueprint("users", __name__, url_prefix="/users")
add_import_routes(blueprint, USER_IMPORT, ".list_users")


def match_user(term: SearchTerm) -> Condition:
    return term.match_text(User.name, User.email) | term.match_label(User.role, LABELS["role"])


@blueprint.get("")
def list_users() -> str:
    page = load_page(users.build_user_query(g.admin), match_user, FILTERS)
    return render_template("console/users.html", page=page)


@blueprint.route("/new", methods=["GET", "POST"])
def invite_user() -> ResponseReturnValue:
    form = NewUserForm()
    if form.validate_on_submit():
        user_id = uuid5(UUID(form.idempotency_key.data), form.email.data)
        try:
            user = users.create_user(
                g.admin,
                g.admin.org,
                email=form.email.data,
                name=form.name.data,
                role=form.role.data,
                user_id=user_id,
            )
        except users.EmailInUseError:
            if _was_created_from(form, db.session.get(User, user_id)):
                flash(f"{form.email.data} is invited.", "success")
                return redirect(url_for(".list_users"))
            form.email.errors = [EMAIL_IN_USE_MESSAGE]
        else:
            return _send_invitation(user)
    return render_template("console/invite_user.html", form=form)


@blueprint.route("/<uuid:user_id>", methods=["GET", "POST"])
def edit_user(user_id: UUID) -> ResponseReturnValue:
    user = users.get_org_user(g.admin, user_id)
    if request.method == "POST":
        users.lock_user_and_admins(user)
    form = UserForm(user)
    if form.validate_on_submit():
        previous_email = user.email
        try:
            user_edits.save_user_edit(g.admin, user, form.get_edit())
        except users.EmailInUseError:
            form.email.errors = [EMAIL_IN_USE_MESSAGE]
        except user_edits.InvitationChangedError:
            form.email.errors = [
                f"{user.name} has signed in, so the address can't change any more."
            ]
        except users.LastAdminError:
            form.role.errors = [LAST_ADMIN_MESSAGE]
        else:
            flash(f"Saved {user.name}.", "success")
            if user.email != previous_email and user.status == "active":
                return _send_invitation(user)
            return redirect(url_for(".list_users"))
    return render_template("console/edit_user.html", form=form, user=user)


@blueprint.post("/<uuid:user_id>/invitation")
def resend_invitation(user_id: UUID) -> ResponseReturnValue:
    return _send_invitation(users.get_org_user(g.admin, user_id))


@blueprint.post("/<uuid:user_id>/withdraw")
def withdraw_invitation(user_id: UUID) -> ResponseReturnValue:
    user = users.get_org_user(g.admin, user_id)
    shown_email = request.form.get("shown_email", "")
    try:
        user_edits.withdraw_invitation(g.admin, user, shown_email)
    except user_edits.InvitationChangedError:
        change = "has signed in" if user.email_verified else "has a new address"
        flash(f"Nothing was withdrawn, because {user.name} {change}.", "error")
        return redirect(url_for(".edit_user", user_id=user_id))
    flash(f"Withdrew the invitation of {shown_email}.", "success")
    return redirect(url_for(".list_users"))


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


def _was_created_from(form: NewUserForm, user: User | None) -> bool:
    """Return whether an earlier submission of the same form, with the same values, created user."""
    values = (form.email.data, form.name.data, form.role.data)
    return user is not None and (user.email, user.name, user.role) == values


def _send_invitation(user: User) -> ResponseReturnValue:
    if users.deliver_invitation(g.admin, user):
        flash(f"Invitation sent to {user.email}.", "success")
    else:
        flash(f"We couldn't send the invitation, but {user.email} can sign in.", "warning")
    return redirect(url_for(".list_users"))
