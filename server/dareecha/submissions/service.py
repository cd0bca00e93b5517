from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.locks import lock_user
from dareecha.auth.models import User
from dareecha.clock import get_current_time
from dareecha.errors import ConflictError, InvalidFieldError
from dareecha.opportunities.enums import OpportunityStatus
from dareecha.opportunities.models import Opportunity
from dareecha.opportunities.transitions import (
    Action,
    apply_action,
    lock_opportunity,
    require_version,
)
from dareecha.quotas import require_daily_quota
from dareecha.submissions.access import (
    build_organization_error,
    lock_submission,
    require_membership,
    require_posting_permission,
    require_usable_image,
)
from dareecha.submissions.content import build_content, get_content, merge_update, set_content
from dareecha.submissions.inputs import OpportunityCreate, OpportunityInput, OpportunityUpdate

MAX_DAILY_SUBMISSION_COUNT = 10


def _record_rules_acceptance(user: User, *, is_accepted: bool) -> None:
    if user.posting_rules_accepted_at is not None:
        return
    if not is_accepted:
        raise InvalidFieldError(
            field="acceptsPostingRules",
            code="posting_rules_required",
            message="Accept the posting rules to send your first post.",
        )
    user.posting_rules_accepted_at = get_current_time()


async def _replace_content(
    session: AsyncSession, *, user: User, opportunity: Opportunity, body: OpportunityInput
) -> None:
    await require_membership(session, user=user, organization_id=opportunity.organization_id)
    if body.organization_id != opportunity.organization_id:
        if opportunity.submitted_by != user.id:
            raise build_organization_error(
                code="organization_locked",
                message="Only the person who posted this can change its organization.",
            )
        await require_membership(session, user=user, organization_id=body.organization_id)
    await require_usable_image(session, user=user, image_id=body.image_id)
    set_content(opportunity, body)


async def _apply_retry(
    session: AsyncSession, *, user: User, opportunity_id: UUID, body: OpportunityInput
) -> None:
    """Handle a repeated Idempotency-Key. Changed content edits the submission until its review."""
    opportunity = await lock_opportunity(session, opportunity_id=opportunity_id)
    if build_content(body) == get_content(opportunity):
        return
    if opportunity.status != OpportunityStatus.PENDING:
        raise ConflictError(
            f"Idempotency-Key belongs to opportunity {opportunity.id}, which has different "
            f"content and status {opportunity.status.value!r}",
            code="idempotency_key_reused",
        )
    await apply_action(session, opportunity=opportunity, action=Action.EDIT)
    await _replace_content(session, user=user, opportunity=opportunity, body=body)


async def create_submission(
    session: AsyncSession, *, user: User, body: OpportunityCreate, idempotency_key: str | None
) -> UUID:
    await lock_user(session, user=user)
    require_posting_permission(user)
    if idempotency_key is not None:
        existing_id = await session.scalar(
            select(Opportunity.id).filter_by(submitted_by=user.id, idempotency_key=idempotency_key)
        )
        if existing_id is not None:
            await _apply_retry(session, user=user, opportunity_id=existing_id, body=body)
            return existing_id

    await require_daily_quota(
        session,
        name="submission",
        is_own_row=Opportunity.submitted_by == user.id,
        created_at=Opportunity.created_at,
        max_row_count=MAX_DAILY_SUBMISSION_COUNT,
    )
    await require_membership(session, user=user, organization_id=body.organization_id)
    await require_usable_image(session, user=user, image_id=body.image_id)
    _record_rules_acceptance(user, is_accepted=body.accepts_posting_rules)
    opportunity = Opportunity(submitted_by=user.id, idempotency_key=idempotency_key)
    set_content(opportunity, body)
    session.add(opportunity)
    await session.flush()
    return opportunity.id


async def edit_submission(
    session: AsyncSession, *, user: User, opportunity_id: UUID, update: OpportunityUpdate
) -> None:
    opportunity = await lock_submission(session, user=user, opportunity_id=opportunity_id)
    require_posting_permission(user)
    require_version(opportunity, update.version)
    # The transition comes first, so that an illegal one is 409 even when the deadline has passed.
    await apply_action(session, opportunity=opportunity, action=Action.EDIT)
    body = merge_update(opportunity, update)
    await _replace_content(session, user=user, opportunity=opportunity, body=body)


async def withdraw_submission(session: AsyncSession, *, user: User, opportunity_id: UUID) -> None:
    opportunity = await lock_submission(session, user=user, opportunity_id=opportunity_id)
    await apply_action(session, opportunity=opportunity, action=Action.WITHDRAW)
