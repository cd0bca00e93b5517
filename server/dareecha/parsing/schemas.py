from datetime import date

from pydantic import Field

from dareecha.opportunities.enums import Category, Mode
from dareecha.schemas import ApiModel, RequestModel

MAX_POST_LENGTH = 20_000


class ParseRequest(RequestModel):
    text: str = Field(max_length=MAX_POST_LENGTH)


class ParsedOpportunity(ApiModel):
    """Proposed submission fields. A field that the post does not state clearly is null."""

    title: str | None
    category: Category | None
    description: str | None
    eligibility: str | None
    benefits: str | None
    city: str | None
    mode: Mode | None
    start_date: date | None
    end_date: date | None
    deadline: date | None
    how_to_apply: str | None
    apply_url: str | None
    contact: str | None
