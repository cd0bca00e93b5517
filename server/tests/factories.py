"""Each factory commits its row. Keyword arguments override column values."""

from datetime import timedelta
from uuid import uuid4

from dareecha.auth.models import Role, User
from dareecha.clock import get_pakistan_date
from dareecha.images.models import Image
from dareecha.opportunities.enums import Category, Mode
from dareecha.opportunities.models import Opportunity
from dareecha.opportunities.transitions import Action, apply_action
from dareecha.organizations.models import (
    Organization,
    OrganizationMember,
    OrganizationStatus,
    OrganizationType,
)
from dareecha.profiles.models import Profile


async def insert_row(session, row):
    session.add(row)
    await session.commit()
    return row


async def create_user(session, **overrides):
    return await insert_row(session, User(**{"auth_subject": uuid4().hex, **overrides}))


async def create_moderator(session, **overrides):
    return await create_user(session, role=Role.MODERATOR, **overrides)


async def create_profile(session, *, user, **overrides):
    defaults = {
        "public_code": uuid4().hex[:8].upper(),
        "handle": f"user_{uuid4().hex[:10]}",
        "display_name": "Sample User",
        "city": "turbat",
        "completed_step": 8,
        "education": [],
    }
    return await insert_row(session, Profile(user_id=user.id, **defaults | overrides))


async def create_image(session, **overrides):
    return await insert_row(session, Image(**overrides))


async def create_organization(session, *, members=(), **overrides):
    defaults = {
        "name": f"Organization {uuid4().hex[:8]}",
        "type": OrganizationType.NGO,
        "description": "Runs courses for young people.",
        "city": "quetta",
        "status": OrganizationStatus.APPROVED,
    }
    organization = await insert_row(session, Organization(**defaults | overrides))
    for user in members:
        await insert_row(
            session, OrganizationMember(organization_id=organization.id, user_id=user.id)
        )
    return organization


async def create_pending_opportunity(session, **overrides):
    defaults = {
        "category": Category.JOB,
        "title": "Field Officer",
        "description": "Visit villages and record the results of each survey.",
        "city": "quetta",
        "mode": Mode.ONSITE,
        "deadline": get_pakistan_date() + timedelta(days=10),
        "apply_url": f"https://example.org/{uuid4().hex}",
    }
    return await insert_row(session, Opportunity(**defaults | overrides))


async def commit_action(session, opportunity, action, **arguments):
    await apply_action(session, opportunity=opportunity, action=action, **arguments)
    await session.commit()
    return opportunity


async def create_live_opportunity(session, **overrides):
    opportunity = await create_pending_opportunity(session, **overrides)
    return await commit_action(session, opportunity, Action.APPROVE)
