"""The notifications that a decision on an opportunity writes."""

from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.locations.catalog import ALL_BALOCHISTAN, CITIES
from dareecha.notifications.delivery import notify_users
from dareecha.notifications.enums import NotificationEvent
from dareecha.notifications.models import Notification, NotificationPreference
from dareecha.opportunities.models import Opportunity
from dareecha.saved_items.models import SavedItem


def select_alert_recipient_ids(opportunity: Opportunity) -> Select[UUID]:
    """Select the users, other than the submitter, whose preferences match `opportunity`."""
    city_slugs = [opportunity.city]
    if opportunity.city == ALL_BALOCHISTAN:
        city_slugs += CITIES
    elif opportunity.city in CITIES:
        city_slugs.append(ALL_BALOCHISTAN)
    cities = NotificationPreference.cities
    return select(NotificationPreference.user_id).where(
        NotificationPreference.categories.contains([opportunity.category.value]),
        (func.cardinality(cities) == 0) | cities.overlap(city_slugs),
        NotificationPreference.user_id.is_distinct_from(opportunity.submitted_by),
    )


def _select_saver_ids(opportunity: Opportunity) -> Select[UUID]:
    return select(SavedItem.user_id).where(SavedItem.opportunity_id == opportunity.id)


async def notify_new_opportunity(session: AsyncSession, *, opportunity: Opportunity) -> None:
    await notify_users(
        session,
        user_ids=select_alert_recipient_ids(opportunity),
        event=NotificationEvent.OPPORTUNITY_PUBLISHED,
        parameters={"title": opportunity.title},
        target_id=opportunity.id,
    )


async def notify_deadline_change(session: AsyncSession, *, opportunity: Opportunity) -> None:
    await notify_users(
        session,
        user_ids=_select_saver_ids(opportunity),
        event=NotificationEvent.SAVED_DEADLINE_CHANGED,
        parameters={"title": opportunity.title, "deadline": opportunity.deadline.isoformat()},
        target_id=opportunity.id,
    )


async def notify_removal(session: AsyncSession, *, opportunity: Opportunity, title: str) -> None:
    """Replace the notifications that advertised a fake opportunity with a warning to its savers."""
    await session.execute(
        delete(Notification).where(
            Notification.target_id == opportunity.id,
            # Redundant, but lets the query use the index on created_at.
            Notification.created_at >= opportunity.created_at,
        )
    )
    await notify_users(
        session,
        user_ids=_select_saver_ids(opportunity),
        event=NotificationEvent.SAVED_REMOVED,
        parameters={"title": title},
        target_id=opportunity.id,
    )
