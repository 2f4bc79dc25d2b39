"""A valid request for every route, and the status that each kind of caller must get for it."""

import re
from collections.abc import Callable
from typing import NamedTuple

from tests.support.factories import build_comment, build_photo, build_report, create_id
from tests.support.scenario import PASSWORD


class Statuses(NamedTuple):
    """200 stands for any success, and 401 also for a redirect to the sign-in page."""

    admin: int
    inspector: int  # The author of the scenario's records.
    foreman: int
    estimator: int
    viewer: int
    non_member: int
    other_org_admin: int
    anonymous: int


PUBLIC = Statuses(200, 200, 200, 200, 200, 200, 200, 200)
SIGNED_IN = PUBLIC._replace(anonymous=401)
MEMBERS = SIGNED_IN._replace(non_member=404, other_org_admin=404)
FIELD_READERS = MEMBERS._replace(viewer=404)
FIELD_WRITERS = MEMBERS._replace(viewer=403)
AUTHOR_OR_ADMIN = FIELD_WRITERS._replace(foreman=403, estimator=403)
ADMIN_WRITERS = AUTHOR_OR_ADMIN._replace(inspector=403)
ADMIN_READERS = Statuses(200, 404, 404, 404, 404, 404, 404, 401)
CONSOLE = Statuses(200, 403, 403, 403, 403, 403, 200, 401)
CONSOLE_RECORD = CONSOLE._replace(other_org_admin=404)


class RouteCase(NamedTuple):
    name: str  # The method, a path whose placeholders name Scenario attributes, and any remark.
    statuses: Statuses
    build_body: Callable = lambda scenario: None

    @property
    def method(self):
        return self.name.split()[0]

    def build_path(self, scenario):
        return self._fill_path(lambda match: str(getattr(scenario, match[1]).id))

    def match_endpoint(self, app):
        path = self._fill_path(create_id()).partition("?")[0]
        endpoint, _arguments = app.url_map.bind("localhost").match(path, self.method)
        return endpoint

    def _fill_path(self, replacement):
        return re.sub(r"\{(\w+)\}", replacement, self.name.split()[1])


def build_mutation(**record):
    return {"mutationId": create_id(), **record}


def build_project_form(_scenario):
    return {"idempotency_key": create_id(), "name": "Depot", "time_zone": "America/Chicago"}


def build_comment_form(_scenario):
    return {"idempotency_key": create_id(), "text": "When can you fix it?"}


def build_send_form(_scenario):
    return {"idempotency_key": create_id(), "email": f"{create_id()}@example.com"}


