from datetime import datetime

from dareecha.errors import ApiError, ForbiddenError


class WrongPinError(ForbiddenError):
    default_code = "wrong_pin"

    def __init__(self, *, remaining_attempts: int) -> None:
        super().__init__(f"pin does not match; remaining attempts: {remaining_attempts}")
        self.body.remaining_attempts = remaining_attempts


class PinLockedError(ApiError):
    status_code = 423
    default_code = "pin_locked"

    def __init__(self, *, locked_until: datetime) -> None:
        super().__init__(f"PIN is locked until {locked_until.isoformat()}")
        self.body.locked_until = locked_until
