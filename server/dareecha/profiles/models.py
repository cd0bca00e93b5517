from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dareecha.models import Base, PrimaryId, build_enum_check
from dareecha.profiles.enums import EducationLevel, Gender

HANDLE_INDEX_NAME = "uq_profiles_lower_handle"


class Education(Base):
    __tablename__ = "education_entries"
    __table_args__ = (
        build_enum_check("level", EducationLevel),
        CheckConstraint("end_year >= start_year", name="year_order"),
    )

    id: Mapped[PrimaryId]
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.user_id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    institution: Mapped[str]
    level: Mapped[EducationLevel]
    field: Mapped[str]
    start_year: Mapped[int]
    end_year: Mapped[int | None]


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        build_enum_check("gender", Gender),
        CheckConstraint("handle ~ '^[A-Za-z0-9_]{3,20}$'", name="handle_format"),
        CheckConstraint("char_length(public_code) = 8", name="public_code_length"),
        Index(HANDLE_INDEX_NAME, text("lower(handle)"), unique=True),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    public_code: Mapped[str] = mapped_column(unique=True)
    handle: Mapped[str]
    display_name: Mapped[str]
    dob: Mapped[date | None]
    gender: Mapped[Gender | None]
    city: Mapped[str]
    domicile_district: Mapped[str | None]
    phone: Mapped[str | None]
    socials: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    interests: Mapped[list[str]] = mapped_column(default=list)
    # Keys are the camelCase field names. A missing key is private.
    visibility: Mapped[dict[str, bool]] = mapped_column(JSONB, default=dict)
    completed_step: Mapped[int]

    education: Mapped[list[Education]] = relationship(
        order_by=Education.position, cascade="all, delete-orphan", lazy="selectin"
    )
