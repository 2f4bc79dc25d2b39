import csv
import io
from datetime import timedelta

import pytest
from sqlalchemy import insert

from parapet.clock import get_now
from parapet.models import Project, db
from parapet.services.projects.memberships import set_report_types
from tests.support import factories
from tests.support.factories import build_finding, create_browser, create_project, create_report
from tests.support.query_counts import count_queries
from tests.web.support import get_row_titles, get_text, submit_form


def submit_inspection(author, project, severities=(), **fields):
    findings = [build_finding(severity=severity) for severity in severities]
    return create_report(author, project, is_submitted=True, findings=findings, **fields)


@pytest.fixture
def portfolio(org, admin):
    """Three projects, of which Annex has neither an inspection nor a roof."""
    create_project(org, name="Annex", customer_name="Zoë Holdings")
    depot, school = create_project(org, name="Depot"), create_project(org, name="School")
    submit_inspection(admin, depot, ["medium"] * 3, overallCondition="poor")
    submit_inspection(
        admin, school, ["high"], overallCondition="good", startedAt="2026-06-01T14:00:00.000Z"
    )
    factories.create_roof(admin, depot)
    warehouse = factories.build_section()
    wing_outline = [corner | {"lat": corner["lat"] + 0.001} for corner in warehouse["outline"]]
    wing = factories.build_section(name="Wing", outline=wing_outline)
    factories.create_roof(admin, school, sections=[warehouse, wing])


def test_signed_out_browser_returns_to_the_list_after_sign_in(client, viewer, mailer):
    code_path = submit_form(
        client, client.get("/?search=dock").location, email=viewer.email
    ).location

    assert submit_form(client, code_path, code=mailer.get_last_code()).location == "/?search=dock"


def test_row_has_condition_defects_inspection_date_and_area(project, inspector, viewer):
    submit_inspection(inspector, project, ["high", "high", "low"], overallCondition="fair")
    factories.create_roof(inspector, project)

    text = get_text(create_browser(viewer).get("/"))

    assert "Fair 2 high 1 low May 4, 2026" in text
    assert "sq ft" in text


def test_viewer_sees_only_assigned_projects(portfolio, viewer):
    assert get_row_titles(create_browser(viewer).get("/")) == ["Lakeside Warehouse"]


@pytest.mark.parametrize("path", ["/", "/p/{}"])
def test_unshared_inspection_is_neither_shown_nor_denied(project, admin, viewer, path):
    submit_inspection(admin, project, ["high"], overallCondition="poor")
    set_report_types(admin, project, viewer, ["daily_report"])

    text = get_text(create_browser(viewer).get(path.format(project.id)))

    assert "shared" in text
    for unexpected_text in ("Poor", "1 high", "May 4", "No inspection", "6 months 1"):
        assert unexpected_text not in text


def test_draft_is_not_counted(project, inspector):
    create_report(inspector, project, findings=[build_finding()], overallCondition="poor")

    assert "Not rated — No inspection" in get_text(create_browser(inspector).get("/"))


def test_figures_count_repairs_and_overdue_inspections(org, project, admin, console):
    create_project(org, name="Never inspected")
    create_project(org, name="Demolished", status="closed")
    findings = [build_finding(severity="high") for _ in range(3)]
    days = [(get_now() - timedelta(days=count)).isoformat() for count in (20, 10)]
    create_report(admin, project, is_submitted=True, findings=findings, startedAt=days[0])
    items = [factories.build_repair_item(findings[0])]
    create_report(admin, project, "repair_report", True, items=items, startedAt=days[1])

    assert (
        "Roofs 3 Open high-severity defects 2 Repaired in 12 months 1 Not inspected in 6 months 1"
    ) in get_text(console.get("/"))


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", ["School", "Depot", "Annex"]),
        ("sort=unknown&order=up", ["School", "Depot", "Annex"]),
        ("sort=name", ["Annex", "Depot", "School"]),
        ("sort=name&order=desc", ["School", "Depot", "Annex"]),
        ("sort=condition", ["Depot", "School", "Annex"]),
        ("sort=inspection&order=asc", ["Depot", "School", "Annex"]),
        ("sort=area", ["School", "Depot", "Annex"]),
        ("search=zoe", ["Annex"]),
    ],
)
def test_list_is_searched_and_sorted(portfolio, console, query, expected_names):
    assert get_row_titles(console.get(f"/?{query}")) == expected_names


def test_csv_has_every_matching_project_as_text(org, console):
    names = [f"=Unit {number}" for number in range(30)]
    db.session.execute(
        insert(Project), [{"org_id": org.id, "name": name} for name in [*names, "X"]]
    )

    content = console.get("/files/projects.csv?search=unit").data.decode("utf-8-sig")

    rows = csv.DictReader(io.StringIO(content))
    assert [row["Building"] for row in rows] == [f"'{name}" for name in names]


def download_roof_area(browser):
    content = browser.get("/files/projects.csv").data.decode("utf-8-sig")
    [row] = csv.DictReader(io.StringIO(content))
    return row["Roof area (sq ft)"], row["Area is approximate"]


@pytest.mark.parametrize(
    ("outline_sources", "expected_cells"),
    [
        (["measured"], ("23818", "No")),
        (["measured", "walked"], ("23818", "Yes")),  # The two sections cover each other.
        ([], ("", "")),
    ],
)
def test_csv_has_the_area_of_the_last_edit(
    project, admin, console, outline_sources, expected_cells
):
    outline = factories.build_section()["outline"][:3]
    roof = factories.create_roof(
        admin, project, sections=[factories.build_section(outline=outline)]
    )
    sections = [factories.build_section(outlineSource=source) for source in outline_sources]

    factories.create_roof(admin, project, id=str(roof.id), rev=1, sections=sections)

    assert download_roof_area(console) == expected_cells


@pytest.mark.parametrize("path", ["/", "/?sort=area", "/files/projects.csv"])
def test_query_count_is_the_same_for_3000_projects_as_for_30(org, portfolio, console, path):
    query_counts = []
    for added_count in (27, 2970):
        db.session.execute(insert(Project), [{"org_id": org.id, "name": "Tower"}] * added_count)
        db.session.commit()
        query_counts.append(count_queries(console, path)[1])

    assert query_counts[0] == query_counts[1]
