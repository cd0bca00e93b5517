from pydantic import Field

from dareecha.organizations.models import (
    Organization,
    OrganizationMember,
    OrganizationStatus,
    OrganizationType,
)
from seed.context import SeedContext
from seed.drawing import draw_logo
from seed.images import store_image
from seed.records import Record, read_records


class OrganizationRecord(Record):
    """An organization without members is a pending request."""

    key: str
    name: str
    type: OrganizationType
    city: str
    description: str
    verified: bool = False
    logo_color: str | None = None
    requested_by: str = "publisher"
    members: list[str] = Field(default_factory=list)


async def seed_organizations(context: SeedContext) -> None:
    for record in read_records("organizations.json", OrganizationRecord):
        requester = context.users_by_subject[record.requested_by]
        organization = Organization(
            **record.model_dump(include={"name", "type", "city", "description", "verified"}),
            status=OrganizationStatus.APPROVED if record.members else OrganizationStatus.PENDING,
            requested_by=requester.id,
        )
        if record.logo_color:
            logo = draw_logo(name=record.name, color=record.logo_color)
            organization.logo_image_id = await store_image(
                context, content=logo, uploader=requester
            )
        context.session.add(organization)
        await context.session.flush()
        context.organizations_by_key[record.key] = organization
        context.session.add_all(
            OrganizationMember(
                organization_id=organization.id, user_id=context.users_by_subject[subject].id
            )
            for subject in record.members
        )
