"""Converts framework exceptions to the error shape."""

from http import HTTPStatus
from typing import get_args

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import ErrorDetails
from pydantic_core.core_schema import ErrorType
from starlette.exceptions import HTTPException

from dareecha.errors import ApiError, FieldError, InvalidInputError, PayloadTooLargeError

_BUILT_IN_ERROR_TYPES = frozenset(get_args(ErrorType))

# pydantic error type -> (code, message for users, context key of the violated bound)
_FIELD_ERRORS = {
    "missing": ("required", "This is required.", ""),
    "string_too_short": ("too_short", "Use at least {} characters.", "min_length"),
    "string_too_long": ("too_long", "Use at most {} characters.", "max_length"),
    "too_short": ("too_few", "Add at least {}.", "min_length"),
    "too_long": ("too_many", "Add at most {}.", "max_length"),
    "greater_than_equal": ("too_small", "Use {} or more.", "ge"),
    "less_than_equal": ("too_large", "Use {} or less.", "le"),
}
_DEFAULT_FIELD_ERROR = ("invalid", "This isn't valid. Check it and try again.", "")
_MAX_FIELD_ERROR_COUNT = 50


def _build_field_error(error: ErrorDetails) -> FieldError:
    field = ".".join(str(part) for part in error["loc"][1:])
    if error["type"] not in _BUILT_IN_ERROR_TYPES:
        return FieldError(field=field, code=error["type"], message=error["msg"])
    is_blank = error["type"] == "string_too_short" and error["input"] == ""
    code, message, limit_key = _FIELD_ERRORS.get(
        "missing" if is_blank else error["type"], _DEFAULT_FIELD_ERROR
    )
    limit = error.get("ctx", {}).get(limit_key)
    if limit_key and not isinstance(limit, int):
        code, message, limit = *_DEFAULT_FIELD_ERROR[:2], None
    return FieldError(field=field, code=code, message=message.format(limit), limit=limit)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        field_errors = [
            _build_field_error(item) for item in error.errors()[:_MAX_FIELD_ERROR_COUNT]
        ]
        field_names = [field_error.field for field_error in field_errors]
        message = f"request validation failed for fields {field_names}"
        return InvalidInputError(message, field_errors=field_errors).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> Response:
        if error.status_code == PayloadTooLargeError.status_code:
            return PayloadTooLargeError(error.detail).build_response()
        code = HTTPStatus(error.status_code).name.lower()
        response = ApiError(error.detail, code=code).build_response()
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response
