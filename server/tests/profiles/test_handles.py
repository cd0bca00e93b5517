import asyncio

import pytest

from tests.factories import create_profile, create_user
from tests.profiles.requests import list_field_errors, save_profile


@pytest.fixture
async def existing_profile(session):
    return await create_profile(session, user=await create_user(session), handle="Taken_1")


async def test_save_profile_refuses_a_handle_in_another_letter_case(user_client, existing_profile):
    response = await save_profile(user_client, handle="tAKEN_1")

    assert list_field_errors(response) == [("handle", "handle_taken")]


async def test_owner_can_change_the_letter_case_of_the_handle(user_client):
    await save_profile(user_client, handle="sample")

    assert (await save_profile(user_client, handle="Sample")).json()["handle"] == "Sample"


async def test_one_of_several_concurrent_claims_gets_the_handle(session, create_client):
    handles = ["shared", "Shared", "SHARED", "sHared", "shareD", "shAred"]
    clients = [await create_client(await create_user(session)) for _ in handles]

    responses = await asyncio.gather(
        *(save_profile(client, handle=name) for client, name in zip(clients, handles, strict=True))
    )

    assert sorted(response.status_code for response in responses) == [200] + [422] * 5


@pytest.mark.parametrize(("handle", "expected"), [("TAKEN_1", False), ("Takenx1", True)])
async def test_handle_availability(user_client, existing_profile, handle, expected):
    response = await user_client.get("/me/handle-availability", params={"handle": handle})

    assert response.json() == {"isAvailable": expected}


async def test_own_handle_is_available(user_client):
    await save_profile(user_client, handle="sample")

    response = await user_client.get("/me/handle-availability", params={"handle": "sample"})

    assert response.json() == {"isAvailable": True}


async def test_handle_availability_refuses_a_malformed_handle(user_client):
    response = await user_client.get("/me/handle-availability", params={"handle": "a b"})

    assert list_field_errors(response) == [("handle", "invalid_handle")]
