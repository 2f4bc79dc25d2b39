import pytest
from sqlalchemy import select

from parapet.mail import MailError
from parapet.models import Org, User, db
from tests.support.factories import count_rows, create_org, create_user, sign_in
from tests.web.support import get_text, sign_in_browser

CREATE_ORG = ("create-org", "--name", "Acme Roofing", "--admin-email", "Dana.Ortiz@Example.com")


@pytest.fixture
def run_command(app):
    return lambda *arguments, **options: app.test_cli_runner().invoke(args=arguments, **options)


def test_create_org_invites_an_admin_who_can_use_the_console(run_command, mailer):
    run_command(*CREATE_ORG)

    admin = db.session.scalars(select(User)).one()
    assert [message["To"] for message in mailer.messages] == ["dana.ortiz@example.com"]
    assert "Invited Dana Ortiz as Admin" in get_text(
        sign_in_browser(admin).get("/console/activity")
    )


def test_create_org_prompts_for_missing_options(run_command):
    run_command("create-org", input="Acme Roofing\ndana@example.com\n")

    assert db.session.scalars(select(User)).one().org.name == "Acme Roofing"


def test_create_org_succeeds_with_a_warning_when_mail_fails(run_command, mailer):
    mailer.error = MailError()

    result = run_command(*CREATE_ORG)

    assert result.exit_code == 0
    assert "check SMTP_URL" in result.stderr


@pytest.mark.parametrize("email", ["dana", "taken@example.com"])
def test_create_org_with_an_unusable_address_creates_nothing(run_command, org, email):
    create_user(org, email="taken@example.com")

    result = run_command("create-org", "--name", "Acme Roofing", "--admin-email", email)

    assert "Error:" in result.stderr
    assert count_rows(Org) == 1


def test_suspend_org_signs_its_users_out_with_the_reason(run_command, inspector):
    phone = sign_in(inspector)

    run_command("suspend-org", " summit  roofing ")

    assert phone.get("/projects").json["error"]["code"] == "org_suspended"


def test_reactivate_org_admits_its_users(run_command, org, inspector):
    run_command("suspend-org", str(org.id))

    run_command("reactivate-org", str(org.id))

    assert sign_in(inspector).get("/projects").status_code == 200


def test_ambiguous_name_is_refused(run_command, org):
    create_org(name=org.name)

    assert "matches 2 organisations" in run_command("suspend-org", org.name).stderr


def test_list_orgs_prints_the_id_and_status(run_command, org):
    assert run_command("list-orgs").stdout.split() == [str(org.id), "active", "Summit", "Roofing"]


def test_appoint_admin_promotes_and_enables_an_existing_user(run_command, org):
    user = create_user(org, "foreman", status="disabled")

    run_command("appoint-admin", org.name, user.email)

    assert (user.role, user.status, user.name) == ("admin", "active", "Test Foreman")


def test_appoint_admin_creates_a_missing_user(run_command, org):
    run_command("appoint-admin", org.name, "sam@example.com", "--name", "Sam Lee")

    user = db.session.scalars(select(User)).one()
    assert (user.role, user.name, user.org) == ("admin", "Sam Lee", org)


def test_appoint_admin_refuses_a_user_of_another_organisation(run_command, org):
    outsider = create_user(create_org(name="Other"))

    result = run_command("appoint-admin", org.name, outsider.email)

    assert "another organisation" in result.stderr
    assert outsider.role == "inspector"
