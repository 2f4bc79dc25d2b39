"""The installation's epoch, whose change tells phones that the server may have lost records."""

from typing import NamedTuple

from flask import current_app
from sqlalchemy import Text, select, update

from parapet.errors import ApiError
from parapet.models import Project, Restore, db

EPOCH_HEADER = "X-Epoch"
INITIAL_EPOCH = "0"
# Moves each project past the cursors of 1.0 apps, which ignore the epoch.
SEQUENCE_INCREMENT = 1_000_000_000

_EPOCH_QUERY = select(Restore.id.cast(Text)).order_by(Restore.created_at.desc())


class Epochs(NamedTuple):
    current: str
    backup: str | None  # The epoch in which the restored backup was made.


def load_epochs() -> Epochs:
    """Read the epochs from the database, which also refreshes get_cached_epoch."""
    current, backup, *_ = [*db.session.scalars(_EPOCH_QUERY.limit(2)), INITIAL_EPOCH, None]
    current_app.extensions["epoch"] = current
    return Epochs(str(current), backup)


def get_cached_epoch() -> str:
    """Return the epoch that this process last read."""
    if "epoch" not in current_app.extensions:
        with db.engine.connect() as connection:  # The request's transaction may have failed.
            current_app.extensions["epoch"] = connection.scalar(_EPOCH_QUERY) or INITIAL_EPOCH
    return current_app.extensions["epoch"]


def require_current_epoch(epoch: str) -> None:
    """Refuse revisions from another epoch, whose numbers may since have been given out again."""
    current_epoch = load_epochs().current
    if epoch != current_epoch:
        raise ApiError("epoch_changed", f"epoch must be {current_epoch}, got {epoch}")


def start_epoch() -> str:
    """Record that the database has been restored from a backup, and return the new epoch."""
    db.session.add(Restore())
    db.session.execute(
        update(Project).values(
            backup_sequence=Project.change_sequence,
            change_sequence=Project.change_sequence + SEQUENCE_INCREMENT,
        )
    )
    db.session.commit()
    return load_epochs().current
