from io import BytesIO
from uuid import UUID

from dareecha.auth.models import User
from dareecha.images import service as image_service
from dareecha.images.processing import process_image
from seed.context import SeedContext


async def store_image(context: SeedContext, *, content: bytes, uploader: User) -> UUID:
    image = await image_service.store_image(
        context.session,
        uploader_id=uploader.id,
        image=process_image(BytesIO(content)),
        media_directory=context.settings.media_directory,
    )
    return image.id
