"""The metadata of every table. Importing a models module registers its tables."""

from importlib import import_module

from dareecha.models import Base

for domain in (
    "auth",
    "images",
    "moderation",
    "notifications",
    "opportunities",
    "organizations",
    "profiles",
    "reports",
    "saved_items",
    "search",
):
    import_module(f"dareecha.{domain}.models")

metadata = Base.metadata
