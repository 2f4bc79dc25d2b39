import pytest

from tests.analysis.support import fetch_job, start_job
from tests.support.assertions import assert_error
from tests.support.factories import create_id, run_due_jobs, sign_in


@pytest.fixture
def job(detector, inspector, inspection, photos):
    job_id = start_job(inspection, photos[:2])
    run_due_jobs()
    return fetch_job(inspector, job_id)


def push_first_observation(user, job, **changes):
    record = job | {"observations": [job["observations"][0] | changes]}
    return sign_in(user).push(analysisJob=record)


def test_push_changes_only_the_status(inspector, job):
    first, second = job["observations"]

    response = push_first_observation(
        inspector, job | {"state": "refunded", "costCredits": 0}, status="accepted", label="crack"
    )

    assert response.json["analysisJob"] == job | {
        "rev": job["rev"] + 1,
        "observations": [first | {"status": "accepted"}, second],
    }


def test_push_with_stale_rev_returns_the_stored_job(inspector, job):
    stored_job = push_first_observation(inspector, job, status="accepted").json["analysisJob"]

    response = push_first_observation(inspector, job, status="dismissed")

    assert_error(response, 409, "rev_conflict")
    assert response.json["analysisJob"] == stored_job


def test_push_rejects_an_unknown_observation(inspector, job):
    assert_error(push_first_observation(inspector, job, id=create_id()), 422, "validation_failed")


def test_colleague_cannot_review(foreman, job):
    assert_error(push_first_observation(foreman, job, status="dismissed"), 403, "forbidden")
