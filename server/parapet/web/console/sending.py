"""The "Send to…" page of a report."""

from uuid import UUID

from flask import flash, g, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm
from wtforms import StringField, TextAreaField
from wtforms.validators import DataRequired

from parapet.catalog import LIMITS
from parapet.errors import InvalidFieldError
from parapet.parsing.text import normalize_line, normalize_lines
from parapet.schemas.accounts import MAX_EMAIL_LENGTH
from parapet.services.permissions import get_visible_report
from parapet.services.reports import recipients
from parapet.web.forms import EMAIL_INPUT_ATTRIBUTES, create_idempotency_field, limit_length
from parapet.web.readers import list_viewer_statuses


class SendForm(FlaskForm):
    idempotency_key = create_idempotency_field()
    email = StringField(
        "E-mail",
        [DataRequired("Enter an e-mail address."), limit_length(MAX_EMAIL_LENGTH)],
        render_kw=EMAIL_INPUT_ATTRIBUTES,
    )
    name = StringField("Name (optional)", [limit_length()], filters=[normalize_line])
    message = TextAreaField(
        "Message (optional)", [limit_length(LIMITS["maxCommentLength"])], filters=[normalize_lines]
    )

    def get_request(self) -> recipients.SendRequest:
        request_id = UUID(self.idempotency_key.data)
        return recipients.SendRequest(
            request_id, self.email.data, self.name.data, self.message.data
        )


def send_report(report_id: UUID) -> ResponseReturnValue:
    report = get_visible_report(g.admin, report_id)
    if report.snapshot_number == 0:
        flash("This draft can be sent once it's submitted.", "info")
        return redirect(url_for(".manage_report", report_id=report_id))
    form = SendForm()
    if form.validate_on_submit():
        try:
            recipient = recipients.send_report(g.admin, report_id, form.get_request())
        except InvalidFieldError as error:
            form.email.errors = (error.fields or {})["email"]
        else:
            flash(f"The link is on its way to {recipient.email}.", "success")
            return redirect(url_for(".send_report", report_id=report_id))
    statuses = list_viewer_statuses(g.admin, report)
    return render_template("console/send_report.html", report=report, form=form, statuses=statuses)
