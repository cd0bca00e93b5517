from uuid import UUID

from dareecha.auth.models import Role, User
from dareecha.schemas import ApiModel


class Account(ApiModel):
    id: UUID
    role: Role
    has_pin: bool
    has_accepted_posting_rules: bool
    is_posting_suspended: bool


class About(ApiModel):
    support_contact: str | None


def build_account(user: User) -> Account:
    return Account(
        id=user.id,
        role=user.role,
        has_pin=user.pin_hash is not None,
        has_accepted_posting_rules=user.posting_rules_accepted_at is not None,
        is_posting_suspended=user.posting_suspended_at is not None,
    )
