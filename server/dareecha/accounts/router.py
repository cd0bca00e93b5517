from fastapi import APIRouter

from dareecha.accounts.schemas import About, Account, build_account
from dareecha.accounts.service import delete_account
from dareecha.auth.dependencies import CurrentUser, CurrentUserSession
from dareecha.database import DatabaseSession
from dareecha.pin.tokens import PinTokenHeader
from dareecha.settings import AppSettings

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_me(user: CurrentUser) -> Account:
    return build_account(user)


@router.delete("/me", status_code=204)
async def delete_me(
    session: DatabaseSession,
    settings: AppSettings,
    user_session: CurrentUserSession,
    pin_token: PinTokenHeader = None,
) -> None:
    await delete_account(session, settings=settings, user_session=user_session, pin_token=pin_token)


@router.get("/about")
async def get_about(settings: AppSettings) -> About:
    return About(support_contact=settings.support_contact)
