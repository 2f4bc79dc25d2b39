from datetime import datetime, timedelta

import pytest

from parapet.clock import get_now
from tests.support.assertions import assert_error
from tests.support.factories import create_org, create_user, sign_in


def test_sign_in_states_expiry_in_30_days(client, org, time_machine):
    time_machine.move_to("2026-05-04T14:00:00Z", tick=False)
    user = create_user(org, password="correct horse")

    reply = client.post(
        "/auth/verify", json={"email": user.email, "password": "correct horse"}
    ).json

    assert datetime.fromisoformat(reply["expiresAt"]) == get_now() + timedelta(days=30)


def test_token_expires_after_30_days(inspector, time_machine):
    client = sign_in(inspector)

    time_machine.move_to(get_now() + timedelta(days=29, hours=23))
    assert client.get("/me").status_code == 200

    time_machine.shift(timedelta(hours=1))
    assert_error(client.get("/me"), 401, "token_expired")


def test_token_works_on_a_server_whose_clock_is_behind(inspector, time_machine):
    client = sign_in(inspector)

    time_machine.move_to(get_now() - timedelta(seconds=30))

    assert client.get("/me").status_code == 200


def test_sign_out_revokes_only_its_own_token(inspector):
    phone, tablet = sign_in(inspector), sign_in(inspector)

    assert phone.post("/auth/signout").status_code == 204

    assert_error(phone.get("/me"), 401, "token_invalid")
    assert tablet.get("/me").status_code == 200


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_is_refused(client, header):
    assert_error(client.get("/me", headers={"Authorization": header}), 401, "token_invalid")


def test_token_signed_with_another_key_is_refused(app, inspector):
    client = sign_in(inspector)

    app.config["SECRET_KEY"] = "another-secret-key-of-at-least-32-characters"

    assert_error(client.get("/me"), 401, "token_invalid")


@pytest.mark.parametrize(
    ("status", "expected_code"), [("disabled", "user_disabled"), ("deleted", "account_deleted")]
)
def test_inactive_user_is_signed_out_with_reason(inspector, status, expected_code):
    client = sign_in(inspector)

    inspector.status = status

    assert_error(client.get("/projects"), 401, expected_code)


def test_user_of_suspended_org_is_signed_out_with_reason(org, inspector):
    client = sign_in(inspector)

    org.status = "suspended"

    assert_error(client.get("/projects"), 401, "org_suspended")


@pytest.mark.parametrize(
    ("role", "expected_balance"), [("admin", 5), ("inspector", 5), ("viewer", None)]
)
def test_me_hides_credit_balance_from_viewers(app, role, expected_balance):
    user = create_user(create_org(credit_balance=5), role)

    assert sign_in(user).get("/me").json["org"]["creditBalance"] == expected_balance
