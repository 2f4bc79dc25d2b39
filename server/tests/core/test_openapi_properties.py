"""Generates requests from openapi.json. EXAMPLE_COUNT sets how many per operation and kind."""

import json
import os
from urllib.parse import quote, urlencode

import hypothesis
import pytest
from hypothesis import strategies
from jsonschema import Draft202012Validator

from parapet.openapi import DOCUMENT_PATH, build_openapi_document
from parapet.report_types import REPORT_TYPES
from parapet.schemas.base import convert_to_camel_case
from tests.support.factories import create_id, create_org, sign_in
from tests.support.files import build_image
from tests.support.json_strategies import SchemaStrategies, corrupt_one_value
from tests.support.route_cases import API_CASES
from tests.support.scenario import PASSWORD, Scenario

DOCUMENT = json.loads(DOCUMENT_PATH.read_text())
OPERATIONS = {
    operation["operationId"]: operation | {"method": method.upper(), "path": path}
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
# Closed, so that a reply fails validation if it has a key that is not documented.
CLOSED_COMPONENTS = {
    "schemas": {
        name: schema | {"additionalProperties": False}
        for name, schema in DOCUMENT["components"]["schemas"].items()
    }
}
EXAMPLE_COUNT = int(os.environ.get("EXAMPLE_COUNT", "15"))


@pytest.fixture
def org(app):
    return create_org(credit_balance=1000)


@pytest.fixture
def scenario(project, inspector, admin):
    return Scenario(project, inspector, admin)


def check_property(strategy, check_example, example_count=EXAMPLE_COUNT):
    @hypothesis.settings(
        max_examples=example_count,
        derandomize=True,
        deadline=None,
        phases=[
            hypothesis.Phase.generate
        ],  # Examples share a database, so they cannot be replayed.
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategy)
    def run_example(example):
        check_example(example)

    run_example()


def assert_documented_reply(operation, response):
    assert response.status_code < 500, response.text
    responses, status = operation["responses"], str(response.status_code)
    assert status in responses or response.status_code >= 400
    content = responses.get(status, responses["default"]).get("content")
    if content is None:
        assert response.data == b""
    elif response.is_json:
        schema = content["application/json"]["schema"] | {"components": CLOSED_COMPONENTS}
        Draft202012Validator(schema, format_checker=Draft202012Validator.FORMAT_CHECKER).validate(
            response.json
        )
    else:
        assert content.keys() & {response.mimetype, response.mimetype.split("/")[0] + "/*"}


def build_request_strategy(operation, scenario):
    photo_id = str(scenario.photo.id)
    schemas = SchemaStrategies(
        DOCUMENT,
        {
            "projectId": [str(scenario.project.id)],
            "reportId": [str(scenario.report.id)],
            "inspectionId": [str(scenario.draft.id)],
            "photoIds": [[photo_id], [], [photo_id, photo_id], [create_id()]],
            "email": [scenario.password_holder.email],
            "password": [PASSWORD],
            "rev": [0, 1],
            "since": [0, 1, 1000],
            "snapshot": [None, 1, 2],
        },
    )
    rows_by_collection = {
        "projects": [scenario.project],
        "reports": [scenario.report, scenario.draft, scenario.takeoff],
        "takeoffs": [scenario.takeoff, scenario.report],
        "media": [scenario.photo, scenario.voice_note, scenario.screenshot],
        "voice": [scenario.voice_note, scenario.photo],
        "analysis": [scenario.quote],
    }
    parts = {}
    for parameter in operation["parameters"]:
        if parameter["in"] == "path":
            rows = rows_by_collection[operation["path"].split("/")[1]]
            parts["id"] = strategies.sampled_from([str(row.id) for row in rows])
        elif parameter["in"] == "query":
            parts[parameter["name"]] = schemas.build_strategy(
                parameter["schema"], parameter["name"]
            )
    contents = operation.get("requestBody", {}).get("content", {})
    bodies = [schemas.build_strategy(content["schema"]) for content in contents.values()]
    return strategies.fixed_dictionaries(
        parts | {"body": bodies[0] if bodies else strategies.none()}
    )


def convert_to_string(value):
    return "" if value is None else str(value).encode(errors="replace").decode()


def send_generated_request(user, operation, request):
    strings = {key: convert_to_string(value) for key, value in request.items() if key != "body"}
    path = operation["path"].format(id=quote(strings.pop("id", "").replace("/", "") or "-"))
    body = request["body"]
    if operation["method"] == "POST" and path.startswith("/media"):
        form_items = body.items() if isinstance(body, dict) else ()
        body = {key: convert_to_string(value) for key, value in form_items if key.isalnum()}
    return sign_in(user).send_request(
        operation["method"], f"{path}?{urlencode(strings)}".rstrip("?"), body
    )


def test_openapi_file_is_current(app):
    assert build_openapi_document(app) == DOCUMENT


@pytest.mark.parametrize("case", API_CASES, ids=lambda case: case.name)
def test_successful_reply_matches_its_schema(app, scenario, case):
    operation = OPERATIONS[convert_to_camel_case(case.match_endpoint(app).split(".")[1])]

    response = sign_in(scenario.user).send_request(
        case.method, case.build_path(scenario), case.build_body(scenario)
    )

    assert response.status_code < 300
    assert_documented_reply(operation, response)


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_valid_and_invalid_requests_get_documented_replies(scenario, operation_id):
    operation = OPERATIONS[operation_id]
    valid_requests = build_request_strategy(operation, scenario)
    example_count = EXAMPLE_COUNT * (10 if operation_id == "pushRecord" else 1)

    def check_request(request):
        assert_documented_reply(
            operation, send_generated_request(scenario.user, operation, request)
        )

    check_property(valid_requests, check_request, example_count)
    check_property(valid_requests.flatmap(corrupt_one_value), check_request, example_count)


@pytest.mark.parametrize("report_type", REPORT_TYPES)
def test_any_accepted_report_can_be_read_in_every_format(project, inspector, report_type):
    record_key = REPORT_TYPES[report_type].record_key
    schemas = SchemaStrategies(
        DOCUMENT,
        {
            "projectId": [str(project.id)],
            "rev": [0],
            "deletedAt": [None],
            "state": ["draft"],
            "kind": ["area"],
            "unit": ["sq_ft", "sq_m"],
            "type": ["arrow", "circle", "freehand"],
            "points": [[[0, 0], [1, 1]], [[1, 0.5], [1, 0.5]]],
            **{key: [41.878, 90, -90] for key in ("lat", "planLat")},
            **{key: [-87.629, 180, -180] for key in ("lng", "planLng")},
        },
    )
    component_name = type(REPORT_TYPES[report_type].schema).__name__.replace("Schema", "Input")
    client = sign_in(inspector)

    def check_report(records):
        photo, report = (record | {"id": create_id()} for record in records)
        hypothesis.assume(client.push(photo=photo).status_code == 200)
        hypothesis.assume(
            client.push(**{record_key: report | {"photoIds": [photo["id"]]}}).status_code == 200
        )
        client.upload(photo, build_image((160, 120)))
        paths = [f"/reports/{report['id']}{suffix}" for suffix in ("", "/pdf", "/photos.zip")]
        paths.append(f"/media/{photo['id']}?size=stamped")
        if report_type == "takeoff":
            paths += [f"/takeoffs/{report['id']}/export?format={name}" for name in ("csv", "xlsx")]
        assert {path: client.get(path).status_code for path in paths} == dict.fromkeys(paths, 200)

    check_property(
        strategies.tuples(*map(schemas.build_component_strategy, ("PhotoInput", component_name))),
        check_report,
    )
    assert_documented_reply(OPERATIONS["pullRecords"], client.pull(project))
