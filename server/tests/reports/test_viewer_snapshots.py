import pytest

from parapet.errors import NotFoundError
from parapet.services.reports.report_view import get_report_view
from parapet.services.reports.submissions import reopen_report
from parapet.services.sync.serialization import serialize_photo
from tests.support.assertions import assert_error, get_ids
from tests.support.factories import (
    create_id,
    create_photo,
    create_report,
    create_voice_note,
    sign_in,
    update_report,
)


@pytest.fixture
def photo(project, inspector):
    return create_photo(inspector, project, caption="Published caption")


@pytest.fixture
def added_photo(project, inspector):
    return create_photo(inspector, project, caption="Unpublished photo")


@pytest.fixture
def report(project, inspector, photo):
    return create_report(
        inspector, project, is_submitted=True, summary="Published summary", photoIds=[str(photo.id)]
    )


@pytest.fixture
def revised_report(report, admin, inspector, photo, added_photo):
    reopen_report(admin, report.id)
    sign_in(inspector).push(photo=serialize_photo(photo) | {"caption": "Unpublished caption"})
    photo_ids = [str(photo.id), str(added_photo.id)]
    return update_report(report, summary="Unpublished summary", photoIds=photo_ids)


def test_viewer_receives_no_draft_and_none_of_its_media(project, inspector, viewer, photo):
    voice_note = create_voice_note(inspector, project)
    draft = create_report(
        inspector, project, photoIds=[str(photo.id)], voiceNoteIds=[str(voice_note.id)]
    )
    client = sign_in(viewer)

    page = client.pull(project).json

    assert page["inspections"] == page["photos"] == page["voiceNotes"] == page["authors"] == []
    for path in (f"/reports/{draft.id}", f"/media/{photo.id}", f"/media/{voice_note.id}"):
        assert_error(client.get(path), 404, "not_found")


def test_parent_id_does_not_publish_a_photo(project, inspector, viewer, report):
    photo = create_photo(inspector, project, parentType="inspection", parentId=str(report.id))

    assert_error(sign_in(viewer).get(f"/media/{photo.id}"), 404, "not_found")


def test_submission_delivers_media_older_than_viewer_cursor(project, inspector, viewer, photo):
    voice_note = create_voice_note(inspector, project)
    media_ids = {"photoIds": [str(photo.id)], "voiceNoteIds": [str(voice_note.id)]}
    cursor = sign_in(viewer).pull(project).json["cursor"]

    create_report(inspector, project, "daily_report", is_submitted=True, **media_ids)

    page = sign_in(viewer).pull(project, cursor).json
    assert get_ids(page["photos"] + page["voiceNotes"]) == [str(photo.id), str(voice_note.id)]


def test_photo_arriving_after_submission_reaches_viewer_with_the_lock(project, inspector, viewer):
    photo_id = create_id()
    create_report(inspector, project, is_submitted=True, photoIds=[photo_id])
    client = sign_in(viewer)
    cursor = client.pull(project).json["cursor"]

    create_photo(inspector, project, id=photo_id)

    page = client.pull(project, cursor).json
    assert (page["inspections"][0]["state"], page["photos"][0]["lat"]) == ("locked", 41.8781)
    assert client.get(f"/media/{photo_id}").status_code == 200


def test_link_opens_last_snapshot_while_report_is_revised(viewer, revised_report):
    response = sign_in(viewer).get(f"/reports/{revised_report.id}")

    view = response.json
    assert (view["snapshotNumber"], view["isBeingRevised"]) == (1, True)
    assert (view["inspection"]["state"], view["inspection"]["summary"]) == (
        "locked",
        "Published summary",
    )
    assert "Unpublished" not in response.text


def test_viewer_pulls_last_snapshot_while_report_is_revised(project, viewer, revised_report):
    response = sign_in(viewer).pull(project)

    assert response.json["inspections"][0]["isBeingRevised"] is True
    assert [photo["caption"] for photo in response.json["photos"]] == ["Published caption"]
    assert "Unpublished" not in response.text


def test_viewer_cannot_download_photo_added_during_revision(viewer, revised_report, added_photo):
    assert_error(sign_in(viewer).get(f"/media/{added_photo.id}"), 404, "not_found")


