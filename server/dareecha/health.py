from fastapi import APIRouter
from sqlalchemy import select

from dareecha.database import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_health() -> None:
    """Succeed without touching the database."""


@router.get("/ready", status_code=204)
async def check_readiness(session: DatabaseSession) -> None:
    await session.execute(select(1))
