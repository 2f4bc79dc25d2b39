import re
from uuid import UUID

from flask import Blueprint, flash, g, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm
from sqlalchemy import select
from sqlalchemy.orm import selectinload
from wtforms import Field, StringField, ValidationError

from parapet.models import AnalysisJob, CreditEntry
from parapet.parsing.text import normalize_line
from parapet.presentation.formatting import format_count
from parapet.services.accounts.credits import MAX_GRANT_AMOUNT, get_credit_balance
from parapet.services.accounts.orgs import add_credits
from parapet.web.forms import create_idempotency_field, limit_length
from parapet.web.paging import load_page
from parapet.web.search import Condition, SearchTerm

KIND_LABELS = {"grant": "Credits added", "charge": "AI analysis", "refund": "Refund"}
FILTERS = {
    "Added": CreditEntry.kind == "grant",
    "Spent": CreditEntry.kind == "charge",
    "Refunded": CreditEntry.kind == "refund",
}
WHOLE_NUMBER = re.compile(r"\+?(\d{1,9}|\d{1,3}([, ]\d{3}){1,2})")

blueprint = Blueprint("credits", __name__, url_prefix="/credits")


class CreditForm(FlaskForm):
    idempotency_key = create_idempotency_field()
    amount = StringField("Number of credits", filters=[normalize_line])
    note = StringField("Note (optional)", [limit_length()], filters=[normalize_line])

    def validate_amount(self, field: Field) -> None:
        if not (WHOLE_NUMBER.fullmatch(field.data) and 1 <= self.get_amount() <= MAX_GRANT_AMOUNT):
            raise ValidationError(f"Enter a whole number from 1 to {MAX_GRANT_AMOUNT:,}.")

    def get_amount(self) -> int:
        return int(re.sub(r"\D", "", self.amount.data))


def match_entry(term: SearchTerm) -> Condition:
    return (
        term.match_text(CreditEntry.note)
        | term.match_label(CreditEntry.kind, KIND_LABELS)
        | term.match_user(CreditEntry.user_id)
        | CreditEntry.analysis_job.has(term.match_project(AnalysisJob.project_id))
    )


@blueprint.route("", methods=["GET", "POST"])
def manage_credits() -> ResponseReturnValue:
    form = CreditForm()
    if form.validate_on_submit():
        entry_id, amount = UUID(form.idempotency_key.data), form.get_amount()
        add_credits(g.admin, entry_id=entry_id, amount=amount, note=form.note.data)
        flash(f"Added {format_count(amount, 'credit')}.", "success")
        return redirect(url_for(".manage_credits"))
    query = (
        select(CreditEntry)
        .filter_by(org_id=g.admin.org_id)
        .options(
            selectinload(CreditEntry.user),
            selectinload(CreditEntry.analysis_job).joinedload(AnalysisJob.project),
        )
        .order_by(CreditEntry.created_at.desc(), CreditEntry.id)
    )
    return render_template(
        "console/credits.html",
        form=form,
        balance=get_credit_balance(g.admin.org_id),
        page=load_page(query, match_entry, FILTERS),
        kind_labels=KIND_LABELS,
    )
