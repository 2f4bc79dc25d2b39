from datetime import timedelta

from tests.web.support import get_text


def test_policy_is_public(client):
    response = client.get("/privacy")

    assert response.status_code == 200
    assert "What Parapet collects" in get_text(response)


def test_policy_states_the_retention_that_pruning_applies(client, monkeypatch):
    monkeypatch.setattr("parapet.operations.pruning.DELETED_PHOTO_RETENTION", timedelta(days=45))

    assert "erased after 45 days" in get_text(client.get("/privacy"))


def test_operator_policy_replaces_the_built_in_one(app, client):
    app.config["PRIVACY_POLICY_URL"] = "https://summit.example.com/privacy"

    assert client.get("/privacy").location == "https://summit.example.com/privacy"


def test_sign_in_page_links_to_the_policy(client):
    assert 'href="/privacy"' in client.get("/sign-in").text
