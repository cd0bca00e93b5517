import pytest

from dareecha.clock import get_current_time
from dareecha.opportunities.enums import ArchiveReason, OpportunityStatus
from dareecha.opportunities.models import Opportunity
from dareecha.opportunities.transitions import Action, is_action_allowed


def list_allowed_actions(**columns):
    opportunity = Opportunity(**columns)
    return {action.value for action in Action if is_action_allowed(opportunity, action)}


@pytest.mark.parametrize(
    ("status", "expected_actions"),
    [
        (OpportunityStatus.PENDING, {"edit", "withdraw", "approve", "reject"}),
        (OpportunityStatus.REJECTED, {"edit"}),
        (OpportunityStatus.WITHDRAWN, set()),
    ],
)
def test_actions_of_a_never_approved_opportunity(status, expected_actions):
    assert list_allowed_actions(status=status) == expected_actions


@pytest.mark.parametrize(
    ("status", "expected_actions"),
    [
        (OpportunityStatus.LIVE, {"edit", "archive_expired", "archive_fake"}),
        (OpportunityStatus.WITHDRAWN, {"archive_expired", "archive_fake"}),
        (OpportunityStatus.ARCHIVED, {"archive_fake"}),
    ],
)
def test_actions_of_a_once_approved_opportunity(status, expected_actions):
    assert list_allowed_actions(status=status, approved_at=get_current_time()) == expected_actions


def test_opportunity_archived_as_fake_allows_no_action():
    actions = list_allowed_actions(
        status=OpportunityStatus.ARCHIVED,
        archive_reason=ArchiveReason.FAKE,
        approved_at=get_current_time(),
    )

    assert actions == set()
