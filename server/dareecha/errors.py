"""The one JSON error shape and the exceptions that produce it."""

from datetime import datetime

from fastapi.responses import JSONResponse

from dareecha.schemas import ApiModel


class FieldError(ApiModel):
    """`message` is for users. `limit` is the violated bound, for translations of `code`."""

    field: str
    code: str
    message: str
    limit: int | None = None


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: list[FieldError]
    remaining_attempts: int | None = None
    locked_until: datetime | None = None


class ApiError(Exception):
    status_code = 500
    default_code = "internal_error"

    def __init__(
        self,
        message: str,
        *,
        code: str | None = None,
        field_errors: list[FieldError] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(
            code=code or self.default_code, message=message, field_errors=field_errors or []
        )

    def build_response(self) -> JSONResponse:
        return JSONResponse(self.body.model_dump(mode="json"), self.status_code)


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    default_code = "invalid_input"


class InvalidFieldError(InvalidInputError):
    """One invalid field. `field` is its camelCase name and `message` is for users."""

    def __init__(self, *, field: str, code: str, message: str) -> None:
        super().__init__(
            f"field {field!r} is invalid: {code}",
            field_errors=[FieldError(field=field, code=code, message=message)],
        )


class QuotaExceededError(ApiError):
    status_code = 429
    default_code = "quota_exceeded"


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = "service_unavailable"
