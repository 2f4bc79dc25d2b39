"""The credit ledger. Nothing here commits, so credits move in the caller's transaction."""

from uuid import UUID

from sqlalchemy import func, select

from parapet.errors import ApiError, InvalidFieldError
from parapet.models import AnalysisJob, CreditEntry, Org, User, db
from parapet.services.sync.changes import publish_org_change

MAX_GRANT_AMOUNT = 1_000_000


def get_credit_balance(org_id: UUID) -> int:
    query = select(func.sum(CreditEntry.amount)).where(CreditEntry.org_id == org_id)
    return db.session.scalar(query) or 0


def grant_credits(
    org_id: UUID,
    amount: int,
    actor: User | None = None,
    note: str = "",
    entry_id: UUID | None = None,
) -> bool:
    """Add amount to the balance. Return False, adding nothing, if entry_id has been used."""
    if not 1 <= amount <= MAX_GRANT_AMOUNT:
        raise InvalidFieldError("amount", f"must be between 1 and {MAX_GRANT_AMOUNT}, got {amount}")
    _lock_ledger(org_id)
    if entry_id and db.session.get(CreditEntry, entry_id):
        return False
    db.session.add(
        CreditEntry(id=entry_id, org_id=org_id, kind="grant", amount=amount, user=actor, note=note)
    )
    return True


def charge_credits(analysis_job: AnalysisJob, user: User) -> None:
    """Deduct the job's cost, at most once, or raise insufficient_credits."""
    _lock_ledger(user.org_id)
    if _get_entry(analysis_job, "charge"):
        return
    balance = get_credit_balance(user.org_id)
    if balance < analysis_job.cost_credits:
        raise ApiError(
            "insufficient_credits",
            f"costCredits {analysis_job.cost_credits} exceeds the balance of {balance}",
        )
    db.session.add(
        CreditEntry(
            org_id=user.org_id,
            kind="charge",
            amount=-analysis_job.cost_credits,
            user_id=user.id,
            analysis_job_id=analysis_job.id,
        )
    )


def refund_credits(analysis_job: AnalysisJob) -> None:
    """Restore what the job was charged, at most once."""
    _lock_ledger(analysis_job.project.org_id)
    charge = _get_entry(analysis_job, "charge")
    if charge and not _get_entry(analysis_job, "refund"):
        db.session.add(
            CreditEntry(
                org_id=charge.org_id,
                kind="refund",
                amount=-charge.amount,
                user_id=charge.user_id,
                analysis_job_id=analysis_job.id,
            )
        )


def _lock_ledger(org_id: UUID) -> None:
    """Serialise the changes to the balance, and have open apps read it after the commit."""
    publish_org_change(org_id)
    db.session.execute(select(Org.id).where(Org.id == org_id).with_for_update(key_share=True))


def _get_entry(analysis_job: AnalysisJob, kind: str) -> CreditEntry | None:
    return db.session.scalar(
        select(CreditEntry).filter_by(analysis_job_id=analysis_job.id, kind=kind)
    )
