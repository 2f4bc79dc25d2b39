"""Demo data for development: one contractor with its projects and reports, and a second one."""

from sqlalchemy import select

from dev.server.seed.accounts import seed_accounts
from parapet.models import Org, db


def seed_database() -> None:
    """Fill an empty database. Requires an application context."""
    if db.session.scalar(select(Org.id).limit(1)):
        return
    seed_accounts()
