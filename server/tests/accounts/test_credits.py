from functools import partial
from uuid import uuid4

import pytest

from parapet.errors import ApiError, InvalidFieldError
from parapet.models import AnalysisJob, db
from parapet.services.accounts.credits import (
    charge_credits,
    get_credit_balance,
    grant_credits,
    refund_credits,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_org, create_report, save_row


@pytest.fixture
def org(app):
    return create_org(credit_balance=5)


def create_analysis_job(author, project, cost_credits):
    inspection = create_report(author, project)
    return save_row(
        AnalysisJob(
            project=project,
            inspection=inspection,
            author=author,
            photo_ids=[],
            cost_credits=cost_credits,
        )
    )


def test_balance_is_per_organisation(org):
    assert (get_credit_balance(org.id), get_credit_balance(create_org().id)) == (5, 0)


def test_grant_with_used_entry_id_adds_nothing(org):
    entry_id = uuid4()

    assert [grant_credits(org.id, 10, entry_id=entry_id) for _ in range(2)] == [True, False]
    assert get_credit_balance(org.id) == 15


@pytest.mark.parametrize("amount", [0, -1, 1_000_001])
def test_grant_out_of_range_is_refused(org, amount):
    with pytest.raises(InvalidFieldError):
        grant_credits(org.id, amount)


def test_job_is_charged_once(org, project, inspector):
    job = create_analysis_job(inspector, project, 2)

    charge_credits(job, inspector)
    charge_credits(job, inspector)

    assert get_credit_balance(org.id) == 3


def test_job_is_refunded_once(org, project, inspector):
    job = create_analysis_job(inspector, project, 5)
    charge_credits(job, inspector)

    refund_credits(job)
    refund_credits(job)

    assert get_credit_balance(org.id) == 5


def test_uncharged_job_is_not_refunded(org, project, inspector):
    refund_credits(create_analysis_job(inspector, project, 2))

    assert get_credit_balance(org.id) == 5


def test_concurrent_charges_never_overdraw(app, org, project, inspector):
    job_ids = [create_analysis_job(inspector, project, 2).id for _ in range(4)]

    def charge_job(job_id):
        with app.app_context():
            job = db.session.get_one(AnalysisJob, job_id)
            try:
                charge_credits(job, job.author)
            except ApiError as error:
                return error.code
            db.session.commit()
            return "charged"

    outcomes = run_concurrently(*[partial(charge_job, job_id) for job_id in job_ids])

    assert sorted(outcomes) == ["charged"] * 2 + ["insufficient_credits"] * 2
    assert get_credit_balance(org.id) == 1
