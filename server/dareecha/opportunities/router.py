from typing import Annotated

from fastapi import APIRouter, Query, Request

from dareecha.database import DatabaseSession, open_read_connection
from dareecha.fields import PathId
from dareecha.opportunities.feed import list_open_opportunities
from dareecha.opportunities.feed_route import FeedRoute
from dareecha.opportunities.schemas import OpportunityDetail, OpportunityQuery, OpportunitySummary
from dareecha.opportunities.service import get_published_opportunity
from dareecha.schemas import Page
from dareecha.settings import AppSettings, get_settings

router = APIRouter(tags=["opportunities"])


async def list_opportunities(
    request: Request, query: Annotated[OpportunityQuery, Query()]
) -> Page[OpportunitySummary]:
    settings = await get_settings(request)
    async with open_read_connection(request) as connection:
        return await list_open_opportunities(
            connection, query=query, base_url=settings.public_base_url
        )


router.add_api_route("/opportunities", list_opportunities, route_class_override=FeedRoute)


@router.get("/opportunities/{id}")
async def get_opportunity(
    session: DatabaseSession, settings: AppSettings, opportunity_id: PathId
) -> OpportunityDetail:
    return await get_published_opportunity(
        session, opportunity_id=opportunity_id, base_url=settings.public_base_url
    )
