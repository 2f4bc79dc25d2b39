"""Account deletion from a browser, confirmed by a mailed code."""

from flask import Blueprint, redirect, render_template, session, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select

from parapet.errors import ApiError
from parapet.mail import send_deletion_code
from parapet.models import User, db
from parapet.services.accounts import auth
from parapet.services.accounts.account_deletion import delete_account
from parapet.web.authentication import get_browser_key, reset_browser_session
from parapet.web.error_pages import Message, render_message
from parapet.web.forms import CodeForm, EmailForm, show_sign_in_errors

EMAIL_SESSION_KEY = "deletion_email"
USER_ID_SESSION_KEY = "deletion_user_id"
ACCOUNT_DELETED = Message(
    "check",
    "Your account is deleted",
    "Your name, e-mail address and password are erased, and you're signed out everywhere.",
)

blueprint = Blueprint("delete_account", __name__, url_prefix="/delete-account")


@blueprint.route("", methods=["GET", "POST"], strict_slashes=False)
def request_deletion() -> ResponseReturnValue:
    form = EmailForm(email=session.get(EMAIL_SESSION_KEY))
    if form.validate_on_submit():
        with show_sign_in_errors(form.email):
            user = auth.request_code(form.email.data, send_deletion_code, allow_inactive=True)
            session[USER_ID_SESSION_KEY] = user.id
            session[EMAIL_SESSION_KEY] = form.email.data
            return redirect(url_for(".confirm_deletion"))
    return render_template("delete_account/request.html", form=form)


@blueprint.route("/confirm", methods=["GET", "POST"])
def confirm_deletion() -> ResponseReturnValue:
    if _is_account_deleted():
        return _complete_deletion()
    email = session.get(EMAIL_SESSION_KEY)
    if not email:
        return redirect(url_for(".request_deletion"))
    form = CodeForm()
    if form.validate_on_submit():
        with show_sign_in_errors(form.code):
            _delete_with_code(email, form.code.data)
            return _complete_deletion()
    return render_template("delete_account/confirm.html", form=form, email=email)


@blueprint.get("/done")
def show_confirmation() -> ResponseReturnValue:
    return render_message(ACCOUNT_DELETED)


def _delete_with_code(email: str, code: str) -> None:
    try:
        user = auth.authenticate_with_code(email, code, get_browser_key(), allow_inactive=True)
        delete_account(user, email, source="web")
    except ApiError:
        if not _is_account_deleted():  # By a concurrent request, as after a double click.
            raise


def _is_account_deleted() -> bool:
    status = db.session.scalar(select(User.status).filter_by(id=session.get(USER_ID_SESSION_KEY)))
    return status == "deleted"


def _complete_deletion() -> ResponseReturnValue:
    user_id = session.get(USER_ID_SESSION_KEY)
    reset_browser_session()
    session[USER_ID_SESSION_KEY] = user_id  # For a repeat of this request.
    return redirect(url_for(".show_confirmation"))
