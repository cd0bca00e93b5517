from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dareecha.models import Base, CreationTime, build_enum_check
from dareecha.notifications.enums import NotificationEvent, NotificationType


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        build_enum_check("type", NotificationType),
        build_enum_check("event", NotificationEvent),
        Index(None, "user_id", "id"),
        Index(None, "user_id", postgresql_where=text("NOT read")),
        Index(None, "created_at", postgresql_using="brin"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    event: Mapped[NotificationEvent]
    parameters: Mapped[dict[str, str]] = mapped_column(JSONB)
    title: Mapped[str]
    body: Mapped[str]
    target_id: Mapped[UUID | None]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class NotificationPreference(Base):
    """No category means no opportunity alerts. No city means every city."""

    __tablename__ = "notification_preferences"
    __table_args__ = (Index(None, "device_token", unique=True),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    categories: Mapped[list[str]] = mapped_column(default=list)
    cities: Mapped[list[str]] = mapped_column(default=list)
    account_updates: Mapped[bool] = mapped_column(default=True)
    device_token: Mapped[str | None]
