import pytest

from tests.support.assertions import assert_error, capture_stored_state
from tests.support.factories import build_finding, build_photo, build_report, sign_in
from tests.support.files import build_image

INVALID_VALUES = [
    ("inspection.id", "42"),
    ("inspection.projectId", None),
    ("inspection.rev", -1),
    ("inspection.rev", 2**31),
    ("inspection.rev", "0"),
    ("inspection.rev", False),
    ("inspection.state", "locked"),
    ("inspection.state", "final"),
    ("inspection.startedAt", "yesterday"),
    ("inspection.startedAt", "2026-05-04T14:00:00"),
    ("inspection.startedAt", "0001-01-01T00:00:00+23:00"),
    ("inspection.startedAt", 1777903200),
    ("inspection.summary", "a\x00b"),
    ("inspection.summary", "\ud83c"),
    ("inspection.summary", ["text"]),
    ("inspection.findings", {}),
    ("inspection.findings", [build_finding()] * 2),
    ("inspection.findings.0", "finding"),
    ("inspection.findings.0", None),
    ("inspection.findings.0.note", "x" * 2001),
    ("inspection.findings.0.severity", "urgent"),
    ("inspection.findings.0.category", ["seam"]),
    ("inspection.findings.0.defectType", "meteorite"),
    ("inspection.findings.0.qty", float("nan")),
    ("dailyReport.date", "2026-02-30"),
    ("dailyReport.crew.0.headcount", -1),
    ("dailyReport.crew.0.headcount", 201),
    ("dailyReport.crew.0.headcount", 2.5),
    ("dailyReport.crew.0.hours", -0.5),
    ("dailyReport.crew.0.hours", 24.5),
    ("dailyReport.weather.tempC", 71),
    ("dailyReport.weather.windKph", -1),
    ("dailyReport.weather.precip", "yes"),
    ("takeoff.state", "submitted"),
    ("takeoff.items.0.qty", 0),
    ("takeoff.items.0.qty", -3),
    ("takeoff.items.0.qty", float("inf")),
    ("takeoff.items.0.qty", 10**400),
    ("takeoff.items.0.unit", "ft"),
    ("takeoff.items.0.wastePercent", 101),
    ("photo.lat", 90.1),
    ("photo.lat", None),
    ("photo.lng", -180.1),
    ("photo.accuracyM", -1),
    ("photo.headingDeg", 361),
    ("photo.planLat", 41.8),
    ("photo.markup.0.color", "red"),
    ("photo.markup.0.points", [[0, 0]]),
    ("photo.markup.0.points.0", [0.5]),
    ("photo.markup.0.points.0.0", 1.5),
]
BOUNDARY_VALUES = [
    ("inspection.findings.0.note", "🏗" * 2000),
    ("inspection.summary", None),
    ("dailyReport.crew.0.headcount", 0),
    ("dailyReport.crew.0.headcount", 200),
    ("dailyReport.crew.0.hours", 0),
    ("dailyReport.crew.0.hours", 24),
    ("takeoff.items.0.qty", 0.001),
    ("photo.lat", -90),
    ("photo.lng", 180),
]


def build_mutation(project, path, value):
    """Return a valid mutation in which the dotted path has been set to value."""
    arrow = {"type": "arrow", "color": "#FFCC00", "points": [[0, 0], [1, 1]]}
    records = {
        "inspection": build_report(project, findings=[build_finding()]),
        "dailyReport": build_report(project, "daily_report", weather={}),
        "takeoff": build_report(project, "takeoff"),
        "photo": build_photo(project, markup=[arrow]),
    }
    keys = [int(key) if key.isdigit() else key for key in path.split(".")]
    parent = records
    for key in keys[:-1]:
        parent = parent[key]
    parent[keys[-1]] = value
    return {keys[0]: records[keys[0]]}


def get_case_ids(cases):
    return [f"{index}-{case[0]}" for index, case in enumerate(cases)]


