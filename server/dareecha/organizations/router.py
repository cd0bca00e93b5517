from typing import Annotated

from fastapi import APIRouter, Query

from dareecha.auth.dependencies import CurrentUser
from dareecha.database import DatabaseSession
from dareecha.fields import PathId
from dareecha.organizations.queries import (
    get_member_view,
    get_public_organization,
    list_public_organizations,
    list_user_organizations,
)
from dareecha.organizations.schemas import (
    MyOrganization,
    OrganizationCreate,
    OrganizationQuery,
    OrganizationUpdate,
    PublicOrganization,
)
from dareecha.organizations.service import create_request, delete_membership, edit_organization
from dareecha.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit
from dareecha.schemas import Page
from dareecha.settings import AppSettings

router = APIRouter(tags=["organizations"])


@router.get("/organizations")
async def list_organizations(
    session: DatabaseSession, settings: AppSettings, query: Annotated[OrganizationQuery, Query()]
) -> Page[PublicOrganization]:
    return await list_public_organizations(session, query=query, base_url=settings.public_base_url)


@router.get("/organizations/{id}")
async def get_organization(
    session: DatabaseSession, settings: AppSettings, organization_id: PathId
) -> PublicOrganization:
    return await get_public_organization(
        session, organization_id=organization_id, base_url=settings.public_base_url
    )


@router.post("/organizations", status_code=201)
async def request_organization(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, body: OrganizationCreate
) -> MyOrganization:
    organization_id = await create_request(session, user=user, body=body)
    return await get_member_view(
        session, organization_id=organization_id, base_url=settings.public_base_url
    )


@router.patch("/organizations/{id}")
async def update_organization(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    organization_id: PathId,
    body: OrganizationUpdate,
) -> MyOrganization:
    await edit_organization(session, user=user, organization_id=organization_id, update=body)
    return await get_member_view(
        session, organization_id=organization_id, base_url=settings.public_base_url
    )


@router.get("/me/organizations")
async def list_my_organizations(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> Page[MyOrganization]:
    return await list_user_organizations(
        session, user=user, cursor=cursor, limit=limit, base_url=settings.public_base_url
    )


@router.delete("/me/organizations/{id}", status_code=204)
async def leave_organization(
    session: DatabaseSession, user: CurrentUser, organization_id: PathId
) -> None:
    await delete_membership(session, user=user, organization_id=organization_id)
