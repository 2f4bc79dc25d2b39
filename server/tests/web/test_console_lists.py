import html
import re

import pytest

from tests.support.factories import create_org, create_project, create_report, create_user, sign_in
from tests.web.support import get_row_titles, get_text, sign_in_browser, submit_form

EMPTY_STATES = {
    "projects": "No projects yet",
    "reports": "No reports yet",
    "credits": "No credits yet",
    "problems": "No problems reported",
    "deletions": "No deletion requests",
    "activity": "No activity yet",
}


def search_projects(console, search_text):
    return get_row_titles(console.get("/console/projects", query_string={"search": search_text}))


@pytest.mark.parametrize("section", EMPTY_STATES)
def test_list_shows_nothing_of_another_organisation(console, inspector, project, section):
    create_report(inspector, project)
    submit_form(console, "/console/credits", amount="5")
    sign_in(inspector).post("/problems", json={"text": "The camera is slow"})
    sign_in(inspector).delete("/me", json={"email": inspector.email})
    other_console = sign_in_browser(create_user(create_org(), "admin"))

    assert EMPTY_STATES[section] not in get_text(console.get(f"/console/{section}"))
    assert EMPTY_STATES[section] in get_text(other_console.get(f"/console/{section}"))


@pytest.mark.parametrize("section", [*EMPTY_STATES, "users"])
def test_search_without_results_says_so(console, section):
    assert "No matches" in get_text(console.get(f"/console/{section}?search=zzz"))


@pytest.mark.parametrize(
    "search_text", ["cafe", "CAFÉ", "cafe\u0301", "o’brien", "  (east)   o'brien, ", "50%", "крыша"]
)
def test_search_accepts_text_as_people_type_it(console, org, project, search_text):
    name = "O'Brien Café (East) 50% Крыша"
    create_project(org, name=name)

    assert search_projects(console, search_text) == [name]


@pytest.mark.parametrize("search_text", ["%", "_", ".*", "[", "\\", "a\x00z"])
def test_search_has_no_wildcards(console, project, search_text):
    response = console.get("/console/projects", query_string={"search": search_text})

    assert "No matches" in get_text(response)


def test_report_search_combines_project_type_and_author(console, project, inspector, foreman):
    create_report(inspector, project, inspectionPurpose="storm")
    create_report(inspector, project, "takeoff")
    create_report(foreman, project, inspectionPurpose="storm")

    response = console.get("/console/reports?search=lakeside+storm+inspector")

    assert get_row_titles(response) == ["Storm inspection"]


def test_filter_selects_a_status(console, org, project):
    create_project(org, name="Elm Street", status="closed")

    assert get_row_titles(console.get("/console/projects?filter=Closed")) == ["Elm Street"]


def test_next_page_continues_the_search(console, org):
    names = [f"Depot {number:02}" for number in range(30)]
    for name in [*names, "Warehouse"]:
        create_project(org, name=name)

    first_page = console.get("/console/projects?search=depot")
    next_url = html.unescape(re.search(r'rel="next" href="([^"]+)"', first_page.text)[1])
    second_page = console.get(next_url)

    assert (get_row_titles(first_page), get_row_titles(second_page)) == (names[:25], names[25:])
    assert 'rel="next"' not in second_page.text


@pytest.mark.parametrize("page_number", ["0", "-1", "abc", "9" * 30])
def test_invalid_page_number_is_tolerated(console, page_number):
    assert console.get(f"/console/users?page={page_number}").status_code == 200


def test_user_text_is_escaped(console, org):
    project = create_project(org, name="<b>Dock & Yard</b>")

    for path in ("/console/projects", f"/console/projects/{project.id}"):
        page = console.get(path).text
        assert "&lt;b&gt;Dock &amp; Yard" in page
        assert "<b>" not in page
