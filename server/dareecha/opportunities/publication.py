"""Every write to the published record."""

import asyncio
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.opportunities.enums import Availability
from dareecha.opportunities.models import CONTENT_FIELD_NAMES, Opportunity, PublishedOpportunity
from dareecha.opportunities.redaction import build_redacted_fields
from dareecha.organizations.models import Organization, OrganizationStatus
from dareecha.response_cache import invalidate_public_responses
from dareecha.row_locks import lock_rows
from dareecha.search.indexing import add_search_terms, build_search_document


def _apply_organization(
    record: PublishedOpportunity, organization: Organization | None
) -> list[str]:
    """Update the columns that depend on `organization`, and return the record's search terms."""
    document = build_search_document(
        record, organization_name=organization.name if organization else None
    )
    record.headline_vector = document.headline_vector
    record.full_vector = document.full_vector
    record.organization_hidden = (
        organization is not None and organization.status != OrganizationStatus.APPROVED
    )
    return document.terms


def _apply_organization_to_all(
    records: Sequence[PublishedOpportunity], organization: Organization
) -> list[str]:
    return [term for record in records for term in _apply_organization(record, organization)]


async def publish_content(session: AsyncSession, *, opportunity: Opportunity) -> None:
    """Copy the content of an approved opportunity to its published record."""
    organization = None
    if opportunity.organization_id:
        # The share lock makes a simultaneous rename or hide wait for this record.
        organization = await session.get(
            Organization,
            opportunity.organization_id,
            with_for_update={"read": True},
            populate_existing=True,
        )
    record = await session.get(PublishedOpportunity, opportunity.id, populate_existing=True)
    if record is None:
        record = PublishedOpportunity(
            id=opportunity.id, approved_at=opportunity.approved_at, revision=0
        )
    for field_name in CONTENT_FIELD_NAMES:
        setattr(record, field_name, getattr(opportunity, field_name))
    record.availability = Availability.OPEN
    record.revision += 1
    terms = _apply_organization(record, organization)
    session.add(record)
    await add_search_terms(session, terms=terms)
    await invalidate_public_responses(session)


async def set_availability(
    session: AsyncSession, *, opportunity_ids: Collection[UUID], availability: Availability
) -> None:
    is_selected = PublishedOpportunity.id == any_(literal(list(opportunity_ids), ARRAY(Uuid)))
    await lock_rows(session, id_column=PublishedOpportunity.id, condition=is_selected)
    await session.execute(
        update(PublishedOpportunity)
        .where(is_selected)
        .values(availability=availability, revision=PublishedOpportunity.revision + 1)
    )
    await invalidate_public_responses(session)


async def remove_content(session: AsyncSession, *, opportunity_id: UUID) -> None:
    """Erase the published text of a fake opportunity. Its working copy's stays as evidence."""
    record = await session.get_one(PublishedOpportunity, opportunity_id, populate_existing=True)
    for field_name, value in build_redacted_fields(record).items():
        setattr(record, field_name, value)
    await set_availability(
        session, opportunity_ids=[opportunity_id], availability=Availability.REMOVED
    )


async def refresh_organization(session: AsyncSession, *, organization: Organization) -> None:
    """Propagate any change of `organization` to search, phones' caches and cached responses."""
    await session.flush()
    belongs_to_organization = PublishedOpportunity.organization_id == organization.id
    await lock_rows(session, id_column=PublishedOpportunity.id, condition=belongs_to_organization)
    await session.execute(
        update(PublishedOpportunity)
        .where(belongs_to_organization)
        .values(
            organization_hidden=organization.status != OrganizationStatus.APPROVED,
            revision=PublishedOpportunity.revision + 1,
        )
    )
    # The others become searchable again only through approval, which indexes them.
    open_records = await session.scalars(
        select(PublishedOpportunity).where(
            belongs_to_organization, PublishedOpportunity.availability == Availability.OPEN
        )
    )
    terms = await asyncio.to_thread(_apply_organization_to_all, open_records.all(), organization)
    await add_search_terms(session, terms=terms)
    await invalidate_public_responses(session)
