from functools import partial

import pytest
from sqlalchemy import func, select

from parapet.clock import get_now
from parapet.models import AnalysisJob, Job, db
from parapet.services.accounts.credits import get_credit_balance
from parapet.services.analysis import refund_analysis
from tests.analysis.support import confirm_job, create_quote, fetch_job, request_quote, start_job
from tests.support.assertions import assert_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_org,
    create_photo,
    create_project,
    create_report,
    create_user,
    sign_in,
    update_report,
)


def count_queued_analyses():
    return db.session.scalar(select(func.count()).where(Job.kind == "analysis"))


def confirm_concurrently(user, job_ids):
    requests = [partial(sign_in(user).post, f"/analysis/{job_id}/confirm") for job_id in job_ids]
    return sorted(response.status_code for response in run_concurrently(*requests))


def test_quote_costs_one_credit_per_photo_and_charges_nothing(org, inspector, inspection, photos):
    quote = request_quote(inspector, inspection, photos).json

    assert (quote["costCredits"], quote["balance"]) == (4, 5)
    assert get_credit_balance(org.id) == 5


def test_quote_counts_a_repeated_photo_once(inspector, inspection, photos):
    assert request_quote(inspector, inspection, photos[:1] * 3).json["costCredits"] == 1


@pytest.mark.parametrize("photo_count", [0, 21])
def test_quote_rejects_photo_count_out_of_range(inspector, inspection, photos, photo_count):
    response = request_quote(inspector, inspection, photos[:1] * photo_count)

    assert_error(response, 422, "validation_failed")


def test_quote_rejects_photo_without_file(inspector, project, inspection):
    photo = create_photo(inspector, project, is_uploaded=False)

    assert_error(request_quote(inspector, inspection, [photo]), 422, "validation_failed")


def test_quote_rejects_photo_of_another_project(org, inspector, inspection):
    photo = create_photo(inspector, create_project(org, [inspector]))

    assert_error(request_quote(inspector, inspection, [photo]), 422, "validation_failed")


def test_quote_rejects_another_report_type(inspector, project, photos):
    takeoff = create_report(inspector, project, "takeoff")

    assert_error(request_quote(inspector, takeoff, photos), 404, "not_found")


@pytest.mark.parametrize("role", ["foreman", "viewer"])
def test_quote_requires_the_author_or_an_admin(request, role, inspection, photos):
    user = request.getfixturevalue(role)

    assert_error(request_quote(user, inspection, photos), 403, "forbidden")


def test_confirm_deducts_the_cost(org, inspector, inspection, photos):
    response = confirm_job(inspector, create_quote(inspection, photos))

    assert response.json["state"] == "confirmed"
    assert get_credit_balance(org.id) == 1


def test_confirm_without_enough_credits_changes_nothing(org, inspector, inspection, photos):
    start_job(create_report(inspector, inspection.project), photos[:3])
    job_id = create_quote(inspection, photos[:3])

    assert_error(confirm_job(inspector, job_id), 402, "insufficient_credits")
    assert fetch_job(inspector, job_id)["state"] == "quoted"
    assert (get_credit_balance(org.id), count_queued_analyses()) == (2, 1)


def test_repeated_confirm_charges_once(org, inspector, inspection, photos):
    job_id = create_quote(inspection, photos)

    first, second = confirm_job(inspector, job_id), confirm_job(inspector, job_id)

    assert second.json == first.json
    assert (get_credit_balance(org.id), count_queued_analyses()) == (1, 1)


def test_concurrent_confirms_of_one_job_charge_once(org, inspector, inspection, photos):
    job_id = create_quote(inspection, photos[:1])

    assert confirm_concurrently(inspector, [job_id] * 4) == [200] * 4
    assert (get_credit_balance(org.id), count_queued_analyses()) == (4, 1)


def test_second_quote_for_a_charged_photo_is_refused(org, inspector, inspection, photos):
    start_job(inspection, photos[:2])

    response = confirm_job(inspector, create_quote(inspection, photos[1:3]))

    assert_error(response, 409, "already_analyzed")
    assert get_credit_balance(org.id) == 3


def test_concurrent_quotes_for_one_photo_charge_once(org, inspector, inspection, photos):
    job_ids = [create_quote(inspection, photos[:1]) for _ in range(3)]

    assert confirm_concurrently(inspector, job_ids) == [200, 409, 409]
    assert get_credit_balance(org.id) == 4


def test_photos_of_a_refunded_job_can_be_analyzed_again(inspector, inspection, photos):
    refund_analysis(db.session.get_one(AnalysisJob, start_job(inspection, photos)))

    response = confirm_job(inspector, create_quote(inspection, photos))

    assert response.json["state"] == "confirmed"


def test_concurrent_confirms_in_different_projects_never_overdraw(org, inspector):
    job_ids = []
    for _ in range(4):
        project = create_project(org, [inspector])
        photos = [create_photo(inspector, project) for _ in range(2)]
        job_ids.append(create_quote(create_report(inspector, project), photos))

    assert confirm_concurrently(inspector, job_ids) == [200, 200, 402, 402]
    assert get_credit_balance(org.id) == 1


def test_confirm_after_submission_charges_nothing(org, inspector, inspection, photos):
    job_id = create_quote(inspection, photos)
    update_report(inspection, state="submitted")

    assert_error(confirm_job(inspector, job_id), 409, "report_locked")
    assert get_credit_balance(org.id) == 5


def test_confirm_after_photo_deletion_charges_nothing(org, inspector, inspection, photos):
    job_id = create_quote(inspection, photos)
    photos[0].deleted_at = get_now()

    assert_error(confirm_job(inspector, job_id), 422, "validation_failed")
    assert get_credit_balance(org.id) == 5


def test_colleague_cannot_confirm_a_quote(foreman, inspection, photos):
    assert_error(confirm_job(foreman, create_quote(inspection, photos)), 403, "forbidden")


def test_job_is_hidden_from_viewers_and_other_organisations(viewer, inspection, photos):
    job_id = create_quote(inspection, photos)

    for user in (viewer, create_user(create_org(credit_balance=9), "admin")):
        assert_error(sign_in(user).get(f"/analysis/{job_id}"), 404, "not_found")
        assert_error(confirm_job(user, job_id), 404, "not_found")
