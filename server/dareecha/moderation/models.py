from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dareecha.models import Base, CreationTime, PrimaryId, build_enum_check


class ModerationActionType(StrEnum):
    APPROVE_OPPORTUNITY = "approve_opportunity"
    REJECT_OPPORTUNITY = "reject_opportunity"
    ARCHIVE_OPPORTUNITY = "archive_opportunity"
    DISMISS_REPORTS = "dismiss_reports"
    APPROVE_ORGANIZATION = "approve_organization"
    DECLINE_ORGANIZATION = "decline_organization"
    VERIFY_ORGANIZATION = "verify_organization"
    UNVERIFY_ORGANIZATION = "unverify_organization"
    EDIT_ORGANIZATION = "edit_organization"
    HIDE_ORGANIZATION = "hide_organization"
    UNHIDE_ORGANIZATION = "unhide_organization"
    ADD_MEMBER = "add_member"
    REMOVE_MEMBER = "remove_member"
    SUSPEND_USER = "suspend_user"
    REINSTATE_USER = "reinstate_user"
    SEND_ANNOUNCEMENT = "send_announcement"


class ModerationAction(Base):
    """One entry of the audit history."""

    __tablename__ = "moderation_actions"
    __table_args__ = (
        build_enum_check("type", ModerationActionType),
        Index(None, "created_at", "id"),
    )

    id: Mapped[PrimaryId]
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    type: Mapped[ModerationActionType]
    # The opportunity or organization, with its title or name at the time.
    target_id: Mapped[UUID | None]
    target_name: Mapped[str | None]
    affected_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[str | None]
    created_at: Mapped[CreationTime]
