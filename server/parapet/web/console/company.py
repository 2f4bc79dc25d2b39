from flask import Blueprint, flash, g, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.file import FileField
from wtforms import BooleanField, Field, StringField, TextAreaField, ValidationError

from parapet.errors import ApiError
from parapet.parsing.text import normalize_line, normalize_lines
from parapet.services.accounts import company, orgs
from parapet.services.media.images import MAX_MEGAPIXELS
from parapet.web.console.edit_form import EditForm
from parapet.web.console.user_forms import validate_email_field
from parapet.web.forms import EMAIL_INPUT_ATTRIBUTES, limit_length

MAX_DISCLAIMER_LENGTH = 2000
LOGO_MESSAGES = {
    "unsupported_media": "We can't read this file. Choose a whole PNG, JPEG, WebP or AVIF picture.",
    "payload_too_large": f"Choose a picture of at most {MAX_MEGAPIXELS} megapixels.",
}

blueprint = Blueprint("company", __name__, url_prefix="/company")


def create_line_field(label: str, **attributes: str) -> StringField:
    return StringField(label, [limit_length()], filters=[normalize_line], render_kw=attributes)


class CompanyForm(EditForm):
    logo_file = FileField(
        "Logo", description="PNG, JPEG, WebP or AVIF, up to 4 MB. It's shown on white."
    )
    removes_logo = BooleanField("Remove the logo")
    phone = create_line_field("Phone", inputmode="tel")
    email = create_line_field("E-mail", **EMAIL_INPUT_ATTRIBUTES)
    address = create_line_field("Address")
    website = create_line_field("Website", inputmode="url", autocapitalize="none")
    licence_number = create_line_field("Licence number")
    report_disclaimer = TextAreaField(
        "Report disclaimer",
        [limit_length(MAX_DISCLAIMER_LENGTH)],
        filters=[normalize_lines],
        description="It closes every PDF, page and report e-mail, earlier reports included.",
    )
    new_logo: bytes | None = None

    def validate_email(self, field: Field) -> None:
        if field.data:
            validate_email_field(field)

    def validate_logo_file(self, field: Field) -> None:
        try:
            self.new_logo = company.convert_logo(field.data.read()) if field.data else None
        except ApiError as error:
            if error.code not in LOGO_MESSAGES:
                raise
            raise ValidationError(LOGO_MESSAGES[error.code]) from error

    def get_details(self) -> dict[str, str]:
        names = ("phone", "email", "address", "website", "licence_number", "report_disclaimer")
        return {name: self[name].data for name in names}


@blueprint.route("", methods=["GET", "POST"])
def edit_company() -> ResponseReturnValue:
    org = g.admin.org
    if request.method == "POST":
        orgs.lock_org(org)
    form = CompanyForm(org)
    if not form.validate_on_submit():
        if form.new_logo:
            form.logo_file.errors = ["Choose the logo again, once the other fields are right."]
        return render_template("console/company.html", form=form, org=org)
    logo = form.new_logo or (None if form.removes_logo.data else org.logo)
    company.update_company(g.admin, form.get_details(), logo)
    flash("Saved the company details.", "success")
    return redirect(url_for(".edit_company"))
