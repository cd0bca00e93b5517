"""Reads and writes of the signed-in user's own profile."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.locks import lock_user
from dareecha.auth.models import UserSession
from dareecha.errors import NotFoundError
from dareecha.notifications.delivery import notify_user
from dareecha.notifications.enums import NotificationEvent
from dareecha.pin.tokens import require_pin
from dareecha.profiles.handles import flush_profile
from dareecha.profiles.inputs import ProfileInput
from dareecha.profiles.models import Education, Profile
from dareecha.profiles.onboarding import FINAL_STEP, VISIBILITY_STEP, complete_onboarding
from dareecha.profiles.public_codes import allocate_public_code
from dareecha.profiles.public_profiles import build_public_profile
from dareecha.profiles.schemas import MyProfile, ProfileFields, Visibility
from dareecha.settings import Settings


def build_my_profile(profile: Profile, *, base_url: str) -> MyProfile:
    return MyProfile(
        **dict(ProfileFields.model_validate(profile)),
        share_url=f"{base_url}/p/{profile.public_code}",
        preview=build_public_profile(profile),
    )


async def get_profile(session: AsyncSession, *, user_id: UUID) -> Profile:
    profile = await session.get(Profile, user_id)
    if profile is None:
        raise NotFoundError(f"user {user_id} has no profile", code="profile_not_found")
    return profile


def _list_protected_changes(profile: Profile, values: ProfileInput) -> list[NotificationEvent]:
    changes = []
    if values.visibility != Visibility.model_validate(profile.visibility):
        changes.append(NotificationEvent.VISIBILITY_CHANGED)
    if values.phone != profile.phone:
        changes.append(NotificationEvent.PHONE_CHANGED)
    return changes


def _apply_values(profile: Profile, values: ProfileInput) -> None:
    profile.handle = values.handle
    profile.display_name = values.display_name
    profile.dob = values.dob
    profile.gender = values.gender
    profile.city = values.city
    profile.domicile_district = values.domicile_district
    profile.interests = values.interests
    profile.phone = values.phone
    profile.socials = [link.model_dump() for link in values.socials]
    profile.visibility = values.visibility.model_dump()
    profile.education = [
        Education(position=position, **dict(entry))
        for position, entry in enumerate(values.education)
    ]


async def save_profile(
    session: AsyncSession,
    *,
    settings: Settings,
    user_session: UserSession,
    values: ProfileInput,
    pin_token: str | None,
) -> Profile:
    """Create or replace the profile. A first save is compared with no phone and nothing public."""
    user = user_session.user
    await lock_user(session, user=user)
    profile = await session.get(Profile, user.id) or Profile(
        user_id=user.id,
        public_code=await allocate_public_code(session),
        visibility={},
        completed_step=VISIBILITY_STEP,
    )
    protected_changes = _list_protected_changes(profile, values)
    if protected_changes:
        require_pin(settings=settings, user_session=user_session, pin_token=pin_token)

    _apply_values(profile, values)
    session.add(profile)
    await flush_profile(session)

    if profile.completed_step == FINAL_STEP:
        for event in protected_changes:
            await notify_user(session, user_id=user.id, event=event)
    else:
        await complete_onboarding(session, user=user)
    return profile


async def replace_public_code(
    session: AsyncSession, *, settings: Settings, user_session: UserSession, pin_token: str | None
) -> Profile:
    await lock_user(session, user=user_session.user)
    require_pin(settings=settings, user_session=user_session, pin_token=pin_token)
    profile = await get_profile(session, user_id=user_session.user_id)
    profile.public_code = await allocate_public_code(session)
    await notify_user(session, user_id=profile.user_id, event=NotificationEvent.ID_CODE_REPLACED)
    return profile
