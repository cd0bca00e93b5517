from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dareecha.models import Base, CreationTime, PrimaryId, build_enum_check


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


class Organization(Base):
    __tablename__ = "organizations"
    __table_args__ = (
        build_enum_check("type", OrganizationType),
        build_enum_check("status", OrganizationStatus),
        CheckConstraint("NOT verified OR status IN ('approved', 'hidden')", name="verified_status"),
    )

    id: Mapped[PrimaryId]
    name: Mapped[str]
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


class OrganizationMember(Base):
    __tablename__ = "organization_members"

    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]
