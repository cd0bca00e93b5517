import structlog
from starlette.types import ASGIApp, Receive, Scope, Send

from dareecha.database import is_concurrent_change, is_database_unavailable
from dareecha.errors import ApiError, ServiceUnavailableError

logger = structlog.get_logger()


class UnhandledErrorMiddleware:
    """Answers 503 where a retry can succeed and 500 otherwise, in the error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        try:
            await self.app(scope, receive, send)
        except Exception as error:
            api_error: ApiError
            if is_database_unavailable(error):
                logger.warning("database_unavailable", error_type=type(error).__name__)
                api_error = ServiceUnavailableError("database is unavailable")
            elif is_concurrent_change(error):
                logger.warning("concurrent_change", exc_info=error)
                api_error = ServiceUnavailableError(
                    "transaction conflicted with another; retry", code="concurrent_change"
                )
            else:
                logger.exception("unhandled_error")
                api_error = ApiError("unhandled error; see the log entry for X-Request-Id")
            await api_error.build_response()(scope, receive, send)
