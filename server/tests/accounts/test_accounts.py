import pytest
from sqlalchemy import func, select

from dareecha.auth.models import User, UserSession
from dareecha.clock import get_current_time
from dareecha.notifications.delivery import notify_user
from dareecha.notifications.enums import NotificationEvent
from dareecha.notifications.models import Notification, NotificationPreference
from dareecha.organizations.models import OrganizationMember
from dareecha.profiles.models import Education, Profile
from dareecha.saved_items.models import SavedItem
from dareecha.settings import get_settings
from tests.auth.provider import sign_in
from tests.factories import (
    create_live_opportunity,
    create_moderator,
    create_organization,
    create_profile,
    create_user,
    insert_row,
)
from tests.pin.requests import fetch_pin_headers

OWNED_MODELS = [
    User,
    UserSession,
    Profile,
    Education,
    OrganizationMember,
    SavedItem,
    Notification,
    NotificationPreference,
]


async def delete_account(client):
    response = await client.delete("/me", headers=await fetch_pin_headers(client))
    response.raise_for_status()


async def count_owned_rows(session):
    return [await session.scalar(select(func.count()).select_from(model)) for model in OWNED_MODELS]


async def test_get_me_returns_only_the_account_fields(session, create_client):
    moderator = await create_moderator(session, posting_rules_accepted_at=get_current_time())

    response = await (await create_client(moderator)).get("/me")

    assert response.json() == {
        "id": str(moderator.id),
        "role": "moderator",
        "hasPin": False,
        "hasAcceptedPostingRules": True,
        "isPostingSuspended": False,
    }


async def test_deletion_requires_the_pin(user_client):
    response = await user_client.delete("/me")

    assert (response.status_code, response.json()["code"]) == (403, "pin_required")


async def test_account_without_a_pin_can_be_deleted(session, create_client):
    client = await create_client(await create_user(session))

    assert (await client.delete("/me")).status_code == 204


async def test_deletion_removes_every_owned_row(session, user, user_client):
    education = Education(
        position=0, institution="UoT", level="bachelor", field="", start_year=2020
    )
    await create_profile(session, user=user, education=[education])
    await create_organization(session, members=[user], requested_by=user.id)
    opportunity = await create_live_opportunity(session)
    await insert_row(session, SavedItem(user_id=user.id, opportunity_id=opportunity.id))
    await notify_user(session, user_id=user.id, event=NotificationEvent.ID_CREATED)
    await insert_row(session, NotificationPreference(user_id=user.id))
    assert await count_owned_rows(session) == [1] * len(OWNED_MODELS)

    await delete_account(user_client)

    assert await count_owned_rows(session) == [0] * len(OWNED_MODELS)


async def test_deletion_leaves_submissions_live_and_anonymous(session, user, user_client):
    opportunity = await create_live_opportunity(session, submitted_by=user.id)

    await delete_account(user_client)

    await session.refresh(opportunity)
    assert (opportunity.status, opportunity.submitted_by) == ("live", None)


async def test_deletion_publishes_every_session_id(
    session, create_client, user, user_client, list_revoked_session_ids
):
    await create_client(user)
    session_ids = await session.scalars(select(UserSession.id))

    await delete_account(user_client)

    assert set(await list_revoked_session_ids()) == {str(item) for item in session_ids}


async def test_sign_in_after_deletion_starts_an_empty_account(client, provider, user, user_client):
    await delete_account(user_client)

    account = (await sign_in(client)).json()["user"]

    assert account["id"] != str(user.id)
    assert account["hasPin"] is False


@pytest.mark.parametrize("support_contact", ["help@example.org", None])
async def test_about_returns_the_support_contact(app, client, settings, support_contact):
    changed_settings = settings.model_copy(update={"support_contact": support_contact})
    app.dependency_overrides[get_settings] = lambda: changed_settings

    assert (await client.get("/about")).json() == {"supportContact": support_contact}
