from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.id_tokens import MAX_CLOCK_SKEW, Identity
from dareecha.auth.locks import lock_user
from dareecha.auth.models import User, UserSession
from dareecha.clock import get_current_time
from dareecha.errors import ApiError, ConflictError, ForbiddenError
from dareecha.notifications.delivery import notify_user
from dareecha.notifications.enums import NotificationEvent
from dareecha.pin.errors import PinLockedError, WrongPinError
from dareecha.pin.hashing import hash_pin, is_matching_pin
from dareecha.pin.tokens import require_pin
from dareecha.profiles.onboarding import complete_onboarding
from dareecha.settings import Settings

MAX_FAILED_ATTEMPT_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)
MAX_AUTHENTICATION_AGE = timedelta(minutes=5)


def _clear_failures(user: User) -> None:
    user.pin_failed_count = 0
    user.pin_locked_until = None


async def _record_failure(session: AsyncSession, *, user: User) -> ApiError:
    """Count one wrong PIN, lock at the limit, and return the error to answer with."""
    user.pin_failed_count += 1
    if user.pin_failed_count < MAX_FAILED_ATTEMPT_COUNT:
        return WrongPinError(remaining_attempts=MAX_FAILED_ATTEMPT_COUNT - user.pin_failed_count)
    locked_until = get_current_time() + LOCK_DURATION
    user.pin_failed_count = 0
    user.pin_locked_until = locked_until
    await notify_user(session, user_id=user.id, event=NotificationEvent.PIN_LOCKED)
    return PinLockedError(locked_until=locked_until)


async def verify_user_pin(
    session: AsyncSession, *, settings: Settings, user: User, pin: str
) -> None:
    await lock_user(session, user=user)
    if user.pin_hash is None:
        raise ConflictError("user has no PIN to verify", code="pin_not_set")
    if user.pin_locked_until is not None and user.pin_locked_until > get_current_time():
        raise PinLockedError(locked_until=user.pin_locked_until)
    if not await is_matching_pin(pin, pin_hash=user.pin_hash, pepper=settings.pin_pepper):
        error = await _record_failure(session, user=user)
        # Raising rolls the transaction back, so the failure is committed first.
        await session.commit()
        raise error
    _clear_failures(user)


async def set_user_pin(
    session: AsyncSession,
    *,
    settings: Settings,
    user_session: UserSession,
    pin: str,
    pin_token: str | None,
) -> None:
    user = user_session.user
    await lock_user(session, user=user)
    require_pin(settings=settings, user_session=user_session, pin_token=pin_token)
    if user.pin_hash is not None:
        await notify_user(session, user_id=user.id, event=NotificationEvent.PIN_CHANGED)
    user.pin_hash = await hash_pin(pin, pepper=settings.pin_pepper)
    user.pin_version += 1
    _clear_failures(user)
    await complete_onboarding(session, user=user)


def _is_recent_authentication(identity: Identity) -> bool:
    if identity.auth_time is None:
        return False
    age_seconds = get_current_time().timestamp() - identity.auth_time
    return -MAX_CLOCK_SKEW.total_seconds() <= age_seconds < MAX_AUTHENTICATION_AGE.total_seconds()


async def authorize_pin_reset(session: AsyncSession, *, user: User, identity: Identity) -> None:
    """Accept a fresh sign-in in place of the PIN. The old PIN stays until a new one is set."""
    if identity.subject != user.auth_subject:
        raise ForbiddenError("ID token's sub is not the session's user", code="wrong_account")
    if not _is_recent_authentication(identity):
        raise ForbiddenError(
            f"ID token's auth_time is missing or not within {MAX_AUTHENTICATION_AGE}",
            code="stale_sign_in",
        )
    await lock_user(session, user=user)
    user.pin_version += 1
