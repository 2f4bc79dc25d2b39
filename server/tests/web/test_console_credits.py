from uuid import uuid4

import pytest

from parapet.models import AnalysisJob
from parapet.services.accounts.credits import charge_credits, get_credit_balance, grant_credits
from tests.support.factories import create_report, save_row
from tests.web.support import follow_redirect, get_hidden_fields, get_text, submit_form

CREDITS_PATH = "/console/credits"


@pytest.mark.parametrize("amount", ["1500", " 1,500 ", "1 500", "+1500"])
def test_added_credits_show_in_the_balance(console, amount):
    response = submit_form(console, CREDITS_PATH, amount=amount)

    assert "Balance 1,500" in get_text(follow_redirect(console, response))


@pytest.mark.parametrize("amount", ["", "0", "-5", "1.5", "1,5", "1.500", "ten", "1000001"])
def test_invalid_amount_is_refused(console, org, amount):
    response = submit_form(console, CREDITS_PATH, amount=amount)

    assert "Enter a whole number from 1 to 1,000,000." in get_text(response)
    assert get_credit_balance(org.id) == 0


def test_form_submitted_twice_adds_the_credits_once(console, org):
    fields = get_hidden_fields(console, CREDITS_PATH) | {"amount": "50"}

    console.post(CREDITS_PATH, data=fields)
    console.post(CREDITS_PATH, data=fields)

    assert get_credit_balance(org.id) == 50


def test_ledger_shows_who_spent_what(console, org, project, inspector):
    job = AnalysisJob(
        project_id=project.id,
        inspection_id=create_report(inspector, project).id,
        author_id=inspector.id,
        photo_ids=[uuid4(), uuid4()],
        cost_credits=2,
    )
    grant_credits(org.id, 5)
    charge_credits(save_row(job), inspector)

    ledger = get_text(console.get(f"{CREDITS_PATH}?search=lakeside"))

    assert "AI analysis Lakeside Warehouse · 2 photos Test Inspector" in ledger
    assert "−2" in ledger
