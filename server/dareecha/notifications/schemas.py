from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from dareecha.fields import SingleLine
from dareecha.locations.catalog import OPPORTUNITY_LOCATIONS
from dareecha.locations.schemas import OpportunityCitySlug
from dareecha.notifications.enums import NotificationEvent, NotificationType
from dareecha.opportunities.enums import Category
from dareecha.pagination import CursorTime
from dareecha.schemas import ApiModel, RequestModel

# A string, because a 64-bit integer does not fit a JavaScript number.
NotificationId = Annotated[str, Field(pattern=r"^[0-9]{1,18}$")]
WithoutDuplicates = AfterValidator(lambda values: list(dict.fromkeys(values)))


class NotificationItem(ApiModel):
    """`title` and `body` are English. The app translates `event` with `parameters`."""

    id: Annotated[str, Field(coerce_numbers_to_str=True)]
    type: NotificationType
    event: NotificationEvent
    parameters: dict[str, str]
    title: str
    body: str
    target_id: UUID | None
    read: bool
    created_at: datetime


class UnreadCount(ApiModel):
    unread_count: int


class NotificationUpdate(UnreadCount):
    """Unread notifications, newest first. An item can appear in more than one update."""

    items: list[NotificationItem]
    checkpoint: datetime = Field(description="The `since` value of the next request.")


class StreamRequest(RequestModel):
    """The first and only message that a client sends on the WebSocket."""

    token: str
    since: CursorTime | None = None


class MarkReadInput(RequestModel):
    ids: Annotated[list[NotificationId], Field(max_length=100)]


class MarkAllReadInput(RequestModel):
    up_to_id: NotificationId | None = Field(
        None, description="The newest notification that the user saw. Later ones stay unread."
    )


class NotificationPreferences(ApiModel):
    """No category means no opportunity alerts. No city means every city."""

    categories: list[Category]
    cities: list[str]
    account_updates: bool


class NotificationPreferencesInput(RequestModel):
    categories: Annotated[list[Category], Field(max_length=len(Category)), WithoutDuplicates]
    cities: Annotated[
        list[OpportunityCitySlug], Field(max_length=len(OPPORTUNITY_LOCATIONS)), WithoutDuplicates
    ]
    account_updates: bool


class DeviceTokenInput(RequestModel):
    device_token: Annotated[str, Field(min_length=1, max_length=200)] | None


class AnnouncementInput(RequestModel):
    title: Annotated[str, Field(min_length=5, max_length=80), SingleLine]
    body: Annotated[str, Field(min_length=10, max_length=500)]
