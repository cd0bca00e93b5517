"""Seeds an empty database in one transaction. Reads the server's settings and SEED_PIN."""

import asyncio
import os

from sqlalchemy import exists, select

from dareecha.auth.models import User
from dareecha.database import create_database_engine, create_session_factory
from dareecha.opportunities.models import Opportunity
from dareecha.settings import Settings
from seed.activity import seed_alerts, seed_notifications, seed_reports, seed_saved_items
from seed.context import SeedContext
from seed.opportunities import seed_opportunities
from seed.organizations import seed_organizations
from seed.users import seed_users


async def seed_rows(context: SeedContext) -> None:
    await seed_users(context, pin=os.environ["SEED_PIN"])
    await seed_organizations(context)
    await seed_opportunities(context)
    await context.session.flush()
    seed_saved_items(context)
    seed_alerts(context)
    seed_notifications(context)
    seed_reports(context)


async def seed_database_if_empty() -> None:
    settings = Settings()
    engine = create_database_engine(settings.database_url)
    async with create_session_factory(engine).begin() as session:
        has_rows = await session.scalar(select(exists(select(User)) | exists(select(Opportunity))))
        if not has_rows:
            await seed_rows(SeedContext(session, settings))
    await engine.dispose()


if __name__ == "__main__":
    asyncio.run(seed_database_if_empty())
