"""PIN tokens: short-lived proof that one session passed the PIN check."""

from datetime import timedelta
from typing import Annotated

from fastapi import Header

from dareecha.auth.models import UserSession
from dareecha.auth.signing import decode_token, encode_token
from dareecha.clock import get_current_time
from dareecha.errors import ForbiddenError
from dareecha.settings import Settings

PIN_TOKEN_LIFETIME = timedelta(minutes=5)
PIN_AUDIENCE = "pin"

PinTokenHeader = Annotated[str | None, Header(alias="X-Pin-Token")]


def _build_binding(user_session: UserSession) -> dict[str, object]:
    return {"sid": str(user_session.id), "pin_version": user_session.user.pin_version}


def encode_pin_token(*, settings: Settings, user_session: UserSession) -> str:
    claims = {**_build_binding(user_session), "exp": get_current_time() + PIN_TOKEN_LIFETIME}
    return encode_token(claims, settings=settings, audience=PIN_AUDIENCE)


def require_pin(*, settings: Settings, user_session: UserSession, pin_token: str | None) -> None:
    """Refuse the request if the user has a PIN and `pin_token` is not current.

    Call after `lock_user`, so that a concurrent PIN change is seen.
    """
    if user_session.user.pin_hash is None:
        return
    claims = decode_token(pin_token or "", settings=settings, audience=PIN_AUDIENCE) or {}
    if any(claims.get(name) != value for name, value in _build_binding(user_session).items()):
        raise ForbiddenError(
            "X-Pin-Token header is missing, expired or invalid", code="pin_required"
        )
