"""Demo data for development: one contractor with its projects and reports, and a second one."""

from datetime import timedelta

import time_machine
from sqlalchemy import select

from dev.server.seed.accounts import seed_projects, seed_users
from dev.server.seed.company import seed_company
from dev.server.seed.daily_reports import seed_daily_reports
from dev.server.seed.inspections import seed_inspections
from dev.server.seed.repairs import seed_repairs
from dev.server.seed.roofs import seed_roofs
from dev.server.seed.takeoffs import seed_takeoffs
from parapet.clock import get_now
from parapet.models import Org, User, db
from parapet.schemas.problems import ProblemReportSchema
from parapet.services.accounts.account_deletion import delete_account
from parapet.services.accounts.problems import create_problem_report
from parapet.services.notifications import list_notifications, mark_notifications_read

ORG_AGE = timedelta(days=300)
MAX_UNREAD_AGE = timedelta(days=2)
PROBLEM_REPORT = {
    "text": "The compass arrow in Find this spot spins when I stand next to a rooftop unit.",
    "appVersion": "1.0.0",
    "deviceInfo": {"model": "Pixel 8", "os": "Android", "osVersion": "15", "buildNumber": "1"},
}


def seed_database() -> None:
    """Fill the database unless it has an organisation. Requires an application context."""
    if db.session.scalar(select(Org.id).limit(1)):
        return
    with time_machine.travel(get_now() - ORG_AGE):
        users = seed_users()
        seed_company(users["admin"])
        projects = seed_projects(users)
        seed_roofs(users, projects)
    seed_inspections(users, projects)
    seed_repairs(users, projects["harbor"])
    seed_daily_reports(users, projects["northgate"])
    seed_takeoffs(users["estimator"], projects)
    create_problem_report(users["foreman"], ProblemReportSchema().load(PROBLEM_REPORT))
    former_user = users.pop("former")
    delete_account(former_user, former_user.email, "app")
    for user in users.values():
        _mark_old_notifications_read(user)


def _mark_old_notifications_read(user: User) -> None:
    cutoff = get_now() - MAX_UNREAD_AGE
    old_ids = [entry.id for entry in list_notifications(user) if entry.created_at < cutoff]
    mark_notifications_read(user, old_ids)
