import tomllib
from pathlib import Path

import pytest

from parapet import versions
from parapet.versions import SERVER_VERSION
from tests.support.assertions import assert_error, capture_stored_state
from tests.support.factories import build_report, create_id, sign_in


@pytest.fixture(autouse=True)
def supported_range(monkeypatch):
    monkeypatch.setattr(versions, "MIN_APP_VERSION", "1.2.1")
    monkeypatch.setattr(versions, "SERVER_VERSION", "1.10.0")


@pytest.mark.parametrize("app_version", ["1.2.1", "1.9.0", "1.10.0", "1.10.7", "1.10.0-beta.1"])
def test_supported_app_version_is_served(inspector, app_version):
    response = sign_in(inspector).get("/me", headers={"X-App-Version": app_version})

    assert response.status_code == 200


def test_request_without_app_version_is_served(inspector):
    assert sign_in(inspector).get("/me").status_code == 200


@pytest.mark.parametrize("app_version", ["0.9.0", "1.2.0", "1.11.0", "2.0.0", "1.10", "latest"])
def test_unsupported_app_version_gets_426_and_stores_nothing(project, inspector, app_version):
    client = sign_in(inspector)
    mutation = {"mutationId": create_id(), "inspection": build_report(project)}
    initial_state = capture_stored_state()

    response = client.post("/sync", json=mutation, headers={"X-App-Version": app_version})

    assert_error(response, 426, "update_required")
    assert capture_stored_state() == initial_state


def test_app_version_is_checked_before_the_token(client):
    assert_error(client.get("/me", headers={"X-App-Version": "1.0.0"}), 426, "update_required")


@pytest.mark.parametrize("app_version", ["1.0.0", "1.10.0"])
def test_reply_names_the_server_version(client, app_version):
    response = client.get("/health", headers={"X-App-Version": app_version})

    assert response.headers["X-Server-Version"] == SERVER_VERSION


def test_server_version_is_that_of_the_package():
    pyproject = tomllib.loads((Path(__file__).parents[2] / "pyproject.toml").read_text())

    assert pyproject["project"]["version"] == SERVER_VERSION
