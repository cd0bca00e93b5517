from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.moderation.schemas import ModerationCounts
from dareecha.opportunities.enums import OpportunityStatus
from dareecha.opportunities.models import Opportunity
from dareecha.organizations.models import Organization, OrganizationStatus
from dareecha.reports.models import Report


async def count_open_items(session: AsyncSession) -> ModerationCounts:
    result = await session.execute(
        select(
            select(func.count())
            .where(Opportunity.status == OpportunityStatus.PENDING)
            .label("pending_opportunity_count"),
            select(func.count(Report.opportunity_id.distinct()))
            .where(Report.resolved_at.is_(None))
            .label("reported_opportunity_count"),
            select(func.count())
            .where(Organization.status == OrganizationStatus.PENDING)
            .label("organization_request_count"),
        )
    )
    return ModerationCounts.model_validate(result.one())
