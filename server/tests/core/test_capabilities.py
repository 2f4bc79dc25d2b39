from typing import get_args

import pytest

from parapet.catalog import CAPABILITIES_BY_ROLE, LABELS
from parapet.services.permissions import Capability
from tests.support.assertions import assert_error, capture_stored_state, get_ids
from tests.support.factories import (
    build_comment,
    build_report,
    create_browser,
    create_member,
    create_org,
    create_photo,
    create_report,
    run_due_jobs,
    sign_in,
)
from tests.support.route_cases import API_CASES, PAGE_CASES
from tests.support.scenario import Scenario


@pytest.fixture
def org(app):
    return create_org(credit_balance=10)


@pytest.fixture
def auditor(project):
    """A member whose role is not in the catalog."""
    return create_member(project, "auditor")


@pytest.fixture
def read_only_auditor(auditor, monkeypatch):
    monkeypatch.setitem(CAPABILITIES_BY_ROLE, "auditor", ["readAssignedProjects"])
    return auditor


def test_catalog_lists_every_role_and_exactly_the_enforced_capabilities():
    assert CAPABILITIES_BY_ROLE.keys() == LABELS["role"].keys()
    assert set().union(*CAPABILITIES_BY_ROLE.values()) == set(get_args(Capability))


@pytest.mark.parametrize(
    "case",
    [case for case in API_CASES if case.statuses.non_member != 200],
    ids=lambda case: case.name,
)
def test_unknown_role_is_denied_every_restricted_api_route(project, inspector, auditor, case):
    scenario, client = Scenario(project, inspector, auditor), sign_in(auditor)
    path, body = case.build_path(scenario), case.build_body(scenario)
    initial_state = capture_stored_state()

    response = client.send_request(case.method, path, body)

    assert response.status_code in (403, 404)
    assert capture_stored_state() == initial_state


def test_unknown_role_is_denied_every_restricted_page(project, inspector, auditor):
    scenario, browser = Scenario(project, inspector, auditor), create_browser(auditor)

    statuses = {
        browser.get(case.build_path(scenario)).status_code
        for case in PAGE_CASES
        if case.method == "GET" and case.statuses.non_member != 200
    }

    assert statuses == {403, 404}


def test_unknown_role_gets_no_projects_or_credit_balance(auditor):
    client = sign_in(auditor)

    assert client.get("/projects").json["projects"] == []
    assert client.get("/me").json["org"]["creditBalance"] is None


def test_unknown_role_is_not_notified(project, inspector, auditor, mailer):
    create_report(inspector, project, is_submitted=True)

    run_due_jobs()

    assert sign_in(auditor).get("/notifications").json["notifications"] == []
    assert mailer.messages == []


def test_role_without_read_drafts_pulls_only_published_records(
    project, inspector, read_only_auditor
):
    create_report(inspector, project)
    create_photo(inspector, project)
    submitted_report = create_report(inspector, project, is_submitted=True)

    page = sign_in(read_only_auditor).pull(project).json

    assert get_ids(page["inspections"]) == [str(submitted_report.id)]
    assert page["photos"] == []


def test_role_without_write_capabilities_cannot_push(project, inspector, read_only_auditor):
    report = create_report(inspector, project, is_submitted=True)
    client = sign_in(read_only_auditor)

    assert_error(client.push(inspection=build_report(project)), 403, "forbidden")
    assert_error(client.push(comment=build_comment(report)), 403, "forbidden")
