from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.errors import NotFoundError
from dareecha.opportunities.projections import SELECT_DETAILS, build_detail, published
from dareecha.opportunities.schemas import OpportunityDetail


async def get_published_opportunity(
    session: AsyncSession, *, opportunity_id: UUID, base_url: str
) -> OpportunityDetail:
    row = (await session.execute(SELECT_DETAILS.where(published.id == opportunity_id))).first()
    if row is None:
        raise NotFoundError(f"opportunity {opportunity_id} is not published")
    return build_detail(row, base_url=base_url)
