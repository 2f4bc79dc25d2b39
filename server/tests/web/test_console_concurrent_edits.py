"""Two admins have the same page open, and the first one saves first."""

import pytest

from parapet.models import db
from tests.support.factories import create_browser, create_project, create_report, update_report
from tests.web.support import get_form_fields, get_text, submit_form


class OpenPage:
    def __init__(self, admin, path):
        self.browser, self.path = create_browser(admin), path
        self.fields = get_form_fields(self.browser.get(path))

    def save(self, **changes):
        response = self.browser.post(self.path, data=self.fields | changes)
        if response.status_code == 200:
            self.fields = get_form_fields(response)
        return response


@pytest.fixture
def open_pages(admin):
    return lambda path: (OpenPage(admin, path), OpenPage(admin, path))


def test_saving_an_address_does_not_restore_a_removed_member(open_pages, project, inspector):
    first, second = open_pages(f"/console/projects/{project.id}")

    first.save(member_ids=[])
    second.save(site_address_label="7 Pier Road")

    assert (project.members, project.site_address_label) == ([], "7 Pier Road")


def test_members_added_on_both_pages_are_kept(open_pages, org, admin, inspector):
    project = create_project(org)
    first, second = open_pages(f"/console/projects/{project.id}")

    first.save(member_ids=[str(admin.id)])
    second.save(member_ids=[str(inspector.id)])

    assert set(project.members) == {admin, inspector}


def test_changes_to_different_fields_are_both_kept(open_pages, project):
    first, second = open_pages(f"/console/projects/{project.id}")

    first.save(status="closed", coordinates="40, -80", access_notes="Gate 4\r\nLadder")
    second.save(name="Pier 7")

    assert (project.name, project.status, project.lat) == ("Pier 7", "closed", 40)
    assert project.access_notes == "Gate 4\nLadder"


def test_conflicting_change_is_shown_and_stores_nothing(open_pages, project):
    first, second = open_pages(f"/console/projects/{project.id}")

    first.save(status="on_hold")
    response = second.save(status="closed", name="Pier 7")

    assert "Someone changed this to “On hold”" in get_text(response)
    assert (project.status, project.name) == ("on_hold", "Lakeside Warehouse")


def test_saving_again_replaces_only_the_change_that_was_shown(open_pages, project, inspector):
    first, second = open_pages(f"/console/projects/{project.id}")
    first.save(name="Dock 1", customer_name="Harbor REIT", member_ids=[])
    second.save(name="Pier 7")

    second.save()

    assert (project.name, project.customer_name, project.members) == ("Pier 7", "Harbor REIT", [])


def test_same_change_saved_twice_is_no_conflict(open_pages, project):
    first, second = open_pages(f"/console/projects/{project.id}")

    first.save(name="Pier 7")

    assert (second.save(name="Pier 7").status_code, project.rev) == (302, 2)


def test_untouched_values_from_a_phone_are_stored_unchanged(admin, org):
    values = {"name": "Pier  7 ", "lat": 41.123456789, "time_zone": "Etc/GMT+5"}
    project = create_project(org, **values)

    response = OpenPage(admin, f"/console/projects/{project.id}").save()

    assert (response.status_code, project.rev) == (302, 1)
    assert {name: getattr(project, name) for name in values} == values


@pytest.mark.parametrize("shown_values", ["", "[", "[1]", '{"member_ids": 3}'])
def test_page_without_its_shown_values_overwrites_nothing(admin, project, shown_values):
    OpenPage(admin, f"/console/projects/{project.id}").save(name="X", shown_values=shown_values)

    assert project.name == "Lakeside Warehouse"


def test_renaming_a_user_does_not_restore_role_or_access(open_pages, project, inspector):
    inspector.has_access_to_all_projects = True
    db.session.commit()
    first, second = open_pages(f"/console/users/{inspector.id}")

    first.save(role="viewer", has_access_to_all_projects="", project_ids=[])
    second.save(name="Dana Ortiz")

    assert (inspector.name, inspector.role) == ("Dana Ortiz", "viewer")
    assert (inspector.has_access_to_all_projects, project.members) == (False, [])


def test_conflicting_default_time_zone_is_shown(open_pages, org):
    first, second = open_pages("/console/settings")

    first.save(default_time_zone="America/Denver")
    response = second.save(default_time_zone="America/Chicago")

    assert "Someone changed this to “Mountain (Denver)”" in get_text(response)
    assert org.default_time_zone == "America/Denver"


def test_revision_that_the_page_did_not_show_is_not_reopened(console, admin, project, inspector):
    report = create_report(inspector, project, "takeoff", is_submitted=True)
    page = OpenPage(admin, f"/console/reports/{report.id}")
    submit_form(console, page.path, reason="Wrong area")
    update_report(report, state="final")

    response = page.save(reason="The area is wrong")

    assert "Revision 2 was submitted while you had this page open" in get_text(response)
    assert report.state != "draft"
