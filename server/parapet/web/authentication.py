"""Browser sessions. The cookie names an AuthToken row, so it is revocable like an API token."""

from datetime import timedelta
from uuid import UUID

from flask import redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import LoginManager, UserMixin, current_user, login_user, logout_user

from parapet.errors import ApiError
from parapet.models import AuthToken, User
from parapet.services.accounts.sessions import create_session, get_active_session, revoke_session

BROWSER_SESSION_LIFETIME = timedelta(hours=12)
CSRF_SESSION_KEY = "csrf_token"

login_manager = LoginManager()


class BrowserSession(UserMixin):
    def __init__(self, auth_token: AuthToken) -> None:
        self.id = auth_token.id
        self.user = auth_token.user


@login_manager.user_loader
def load_browser_session(auth_token_id: str) -> BrowserSession | None:
    try:
        return BrowserSession(get_active_session(UUID(auth_token_id)))
    except ApiError:
        return None


@login_manager.unauthorized_handler
def redirect_to_sign_in() -> ResponseReturnValue:
    # The redirect after sign-in is a GET, which the URL of a POST may not accept.
    next_path = request.full_path.removesuffix("?") if request.method == "GET" else None
    return redirect(url_for("web.sign_in.enter_email", next=next_path))


def get_signed_in_user() -> User:
    """Call this only after login_required or is_signed_in."""
    return current_user.user


def is_signed_in() -> bool:
    return current_user.is_authenticated


def get_browser_key() -> str:
    """Return a secret of this browser. It exists in every request that passed the CSRF check."""
    return session[CSRF_SESSION_KEY]


def reset_browser_session() -> None:
    """Sign out, but keep the CSRF token, which the forms in the browser's other tabs carry."""
    browser_key = get_browser_key()
    end_browser_session()
    session[CSRF_SESSION_KEY] = browser_key


def start_browser_session(user: User) -> None:
    reset_browser_session()
    login_user(BrowserSession(create_session(user, BROWSER_SESSION_LIFETIME)))


def end_browser_session() -> None:
    if is_signed_in():
        revoke_session(current_user.id)
    logout_user()
    session.clear()
