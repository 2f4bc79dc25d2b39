import secrets

import pytest
from sqlalchemy import select

from parapet.models import Project, db
from parapet.services.imports.tables import MAX_ROW_COUNT
from tests.imports.support import confirm_import, import_file, preview_import
from tests.support.assertions import capture_stored_state
from tests.support.factories import (
    count_rows,
    create_browser,
    create_org,
    create_project,
    create_user,
    sign_in,
)
from tests.web.support import follow_redirect, get_form_fields, get_text


def get_preview_text(console, content):
    return get_text(preview_import(console, "projects", content))


def test_preview_stores_nothing(console, project):
    initial_state = capture_stored_state()

    text = get_preview_text(
        console, "Name,Status,Owner\nDepot,,\nLakeside Warehouse,Closed,\n,Closed,"
    )

    assert "Create 1 Update 1 Skip 1" in text
    assert "Status: Active → Closed Update Row 3" in text
    assert "These columns aren't imported: Owner." in text
    assert capture_stored_state() == initial_state


def test_imported_project_reaches_its_members(console, org):
    user, other_user = create_user(org), create_user(org)
    members = f"{other_user.email}; Lee, Sam <{user.email.upper()}>"

    import_file(
        console,
        "projects",
        f'Name,Customer,Lat,Lng,Access notes,Members\nA,REIT,41.5,-87,"Gate\nLadder","{members}"',
    )

    [record] = sign_in(user).get("/projects").json["projects"]
    keys = ("name", "customerName", "lat", "accessNotes", "timeZone")
    assert [record[key] for key in keys] == [
        "A",
        "REIT",
        41.5,
        "Gate\nLadder",
        "America/Chicago",
    ]
    assert len(record["memberIds"]) == 2


def test_update_keeps_members_and_the_values_of_empty_cells(console, project, inspector, admin):
    import_file(
        console,
        "projects",
        f"Name,Address,Customer,Members\nLAKESIDE WAREHOUSE,,REIT,{admin.email}",
    )

    assert (project.name, project.customer_name, project.rev) == ("Lakeside Warehouse", "REIT", 2)
    assert (project.site_address_label, project.lat) == ("100 Dock Road, Chicago", 41.878)
    assert (set(project.members), project.change_sequence) == ({admin, inspector}, 1)


def test_repeated_import_changes_nothing(console, project):
    content = (
        "Name,Customer,Address\nDepot,,\nDepot,,1 Elm\nDepot,,2 Oak\nMain,A,\nMain,B,\n"
        "Unit 1.5,,\nUnit 15,,\nLakeside Warehouse,A,"
    )
    import_file(console, "projects", content)

    assert "Create 0 Update 0 Skip 0 No change 8" in get_preview_text(console, content)


def test_confirming_twice_creates_no_duplicate(console):
    preview = preview_import(console, "projects", "Name\nDepot")

    confirm_import(console, "projects", preview)
    page = follow_redirect(console, confirm_import(console, "projects", preview))

    assert "This file has been imported" in get_text(page)
    assert count_rows(Project) == 1


def test_change_after_the_preview_is_shown_instead_of_overwritten(console, project):
    preview = preview_import(console, "projects", "Name,Status\nLakeside Warehouse,Closed")
    project.status = "on_hold"
    db.session.commit()

    page = confirm_import(console, "projects", preview)

    assert "Status: On hold → Closed" in get_text(page)
    assert project.status == "on_hold"


def test_preview_of_another_admin_is_refused(console):
    other_console = create_browser(create_user(create_org(), "admin"))
    preview = preview_import(console, "projects", "Name\nDepot")
    other_preview = preview_import(other_console, "projects", "Name\nDock")
    fields = get_form_fields(other_preview) | {"preview": get_form_fields(preview)["preview"]}

    other_console.post("/console/projects/import/confirm", data=fields)

    assert count_rows(Project) == 0


def test_project_of_another_organisation_is_not_matched(console):
    create_project(create_org(), name="Depot")

    assert "Create 1 Update 0" in get_preview_text(console, "Name,Status\nDepot,Closed")


def test_same_name_at_another_address_is_pointed_out(console, project):
    text = get_preview_text(console, "Name,Address\nLakeside Warehouse,9 Oak St")

    assert "Another project has this name · 9 Oak St · America/Chicago Create" in text


def test_customer_keeps_one_spelling(console, org):
    create_project(org, customer_name="Sam’s Club")

    import_file(console, "projects", "Name,Customer\nA,SAM'S CLUB")

    assert set(db.session.scalars(select(Project.customer_name))) == {"Sam’s Club"}


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        ("Name,Address\n,Elm", "It has no project name."),
        ("Name\nDock\nDOCK", "It's the same project as row 2."),
        ("Name\nTwin", "It matches 2 projects."),
        ("Name\n" + "x" * 121, "Project name is longer than 120 characters."),
        ("Name,Status\nA,Sold", "Status “Sold” isn't one of: Active, On hold, Closed."),
        ("Name,Time zone\nA,Central European Time", "“Central European Time” is unknown"),
        ("Name,Lat,Lng\nA,41.8,", "both a latitude and a longitude"),
        ("Name,Lat,Lng\nA,41878,-87629", "Enter a latitude up to 90"),
        ("Name,Lat,Lng\nA,41,8,-87,6", "more cells than there are headings"),
        ("Name,Map link\nA,https://maps.app.goo.gl/Ab", "This link doesn't contain"),
        ("Name,Phone\nA,3.12555E+09", "shortened the phone number"),
        ("Name,Customer\nA,#REF!", "formula error #REF!"),
        ("Name,Members\nA,sam@example.com", "“sam@example.com” isn't the e-mail of a user"),
        ("Name,Customer\nTotal,12", "It's a total."),
    ],
)
def test_skipped_row_has_its_reason(console, org, content, expected_reason):
    for address in ("1 Elm", "2 Oak"):
        create_project(org, name="Twin", site_address_label=address)

    text = get_preview_text(console, content)

    assert "Skip 1" in text
    assert expected_reason in text


def test_cells_are_escaped_in_the_preview(console):
    assert "<b>" not in preview_import(console, "projects", "Name,<b>,Status\n<b>,x,<b>").text


@pytest.mark.parametrize("section", ["projects", "users"])
@pytest.mark.parametrize("extension", ["csv", "xlsx"])
def test_template_is_recognised(console, section, extension):
    template = console.get(f"/console/{section}/import/template.{extension}").data

    assert "no rows under its headings" in get_text(preview_import(console, section, template))


def test_file_at_the_row_limit_is_imported(console):
    rows = (f"Roof {index},{secrets.token_hex(100)}" for index in range(MAX_ROW_COUNT))

    import_file(console, "projects", "\n".join(["Name,Access notes", *rows]))

    assert count_rows(Project) == MAX_ROW_COUNT
