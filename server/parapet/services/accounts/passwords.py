import base64
import hashlib
import unicodedata

import bcrypt
from flask import current_app
from sqlalchemy import delete

from parapet.models import AuthToken, db


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(current_app.config["BCRYPT_ROUNDS"])
    return bcrypt.hashpw(_digest_password(password), salt).decode()


def verify_password(password: str, password_hash: str) -> bool:
    return bcrypt.checkpw(_digest_password(password), password_hash.encode())


def set_password(auth_token: AuthToken, password: str) -> None:
    """Set the password of the session's user. Replacing one revokes their other sessions."""
    user = auth_token.user
    if user.has_password:
        db.session.execute(
            delete(AuthToken).where(AuthToken.user_id == user.id, AuthToken.id != auth_token.id)
        )
    user.password_hash = hash_password(password)
    db.session.commit()


def _digest_password(password: str) -> bytes:
    """Shorten password to fit bcrypt's 72 bytes. NFKC makes accents independent of the keyboard."""
    normalized_bytes = unicodedata.normalize("NFKC", password).encode()
    return base64.b64encode(hashlib.sha256(normalized_bytes).digest())
