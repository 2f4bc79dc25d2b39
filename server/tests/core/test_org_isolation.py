"""An admin of a second organisation who knows the first one's IDs."""

import pytest

from parapet.models import db
from tests.support.assertions import assert_error, capture_stored_state
from tests.support.factories import (
    build_comment,
    build_photo,
    build_report,
    create_comment,
    create_id,
    create_org,
    create_photo,
    create_project,
    create_report,
    create_screenshot,
    create_user,
    sign_in,
)
from tests.support.files import build_image


@pytest.fixture
def outsider(app):
    return create_user(create_org(name="Other Roofing"), "admin")


@pytest.fixture
def outsider_project(outsider):
    return create_project(outsider.org)


def test_foreign_record_is_indistinguishable_from_missing_one(project, inspector, outsider):
    photo = create_photo(inspector, project)
    report = create_report(inspector, project, is_submitted=True, photoIds=[str(photo.id)])
    client = sign_in(outsider)

    for template, row in [
        ("/sync?projectId={}", project),
        ("/reports/{}", report),
        ("/reports/{}/pdf", report),
        ("/media/{}", photo),
        ("/media/{}", create_screenshot(inspector)),
    ]:
        response = client.get(template.format(row.id))
        assert_error(response, 404, "not_found")
        assert response.data == client.get(template.format(create_id())).data


def test_foreign_id_under_own_project_neither_reads_nor_overwrites(
    project, inspector, outsider, outsider_project
):
    report = create_report(inspector, project, is_submitted=True)
    photo = build_photo(outsider_project, id=str(create_photo(inspector, project).id))
    own_report = create_report(outsider, outsider_project)
    comment = build_comment(own_report, id=str(create_comment(inspector, report).id), text="Other")
    client = sign_in(outsider)
    initial_state = capture_stored_state()

    responses = [
        client.push(inspection=build_report(outsider_project, id=str(report.id))),
        client.push(photo=photo),
        client.push(comment=comment),
        client.upload(photo, build_image()),
        client.upload(photo | {"mediaType": "screenshot"}, build_image()),
    ]

    assert [(response.status_code, list(response.json)) for response in responses] == [
        (404, ["error"])
    ] * 5
    assert capture_stored_state() == initial_state


def test_referencing_foreign_photo_neither_reveals_nor_freezes_it(
    project, inspector, outsider, outsider_project
):
    photo_id = str(create_photo(inspector, project).id)

    report = create_report(outsider, outsider_project, is_submitted=True, photoIds=[photo_id])

    assert sign_in(outsider).get(f"/reports/{report.id}").json["photos"] == []
    assert sign_in(outsider).get(f"/media/{photo_id}").status_code == 404
    deletion = build_photo(project, id=photo_id, rev=1, deletedAt="2026-05-04T15:00:00.000Z")
    assert sign_in(inspector).push(photo=deletion).json["photo"]["deletedAt"] is not None


def test_membership_row_does_not_cross_organisations(project, outsider):
    outsider.role = "inspector"
    project.members.append(outsider)
    db.session.commit()

    assert sign_in(outsider).get("/projects").json == {"projects": []}
