from fastapi import APIRouter, Depends
from starlette.concurrency import run_in_threadpool

from dareecha.auth.dependencies import get_current_user
from dareecha.clock import get_pakistan_date
from dareecha.database import DatabaseSession
from dareecha.parsing.schemas import ParsedOpportunity, ParseRequest
from dareecha.parsing.service import parse_post

router = APIRouter(tags=["parsing"])


@router.post("/opportunities/parse", dependencies=[Depends(get_current_user)])
async def parse_opportunity(session: DatabaseSession, body: ParseRequest) -> ParsedOpportunity:
    # Returns the connection that authenticated the session to the pool before the slow part.
    await session.commit()
    return await run_in_threadpool(parse_post, body.text, today=get_pakistan_date())
