"""Account deletion from a browser, confirmed by a mailed code."""

from flask import Blueprint, redirect, render_template, session, url_for
from flask.typing import ResponseReturnValue

from parapet.mail import send_deletion_code
from parapet.services.accounts import auth
from parapet.services.accounts.account_deletion import delete_account
from parapet.web.error_pages import Message, render_message
from parapet.web.forms import CodeForm, EmailForm, show_sign_in_errors

EMAIL_SESSION_KEY = "deletion_email"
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
            auth.request_code(form.email.data, send_deletion_code)
            session[EMAIL_SESSION_KEY] = form.email.data
            return redirect(url_for(".confirm_deletion"))
    return render_template("delete_account/request.html", form=form)


@blueprint.route("/confirm", methods=["GET", "POST"])
def confirm_deletion() -> ResponseReturnValue:
    email = session.get(EMAIL_SESSION_KEY)
    if not email:
        return redirect(url_for(".request_deletion"))
    form = CodeForm()
    if form.validate_on_submit():
        with show_sign_in_errors(form.code):
            delete_account(auth.authenticate_with_code(email, form.code.data), email, source="web")
            session.clear()
            return redirect(url_for(".show_confirmation"))
    return render_template("delete_account/confirm.html", form=form, email=email)


@blueprint.get("/done")
def show_confirmation() -> ResponseReturnValue:
    return render_message(ACCOUNT_DELETED)
