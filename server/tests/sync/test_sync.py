from uuid import uuid4

from dareecha.opportunities.publication import refresh_organization
from dareecha.opportunities.transitions import Action
from tests.factories import (
    commit_action,
    create_live_opportunity,
    create_organization,
    create_pending_opportunity,
)


async def fetch_revisions(client):
    manifest = (await client.get("/sync/manifest")).json()
    return {entry["id"]: entry["revision"] for entry in manifest["items"]}


async def test_manifest_lists_the_newest_open_opportunities_up_to_its_size(
    client, session, monkeypatch
):
    monkeypatch.setattr("dareecha.sync.service.MANIFEST_SIZE", 2)
    _, second, third, archived = [await create_live_opportunity(session) for _ in range(4)]
    await commit_action(session, archived, Action.ARCHIVE_EXPIRED)

    assert list(await fetch_revisions(client)) == [str(third.id), str(second.id)]


async def test_unchanged_manifest_returns_304(app, client, session):
    await create_live_opportunity(session)
    etag = (await client.get("/sync/manifest")).headers["etag"]
    app.state.response_cache.clear()

    response = await client.get("/sync/manifest", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_organization_change_increments_only_its_own_revisions(client, session):
    organization = await create_organization(session)
    owned = await create_live_opportunity(session, organization_id=organization.id)
    unrelated = await create_live_opportunity(session)
    organization.verified = True
    await refresh_organization(session, organization=organization)
    await session.commit()

    assert await fetch_revisions(client) == {str(owned.id): 2, str(unrelated.id): 1}


async def test_batch_returns_only_open_opportunities(client, session):
    live = await create_live_opportunity(session)
    pending = await create_pending_opportunity(session)

    response = await client.get("/sync/opportunities", params={"id": [live.id, pending.id]})

    assert [item["id"] for item in response.json()["items"]] == [str(live.id)]


async def test_batch_of_51_ids_returns_422(client):
    response = await client.get("/sync/opportunities", params={"id": [uuid4() for _ in range(51)]})

    assert response.status_code == 422
