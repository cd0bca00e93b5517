from fastapi import APIRouter, Depends

from dareecha.auth.dependencies import get_current_user
from dareecha.database import DatabaseSession
from dareecha.flags import service
from dareecha.flags.schemas import SimilarOpportunityQuery
from dareecha.opportunities.schemas import OpportunitySummary
from dareecha.schemas import Page
from dareecha.settings import AppSettings

router = APIRouter(tags=["flags"])


@router.post("/opportunities/similar", dependencies=[Depends(get_current_user)])
async def list_similar_opportunities(
    session: DatabaseSession, settings: AppSettings, body: SimilarOpportunityQuery
) -> Page[OpportunitySummary]:
    items = await service.list_similar_opportunities(
        session, query=body, base_url=settings.public_base_url
    )
    return Page(items=items, next_cursor=None)
