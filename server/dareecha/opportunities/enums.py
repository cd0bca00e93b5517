from enum import StrEnum


class Category(StrEnum):
    JOB = "job"
    INTERNSHIP = "internship"
    SCHOLARSHIP = "scholarship"
    WORKSHOP_TRAINING = "workshop_training"
    COMPETITION = "competition"
    VOLUNTEERING = "volunteering"
    GOVERNMENT_PROGRAM = "government_program"


class Mode(StrEnum):
    ONLINE = "online"
    ONSITE = "onsite"
    HYBRID = "hybrid"


class OpportunityStatus(StrEnum):
    PENDING = "pending"
    LIVE = "live"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    ARCHIVED = "archived"


class RejectReasonCode(StrEnum):
    """A standard reason for rejection, which the app shows in its reader's language."""

    PERSONAL_PAYMENT = "personal_payment"
    UNVERIFIED = "unverified"
    DUPLICATE = "duplicate"
    INCOMPLETE = "incomplete"
    BROKEN_LINK = "broken_link"
    ALREADY_CLOSED = "already_closed"
    # Set by the daily job.
    EXPIRED_IN_QUEUE = "expired_in_queue"


class ArchiveReason(StrEnum):
    EXPIRED = "expired"
    FAKE = "fake"


class Availability(StrEnum):
    """The public state of an opportunity that has been approved at least once."""

    OPEN = "open"
    UPDATING = "updating"
    CLOSED = "closed"
    REMOVED = "removed"


class OpportunitySort(StrEnum):
    NEWEST = "newest"
    CLOSING_SOON = "closing_soon"
