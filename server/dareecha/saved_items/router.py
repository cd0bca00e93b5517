from hashlib import sha256
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Path, Response

from dareecha.auth.dependencies import CurrentUser
from dareecha.database import DatabaseSession
from dareecha.saved_items import service
from dareecha.saved_items.schemas import SavedItemInput, SavedOpportunity, SavedOpportunityList
from dareecha.settings import AppSettings

router = APIRouter(prefix="/saved", tags=["saved_items"])

OpportunityId = Annotated[UUID, Path(alias="opportunityId")]


@router.get("", response_model=SavedOpportunityList)
async def list_saved_items(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    if_none_match: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    """Answers 304 when `If-None-Match` holds the current ETag."""
    items = await service.list_saved_items(session, user=user, base_url=settings.public_base_url)
    body = SavedOpportunityList(items=items).model_dump_json().encode()
    etag = f'"{sha256(body).hexdigest()}"'
    headers = {"ETag": etag}
    if etag in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)


@router.post("")
async def create_saved_item(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, body: SavedItemInput
) -> SavedOpportunity:
    return await service.save_opportunity(
        session,
        user=user,
        opportunity_id=body.opportunity_id,
        mark_applied=False,
        base_url=settings.public_base_url,
    )


@router.delete("/{opportunityId}", status_code=204)
async def delete_saved_item(
    session: DatabaseSession, user: CurrentUser, opportunity_id: OpportunityId
) -> None:
    await service.delete_saved_item(session, user=user, opportunity_id=opportunity_id)


@router.put("/{opportunityId}/applied")
async def set_applied_mark(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    opportunity_id: OpportunityId,
) -> SavedOpportunity:
    """Marks the opportunity as applied to, and saves it if it is not saved."""
    return await service.save_opportunity(
        session,
        user=user,
        opportunity_id=opportunity_id,
        mark_applied=True,
        base_url=settings.public_base_url,
    )


@router.delete("/{opportunityId}/applied", status_code=204)
async def clear_applied_mark(
    session: DatabaseSession, user: CurrentUser, opportunity_id: OpportunityId
) -> None:
    await service.clear_applied_mark(session, user=user, opportunity_id=opportunity_id)
