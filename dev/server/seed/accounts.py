"""The seed's organisations, test logins and projects."""

from parapet.models import CreditEntry, Org, Project, User, db
from parapet.services.passwords import hash_password

PASSWORD = "parapet-dev"

# The local part of each address at example.com, with the user's name and role.
SUMMIT_USERS = {
    "admin": ("Alex Morgan", "admin"),
    "inspector": ("Dana Ortiz", "inspector"),
    "foreman": ("José Ramírez", "foreman"),
    "estimator": ("Priya Shah", "estimator"),
    "viewer": ("Grace Whitfield", "viewer"),
    "former": ("Tom Becker", "inspector"),
}
SUMMIT_PROJECTS = {
    "northgate": ("Northgate Distribution", "4100 Commerce Pkwy", 41.87811, -87.6298, "low_slope", "active"),
    "harbor": ("Harbor Point Medical", "88 Wharf Street", 41.88562, -87.61492, "flat", "active"),
    "lakeside": ("Lakeside Middle School", "1250 Shoreline Drive", 41.96524, -87.65013, "flat", "on_hold"),
    "elm": ("Elm Street Retail", "310 Elm Street", 41.90311, -87.63688, "low_slope", "closed"),
}  # fmt: skip


def seed_accounts() -> tuple[dict[str, User], dict[str, Project]]:
    password_hash = hash_password(PASSWORD)

    def build_user(org: Org, login: str, name: str, role: str) -> User:
        email = f"{login}@example.com"
        return User(
            org=org,
            email=email,
            name=name,
            role=role,
            email_verified=True,
            password_hash=password_hash,
        )

    summit, other = Org(name="Summit Roofing"), Org(name="Redline Roof Systems")
    users = {login: build_user(summit, login, *fields) for login, fields in SUMMIT_USERS.items()}
    projects = {
        key: Project(
            org=summit,
            name=name,
            site_address_label=address,
            lat=lat,
            lng=lng,
            roof_type=roof_type,
            status=status,
            time_zone="America/Chicago",
            members=list(users.values()),
        )
        for key, (name, address, lat, lng, roof_type, status) in SUMMIT_PROJECTS.items()
    }
    other_admin = build_user(other, "other-admin", "Chris Novak", "admin")
    other_project = Project(
        org=other,
        name="Front Range Cold Storage",
        site_address_label="720 Brighton Blvd",
        lat=39.77452,
        lng=-104.97213,
        time_zone="America/Denver",
        members=[other_admin],
    )
    db.session.add_all([*projects.values(), other_project])
    db.session.flush()
    db.session.add(CreditEntry(org_id=summit.id, kind="grant", amount=100))
    db.session.commit()
    return users, projects
