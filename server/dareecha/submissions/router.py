from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query

from dareecha.auth.dependencies import CurrentUser
from dareecha.database import DatabaseSession
from dareecha.fields import PathId
from dareecha.schemas import Page
from dareecha.settings import AppSettings
from dareecha.submissions.inputs import OpportunityCreate, OpportunityUpdate
from dareecha.submissions.queries import count_submissions, get_submission, list_submissions
from dareecha.submissions.schemas import (
    Submission,
    SubmissionCounts,
    SubmissionQuery,
    SubmissionSummary,
)
from dareecha.submissions.service import create_submission, edit_submission, withdraw_submission

IdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", min_length=1, max_length=200, pattern=r"^[ -~]+$")
]

router = APIRouter(tags=["submissions"])


@router.post("/opportunities", status_code=201)
async def create_opportunity(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    body: OpportunityCreate,
    idempotency_key: IdempotencyKey = None,
) -> Submission:
    opportunity_id = await create_submission(
        session, user=user, body=body, idempotency_key=idempotency_key
    )
    return await get_submission(
        session, user=user, opportunity_id=opportunity_id, base_url=settings.public_base_url
    )


@router.patch("/opportunities/{id}")
async def update_opportunity(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    opportunity_id: PathId,
    body: OpportunityUpdate,
) -> Submission:
    await edit_submission(session, user=user, opportunity_id=opportunity_id, update=body)
    return await get_submission(
        session, user=user, opportunity_id=opportunity_id, base_url=settings.public_base_url
    )


@router.post("/opportunities/{id}/withdraw")
async def withdraw_opportunity(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, opportunity_id: PathId
) -> Submission:
    await withdraw_submission(session, user=user, opportunity_id=opportunity_id)
    return await get_submission(
        session, user=user, opportunity_id=opportunity_id, base_url=settings.public_base_url
    )


@router.get("/me/submissions")
async def list_my_submissions(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    query: Annotated[SubmissionQuery, Query()],
) -> Page[SubmissionSummary]:
    return await list_submissions(
        session, user=user, query=query, base_url=settings.public_base_url
    )


@router.get("/me/submissions/counts")
async def count_my_submissions(
    session: DatabaseSession,
    user: CurrentUser,
    organization_id: Annotated[UUID | None, Query(alias="organizationId")] = None,
) -> SubmissionCounts:
    return await count_submissions(session, user=user, organization_id=organization_id)


@router.get("/me/submissions/{id}")
async def get_my_submission(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, opportunity_id: PathId
) -> Submission:
    return await get_submission(
        session, user=user, opportunity_id=opportunity_id, base_url=settings.public_base_url
    )
