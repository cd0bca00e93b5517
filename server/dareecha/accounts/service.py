from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.locks import lock_user
from dareecha.auth.models import User, UserSession
from dareecha.auth.revocation import revoke_all_sessions
from dareecha.opportunities.models import Opportunity
from dareecha.organizations.models import Organization
from dareecha.pin.tokens import require_pin
from dareecha.row_locks import lock_rows
from dareecha.settings import Settings


async def delete_account(
    session: AsyncSession, *, settings: Settings, user_session: UserSession, pin_token: str | None
) -> None:
    """Delete the user. Foreign keys delete their own rows and anonymize what they submitted."""
    user = user_session.user
    await lock_user(session, user=user)
    require_pin(settings=settings, user_session=user_session, pin_token=pin_token)
    # A decision locks its target and then refers to the user. It must finish before the DELETE,
    # which locks the user and then the same target.
    await lock_rows(
        session, id_column=Opportunity.id, condition=Opportunity.submitted_by == user.id
    )
    await lock_rows(
        session, id_column=Organization.id, condition=Organization.requested_by == user.id
    )
    await revoke_all_sessions(session, user_id=user.id)
    await session.execute(delete(User).where(User.id == user.id))
