from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parapet.models.accounts import Org, User
from parapet.models.base import Base, Entity


class Project(Entity):
    __tablename__ = "project"
    __table_args__ = (Index("ix_project_name", "org_id", text("lower(name)"), "id"),)

    org_id: Mapped[UUID] = mapped_column(ForeignKey("org.id"))
    name: Mapped[str]
    site_address_label: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    roof_type: Mapped[str] = mapped_column(default="flat")
    status: Mapped[str] = mapped_column(default="active")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    change_sequence: Mapped[int] = mapped_column(BigInteger, default=0)

    org: Mapped[Org] = relationship()
    members: Mapped[list[User]] = relationship(
        secondary="project_member", order_by=(User.name, User.id)
    )

    @property
    def member_ids(self) -> list[UUID]:
        return [member.id for member in self.members]


class ProjectMember(Base):
    __tablename__ = "project_member"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_account.id"), primary_key=True, index=True
    )
