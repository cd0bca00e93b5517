from dataclasses import dataclass, field

from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.opportunities.models import Opportunity
from dareecha.organizations.models import Organization
from dareecha.settings import Settings


@dataclass
class SeedContext:
    """The rows created so far, under the keys by which the data files refer to them."""

    session: AsyncSession
    settings: Settings
    users_by_subject: dict[str, User] = field(default_factory=dict)
    organizations_by_key: dict[str, Organization] = field(default_factory=dict)
    opportunities_by_title: dict[str, Opportunity] = field(default_factory=dict)
