"""A viewer of inspections only reaches nothing of other report types, and no internal comment."""

import pytest

from parapet.services.projects.memberships import set_report_types
from tests.support.assertions import get_ids
from tests.support.factories import (
    build_finding,
    create_browser,
    create_comment,
    create_photo,
    create_report,
    create_voice_note,
    run_due_jobs,
    sign_in,
)
from tests.support.route_cases import API_CASES, PAGE_CASES
from tests.support.scenario import Scenario
from tests.web.support import get_hidden_fields

SECRET = "Margin is forty percent"
HIDDEN_PLACEHOLDERS = ("{report}", "{takeoff}", "{published_photo}", "{published_voice_note}")
ALL_CASES = API_CASES + PAGE_CASES


class HiddenScenario(Scenario):
    """The records of HIDDEN_PLACEHOLDERS belong to a daily report or a takeoff."""

    def __init__(self, project, author, user):
        super().__init__(project, author, user)
        self.published_photo = create_photo(author, project, caption=SECRET)
        self.published_voice_note = create_voice_note(author, project)
        self.report = self._submit_report(
            "daily_report",
            workCompleted=SECRET,
            photoIds=[str(self.published_photo.id)],
            voiceNoteIds=[str(self.published_voice_note.id)],
        )
        self.takeoff = self._submit_report("takeoff", name=SECRET)
        self.inspection = self._submit_report("inspection")
        comments = [
            create_comment(author, self.report, text=SECRET, isInternal=False),
            create_comment(author, self.inspection, text=SECRET, isInternal=True),
        ]
        rows = [self.published_photo, self.published_voice_note, self.report, self.takeoff]
        self.secrets = [SECRET, *(str(row.id) for row in rows + comments)]

    def find_secrets(self, text):
        return [secret for secret in self.secrets if secret in text]


@pytest.fixture
def scenario(project, admin, inspector, viewer):
    set_report_types(admin, project, viewer, ["inspection"])
    return HiddenScenario(project, inspector, viewer)


def send_case(case, scenario):
    path, body = case.build_path(scenario), case.build_body(scenario)
    if case in API_CASES:
        return sign_in(scenario.user).send_request(case.method, path, body)
    browser = create_browser(scenario.user)
    form = (body or {}) | get_hidden_fields(browser, "/sign-in") if case.method == "POST" else {}
    return browser.open(path, method=case.method, data=form)


def is_about_hidden_record(case):
    return case.name == "POST /sync (comment)" or any(
        placeholder in case.name for placeholder in HIDDEN_PLACEHOLDERS
    )


def test_every_route_to_a_hidden_record_is_refused(scenario):
    cases = [case for case in ALL_CASES if is_about_hidden_record(case)]

    statuses = {case.name: send_case(case, scenario).status_code for case in cases}

    assert statuses == {case.name: 403 if "/console" in case.name else 404 for case in cases}


def test_no_other_route_mentions_a_hidden_record(scenario):
    cases = [
        case
        for case in ALL_CASES
        if case.method == "GET" and case.statuses.viewer == 200 and not is_about_hidden_record(case)
    ]

    bodies = {case.name: send_case(case, scenario).data.decode("latin-1") for case in cases}

    assert [name for name, body in bodies.items() if scenario.find_secrets(body)] == []


def test_readable_report_omits_its_internal_comment(viewer, scenario):
    report_id = scenario.inspection.id
    responses = [
        sign_in(viewer).get(f"/reports/{report_id}"),
        create_browser(viewer).get(f"/r/{report_id}"),
    ]

    assert [response.status_code for response in responses] == [200, 200]
    assert [scenario.find_secrets(response.text) for response in responses] == [[], []]


def test_incremental_pull_has_no_tombstone_of_a_hidden_photo(project, viewer, scenario):
    response = sign_in(viewer).pull(project, since=1)

    assert get_ids(response.json["inspections"]) == [str(scenario.inspection.id)]
    assert scenario.find_secrets(response.text) == []


def test_only_the_inspection_is_mailed(viewer, scenario, mailer):
    run_due_jobs()

    [message] = [message for message in mailer.messages if message["To"] == viewer.email]
    assert str(scenario.inspection.id) in message.get_body(["plain"]).get_content()


def test_card_and_defects_omit_a_hidden_inspection(project, admin, inspector, viewer):
    set_report_types(admin, project, viewer, ["takeoff"])
    photo_ids = [str(create_photo(inspector, project).id)]
    create_report(
        inspector, project, is_submitted=True, photoIds=photo_ids, findings=[build_finding()]
    )

    [card] = sign_in(viewer).get("/projects").json["projects"]

    assert (card["coverPhotoId"], card["openHighDefectCount"]) == (None, 0)
    assert sign_in(viewer).get(f"/projects/{project.id}/defects").json["defects"] == []


def test_change_of_types_reaches_the_phone(project, admin, inspector, viewer):
    create_report(inspector, project, "takeoff", is_submitted=True)
    client = sign_in(viewer)
    list_cursor = client.get("/projects?since=0").json["cursor"]

    set_report_types(admin, project, viewer, ["inspection"])

    delta = client.get(f"/projects?since={list_cursor}").json
    assert delta["projects"][0]["viewers"][0]["reportTypes"] == ["inspection"]
    assert delta["hasInboxChange"] is True
    assert client.get("/notifications").json["notifications"] == []
    assert client.pull(project).json["reportTypes"] == ["inspection"]
