from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parapet.models.accounts import Org, User
from parapet.models.base import CURRENT_TRANSACTION_ID, Base, Entity

# Pads each number to 10 digits, so that "Building 21" sorts before "Building 111".
SORT_NAME_SQL = (
    r"regexp_replace(regexp_replace(lower(name), '([0-9]+)', '000000000\1', 'g'), "
    r"'0*([0-9]{10,})', '\1', 'g')"
)


class Project(Entity):
    __tablename__ = "project"
    __table_args__ = (
        Index("ix_project_name", "org_id", "sort_name", "id"),
        Index(None, "org_id", "change_transaction_id"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("org.id"))
    name: Mapped[str]
    sort_name: Mapped[str] = mapped_column(Computed(SORT_NAME_SQL, persisted=True))
    customer_name: Mapped[str] = mapped_column(server_default="")
    site_address_label: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    roof_type: Mapped[str] = mapped_column(default="flat")
    status: Mapped[str] = mapped_column(default="active")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    contact_name: Mapped[str] = mapped_column(server_default="")
    contact_phone: Mapped[str] = mapped_column(server_default="")
    access_notes: Mapped[str] = mapped_column(server_default="")
    # The user who created the project on a phone. None if it was created in the console.
    field_creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    rev: Mapped[int] = mapped_column(server_default="1")  # Revision of the columns above.
    change_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    # change_sequence in the backup from which the database was last restored.
    backup_sequence: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # The transaction that last wrote this row, which every write to the project's records does.
    change_transaction_id: Mapped[int] = mapped_column(
        BigInteger, server_default=CURRENT_TRANSACTION_ID, onupdate=CURRENT_TRANSACTION_ID
    )
    last_activity_at: Mapped[datetime] = mapped_column(server_default=func.now())

    org: Mapped[Org] = relationship()
    field_creator: Mapped[User | None] = relationship()
    members: Mapped[list[User]] = relationship(
        secondary="project_member", order_by=(User.name, User.id)
    )
    memberships: Mapped[list["ProjectMember"]] = relationship(viewonly=True)

    @property
    def member_ids(self) -> list[UUID]:
        return [member.id for member in self.members]


class ProjectMember(Base):
    __tablename__ = "project_member"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_account.id"), primary_key=True, index=True
    )
    # The report types that the user reads as a viewer. None is all, types added later included.
    report_types: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
