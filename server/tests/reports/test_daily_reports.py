from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError

from parapet.models import Report, db
from parapet.services.sync.serialization import serialize_report
from tests.support.assertions import assert_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_report,
    count_rows,
    create_project,
    create_report,
    sign_in,
    update_report,
)

DELETED_AT = "2026-05-04T15:00:00.000Z"


@pytest.fixture
def report(project, foreman):
    return create_report(foreman, project, "daily_report")


@pytest.mark.parametrize("state", ["draft", "submitted"])
def test_second_report_for_a_date_gets_409_with_the_existing_one(project, foreman, report, state):
    update_report(report, state=state)

    response = sign_in(foreman).push(dailyReport=build_report(project, "daily_report"))

    assert_error(response, 409, "duplicate_daily_report")
    assert response.json["dailyReport"] == serialize_report(report)


def test_same_date_from_two_phones_at_once_stores_one_report(project, foreman):
    pushes = [
        partial(sign_in(foreman).push, dailyReport=build_report(project, "daily_report"))
        for _ in range(2)
    ]

    responses = run_concurrently(*pushes)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_other_author_project_or_date_is_no_duplicate(org, project, foreman, inspector, report):
    create_report(inspector, project, "daily_report")
    create_report(foreman, create_project(org, [foreman]), "daily_report")
    create_report(foreman, project, "daily_report", date="2026-05-03")

    assert count_rows(Report) == 4


def test_admin_cannot_move_a_report_onto_a_date_its_author_has_used(
    project, foreman, admin, report
):
    record = serialize_report(create_report(foreman, project, "daily_report", date="2026-05-03"))

    response = sign_in(admin).push(dailyReport=record | {"date": "2026-05-04"})

    assert_error(response, 409, "duplicate_daily_report")


def test_deleted_draft_frees_its_date_and_cannot_be_restored_over_another(project, foreman, report):
    update_report(report, deletedAt=DELETED_AT)
    create_report(foreman, project, "daily_report")

    response = sign_in(foreman).push(dailyReport=serialize_report(report) | {"deletedAt": None})

    assert_error(response, 409, "duplicate_daily_report")


def test_database_enforces_one_report_per_date(project, foreman, report):
    other_report = create_report(foreman, project, "daily_report", date="2026-05-03")

    other_report.report_date = report.report_date

    with pytest.raises(IntegrityError, match="uq_report_daily"):
        db.session.commit()
