from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text, update

from parapet.models import Project, db
from parapet.services.accounts.credits import grant_credits
from parapet.services.accounts.users import update_user
from parapet.services.projects import project_list
from parapet.services.sync.changes import record_project_edit
from tests.support.assertions import get_ids
from tests.support.concurrency import wait_until
from tests.support.factories import (
    build_finding,
    create_photo,
    create_project,
    create_report,
    create_user,
    sign_in,
)


class ListReader:
    """Follows the project list as a phone does."""

    def __init__(self, user):
        self.client = sign_in(user)
        self.cursor = "0"
        self.first_delta = self.read_delta()

    def read_delta(self, timeout_seconds=0):
        query = {"since": self.cursor, "timeoutSeconds": timeout_seconds}
        delta = self.client.get("/projects", query_string=query).json
        self.cursor = delta["cursor"]
        return delta


@pytest.fixture
def start_long_poll(app):
    listener = app.extensions["change_listener"]
    with ThreadPoolExecutor(1) as executor:

        def start_poll(user):
            future = executor.submit(ListReader(user).read_delta, 25)
            wait_until(
                lambda: listener.get_subscription_count() and not db.engine.pool.checkedout()
            )
            return future

        yield start_poll


def test_first_delta_is_the_whole_list_with_the_profile(project, inspector):
    delta = ListReader(inspector).first_delta

    assert get_ids(delta["projects"]) == delta["projectIds"] == [str(project.id)]
    assert delta["profile"] == sign_in(inspector).get("/me").json


def test_cursor_stays_after_a_write_to_an_unassigned_project(org, admin, inspector):
    reader = ListReader(inspector)
    create_report(admin, create_project(org))

    delta = reader.read_delta()

    assert (delta["projects"], delta["cursor"]) == ([], reader.first_delta["cursor"])


def test_delta_holds_only_the_changed_project(org, project, inspector):
    create_project(org, [inspector])
    reader = ListReader(inspector)
    create_report(inspector, project)

    delta = reader.read_delta()

    assert (get_ids(delta["projects"]), delta["projectIds"]) == ([str(project.id)], None)


def test_write_that_commits_after_a_later_one_is_not_skipped(org, project, inspector):
    other_project = create_project(org, [inspector])
    reader = ListReader(inspector)
    with db.engine.begin() as slow_connection:
        slow_connection.execute(update(Project).filter_by(id=project.id).values(name="Late"))
        create_report(inspector, other_project)
        reader.read_delta()

    assert get_ids(reader.read_delta()["projects"]) == [str(project.id)]


def test_transaction_id_from_another_cluster_is_not_a_change(project, inspector):
    db.session.execute(text("UPDATE project SET change_transaction_id = 9e15"))
    reader = ListReader(inspector)

    assert reader.read_delta()["projects"] == []


def test_removal_lists_the_remaining_ids(org, project, inspector):
    remaining_project = create_project(org, [inspector])
    reader = ListReader(inspector)
    project.members.remove(inspector)
    record_project_edit(project)

    delta = reader.read_delta()

    assert (delta["projects"], delta["projectIds"]) == ([], [str(remaining_project.id)])


def test_new_role_gets_the_whole_list(org, project, admin):
    create_user(org, "admin")
    reader = ListReader(admin)

    update_user(None, admin, name=admin.name, role="inspector")

    assert reader.read_delta()["projectIds"] == []


def test_new_name_of_an_author_who_is_no_member_is_sent(project, admin, inspector):
    create_report(admin, project)
    reader = ListReader(inspector)

    update_user(None, admin, name="Dana Reyes", role="admin")

    assert reader.read_delta()["authors"] == [{"id": str(admin.id), "name": "Dana Reyes"}]


def test_new_name_of_an_unrelated_user_is_not_sent(admin, viewer):
    reader = ListReader(viewer)

    update_user(None, admin, name="Dana Reyes", role="admin")

    assert reader.read_delta()["authors"] == []


@pytest.mark.parametrize("is_submitted", [False, True])
def test_only_a_notification_changes_the_inbox(project, inspector, viewer, is_submitted):
    reader = ListReader(viewer)

    create_report(inspector, project, is_submitted=is_submitted)

    assert reader.read_delta()["hasInboxChange"] is is_submitted


def test_long_poll_wakes_on_added_credits(org, inspector, start_long_poll):
    future = start_long_poll(inspector)

    grant_credits(org.id, 50)
    db.session.commit()

    assert future.result()["profile"]["org"]["creditBalance"] == 50


def test_long_poll_wakes_for_a_user_of_many_projects(project, admin, start_long_poll, monkeypatch):
    monkeypatch.setattr(project_list, "MAX_WATCHED_PROJECT_COUNT", 0)
    future = start_long_poll(admin)

    create_report(admin, project)

    assert get_ids(future.result()["projects"]) == [str(project.id)]


def test_card_shows_the_last_submitted_inspection(project, inspector, viewer):
    overview_id = str(create_photo(inspector, project).id)
    create_photo(inspector, project)
    findings = [build_finding(severity="high"), build_finding(severity="low")]
    create_report(inspector, project, is_submitted=True, findings=findings, photoIds=[overview_id])
    create_report(inspector, project, findings=[])

    [card] = ListReader(viewer).first_delta["projects"]

    assert (card["openHighDefectCount"], card["coverPhotoId"]) == (1, overview_id)


@pytest.mark.parametrize("is_attached", [True, False])
def test_card_shows_the_chosen_cover_only_if_it_was_submitted(
    project, inspector, viewer, is_attached
):
    overview_id, chosen_id = (str(create_photo(inspector, project).id) for _ in range(2))
    create_report(
        inspector,
        project,
        is_submitted=True,
        findings=[build_finding(photoIds=[chosen_id] if is_attached else [])],
        photoIds=[overview_id],
        coverPhotoId=chosen_id,
    )

    [card] = ListReader(viewer).first_delta["projects"]

    assert card["coverPhotoId"] == (chosen_id if is_attached else overview_id)


def test_unpublished_photo_is_the_cover_only_for_staff(project, inspector, viewer):
    photo = create_photo(inspector, project)

    cards = [ListReader(user).first_delta["projects"][0] for user in (inspector, viewer)]

    assert [card["coverPhotoId"] for card in cards] == [str(photo.id), None]
