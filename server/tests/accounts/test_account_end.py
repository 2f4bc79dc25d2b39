"""What a phone is told before and after its user's account ends."""

from datetime import timedelta

import pytest
from flask_jwt_extended import create_access_token

from tests.support.assertions import assert_error
from tests.support.factories import create_id, create_user, sign_in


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


@pytest.mark.parametrize(
    ("role", "status", "expected"),
    [("admin", "active", False), ("admin", "disabled", True), ("foreman", "active", True)],
)
def test_profile_says_whether_the_user_is_the_only_admin(org, admin, role, status, expected):
    create_user(org, role=role, status=status)

    assert sign_in(admin).get("/me").json["org"]["isOnlyAdmin"] is expected


def test_user_of_another_role_is_not_the_only_admin(inspector):
    assert sign_in(inspector).get("/me").json["org"]["isOnlyAdmin"] is False
