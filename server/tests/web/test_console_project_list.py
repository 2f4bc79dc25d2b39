import pytest

from tests.support.factories import create_org, create_project
from tests.web.support import get_form_fields, get_row_titles, get_text, submit_form

NO_POSITION = {"lat": None, "lng": None}


@pytest.fixture
def create_field_project(org, inspector):
    defaults = {"name": "New roof", "site_address_label": "", "field_creator_id": inspector.id}
    return lambda **fields: create_project(org, **defaults | fields)


def is_flagged(console):
    return "Likely duplicate" in get_text(console.get("/console/projects"))


def test_numbers_in_names_sort_by_value(console, org):
    names = ["Building 3", "building 21", "Building 021 B", "Building 111", "Building 111 roof 2"]
    for name in reversed(names):
        create_project(org, name=name)

    assert get_row_titles(console.get("/console/projects")) == names


def test_customer_filter_selects_every_spelling(console, org):
    for name, customer_name in [("A", "Harbor REIT"), ("B", "harbor reit"), ("C", "Harbor")]:
        create_project(org, name=name, customer_name=customer_name)

    page = console.get("/console/projects?customer=Harbor+REIT")

    assert get_row_titles(page) == ["A", "B"]
    assert "filter=Closed&amp;customer=Harbor+REIT" in page.text


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"lat": 41.8784}, True),
        ({"name": "LAKESIDE warehouse", **NO_POSITION}, True),
        ({"site_address_label": "100 dock road chicago", **NO_POSITION}, True),
        ({"lat": 41.88}, False),
        ({"name": "Lakeside Warehouse", "lat": 42.5}, False),
        (NO_POSITION, False),
        ({"status": "closed"}, False),
        ({"field_creator_id": None}, False),
    ],
)
def test_likely_duplicate_is_flagged(console, create_field_project, fields, expected):
    create_field_project(**fields)

    assert is_flagged(console) == expected


def test_project_of_another_organisation_is_no_original(console, create_field_project):
    create_project(create_org(), lat=10)
    create_field_project(lat=10)

    assert not is_flagged(console)


def test_only_the_later_of_two_field_projects_is_flagged(console, create_field_project):
    create_field_project(name="First", lat=10)
    create_field_project(name="Second", lat=10)

    assert get_row_titles(console.get("/console/projects?filter=Duplicates")) == ["Second"]


def test_duplicates_page_names_the_original(console, create_field_project):
    page = console.get(f"/console/projects/{create_field_project().id}")

    assert "Likely duplicate Lakeside Warehouse" in get_text(page)


def test_flag_can_be_dismissed(console, create_field_project):
    submit_form(console, f"/console/projects/{create_field_project().id}/distinct")

    assert not is_flagged(console)


def test_new_project_starts_in_the_default_time_zone(console):
    submit_form(console, "/console/settings", default_time_zone="America/Denver")

    assert get_form_fields(console.get("/console/projects/new"))["time_zone"] == ["America/Denver"]


def test_unknown_default_time_zone_is_refused(console, org):
    submit_form(console, "/console/settings", default_time_zone="Mars/Olympus")

    assert org.default_time_zone is None
