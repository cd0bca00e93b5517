from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, validates

from dareecha.models import Base, CreationTime, PrimaryId, build_enum_check
from dareecha.search.tokens import split_tokens


class OrganizationType(StrEnum):
    NGO = "ngo"
    UNIVERSITY = "university"
    COMPANY = "company"
    INITIATIVE = "initiative"
    GOVERNMENT = "government"
    OTHER = "other"


class OrganizationStatus(StrEnum):
    """Only an approved organization is public."""

    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    HIDDEN = "hidden"


def build_name_key(name: str) -> str:
    """Reduce `name` to its normalized words, for sorting, searching and finding duplicates."""
    return " ".join(split_tokens(name))


class Organization(Base):
    __tablename__ = "organizations"
    __table_args__ = (
        build_enum_check("type", OrganizationType),
        build_enum_check("status", OrganizationStatus),
        CheckConstraint("NOT verified OR status IN ('approved', 'hidden')", name="verified_status"),
        Index(None, "name_key", "id"),
    )

    id: Mapped[PrimaryId]
    name: Mapped[str]
    # The "C" collation makes the order independent of the database's locale.
    name_key: Mapped[str] = mapped_column(Text(collation="C"))
    type: Mapped[OrganizationType]
    description: Mapped[str]
    city: Mapped[str]
    logo_image_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id"), index=True)
    verified: Mapped[bool] = mapped_column(default=False)
    status: Mapped[OrganizationStatus] = mapped_column(default=OrganizationStatus.PENDING)
    decline_reason: Mapped[str | None]
    requested_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]

    @validates("name")
    def update_name_key(self, _attribute_name: str, name: str) -> str:
        self.name_key = build_name_key(name)
        return name


class OrganizationMember(Base):
    __tablename__ = "organization_members"

    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]
