from datetime import datetime
from uuid import UUID

from pydantic import Field

from dareecha.opportunities.schemas import OpportunityDetail
from dareecha.schemas import ApiModel, RequestModel

MAX_SAVED_ITEM_COUNT = 200


class SavedItemInput(RequestModel):
    opportunity_id: UUID


class SavedOpportunity(ApiModel):
    opportunity: OpportunityDetail
    saved_at: datetime
    applied_at: datetime | None


class SavedOpportunityList(ApiModel):
    """Every saved item of the account, by deadline. It is not paged: phones keep all of it."""

    items: list[SavedOpportunity] = Field(max_length=MAX_SAVED_ITEM_COUNT)
