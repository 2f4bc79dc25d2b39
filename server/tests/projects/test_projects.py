from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from parapet.models import db
from parapet.services.sync.changes import (
    publish_org_change,
    record_project_edit,
    record_user_change,
)
from tests.support.assertions import assert_error, get_ids
from tests.support.concurrency import wait_until
from tests.support.factories import create_org, create_project, create_report, sign_in


def poll_projects(client, etag, timeout_seconds=0):
    return client.get(
        f"/projects?timeoutSeconds={timeout_seconds}", headers={"If-None-Match": etag}
    )


def get_etag(client):
    return client.get("/projects").headers["ETag"]


@pytest.fixture
def start_long_poll(app):
    """Return a function that starts a user's long poll and returns its future once it waits."""
    listener = app.extensions["change_listener"]
    with ThreadPoolExecutor(1) as executor:

        def start_poll(user):
            client = sign_in(user)
            future = executor.submit(poll_projects, client, get_etag(client), 25)
            wait_until(
                lambda: listener.get_subscription_count() and not db.engine.pool.checkedout()
            )
            return future

        yield start_poll


def test_member_lists_only_assigned_projects(org, project, inspector):
    create_project(org)

    assert get_ids(sign_in(inspector).get("/projects").json["projects"]) == [str(project.id)]


def test_admin_lists_every_project_of_own_org_only(project, admin):
    create_project(create_org())

    assert get_ids(sign_in(admin).get("/projects").json["projects"]) == [str(project.id)]


def test_project_lists_members_without_addresses(viewer):
    [project] = sign_in(viewer).get("/projects").json["projects"]

    assert project["members"] == [{"id": str(viewer.id), "name": viewer.name, "role": "viewer"}]


@pytest.mark.parametrize("prefix", ["", "W/"])
def test_unchanged_projects_get_304(inspector, prefix):
    client = sign_in(inspector)

    assert poll_projects(client, prefix + get_etag(client)).status_code == 304


def test_write_to_unassigned_project_keeps_etag(org, admin, inspector):
    client = sign_in(inspector)
    etag = get_etag(client)

    create_report(admin, create_project(org))

    assert get_etag(client) == etag


def test_exchanging_one_project_for_another_changes_etag(org, project, inspector):
    client = sign_in(inspector)
    etag = get_etag(client)

    project.members.remove(inspector)
    create_project(org, [inspector])

    assert get_etag(client) != etag


def test_long_poll_ends_with_304_at_timeout(inspector):
    client = sign_in(inspector)

    response = poll_projects(client, get_etag(client), 0.05)

    assert response.status_code == 304
    assert "Retry-After" not in response.headers


def test_long_poll_with_stale_etag_returns_projects(inspector):
    assert poll_projects(sign_in(inspector), '"stale"', 25).status_code == 200


def test_long_poll_wakes_on_submission(project, inspector, viewer, start_long_poll):
    future = start_long_poll(viewer)

    create_report(inspector, project, is_submitted=True)

    assert future.result().json["projects"][0]["changeSequence"] == 1


def test_long_poll_wakes_on_new_assignment(org, inspector, start_long_poll):
    new_project = create_project(org)
    future = start_long_poll(inspector)

    new_project.members.append(inspector)
    record_project_edit(new_project)
    db.session.commit()

    assert str(new_project.id) in get_ids(future.result().json["projects"])


def test_long_poll_signs_out_user_disabled_meanwhile(inspector, start_long_poll):
    future = start_long_poll(inspector)

    inspector.status = "disabled"
    record_user_change(inspector)
    db.session.commit()

    assert_error(future.result(), 401, "user_disabled")


def test_long_poll_keeps_waiting_after_irrelevant_change(org, project, inspector, start_long_poll):
    future = start_long_poll(inspector)

    publish_org_change(org.id)
    db.session.commit()
    create_report(inspector, project)

    assert future.result().status_code == 200


def test_long_poll_sees_change_made_while_listener_reconnects(project, inspector, start_long_poll):
    terminate_listeners = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
    )
    future = start_long_poll(inspector)
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        wait_until(lambda: connection.execute(terminate_listeners).all())

    create_report(inspector, project)

    assert future.result().status_code == 200


def test_long_poll_past_the_cap_gets_retry_after(app, inspector):
    app.config["MAX_WAITING_REQUEST_COUNT"] = 0
    client = sign_in(inspector)

    response = poll_projects(client, get_etag(client), 25)

    assert (response.status_code, response.headers["Retry-After"]) == (304, "10")
