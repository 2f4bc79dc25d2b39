"""The seed's organisations, test logins and projects."""

import json
from pathlib import Path
from uuid import uuid4

from parapet.models import Project, User, db
from parapet.services.accounts.orgs import add_credits, create_org
from parapet.services.accounts.passwords import hash_password
from parapet.services.accounts.users import create_user
from parapet.services.projects.project_admin import ProjectFields, create_project

TEST_LOGINS_PATH = Path(__file__).parents[2] / "testLogins.json"
CHICAGO = "America/Chicago"

# The name and role of each user, by the local part of their address at example.com.
INVITED_USERS = {
    "inspector": ("Dana Ortiz", "inspector"),
    "foreman": ("José Ramírez", "foreman"),
    "estimator": ("Priya Shah", "estimator"),
    "viewer": ("Grace Whitfield", "viewer"),
    "former": ("Tom Becker", "inspector"),
}
SUMMIT_PROJECTS = {
    "northgate": ProjectFields(
        "Northgate Distribution",
        "4100 Commerce Pkwy",
        41.87811,
        -87.6298,
        "low_slope",
        "active",
        CHICAGO,
    ),
    "harbor": ProjectFields(
        "Harbor Point Medical", "88 Wharf Street", 41.88562, -87.61492, "flat", "active", CHICAGO
    ),
    "lakeside": ProjectFields(
        "Lakeside Middle School",
        "1250 Shoreline Drive",
        41.96524,
        -87.65013,
        "flat",
        "on_hold",
        CHICAGO,
    ),
    "elm": ProjectFields(
        "Elm Street Retail", "310 Elm Street", 41.90311, -87.63688, "low_slope", "closed", CHICAGO
    ),
}
OTHER_PROJECT = ProjectFields(
    "Front Range Storage",
    "720 Brighton Blvd",
    39.77452,
    -104.97213,
    "flat",
    "active",
    "America/Denver",
)


def seed_users() -> dict[str, User]:
    admin = create_org("Summit Roofing", admin_email="admin@example.com", admin_name="Alex Morgan")
    other_admin = create_org(
        "Redline Roof Systems", admin_email="other-admin@example.com", admin_name="Chris Novak"
    )
    users = {"admin": admin, "other-admin": other_admin}
    for login, (name, role) in INVITED_USERS.items():
        users[login] = create_user(
            admin, admin.org, email=f"{login}@example.com", name=name, role=role
        )
    password_hash = hash_password(json.loads(TEST_LOGINS_PATH.read_text())["password"])
    for user in users.values():
        user.password_hash = password_hash
        user.email_verified = True
    add_credits(admin, entry_id=uuid4(), amount=100, note="Annual plan")
    return users


def seed_projects(users: dict[str, User]) -> dict[str, Project]:
    members = [users[login] for login in INVITED_USERS]
    projects = {
        key: _seed_project(users["admin"], fields, members)
        for key, fields in SUMMIT_PROJECTS.items()
    }
    return projects | {"other": _seed_project(users["other-admin"], OTHER_PROJECT, [])}


def _seed_project(admin: User, fields: ProjectFields, members: list[User]) -> Project:
    project_id = uuid4()
    create_project(admin, project_id, fields, members)
    return db.session.get_one(Project, project_id)
