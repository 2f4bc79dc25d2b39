from datetime import UTC, datetime

import time_machine
from sqlalchemy import func, select

from dev.server.seed import seed_database
from parapet.models import Media, Org, Report, db
from tests.support.factories import count_rows

# Ten minutes after midnight in Chicago, when today's visit cannot have happened yet.
NOW = datetime(2027, 3, 15, 5, 10, tzinfo=UTC)


@time_machine.travel(NOW, tick=False)
def test_seed_gives_test_login_projects_with_past_work_only(client):
    seed_database()

    credentials = {"email": "inspector@example.com", "password": "parapet-dev"}
    token = client.post("/auth/verify", json=credentials).json["token"]
    projects = client.get("/projects", headers={"Authorization": f"Bearer {token}"}).json[
        "projects"
    ]
    assert len(projects) == 4
    assert db.session.scalar(select(func.max(Media.taken_at))) < NOW
    assert db.session.scalar(select(func.max(Report.report_date))).isoformat() == "2027-03-14"


def test_seed_leaves_existing_data_alone(org):
    seed_database()

    assert count_rows(Org) == 1
