import pytest
from sqlalchemy import select

from parapet.models import Job, User, db
from tests.imports.support import import_file, preview_import
from tests.support.factories import count_rows, create_org, create_user, run_due_jobs
from tests.web.support import get_text, submit_form

CONTENT = (
    "First name;Last name;Email;Role;All projects\nKim;D’Arcy;Kim.D’Arcy@example.com;FOREMAN;yes"
)


def get_imported_user():
    return db.session.scalars(select(User).filter_by(email="kim.d'arcy@example.com")).one()


def test_preview_stores_and_mails_nothing(console, mailer):
    text = get_text(preview_import(console, "users", CONTENT))
    run_due_jobs()

    assert "Invites kim.d'arcy@example.com as Foreman · All projects" in text
    assert (count_rows(User), mailer.messages) == (1, [])


def test_import_creates_an_unverified_user(console, org):
    import_file(console, "users", CONTENT)

    user = get_imported_user()
    assert (user.name, user.role, user.org) == ("Kim D’Arcy", "foreman", org)
    assert (user.has_access_to_all_projects, user.email_verified) == (True, False)


def test_repeated_import_mails_one_invitation(console, mailer):
    import_file(console, "users", CONTENT)
    import_file(console, "users", CONTENT)
    run_due_jobs()

    assert [message["To"] for message in mailer.messages] == ["kim.d'arcy@example.com"]


def test_withdrawal_cancels_the_queued_invitation(console):
    import_file(console, "users", CONTENT)
    user = get_imported_user()

    submit_form(console, f"/console/users/{user.id}/withdraw", shown_email=user.email)

    assert count_rows(Job) == 0


def test_change_to_viewer_ends_access_to_all_projects(console, org):
    user = create_user(org, has_access_to_all_projects=True)

    import_file(console, "users", f"Name,E-mail,Role\n,{user.email},Viewer")

    assert (user.name, user.role) == ("Test Inspector", "viewer")
    assert not user.has_access_to_all_projects


@pytest.mark.parametrize(
    ("rows", "expected_reason"),
    [
        ("Sam,,Viewer,", "It has no e-mail."),
        ("Sam,sam@example,Viewer,", "isn't one address"),
        (",sam@example.com,Viewer,", "A new user needs a name."),
        ("Sam,sam@example.com,,", "A new user needs a role."),
        ("Sam,sam@example.com,Boss,", "Role “Boss” isn't one of"),
        ("Sam,sam@example.com,Viewer,Yes", "A viewer can't have all projects."),
        ("Sam,sam@example.com,Foreman,Some", "isn't Yes or No"),
        ("A,sam@example.com,Viewer,\nB,SAM@example.com,Admin,", "the same e-mail as row 2"),
        ("Sam,foreign@example.com,Viewer,", "already has a Parapet account"),
        ("Sam,disabled@example.com,Viewer,", "This user is disabled."),
        ("Sam,{admin_email},Viewer,", "can't change your own role"),
    ],
)
def test_skipped_row_has_its_reason(console, org, admin, rows, expected_reason):
    create_user(create_org(), email="foreign@example.com")
    create_user(org, email="disabled@example.com", status="disabled")
    content = "Name,E-mail,Role,All projects\n" + rows.format(admin_email=admin.email)

    text = get_text(preview_import(console, "users", content))

    assert "Skip 1" in text
    assert expected_reason in text
