"""The app's tests read the same table of cases."""

import pytest

from parapet.report_types import REPORT_TYPES
from tests.support.cases import load_case_table
from tests.support.factories import build_report, sign_in

CASES = load_case_table("value-ranges")["cases"]


def list_values(outcome):
    return [(case["reportType"], case["path"], value) for case in CASES for value in case[outcome]]


def push_value(author, project, report_type, path, value):
    container_name, *line_index, field_name = path.split(".")
    fields = {"kind": "area", "unit": "sq_ft", field_name: value}
    report = build_report(
        project, report_type, **{container_name: [fields] if line_index else fields}
    )
    return sign_in(author).push(**{REPORT_TYPES[report_type].record_key: report})


@pytest.mark.parametrize(("report_type", "path", "value"), list_values("accepted"))
def test_value_in_range_is_accepted(foreman, project, report_type, path, value):
    assert push_value(foreman, project, report_type, path, value).status_code == 200


@pytest.mark.parametrize(("report_type", "path", "value"), list_values("rejected"))
def test_value_out_of_range_is_rejected_by_name(foreman, project, report_type, path, value):
    response = push_value(foreman, project, report_type, path, value)

    assert list(response.json["error"]["fields"]) == [
        f"{REPORT_TYPES[report_type].record_key}.{path}"
    ]
