from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dareecha.models import Base, CreationTime, PrimaryId


class Image(Base):
    """An upload. Its random id is also the name of its files."""

    __tablename__ = "images"
    __table_args__ = (Index(None, "uploader_id", "created_at"),)

    id: Mapped[PrimaryId]
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    created_at: Mapped[CreationTime]
