import pytest

from tests.support.assertions import get_ids
from tests.support.factories import (
    build_finding,
    create_comment,
    create_member,
    create_photo,
    create_project,
    create_report,
    create_voice_note,
    sign_in,
)
from tests.support.query_counts import count_report_queries


def test_one_request_returns_everything_the_report_shows(project, inspector, foreman, viewer):
    overview, close_up = create_photo(foreman, project), create_photo(inspector, project)
    create_photo(inspector, project)
    voice_note = create_voice_note(inspector, project)
    finding = build_finding(photoIds=[str(close_up.id)], voiceNoteIds=[str(voice_note.id)])
    report = create_report(
        inspector, project, is_submitted=True, findings=[finding], photoIds=[str(overview.id)]
    )
    comment = create_comment(viewer, report)

    view = sign_in(viewer).get(f"/reports/{report.id}").json

    assert (view["reportType"], view["project"]["name"]) == ("inspection", project.name)
    assert get_ids(view["inspection"]["findings"]) == [finding["id"]]
    assert get_ids(view["photos"]) == [str(close_up.id), str(overview.id)]
    assert get_ids(view["voiceNotes"] + view["comments"]) == [str(voice_note.id), str(comment.id)]
    assert set(get_ids(view["authors"])) == {str(user.id) for user in (inspector, foreman, viewer)}


@pytest.mark.parametrize("role", ["inspector", "viewer"])
def test_query_count_is_equal_for_5_and_500_photos(project, role):
    reader = create_member(project, role)

    assert count_report_queries(reader, project, 5) == count_report_queries(reader, project, 500)


def test_photo_of_another_project_is_not_resolved(org, project, inspector, viewer):
    other_project = create_project(org, [inspector, viewer])
    photo = create_photo(inspector, other_project)
    report = create_report(inspector, project, is_submitted=True, photoIds=[str(photo.id)])
    client = sign_in(viewer)

    assert client.get(f"/reports/{report.id}").json["photos"] == []
    assert client.pull(other_project).json["photos"] == []
    assert client.get(f"/media/{photo.id}").status_code == 404


def test_upper_case_id_opens_the_report(project, inspector):
    report = create_report(inspector, project)

    assert sign_in(inspector).get(f"/reports/{str(report.id).upper()}").status_code == 200
