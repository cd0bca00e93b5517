"""Mounts every domain router. Starlette matches in order, so the busiest come first."""

from dareecha.accounts.router import router as accounts_router
from dareecha.auth.router import router as auth_router
from dareecha.flags.router import router as flags_router
from dareecha.health import router as health_router
from dareecha.images.router import router as images_router
from dareecha.moderation.router import router as moderation_router
from dareecha.notifications.router import router as notifications_router
from dareecha.opportunities.router import router as opportunities_router
from dareecha.organizations.router import router as organizations_router
from dareecha.parsing.router import router as parsing_router
from dareecha.pin.router import router as pin_router
from dareecha.profiles.router import router as profiles_router
from dareecha.reports.router import router as reports_router
from dareecha.saved_items.router import router as saved_items_router
from dareecha.submissions.router import router as submissions_router
from dareecha.sync.router import router as sync_router
from dareecha.web_pages.router import router as web_pages_router

ROUTERS = (
    opportunities_router,
    health_router,
    sync_router,
    organizations_router,
    auth_router,
    accounts_router,
    pin_router,
    profiles_router,
    submissions_router,
    parsing_router,
    flags_router,
    images_router,
    saved_items_router,
    reports_router,
    moderation_router,
    notifications_router,
    web_pages_router,
)
