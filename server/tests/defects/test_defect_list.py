from datetime import UTC, datetime

from parapet.services.projects.project_overviews import REPAIR_PERIOD, get_project_overviews
from parapet.services.reports.submissions import reopen_report
from tests.support.factories import (
    build_finding,
    build_repair_item,
    create_repair_report,
    create_report,
    sign_in,
    update_report,
)

JUNE = "2026-06-01T14:00:00.000Z"


def get_defects(user, project):
    return sign_in(user).get(f"/projects/{project.id}/defects").json["defects"]


def get_listed_count(user):
    return sign_in(user).get("/projects").json["projects"][0]["openHighDefectCount"]


def test_defect_has_its_position_and_history(project, inspector, viewer, inspection, finding):
    create_repair_report(inspector, project, build_repair_item(finding, outcome="temporary"))

    [defect] = get_defects(viewer, project)

    assert (defect["id"], defect["status"]) == (finding["id"], "temporary")
    assert (defect["lat"], defect["lng"]) == (41.8781, -87.6291)
    assert [event["kind"] for event in defect["history"]] == ["found", "temporary"]


def test_drafts_have_no_effect(project, inspector, inspection, finding):
    create_report(inspector, project, findings=[build_finding()])
    create_report(inspector, project, "repair_report", items=[build_repair_item(finding)])

    assert [defect["status"] for defect in get_defects(inspector, project)] == ["open"]


def test_repair_lowers_the_listed_count(project, inspector, viewer, inspection, finding):
    assert get_listed_count(viewer) == 1

    create_repair_report(inspector, project, build_repair_item(finding))

    assert get_listed_count(viewer) == 0


def test_reopened_report_counts_until_it_is_resubmitted(project, inspector, admin, inspection):
    reopen_report(admin, inspection.id)
    update_report(inspection, findings=[])
    assert (get_listed_count(inspector), len(get_defects(inspector, project))) == (1, 1)

    update_report(inspection, state="submitted")

    assert (get_listed_count(inspector), get_defects(inspector, project)) == (0, [])


def test_resubmitting_an_old_inspection_keeps_later_events(
    project, inspector, admin, inspection, finding
):
    later_fields = {"findings": [build_finding(), build_finding()], "startedAt": JUNE}
    create_report(
        inspector, project, is_submitted=True, resolvedDefectIds=[finding["id"]], **later_fields
    )
    reopen_report(admin, inspection.id)

    update_report(inspection, state="submitted")

    assert get_listed_count(inspector) == 2


def test_staff_pull_has_a_reopened_reports_snapshot(project, inspector, admin, inspection, finding):
    reopen_report(admin, inspection.id)
    update_report(inspection, findings=[])

    [record] = sign_in(inspector).pull(project).json["inspections"]

    assert record["findings"] == []
    assert [line["id"] for line in record["lastSnapshot"]["findings"]] == [finding["id"]]


def test_push_cannot_supersede_earlier_findings(project, inspector, inspection):
    fields = {"supersedesEarlierFindings": True, "noIssueCategories": ["seam"], "startedAt": JUNE}

    create_report(inspector, project, is_submitted=True, **fields)

    assert get_listed_count(inspector) == 1


def test_counts_by_severity_and_recent_repairs(project, inspector, viewer, time_machine):
    findings = [build_finding(severity=name) for name in ("high", "high", "high", "medium", "low")]
    create_report(inspector, project, is_submitted=True, findings=findings)
    items = [build_repair_item(findings[0]), build_repair_item(findings[1], recordedAt=JUNE)]
    create_repair_report(inspector, project, *items)
    time_machine.move_to(datetime(2026, 5, 20, tzinfo=UTC) + REPAIR_PERIOD)

    [overview] = get_project_overviews(viewer)

    assert overview.open_counts == {"high": 1, "medium": 1, "low": 1}
    assert overview.repaired_count == 1


def test_defect_outlives_its_finding_while_a_repair_names_it(
    project, inspector, admin, inspection, finding
):
    create_repair_report(inspector, project, build_repair_item(finding, outcome="temporary"))
    reopen_report(admin, inspection.id)

    update_report(inspection, state="submitted", findings=[])

    [defect] = get_defects(inspector, project)
    assert (defect["status"], defect["severity"]) == ("temporary", "high")
