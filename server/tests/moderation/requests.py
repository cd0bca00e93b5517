from sqlalchemy import select

from dareecha.notifications.models import Notification
from dareecha.opportunities.transitions import Action
from tests.factories import commit_action


async def post_approval(client, opportunity):
    path = f"/moderation/opportunities/{opportunity.id}/approve"
    return await client.post(path, json={"version": opportunity.version})


async def post_rejection(client, opportunity, reason, **fields):
    path = f"/moderation/opportunities/{opportunity.id}/reject"
    return await client.post(
        path, json={"version": opportunity.version, "reason": reason, **fields}
    )


async def post_archival(client, opportunity, reason):
    path = f"/moderation/opportunities/{opportunity.id}/archive"
    return await client.post(path, json={"reason": reason})


async def list_items(client, path, **parameters):
    return (await client.get(path, params=parameters)).json()["items"]


async def list_paged_items(client, path):
    """Read the whole list one item at a time."""
    page = (await client.get(path, params={"limit": 1})).json()
    items = page["items"]
    while page["nextCursor"]:
        page = (await client.get(path, params={"limit": 1, "cursor": page["nextCursor"]})).json()
        items += page["items"]
    return items


async def list_notifications(session, user):
    return (await session.scalars(select(Notification).filter_by(user_id=user.id))).all()


async def commit_edit(session, opportunity, **changes):
    for name, value in changes.items():
        setattr(opportunity, name, value)
    return await commit_action(session, opportunity, Action.EDIT)
