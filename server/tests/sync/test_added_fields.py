"""Adds fields to the schemas, as a later release would, after records were stored without them."""

from dataclasses import replace
from uuid import uuid4

import pytest
from marshmallow import ValidationError, fields

from parapet.openapi import SchemaConverter
from parapet.report_types import REPORT_TYPES
from parapet.schemas.base import mark_added_in
from parapet.schemas.fields import BoundedList, Choice, MediaId, Number, OptionalText
from parapet.schemas.media import EditablePhotoFieldsSchema, PhotoSchema
from parapet.schemas.reports import (
    DailyReportSchema,
    FindingSchema,
    InspectionSchema,
    WeatherSchema,
)
from parapet.services.reports.submissions import reopen_report
from parapet.services.sync import serialization
from parapet.services.sync.push import push_mutation
from tests.support.assertions import get_ids
from tests.support.factories import (
    build_finding,
    build_photo,
    build_report,
    create_photo,
    create_report,
    sign_in,
)


class NextFindingSchema(FindingSchema):
    outlook = mark_added_in("9.0", Choice(["unchanged", "worse"], load_default="unchanged"))


class NextInspectionSchema(InspectionSchema):
    adjuster_name = mark_added_in("9.0", OptionalText(100))
    cover_photo_id = mark_added_in("9.0", MediaId(load_default=None))
    findings = BoundedList(fields.Nested(NextFindingSchema), 10)
    repairs = mark_added_in("9.0", BoundedList(fields.Nested(NextFindingSchema), 10))


class NextWeatherSchema(WeatherSchema):
    humidity = mark_added_in("9.0", Number(0, 100, load_default=None))


class NextDailyReportSchema(DailyReportSchema):
    weather = fields.Nested(NextWeatherSchema, load_default=lambda: NextWeatherSchema().load({}))


class NextPhotoSchema(PhotoSchema):
    """A photo field needs a column, so an existing one stands in for an added one."""

    caption = mark_added_in("9.0", OptionalText(100))


class NextEditablePhotoFieldsSchema(EditablePhotoFieldsSchema):
    rotation_deg = mark_added_in("9.0", Number(0, 270, load_default=0))


SCHEMAS_BY_RECORD_KEY = {
    "inspection": NextInspectionSchema(),
    "dailyReport": NextDailyReportSchema(),
    "photo": NextPhotoSchema(),
}


@pytest.fixture
def add_fields(monkeypatch):
    def replace_schemas():
        for name in ("inspection", "daily_report"):
            schema = SCHEMAS_BY_RECORD_KEY[REPORT_TYPES[name].record_key]
            monkeypatch.setitem(REPORT_TYPES, name, replace(REPORT_TYPES[name], schema=schema))

    return replace_schemas


def push_record(user, record_key, record):
    values = SCHEMAS_BY_RECORD_KEY[record_key].load(record)
    return push_mutation(user, uuid4(), record_key, values).record


@pytest.mark.parametrize("reader_name", ["inspector", "viewer"])
def test_stored_report_and_snapshot_read_with_defaults(
    request, project, inspector, add_fields, reader_name
):
    report = create_report(inspector, project, is_submitted=True, findings=[build_finding()])
    client = sign_in(request.getfixturevalue(reader_name))

    add_fields()

    record = client.get(f"/reports/{report.id}").json["inspection"]
    assert (record["adjusterName"], record["coverPhotoId"], record["repairs"]) == ("", None, [])
    assert record["findings"][0]["outlook"] == "unchanged"
    assert client.pull(project).json["inspections"] == [record]


def test_stored_nested_object_reads_with_defaults(project, foreman, add_fields):
    report = create_report(foreman, project, "daily_report")

    add_fields()

    record = sign_in(foreman).get(f"/reports/{report.id}").json["dailyReport"]
    assert record["weather"]["humidity"] is None


def test_snapshot_photo_reads_with_defaults(project, inspector, viewer, monkeypatch):
    photo = create_photo(inspector, project)
    report = create_report(inspector, project, is_submitted=True, photoIds=[str(photo.id)])
    client = sign_in(viewer)

    monkeypatch.setattr(serialization, "_editable_fields_schema", NextEditablePhotoFieldsSchema())

    assert client.get(f"/reports/{report.id}").json["photos"][0]["rotationDeg"] == 0
    assert client.pull(project).json["photos"][0]["rotationDeg"] == 0


