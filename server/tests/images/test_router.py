import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select

from dareecha.clock import get_pakistan_day_start
from dareecha.images.limits import MAX_DAILY_UPLOAD_COUNT, MAX_IMAGE_BYTES
from dareecha.images.models import Image
from dareecha.images.storage import delete_image_files
from dareecha.settings import get_settings
from tests.factories import create_image
from tests.images.files import build_jpeg


async def upload_file(client, content=None, file_name="photo.jpg"):
    return await client.post("/images", files={"file": (file_name, content or build_jpeg())})


async def test_upload_requires_a_session(client):
    assert (await upload_file(client)).status_code == 401


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
async def test_upload_is_served_as_an_immutable_jpeg(user_client, client, url_field):
    image = (await upload_file(user_client)).json()

    response = await client.get(image[url_field])

    assert response.headers["content-type"] == "image/jpeg"
    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


async def test_file_name_is_ignored(user_client):
    response = await upload_file(user_client, file_name="notes.txt")

    assert response.status_code == 201
    assert "notes" not in response.text


async def test_text_named_as_a_jpeg_is_refused(user_client):
    response = await upload_file(user_client, b"plain text")

    assert response.json()["fieldErrors"][0]["code"] == "unsupported_image_type"


async def test_oversized_body_is_413(user_client):
    response = await upload_file(user_client, bytes(2 * MAX_IMAGE_BYTES))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_quota_holds_under_simultaneous_uploads(session, user, user_client):
    for _ in range(MAX_DAILY_UPLOAD_COUNT - 2):
        await create_image(session, uploader_id=user.id)

    responses = await asyncio.gather(*(upload_file(user_client) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 201, 429, 429, 429]


async def test_quota_ignores_uploads_before_pakistan_midnight(session, user, user_client):
    created_at = get_pakistan_day_start() - timedelta(seconds=1)
    for _ in range(MAX_DAILY_UPLOAD_COUNT):
        await create_image(session, uploader_id=user.id, created_at=created_at)

    assert (await upload_file(user_client)).status_code == 201


async def test_unwritable_media_directory_is_503_and_leaves_no_row(
    app, settings, session, user_client, tmp_path
):
    regular_file = tmp_path / "media"
    regular_file.touch()
    app.dependency_overrides[get_settings] = lambda: settings.model_copy(
        update={"media_directory": regular_file}
    )

    response = await upload_file(user_client)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert await session.scalar(select(func.count(Image.id))) == 0


async def test_other_files_in_the_media_directory_are_not_served(client, settings):
    (settings.media_directory / "notes.txt").touch()

    assert (await client.get("/media/notes.txt")).status_code == 404


async def test_deleted_image_is_404(user_client, settings):
    image = (await upload_file(user_client)).json()

    delete_image_files(
        media_directory=settings.media_directory, image_ids=[uuid4(), UUID(image["id"])]
    )

    assert (await user_client.get(image["url"])).status_code == 404
    assert (await user_client.get(image["thumbnailUrl"])).status_code == 404
