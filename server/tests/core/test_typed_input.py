import psycopg
import pytest
from alembic import command

from parapet.parsing.coordinates import CoordinatesError, parse_coordinates
from parapet.services.accounts.users import parse_email_address
from tests.support.cases import load_case_table
from tests.support.databases import build_alembic_config, migrate_database
from tests.support.factories import create_browser, create_project, create_user

CASES = load_case_table("typed-input")
VALID_EMAIL_CASES = [case for case in CASES["emailCases"] if case["expected"]]


@pytest.mark.parametrize("case", CASES["coordinateCases"], ids=lambda case: case["text"])
def test_coordinates(case):
    try:
        result = list(parse_coordinates(case["text"]))
    except CoordinatesError as error:
        result = error.problem

    assert result == case["expected"]


@pytest.mark.parametrize("case", CASES["emailCases"], ids=lambda case: case["text"])
def test_invited_address(case):
    try:
        address = parse_email_address(case["text"])
    except ValueError:
        address = None

    assert address == case["expected"]


@pytest.mark.parametrize("case", VALID_EMAIL_CASES, ids=lambda case: case["text"])
def test_sign_in_address(client, org, mailer, case):
    create_user(org, email=case["expected"])

    client.post("/auth/code", json={"email": case["text"]})

    assert [message["To"] for message in mailer.messages] == [case["expected"]]


@pytest.mark.parametrize("case", CASES["searchCases"], ids=lambda case: case["searchText"])
def test_console_search(org, admin, case):
    project = create_project(org, name=case["name"], site_address_label="")

    page = create_browser(admin).get(
        "/console/projects", query_string={"search": case["searchText"]}
    )

    assert (page.status_code, str(project.id) in page.text) == (200, case["isMatch"])


def test_migration_straightens_stored_apostrophes_unless_address_is_taken(new_settings):
    database_url = new_settings["DATABASE_URL"]
    command.upgrade(build_alembic_config(database_url), "0001")
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "INSERT INTO org (id, name, status, created_at) "
            "VALUES (gen_random_uuid(), 'Summit', 'active', now())"
        )
        connection.execute(
            "INSERT INTO user_account (id, org_id, email, name, role, status, email_verified, "
            "notify_prefs, rev, created_at) "
            "SELECT gen_random_uuid(), org.id, email, '', 'viewer', 'active', false, '{}', 0, "
            "now() FROM org, unnest(%s::text[]) AS email",
            [["d’arcy@example.com", "o’neil@example.com", "o'neil@example.com"]],
        )

    migrate_database(database_url)

    with psycopg.connect(database_url) as connection:
        emails = {email for (email,) in connection.execute("SELECT email FROM user_account")}
    assert emails == {"d'arcy@example.com", "o’neil@example.com", "o'neil@example.com"}
