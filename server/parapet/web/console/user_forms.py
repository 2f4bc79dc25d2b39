from uuid import UUID

from flask_wtf import FlaskForm
from sqlalchemy import select
from wtforms import (
    BooleanField,
    Field,
    RadioField,
    SelectField,
    SelectMultipleField,
    StringField,
    ValidationError,
)
from wtforms.validators import DataRequired
from wtforms.widgets import CheckboxInput

from parapet.catalog import LABELS
from parapet.models import Project, User, db
from parapet.parsing.text import build_match_key, normalize_line
from parapet.schemas.accounts import MAX_EMAIL_LENGTH
from parapet.services.accounts.user_edits import UserEdit
from parapet.services.accounts.users import parse_email_address
from parapet.services.permissions import get_roles_with_capability
from parapet.services.projects.customers import Customers
from parapet.services.projects.memberships import get_member_project_ids
from parapet.web.console.edit_form import EditForm
from parapet.web.forms import EMAIL_INPUT_ATTRIBUTES, create_idempotency_field, limit_length


def validate_email_field(field: Field) -> None:
    """Replace a changed value by its normalised address."""
    if field.data == field.object_data or field.errors:
        return
    try:
        field.data = parse_email_address(field.data)
    except ValueError as error:
        raise ValidationError("Enter one address, like name@company.com.") from error


class InvitationForm(FlaskForm):
    name = StringField(
        "Full name", [DataRequired("Enter a name."), limit_length()], filters=[normalize_line]
    )
    email = StringField(
        "Work e-mail",
        [DataRequired("Enter an e-mail address."), limit_length(MAX_EMAIL_LENGTH)],
        render_kw=EMAIL_INPUT_ATTRIBUTES,
    )
    role = RadioField("Role", choices=list(LABELS["role"].items()), default="inspector")

    def validate_email(self, field: Field) -> None:
        validate_email_field(field)


class NewUserForm(InvitationForm):
    idempotency_key = create_idempotency_field()


class UserForm(EditForm, InvitationForm):
    has_access_to_all_projects = BooleanField(
        "All projects",
        description="Sees every project, future ones too, and gets their updates. Not for viewers.",
    )
    added_customer_name = SelectField(
        "Add all current projects of a customer", default="", validate_choice=False
    )
    project_ids = SelectMultipleField(
        "Assigned projects", option_widget=CheckboxInput(), validate_choice=False
    )

    def __init__(self, user: User) -> None:
        self._stored_ids = get_member_project_ids(user)
        super().__init__(user, project_ids=self._stored_ids)
        projects = db.session.execute(
            select(Project.id, Project.name, Project.customer_name, Project.site_address_label)
            .filter_by(org_id=user.org_id)
            .order_by(Project.sort_name, Project.id)
        )
        self.projects = sorted(projects, key=lambda project: project.id not in self._stored_ids)
        self.project_ids.choices = [(str(project.id), project.name) for project in self.projects]
        self.project_ids.data = set(self.project_ids.data or ())  # Each option looks itself up.
        customer_names = Customers(user.org_id).get_names()
        self.added_customer_name.choices = [
            ("", "Choose a customer"),
            *((name, name) for name in customer_names),
        ]

    def validate_has_access_to_all_projects(self, field: Field) -> None:
        if field.data and self.role.data not in get_roles_with_capability("writeRecords"):
            raise ValidationError("A viewer can't have all projects. Turn this off.")

    def get_edit(self) -> UserEdit:
        project_ids = self._get_selected_project_ids()
        return UserEdit(
            name=self.name.data,
            email=self.email.data,
            role=self.role.data,
            has_access_to_all_projects=self.has_access_to_all_projects.data,
            added_project_ids=project_ids - self._stored_ids,
            removed_project_ids=self._stored_ids - project_ids,
        )

    def _get_selected_project_ids(self) -> set[UUID]:
        customer_key = build_match_key(self.added_customer_name.data)
        return {
            project.id
            for project in self.projects
            if str(project.id) in self.project_ids.data
            or (customer_key and build_match_key(project.customer_name) == customer_key)
        }
