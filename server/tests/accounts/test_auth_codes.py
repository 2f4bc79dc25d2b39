from datetime import timedelta
from functools import partial

import pytest

from parapet.clock import get_now
from parapet.mail import MailError
from parapet.models import SignInCode, User, db
from tests.support.assertions import assert_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import count_rows, create_user

EMAIL = "dana@example.com"


@pytest.fixture
def user(org):
    return create_user(org, email=EMAIL)


@pytest.fixture
def code(client, user, mailer):
    request_code(client)
    return mailer.get_last_code()


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL, path="/auth/verify"):
    return client.post(path, json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def test_mailed_code_signs_in(client, code):
    token = verify_code(client, code).json["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert response.json["user"]["email"] == EMAIL


def test_unknown_email_gets_404_and_creates_no_account(client, mailer):
    assert_error(request_code(client), 404, "unknown_email")
    assert count_rows(User) == 0
    assert mailer.messages == []


@pytest.mark.parametrize("status", ["disabled", "deleted"])
def test_inactive_user_is_treated_as_unknown(client, user, status):
    user.status = status

    assert_error(request_code(client), 404, "unknown_email")


def test_user_of_suspended_org_gets_no_code(client, user):
    user.org.status = "suspended"

    assert_error(request_code(client), 401, "org_suspended")


@pytest.mark.parametrize("typed_email", [" Dana@Example.COM\n", "\u200bdana@example.com\u00a0"])
def test_email_is_normalised(client, user, mailer, typed_email):
    request_code(client, typed_email)

    assert [message["To"] for message in mailer.messages] == [EMAIL]


@pytest.mark.parametrize("template", [" {}{}\n", "{} {}", "{}-{}"])
def test_code_is_accepted_with_separators(client, code, template):
    assert verify_code(client, template.format(code[:3], code[3:])).status_code == 200


@pytest.mark.parametrize("path", ["/auth/verify", "/auth/email-verify"])
def test_code_verifies_address(client, user, code, path):
    user.email_verified = False

    assert verify_code(client, code, path=path).json["user"]["emailVerified"] is True


def test_code_is_stored_as_keyed_hash(app, client, user, code):
    app.config["SECRET_KEY"] = "another-secret-key-of-at-least-32-characters"

    assert db.session.get_one(SignInCode, user.id).code_hash != code
    assert_error(verify_code(client, code), 401, "invalid_code")


def test_code_works_once(client, code):
    verify_code(client, code)

    assert_error(verify_code(client, code), 401, "invalid_code")


def test_code_works_once_under_concurrent_use(app, code):
    responses = run_concurrently(*[partial(verify_code, app.test_client(), code) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_code_expires_after_10_minutes(client, code, time_machine):
    time_machine.move_to(get_now() + timedelta(minutes=10))

    assert_error(verify_code(client, code), 401, "invalid_code")


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_5_attempts(client, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        assert_error(verify_code(client, build_wrong_code(code)), 401, "invalid_code")

    assert verify_code(client, code).status_code == expected_status


def test_new_code_has_its_own_attempts(client, code, mailer):
    for _ in range(5):
        verify_code(client, build_wrong_code(code))
    request_code(client)

    assert verify_code(client, mailer.get_last_code()).status_code == 200


def test_code_does_not_sign_in_another_user(client, org, code):
    colleague = create_user(org)

    assert_error(verify_code(client, code, colleague.email), 401, "invalid_code")


def test_code_of_user_disabled_meanwhile_is_refused(client, user, code):
    user.status = "disabled"

    assert_error(verify_code(client, code), 404, "unknown_email")


def test_only_5_of_concurrent_code_requests_are_mailed(app, user, mailer):
    responses = run_concurrently(*[partial(request_code, app.test_client()) for _ in range(8)])

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3
    assert len(mailer.messages) == 5


def test_code_request_limit_ends_after_retry_after(client, user, time_machine):
    responses = [request_code(client) for _ in range(6)]
    retry_seconds = int(responses[-1].headers["Retry-After"])

    time_machine.move_to(get_now() + timedelta(seconds=retry_seconds))

    assert 10 * 60 < retry_seconds <= 15 * 60
    assert request_code(client).status_code == 204


def test_mail_failure_is_reported_as_unavailable(client, user, mailer):
    mailer.error = MailError("connection refused")

    assert_error(request_code(client), 503, "unavailable")


def test_unsent_code_leaves_the_delivered_one_valid(client, code, mailer):
    mailer.error = MailError("connection refused")

    request_code(client)

    assert verify_code(client, code).status_code == 200


def test_unsent_codes_do_not_count_against_the_limit(client, user, mailer):
    mailer.error = MailError("connection refused")
    for _ in range(6):
        assert_error(request_code(client), 503, "unavailable")

    mailer.error = None

    assert request_code(client).status_code == 204
