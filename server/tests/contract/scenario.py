"""One row of each kind that a route can act on."""

from types import SimpleNamespace

from dareecha.clock import get_current_time
from dareecha.moderation.audit import record_action
from dareecha.moderation.models import ModerationActionType
from dareecha.organizations.models import OrganizationStatus
from dareecha.reports.models import Report, ReportReason
from dareecha.saved_items.models import SavedItem
from tests.factories import (
    create_image,
    create_live_opportunity,
    create_organization,
    create_pending_opportunity,
    create_user,
)
from tests.notifications.factories import create_notification


async def create_rows(session, *, owner, moderator):
    """Create rows that belong to `owner`. Each call adds at least one item to every list."""
    organization = await create_organization(session, members=[owner])
    image = await create_image(session, uploader_id=owner.id)
    content = {"submitted_by": owner.id, "organization_id": organization.id, "image_id": image.id}
    live = await create_live_opportunity(session, **content)
    pending = await create_pending_opportunity(session, **content)
    suspended_user = await create_user(session, posting_suspended_at=get_current_time())
    organization_request = await create_organization(
        session, status=OrganizationStatus.PENDING, requested_by=owner.id
    )
    session.add(SavedItem(user_id=owner.id, opportunity_id=live.id))
    session.add(Report(user_id=suspended_user.id, opportunity_id=live.id, reason=ReportReason.FAKE))
    record_action(session, moderator=moderator, action_type=ModerationActionType.SUSPEND_USER)
    await create_notification(session, owner)
    return SimpleNamespace(
        owner_id=str(owner.id),
        organization_id=str(organization.id),
        organization_request_id=str(organization_request.id),
        image_id=str(image.id),
        live_id=str(live.id),
        pending_id=str(pending.id),
    )