API_CASES = [
    RouteCase("GET /health", PUBLIC),
    RouteCase("GET /health/jobs", PUBLIC),
    RouteCase("POST /auth/code", PUBLIC, lambda scenario: {"email": scenario.colleague.email}),
    RouteCase(
        "POST /auth/verify",
        PUBLIC,
        lambda scenario: {"email": scenario.password_holder.email, "password": PASSWORD},
    ),
    RouteCase(
        "POST /auth/email-verify",
        PUBLIC,
        lambda scenario: {"email": scenario.colleague.email, "code": scenario.colleague_code},
    ),
    RouteCase("POST /auth/deleted-users", PUBLIC, lambda scenario: {"userIds": [create_id()]}),
    RouteCase("POST /auth/signout", SIGNED_IN),
    RouteCase("GET /me", SIGNED_IN),
    RouteCase("PUT /me/password", SIGNED_IN, lambda scenario: {"password": PASSWORD}),
    RouteCase(
        "DELETE /me", SIGNED_IN, lambda scenario: {"email": scenario.user and scenario.user.email}
    ),
    RouteCase("GET /projects", SIGNED_IN),
    RouteCase("GET /projects?since=0", SIGNED_IN),
    RouteCase(
        "POST /sync/batch",
        SIGNED_IN,
        lambda scenario: {"mutations": [build_mutation(photo=build_photo(scenario.project))]},
    ),
    RouteCase("GET /projects/{project}/defects", MEMBERS),
    RouteCase("GET /sync?projectId={project}", MEMBERS),
    RouteCase(
        "POST /sync (new inspection)",
        FIELD_WRITERS,
        lambda scenario: build_mutation(inspection=build_report(scenario.project)),
    ),
    RouteCase(
        "POST /sync (new daily report)",
        FIELD_WRITERS,
        lambda scenario: build_mutation(dailyReport=scenario.build_new_daily_report()),
    ),
    RouteCase(
        "POST /sync (new takeoff)",
        FIELD_WRITERS,
        lambda scenario: build_mutation(takeoff=build_report(scenario.project, "takeoff")),
    ),
    RouteCase(
        "POST /sync (edit)",
        AUTHOR_OR_ADMIN,
        lambda scenario: build_mutation(inspection=scenario.build_draft_edit(summary="Edited")),
    ),
    RouteCase(
        "POST /sync (submission)",
        AUTHOR_OR_ADMIN,
        lambda scenario: build_mutation(inspection=scenario.build_draft_edit(state="submitted")),
    ),
    RouteCase(
        "POST /sync (new photo)",
        FIELD_WRITERS,
        lambda scenario: build_mutation(photo=build_photo(scenario.project)),
    ),
    RouteCase(
        "POST /sync (photo edit)",
        AUTHOR_OR_ADMIN,
        lambda scenario: build_mutation(photo=scenario.build_photo_edit()),
    ),
    RouteCase(
        "POST /sync (comment)",
        MEMBERS,
        lambda scenario: build_mutation(comment=build_comment(scenario.report)),
    ),
    RouteCase(
        "POST /sync (analysis job)",
        AUTHOR_OR_ADMIN,
        lambda scenario: build_mutation(analysisJob={"id": str(scenario.quote.id), "rev": 1}),
    ),
    RouteCase(
        "POST /sync (preferences)",
        SIGNED_IN,
        lambda scenario: build_mutation(preferences={"rev": 0, "notifyPrefs": {}}),
    ),
    RouteCase("POST /media", FIELD_WRITERS, lambda scenario: build_photo(scenario.project)),
    RouteCase(
        "POST /media (screenshot)",
        SIGNED_IN,
        lambda scenario: {"id": create_id(), "mediaType": "screenshot"},
    ),
    RouteCase(
        "POST /media/parts",
        FIELD_WRITERS,
        lambda scenario: build_photo(scenario.project, offset=0, byteCount=10**6, sha256="a" * 64),
    ),
    RouteCase(
        "POST /media/thumbnails", FIELD_WRITERS, lambda scenario: build_photo(scenario.project)
    ),
    RouteCase("GET /media/{published_photo}/provisional", MEMBERS),
    RouteCase("GET /media/{photo}/provisional", FIELD_READERS),
    RouteCase("GET /media/{published_photo}?size=thumbnail", MEMBERS),
    RouteCase("GET /media/{published_photo}?size=stamped", MEMBERS),
    RouteCase("GET /media/{photo}", FIELD_READERS),
    RouteCase("GET /media/{screenshot}", ADMIN_READERS),
    RouteCase("GET /reports/{report}", MEMBERS),
    RouteCase("GET /reports/{draft}", FIELD_READERS),
    RouteCase("GET /reports/{report}/pdf", MEMBERS),
    RouteCase("GET /reports/{draft}/pdf", FIELD_READERS),
    RouteCase("GET /reports/{report}/photos.zip", MEMBERS),
    RouteCase("GET /reports/{draft}/photos.zip", FIELD_READERS),
    RouteCase("POST /reports/{report}/reopen", ADMIN_WRITERS, lambda scenario: {"reason": "Typo"}),
    RouteCase("POST /reports/{report}/send", ADMIN_WRITERS, build_send_form),
    RouteCase("GET /reports/{report}/viewers", FIELD_WRITERS),
    RouteCase("POST /reports/{report}/openings", MEMBERS, lambda scenario: {}),
    RouteCase("GET /takeoffs/{takeoff}/export?format=csv", MEMBERS),
    RouteCase("GET /takeoffs/{draft_takeoff}/export?format=xlsx", FIELD_READERS),
    RouteCase("GET /voice/{published_voice_note}", MEMBERS),
    RouteCase("GET /voice/{voice_note}", FIELD_READERS),
    RouteCase(
        "POST /analysis/quote",
        AUTHOR_OR_ADMIN,
        lambda scenario: {
            "inspectionId": str(scenario.draft.id),
            "photoIds": [str(scenario.photo.id)],
        },
    ),
    RouteCase("POST /analysis/{quote}/confirm", AUTHOR_OR_ADMIN._replace(viewer=404)),
    RouteCase("GET /analysis/{quote}", FIELD_READERS),
    RouteCase("POST /devices", SIGNED_IN, lambda scenario: {"platform": "ios", "token": "ab12"}),
    RouteCase("DELETE /devices", SIGNED_IN),
    RouteCase("GET /notifications", SIGNED_IN),
    RouteCase("POST /notifications/read", SIGNED_IN, lambda scenario: {"ids": [create_id()]}),
    RouteCase("POST /problems", SIGNED_IN, lambda scenario: {"text": "The camera froze"}),
]

