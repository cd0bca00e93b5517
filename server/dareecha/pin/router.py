from fastapi import APIRouter

from dareecha.auth.dependencies import CurrentUserSession
from dareecha.auth.provider import ProviderClient, fetch_identity
from dareecha.auth.schemas import AuthorizationCode
from dareecha.database import DatabaseSession
from dareecha.pin.errors import PinLockedResponse
from dareecha.pin.schemas import PinGrant, PinInput
from dareecha.pin.service import authorize_pin_reset, set_user_pin, verify_user_pin
from dareecha.pin.tokens import PinTokenHeader, encode_pin_token
from dareecha.settings import AppSettings

router = APIRouter(tags=["pin"])


@router.put("/me/pin")
async def set_pin(
    session: DatabaseSession,
    settings: AppSettings,
    user_session: CurrentUserSession,
    body: PinInput,
    pin_token: PinTokenHeader = None,
) -> PinGrant:
    await set_user_pin(
        session, settings=settings, user_session=user_session, pin=body.pin, pin_token=pin_token
    )
    return PinGrant(pin_token=encode_pin_token(settings=settings, user_session=user_session))


@router.post("/me/pin/verify", responses={423: {"model": PinLockedResponse}})
async def verify_pin(
    session: DatabaseSession,
    settings: AppSettings,
    user_session: CurrentUserSession,
    body: PinInput,
) -> PinGrant:
    await verify_user_pin(session, settings=settings, user=user_session.user, pin=body.pin)
    return PinGrant(pin_token=encode_pin_token(settings=settings, user_session=user_session))


@router.post("/me/pin/reset")
async def reset_pin(
    session: DatabaseSession,
    client: ProviderClient,
    settings: AppSettings,
    user_session: CurrentUserSession,
    body: AuthorizationCode,
) -> PinGrant:
    # Returns the connection that authenticated the session to the pool before the slow request.
    await session.commit()
    identity = await fetch_identity(client, settings=settings, authorization=body)
    await authorize_pin_reset(session, user=user_session.user, identity=identity)
    return PinGrant(pin_token=encode_pin_token(settings=settings, user_session=user_session))
