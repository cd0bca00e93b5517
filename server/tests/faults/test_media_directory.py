from httpx2 import AsyncClient
from sqlalchemy import select

from dareecha.images.models import Image
from devtools.server_process import run_server
from devtools.settings import build_environment
from tests.factories import create_user
from tests.images.files import build_jpeg


async def test_upload_is_503_and_leaves_no_row_until_the_directory_is_writable(
    session, settings, create_client, tmp_path
):
    # A regular file in place of the directory, because permissions do not restrict root.
    media_directory = tmp_path / "media"
    media_directory.touch()
    environment = build_environment(settings) | {"MEDIA_DIRECTORY": str(media_directory)}
    headers = (await create_client(await create_user(session))).headers
    files = {"file": ("photo.jpg", build_jpeg())}

    async with (
        run_server(environment) as server,
        AsyncClient(base_url=server.url, headers=headers, timeout=60) as client,
    ):
        failure = await client.post("/images", files=files)
        media_directory.unlink()
        success = await client.post("/images", files=files)

    assert (failure.status_code, failure.json()["code"]) == (503, "storage_unavailable")
    assert list(map(str, await session.scalars(select(Image.id)))) == [success.json()["id"]]
