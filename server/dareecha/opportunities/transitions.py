"""The status transitions of an opportunity, and their effect on its published record."""

from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.clock import get_current_time
from dareecha.errors import ConflictError, NotFoundError
from dareecha.opportunities.enums import ArchiveReason, Availability, RejectReasonCode
from dareecha.opportunities.enums import OpportunityStatus as Status
from dareecha.opportunities.models import Opportunity
from dareecha.opportunities.publication import publish_content, remove_content, set_availability


class Action(StrEnum):
    EDIT = "edit"
    WITHDRAW = "withdraw"
    APPROVE = "approve"
    REJECT = "reject"
    ARCHIVE_EXPIRED = "archive_expired"
    ARCHIVE_FAKE = "archive_fake"


class Transition(NamedTuple):
    sources: set[Status]
    target: Status
    availability: Availability
    # Set for archiving, which also requires an earlier approval.
    archive_reason: ArchiveReason | None = None


TRANSITIONS = {
    Action.EDIT: Transition(
        {Status.PENDING, Status.REJECTED, Status.LIVE}, Status.PENDING, Availability.UPDATING
    ),
    Action.WITHDRAW: Transition({Status.PENDING}, Status.WITHDRAWN, Availability.CLOSED),
    Action.APPROVE: Transition({Status.PENDING}, Status.LIVE, Availability.OPEN),
    Action.REJECT: Transition({Status.PENDING}, Status.REJECTED, Availability.CLOSED),
    Action.ARCHIVE_EXPIRED: Transition(
        set(Status) - {Status.ARCHIVED}, Status.ARCHIVED, Availability.CLOSED, ArchiveReason.EXPIRED
    ),
    Action.ARCHIVE_FAKE: Transition(
        set(Status), Status.ARCHIVED, Availability.REMOVED, ArchiveReason.FAKE
    ),
}


def is_action_allowed(opportunity: Opportunity, action: Action) -> bool:
    transition = TRANSITIONS[action]
    if opportunity.archive_reason == ArchiveReason.FAKE:
        return False
    if transition.archive_reason and opportunity.approved_at is None:
        return False
    return opportunity.status in transition.sources


async def lock_opportunity(session: AsyncSession, *, opportunity_id: UUID) -> Opportunity:
    """Load the working copy under a row lock, so that simultaneous actions run one at a time."""
    opportunity = await session.get(
        Opportunity, opportunity_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if opportunity is None:
        raise NotFoundError(f"opportunity {opportunity_id} does not exist")
    return opportunity


def require_version(opportunity: Opportunity, version: int) -> None:
    if version != opportunity.version:
        raise ConflictError(
            f"version {version} is stale: the current version is {opportunity.version}",
            code="stale_version",
        )


async def apply_action(
    session: AsyncSession,
    *,
    opportunity: Opportunity,
    action: Action,
    reject_reason: str | None = None,
    reject_reason_code: RejectReasonCode | None = None,
) -> None:
    """Move a locked opportunity to its next status, or raise ConflictError."""
    if not is_action_allowed(opportunity, action):
        raise ConflictError(
            f"action {action.value!r} is not allowed in status {opportunity.status.value!r}",
            code="illegal_transition",
        )
    transition = TRANSITIONS[action]
    opportunity.status = transition.target
    opportunity.reject_reason = reject_reason
    opportunity.reject_reason_code = reject_reason_code
    opportunity.archive_reason = transition.archive_reason
    opportunity.version += 1
    opportunity.updated_at = get_current_time()

    if action == Action.APPROVE:
        opportunity.approved_at = opportunity.approved_at or opportunity.updated_at
        await publish_content(session, opportunity=opportunity)
    elif action == Action.ARCHIVE_FAKE:
        # A poster can show a contact too. The daily job deletes an image that nothing uses.
        opportunity.image_id = None
        await remove_content(session, opportunity_id=opportunity.id)
    elif opportunity.approved_at is not None:
        await set_availability(
            session, opportunity_ids=[opportunity.id], availability=transition.availability
        )
