import pytest

from parapet.models import Comment, Notification, db
from parapet.services.sync.epochs import INITIAL_EPOCH, load_epochs, start_epoch
from tests.support.assertions import assert_error, get_ids
from tests.support.factories import build_comment, build_report, count_rows, create_report, sign_in
from tests.support.route_cases import build_mutation


def resend_record(user, **record):
    mutation = build_mutation(**record, isResent=True)
    [result] = sign_in(user).post("/sync/batch", json={"mutations": [mutation]}).json["results"]
    assert result["status"] == 200


def pull_page(user, project, **query):
    return sign_in(user).get("/sync", query_string={"projectId": project.id, **query}).json


def test_command_changes_the_epoch_of_a_401(app, client):
    assert client.get("/me").headers["X-Epoch"] == INITIAL_EPOCH

    app.test_cli_runner().invoke(args=["mark-restored"])

    response = client.get("/me")
    assert response.status_code == 401
    assert response.headers["X-Epoch"] == load_epochs().current != INITIAL_EPOCH


def test_batch_from_another_epoch_is_refused(project, inspector):
    start_epoch()
    body = {"epoch": INITIAL_EPOCH, "mutations": [build_mutation(inspection=build_report(project))]}

    assert_error(sign_in(inspector).post("/sync/batch", json=body), 409, "epoch_changed")


def test_cursor_from_after_the_backup_skips_nothing(project, inspector):
    start_epoch()

    report = create_report(inspector, project)

    assert get_ids(pull_page(inspector, project, since=5000)["inspections"]) == [str(report.id)]


def test_records_unchanged_since_the_backup_get_their_own_page(project, inspector):
    old_report = create_report(inspector, project)
    start_epoch()
    new_report = create_report(inspector, project)

    first_page = pull_page(inspector, project, backupEpoch=INITIAL_EPOCH)
    last_page = pull_page(inspector, project, backupEpoch=INITIAL_EPOCH, since=first_page["cursor"])

    assert [
        (page["isFromBackup"], get_ids(page["inspections"])) for page in (first_page, last_page)
    ] == [(True, [str(old_report.id)]), (False, [str(new_report.id)])]


def test_backup_from_another_epoch_is_not_marked(project, inspector):
    create_report(inspector, project)
    start_epoch()
    start_epoch()

    assert pull_page(inspector, project, backupEpoch=INITIAL_EPOCH)["isFromBackup"] is False


@pytest.mark.usefixtures("viewer")
def test_resent_submission_notifies_nobody(project, inspector):
    resend_record(inspector, inspection=build_report(project, state="submitted"))

    assert count_rows(Notification) == 0


def test_resent_comment_from_before_the_submission_stays_hidden(project, inspector):
    report = create_report(inspector, project, is_submitted=True)
    comment = build_comment(report, createdAt="2020-01-01T00:00:00.000Z")

    resend_record(inspector, comment=comment)

    assert db.session.get(Comment, comment["id"]).is_internal
