import gzip
import json
from operator import itemgetter

from parapet.models import Report
from parapet.services.reports import report_edits
from tests.support.assertions import assert_error
from tests.support.factories import (
    build_finding,
    build_photo,
    build_report,
    count_rows,
    create_id,
    create_photo,
    create_report,
    sign_in,
)
from tests.support.route_cases import build_mutation


def push_batch(user, *mutations):
    return sign_in(user).post("/sync/batch", json={"mutations": mutations}).json


def post_compressed(user, content):
    return sign_in(user).post("/sync/batch", data=content, headers={"Content-Encoding": "gzip"})


def get_statuses(reply):
    return [result["status"] for result in reply["results"]]


def test_refused_mutations_do_not_stop_the_others(project, inspector):
    draft = create_report(inspector, project)

    reply = push_batch(
        inspector,
        build_mutation(photo=build_photo(project, lat=200)),
        build_mutation(inspection=build_report(project, id=str(draft.id), rev=7)),
        build_mutation(photo=build_photo(project)),
    )

    assert get_statuses(reply) == [422, 409, 200]
    assert reply["results"][1]["body"]["inspection"]["rev"] == 1


def test_unexpected_error_fails_only_its_mutation(project, inspector, monkeypatch):
    monkeypatch.setattr(report_edits, "submit_report", None)

    reply = push_batch(
        inspector,
        build_mutation(inspection=build_report(project, state="submitted")),
        build_mutation(photo=build_photo(project)),
    )

    assert (get_statuses(reply), count_rows(Report)) == ([500, 200], 0)


def test_viewer_may_not_write_in_a_batch(project, viewer):
    assert get_statuses(push_batch(viewer, build_mutation(photo=build_photo(project)))) == [403]


def test_repeated_batch_gets_the_same_reply(project, inspector):
    mutations = [build_mutation(photo=build_photo(project)) for _ in range(2)]

    assert push_batch(inspector, *mutations) == push_batch(inspector, *mutations)


def test_new_photos_share_a_transaction_and_equal_single_pushes(project, inspector):
    photo = build_photo(project, caption="North drain")
    expected = sign_in(inspector).push(photo=photo).json["photo"]
    copies = [photo | {"id": create_id()} for _ in range(2)]

    reply = push_batch(inspector, *(build_mutation(photo=copy) for copy in copies))

    stored_photos = sign_in(inspector).pull(project, 1).json["photos"]
    returned_photos = [result["body"]["photo"] for result in reply["results"]]
    assert returned_photos == [expected | {"id": copy["id"]} for copy in copies]
    assert sorted(stored_photos, key=itemgetter("id")) == sorted(
        returned_photos, key=itemgetter("id")
    )
    assert project.change_sequence == 2


def test_invalid_or_existing_photo_fails_alone_among_new_ones(project, inspector):
    existing_id = sign_in(inspector).push(photo=build_photo(project)).json["photo"]["id"]

    replies = [
        push_batch(
            inspector,
            build_mutation(photo=build_photo(project)),
            build_mutation(photo=build_photo(project) | fields),
        )
        for fields in ({"lat": 200}, {"id": existing_id})
    ]

    assert [get_statuses(reply) for reply in replies] == [[200, 422], [200, 409]]


def test_viewer_may_not_write_several_photos(project, viewer):
    mutations = [build_mutation(photo=build_photo(project)) for _ in range(2)]

    assert get_statuses(push_batch(viewer, *mutations)) == [403, 403]


def test_lists_that_were_stored_as_sent_are_not_returned(project, inspector):
    client = sign_in(inspector)
    record = client.push(inspection=build_report(project, findings=[build_finding()])).json

    [result] = push_batch(inspector, build_mutation(inspection=record["inspection"]))["results"]

    assert result["unchangedKeys"] == ["findings"]
    assert "findings" not in result["body"]["inspection"]


def test_range_covers_the_batch(project, inspector):
    reply = push_batch(inspector, *(build_mutation(photo=build_photo(project)) for _ in range(3)))

    assert reply["coveredRanges"] == [{"projectId": str(project.id), "start": 0, "end": 1}]


def test_no_range_covers_a_submission_that_changes_other_records(project, inspector):
    photo_ids = [str(create_photo(inspector, project).id)]
    submission = build_report(project, state="submitted", photoIds=photo_ids)

    assert push_batch(inspector, build_mutation(inspection=submission))["coveredRanges"] == []


def test_compressed_batch_is_applied(project, inspector):
    body = json.dumps({"mutations": [build_mutation(photo=build_photo(project))]})

    assert get_statuses(post_compressed(inspector, gzip.compress(body.encode())).json) == [200]


def test_truncated_gzip_is_refused(inspector):
    content = gzip.compress(b'{"mutations": []}')[:-9]

    assert_error(post_compressed(inspector, content), 400, "malformed_json")


def test_size_limit_applies_to_the_decompressed_body(app, inspector):
    content = gzip.compress(b" " * (app.config["MAX_CONTENT_LENGTH"] + 1))

    assert_error(post_compressed(inspector, content), 413, "payload_too_large")
