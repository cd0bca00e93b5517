from enum import StrEnum


class NotificationType(StrEnum):
    NEW_OPPORTUNITY = "new_opportunity"
    SUBMISSION_STATUS = "submission_status"
    ID_UPDATE = "id_update"
    ANNOUNCEMENT = "announcement"


class NotificationEvent(StrEnum):
    """What happened. The app translates it with the notification's parameters."""

    OPPORTUNITY_PUBLISHED = "opportunity_published"
    SUBMISSION_APPROVED = "submission_approved"
    SUBMISSION_REJECTED = "submission_rejected"
    ORGANIZATION_APPROVED = "organization_approved"
    ORGANIZATION_DECLINED = "organization_declined"
    ID_CREATED = "id_created"
    ID_CODE_REPLACED = "id_code_replaced"
    PIN_CHANGED = "pin_changed"
    PIN_LOCKED = "pin_locked"
    VISIBILITY_CHANGED = "visibility_changed"
    PHONE_CHANGED = "phone_changed"
    SAVED_DEADLINE_CHANGED = "saved_deadline_changed"
    SAVED_REMOVED = "saved_removed"
    ANNOUNCEMENT = "announcement"