def test_viewer_stamped_copy_has_no_markup_drawn_during_revision(
    inspector, admin, viewer, report, photo
):
    path = f"/media/{photo.id}?size=stamped"
    published_image = sign_in(viewer).get(path).data
    markup = [{"type": "circle", "color": "#FF0000", "points": [[0.1, 0.1], [0.6, 0.6]]}]
    reopen_report(admin, report.id)

    sign_in(inspector).push(photo=serialize_photo(photo) | {"markup": markup})

    assert sign_in(viewer).get(path).data == published_image
    assert sign_in(inspector).get(path).data != published_image


def test_field_user_reads_the_revision_in_progress(foreman, revised_report):
    view = sign_in(foreman).get(f"/reports/{revised_report.id}").json

    assert view["inspection"]["summary"] == "Unpublished summary"


def test_prefer_snapshot_gives_field_user_the_published_version(foreman, revised_report):
    view = get_report_view(foreman, revised_report.id, prefer_snapshot=True)

    assert view["inspection"]["summary"] == "Published summary"


def test_resubmission_publishes_the_revision(project, viewer, revised_report):
    cursor = sign_in(viewer).pull(project).json["cursor"]

    update_report(revised_report, state="submitted")

    page = sign_in(viewer).pull(project, cursor).json
    assert page["inspections"][0]["snapshotNumber"] == 2
    assert {photo["caption"] for photo in page["photos"]} == {
        "Unpublished caption",
        "Unpublished photo",
    }


def test_photo_dropped_by_resubmission_is_withdrawn_from_viewer(
    project, viewer, revised_report, photo
):
    update_report(revised_report, state="submitted", photoIds=[])
    client = sign_in(viewer)

    assert client.pull(project).json["photos"] == []
    assert_error(client.get(f"/media/{photo.id}"), 404, "not_found")


def test_synced_viewer_receives_a_tombstone_for_a_dropped_photo(
    project, viewer, revised_report, photo
):
    cursor = sign_in(viewer).pull(project).json["cursor"]

    update_report(revised_report, state="submitted", photoIds=[])

    [tombstone] = sign_in(viewer).pull(project, cursor).json["photos"]
    assert tombstone["id"] == str(photo.id) and tombstone["deletedAt"] is not None
    assert (tombstone["caption"], tombstone["lat"], tombstone["takenAt"]) == ("", None, None)


def test_dropped_photo_stays_published_by_another_report(
    project, inspector, viewer, revised_report, photo
):
    create_report(inspector, project, is_submitted=True, photoIds=[str(photo.id)])
    cursor = sign_in(viewer).pull(project).json["cursor"]

    update_report(revised_report, state="submitted", photoIds=[])

    assert sign_in(viewer).pull(project, cursor).json["photos"] == [serialize_photo(photo)]


def test_viewer_receives_no_tombstone_for_a_photo_that_was_never_published(
    project, inspector, viewer, report
):
    cursor = sign_in(viewer).pull(project).json["cursor"]

    create_photo(inspector, project)

    assert sign_in(viewer).pull(project, cursor).json["photos"] == []


def test_earlier_snapshot_stays_unchanged(admin, revised_report):
    update_report(revised_report, state="submitted")

    view = get_report_view(admin, revised_report.id, snapshot_number=1)

    assert view["inspection"]["summary"] == "Published summary"
    assert [photo["caption"] for photo in view["photos"]] == ["Published caption"]


@pytest.mark.parametrize("snapshot_number", [0, 1, 3])
def test_viewer_reads_only_the_latest_snapshot(viewer, revised_report, snapshot_number):
    update_report(revised_report, state="submitted")

    with pytest.raises(NotFoundError):
        get_report_view(viewer, revised_report.id, snapshot_number)


def test_pulled_report_keeps_its_captions_when_another_report_publishes_new_ones(
    project, inspector, viewer, photo, revised_report
):
    create_report(inspector, project, is_submitted=True, photoIds=[str(photo.id)])

    records = sign_in(viewer).pull(project).json["inspections"]

    captions = [record["photoFields"][str(photo.id)]["caption"] for record in records]
    assert captions == ["Published caption", "Unpublished caption"]
