"""The only code that decides which profile values other people can see."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.errors import NotFoundError
from dareecha.profiles.models import Profile
from dareecha.profiles.onboarding import FINAL_STEP
from dareecha.profiles.public_codes import normalize_public_code
from dareecha.profiles.schemas import PublicProfile, Visibility


def build_public_profile(profile: Profile) -> PublicProfile:
    public_values = {
        field_name: getattr(profile, field_name) or None
        for field_name, is_public in Visibility.model_validate(profile.visibility)
        if is_public
    }
    return PublicProfile(public_code=profile.public_code, handle=profile.handle, **public_values)


async def get_public_profile(session: AsyncSession, *, public_code: str) -> PublicProfile:
    """Raise NotFoundError unless `public_code`, in any letter case, names a completed profile."""
    profile = await session.scalar(
        select(Profile).where(
            Profile.public_code == normalize_public_code(public_code),
            Profile.completed_step == FINAL_STEP,
        )
    )
    if profile is None:
        raise NotFoundError("no completed profile has this publicCode", code="profile_not_found")
    return build_public_profile(profile)
