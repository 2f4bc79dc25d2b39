"""What a user is told before and after their account ends."""

from datetime import timedelta

import pytest
from flask_jwt_extended import create_access_token

from tests.support.assertions import assert_error
from tests.support.factories import create_browser, create_id, create_user, sign_in
from tests.web.support import submit_form


def delete_account(user):
    sign_in(user).delete("/me", json={"email": user.email})


def test_other_phone_learns_of_the_deletion(inspector):
    other_phone = sign_in(inspector)

    delete_account(inspector)

    assert_error(other_phone.get("/me"), 401, "account_deleted")


def test_phone_whose_token_has_expired_learns_of_the_deletion(client, inspector):
    token = create_access_token(
        str(inspector.id),
        expires_delta=timedelta(days=-1),
        additional_claims={"jti": str(create_id())},
    )

    delete_account(inspector)

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert_error(response, 401, "account_deleted")


def get_deleted_user_ids(client, *user_ids):
    body = {"userIds": [str(user_id) for user_id in user_ids]}
    return client.post("/auth/deleted-users", json=body).json["userIds"]


def test_phone_without_a_token_learns_of_the_deletion(client, admin, inspector):
    delete_account(inspector)

    assert get_deleted_user_ids(client, admin.id, inspector.id) == [str(inspector.id)]


def test_disabled_user_is_not_reported_as_deleted(client, org):
    assert get_deleted_user_ids(client, create_user(org, status="disabled").id) == []


def test_user_missing_after_a_restore_is_not_reported_as_deleted(client):
    assert get_deleted_user_ids(client, create_id()) == []


@pytest.mark.parametrize(
    ("role", "status", "expected"),
    [("admin", "active", False), ("admin", "disabled", True), ("foreman", "active", True)],
)
def test_profile_says_whether_the_user_is_the_only_admin(org, admin, role, status, expected):
    create_user(org, role=role, status=status)

    assert sign_in(admin).get("/me").json["org"]["isOnlyAdmin"] is expected


def test_user_of_another_role_is_not_the_only_admin(inspector):
    assert sign_in(inspector).get("/me").json["org"]["isOnlyAdmin"] is False


@pytest.mark.parametrize(
    ("user_status", "org_status"), [("disabled", "active"), ("active", "suspended")]
)
def test_user_who_cannot_sign_in_can_delete_the_account(org, mailer, user_status, org_status):
    org.status = org_status
    user = create_user(org, status=user_status)
    browser = create_browser()
    submit_form(browser, "/delete-account", email=user.email)

    submit_form(browser, "/delete-account/confirm", code=mailer.get_last_code())

    assert user.status == "deleted"


def test_deletion_code_does_not_sign_a_disabled_user_in(client, org, mailer):
    user = create_user(org, status="disabled")
    submit_form(create_browser(), "/delete-account", email=user.email)

    credentials = {"email": user.email, "code": mailer.get_last_code()}

    assert_error(client.post("/auth/verify", json=credentials), 404, "unknown_email")


@pytest.mark.parametrize(("role", "is_warned"), [("admin", True), ("foreman", False)])
def test_deletion_code_mail_warns_the_only_admin(org, mailer, role, is_warned):
    submit_form(create_browser(), "/delete-account", email=create_user(org, role=role).email)

    text = mailer.messages[-1].get_body(("plain",)).get_content()
    assert ("the only admin" in text) is is_warned
