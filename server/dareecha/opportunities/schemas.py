from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from dareecha.locations.schemas import OpportunityCitySlug, RegionSlug
from dareecha.opportunities.criteria import EligibilityCriteria
from dareecha.opportunities.enums import Availability, Category, Mode, OpportunitySort
from dareecha.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit
from dareecha.schemas import ApiModel

MAX_QUERY_LENGTH = 200


class OrganizationReference(ApiModel):
    id: UUID
    name: str
    verified: bool
    logo_url: str | None


class OpportunitySummary(ApiModel):
    """The fields of a card."""

    id: UUID
    category: Category
    title: str
    city: str
    region: str | None
    mode: Mode
    deadline: date
    approved_at: datetime
    organization: OrganizationReference | None
    criteria: EligibilityCriteria | None


class OpportunityDetail(OpportunitySummary):
    revision: int
    availability: Availability
    description: str
    eligibility: str
    benefits: str
    start_date: date | None
    end_date: date | None
    how_to_apply: str
    apply_url: str | None
    contact: str | None
    image_url: str | None
    thumbnail_url: str | None
    tags: list[str]


class OpportunityQuery(ApiModel):
    category: Category | None = None
    city: OpportunityCitySlug | None = None
    region: RegionSlug | None = None
    mode: Mode | None = None
    organization_id: UUID | None = None
    q: str = Field(default="", max_length=MAX_QUERY_LENGTH)
    sort: OpportunitySort = OpportunitySort.NEWEST
    cursor: Cursor = None
    limit: Limit = DEFAULT_PAGE_SIZE
