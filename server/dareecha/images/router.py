from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from dareecha.auth.dependencies import CurrentUser
from dareecha.database import DatabaseSession
from dareecha.errors import NotFoundError
from dareecha.images.paths import FILE_NAME_PATTERN, build_image_url
from dareecha.images.schemas import UploadedImage
from dareecha.images.service import create_image
from dareecha.settings import AppSettings

MEDIA_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["images"])


@router.post("/images", status_code=201)
async def upload_image(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, file: UploadFile
) -> UploadedImage:
    image = await create_image(
        session, user=user, file=file.file, media_directory=settings.media_directory
    )
    return UploadedImage(
        id=image.id,
        url=build_image_url(settings.public_base_url, image.id, "display"),
        thumbnail_url=build_image_url(settings.public_base_url, image.id, "thumbnail"),
    )


@router.api_route("/media/{file_name}", methods=["GET", "HEAD"], include_in_schema=False)
def get_media_file(settings: AppSettings, file_name: str) -> FileResponse:
    path = settings.media_directory / file_name
    if not FILE_NAME_PATTERN.fullmatch(file_name) or not path.is_file():
        raise NotFoundError(f"media file {file_name!r} does not exist")
    return FileResponse(path, media_type="image/jpeg", headers=MEDIA_HEADERS)
