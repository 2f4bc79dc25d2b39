from collections.abc import Sequence
from functools import cache
from zoneinfo import available_timezones

from flask_wtf import FlaskForm
from wtforms import Field, SelectField, SelectMultipleField, StringField, ValidationError
from wtforms.validators import DataRequired
from wtforms.widgets import CheckboxInput

from parapet.catalog import LABELS
from parapet.models import Project, User
from parapet.parsing.coordinates import CoordinatesError, parse_coordinates
from parapet.parsing.text import normalize_line
from parapet.presentation.formatting import format_number
from parapet.services.projects.project_admin import ProjectFields
from parapet.web.forms import create_idempotency_field, limit_length

MAX_ADDRESS_LENGTH = 240
COORDINATE_DECIMAL_PLACES = 7
US_TIME_ZONES = {
    "America/New_York": "Eastern (New York)",
    "America/Chicago": "Central (Chicago)",
    "America/Denver": "Mountain (Denver)",
    "America/Phoenix": "Arizona (Phoenix)",
    "America/Los_Angeles": "Pacific (Los Angeles)",
    "America/Anchorage": "Alaska (Anchorage)",
    "Pacific/Honolulu": "Hawaii (Honolulu)",
}


@cache
def get_time_zone_choices() -> dict[str, list[tuple[str, str]]]:
    # Names without an area, such as "localtime" and "Factory", are unknown to the app.
    names = [
        name
        for name in sorted(available_timezones() - set(US_TIME_ZONES))
        if "/" in name and not name.startswith("Etc/")
    ]
    return {
        "United States": list(US_TIME_ZONES.items()),
        "Other time zones": [(name, name.replace("_", " ")) for name in [*names, "UTC"]],
    }


class ProjectForm(FlaskForm):
    idempotency_key = create_idempotency_field()
    name = StringField(
        "Project name", [DataRequired("Enter a name."), limit_length()], filters=[normalize_line]
    )
    site_address_label = StringField(
        "Site address", [limit_length(MAX_ADDRESS_LENGTH)], filters=[normalize_line]
    )
    coordinates = StringField(
        "Coordinates",
        filters=[normalize_line],
        description="Optional. Paste them from a map, like 41.878, -87.629.",
    )
    roof_type = SelectField("Roof type", choices=list(LABELS["roofType"].items()), default="flat")
    status = SelectField("Status", choices=list(LABELS["projectStatus"].items()), default="active")
    time_zone = SelectField(
        "Time zone",
        choices=get_time_zone_choices,
        description="Photo stamps and report dates use the time at the site.",
    )
    member_ids = SelectMultipleField(
        "Members",
        option_widget=CheckboxInput(),
        description="Members see this project and get its updates. Admins see every project.",
        validate_choice=False,  # get_members skips a user who was deleted while the form was open.
    )

    def __init__(self, users: Sequence[User], project: Project | None = None) -> None:
        super().__init__(obj=project, coordinates=_format_position(project))
        self.users = users
        self.member_ids.choices = [(str(user.id), user.name) for user in users]
        self._position: tuple[float | None, float | None] = (None, None)

    def validate_coordinates(self, field: Field) -> None:
        if not field.data:
            return
        try:
            self._position = parse_coordinates(field.data)
        except CoordinatesError as error:
            raise ValidationError(error.user_message) from error

    def get_project_fields(self) -> ProjectFields:
        lat, lng = self._position
        return ProjectFields(
            name=self.name.data,
            site_address_label=self.site_address_label.data,
            lat=lat,
            lng=lng,
            roof_type=self.roof_type.data,
            status=self.status.data,
            time_zone=self.time_zone.data,
        )

    def get_members(self) -> list[User]:
        member_ids = set(self.member_ids.data)
        return [user for user in self.users if str(user.id) in member_ids]


def _format_position(project: Project | None) -> str:
    if project is None or project.lat is None or project.lng is None:
        return ""
    angles = (project.lat, project.lng)
    return ", ".join(format_number(angle, COORDINATE_DECIMAL_PLACES) for angle in angles)
