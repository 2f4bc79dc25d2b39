from collections.abc import Sequence

from wtforms import (
    Field,
    SelectField,
    SelectMultipleField,
    StringField,
    TelField,
    TextAreaField,
    ValidationError,
)
from wtforms.validators import DataRequired
from wtforms.widgets import CheckboxInput

from parapet.catalog import LABELS
from parapet.models import Org, Project, User
from parapet.parsing.coordinates import CoordinatesError, parse_coordinates
from parapet.parsing.text import normalize_line, normalize_lines
from parapet.parsing.time_zones import get_time_zone_choices
from parapet.presentation.formatting import format_number
from parapet.schemas.projects import MAX_LENGTH_BY_FIELD_NAME
from parapet.services.projects.project_admin import ProjectFields
from parapet.web.console.edit_form import EditForm
from parapet.web.forms import create_idempotency_field, limit_length

COORDINATE_DECIMAL_PLACES = 7
LENGTH_LIMITS = {name: limit_length(length) for name, length in MAX_LENGTH_BY_FIELD_NAME.items()}


class ProjectForm(EditForm):
    idempotency_key = create_idempotency_field()
    name = StringField(
        "Project name",
        [DataRequired("Enter a name."), LENGTH_LIMITS["name"]],
        filters=[normalize_line],
    )
    customer_name = StringField("Customer", [LENGTH_LIMITS["customer_name"]], [normalize_line])
    site_address_label = StringField(
        "Site address", [LENGTH_LIMITS["site_address_label"]], [normalize_line]
    )
    coordinates = StringField(
        "Coordinates",
        filters=[normalize_line],
        description="Optional. Paste a map link, or numbers like 41.878, -87.629.",
    )
    roof_type = SelectField("Roof type", choices=list(LABELS["roofType"].items()), default="flat")
    status = SelectField("Status", choices=list(LABELS["projectStatus"].items()), default="active")
    time_zone = SelectField(
        "Time zone",
        choices=get_time_zone_choices,
        description="Photo stamps and report dates use the time at the site.",
    )
    contact_name = StringField("Site contact", [LENGTH_LIMITS["contact_name"]], [normalize_line])
    contact_phone = TelField("Contact phone", [LENGTH_LIMITS["contact_phone"]], [normalize_line])
    access_notes = TextAreaField(
        "Access notes",
        [LENGTH_LIMITS["access_notes"]],
        [normalize_lines],
        description="Viewers never see the contact or these notes.",
    )
    member_ids = SelectMultipleField(
        "Members",
        option_widget=CheckboxInput(),
        description="Members see this project and get its updates. Admins see every project.",
        validate_choice=False,  # get_members skips a user who was deleted while the form was open.
    )

    def __init__(self, org: Org, users: Sequence[User], project: Project | None = None) -> None:
        super().__init__(
            project, coordinates=_format_position(project), time_zone=org.default_time_zone
        )
        self.users = users
        self.member_ids.choices = [(str(user.id), user.name) for user in users]
        self._position = (project.lat, project.lng) if project else (None, None)
        if project:
            self._offer_time_zone(project.time_zone)

    def _offer_time_zone(self, name: str) -> None:
        """A phone can report a zone that is not listed, and a browser would select another one."""
        if all(choice[0] != name for choice in self.time_zone.iter_choices()):
            self.time_zone.choices = {"Current": [(name, name)], **get_time_zone_choices()}

    def validate_coordinates(self, field: Field) -> None:
        if field.data == field.object_data:
            return
        try:
            self._position = parse_coordinates(field.data) if field.data else (None, None)
        except CoordinatesError as error:
            raise ValidationError(error.user_message) from error

    def get_project_fields(self) -> ProjectFields:
        lat, lng = self._position
        names = (*MAX_LENGTH_BY_FIELD_NAME, "roof_type", "status", "time_zone")
        return ProjectFields(lat=lat, lng=lng, **{name: self[name].data for name in names})

    def get_members(self) -> list[User]:
        member_ids = set(self.member_ids.data)
        return [user for user in self.users if str(user.id) in member_ids]


def _format_position(project: Project | None) -> str:
    if project is None or project.lat is None or project.lng is None:
        return ""
    angles = (project.lat, project.lng)
    return ", ".join(format_number(angle, COORDINATE_DECIMAL_PLACES) for angle in angles)
