from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dareecha.models import Base, CreationTime, PrimaryId, build_enum_check


class Role(StrEnum):
    USER = "user"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (build_enum_check("role", Role),)

    id: Mapped[PrimaryId]
    auth_subject: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(default=Role.USER)
    created_at: Mapped[CreationTime]
    # A bcrypt string, which carries its own salt.
    pin_hash: Mapped[str | None]
    # Incremented by a PIN change or reset, which invalidates earlier PIN tokens.
    pin_version: Mapped[int] = mapped_column(default=0, server_default="0")
    pin_failed_count: Mapped[int] = mapped_column(default=0)
    pin_locked_until: Mapped[datetime | None]
    posting_rules_accepted_at: Mapped[datetime | None]
    posting_suspended_at: Mapped[datetime | None]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
