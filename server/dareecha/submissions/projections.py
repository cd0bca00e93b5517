"""Converts working copies to responses."""

from uuid import UUID

from dareecha.images.paths import build_image_url
from dareecha.locations.catalog import get_region_slug
from dareecha.opportunities.enums import ArchiveReason
from dareecha.opportunities.models import Opportunity
from dareecha.opportunities.redaction import build_redacted_fields
from dareecha.opportunities.schemas import OrganizationReference
from dareecha.opportunities.transitions import Action, is_action_allowed
from dareecha.organizations.models import Organization
from dareecha.submissions.schemas import Submission, WorkingCopy


def _build_organization_reference(
    organization: Organization, base_url: str
) -> OrganizationReference:
    return OrganizationReference(
        id=organization.id,
        name=organization.name,
        verified=organization.verified,
        logo_url=build_image_url(base_url, organization.logo_image_id, "thumbnail"),
    )


def build_working_copy(
    opportunity: Opportunity, *, organization: Organization | None, base_url: str
) -> WorkingCopy:
    columns = {column.key: getattr(opportunity, column.key) for column in Opportunity.__table__.c}
    return WorkingCopy.model_validate(
        {
            **columns,
            "region": get_region_slug(opportunity.city),
            "organization": organization and _build_organization_reference(organization, base_url),
            "image_url": build_image_url(base_url, opportunity.image_id, "display"),
            "thumbnail_url": build_image_url(base_url, opportunity.image_id, "thumbnail"),
        }
    )


def build_submission(
    opportunity: Opportunity,
    *,
    organization: Organization | None,
    user_id: UUID,
    is_member: bool,
    base_url: str,
) -> Submission:
    """Build an editor's view, in which an opportunity archived as fake is redacted."""
    fields = dict(build_working_copy(opportunity, organization=organization, base_url=base_url))
    if opportunity.archive_reason == ArchiveReason.FAKE:
        fields |= build_redacted_fields(opportunity) | {"image_url": None, "thumbnail_url": None}
    is_editor = organization is None or is_member
    return Submission(
        **fields,
        is_own=opportunity.submitted_by == user_id,
        can_edit=is_editor and is_action_allowed(opportunity, Action.EDIT),
        can_withdraw=is_action_allowed(opportunity, Action.WITHDRAW),
    )
