from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from dareecha.models import Base, CreationTime, PrimaryId, build_enum_check
from dareecha.opportunities.enums import (
    ArchiveReason,
    Availability,
    Category,
    Mode,
    OpportunityStatus,
    RejectReasonCode,
)

# The predicate of the partial indexes. A query must repeat it to use them.
IS_LISTED = text("availability = 'open' AND NOT organization_hidden")


class OpportunityContent:
    """The columns that a moderator reviews and that approval copies to the published record."""

    category: Mapped[Category]
    title: Mapped[str]
    description: Mapped[str]
    eligibility: Mapped[str] = mapped_column(default="")
    benefits: Mapped[str] = mapped_column(default="")
    city: Mapped[str]
    mode: Mapped[Mode]
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    deadline: Mapped[date]
    how_to_apply: Mapped[str] = mapped_column(default="")
    apply_url: Mapped[str | None]
    contact: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(default=list)
    # EligibilityCriteria.model_dump(mode="json")
    criteria: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id"), index=True)
    organization_id: Mapped[UUID | None] = mapped_column(ForeignKey("organizations.id"))


CONTENT_FIELD_NAMES = tuple(OpportunityContent.__annotations__)


class Opportunity(OpportunityContent, Base):
    """The submitter's working copy. Only its editors and moderators may read it."""

    __tablename__ = "opportunities"
    __table_args__ = (
        build_enum_check("category", Category),
        build_enum_check("mode", Mode),
        build_enum_check("status", OpportunityStatus),
        build_enum_check("reject_reason_code", RejectReasonCode),
        build_enum_check("archive_reason", ArchiveReason),
        CheckConstraint("char_length(title) BETWEEN 5 AND 120", name="title_length"),
        CheckConstraint("char_length(description) BETWEEN 30 AND 5000", name="description_length"),
        CheckConstraint("end_date >= start_date", name="date_order"),
        CheckConstraint("apply_url LIKE 'https://%'", name="apply_url_scheme"),
        CheckConstraint(
            "apply_url IS NOT NULL OR contact IS NOT NULL", name="apply_url_or_contact"
        ),
        CheckConstraint("status <> 'rejected' OR reject_reason IS NOT NULL", name="reject_reason"),
        CheckConstraint("status <> 'live' OR approved_at IS NOT NULL", name="live_is_approved"),
        UniqueConstraint("submitted_by", "idempotency_key"),
        Index(None, "submitted_by", "created_at", "id"),
        Index(None, "organization_id", "created_at", "id"),
        Index(None, "status", "deadline"),
        Index(None, "city", "deadline"),
        # A hash index has no limit on the length of its values.
        Index(None, "link_key", postgresql_using="hash"),
    )

    id: Mapped[PrimaryId]
    submitted_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    status: Mapped[OpportunityStatus] = mapped_column(default=OpportunityStatus.PENDING)
    reject_reason: Mapped[str | None]
    reject_reason_code: Mapped[RejectReasonCode | None]
    archive_reason: Mapped[ArchiveReason | None]
    # Incremented by every transition.
    version: Mapped[int] = mapped_column(default=1)
    idempotency_key: Mapped[str | None]
    # The canonical form of apply_url, for finding duplicates.
    link_key: Mapped[str | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    # The first approval.
    approved_at: Mapped[datetime | None]


def _build_listed_index(name: str, *column_names: str, method: str = "btree") -> Index:
    return Index(
        f"ix_published_opportunities_{name}",
        *column_names,
        postgresql_where=IS_LISTED,
        postgresql_using=method,
    )


class PublishedOpportunity(OpportunityContent, Base):
    """The last approved content: the only source for anything that other users see."""

    __tablename__ = "published_opportunities"
    __table_args__ = (
        build_enum_check("category", Category),
        build_enum_check("mode", Mode),
        build_enum_check("availability", Availability),
        Index(None, "organization_id"),
        # The trailing filter columns let PostgreSQL skip non-matching rows without reading them.
        _build_listed_index("newest", "approved_at", "id", "category", "mode"),
        _build_listed_index("closing_soon", "deadline", "id", "category", "mode"),
        _build_listed_index("city", "city", "category", "mode"),
        _build_listed_index("organization", "organization_id", "deadline"),
        _build_listed_index(
            "headline", "headline_vector", "category", "city", "mode", method="gin"
        ),
        _build_listed_index("full_text", "full_vector", "category", "city", "mode", method="gin"),
    )

    id: Mapped[UUID] = mapped_column(
        ForeignKey("opportunities.id", ondelete="CASCADE"), primary_key=True
    )
    # Stays "open" between the deadline and the daily job, so readers also compare `deadline`.
    availability: Mapped[Availability]
    organization_hidden: Mapped[bool] = mapped_column(default=False)
    # Incremented by every change that a phone's cached copy must follow.
    revision: Mapped[int]
    approved_at: Mapped[datetime]
    headline_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    full_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
