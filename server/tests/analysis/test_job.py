from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select, update

from parapet.clock import get_now
from parapet.jobs.analysis import MAX_ATTEMPT_COUNT
from parapet.models import CreditEntry, Job, Notification, db
from parapet.services.accounts.credits import get_credit_balance
from parapet.services.sync.serialization import serialize_report
from tests.analysis.support import confirm_job, fetch_job, start_job
from tests.support.factories import count_rows, run_due_jobs, sign_in


class WorkerCrash(BaseException):
    """Bypasses the queue's error handling, as the death of the process does."""


@pytest.fixture
def job_id(detector, inspection, photos):
    return start_job(inspection, photos)


def run_jobs_after_delay():
    """Expire every lease and retry delay, then run the jobs."""
    db.session.execute(update(Job).values(run_at=get_now() - timedelta(seconds=1)))
    run_due_jobs()


def crash_worker(detector):
    detector.on_detect = Mock(side_effect=[None, WorkerCrash])
    with pytest.raises(WorkerCrash):
        run_jobs_after_delay()
    db.session.rollback()
    detector.on_detect = Mock()


def fail_every_attempt(detector):
    detector.on_detect = Mock(side_effect=RuntimeError("inference failed"))
    for _ in range(MAX_ATTEMPT_COUNT + 1):
        run_jobs_after_delay()


def get_ledger_amounts():
    return sorted(db.session.scalars(select(CreditEntry.amount)))


def test_job_stores_pending_observations(inspector, photos, job_id):
    run_due_jobs()

    job = fetch_job(inspector, job_id)
    assert (job["state"], job["processedCount"]) == ("done", 4)
    assert [{**observation, "id": None} for observation in job["observations"]] == [
        {
            "id": None,
            "photoId": str(photo.id),
            "region": {"x": 0.1, "y": 0.2, "w": 0.3, "h": 0.4},
            "label": "rust",
            "likelyLabels": ["rust", "debris"],
            "confidence": 0.88,
            "status": "pending",
        }
        for photo in photos
    ]


def test_pull_reports_progress_while_the_job_runs(detector, inspector, project, job_id):
    client, pulled_jobs = sign_in(inspector), []
    detector.on_detect = lambda: pulled_jobs.extend(client.pull(project).json["analysisJobs"])

    run_due_jobs()

    assert [(job["state"], job["processedCount"]) for job in pulled_jobs] == [
        ("running", count) for count in range(4)
    ]


def test_job_leaves_the_inspection_rev_unchanged(inspection, job_id):
    initial_rev = inspection.rev

    run_due_jobs()

    assert inspection.rev == initial_rev


def test_finished_job_notifies_its_author(inspector, job_id):
    run_due_jobs()

    assert "4 suggestions to review" in sign_in(inspector).get("/notifications").text


def test_empty_result_is_charged(org, detector, inspector, job_id):
    detector.detections = []

    run_due_jobs()

    assert fetch_job(inspector, job_id)["state"] == "done"
    assert get_credit_balance(org.id) == 1


def test_failed_job_is_refunded_once(detector, inspector, job_id):
    fail_every_attempt(detector)

    assert fetch_job(inspector, job_id)["state"] == "refunded"
    assert get_ledger_amounts() == [-4, 4, 5]


def test_failed_job_notifies_its_author_of_the_refund(detector, inspector, job_id):
    fail_every_attempt(detector)

    assert "refunded" in sign_in(inspector).get("/notifications").text


def test_confirm_does_not_restart_a_refunded_job(org, detector, inspector, job_id):
    fail_every_attempt(detector)

    assert confirm_job(inspector, job_id).json["state"] == "refunded"
    assert get_credit_balance(org.id) == 5


def test_job_finishes_without_duplicates_after_one_crash(detector, inspector, job_id):
    crash_worker(detector)

    run_jobs_after_delay()

    assert len(fetch_job(inspector, job_id)["observations"]) == 4
    assert get_ledger_amounts() == [-4, 5]


def test_job_that_crashes_every_worker_is_refunded_once(detector, inspector, job_id):
    for _ in range(MAX_ATTEMPT_COUNT):
        crash_worker(detector)

    run_jobs_after_delay()
    run_jobs_after_delay()

    assert fetch_job(inspector, job_id)["state"] == "refunded"
    assert get_ledger_amounts() == [-4, 4, 5]


def test_stalled_worker_cannot_complete_a_refunded_job(app, detector, inspector, job_id):
    def run_second_worker():
        with app.app_context():
            run_jobs_after_delay()

    for _ in range(MAX_ATTEMPT_COUNT - 1):
        crash_worker(detector)
    detector.on_detect = run_second_worker

    run_jobs_after_delay()

    job = fetch_job(inspector, job_id)
    assert (job["state"], job["observations"]) == ("refunded", [])
    assert count_rows(Notification) == 1


def test_job_that_ends_after_submission_asks_for_no_review(inspector, inspection, job_id):
    sign_in(inspector).push(inspection=serialize_report(inspection) | {"state": "submitted"})

    run_due_jobs()

    notifications = sign_in(inspector).get("/notifications").json["notifications"]
    assert [notification["body"] for notification in notifications] == [
        "AI analysis is done. The inspection is submitted, so nothing more is added to it"
    ]
