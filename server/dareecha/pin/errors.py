from datetime import datetime
from math import ceil

from dareecha.clock import get_current_time
from dareecha.errors import ApiError, ErrorResponse, ForbiddenError


class WrongPinError(ForbiddenError):
    default_code = "wrong_pin"

    def __init__(self, *, remaining_attempts: int) -> None:
        super().__init__(f"pin does not match; remaining attempts: {remaining_attempts}")
        self.body.remaining_attempts = remaining_attempts


class PinLockedResponse(ErrorResponse):
    """`retryAfterSeconds` lets a phone whose clock is wrong count down correctly."""

    retry_after_seconds: int


class PinLockedError(ApiError):
    status_code = 423
    default_code = "pin_locked"

    def __init__(self, *, locked_until: datetime) -> None:
        super().__init__(f"PIN is locked until {locked_until.isoformat()}")
        self.body = PinLockedResponse(
            **self.body.model_dump(exclude={"locked_until"}),
            locked_until=locked_until,
            retry_after_seconds=ceil((locked_until - get_current_time()).total_seconds()),
        )
