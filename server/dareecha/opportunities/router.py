from typing import Annotated

from fastapi import APIRouter, Query, Request

from dareecha.database import DatabaseSession, open_read_connection
from dareecha.fields import PathId
from dareecha.opportunities.feed import list_open_opportunities
from dareecha.opportunities.schemas import OpportunityDetail, OpportunityQuery, OpportunitySummary
from dareecha.opportunities.service import get_published_opportunity
from dareecha.schemas import Page
from dareecha.settings import AppSettings

router = APIRouter(tags=["opportunities"])


@router.get("/opportunities")
async def list_opportunities(
    request: Request, settings: AppSettings, query: Annotated[OpportunityQuery, Query()]
) -> Page[OpportunitySummary]:
    async with open_read_connection(request) as connection:
        return await list_open_opportunities(
            connection, query=query, base_url=settings.public_base_url
        )


@router.get("/opportunities/{id}")
async def get_opportunity(
    session: DatabaseSession, settings: AppSettings, opportunity_id: PathId
) -> OpportunityDetail:
    return await get_published_opportunity(
        session, opportunity_id=opportunity_id, base_url=settings.public_base_url
    )
