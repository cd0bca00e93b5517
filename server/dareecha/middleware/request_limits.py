from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from dareecha.errors import ApiError, InvalidInputError, PayloadTooLargeError
from dareecha.images.limits import MAX_IMAGE_BYTES

MAX_JSON_BODY_BYTES = 256 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_IMAGE_BYTES + 16 * 1024


class RequestLimitsMiddleware:
    """Refuses an oversized body, and a URL containing NUL, which PostgreSQL cannot compare."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        error: ApiError
        max_body_bytes = (
            MAX_UPLOAD_BODY_BYTES if scope["path"] == "/images" else MAX_JSON_BODY_BYTES
        )
        if "\x00" in scope["path"] or b"%00" in scope["query_string"]:
            error = InvalidInputError("URL contains a NUL character")
        elif scope["method"] == "GET":
            return await self.app(scope, receive, send)
        elif int(Headers(scope=scope).get("content-length", 0)) > max_body_bytes:
            error = PayloadTooLargeError(f"request body exceeds {max_body_bytes} bytes")
        else:
            # A chunked body declares no length, so it is counted as it is read.
            return await RequestBodyLimitMiddleware(self.app, max_body_bytes)(scope, receive, send)
        await error.build_response()(scope, receive, send)
