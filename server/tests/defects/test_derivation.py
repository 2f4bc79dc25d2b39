"""The rules against the table of cases that the app's tests also read."""

import pytest

from parapet.defects.derivation import derive_defects
from parapet.defects.report_defects import copy_report_defects, group_changes
from parapet.report_types import REPORT_TYPES
from parapet.schemas.stored_records import fill_missing_keys
from tests.support.cases import load_case_table

TABLE = load_case_table("defects")
CHANGE_CASES = [case for case in TABLE["copyCases"] if "expectedChanges" in case]


def get_case_name(case):
    return case["name"]


def complete_report(report):
    findings = [TABLE["defaultFinding"] | finding for finding in report.get("findings", [])]
    record = report | {"findings": findings, "authorId": "author"}
    return fill_missing_keys(REPORT_TYPES[report["reportType"]].schema, record)


def copy_defects(case):
    other_reports = [complete_report(report) for report in case["otherReports"]]
    return copy_report_defects(complete_report(case["report"]), other_reports)


def select_expected_keys(defects, expected_defects):
    return [
        {key: defect[key] for key in expected}
        for defect, expected in zip(defects, expected_defects, strict=True)
    ]


@pytest.mark.parametrize("case", TABLE["cases"], ids=get_case_name)
def test_defects(case):
    reports = [complete_report(report) for report in case["reports"]]

    defects = derive_defects(reports)

    summaries = [
        defect | {"history": [event["kind"] for event in defect["history"]]} for defect in defects
    ]
    assert select_expected_keys(summaries, case["expected"]) == case["expected"]
    assert derive_defects(reversed(reports)) == defects


@pytest.mark.parametrize("case", TABLE["copyCases"], ids=get_case_name)
def test_copies(case):
    assert select_expected_keys(copy_defects(case), case["expected"]) == case["expected"]


@pytest.mark.parametrize("case", CHANGE_CASES, ids=get_case_name)
def test_changes(case):
    groups = group_changes(complete_report(case["report"]) | {"defects": copy_defects(case)})

    ids_by_group = {name: [item["id"] for item in items] for name, items in groups.items() if items}
    assert ids_by_group == case["expectedChanges"]
