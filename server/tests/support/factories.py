"""build_* returns a record to send. create_* stores something and returns its model."""

from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import func, select

from parapet.jobs.queue import run_next_job
from parapet.models import Comment, Media, Org, Project, Report, Roof, User, db
from parapet.report_types import REPORT_TYPES
from parapet.services.accounts.credits import grant_credits
from parapet.services.accounts.passwords import hash_password
from parapet.services.accounts.sessions import create_session, encode_token
from parapet.services.sync.serialization import serialize_report
from tests.support.files import build_image, build_recording


def create_id():
    return str(uuid4())


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_org(credit_balance=0, **fields):
    org = save_row(Org(**{"name": "Summit Roofing", **fields}))
    if credit_balance:
        grant_credits(org.id, credit_balance)
        db.session.commit()
    return org


def create_user(org, role="inspector", password=None, **fields):
    defaults = {
        "email": f"{role}-{uuid4().hex[:8]}@example.com",
        "name": f"Test {role.title()}",
        "email_verified": True,
        "password_hash": hash_password(password) if password else None,
    }
    return save_row(User(org_id=org.id, role=role, **defaults | fields))


def create_project(org, members=(), **fields):
    defaults = {
        "name": "Lakeside Warehouse",
        "site_address_label": "100 Dock Road, Chicago",
        "lat": 41.878,
        "lng": -87.629,
        "time_zone": "America/Chicago",
    }
    return save_row(Project(org_id=org.id, members=list(members), **defaults | fields))


def create_member(project, role="inspector", **fields):
    user = create_user(project.org, role, **fields)
    project.members.append(user)
    db.session.commit()
    return user


def create_auth_headers(user):
    return {"Authorization": f"Bearer {encode_token(create_session(user))}"}


def sign_in(user):
    """Return an ApiClient that sends a new token of user."""
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = create_auth_headers(user)["Authorization"]
    return client


def create_browser(user=None):
    """Return a client that has the session cookie of user, without going through the forms."""
    browser = current_app.test_client()
    if user:
        auth_token_id = create_session(user).id
        with browser.session_transaction() as session:
            session["_user_id"] = str(auth_token_id)
    return browser


def build_finding(**fields):
    return {
        "id": create_id(),
        "category": "seam",
        "defectType": "open_seam",
        "severity": "high",
        "note": "Lap is open at the north drain",
        **fields,
    }


def build_repair_item(finding, **fields):
    return {"id": create_id(), "defectId": finding["id"], "outcome": "repaired", **fields}


def build_report(project, report_type="inspection", **fields):
    content = {
        "inspection": {"startedAt": "2026-05-04T14:00:00.000Z", "findings": []},
        "daily_report": {
            "date": "2026-05-04",
            "crew": [{"trade": "Roofer", "headcount": 4, "hours": 8}],
            "workCompleted": "Tore off section A",
        },
        "takeoff": {
            "name": "Main roof",
            "items": [{"kind": "area", "label": "Field", "qty": 9600, "unit": "sq_ft"}],
        },
        "repair_report": {"startedAt": "2026-05-11T14:00:00.000Z", "items": []},
    }[report_type]
    return {
        "id": create_id(),
        "projectId": str(project.id),
        "rev": 0,
        "state": "draft",
        **content,
        **fields,
    }


def build_photo(project, **fields):
    return {
        "id": create_id(),
        "projectId": str(project.id),
        "parentType": "project",
        "parentId": str(project.id),
        "rev": 0,
        "source": "camera",
        "lat": 41.8781,
        "lng": -87.6291,
        "accuracyM": 4.5,
        "takenAt": "2026-05-04T14:05:00.000Z",
        **fields,
    }


def build_section(**fields):
    corners = [(41.8783, -87.6294), (41.8783, -87.6288), (41.8779, -87.6288), (41.8779, -87.6294)]
    outline = [{"lat": lat, "lng": lng} for lat, lng in corners]
    return {"id": create_id(), "name": "Warehouse", "outline": outline, **fields}


def build_background(photo):
    control_points = [
        {"x": 0, "y": 0, "lat": 41.8784, "lng": -87.6295},
        {"x": 1, "y": 1, "lat": 41.8778, "lng": -87.6287},
    ]
    return {"photoId": str(photo.id), "controlPoints": control_points}


def build_roof(project, **fields):
    defaults = {"id": create_id(), "rev": 0, "sections": [build_section()]}
    return {"projectId": str(project.id), **defaults, **fields}


def build_comment(report, **fields):
    return {"id": create_id(), "reportId": str(report.id), "text": "When can you fix it?", **fields}


def create_report(author, project, report_type="inspection", is_submitted=False, **fields):
    """Push a report. fields use the API's keys, as in photoIds=[str(photo.id)]."""
    if is_submitted:
        fields["state"] = REPORT_TYPES[report_type].submitted_state
    record = build_report(project, report_type, **fields)
    return _push_record(author, REPORT_TYPES[report_type].record_key, record, Report)


def create_repair_report(author, project, *items, **fields):
    """Submit a repair report."""
    return create_report(author, project, "repair_report", True, items=list(items), **fields)


def update_report(report, **fields):
    """Push a change to report as its author."""
    record_key = REPORT_TYPES[report.report_type].record_key
    return _push_record(report.author, record_key, serialize_report(report) | fields, Report)


def create_photo(author, project, content=None, is_uploaded=True, **fields):
    """Push a photo's record and upload its file. fields use the API's keys."""
    record = build_photo(project, **fields)
    if is_uploaded:
        _upload_file(author, record, content or build_image())
    return _push_record(author, "photo", record, Media)


def create_roof(author, project, **fields):
    return _push_record(author, "roof", build_roof(project, **fields), Roof)


def create_voice_note(author, project, content=None, **fields):
    record = build_photo(project, mediaType="voice_note", **fields)
    return _upload_file(author, record, content or build_recording())


def create_screenshot(author):
    return _upload_file(author, {"id": create_id(), "mediaType": "screenshot"}, build_image())


def create_comment(author, report, **fields):
    return _push_record(author, "comment", build_comment(report, **fields), Comment)


def run_due_jobs():
    db.session.commit()
    while run_next_job():
        pass


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def _push_record(author, record_key, record, model):
    response = sign_in(author).push(**{record_key: record})
    assert response.status_code == 200, response.json
    return db.session.get_one(model, UUID(record["id"]))


def _upload_file(author, record, content):
    response = sign_in(author).upload(record, content)
    assert response.status_code == 200, response.json
    return db.session.get_one(Media, UUID(record["id"]))
