import shutil
from datetime import timedelta
from types import SimpleNamespace

import psycopg
import pytest
from alembic import command

from parapet.clock import get_now
from parapet.jobs.queue import build_application_name, get_job_kinds
from parapet.models import Job
from tests.support.assertions import assert_error
from tests.support.databases import build_alembic_config
from tests.support.factories import create_photo, save_row
from tests.support.installations import open_installation


@pytest.fixture
def worker_connections(settings):
    connections = [
        psycopg.connect(settings["DATABASE_URL"], application_name=build_application_name(kind))
        for kind in get_job_kinds()
    ]
    yield
    for connection in connections:
        connection.close()


def get_queue(response, kind):
    return next(queue for queue in response.json["queues"] if queue["kind"] == kind)


def create_job(age, **fields):
    save_row(Job(kind="transcription", payload={}, created_at=get_now() - age, **fields))


@pytest.mark.parametrize("revision", ["base", "0001"])
def test_unmigrated_database_is_unavailable(new_settings, revision):
    command.upgrade(build_alembic_config(new_settings["DATABASE_URL"]), revision)

    with open_installation(new_settings) as app:
        assert_error(app.test_client().get("/health"), 503, "unavailable")


def test_full_disk_is_unavailable(client, monkeypatch):
    monkeypatch.setattr(shutil, "disk_usage", lambda _path: SimpleNamespace(free=0))

    assert_error(client.get("/health"), 503, "unavailable")


def test_server_started_without_its_volume_is_unavailable(settings, inspector, project, tmp_path):
    create_photo(inspector, project)

    with open_installation(settings | {"MEDIA_DIRECTORY": tmp_path / "mount-point"}) as app:
        assert_error(app.test_client().get("/health"), 503, "unavailable")


def test_stopped_worker_degrades_only_the_job_check(client):
    response = client.get("/health/jobs")

    assert response.json["status"] == "degraded"
    assert get_queue(response, "transcription")["isWorkerRunning"] is False
    assert client.get("/health").status_code == 200


@pytest.mark.usefixtures("worker_connections")
@pytest.mark.parametrize(("age_minutes", "expected_status"), [(30, "ok"), (31, "degraded")])
def test_job_check_reports_oldest_unfinished_job(
    client, time_machine, age_minutes, expected_status
):
    time_machine.move_to(get_now(), tick=False)
    create_job(timedelta(minutes=1))
    create_job(timedelta(minutes=age_minutes))
    create_job(timedelta(days=1), failed_at=get_now())

    response = client.get("/health/jobs")

    assert response.json["status"] == expected_status
    assert get_queue(response, "transcription")["oldestJobAgeSeconds"] == age_minutes * 60