@pytest.mark.parametrize(("path", "value"), INVALID_VALUES, ids=get_case_ids(INVALID_VALUES))
def test_invalid_value_is_named_and_stores_nothing(project, inspector, path, value):
    client = sign_in(inspector)
    initial_state = capture_stored_state()

    response = client.push(**build_mutation(project, path, value))

    assert_error(response, 422, "validation_failed")
    assert list(response.json["error"]["fields"]) == [path]
    assert capture_stored_state() == initial_state


@pytest.mark.parametrize(("path", "value"), BOUNDARY_VALUES, ids=get_case_ids(BOUNDARY_VALUES))
def test_boundary_value_is_accepted(project, inspector, path, value):
    assert sign_in(inspector).push(**build_mutation(project, path, value)).status_code == 200


def test_error_message_names_field_range_and_value(project, inspector):
    response = sign_in(inspector).push(
        **build_mutation(project, "dailyReport.crew.0.headcount", 240)
    )

    assert (
        response.json["error"]["message"]
        == "dailyReport.crew.0.headcount must be between 0 and 200, got 240"
    )


@pytest.mark.parametrize(
    "content",
    [b'{"mutationId": ', b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=["truncated", "not-utf-8", "deeply-nested", "huge-integer"],
)
def test_malformed_json_gets_400(inspector, content):
    response = sign_in(inspector).post("/sync", data=content, content_type="application/json")

    assert_error(response, 400, "malformed_json")


@pytest.mark.parametrize("content", ["", "null", "[]", '"text"', "7"])
def test_body_that_is_no_mutation_gets_422(inspector, content):
    response = sign_in(inspector).post("/sync", data=content, content_type="application/json")

    assert_error(response, 422, "validation_failed")


@pytest.mark.parametrize("record_keys", [[], ["inspection", "takeoff"]])
def test_mutation_needs_exactly_one_record(project, inspector, record_keys):
    response = sign_in(inspector).push(**{key: build_report(project, key) for key in record_keys})

    assert "exactly one record" in response.json["error"]["message"]


def test_deleted_report_cannot_be_submitted(project, inspector):
    record = build_report(project, state="submitted", deletedAt="2026-05-04T15:00:00Z")

    assert list(sign_in(inspector).push(inspection=record).json["error"]["fields"]) == [
        "inspection.deletedAt"
    ]


@pytest.mark.parametrize("since", ["-1", "1.5", "abc", "NaN", "9" * 30, "\x00"])
def test_invalid_cursor_is_named(project, inspector, since):
    assert list(sign_in(inspector).pull(project, since).json["error"]["fields"]) == ["since"]


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("id", None),
        ("id", "../../photo"),
        ("projectId", None),
        ("parentType", "roof"),
        ("parentId", None),
        ("mediaType", "video"),
        ("lat", "NaN"),
        ("lat", "1e999"),
        ("lng", "181"),
        ("takenAt", "0000:00:00 00:00:00"),
        ("isLocationMocked", "maybe"),
    ],
)
def test_invalid_upload_field_is_named_and_stores_nothing(project, inspector, key, value):
    client = sign_in(inspector)
    initial_state = capture_stored_state()

    response = client.upload(build_photo(project, **{key: value}), build_image())

    assert list(response.json["error"]["fields"]) == [key]
    assert capture_stored_state() == initial_state


@pytest.mark.parametrize("extra_fields", [{}, {"file": "text"}])
def test_upload_without_file_is_refused(project, inspector, extra_fields):
    response = sign_in(inspector).post("/media", data=build_photo(project, **extra_fields))

    assert list(response.json["error"]["fields"]) == ["file"]


def test_malformed_path_id_gets_error_body(inspector):
    assert_error(sign_in(inspector).get("/reports/42"), 404, "not_found")


def test_wrong_method_gets_error_body(client):
    response = client.delete("/sync")

    assert_error(response, 405, "method_not_allowed")
    assert "POST" in response.headers["Allow"]
