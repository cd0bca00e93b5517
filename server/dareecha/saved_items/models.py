from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dareecha.models import Base, CreationTime


class SavedItem(Base):
    __tablename__ = "saved_items"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    opportunity_id: Mapped[UUID] = mapped_column(
        ForeignKey("published_opportunities.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    saved_at: Mapped[CreationTime]
    applied_at: Mapped[datetime | None]
