"""Sign-in by one-time code or password, with its rate limits."""

import hmac
import math
import secrets
import unicodedata
from collections.abc import Callable
from datetime import timedelta

from flask import current_app
from sqlalchemy import delete, select

from parapet.clock import get_now
from parapet.email_addresses import normalize_email
from parapet.errors import ApiError
from parapet.mail import MailError, send_sign_in_code
from parapet.models import SignInAttempt, SignInCode, User, db
from parapet.services.accounts.passwords import verify_password
from parapet.services.accounts.sessions import require_active_org
from parapet.sql import release_connection

CODE_DIGIT_COUNT = 6
CODE_TTL_MINUTES = 10
MAX_CODE_ATTEMPT_COUNT = 5
REPEAT_WINDOW = timedelta(minutes=1)
RATE_LIMIT_MINUTES = 15
MAX_ATTEMPT_COUNT_BY_KIND = {"code_request": 5, "wrong_password": 10}


def request_code(
    email: str,
    send_code: Callable[[User, str], None] = send_sign_in_code,
    *,
    allow_inactive: bool = False,
) -> User:
    """Mail a one-time code and return its recipient. Once sent, it replaces any earlier one.

    allow_inactive also serves a disabled user and one of a suspended organisation.
    """
    user = _lock_user(email, allow_inactive)
    attempt = _count_attempt(user, "code_request")
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"
    code_hash = _hash_code(user, code)
    release_connection()
    try:
        send_code(user, code)
    except MailError as error:
        current_app.logger.error("Sign-in code was not sent: %s", error)
        db.session.execute(delete(SignInAttempt).filter_by(id=attempt.id))
        db.session.commit()
        raise ApiError("unavailable", "The mail server did not accept the message") from error

    # The address may have been corrected or erased meanwhile. code_hash fits no other user.
    user = _lock_user(email, allow_inactive)
    expires_at = get_now() + timedelta(minutes=CODE_TTL_MINUTES)
    db.session.merge(
        SignInCode(user_id=user.id, code_hash=code_hash, expires_at=expires_at, attempt_count=0)
    )
    db.session.commit()
    return user


def authenticate_with_code(
    email: str, code: str, browser_key: str | None = None, *, allow_inactive: bool = False
) -> User:
    """Consume the user's code, which also verifies their address.

    With browser_key, a secret of one browser, that browser alone can repeat the call within
    REPEAT_WINDOW, because it discards the reply to the first click of a double click.
    """
    user = _lock_user(email, allow_inactive)
    stored_code = db.session.get(SignInCode, user.id, populate_existing=True)
    if stored_code is None or stored_code.expires_at <= get_now():
        raise ApiError("invalid_code", f"code was used or is older than {CODE_TTL_MINUTES} minutes")
    if stored_code.attempt_count >= MAX_CODE_ATTEMPT_COUNT:
        raise ApiError(
            "invalid_code", f"code is void after {MAX_CODE_ATTEMPT_COUNT} wrong attempts"
        )

    digits = "".join(filter(str.isdigit, unicodedata.normalize("NFKC", code)))
    used_hash = _hash_code(user, f"{digits}:{browser_key}")
    if hmac.compare_digest(stored_code.code_hash, used_hash):
        db.session.commit()
        return user
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(user, digits)):
        stored_code.attempt_count += 1
        db.session.commit()
        raise ApiError("invalid_code", "code is wrong")

    if browser_key:
        stored_code.code_hash, stored_code.expires_at = used_hash, get_now() + REPEAT_WINDOW
    else:
        db.session.delete(stored_code)
    user.email_verified = True
    db.session.commit()
    return user


def authenticate_with_password(email: str, password: str) -> User:
    """Check the password. For an unverified address, mail a code and raise email_unverified."""
    user = _lock_user(email, allow_inactive=False)
    _count_attempt(user, "wrong_password")
    if user.password_hash is None or not verify_password(password, user.password_hash):
        db.session.commit()
        raise ApiError("invalid_password", "password is wrong")

    db.session.rollback()  # A correct password does not count against the limit.
    if not user.email_verified:
        request_code(email)
        raise ApiError("email_unverified", "email is not verified; a code has been sent to it")
    return user


def _lock_user(email: str, allow_inactive: bool) -> User:
    """Lock the user's row, so that concurrent attempts are counted one after another."""
    statuses = ["active", "disabled"] if allow_inactive else ["active"]
    user = db.session.scalar(
        select(User)
        .where(User.email == normalize_email(email), User.status.in_(statuses))
        .with_for_update(key_share=True)
    )
    if user is None:
        raise ApiError("unknown_email", "email does not belong to an active user")
    if not allow_inactive:
        require_active_org(user)
    return user


def _count_attempt(user: User, kind: str) -> SignInAttempt:
    """Add an attempt to the transaction, or raise rate_limited if the limit has been reached."""
    window_start = get_now() - timedelta(minutes=RATE_LIMIT_MINUTES)
    is_same_kind = (SignInAttempt.user_id == user.id) & (SignInAttempt.kind == kind)
    db.session.execute(
        delete(SignInAttempt).where(is_same_kind, SignInAttempt.created_at <= window_start)
    )
    attempt_times = db.session.scalars(select(SignInAttempt.created_at).where(is_same_kind)).all()
    max_count = MAX_ATTEMPT_COUNT_BY_KIND[kind]
    if len(attempt_times) >= max_count:
        raise ApiError(
            "rate_limited",
            f"At most {max_count} {kind.replace('_', ' ')}s are allowed per address "
            f"in {RATE_LIMIT_MINUTES} minutes",
            retry_after_seconds=math.ceil((min(attempt_times) - window_start).total_seconds()),
        )
    attempt = SignInAttempt(user_id=user.id, kind=kind)
    db.session.add(attempt)
    return attempt


def _hash_code(user: User, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by trying them all.
    secret_key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(secret_key, f"{user.id}:{code}".encode(), "sha256").hexdigest()
