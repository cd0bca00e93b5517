from datetime import UTC, date, datetime

import pytest
import time_machine

from dareecha.opportunities.publication import refresh_organization
from dareecha.opportunities.transitions import Action
from dareecha.organizations.models import OrganizationStatus
from tests.factories import (
    commit_action,
    create_image,
    create_live_opportunity,
    create_organization,
    create_pending_opportunity,
    create_user,
)
from tests.opportunities.requests import list_titles


async def fetch_detail(client, opportunity):
    return await client.get(f"/opportunities/{opportunity.id}")


async def create_hidden_organization_opportunity(session):
    organization = await create_organization(session)
    opportunity = await create_live_opportunity(session, organization_id=organization.id)
    organization.status = OrganizationStatus.HIDDEN
    await refresh_organization(session, organization=organization)
    await session.commit()
    return opportunity


async def test_detail_derives_region_from_city(client, session):
    opportunity = await create_live_opportunity(session, city="turbat")

    assert (await fetch_detail(client, opportunity)).json()["region"] == "makran"


async def test_never_approved_opportunity_returns_404(client, session):
    opportunity = await create_pending_opportunity(session)

    assert (await fetch_detail(client, opportunity)).status_code == 404


async def test_detail_does_not_name_the_submitter(client, session):
    user = await create_user(session)
    opportunity = await create_live_opportunity(session, submitted_by=user.id)

    assert str(user.id) not in (await fetch_detail(client, opportunity)).text


async def test_pending_edit_serves_the_approved_text_as_updating(client, session):
    opportunity = await create_live_opportunity(session, title="Approved title")
    opportunity.title = "Unreviewed title"
    await commit_action(session, opportunity, Action.EDIT)

    detail = (await fetch_detail(client, opportunity)).json()

    assert (detail["title"], detail["availability"]) == ("Approved title", "updating")


@pytest.mark.parametrize("action", [Action.REJECT, Action.WITHDRAW])
async def test_abandoned_edit_closes_the_opportunity(client, session, action):
    opportunity = await commit_action(session, await create_live_opportunity(session), Action.EDIT)
    await commit_action(session, opportunity, action, reject_reason="Wrong link")

    assert (await fetch_detail(client, opportunity)).json()["availability"] == "closed"


async def test_detail_is_closed_after_the_deadline_before_the_daily_job(client, session):
    opportunity = await create_live_opportunity(session, deadline=date(2030, 3, 15))

    with time_machine.travel(datetime(2030, 3, 15, 19, tzinfo=UTC)):
        assert (await fetch_detail(client, opportunity)).json()["availability"] == "closed"


async def test_fake_opportunity_serves_no_link_or_contact(client, session):
    bait = "Call 0300 0000000 or open scam.example.org now"
    image = await create_image(session)
    opportunity = await create_live_opportunity(
        session,
        **dict.fromkeys(["title", "description", "eligibility", "benefits", "how_to_apply"], bait),
        apply_url="https://scam.example.org",
        contact="0300 0000000",
        tags=["scam.example.org"],
        image_id=image.id,
    )
    await commit_action(session, opportunity, Action.ARCHIVE_FAKE)

    body = (await fetch_detail(client, opportunity)).text

    assert [value for value in ["0000000", "scam.example", image.id.hex] if value in body] == []


async def test_opportunity_of_hidden_organization_is_closed_and_unattributed(client, session):
    opportunity = await create_hidden_organization_opportunity(session)

    detail = (await fetch_detail(client, opportunity)).json()

    assert (detail["availability"], detail["organization"]) == ("closed", None)


async def test_opportunity_of_hidden_organization_leaves_the_feed(client, session):
    await create_hidden_organization_opportunity(session)

    assert await list_titles(client) == []
