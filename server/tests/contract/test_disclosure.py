"""Reads every route in every role, and looks for text that the role must not see."""

from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from dareecha.clock import get_current_time
from dareecha.jobs.daily import run_daily_job
from dareecha.opportunities.models import Opportunity
from dareecha.opportunities.transitions import lock_opportunity
from dareecha.saved_items.models import SavedItem
from tests.contract.operations import READ_ROUTES
from tests.contract.requests import OWNER_PUBLIC_CODE, Request, send_request
from tests.factories import create_image, create_live_opportunity
from tests.moderation.requests import commit_edit, post_approval, post_archival

MARKER = "marker-host.example.org"
MARKED_CONTENT = {
    **dict.fromkeys(
        ("title", "description", "eligibility", "benefits", "how_to_apply", "contact"),
        f"Field officers can apply at {MARKER} today",
    ),
    "apply_url": f"https://{MARKER}",
    "tags": [MARKER],
}


@pytest.fixture
def list_disclosing_routes(create_role_client, valid_requests, rows):
    """Returns a function that lists the routes whose response to `role` contains `text`."""
    live = Request({"id": rows.live_id})
    requests = {route: valid_requests[route] for route in READ_ROUTES} | {
        "GET /o/{id}": live,
        "GET /me/submissions/{id}": live,
        "GET /moderation/opportunities/{id}": live,
        "GET /p/{publicCode}": Request({"publicCode": OWNER_PUBLIC_CODE}),
        "POST /opportunities/similar": valid_requests["POST /opportunities/similar"],
    }

    async def list_routes(role, text):
        client = await create_role_client(role)
        return [
            route
            for route, request in requests.items()
            if text in (await send_request(client, route, request)).text
        ]

    return list_routes


@pytest.fixture
async def edited_opportunity(session, accounts, rows):
    """The live opportunity, saved by the user, with a pending edit that holds MARKER."""
    opportunity = await lock_opportunity(session, opportunity_id=UUID(rows.live_id))
    session.add(SavedItem(user_id=accounts["user"].id, opportunity_id=opportunity.id))
    return await commit_edit(session, opportunity, **MARKED_CONTENT)


@pytest.mark.usefixtures("edited_opportunity")
async def test_unreviewed_text_reaches_no_other_user(list_disclosing_routes):
    assert await list_disclosing_routes("user", MARKER) == []


async def test_approved_text_reaches_other_users(
    create_role_client, edited_opportunity, list_disclosing_routes
):
    await post_approval(await create_role_client("moderator"), edited_opportunity)

    routes = await list_disclosing_routes("user", MARKER)

    assert {"GET /opportunities", "GET /o/{id}", "GET /saved"} <= set(routes)


async def test_submitter_id_reaches_no_other_user(list_disclosing_routes, rows):
    assert await list_disclosing_routes("user", rows.owner_id) == []


@pytest.mark.parametrize("role", ["user", "owner", "moderator"])
async def test_link_of_a_fake_opportunity_reaches_nobody(
    session, create_role_client, edited_opportunity, list_disclosing_routes, role
):
    moderator_client = await create_role_client("moderator")
    await post_approval(moderator_client, edited_opportunity)
    # The queue names the fake opportunity as a duplicate of this one.
    await session.execute(update(Opportunity).values(link_key="example.org/apply"))
    await session.commit()

    await post_archival(moderator_client, edited_opportunity, "fake")

    assert await list_disclosing_routes(role, MARKER) == []


async def test_image_of_a_fake_opportunity_is_deleted_by_the_daily_job(
    session, settings, create_role_client
):
    image = await create_image(session, created_at=get_current_time() - timedelta(days=2))
    opportunity = await create_live_opportunity(session, image_id=image.id)
    await post_archival(await create_role_client("moderator"), opportunity, "fake")

    result = await run_daily_job(session, media_directory=settings.media_directory)

    assert result.deleted_image_count == 1
