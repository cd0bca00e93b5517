from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from dareecha.models import Base, CreationTime, PrimaryId, build_enum_check


class ReportReason(StrEnum):
    FAKE = "fake"
    EXPIRED = "expired"
    WRONG_INFO = "wrong_info"
    OTHER = "other"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        build_enum_check("reason", ReportReason),
        UniqueConstraint("opportunity_id", "user_id"),
        Index(None, "user_id", "created_at"),
        Index(None, "opportunity_id", postgresql_where=text("resolved_at IS NULL")),
    )

    id: Mapped[PrimaryId]
    opportunity_id: Mapped[UUID] = mapped_column(
        ForeignKey("published_opportunities.id", ondelete="CASCADE")
    )
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]
