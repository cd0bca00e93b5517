from httpx2 import AsyncClient

from devtools.server_process import run_server
from devtools.settings import build_environment


async def test_full_feed_page_is_at_most_3_kb_gzipped(seeded_settings):
    async with run_server(build_environment(seeded_settings)) as server, AsyncClient() as client:
        response = await client.get(f"{server.url}/opportunities")

    assert len(response.json()["items"]) == 20
    assert response.num_bytes_downloaded <= 3 * 1024
