from dareecha.opportunities.transitions import Action
from tests.factories import (
    commit_action,
    create_live_opportunity,
    create_organization,
    create_pending_opportunity,
)
from tests.submissions.requests import list_titles


async def test_list_has_only_own_submissions_newest_first(session, user, user_client):
    await create_pending_opportunity(session, submitted_by=user.id, title="First")
    await create_live_opportunity(session, submitted_by=user.id, title="Second")
    await create_pending_opportunity(session, title="Foreign")

    assert await list_titles(user_client) == ["Second", "First"]


async def test_cursor_continues_the_list(session, user, user_client):
    for title in ("First", "Second", "Third"):
        await create_pending_opportunity(session, submitted_by=user.id, title=title)

    page = (await user_client.get("/me/submissions", params={"limit": 2})).json()

    assert await list_titles(user_client, cursor=page["nextCursor"]) == ["First"]


async def test_status_filters_the_list(session, user, user_client):
    await create_pending_opportunity(session, submitted_by=user.id, title="Pending")
    await create_live_opportunity(session, submitted_by=user.id, title="Approved")

    assert await list_titles(user_client, status=["live", "archived"]) == ["Approved"]


async def test_list_omits_the_full_text(session, user, user_client):
    await create_pending_opportunity(session, submitted_by=user.id)

    assert "description" not in (await user_client.get("/me/submissions")).json()["items"][0]


async def test_counts_group_by_status(session, user, user_client):
    await create_pending_opportunity(session, submitted_by=user.id)
    await create_pending_opportunity(session, submitted_by=user.id)
    await create_live_opportunity(session, submitted_by=user.id)
    await create_live_opportunity(session)

    counts = (await user_client.get("/me/submissions/counts")).json()

    assert counts == {
        "pending": 2,
        "live": 1,
        "rejected": 0,
        "withdrawn": 0,
        "archived": 0,
    }


async def test_member_lists_the_organization_opportunities(session, user, user_client):
    organization = await create_organization(session, members=[user])
    await create_pending_opportunity(session, organization_id=organization.id, title="Shared")
    await create_pending_opportunity(session, submitted_by=user.id, title="Personal")

    assert await list_titles(user_client, organizationId=str(organization.id)) == ["Shared"]


async def test_non_member_cannot_list_the_organization_opportunities(session, user_client):
    params = {"organizationId": str((await create_organization(session)).id)}

    assert (await user_client.get("/me/submissions", params=params)).status_code == 403


async def test_former_member_is_offered_withdraw_but_not_edit(session, user, user_client):
    opportunity = await create_pending_opportunity(
        session, submitted_by=user.id, organization_id=(await create_organization(session)).id
    )

    body = (await user_client.get(f"/me/submissions/{opportunity.id}")).json()

    assert (body["canEdit"], body["canWithdraw"]) == (False, True)


async def test_fake_opportunity_is_redacted(session, user, user_client):
    opportunity = await create_live_opportunity(session, submitted_by=user.id)
    await commit_action(session, opportunity, Action.ARCHIVE_FAKE)

    body = (await user_client.get(f"/me/submissions/{opportunity.id}")).json()

    assert (body["description"], body["applyUrl"]) == ("", None)


async def test_query_count_does_not_grow_with_rows(session, user, user_client, sql_statements):
    query_counts = []
    for _ in range(3):
        organization = await create_organization(session, members=[user])
        await create_pending_opportunity(
            session, submitted_by=user.id, organization_id=organization.id
        )
        sql_statements.clear()
        await list_titles(user_client)
        query_counts.append(len(sql_statements))

    assert len(set(query_counts)) == 1
