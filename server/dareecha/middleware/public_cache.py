from base64 import urlsafe_b64encode
from hashlib import sha256

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dareecha.clock import get_pakistan_date
from dareecha.response_cache import MAX_QUERY_STRING_BYTES, CachedResponse, ResponseCache

# Only routes whose response is identical for every caller.
PUBLIC_PATHS = frozenset(
    {"/opportunities", "/organizations", "/sync/manifest", "/sync/opportunities"}
)


def _build_cached_response(messages: list[Message]) -> CachedResponse:
    body = b"".join(message.get("body", b"") for message in messages[1:])
    etag = f'"{urlsafe_b64encode(sha256(body).digest()[:12]).decode()}"'
    headers = [*messages[0]["headers"], (b"etag", etag.encode()), (b"cache-control", b"no-cache")]
    return CachedResponse(headers=headers, body=body, etag=etag)


class PublicCacheMiddleware:
    """Serves PUBLIC_PATHS from the response cache, with ETags, already compressed."""

    def __init__(self, app: ASGIApp, cache: ResponseCache) -> None:
        self.app = app
        self.cache = cache

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") != "GET" or scope["path"] not in PUBLIC_PATHS:
            return await self.app(scope, receive, send)

        headers = Headers(scope=scope)
        accepts_gzip = "gzip" in headers.get("accept-encoding", "")
        # The date is part of the key because opportunities close at midnight in Pakistan.
        key = (scope["path"], scope["query_string"], accepts_gzip, get_pakistan_date())
        response = self.cache.get_response(key)
        if response is None:
            generation = self.cache.generation
            messages = await self._collect_messages(scope, receive)
            if messages[0]["status"] != 200:
                for message in messages:
                    await send(message)
                return
            response = _build_cached_response(messages)
            if len(scope["query_string"]) <= MAX_QUERY_STRING_BYTES:
                self.cache.store_response(key, response, generation=generation)

        if response.etag in headers.get("if-none-match", ""):
            status, response_headers, body = 304, [(b"etag", response.etag.encode())], b""
        else:
            status, response_headers, body = 200, list(response.headers), response.body
        await send({"type": "http.response.start", "status": status, "headers": response_headers})
        await send({"type": "http.response.body", "body": body})

    async def _collect_messages(self, scope: Scope, receive: Receive) -> list[Message]:
        messages: list[Message] = []

        async def append_message(message: Message) -> None:
            messages.append(message)

        await self.app(scope, receive, append_message)
        return messages
