from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from dareecha.fields import CalendarDate, HttpsUrl
from dareecha.locations.schemas import OpportunityCitySlug
from dareecha.opportunities.enums import ArchiveReason, OpportunityStatus
from dareecha.schemas import ApiModel, RequestModel


class FlagCode(StrEnum):
    PERSONAL_PAYMENT = "personal_payment"
    IDENTITY_REQUEST = "identity_request"
    MESSAGING_ONLY_CONTACT = "messaging_only_contact"
    SHORTENED_LINK = "shortened_link"
    UNOFFICIAL_GOVERNMENT_LINK = "unofficial_government_link"
    DUPLICATE_OPPORTUNITY = "duplicate_opportunity"


class DuplicateReference(ApiModel):
    id: UUID
    title: str
    status: OpportunityStatus
    archive_reason: ArchiveReason | None
    created_at: datetime


class Flag(ApiModel):
    """A hint for a moderator. `duplicate` is set only for `duplicate_opportunity`."""

    code: FlagCode
    matched_text: str
    duplicate: DuplicateReference | None


class SimilarOpportunityQuery(RequestModel):
    title: str = Field(max_length=120)
    city: OpportunityCitySlug | None = None
    deadline: CalendarDate | None = None
    apply_url: HttpsUrl | None = None
    exclude_id: UUID | None = None
