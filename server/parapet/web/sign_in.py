"""Sign-in by code or password."""

import re

from flask import Blueprint, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue

from parapet.errors import ApiError
from parapet.models import User
from parapet.services.accounts import auth
from parapet.web.authentication import (
    end_browser_session,
    get_browser_key,
    is_signed_in,
    start_browser_session,
)
from parapet.web.forms import CodeForm, EmailForm, PasswordForm, show_sign_in_errors

EMAIL_SESSION_KEY = "sign_in_email"
DEFAULT_NEXT_PATH = "/"
NEXT_PATH_FORMAT = re.compile(r"/((\?|(console|files|p|r|reports|settings)\b)[!-~]*)?")

blueprint = Blueprint("sign_in", __name__)


def get_next_path() -> str:
    """Return the next parameter if it is one of our paths, which rules out an open redirect."""
    next_path = request.args.get("next", "")
    return next_path if NEXT_PATH_FORMAT.fullmatch(next_path) else DEFAULT_NEXT_PATH


@blueprint.context_processor
def provide_next_path() -> dict[str, str]:
    return {"next_path": get_next_path()}


@blueprint.route("/sign-in", methods=["GET", "POST"])
def enter_email() -> ResponseReturnValue:
    form = EmailForm(email=session.get(EMAIL_SESSION_KEY))
    if "use_password" in request.form:
        return _redirect_to_step(".enter_password", form.email.data if form.validate() else "")
    if form.validate_on_submit():
        with show_sign_in_errors(form.email):
            auth.request_code(form.email.data)
            if "resend" in request.form:
                flash("We sent a new code.", "success")
            return _redirect_to_step(".enter_code", form.email.data)
    return render_template("sign_in/email.html", form=form)


@blueprint.route("/sign-in/code", methods=["GET", "POST"])
def enter_code() -> ResponseReturnValue:
    email = session.get(EMAIL_SESSION_KEY)
    if not email and is_signed_in():  # In another tab, or by the first click of two.
        return redirect(get_next_path())
    if not email:
        return _redirect_to_step(".enter_email", "")
    form = CodeForm()
    if form.validate_on_submit():
        with show_sign_in_errors(form.code):
            user = auth.authenticate_with_code(email, form.code.data, get_browser_key())
            return _complete_sign_in(user)
    return render_template("sign_in/code.html", form=form, email=email)


@blueprint.route("/sign-in/password", methods=["GET", "POST"])
def enter_password() -> ResponseReturnValue:
    form = PasswordForm(email=session.get(EMAIL_SESSION_KEY))
    if form.validate_on_submit():
        with show_sign_in_errors(form.password):
            return _sign_in_with_password(form.email.data, form.password.data)
    return render_template("sign_in/password.html", form=form)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    end_browser_session()
    return redirect(get_next_path())


def _sign_in_with_password(email: str, password: str) -> ResponseReturnValue:
    try:
        return _complete_sign_in(auth.authenticate_with_password(email, password))
    except ApiError as error:
        if error.code != "email_unverified":
            raise
        return _redirect_to_step(".enter_code", email)


def _redirect_to_step(endpoint: str, email: str) -> ResponseReturnValue:
    session[EMAIL_SESSION_KEY] = email
    return redirect(url_for(endpoint, next=get_next_path()))


def _complete_sign_in(user: User) -> ResponseReturnValue:
    start_browser_session(user)
    return redirect(get_next_path())
