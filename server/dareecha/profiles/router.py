from typing import Annotated

from fastapi import APIRouter, Path, Query

from dareecha.auth.dependencies import CurrentUser, CurrentUserSession
from dareecha.database import DatabaseSession
from dareecha.pin.tokens import PinTokenHeader
from dareecha.profiles import public_profiles, service
from dareecha.profiles.handles import is_handle_available
from dareecha.profiles.inputs import Handle, ProfileInput
from dareecha.profiles.schemas import HandleAvailability, MyProfile, PublicProfile
from dareecha.settings import AppSettings

router = APIRouter(tags=["profiles"])


@router.get("/me/profile")
async def get_my_profile(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser
) -> MyProfile:
    profile = await service.get_profile(session, user_id=user.id)
    return service.build_my_profile(profile, base_url=settings.public_base_url)


@router.put("/me/profile")
async def save_my_profile(
    session: DatabaseSession,
    settings: AppSettings,
    user_session: CurrentUserSession,
    values: ProfileInput,
    pin_token: PinTokenHeader = None,
) -> MyProfile:
    """Once a PIN exists, a change of `phone` or `visibility` requires `X-Pin-Token`."""
    profile = await service.save_profile(
        session, settings=settings, user_session=user_session, values=values, pin_token=pin_token
    )
    return service.build_my_profile(profile, base_url=settings.public_base_url)


@router.post("/me/profile/public-code")
async def replace_public_code(
    session: DatabaseSession,
    settings: AppSettings,
    user_session: CurrentUserSession,
    pin_token: PinTokenHeader = None,
) -> MyProfile:
    profile = await service.replace_public_code(
        session, settings=settings, user_session=user_session, pin_token=pin_token
    )
    return service.build_my_profile(profile, base_url=settings.public_base_url)


@router.get("/me/handle-availability")
async def get_handle_availability(
    session: DatabaseSession, user: CurrentUser, handle: Annotated[Handle, Query()]
) -> HandleAvailability:
    is_available = await is_handle_available(session, handle=handle, user_id=user.id)
    return HandleAvailability(is_available=is_available)


@router.get("/profiles/{publicCode}")
async def get_public_profile(
    session: DatabaseSession, public_code: Annotated[str, Path(alias="publicCode")]
) -> PublicProfile:
    return await public_profiles.get_public_profile(session, public_code=public_code)
