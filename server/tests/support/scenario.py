from datetime import date, timedelta
from functools import cached_property
from itertools import count

from parapet.models import AnalysisJob, ProblemReport
from parapet.services.accounts.auth import request_code
from parapet.services.sync.serialization import serialize_photo, serialize_report
from tests.support import factories
from tests.support.files import build_image

PASSWORD = "correct horse battery"

_day_numbers = count()


class Scenario:
    """The records that a valid request by user needs. author creates each on first use."""

    def __init__(self, project, author, user):
        self.project = project
        self.author = author
        self.user = user

    @cached_property
    def colleague(self):
        return factories.create_user(self.project.org)

    @cached_property
    def org_with_logo(self):
        return factories.create_org(logo=build_image((64, 64)))

    @cached_property
    def password_holder(self):
        return factories.create_user(self.project.org, password=PASSWORD)

    @cached_property
    def colleague_code(self):
        codes = []
        request_code(self.colleague.email, lambda _user, code: codes.append(code))
        return codes[0]

    @cached_property
    def photo(self):
        """A photo that is in no submitted report."""
        return self._create_photo()

    @cached_property
    def draft(self):
        return factories.create_report(self.author, self.project)

    @cached_property
    def report(self):
        return self._submit_report("inspection", findings=[factories.build_finding()])

    @cached_property
    def takeoff(self):
        return self._submit_report("takeoff")

    @cached_property
    def draft_takeoff(self):
        return factories.create_report(self.author, self.project, "takeoff")

    @cached_property
    def published_photo(self):
        photo = self._create_photo()
        self._submit_report("inspection", photoIds=[str(photo.id)])
        return photo

    @cached_property
    def voice_note(self):
        return factories.create_voice_note(self.author, self.project)

    @cached_property
    def published_voice_note(self):
        voice_note = factories.create_voice_note(self.author, self.project)
        self._submit_report("inspection", voiceNoteIds=[str(voice_note.id)])
        return voice_note

    @cached_property
    def screenshot(self):
        return factories.create_screenshot(self.author)

    @cached_property
    def quote(self):
        return factories.save_row(
            AnalysisJob(
                project_id=self.project.id,
                inspection_id=self.draft.id,
                author_id=self.author.id,
                photo_ids=[self.photo.id],
                cost_credits=1,
            )
        )

    @cached_property
    def problem(self):
        problem = ProblemReport(org_id=self.project.org_id, user_id=self.author.id, text="It froze")
        return factories.save_row(problem)

    def build_new_daily_report(self):
        report_date = date(2000, 1, 1) + timedelta(days=next(_day_numbers))
        return factories.build_report(self.project, "daily_report", date=report_date.isoformat())

    def build_draft_edit(self, **fields):
        return serialize_report(self.draft) | fields

    def build_photo_edit(self):
        return serialize_photo(self.photo) | {"caption": "North drain"}

    def _create_photo(self):
        return factories.create_photo(self.author, self.project, build_image((160, 120)))

    def _submit_report(self, report_type, **fields):
        return factories.create_report(
            self.author, self.project, report_type, is_submitted=True, **fields
        )
