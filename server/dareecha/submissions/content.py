"""Conversions between request bodies and the content columns of a working copy."""

from typing import Any

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from dareecha.flags.link_key import build_link_key
from dareecha.opportunities.models import CONTENT_FIELD_NAMES, Opportunity
from dareecha.submissions.inputs import OpportunityInput, OpportunityUpdate


def get_content(opportunity: Opportunity) -> dict[str, Any]:
    return {name: getattr(opportunity, name) for name in CONTENT_FIELD_NAMES}


def build_content(body: OpportunityInput) -> dict[str, Any]:
    content = {name: getattr(body, name) for name in CONTENT_FIELD_NAMES}
    if body.criteria:
        content["criteria"] = body.criteria.model_dump(mode="json")
    return content


def set_content(opportunity: Opportunity, body: OpportunityInput) -> None:
    for name, value in build_content(body).items():
        setattr(opportunity, name, value)
    opportunity.link_key = build_link_key(body.apply_url)


def merge_update(opportunity: Opportunity, update: OpportunityUpdate) -> OpportunityInput:
    """Validate the stored content with `update` applied, as if it were the request body."""
    changes = {name: getattr(update, name) for name in update.model_fields_set - {"version"}}
    content = get_content(opportunity) | changes
    try:
        return OpportunityInput.model_validate(
            {to_camel(name): value for name, value in content.items() if value is not None}
        )
    except ValidationError as error:
        raise RequestValidationError(
            [item | {"loc": ("body", *item["loc"])} for item in error.errors()]
        ) from error
