import re
from secrets import token_hex
from time import perf_counter

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# A public code is all that it takes to open a profile.
_PUBLIC_CODE_PATH = re.compile(r"^/(p|profiles)/.+", re.DOTALL)

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs one line per request, without its query string, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
                logger.info(
                    "request",
                    method=scope["method"],
                    path=_PUBLIC_CODE_PATH.sub(r"/\1/{publicCode}", scope["path"]),
                    status=message["status"],
                    duration_ms=round((perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        await self.app(scope, receive, send_and_log)
