import pytest

from tests.factories import create_user
from tests.profiles.requests import (
    EDUCATION_ENTRY,
    get_my_profile,
    get_pin_headers,
    list_events,
    save_profile,
    set_pin,
)

PROTECTED_VALUES = [{"phone": "03000000000"}, {"visibility": {"dob": True}}]


@pytest.mark.parametrize("overrides", PROTECTED_VALUES)
async def test_protected_change_without_a_pin_token_changes_nothing(owner_client, overrides):
    expected = await get_my_profile(owner_client)

    response = await save_profile(owner_client, displayName="Another Name", **overrides)

    assert (response.status_code, await get_my_profile(owner_client)) == (403, expected)


@pytest.mark.parametrize("overrides", PROTECTED_VALUES)
async def test_omitting_a_protected_value_requires_a_pin_token(user_client, overrides):
    await save_profile(user_client, **overrides)
    await set_pin(user_client)

    assert (await save_profile(user_client)).status_code == 403


@pytest.mark.parametrize("overrides", PROTECTED_VALUES)
async def test_first_profile_after_a_pin_requires_a_pin_token(user_client, overrides):
    await set_pin(user_client)

    assert (await save_profile(user_client, **overrides)).status_code == 403


@pytest.mark.parametrize(
    ("overrides", "expected_event"),
    list(zip(PROTECTED_VALUES, ["phone_changed", "visibility_changed"], strict=True)),
)
async def test_protected_change_with_a_pin_token_notifies(
    owner_client, session, overrides, expected_event
):
    await save_profile(owner_client, await get_pin_headers(owner_client), **overrides)

    assert await list_events(session) == ["id_created", expected_event]


async def test_pin_token_of_another_account_is_refused(owner_client, session, create_client):
    other_client = await create_client(await create_user(session))
    await set_pin(other_client)

    response = await save_profile(
        owner_client, await get_pin_headers(other_client), phone="03000000000"
    )

    assert response.status_code == 403


async def test_other_edits_need_no_pin_token(owner_client):
    response = await save_profile(
        owner_client, handle="renamed", dob="2004-01-01", education=[EDUCATION_ENTRY]
    )

    assert response.status_code == 200


async def test_equivalent_protected_values_need_no_pin_token(user_client):
    await save_profile(user_client, phone="+923000000000")
    await set_pin(user_client)

    response = await save_profile(user_client, phone="0300 0000000", visibility={"dob": False})

    assert response.status_code == 200


async def test_replace_public_code_requires_a_pin_token(owner_client):
    assert (await owner_client.post("/me/profile/public-code")).status_code == 403
