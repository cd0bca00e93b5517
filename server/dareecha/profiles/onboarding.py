from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.notifications.delivery import notify_user
from dareecha.notifications.enums import NotificationEvent
from dareecha.profiles.models import Profile

VISIBILITY_STEP = 6
FINAL_STEP = 8


async def complete_onboarding(session: AsyncSession, *, user: User) -> None:
    """Publish the ID once `user` has both a profile and a PIN; otherwise do nothing.

    The caller holds `lock_user`, so a concurrent profile save and PIN setup see each other.
    """
    if user.pin_hash is None:
        return
    completed_user_id = await session.scalar(
        update(Profile)
        .where(Profile.user_id == user.id, Profile.completed_step < FINAL_STEP)
        .values(completed_step=FINAL_STEP)
        .returning(Profile.user_id)
    )
    if completed_user_id is not None:
        await notify_user(session, user_id=user.id, event=NotificationEvent.ID_CREATED)
