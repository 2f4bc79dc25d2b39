"""One user's visit to a roof, recorded through the services that a phone's requests reach."""

import io
import math
import random
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

import time_machine
from werkzeug.datastructures import FileStorage

from dev.server.seed.images import SURVEY_CROPS, Crop, render_demo_photo
from parapet.clock import get_now
from parapet.models import JsonObject, Project, User
from parapet.report_types import REPORT_TYPES
from parapet.schemas.media import MediaUploadSchema
from parapet.schemas.sync import MutationSchema
from parapet.services.media.uploads import receive_upload
from parapet.services.sync.push import push_mutation
from tests.support.samples import DEMO_RECORDING_PATH

METERS_PER_DEGREE = 111_200
PHOTO_INTERVAL = timedelta(minutes=3, seconds=20)
MAX_VISIT_DURATION = timedelta(minutes=90)

_mutation_schema = MutationSchema()


def get_position(project: Project, east: float, north: float) -> JsonObject:
    """Return the lat and lng that lie east and north meters from the site."""
    meters_per_lng_degree = METERS_PER_DEGREE * math.cos(math.radians(project.lat))
    return {
        "lat": round(project.lat + north / METERS_PER_DEGREE, 7),
        "lng": round(project.lng + east / meters_per_lng_degree, 7),
    }


@contextmanager
def set_clock(project: Project, days_ago: int, hour: int) -> Iterator[time_machine.Traveller]:
    """Set the clock to a local hour at the project, early enough for a visit to have ended."""
    now = get_now().astimezone(ZoneInfo(project.time_zone))
    start = datetime.combine(now.date() - timedelta(days=days_ago), time(hour, 12), now.tzinfo)
    with time_machine.travel(min(start, now - MAX_VISIT_DURATION).astimezone(UTC)) as clock:
        yield clock


@contextmanager
def start_visit(
    user: User, project: Project, report_type: str, days_ago: int, hour: int = 9
) -> Iterator["Visit"]:
    with set_clock(project, days_ago, hour) as clock:
        yield Visit(user, project, report_type, clock, random.Random(f"{project.name}{days_ago}"))


class Visit:
    """Produces one report and its photos."""

    def __init__(
        self,
        user: User,
        project: Project,
        report_type: str,
        clock: time_machine.Traveller,
        generator: random.Random,
    ) -> None:
        self.user, self.project, self.report_type = user, project, report_type
        self.clock, self.generator = clock, generator
        self.report_id = str(uuid4())
        self.started_at = get_now()

    @property
    def date(self) -> date:
        return self.started_at.astimezone(ZoneInfo(self.project.time_zone)).date()

    def take_photo(
        self,
        name: str,
        offset: tuple[float, float],
        caption: str = "",
        crop: Crop | None = None,
        **fields: Any,
    ) -> str:
        """Save the demo photo `name` at `offset` meters east and north of the site."""
        self.clock.shift(PHOTO_INTERVAL)
        east, north = (meters + self.generator.uniform(-0.6, 0.6) for meters in offset)
        fix = {
            **get_position(self.project, east, north),
            "accuracyM": round(self.generator.uniform(3, 5), 1),
            "headingDeg": self.generator.randrange(360),
            "takenAt": get_now().isoformat(),
        }
        return self._save_photo(name, crop, {"caption": caption, **fix, **fields})

    def take_survey_photos(
        self, name: str, roof_size: tuple[float, float], count: int
    ) -> list[str]:
        """Save `count` crops of the overview photo `name`, on a circuit of the roof."""
        photo_ids = []
        for index, crop in enumerate(SURVEY_CROPS[:count]):
            angle = math.tau * (index + self.generator.random()) / count
            reach = self.generator.uniform(0.3, 0.5)
            offset = (
                roof_size[0] * reach * math.cos(angle),
                roof_size[1] * reach * math.sin(angle),
            )
            photo_ids.append(self.take_photo(name, offset, crop=crop))
        return photo_ids

    def import_photo(self, name: str, caption: str) -> str:
        """Save a library photo that has neither a position nor a time."""
        return self._save_photo(name, None, {"caption": caption, "source": "library"})

    def record_voice_note(self) -> str:
        """Upload the demo recording, which the worker then transcribes."""
        voice_note = self._build_media({"mediaType": "voice_note"})
        return self._upload_file(voice_note, DEMO_RECORDING_PATH.read_bytes())

    def save_draft(self, **fields: Any) -> str:
        report_type = REPORT_TYPES[self.report_type]
        record = {
            "id": self.report_id,
            "projectId": str(self.project.id),
            "rev": 0,
            # Each report type ignores the one of these two that it does not have.
            "startedAt": self.started_at.isoformat(),
            "date": self.date.isoformat(),
        }
        push_record(self.user, report_type.record_key, record | fields)
        return self.report_id

    def submit_report(self, **fields: Any) -> str:
        self.clock.shift(PHOTO_INTERVAL)
        state = REPORT_TYPES[self.report_type].submitted_state
        return self.save_draft(state=state, submittedAt=get_now().isoformat(), **fields)

    def add_comment(self, author: User, text: str) -> None:
        self.clock.shift(timedelta(hours=2))
        push_record(
            author, "comment", {"id": str(uuid4()), "reportId": self.report_id, "text": text}
        )

    def _save_photo(self, name: str, crop: Crop | None, fields: JsonObject) -> str:
        photo = self._build_media({"rev": 0, **fields})
        push_record(self.user, "photo", photo)
        return self._upload_file(photo, render_demo_photo(name, crop, photo["id"]))

    def _build_media(self, fields: JsonObject) -> JsonObject:
        return {
            "id": str(uuid4()),
            "projectId": str(self.project.id),
            "parentType": self.report_type,
            "parentId": self.report_id,
            **fields,
        }

    def _upload_file(self, media: JsonObject, content: bytes) -> str:
        file = io.BytesIO(content)
        upload = MediaUploadSchema().load({**media, "file": FileStorage(file, media["id"])})
        receive_upload(self.user, upload, file)
        return media["id"]


def push_record(user: User, record_key: str, record: JsonObject) -> None:
    push_mutation(user, **_mutation_schema.load({"mutationId": str(uuid4()), record_key: record}))
