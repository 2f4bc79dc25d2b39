from datetime import timedelta

import pytest
import time_machine

from parapet.clock import get_now
from parapet.mail import MailError
from parapet.models import Device
from parapet.push import PushResult, PushStatus
from parapet.services.accounts.orgs import set_org_status
from tests.support.factories import count_rows, create_report, run_due_jobs, sign_in


def register_device(phone, token="ab12"):
    return phone.post("/devices", json={"platform": "ios", "token": token})


def get_pushed_tokens(push_sender):
    return sorted(token for _platform, token, _message in push_sender.deliveries)


def run_jobs_after(delay):
    with time_machine.travel(delay):
        run_due_jobs()


@pytest.fixture
def phone(viewer):
    phone = sign_in(viewer)
    register_device(phone)
    return phone


@pytest.fixture(autouse=True)
def report(project, inspector, viewer):
    """A submission whose notification to viewer is queued."""
    return create_report(inspector, project, is_submitted=True)


def test_push_holds_the_report_link_and_replaces_the_mail(phone, report, push_sender, mailer):
    run_due_jobs()

    [(platform, token, message)] = push_sender.deliveries
    assert (platform, token) == ("ios", "ab12")
    assert message.url == f"https://parapet.example.com/r/{report.id}"
    assert mailer.messages == []


def test_push_goes_to_each_of_the_users_phones(phone, viewer, push_sender):
    register_device(sign_in(viewer), "cd34")

    run_due_jobs()

    assert get_pushed_tokens(push_sender) == ["ab12", "cd34"]


def test_user_without_a_device_gets_a_mail_with_the_link(report, viewer, mailer):
    run_due_jobs()

    [message] = mailer.messages
    assert message["To"] == viewer.email
    assert f"https://parapet.example.com/r/{report.id}\n" in message.get_body("plain").get_content()


@pytest.mark.parametrize(
    ("status", "expected_device_count"), [(PushStatus.INVALID_TOKEN, 0), (PushStatus.REJECTED, 1)]
)
def test_refused_push_falls_back_to_mail(phone, push_sender, mailer, status, expected_device_count):
    push_sender.result = PushResult(status)

    run_due_jobs()

    assert len(mailer.messages) == 1
    assert count_rows(Device) == expected_device_count


def test_token_registered_after_its_invalidation_is_kept(phone, push_sender):
    invalidated_at = get_now() - timedelta(days=1)
    push_sender.result = PushResult(PushStatus.INVALID_TOKEN, invalidated_at=invalidated_at)

    run_due_jobs()

    assert count_rows(Device) == 1


def test_transient_push_failure_is_retried_without_a_mail(phone, push_sender, mailer):
    push_sender.result = PushResult(PushStatus.UNAVAILABLE)
    run_due_jobs()
    push_sender.result = PushResult(PushStatus.DELIVERED)

    run_jobs_after(timedelta(hours=1))

    assert (len(push_sender.deliveries), len(mailer.messages)) == (2, 0)


def test_third_transient_push_failure_falls_back_to_mail(phone, push_sender, mailer):
    push_sender.result = PushResult(PushStatus.UNAVAILABLE)

    for hour_count in range(5):
        run_jobs_after(timedelta(hours=hour_count))

    assert (len(push_sender.deliveries), len(mailer.messages)) == (3, 1)


def test_mail_failure_is_retried(mailer):
    mailer.error = MailError()
    run_due_jobs()
    mailer.error = None

    run_jobs_after(timedelta(hours=1))

    assert len(mailer.messages) == 1


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/devices")])
def test_device_is_unregistered(phone, push_sender, method, path):
    phone.open(path, method=method)

    run_due_jobs()

    assert push_sender.deliveries == []


def test_device_of_an_expired_session_gets_no_push(phone, push_sender, mailer):
    run_jobs_after(timedelta(days=31))

    assert (len(push_sender.deliveries), len(mailer.messages)) == (0, 1)


def test_phone_signed_out_by_a_suspension_gets_no_push_afterwards(phone, org, push_sender, mailer):
    set_org_status(org, "suspended")
    set_org_status(org, "active")

    run_due_jobs()

    assert (push_sender.deliveries, len(mailer.messages)) == ([], 1)


def test_phone_handed_to_another_user_gets_no_push_of_the_first(phone, inspector, push_sender):
    register_device(sign_in(inspector))

    run_due_jobs()

    assert push_sender.deliveries == []


def test_rotated_token_replaces_the_previous_one(phone, push_sender):
    register_device(phone, "cd34")

    run_due_jobs()

    assert get_pushed_tokens(push_sender) == ["cd34"]


@pytest.mark.parametrize("token", ["", "ab/12", "ab 12", "a" * 2000])
def test_malformed_token_is_refused(phone, token):
    assert register_device(phone, token).status_code == 422


def test_member_removed_while_the_job_is_queued_gets_nothing(project, viewer, mailer):
    project.members.remove(viewer)

    run_due_jobs()

    assert mailer.messages == []


def test_user_disabled_while_the_job_is_queued_gets_nothing(viewer, mailer):
    viewer.status = "disabled"

    run_due_jobs()

    assert mailer.messages == []
