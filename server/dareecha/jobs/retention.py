"""Deletes the rows that have outlived their retention period."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import UserSession
from dareecha.auth.sessions import SESSION_IDLE_TIMEOUT
from dareecha.clock import get_current_time
from dareecha.images.models import Image
from dareecha.notifications.models import Notification
from dareecha.opportunities.models import Opportunity, PublishedOpportunity
from dareecha.organizations.models import Organization

UNUSED_IMAGE_RETENTION = timedelta(days=1)
NOTIFICATION_RETENTION = timedelta(days=90)


async def delete_unused_images(session: AsyncSession) -> Sequence[UUID]:
    """Delete the rows and return their ids. The caller deletes the files after the commit."""
    unused_image_ids = (
        select(Image.id)
        .where(
            Image.created_at < get_current_time() - UNUSED_IMAGE_RETENTION,
            ~exists().where(Opportunity.image_id == Image.id),
            ~exists().where(PublishedOpportunity.image_id == Image.id),
            ~exists().where(Organization.logo_image_id == Image.id),
        )
        # A locked image is being attached to something by a request in progress.
        .with_for_update(skip_locked=True)
        .correlate(None)
    )
    result = await session.scalars(
        delete(Image).where(Image.id.in_(unused_image_ids)).returning(Image.id)
    )
    return result.all()


async def delete_old_notifications(session: AsyncSession) -> None:
    is_old = Notification.created_at < get_current_time() - NOTIFICATION_RETENTION
    old_ids = select(Notification.id).where(is_old).with_for_update(skip_locked=True)
    await session.execute(delete(Notification).where(is_old, Notification.id.in_(old_ids)))


async def delete_idle_sessions(session: AsyncSession) -> None:
    is_idle = UserSession.last_used_at < get_current_time() - SESSION_IDLE_TIMEOUT
    idle_ids = select(UserSession.id).where(is_idle).with_for_update(skip_locked=True)
    await session.execute(delete(UserSession).where(UserSession.id.in_(idle_ids)))
