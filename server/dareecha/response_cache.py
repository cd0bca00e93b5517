"""A short-lived, size-bounded store of public responses, and its invalidation."""

from collections.abc import Hashable
from dataclasses import dataclass

from cachetools import TTLCache
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.events import publish_event

PUBLIC_DATA_CHANNEL = "public_data_changed"
TTL_SECONDS = 5
MAX_SIZE_BYTES = 16 * 1024 * 1024
# Covers the key and headers, so that many tiny responses are bounded too.
ENTRY_OVERHEAD_BYTES = 4096
# A key holds its query string, so a longer one would not fit in ENTRY_OVERHEAD_BYTES.
MAX_QUERY_STRING_BYTES = 2500


@dataclass(frozen=True)
class CachedResponse:
    headers: list[tuple[bytes, bytes]]
    body: bytes
    etag: str


class ResponseCache:
    def __init__(self) -> None:
        self.generation = 0
        self._responses: TTLCache[Hashable, CachedResponse] = TTLCache(
            MAX_SIZE_BYTES,
            TTL_SECONDS,
            getsizeof=lambda response: len(response.body) + ENTRY_OVERHEAD_BYTES,
        )

    def get_response(self, key: Hashable) -> CachedResponse | None:
        return self._responses.get(key)

    def store_response(self, key: Hashable, response: CachedResponse, *, generation: int) -> None:
        """Store `response` unless the cache was cleared after `generation` was read."""
        if generation == self.generation:
            self._responses[key] = response

    def clear(self) -> None:
        self.generation += 1
        self._responses.clear()


async def invalidate_public_responses(session: AsyncSession) -> None:
    """Clear every process's cache when `session` commits; this process's before it responds."""
    await publish_event(session, channel=PUBLIC_DATA_CHANNEL)
    local_cache: ResponseCache | None = session.info.get("response_cache")
    if local_cache is not None:
        event.listen(session.sync_session, "after_commit", lambda _: local_cache.clear(), once=True)
