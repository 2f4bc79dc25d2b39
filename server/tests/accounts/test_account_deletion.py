from io import BytesIO

import pytest
from pypdf import PdfReader
from sqlalchemy import select

from parapet.mail import MailError
from parapet.models import Base, Device, Job, db
from parapet.services.media.storage import get_media_path
from tests.support.factories import (
    count_rows,
    create_comment,
    create_member,
    create_photo,
    create_report,
    create_screenshot,
    run_due_jobs,
    sign_in,
)
from tests.web.support import follow_redirect, get_text, sign_in_browser, submit_form

NAME = "Marisol Quintero"
EMAIL = "marisol@example.com"


@pytest.fixture
def user(project):
    return create_member(project, name=NAME, email=EMAIL, password="correct horse battery")


def delete_account(user, email=EMAIL):
    return sign_in(user).delete("/me", json={"email": email})


def test_deletion_revokes_every_token_and_device(user):
    other_phone = sign_in(user)
    other_phone.post("/devices", json={"platform": "ios", "token": "ab12"})

    delete_account(user, f" {EMAIL.upper()} ")

    assert other_phone.get("/me").status_code == 401
    assert count_rows(Device) == 0


def test_deleted_address_is_unknown_at_sign_in(client, user):
    delete_account(user)

    assert client.post("/auth/code", json={"email": EMAIL}).json["error"]["code"] == "unknown_email"


def test_another_address_deletes_nothing(user, viewer):
    assert delete_account(user, viewer.email).status_code == 422
    assert (user.status, viewer.status) == ("active", "active")


def test_no_table_keeps_the_name_address_or_password(user, project, admin, viewer):
    password_hash = user.password_hash
    photo_ids = [str(create_photo(user, project).id)]
    create_comment(user, create_report(user, project, is_submitted=True, photoIds=photo_ids))
    submit_form(sign_in_browser(admin), f"/console/users/{user.id}", name=NAME, role="foreman")

    delete_account(user)

    rows = str([db.session.execute(select(table)).all() for table in Base.metadata.sorted_tables])
    assert [value for value in (NAME, EMAIL, password_hash) if value in rows] == []


def test_deletion_removes_only_the_users_own_failed_deliveries(
    user, project, admin, viewer, mailer
):
    mailer.error = MailError(f"550 No such user: {EMAIL}")
    create_report(admin, project, is_submitted=True)
    run_due_jobs()

    delete_account(user)

    [notification] = sign_in(viewer).get("/notifications").json["notifications"]
    assert db.session.scalars(select(Job.payload)).all() == [{"notificationId": notification["id"]}]


def test_report_stays_under_former_user(user, project, viewer):
    report = create_report(user, project, is_submitted=True)

    delete_account(user)

    authors = sign_in(viewer).get(f"/reports/{report.id}").json["authors"]
    assert authors == [{"id": str(user.id), "name": "Former user"}]


def test_pdf_of_an_earlier_snapshot_names_former_user(user, project, viewer):
    pdf_path = f"/reports/{create_report(user, project, is_submitted=True).id}/pdf"
    sign_in(viewer).get(pdf_path)

    delete_account(user)

    pdf = PdfReader(BytesIO(sign_in(viewer).get(pdf_path).data))
    text = "".join(page.extract_text() for page in pdf.pages) + str(pdf.metadata)
    assert "Former user" in text
    assert NAME not in text


def test_synced_phone_receives_former_user_for_an_author_who_was_no_member(admin, project, viewer):
    create_report(admin, project, is_submitted=True)
    phone = sign_in(viewer)
    cursor = phone.pull(project).json["cursor"]

    delete_account(admin, admin.email)

    authors = phone.pull(project, cursor).json["authors"]
    assert phone.get("/projects").json["projects"][0]["changeSequence"] > cursor
    assert {"id": str(admin.id), "name": "Former user"} in authors


def test_inbox_of_a_colleague_names_former_user(user, project, viewer):
    create_report(user, project, is_submitted=True)

    delete_account(user)

    [notification] = sign_in(viewer).get("/notifications").json["notifications"]
    assert notification["body"] == "Former user submitted an inspection"


def test_screenshots_are_erased(user):
    screenshot_path = get_media_path(create_screenshot(user).id)

    delete_account(user)

    assert not screenshot_path.exists()


def test_address_can_be_invited_again(user, admin):
    delete_account(user)

    response = submit_form(
        sign_in_browser(admin), "/console/users/new", name=NAME, email=EMAIL, role="viewer"
    )

    assert response.location == "/console/users"


def test_browser_deletion_is_confirmed_by_the_mailed_code(client, user, mailer):
    confirm_path = submit_form(client, "/delete-account", email=EMAIL).location

    response = submit_form(client, confirm_path, code=mailer.get_last_code())

    assert "Your account is deleted" in get_text(follow_redirect(client, response))
    assert user.status == "deleted"


def test_deletion_mail_says_what_the_code_does(client, user, mailer):
    submit_form(client, "/delete-account", email=EMAIL)

    assert mailer.messages[0]["Subject"].endswith("to delete your Parapet account")


def test_browser_deletion_with_a_wrong_code_deletes_nothing(client, user):
    confirm_path = submit_form(client, "/delete-account", email=EMAIL).location

    response = submit_form(client, confirm_path, code="1")

    assert "That code is wrong" in get_text(response)
    assert user.status == "active"


def test_console_lists_the_deletion(user, admin):
    delete_account(user)

    page = sign_in_browser(admin).get("/console/deletions")

    assert "Former user Inspector Erased In the app" in get_text(page)
