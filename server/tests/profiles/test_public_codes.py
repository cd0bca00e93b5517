import asyncio
import re

import pytest

from dareecha.profiles import public_codes
from tests.factories import create_profile, create_user
from tests.profiles.requests import get_my_profile, get_pin_headers, list_events, save_profile


@pytest.fixture
def script_codes(monkeypatch):
    def set_codes(*codes):
        monkeypatch.setattr(public_codes, "generate_public_code", iter(codes).__next__)

    return set_codes


async def replace_public_code(client):
    return await client.post("/me/profile/public-code", headers=await get_pin_headers(client))


def test_generated_codes_have_eight_characters_and_no_look_alikes():
    codes = [public_codes.generate_public_code() for _ in range(500)]

    assert all(re.fullmatch("[^01BILOSUZa-z]{8}", code) for code in codes)


async def test_colliding_code_is_retried(user_client, session, script_codes):
    await create_profile(session, user=await create_user(session), public_code="AAAAAAAA")
    script_codes("AAAAAAAA", "CCCCCCCC")

    assert (await save_profile(user_client)).json()["publicCode"] == "CCCCCCCC"


async def test_concurrent_collision_is_retried(session, create_client, script_codes):
    clients = [await create_client(await create_user(session)) for _ in range(2)]
    script_codes("AAAAAAAA", "AAAAAAAA", "CCCCCCCC")

    responses = await asyncio.gather(
        save_profile(clients[0], handle="first"), save_profile(clients[1], handle="second")
    )

    assert {response.json()["publicCode"] for response in responses} == {"AAAAAAAA", "CCCCCCCC"}


async def test_replacing_the_code_ends_the_old_link(owner_client, client):
    old_code = (await get_my_profile(owner_client))["publicCode"]

    await replace_public_code(owner_client)

    assert (await client.get(f"/profiles/{old_code}")).status_code == 404


async def test_replaced_code_opens_the_profile(owner_client, client):
    new_code = (await replace_public_code(owner_client)).json()["publicCode"]

    assert (await client.get(f"/profiles/{new_code}")).json()["handle"] == "sample_user"


async def test_replacing_the_code_notifies(owner_client, session):
    await replace_public_code(owner_client)

    assert await list_events(session) == ["id_created", "id_code_replaced"]


async def test_replace_public_code_returns_404_without_a_profile(user_client):
    assert (await user_client.post("/me/profile/public-code")).status_code == 404
