"""Writes the database dump that later releases must be able to migrate.

Run it once per release, in server/: python -m tests.support.release_dump 1.0.0
"""

import subprocess
import sys
from pathlib import Path

from parapet.services.reports.openings import record_opening
from parapet.services.reports.submissions import reopen_report
from parapet.services.sync.epochs import start_epoch
from parapet.services.sync.serialization import serialize_photo
from tests.support import factories
from tests.support.installations import create_installation
from tests.support.route_cases import API_CASES
from tests.support.scenario import PASSWORD, Scenario

DUMP_DIRECTORY = Path(__file__).parents[1] / "release_dumps"
ADMIN_EMAIL = "admin@example.com"
VIEWER_EMAIL = "viewer@example.com"


def populate_every_table():
    """Create an organisation and use every API route that writes."""
    project = factories.create_project(factories.create_org(credit_balance=10))
    admin = factories.create_user(project.org, "admin", PASSWORD, email=ADMIN_EMAIL)
    viewer = factories.create_member(project, "viewer", password=PASSWORD, email=VIEWER_EMAIL)
    inspector = factories.create_member(project)

    finding = factories.build_finding(
        note="Zoë’s “north” lap, 6' long",
        photoIds=[str(factories.create_photo(inspector, project, caption="North drain").id)],
        voiceNoteIds=[str(factories.create_voice_note(inspector, project).id)],
    )
    report = factories.create_report(inspector, project, is_submitted=True, findings=[finding])
    record_opening(viewer, report.id)
    reopen_report(admin, report.id, "Wrong section")

    factories.create_roof(inspector, project)
    moved_photo = serialize_photo(factories.create_photo(inspector, project))
    target_id = str(factories.create_project(project.org).id)
    factories.sign_in(admin).push(photo=moved_photo | {"projectId": target_id})
    start_epoch()

    for case in API_CASES:
        if case.method != "GET":
            changes_account = case.name in ("DELETE /me", "PUT /me/password")
            user = factories.create_user(project.org) if changes_account else admin
            scenario = Scenario(project, inspector, user)
            path, body = case.build_path(scenario), case.build_body(scenario)
            response = factories.sign_in(scenario.user).send_request(case.method, path, body)
            assert response.status_code < 300, f"{case.name} must succeed, got {response.text}"


def write_release_dump(version):
    with create_installation() as environment:
        populate_every_table()
        options = ["--inserts", "--rows-per-insert=1000", "--no-owner", "--no-privileges"]
        dump = subprocess.check_output(
            ["pg_dump", *options, environment["DATABASE_URL"]], encoding="utf-8"
        )
    # Without comments and psql's own commands, any client can run the file.
    lines = [line for line in dump.splitlines() if line and not line.startswith(("--", "\\"))]
    (DUMP_DIRECTORY / f"{version}.sql").write_text("\n".join(lines) + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_release_dump(sys.argv[1])
