from tests.factories import create_user
from tests.moderation.requests import list_items


async def put_suspension(client, user, *, is_suspended, reason="Repeated scams"):
    body = {"suspended": is_suspended, "reason": reason}
    return await client.put(f"/moderation/users/{user.id}/suspension", json=body)


async def test_suspension_applies_to_the_next_request(session, create_client, moderator_client):
    user = await create_user(session)
    client = await create_client(user)
    await put_suspension(moderator_client, user, is_suspended=True)
    assert (await client.get("/me")).json()["isPostingSuspended"] is True


async def test_the_list_shows_the_reason(session, moderator_client):
    await put_suspension(moderator_client, await create_user(session), is_suspended=True)
    items = await list_items(moderator_client, "/moderation/suspensions")
    assert [item["reason"] for item in items] == ["Repeated scams"]


async def test_reinstatement_removes_the_account_from_the_list(session, moderator_client):
    user = await create_user(session)
    await put_suspension(moderator_client, user, is_suspended=True)
    await put_suspension(moderator_client, user, is_suspended=False, reason="Appeal accepted")
    assert await list_items(moderator_client, "/moderation/suspensions") == []


async def test_a_repeated_suspension_is_recorded_once(session, moderator_client):
    user = await create_user(session)
    for _ in range(2):
        await put_suspension(moderator_client, user, is_suspended=True)
    entries = await list_items(moderator_client, "/moderation/history")
    assert [entry["affectedUser"]["id"] for entry in entries] == [str(user.id)]


async def test_suspension_without_a_reason_is_422(session, moderator_client):
    user = await create_user(session)
    response = await put_suspension(moderator_client, user, is_suspended=True, reason=" ")
    assert response.status_code == 422
