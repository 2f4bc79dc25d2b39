import unicodedata
from datetime import timedelta

import pytest

from parapet.clock import get_now
from tests.support.assertions import assert_error
from tests.support.factories import create_user, sign_in

PASSWORD = "correct horse battery"


@pytest.fixture
def user(org):
    return create_user(org, password=PASSWORD)


def verify_password(client, user, password=PASSWORD):
    return client.post("/auth/verify", json={"email": user.email, "password": password})


def change_password(phone, password="a new long password", **proof):
    return phone.put("/me/password", json={"password": password, **proof})


def test_password_signs_in(client, user):
    assert verify_password(client, user).json["user"]["id"] == str(user.id)


def test_wrong_password_is_refused(client, user):
    assert_error(verify_password(client, user, "wrong"), 401, "invalid_password")


def test_user_without_password_cannot_sign_in_with_empty_one(client, org):
    assert_error(verify_password(client, create_user(org), ""), 401, "invalid_password")


@pytest.mark.parametrize("credentials", [{}, {"code": "123456", "password": PASSWORD}])
def test_exactly_one_credential_is_required(client, user, credentials):
    response = client.post("/auth/verify", json={"email": user.email, **credentials})

    assert_error(response, 422, "validation_failed")


def test_correct_password_on_unverified_address_mails_code(client, user, mailer):
    user.email_verified = False

    assert_error(verify_password(client, user), 403, "email_unverified")

    body = {"email": user.email, "code": mailer.get_last_code()}
    assert client.post("/auth/email-verify", json=body).status_code == 200


def test_wrong_password_on_unverified_address_mails_nothing(client, user, mailer):
    user.email_verified = False

    assert_error(verify_password(client, user, "wrong"), 401, "invalid_password")
    assert mailer.messages == []


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(9, 200), (10, 429)])
def test_10_wrong_passwords_block_the_address(client, user, wrong_count, expected_status):
    for _ in range(wrong_count):
        verify_password(client, user, "wrong")

    assert verify_password(client, user).status_code == expected_status


def test_wrong_password_limit_ends_after_15_minutes(client, user, time_machine):
    for _ in range(10):
        verify_password(client, user, "wrong")

    time_machine.move_to(get_now() + timedelta(minutes=15))

    assert verify_password(client, user).status_code == 200


def test_correct_passwords_are_not_limited(client, user):
    assert {verify_password(client, user).status_code for _ in range(11)} == {200}


def test_set_password_replaces_the_old_one(client, user):
    change_password(sign_in(user), currentPassword=PASSWORD)

    assert verify_password(client, user, "a new long password").status_code == 200
    assert verify_password(client, user).status_code == 401


def test_short_password_is_refused(user):
    response = sign_in(user).put("/me/password", json={"password": "123456789"})

    assert response.json["error"]["fields"] == {"password": ["must be at least 10 characters long"]}


def test_every_character_of_a_password_over_72_bytes_counts(client, user):
    change_password(sign_in(user), "é" * 80 + "a", currentPassword=PASSWORD)

    assert verify_password(client, user, "é" * 80 + "a").status_code == 200
    assert verify_password(client, user, "é" * 80 + "b").status_code == 401


def test_password_matches_in_either_unicode_form(client, org):
    user = create_user(org, password=unicodedata.normalize("NFC", "contraseña larga"))

    response = verify_password(client, user, unicodedata.normalize("NFD", "contraseña larga"))

    assert response.status_code == 200


def test_changing_password_revokes_only_other_sessions(user):
    phone, tablet = sign_in(user), sign_in(user)

    change_password(phone, currentPassword=PASSWORD)

    assert phone.get("/me").status_code == 200
    assert_error(tablet.get("/me"), 401, "token_invalid")


def test_setting_first_password_keeps_other_sessions(inspector):
    phone, tablet = sign_in(inspector), sign_in(inspector)

    phone.put("/me/password", json={"password": PASSWORD})

    assert tablet.get("/me").json["user"]["hasPassword"] is True


def test_first_password_needs_a_code_10_minutes_after_sign_in(inspector, time_machine):
    phone = sign_in(inspector)
    time_machine.move_to(get_now() + timedelta(minutes=10))

    response = change_password(phone)

    assert_error(response, 422, "validation_failed")
    assert list(response.json["error"]["fields"]) == ["code"]
    assert not inspector.has_password


def test_mailed_code_sets_a_first_password(client, inspector, mailer, time_machine):
    phone = sign_in(inspector)
    time_machine.move_to(get_now() + timedelta(days=1))
    client.post("/auth/code", json={"email": inspector.email})

    change_password(phone, PASSWORD, code=mailer.get_last_code())

    assert verify_password(client, inspector).status_code == 200


@pytest.mark.parametrize(
    ("proof", "expected_field"),
    [
        ({}, "currentPassword"),
        ({"currentPassword": "not the password"}, "currentPassword"),
        ({"code": "123456"}, "code"),
    ],
)
def test_change_without_valid_proof_is_refused(client, user, proof, expected_field):
    response = change_password(sign_in(user), **proof)

    assert_error(response, 422, "validation_failed")
    assert list(response.json["error"]["fields"]) == [expected_field]
    assert verify_password(client, user).status_code == 200


def test_mailed_code_replaces_a_forgotten_password(client, user, mailer):
    client.post("/auth/code", json={"email": user.email})

    change_password(sign_in(user), code=mailer.get_last_code())

    assert verify_password(client, user, "a new long password").status_code == 200


def test_wrong_current_passwords_are_rate_limited(user):
    phone = sign_in(user)
    for _ in range(10):
        change_password(phone, currentPassword="not the password")

    assert_error(change_password(phone, currentPassword=PASSWORD), 429, "rate_limited")
