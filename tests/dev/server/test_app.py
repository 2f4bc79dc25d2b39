import pytest

from dev.server.app import create_dev_app
from parapet.models import db
from parapet.push import PushMessage
from tests.support.message_logs import PushLog


@pytest.fixture
def dev_app(settings, tmp_path, monkeypatch):
    monkeypatch.setenv("DEV_DATA_DIRECTORY", str(tmp_path))
    app = create_dev_app(settings)
    yield app
    with app.app_context():
        db.engine.dispose()


def test_mailbox_shows_a_code_that_signs_in(dev_app, inspector):
    client = dev_app.test_client()
    client.post("/auth/code", json={"email": inspector.email})

    [message] = client.get("/dev/mailbox.json", query_string={"to": inspector.email}).json[
        "messages"
    ]

    assert message["subject"] in client.get("/dev/mailbox").text
    credentials = {"email": inspector.email, "code": message["subject"][:6]}
    assert client.post("/auth/verify", json=credentials).status_code == 200


def test_push_log_lists_what_another_process_sent_to_a_token(dev_app, tmp_path):
    worker_log = PushLog(tmp_path / "push-log.jsonl")
    for token in ("first", "second"):
        worker_log.send("ios", token, PushMessage("id", f"For {token}", "Body", "parapet://r/1"))

    messages = dev_app.test_client().get("/dev/push-log.json?token=second").json["messages"]

    assert [message["title"] for message in messages] == ["For second"]


def test_preview_origin_can_read_the_etag(dev_app):
    response = dev_app.test_client().get("/health", headers={"Origin": "http://localhost:8082"})

    assert "ETag" in response.headers["Access-Control-Expose-Headers"]


def test_unreachable_database_is_reported_in_one_line_without_its_password(dev_app, tmp_path):
    dev_app.config["DATABASE_URL"] = f"postgresql://dana:hunter2@/parapet?host={tmp_path}"

    with dev_app.app_context():
        result = dev_app.test_cli_runner().invoke(args=["prepare-database"])

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert "DATABASE_URL" in line and "hunter2" not in line
