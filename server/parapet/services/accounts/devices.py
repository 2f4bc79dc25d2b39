"""Push registrations. Each belongs to a session, and is deleted with it at sign-out."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from parapet.clock import get_now
from parapet.models import AuthToken, Device, User, db


def register_device(auth_token: AuthToken, platform: str, token: str) -> None:
    """Make token the session's only token, taking it from any other session."""
    db.session.execute(
        delete(Device).where(Device.auth_token_id == auth_token.id, Device.token != token)
    )
    values = {
        "user_id": auth_token.user_id,
        "auth_token_id": auth_token.id,
        "platform": platform,
        "created_at": get_now(),
    }
    db.session.execute(
        insert(Device)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
    )
    db.session.commit()


def unregister_device(auth_token: AuthToken) -> None:
    db.session.execute(delete(Device).filter_by(auth_token_id=auth_token.id))
    db.session.commit()


def get_active_devices(user: User) -> Sequence[Device]:
    return db.session.scalars(
        select(Device)
        .join(Device.auth_token)
        .where(Device.user_id == user.id, AuthToken.expires_at > get_now())
    ).all()


def remove_invalid_device(device: Device, invalidated_at: datetime | None) -> None:
    """Delete device, unless its token was registered again after invalidated_at."""
    db.session.execute(
        delete(Device).where(
            Device.id == device.id, Device.created_at <= (invalidated_at or get_now())
        )
    )