def test_report_stored_without_the_fields_can_be_resubmitted(project, inspector, admin, add_fields):
    record = build_report(project, findings=[build_finding()], state="submitted")
    report = create_report(inspector, project, **record)
    add_fields()
    reopen_report(admin, report.id)

    stored = push_record(inspector, "inspection", record | {"rev": report.rev})

    assert (stored["snapshotNumber"], stored["findings"][0]["outlook"]) == (2, "unchanged")


def test_push_keeps_an_omitted_added_key_and_resets_an_omitted_original_key(
    project, inspector, add_fields
):
    add_fields()
    record = build_report(project)
    push_record(inspector, "inspection", record | {"adjusterName": "Acme", "summary": "Leaks"})

    stored = push_record(inspector, "inspection", record | {"rev": 1})

    assert (stored["adjusterName"], stored["summary"]) == ("Acme", "")


def test_push_keeps_omitted_keys_of_lines_matched_by_id(project, inspector, add_fields):
    add_fields()
    record, finding = build_report(project), build_finding()
    push_record(inspector, "inspection", record | {"findings": [finding | {"outlook": "worse"}]})

    edit = {"rev": 1, "findings": [build_finding(), finding]}
    stored = push_record(inspector, "inspection", record | edit)

    assert [line["outlook"] for line in stored["findings"]] == ["unchanged", "worse"]


def test_push_keeps_omitted_keys_of_a_nested_object(project, foreman, add_fields):
    add_fields()
    record = build_report(project, "daily_report")
    push_record(foreman, "dailyReport", record | {"weather": {"humidity": 80}})

    stored = push_record(foreman, "dailyReport", record | {"rev": 1, "weather": {"tempC": 20}})

    assert (stored["weather"]["humidity"], stored["weather"]["tempC"]) == (80, 20)


def test_null_resets_added_keys_to_their_defaults(project, inspector, add_fields):
    add_fields()
    finding = build_finding(outlook="worse")
    record = build_report(project, adjusterName="Acme", findings=[finding], repairs=[finding])
    push_record(inspector, "inspection", record)

    edit = {"adjusterName": None, "findings": [finding | {"outlook": None}], "repairs": None}
    stored = push_record(inspector, "inspection", record | edit | {"rev": 1})

    assert (stored["adjusterName"], stored["repairs"]) == ("", [])
    assert stored["findings"][0]["outlook"] == "unchanged"


@pytest.mark.parametrize(("edit", "expected_caption"), [({}, "Drain"), ({"caption": None}, "")])
def test_photo_push_keeps_an_omitted_key_and_clears_a_null_one(
    project, inspector, edit, expected_caption
):
    record = build_photo(project)
    push_record(inspector, "photo", record | {"caption": "Drain"})

    stored = push_record(inspector, "photo", record | edit | {"rev": 1})

    assert stored["caption"] == expected_caption


def test_media_of_added_fields_and_lines_is_published(project, inspector, viewer, add_fields):
    add_fields()
    cover_id, repair_id = (str(create_photo(inspector, project).id) for _ in range(2))
    repairs = [build_finding(photoIds=[repair_id])]
    record = build_report(project, state="submitted", coverPhotoId=cover_id, repairs=repairs)

    push_record(inspector, "inspection", record)

    view = sign_in(viewer).get(f"/reports/{record['id']}").json
    assert get_ids(view["photos"]) == [repair_id, cover_id]
    assert sign_in(viewer).get(f"/media/{cover_id}").status_code == 200


def test_added_field_is_validated():
    with pytest.raises(ValidationError, match="must be one of unchanged, worse"):
        NextFindingSchema().load(build_finding(outlook="better"))


def test_added_field_requires_a_default():
    with pytest.raises(ValueError, match="must have a load_default"):
        mark_added_in("9.0", MediaId(required=True))


def test_openapi_allows_null_for_an_added_key_in_requests_only():
    field = NextFindingSchema().fields["outlook"]

    assert {"type": "null"} in SchemaConverter(is_request=True).convert_field(field)["anyOf"]
    assert SchemaConverter(is_request=False).convert_field(field)["type"] == "string"
