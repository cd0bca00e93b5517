"""Queries for the public views of the published record, and their conversion to responses."""

from collections.abc import Iterable
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, and_, select

from dareecha.clock import get_pakistan_date
from dareecha.images.paths import build_image_url
from dareecha.locations.catalog import get_region_slug
from dareecha.opportunities.enums import Availability
from dareecha.opportunities.models import IS_LISTED, PublishedOpportunity
from dareecha.opportunities.schemas import OpportunityDetail, OpportunitySummary
from dareecha.organizations.models import Organization

# Table columns rather than mapped attributes: these queries skip the ORM's per-row work.
published = PublishedOpportunity.__table__.c
_organizations = Organization.__table__.c

SELECT_SUMMARIES = select(
    published.id,
    published.category,
    published.title,
    published.city,
    published.mode,
    published.deadline,
    published.approved_at,
    published.criteria,
    published.organization_id,
    _organizations.name.label("organization_name"),
    _organizations.verified.label("organization_verified"),
    _organizations.logo_image_id,
).outerjoin_from(
    PublishedOpportunity.__table__,
    Organization.__table__,
    and_(published.organization_id == _organizations.id, ~published.organization_hidden),
)

SELECT_DETAILS = SELECT_SUMMARIES.add_columns(
    published.revision,
    published.availability,
    published.organization_hidden,
    published.description,
    published.eligibility,
    published.benefits,
    published.start_date,
    published.end_date,
    published.how_to_apply,
    published.apply_url,
    published.contact,
    published.image_id,
    published.tags,
)

_SUMMARY_COLUMN_NAMES = SELECT_SUMMARIES.selected_columns.keys()
_SUMMARY_LIST_ADAPTER = TypeAdapter(list[OpportunitySummary])

ProjectionRow = Row[*tuple[Any, ...]]


def build_open_condition() -> ColumnElement[bool]:
    """Match the published opportunities that are open today in Pakistan."""
    return and_(IS_LISTED, published.deadline >= get_pakistan_date())


def _build_summary_fields(row: ProjectionRow, base_url: str) -> dict[str, Any]:
    # Several times faster than row._asdict(), which looks the names up again for every row.
    fields = dict(zip(_SUMMARY_COLUMN_NAMES, row, strict=False))
    fields["region"] = get_region_slug(fields["city"])
    fields["organization"] = None
    if fields["organization_name"] is not None:
        fields["organization"] = {
            "id": fields["organization_id"],
            "name": fields["organization_name"],
            "verified": fields["organization_verified"],
            "logo_url": build_image_url(base_url, fields["logo_image_id"], "thumbnail"),
        }
    return fields


def _get_current_availability(row: ProjectionRow) -> Availability:
    availability: Availability = row.availability
    is_expired = availability == Availability.OPEN and row.deadline < get_pakistan_date()
    if is_expired or (row.organization_hidden and availability != Availability.REMOVED):
        return Availability.CLOSED
    return availability


def build_summaries(rows: Iterable[ProjectionRow], *, base_url: str) -> list[OpportunitySummary]:
    """Convert rows of SELECT_SUMMARIES."""
    return _SUMMARY_LIST_ADAPTER.validate_python(
        [_build_summary_fields(row, base_url) for row in rows]
    )


def build_detail(row: ProjectionRow, *, base_url: str) -> OpportunityDetail:
    """Convert a row of SELECT_DETAILS."""
    return OpportunityDetail.model_validate(
        {
            **row._asdict(),
            **_build_summary_fields(row, base_url),
            "availability": _get_current_availability(row),
            "image_url": build_image_url(base_url, row.image_id, "display"),
            "thumbnail_url": build_image_url(base_url, row.image_id, "thumbnail"),
        }
    )
