from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from dareecha.auth.dependencies import CurrentModerator
from dareecha.database import DatabaseSession
from dareecha.fields import PathId
from dareecha.moderation.organizations import attributes, members, queries, requests
from dareecha.moderation.organizations.schemas import (
    MemberAddition,
    MemberRemoval,
    ModeratedOrganization,
    ModeratedOrganizationQuery,
    ModeratedOrganizationSummary,
    OrganizationCorrection,
    OrganizationDecline,
    OrganizationVisibilityUpdate,
    VerificationUpdate,
)
from dareecha.schemas import Page
from dareecha.settings import AppSettings

router = APIRouter(prefix="/organizations")


@router.get("")
async def list_moderated_organizations(
    session: DatabaseSession,
    settings: AppSettings,
    query: Annotated[ModeratedOrganizationQuery, Query()],
) -> Page[ModeratedOrganizationSummary]:
    """List requests first, then approved and hidden organizations, each by name."""
    return await queries.list_organizations(session, query=query, base_url=settings.public_base_url)


@router.get("/{id}")
async def get_moderated_organization(
    session: DatabaseSession, settings: AppSettings, organization_id: PathId
) -> ModeratedOrganization:
    return await queries.get_organization(
        session, organization_id=organization_id, base_url=settings.public_base_url
    )


@router.post("/{id}/approve", status_code=204)
async def approve_organization(
    session: DatabaseSession, moderator: CurrentModerator, organization_id: PathId
) -> None:
    await requests.approve_request(session, moderator=moderator, organization_id=organization_id)


@router.post("/{id}/decline", status_code=204)
async def decline_organization(
    session: DatabaseSession,
    moderator: CurrentModerator,
    organization_id: PathId,
    body: OrganizationDecline,
) -> None:
    await requests.decline_request(
        session, moderator=moderator, organization_id=organization_id, reason=body.reason
    )


@router.put("/{id}/verification", status_code=204)
async def set_organization_verification(
    session: DatabaseSession,
    moderator: CurrentModerator,
    organization_id: PathId,
    body: VerificationUpdate,
) -> None:
    await attributes.set_verification(
        session, moderator=moderator, organization_id=organization_id, body=body
    )


@router.put("/{id}/visibility", status_code=204)
async def set_organization_visibility(
    session: DatabaseSession,
    moderator: CurrentModerator,
    organization_id: PathId,
    body: OrganizationVisibilityUpdate,
) -> None:
    await attributes.set_visibility(
        session, moderator=moderator, organization_id=organization_id, body=body
    )


@router.put("/{id}/identity", status_code=204)
async def correct_organization(
    session: DatabaseSession,
    moderator: CurrentModerator,
    organization_id: PathId,
    body: OrganizationCorrection,
) -> None:
    await attributes.correct_organization(
        session, moderator=moderator, organization_id=organization_id, body=body
    )


@router.post("/{id}/members", status_code=204)
async def add_organization_member(
    session: DatabaseSession,
    moderator: CurrentModerator,
    organization_id: PathId,
    body: MemberAddition,
) -> None:
    await members.add_member(
        session, moderator=moderator, organization_id=organization_id, body=body
    )


@router.post("/{id}/members/{userId}/remove", status_code=204)
async def remove_organization_member(
    session: DatabaseSession,
    moderator: CurrentModerator,
    organization_id: PathId,
    user_id: Annotated[UUID, Path(alias="userId")],
    body: MemberRemoval,
) -> None:
    await members.remove_member(
        session,
        moderator=moderator,
        organization_id=organization_id,
        user_id=user_id,
        reason=body.reason,
    )
