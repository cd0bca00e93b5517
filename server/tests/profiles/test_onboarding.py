import asyncio

from tests.profiles.requests import get_my_profile, list_events, save_profile, set_pin


async def test_profile_without_a_pin_is_incomplete(user_client):
    assert (await save_profile(user_client)).json()["completedStep"] == 6


async def test_setting_a_pin_completes_a_saved_profile(owner_client):
    assert (await get_my_profile(owner_client))["completedStep"] == 8


async def test_saving_a_profile_after_the_pin_completes_it(user_client):
    await set_pin(user_client)

    assert (await save_profile(user_client)).json()["completedStep"] == 8


async def test_concurrent_profile_and_pin_complete_onboarding(user_client):
    await asyncio.gather(save_profile(user_client), set_pin(user_client))

    assert (await get_my_profile(user_client))["completedStep"] == 8


async def test_concurrent_first_saves_create_one_profile(user_client):
    responses = await asyncio.gather(*(save_profile(user_client) for _ in range(5)))

    assert len({response.json()["publicCode"] for response in responses}) == 1


async def test_id_created_is_written_once(owner_client, session):
    await save_profile(owner_client, displayName="Another Name")

    assert await list_events(session) == ["id_created"]


async def test_edits_during_onboarding_write_no_notification(user_client, session):
    await save_profile(user_client)

    await save_profile(user_client, phone="03000000000", visibility={"city": True})

    assert await list_events(session) == []