PAGE_CASES = [
    RouteCase("GET /", SIGNED_IN),
    RouteCase("GET /files/projects.csv", SIGNED_IN),
    RouteCase("GET /p/{project}", MEMBERS),
    RouteCase("GET /p/{project}/photos", MEMBERS),
    RouteCase("GET /p/{project}/daily-reports?start=2026-05-01&end=2026-05-31", FIELD_WRITERS),
    RouteCase("GET /reports", SIGNED_IN),
    RouteCase("GET /reports?project={project}", MEMBERS),
    RouteCase("GET /settings/notifications", SIGNED_IN),
    RouteCase("POST /settings/notifications", SIGNED_IN),
    RouteCase("GET /.well-known/apple-app-site-association", PUBLIC),
    RouteCase("GET /.well-known/assetlinks.json", PUBLIC),
    RouteCase("GET /assets/logo.svg", PUBLIC),
    RouteCase("GET /logos/{org_with_logo}.png", PUBLIC),
    RouteCase("GET /static/theme.css", PUBLIC),
    RouteCase("GET /sign-in", PUBLIC),
    RouteCase("POST /sign-in", PUBLIC),
    RouteCase("GET /sign-in/code", PUBLIC),
    RouteCase("POST /sign-in/code", PUBLIC),
    RouteCase("GET /sign-in/password", PUBLIC),
    RouteCase("POST /sign-in/password", PUBLIC),
    RouteCase("POST /sign-out", PUBLIC),
    RouteCase("GET /privacy", PUBLIC),
    RouteCase("GET /delete-account", PUBLIC),
    RouteCase("POST /delete-account", PUBLIC),
    RouteCase("GET /delete-account/confirm", PUBLIC),
    RouteCase("POST /delete-account/confirm", PUBLIC),
    RouteCase("GET /delete-account/done", PUBLIC),
    RouteCase("GET /r/{report}", MEMBERS._replace(anonymous=200)),
    RouteCase("GET /r/{draft}", FIELD_READERS._replace(anonymous=200)),
    RouteCase("POST /r/{report}/comments", MEMBERS, build_comment_form),
    RouteCase("POST /r/{draft}/comments", FIELD_READERS, build_comment_form),
    RouteCase("GET /files/recordings/{published_voice_note}", MEMBERS),
    RouteCase("GET /files/recordings/{voice_note}", FIELD_READERS),
    RouteCase("GET /files/images/{published_photo}/stamped?report={draft}", FIELD_READERS),
    RouteCase("GET /files/reports/{report}/pdf", MEMBERS),
    RouteCase("GET /files/reports/{draft}/pdf", FIELD_READERS),
    RouteCase("GET /files/reports/{report}/photos.zip", MEMBERS),
    RouteCase("GET /files/reports/{takeoff}/takeoff.xlsx", MEMBERS),
    RouteCase("GET /files/images/{published_photo}/thumbnail", MEMBERS),
    RouteCase("GET /files/images/{photo}/thumbnail", FIELD_READERS),
    RouteCase("GET /files/images/{screenshot}/preview", ADMIN_READERS),
    RouteCase("GET /console", CONSOLE),
    RouteCase("GET /console/activity", CONSOLE),
    RouteCase("GET /console/company", CONSOLE),
    RouteCase("POST /console/company", CONSOLE),
    RouteCase("GET /console/credits", CONSOLE),
    RouteCase(
        "POST /console/credits",
        CONSOLE,
        lambda scenario: {"idempotency_key": create_id(), "amount": "5"},
    ),
    RouteCase("GET /console/deletions", CONSOLE),
    RouteCase("GET /console/problems", CONSOLE),
    RouteCase("GET /console/problems/{problem}", CONSOLE_RECORD),
    RouteCase("POST /console/problems/{problem}", CONSOLE_RECORD, lambda scenario: {"resolve": ""}),
    RouteCase("GET /console/projects", CONSOLE),
    RouteCase("GET /console/projects/new", CONSOLE),
    RouteCase("POST /console/projects/new", CONSOLE, build_project_form),
    RouteCase("GET /console/projects/{project}", CONSOLE_RECORD),
    RouteCase("POST /console/projects/{project}", CONSOLE_RECORD, build_project_form),
    RouteCase("POST /console/projects/{project}/distinct", CONSOLE_RECORD),
    RouteCase("GET /console/projects/import", CONSOLE),
    RouteCase("POST /console/projects/import", CONSOLE),
    RouteCase("POST /console/projects/import/confirm", CONSOLE),
    RouteCase("GET /console/projects/import/template.csv", CONSOLE),
    RouteCase("GET /console/reports", CONSOLE),
    RouteCase("GET /console/reports/{report}", CONSOLE_RECORD),
    RouteCase(
        "POST /console/reports/{report}", CONSOLE_RECORD, lambda scenario: {"reason": "Typo"}
    ),
    RouteCase("GET /console/reports/{report}/send", CONSOLE_RECORD),
    RouteCase("POST /console/reports/{report}/send", CONSOLE_RECORD, build_send_form),
    RouteCase("POST /console/projects/{project}/viewers", CONSOLE_RECORD),
    RouteCase("GET /console/settings", CONSOLE),
    RouteCase("POST /console/settings", CONSOLE),
    RouteCase("GET /console/users", CONSOLE),
    RouteCase("GET /console/users/import", CONSOLE),
    RouteCase("POST /console/users/import", CONSOLE),
    RouteCase("POST /console/users/import/confirm", CONSOLE),
    RouteCase("GET /console/users/import/template.xlsx", CONSOLE),
    RouteCase("POST /console/users/{colleague}/withdraw", CONSOLE_RECORD),
    RouteCase("GET /console/users/new", CONSOLE),
    RouteCase(
        "POST /console/users/new",
        CONSOLE,
        lambda scenario: {"name": "Dana", "email": f"{create_id()}@example.com"},
    ),
    RouteCase("GET /console/users/{colleague}", CONSOLE_RECORD),
    RouteCase(
        "POST /console/users/{colleague}",
        CONSOLE_RECORD,
        lambda scenario: {"name": "Dana", "role": "admin"},
    ),
    RouteCase("POST /console/users/{colleague}/disable", CONSOLE_RECORD),
    RouteCase("POST /console/users/{colleague}/enable", CONSOLE_RECORD),
    RouteCase("POST /console/users/{colleague}/invitation", CONSOLE_RECORD),
]
