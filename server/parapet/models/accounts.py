from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parapet.models.base import Base, Entity, JsonObject

if TYPE_CHECKING:
    from parapet.models.reports import AnalysisJob

FORMER_USER_NAME = "Former user"
DEFAULT_NOTIFY_PREFS = {"reportSubmitted": True, "reportCommented": True, "analysisDone": True}


class Org(Entity):
    __tablename__ = "org"

    name: Mapped[str]
    status: Mapped[str] = mapped_column(default="active")  # active, suspended
    default_time_zone: Mapped[str | None]
    phone: Mapped[str] = mapped_column(server_default="")
    email: Mapped[str] = mapped_column(server_default="")
    address: Mapped[str] = mapped_column(server_default="")
    website: Mapped[str] = mapped_column(server_default="")
    licence_number: Mapped[str] = mapped_column(server_default="")
    report_disclaimer: Mapped[str] = mapped_column(server_default="")
    logo: Mapped[bytes | None] = mapped_column(deferred=True)  # A PNG.
    logo_sha256: Mapped[str | None]


class User(Entity):
    __tablename__ = "user_account"
    __table_args__ = (Index("ix_user_account_name", "org_id", text("lower(name)"), "id"),)

    org_id: Mapped[UUID] = mapped_column(ForeignKey("org.id"))
    email: Mapped[str | None] = mapped_column(unique=True)  # Normalised; None once deleted.
    name: Mapped[str] = mapped_column(default="")
    role: Mapped[str]
    status: Mapped[str] = mapped_column(default="active")  # active, disabled, deleted
    email_verified: Mapped[bool] = mapped_column(default=False)
    has_access_to_all_projects: Mapped[bool] = mapped_column(server_default=false())
    password_hash: Mapped[str | None]
    notify_prefs: Mapped[JsonObject] = mapped_column(default=lambda: dict(DEFAULT_NOTIFY_PREFS))
    rev: Mapped[int] = mapped_column(default=0)  # Revision of notify_prefs.
    # The transaction that last changed the name, role, status or access.
    change_transaction_id: Mapped[int] = mapped_column(BigInteger, server_default="0")

    org: Mapped[Org] = relationship()

    @property
    def display_name(self) -> str:
        return FORMER_USER_NAME if self.status == "deleted" else self.name

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AuthToken(Entity):
    """A session. Its id is the token's jti claim; deleting the row revokes the token."""

    __tablename__ = "auth_token"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()


class SignInCode(Base):
    """The one-time code that was last mailed to a user."""

    __tablename__ = "sign_in_code"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)


class SignInAttempt(Entity):
    __tablename__ = "sign_in_attempt"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), index=True)
    kind: Mapped[str]  # code_request, wrong_password


class CreditEntry(Entity):
    """A ledger line. An organisation's balance is the sum of its amounts."""

    __tablename__ = "credit_entry"
    __table_args__ = (
        Index(None, "org_id", "created_at"),
        Index(None, "analysis_job_id", "kind", unique=True),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("org.id"))
    kind: Mapped[str]  # grant, charge, refund
    amount: Mapped[int]  # Negative for a charge.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    analysis_job_id: Mapped[UUID | None] = mapped_column(ForeignKey("analysis_job.id"))
    note: Mapped[str] = mapped_column(default="")

    user: Mapped[User | None] = relationship()
    analysis_job: Mapped["AnalysisJob | None"] = relationship()
