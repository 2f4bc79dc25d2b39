"""Runs every route against every role, a non-member, another organisation and no token."""

import pytest

from tests.support.assertions import capture_stored_state
from tests.support.factories import create_browser, create_member, create_org, create_user, sign_in
from tests.support.route_cases import API_CASES, PAGE_CASES, Statuses
from tests.support.scenario import Scenario
from tests.web.support import get_hidden_fields


@pytest.fixture
def org(app):
    return create_org(credit_balance=10)


@pytest.fixture
def users_by_caller(org, project, admin, inspector, foreman, viewer):
    return {
        "admin": admin,
        "inspector": inspector,
        "foreman": foreman,
        "estimator": create_member(project, "estimator"),
        "viewer": viewer,
        "non_member": create_user(org, "inspector"),
        "other_org_admin": create_user(create_org(credit_balance=10), "admin"),
        "anonymous": None,
    }


def get_access_status(response):
    is_sign_in_step = response.request.path.startswith("/sign-in")
    if (response.location or "").startswith("/sign-in") and not is_sign_in_step:
        return 401
    return 200 if response.status_code < 400 else response.status_code


def send_checked_request(send_request, *arguments, **options):
    """Return the access status, having checked that a refused request stored nothing."""
    initial_state = capture_stored_state()
    status = get_access_status(send_request(*arguments, **options))
    assert status == 200 or capture_stored_state() == initial_state
    return status


def test_table_lists_every_route(app):
    routes = {
        (rule.endpoint, method)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == {(case.match_endpoint(app), case.method) for case in API_CASES + PAGE_CASES}


@pytest.mark.parametrize("case", API_CASES, ids=lambda case: case.name)
def test_api_route_permissions(client, project, inspector, users_by_caller, case):
    statuses = {}
    for caller, user in users_by_caller.items():
        scenario = Scenario(project, inspector, user)
        send_request = (sign_in(user) if user else client).send_request
        statuses[caller] = send_checked_request(
            send_request, case.method, case.build_path(scenario), case.build_body(scenario)
        )

    assert Statuses(**statuses) == case.statuses


@pytest.mark.parametrize("case", PAGE_CASES, ids=lambda case: case.name)
def test_page_permissions(app, project, inspector, users_by_caller, case):
    statuses = {}
    for caller, user in users_by_caller.items():
        scenario, browser = Scenario(project, inspector, user), create_browser(user)
        form = case.build_body(scenario) or {}
        if case.method == "POST":
            form |= get_hidden_fields(browser, "/sign-in")
        statuses[caller] = send_checked_request(
            browser.open, case.build_path(scenario), method=case.method, data=form
        )

    assert Statuses(**statuses) == case.statuses
