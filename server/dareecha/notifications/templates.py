"""The type and the English title and body of each event."""

from typing import NamedTuple

from dareecha.notifications.enums import NotificationEvent as Event
from dareecha.notifications.enums import NotificationType as Type


class Template(NamedTuple):
    type: Type
    title: str
    body: str


TEMPLATES = {
    Event.OPPORTUNITY_PUBLISHED: Template(Type.NEW_OPPORTUNITY, "New opportunity", "{title}"),
    Event.SUBMISSION_APPROVED: Template(
        Type.SUBMISSION_STATUS, "Submission approved", "“{title}” is now live."
    ),
    Event.SUBMISSION_REJECTED: Template(
        Type.SUBMISSION_STATUS, "Submission rejected", "“{title}”: {reason}"
    ),
    Event.ORGANIZATION_APPROVED: Template(
        Type.SUBMISSION_STATUS, "Organization approved", "You can now post as {name}."
    ),
    Event.ORGANIZATION_DECLINED: Template(
        Type.SUBMISSION_STATUS, "Organization request declined", "{name}: {reason}"
    ),
    Event.ID_CREATED: Template(Type.ID_UPDATE, "Your ID is ready", "Share it from My ID."),
    Event.ID_CODE_REPLACED: Template(
        Type.ID_UPDATE, "ID code replaced", "Your old link and QR code no longer work."
    ),
    Event.PIN_CHANGED: Template(
        Type.ID_UPDATE, "PIN changed", "If this wasn't you, reset your PIN now."
    ),
    Event.PIN_LOCKED: Template(Type.ID_UPDATE, "PIN locked", "A wrong PIN was entered five times."),
    Event.VISIBILITY_CHANGED: Template(
        Type.ID_UPDATE, "Visibility changed", "What others see on your ID has changed."
    ),
    Event.PHONE_CHANGED: Template(
        Type.ID_UPDATE, "Phone number changed", "The number on your profile has changed."
    ),
    Event.SAVED_DEADLINE_CHANGED: Template(
        Type.ANNOUNCEMENT, "Deadline changed", "“{title}” now closes on {deadline}."
    ),
    Event.SAVED_REMOVED: Template(
        Type.ANNOUNCEMENT,
        "A saved post was fake",
        "“{title}” was removed. Don't send money or documents.",
    ),
    Event.ANNOUNCEMENT: Template(Type.ANNOUNCEMENT, "{title}", "{body}"),
}
